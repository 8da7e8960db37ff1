import {
	type BottomTabNavigationOptions,
	createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import IdCard from "lucide-react-native/icons/id-card";
import ScanLine from "lucide-react-native/icons/scan-line";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Settings from "lucide-react-native/icons/settings";
import UserCheck from "lucide-react-native/icons/user-check";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconComponent } from "@/components/ui";
import { ApprovalsScreen } from "@/features/approvals/ApprovalsScreen";
import { useApprovalCount } from "@/features/approvals/hooks/useApprovals";
import { AuditLogScreen } from "@/features/audit/AuditLogScreen";
import { CardScreen } from "@/features/card/CardScreen";
import { PeopleScreen } from "@/features/people/PeopleScreen";
import { ScanScreen } from "@/features/scan/ScanScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { useMembership } from "@/stores/AccountContext";
import { createThemedStyles, fontFamilies, sizes, spacing, useTheme } from "@/theme";
import type { TabParamList } from "./routes";
import { renderScreenLayout } from "./screenLayout";

const Tab = createBottomTabNavigator<TabParamList>();

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
	Card: IdCard,
	Scan: ScanLine,
	Approvals: UserCheck,
	People: Users,
	Log: ScrollText,
	Settings,
};

export function TabNavigator(): ReactElement {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const styles = useStyles();
	const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.xs);
	const { appRole } = useMembership();
	const approvalCount = useApprovalCount();

	function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
		return {
			headerShown: false,
			title: t(`navigation.${name}`),
			tabBarIcon: ({ focused }) => (
				<Icon icon={TAB_ICONS[name]} size={24} color={focused ? "primaryText" : "textMuted"} />
			),
			tabBarActiveTintColor: colors.primaryText,
			tabBarInactiveTintColor: colors.textMuted,
			tabBarAllowFontScaling: false,
			tabBarHideOnKeyboard: true,
			tabBarLabelPosition: "below-icon",
			tabBarStyle: [
				styles.tabBar,
				{ height: sizes.tabBar + bottomPadding, paddingBottom: bottomPadding },
			],
			tabBarLabelStyle: styles.label,
		};
	}

	const badgeOptions: BottomTabNavigationOptions = {
		tabBarBadge: approvalCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : approvalCount,
		tabBarBadgeStyle: styles.badge,
		tabBarAccessibilityLabel: t("approvals.tabLabel", { count: approvalCount }),
	};

	return (
		<Tab.Navigator
			screenOptions={({ route }) => getTabOptions(route.name)}
			screenLayout={renderScreenLayout}
		>
			<Tab.Screen name="Card" component={CardScreen} />
			{appRole !== "holder" && <Tab.Screen name="Scan" component={ScanScreen} />}
			{appRole === "admin" && (
				<Tab.Group>
					<Tab.Screen
						name="Approvals"
						component={ApprovalsScreen}
						options={approvalCount > 0 ? badgeOptions : {}}
					/>
					<Tab.Screen name="People" component={PeopleScreen} />
					<Tab.Screen name="Log" component={AuditLogScreen} />
				</Tab.Group>
			)}
			<Tab.Screen name="Settings" component={SettingsScreen} />
		</Tab.Navigator>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	tabBar: { backgroundColor: colors.surface, borderTopColor: colors.border },
	badge: {
		backgroundColor: colors.dangerFill,
		color: colors.onFill,
		fontFamily: fontFamilies.semibold,
		fontSize: 11,
	},
	// Without lineHeight and flexShrink the label loses its descenders.
	label: {
		fontFamily: fontFamilies.medium,
		fontWeight: "normal",
		fontSize: 11,
		lineHeight: 14,
		flexShrink: 0,
		// Extends over the item's padding, so that six French labels fit in 360 points.
		marginHorizontal: -5,
		maxWidth: "120%",
	},
}));
