import type { StaticScreenProps } from "@react-navigation/native";
import Building from "lucide-react-native/icons/building";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { createJpegDataUri } from "@/api/binary";
import type { OwnInvitation } from "@/api/generated/types.gen";
import { PhotoProposal } from "@/components/photo/PhotoProposal";
import {
	Button,
	ConfirmationSheet,
	IconTile,
	LabelledValue,
	Panel,
	ScrollScreen,
	Section,
	StackHeader,
	Text,
	useDiscardGuard,
} from "@/components/ui";
import { InvitedCardDetails } from "./components/InvitedCardDetails";
import { useInvitationAnswer } from "./hooks/useInvitationAnswer";

export function AcceptInvitationScreen({
	route,
}: StaticScreenProps<{ invitation: OwnInvitation }>): ReactElement {
	const { invitation } = route.params;
	const { organisationName } = invitation;
	const { t } = useTranslation();
	const [photo, setPhoto] = useState<Uint8Array | null>(null);
	const [isDeclining, setIsDeclining] = useState(false);
	const { discardSheet, leaveScreen } = useDiscardGuard(photo !== null);
	const { acceptance, refusal } = useInvitationAnswer(invitation.id, leaveScreen);

	return (
		<ScrollScreen
			header={<StackHeader title={t("invitations.accept.title")} />}
			footer={
				<Button
					label={t("invitations.accept.accept")}
					isLoading={acceptance.isPending}
					onPress={() => acceptance.mutate(photo)}
				/>
			}
		>
			<Panel>
				<IconTile icon={Building} tone="primary" size={48} />
				<Text variant="heading" role="heading">
					{t("invitations.accept.heading", { organisationName })}
				</Text>
				<LabelledValue label={t("common.fields.fullName")} value={invitation.fullName} />
				<InvitedCardDetails {...invitation} />
			</Panel>
			<Section footnote={t("invitations.accept.next")}>
				<PhotoProposal imageUri={photo && createJpegDataUri(photo)} onChange={setPhoto} />
			</Section>
			<Button
				variant="text"
				label={t("invitations.decline.open")}
				isDisabled={acceptance.isPending}
				onPress={() => setIsDeclining(true)}
			/>
			<ConfirmationSheet
				isOpen={isDeclining}
				isDestructive
				title={t("invitations.decline.title")}
				message={t("invitations.decline.message", { organisationName })}
				confirmLabel={t("invitations.decline.confirm")}
				onConfirm={() => refusal.mutateAsync()}
				onClose={() => setIsDeclining(false)}
			/>
			{discardSheet}
		</ScrollScreen>
	);
}
