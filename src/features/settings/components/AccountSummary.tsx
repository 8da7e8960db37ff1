import Building from "lucide-react-native/icons/building";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { describeMembership } from "@/components/organisation/describeMembership";
import { OrganisationSwitcher } from "@/components/organisation/OrganisationSwitcher";
import { Avatar, Icon, ListGroup, ListRow } from "@/components/ui";
import { useAccount } from "@/stores/AccountContext";

export function AccountSummary(): ReactElement {
	const { t } = useTranslation();
	const { account, membership } = useAccount();
	const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

	if (!membership) {
		return (
			<ListGroup>
				<ListRow icon={UserRound} tone="primary" title={account.email} />
			</ListGroup>
		);
	}
	const { fullName, organisationName } = membership;
	const description = describeMembership(membership, t);
	return (
		<>
			<ListGroup>
				<ListRow
					leading={<Avatar name={fullName} size={38} />}
					title={fullName}
					subtitle={account.email}
				/>
				<ListRow
					icon={Building}
					title={organisationName}
					subtitle={description}
					aria-label={`${organisationName}, ${description}, ${t("membership.switcher.open")}`}
					accessory={<Icon icon={ChevronsUpDown} size={18} color="textMuted" />}
					onPress={() => setIsSwitcherOpen(true)}
				/>
			</ListGroup>
			<OrganisationSwitcher isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
		</>
	);
}
