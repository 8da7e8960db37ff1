import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { rejectRequestMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { ApprovalRequest } from "@/api/generated/types.gen";
import { hasErrorCode } from "@/api/problem";
import { MAX_REASON_LENGTH } from "@/components/card/fieldSchemas";
import { ConfirmationSheet, showToast } from "@/components/ui";
import { useRemoveRequests } from "../hooks/useApprovals";

type RejectionSheetProps = {
	/** Null closes the sheet. */
	request: ApprovalRequest | null;
	onClose(): void;
};

export function RejectionSheet({ request, onClose }: RejectionSheetProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const removeRequests = useRemoveRequests();
	const name = request?.fullName;

	const rejection = useMutation({
		...rejectRequestMutation({ client }),
		onSuccess: () => showToast({ message: t("approvals.reject.done", { name }) }),
		onSettled(_data, error, { path }) {
			if (error && !hasErrorCode(error, "request_already_decided", "not_found")) return;
			removeRequests([path.id]);
			onClose();
		},
	});

	return (
		<ConfirmationSheet
			isOpen={request !== null}
			title={t("approvals.reject.title", { name })}
			message={t("approvals.reject.message")}
			confirmLabel={t("approvals.reject.confirm")}
			isDestructive
			reason={{ maxLength: MAX_REASON_LENGTH }}
			onConfirm={(reason) =>
				request && rejection.mutateAsync({ path: { id: request.id }, body: { reason } })
			}
			onClose={onClose}
		/>
	);
}
