import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, type ReactElement, use } from "react";
import { SheetProvider } from "@/components/ui";
import { ApproveRequestScreen } from "@/features/approvals/ApproveRequestScreen";
import { ReviewRequestsScreen } from "@/features/approvals/ReviewRequestsScreen";
import { PersonHistoryScreen } from "@/features/audit/PersonHistoryScreen";
import { SignInCodeScreen } from "@/features/auth/SignInCodeScreen";
import { SignInScreen } from "@/features/auth/SignInScreen";
import { CardDetailsScreen } from "@/features/card/CardDetailsScreen";
import { DeletionRequestsScreen } from "@/features/deletion/DeletionRequestsScreen";
import { RequestDeletionScreen } from "@/features/deletion/RequestDeletionScreen";
import { ImportRosterScreen } from "@/features/imports/ImportRosterScreen";
import { AcceptInvitationScreen } from "@/features/invitations/AcceptInvitationScreen";
import { InvitationsScreen } from "@/features/invitations/InvitationsScreen";
import { InvitePersonScreen } from "@/features/invitations/InvitePersonScreen";
import { ActivateScreen } from "@/features/membership/ActivateScreen";
import { PendingScreen } from "@/features/membership/PendingScreen";
import { OrganisationScreen } from "@/features/organisation/OrganisationScreen";
import { SiteScreen } from "@/features/organisation/SiteScreen";
import { SitesAndRolesScreen } from "@/features/organisation/SitesAndRolesScreen";
import { AccreditationScreen } from "@/features/people/AccreditationScreen";
import { IssueCardScreen } from "@/features/people/IssueCardScreen";
import { PersonScreen } from "@/features/people/PersonScreen";
import { DevicesScreen } from "@/features/settings/DevicesScreen";
import { PasswordScreen } from "@/features/settings/PasswordScreen";
import { PrivacyScreen } from "@/features/settings/PrivacyScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { AccountContext } from "@/stores/AccountContext";
import type { Membership } from "@/stores/session";
import { useTheme } from "@/theme";
import type { RootStackParamList } from "./routes";
import { renderScreenLayout } from "./screenLayout";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

function getHomeScreen(membership: Membership | null): ComponentType {
	if (!membership) return ActivateScreen;
	return membership.state === "approved" ? TabNavigator : PendingScreen;
}

export function RootNavigator(): ReactElement {
	const { colorScheme, colors } = useTheme();
	const activeAccount = use(AccountContext);
	const membership = activeAccount?.membership ?? null;
	const isApproved = membership?.state === "approved";
	const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;

	return (
		<NavigationContainer
			documentTitle={{ enabled: false }}
			theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
		>
			<SheetProvider>
				<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
					{!activeAccount && (
						<Stack.Group>
							<Stack.Screen name="SignIn" component={SignInScreen} />
							<Stack.Screen name="SignInCode" component={SignInCodeScreen} />
						</Stack.Group>
					)}
					{activeAccount && (
						<Stack.Group>
							<Stack.Screen name="Home" component={getHomeScreen(membership)} />
							<Stack.Screen name="AccountSettings" component={SettingsScreen} />
							<Stack.Screen name="Password" component={PasswordScreen} />
							<Stack.Screen name="Devices" component={DevicesScreen} />
							<Stack.Screen name="Privacy" component={PrivacyScreen} />
							<Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
							<Stack.Screen name="JoinOrganisation" component={ActivateScreen} />
							<Stack.Screen name="RequestDeletion" component={RequestDeletionScreen} />
						</Stack.Group>
					)}
					{isApproved && <Stack.Screen name="CardDetails" component={CardDetailsScreen} />}
					{isApproved && membership.appRole === "admin" && (
						<Stack.Group>
							<Stack.Screen name="ApproveRequest" component={ApproveRequestScreen} />
							<Stack.Screen name="ReviewRequests" component={ReviewRequestsScreen} />
							<Stack.Screen name="IssueCard" component={IssueCardScreen} />
							<Stack.Screen name="Accreditation" component={AccreditationScreen} />
							<Stack.Screen name="Person" component={PersonScreen} />
							<Stack.Screen name="PersonHistory" component={PersonHistoryScreen} />
							<Stack.Screen name="Organisation" component={OrganisationScreen} />
							<Stack.Screen name="SitesAndRoles" component={SitesAndRolesScreen} />
							<Stack.Screen name="Site" component={SiteScreen} />
							<Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
							<Stack.Screen name="InvitePerson" component={InvitePersonScreen} />
							<Stack.Screen name="Invitations" component={InvitationsScreen} />
							<Stack.Screen name="ImportRoster" component={ImportRosterScreen} />
						</Stack.Group>
					)}
				</Stack.Navigator>
			</SheetProvider>
		</NavigationContainer>
	);
}
