import type { StaticScreenProps } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { getFieldErrorMessages } from "@/api/errorMessage";
import { issueCardMutation } from "@/api/generated/@tanstack/react-query.gen";
import type { Person } from "@/api/generated/types.gen";
import { zNewCard } from "@/api/generated/zod.gen";
import { CARD_FIELD_NAMES, CardFieldGroup } from "@/components/card/CardFieldGroup";
import { getCardFieldValues } from "@/components/card/cardFieldValues";
import { PhotoField } from "@/components/photo/PhotoField";
import { useIsUploadingPhoto } from "@/components/photo/usePhotoUpload";
import {
	getValidationOptions,
	ScrollScreen,
	StackHeader,
	setServerErrors,
	showToast,
	Text,
	useAppForm,
	useDiscardGuard,
} from "@/components/ui";
import { useStorePerson } from "./hooks/usePerson";

/** Issues a first card, filled in from the proposal, or a new one from the revoked card. */
export function IssueCardScreen({ route }: StaticScreenProps<{ person: Person }>): ReactElement {
	const { id, fullName, email, card, proposal } = route.params.person;
	const source = card ?? proposal;
	const { t } = useTranslation();
	const client = useApiClient();
	const storePerson = useStorePerson();
	const isUploadingPhoto = useIsUploadingPhoto();

	const form = useAppForm({
		...getValidationOptions(zNewCard),
		defaultValues: { ...getCardFieldValues(source), photoId: source?.photoId ?? "" },
		async onSubmit({ value }): Promise<void> {
			await issue.mutateAsync({ path: { id }, body: value });
		},
	});
	const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
	const { discardSheet, leaveScreen } = useDiscardGuard(hasChanges);

	const issue = useMutation({
		...issueCardMutation({ client }),
		onSuccess(person) {
			storePerson(person);
			showToast({ tone: "success", message: t("people.issue.done", { name: fullName }) });
			leaveScreen();
		},
		onError: (error) => setServerErrors(form, getFieldErrorMessages(error)),
	});

	return (
		<form.AppForm>
			<ScrollScreen
				header={<StackHeader title={t(card ? "people.issue.replacement" : "people.issue.first")} />}
				footer={
					<form.SubmitButton label={t("people.issue.confirm")} isDisabled={isUploadingPhoto} />
				}
			>
				<form.AppField name="photoId">
					{() => (
						<PhotoField membershipId={id} name={fullName} photoPath={source?.photoPath}>
							<Text variant="heading">{fullName}</Text>
							<Text variant="caption" color="textMuted">
								{email}
							</Text>
						</PhotoField>
					)}
				</form.AppField>
				<CardFieldGroup form={form} fields={CARD_FIELD_NAMES} source={source} />
				{discardSheet}
			</ScrollScreen>
		</form.AppForm>
	);
}
