import type { StaticScreenProps } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useApiClient } from "@/api/ApiClientContext";
import { getFieldErrorMessages } from "@/api/errorMessage";
import { approveRequestMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { AppRole, ApprovalRequest } from "@/api/generated/types.gen";
import { zAppRole, zNewCard } from "@/api/generated/zod.gen";
import { hasErrorCode } from "@/api/problem";
import { CARD_FIELD_NAMES, CardFieldGroup } from "@/components/card/CardFieldGroup";
import { getCardFieldValues } from "@/components/card/cardFieldValues";
import { FullNameField } from "@/components/card/FullNameField";
import { fullNameSchema } from "@/components/card/fieldSchemas";
import { useAppRoleOptions } from "@/components/card/useAppRoleOptions";
import { PhotoField } from "@/components/photo/PhotoField";
import { useIsUploadingPhoto } from "@/components/photo/usePhotoUpload";
import {
	getValidationOptions,
	ListGroup,
	ScrollScreen,
	StackHeader,
	setServerErrors,
	showToast,
	Text,
	useAppForm,
	useDiscardGuard,
} from "@/components/ui";
import { useDateFormatter } from "@/i18n";
import { useRemoveRequests } from "./hooks/useApprovals";

const memberSchema = z.object({ fullName: fullNameSchema, appRole: zAppRole });
const approvalFormSchema = z.discriminatedUnion("hasCard", [
	zNewCard.extend({ ...memberSchema.shape, hasCard: z.literal(true) }),
	memberSchema.extend({ hasCard: z.literal(false) }),
]);

function getInitialValues({ fullName, proposal }: ApprovalRequest) {
	return {
		...getCardFieldValues(proposal),
		photoId: proposal?.photoId ?? "",
		fullName,
		appRole: "holder" as AppRole,
		hasCard: true,
	};
}
type ApprovalValues = ReturnType<typeof getInitialValues>;

export function ApproveRequestScreen({
	route,
}: StaticScreenProps<{ request: ApprovalRequest }>): ReactElement {
	const { request } = route.params;
	const { t } = useTranslation();
	const { formatDateTime } = useDateFormatter();
	const client = useApiClient();
	const appRoleOptions = useAppRoleOptions();
	const removeRequests = useRemoveRequests();
	const isUploadingPhoto = useIsUploadingPhoto();

	const form = useAppForm({
		// The form keeps the card's values while hasCard is false; the schema then ignores them.
		...getValidationOptions(approvalFormSchema as z.ZodType<unknown, ApprovalValues>),
		defaultValues: getInitialValues(request),
		// The field with the error can be scrolled out of view.
		onSubmitInvalid: () => showToast({ tone: "danger", message: t("errors.validation_failed") }),
		async onSubmit({ value: { fullName, appRole, hasCard, ...card } }): Promise<void> {
			const body = { fullName, appRole, card: hasCard ? card : undefined };
			await approval.mutateAsync({ path: { id: request.id }, body });
		},
	});
	const hasCard = useStore(form.store, (state) => state.values.hasCard);
	const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
	const { discardSheet, leaveScreen } = useDiscardGuard(hasChanges);

	function leaveDecidedRequest(): void {
		removeRequests([request.id]);
		leaveScreen();
	}

	const approval = useMutation({
		...approveRequestMutation({ client }),
		onSuccess({ fullName: name }) {
			showToast({ tone: "success", message: t("approvals.approve.done", { name }) });
			leaveDecidedRequest();
		},
		onError(error) {
			if (hasErrorCode(error, "request_already_decided", "not_found")) leaveDecidedRequest();
			else setServerErrors(form, getFieldErrorMessages(error));
		},
	});

	return (
		<form.AppForm>
			<ScrollScreen
				header={<StackHeader title={t("approvals.approve.title")} />}
				footer={
					<form.SubmitButton
						label={t(hasCard ? "approvals.approve.withCard" : "approvals.approve.withoutCard")}
						isDisabled={isUploadingPhoto}
					/>
				}
			>
				<form.AppField name="photoId">
					{() => (
						<PhotoField
							membershipId={request.id}
							name={request.fullName}
							photoPath={request.proposal?.photoPath}
							isReadOnly={!hasCard}
						>
							<Text variant="calloutStrong">{request.email}</Text>
							<Text variant="caption" color="textMuted">
								{t("approvals.approve.requested", { date: formatDateTime(request.requestedAt) })}
							</Text>
						</PhotoField>
					)}
				</form.AppField>
				<form.AppField name="fullName">{() => <FullNameField />}</form.AppField>
				<form.AppField name="appRole">
					{(field) => (
						<field.SelectField label={t("people.access.appRole.action")} options={appRoleOptions} />
					)}
				</form.AppField>
				<ListGroup>
					<form.AppField name="hasCard">
						{(field) => <field.SwitchRow title={t("approvals.approve.issueCard")} />}
					</form.AppField>
				</ListGroup>
				{hasCard && (
					<CardFieldGroup form={form} fields={CARD_FIELD_NAMES} source={request.proposal} />
				)}
				{discardSheet}
			</ScrollScreen>
		</form.AppForm>
	);
}
