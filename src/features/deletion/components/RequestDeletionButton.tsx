import { useMutation, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import type { OrganisationDeletion } from "@/api/generated";
import {
	getDeletionStateQueryKey,
	requestDeletionMutation,
} from "@/api/generated/@tanstack/react-query.gen";
import { announceMessage, Button, ConfirmationSheet, showToast } from "@/components/ui";
import { useStores } from "@/stores/StoresContext";

type RequestDeletionButtonProps = { organisations: OrganisationDeletion[] };

export function RequestDeletionButton({ organisations }: RequestDeletionButtonProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const queryClient = useQueryClient();
	const { session } = useStores();
	const [isConfirming, setIsConfirming] = useState(false);
	const isImmediate = organisations.length === 0;
	const names = organisations.map(({ organisationName }) => organisationName).join(", ");

	const request = useMutation({
		...requestDeletionMutation({ client }),
		// No automatic refetch: for a deleted account it would report an expired session.
		meta: { isReadOnly: true },
		async onSuccess(deletion) {
			setIsConfirming(false);
			if (deletion.state === "done") {
				await session.signOut();
				showToast({ tone: "success", message: t("deletion.request.deleted") });
				return;
			}
			queryClient.setQueryData(getDeletionStateQueryKey({ client }), deletion);
			announceMessage(t("deletion.request.openHeading"));
			void queryClient.invalidateQueries();
		},
	});

	return (
		<>
			<Button
				variant="danger"
				label={t("deletion.request.action")}
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmationSheet
				isOpen={isConfirming}
				isDestructive
				title={t("deletion.request.confirmTitle")}
				message={
					isImmediate
						? t("deletion.request.confirmMessageImmediate")
						: t("deletion.request.confirmMessage", { organisations: names })
				}
				confirmLabel={t(`deletion.request.${isImmediate ? "confirmImmediate" : "confirm"}`)}
				onConfirm={() => request.mutateAsync({})}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	);
}
