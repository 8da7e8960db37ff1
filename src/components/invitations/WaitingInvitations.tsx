import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { listOwnInvitationsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { ListGroup, ListRow, Section } from "@/components/ui";

/** The user's waiting invitations. Renders nothing without one. `onOpen` closes a parent sheet. */
export function WaitingInvitations({ onOpen }: { onOpen?(): void }): ReactElement | null {
	const { t } = useTranslation();
	const client = useApiClient();
	const navigation = useNavigation();
	const { data } = useQuery({ ...listOwnInvitationsOptions({ client }), meta: { isSilent: true } });
	if (!data?.items.length) return null;

	return (
		<Section
			title={t("invitations.waiting", { count: data.items.length })}
			footnote={t("invitations.waitingHint")}
		>
			<ListGroup>
				{data.items.map((invitation) => (
					<ListRow
						key={invitation.id}
						icon={MailOpen}
						tone="primary"
						title={invitation.organisationName}
						subtitle={`${invitation.roleName} · ${invitation.siteName}`}
						numberOfLines={2}
						hasChevron
						onPress={() => {
							onOpen?.();
							navigation.navigate("AcceptInvitation", { invitation });
						}}
					/>
				))}
			</ListGroup>
		</Section>
	);
}
