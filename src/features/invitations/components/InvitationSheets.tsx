import { useMutation, useQueryClient } from "@tanstack/react-query";
import Send from "lucide-react-native/icons/send";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import {
	cancelInvitationMutation,
	resendInvitationMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import type { Invitation } from "@/api/generated/types.gen";
import { hasErrorCode } from "@/api/problem";
import { Banner, Button, ConfirmationSheet, Panel, Sheet, showToast } from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { InvitedCardDetails } from "./InvitedCardDetails";

type InvitationSheetsProps = { invitation: Invitation | null; onClose(): void };

/** An invitation's details and actions, and the confirmation of its cancellation. */
export function InvitationSheets({ invitation, onClose }: InvitationSheetsProps): ReactElement {
	const { t } = useTranslation();
	const { formatDate } = useDateFormatter();
	const client = useApiClient();
	const queryClient = useQueryClient();
	const [isCancelling, setIsCancelling] = useState(false);
	const name = invitation?.fullName ?? "";

	function closeSheets(): void {
		setIsCancelling(false);
		onClose();
	}

	function reportSuccess(message: string): void {
		closeSheets();
		showToast({ tone: "success", message });
	}

	function handleError(error: unknown): void {
		// The invitee has accepted, or another admin has cancelled, since the list was loaded.
		if (!hasErrorCode(error, "not_found")) return;
		closeSheets();
		void queryClient.invalidateQueries();
	}

	const resending = useMutation({
		...resendInvitationMutation({ client }),
		onSuccess: ({ email }) => reportSuccess(t("invitations.sent", { email })),
		onError: handleError,
	});
	const cancellation = useMutation({
		...cancelInvitationMutation({ client }),
		onSuccess: () => reportSuccess(t("invitations.cancel.done")),
		onError: handleError,
	});

	return (
		<>
			<Sheet
				isOpen={invitation !== null}
				onClose={onClose}
				title={name}
				message={invitation?.email}
			>
				{invitation && (
					<>
						<Banner
							tone={invitation.state === "waiting" ? "primary" : "warning"}
							message={t(`invitations.details.${invitation.state}`, {
								sentAt: formatDate(invitation.sentAt),
								acceptBy: formatDate(invitation.acceptBy),
							})}
						/>
						<Panel>
							<InvitedCardDetails
								{...invitation}
								roleName={invitation.role.name}
								siteName={invitation.site.name}
							/>
						</Panel>
						<Button
							icon={Send}
							label={t("invitations.details.resend")}
							isLoading={resending.isPending}
							onPress={() => resending.mutate({ path: { id: invitation.id } })}
						/>
						<Button
							variant="danger"
							label={t("invitations.cancel.open")}
							onPress={() => setIsCancelling(true)}
						/>
					</>
				)}
			</Sheet>
			<ConfirmationSheet
				isOpen={isCancelling}
				isDestructive
				title={t("invitations.cancel.title", { name })}
				message={t("invitations.cancel.message")}
				confirmLabel={t("invitations.cancel.confirm")}
				onConfirm={() => invitation && cancellation.mutateAsync({ path: { id: invitation.id } })}
				onClose={() => setIsCancelling(false)}
			/>
		</>
	);
}
