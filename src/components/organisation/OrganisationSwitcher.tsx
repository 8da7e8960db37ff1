import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { WaitingInvitations } from "@/components/invitations/WaitingInvitations";
import { Avatar, ListGroup, ListRow, Sheet, Text } from "@/components/ui";
import { useAccount } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";
import { describeMembership } from "./describeMembership";

type OrganisationSwitcherProps = { isOpen: boolean; onClose(): void };

export function OrganisationSwitcher({ isOpen, onClose }: OrganisationSwitcherProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { session } = useStores();
	const { account, membership: activeMembership } = useAccount();

	// Another organisation may have decided on a request. Offline, the stored list stands.
	useEffect(() => {
		if (isOpen) session.reloadAccountSilently();
	}, [isOpen, session]);

	return (
		<Sheet isOpen={isOpen} onClose={onClose} title={t("membership.switcher.title")}>
			<WaitingInvitations onOpen={onClose} />
			{account.memberships.length === 0 ? (
				<Text variant="callout" color="textSecondary">
					{t("membership.switcher.empty")}
				</Text>
			) : (
				<ListGroup>
					{account.memberships.map((membership) => (
						<ListRow
							key={membership.id}
							leading={<Avatar name={membership.organisationName} size={38} />}
							title={membership.organisationName}
							subtitle={describeMembership(membership, t)}
							selectionRole="radio"
							isSelected={membership.id === activeMembership?.id}
							onPress={() => {
								onClose();
								void session.switchOrganisation(membership.organisationId);
							}}
						/>
					))}
					<ListRow
						icon={Plus}
						tone="primary"
						title={t("membership.switcher.join")}
						onPress={() => {
							onClose();
							navigation.navigate("JoinOrganisation");
						}}
					/>
				</ListGroup>
			)}
		</Sheet>
	);
}
