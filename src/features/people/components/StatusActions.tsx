import { useMutation, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { changeCardStatusMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { CardStatus, Person } from "@/api/generated/types.gen";
import { zCardStatus } from "@/api/generated/zod.gen";
import { hasErrorCode } from "@/api/problem";
import { MAX_REASON_LENGTH } from "@/components/card/fieldSchemas";
import { STATUS_APPEARANCES } from "@/components/card/StatusBadge";
import { Button, Columns, ConfirmationSheet, showToast } from "@/components/ui";
import { useStorePerson } from "../hooks/usePerson";

type StatusActionsProps = { person: Person; status: CardStatus };

/** Suspend or Reinstate, and Revoke, for a card that is not revoked. */
export function StatusActions({ person, status }: StatusActionsProps): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const queryClient = useQueryClient();
	const storePerson = useStorePerson();
	const [statusToConfirm, setStatusToConfirm] = useState<CardStatus | null>(null);
	const closeSheet = (): void => setStatusToConfirm(null);
	const nextStatuses = [status === "suspended" ? "active" : "suspended", "revoked"] as const;

	const statusChange = useMutation({
		...changeCardStatusMutation({ client }),
		onSuccess(updatedPerson, { body }) {
			closeSheet();
			storePerson(updatedPerson);
			showToast({ tone: "success", message: t(`people.status.${body.status}.done`) });
		},
		onError(error) {
			if (!hasErrorCode(error, "card_status_unchanged", "card_revoked", "person_not_approved"))
				return;
			closeSheet();
			void queryClient.invalidateQueries();
		},
	});

	return (
		<>
			<Columns>
				{nextStatuses.map((nextStatus) => (
					<Button
						key={nextStatus}
						size="compact"
						variant={nextStatus === "revoked" ? "danger" : "secondary"}
						icon={STATUS_APPEARANCES[nextStatus].icon}
						label={t(`people.status.${nextStatus}.action`)}
						onPress={() => setStatusToConfirm(nextStatus)}
					/>
				))}
			</Columns>
			{zCardStatus.options.map((nextStatus) => (
				<ConfirmationSheet
					key={nextStatus}
					isOpen={statusToConfirm === nextStatus}
					title={t(`people.status.${nextStatus}.title`, { name: person.fullName })}
					message={t(`people.status.${nextStatus}.message`)}
					confirmLabel={t(`people.status.${nextStatus}.confirm`)}
					isDestructive={nextStatus !== "active"}
					reason={{
						maxLength: MAX_REASON_LENGTH,
						hint: nextStatus === "active" ? undefined : t("people.status.reasonHint"),
					}}
					onConfirm={(reason) =>
						statusChange.mutateAsync({
							path: { id: person.id },
							body: { status: nextStatus, reason },
						})
					}
					onClose={closeSheet}
				/>
			))}
		</>
	);
}
