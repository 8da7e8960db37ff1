import { useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useApiClient } from "@/api/ApiClientContext";
import { createJpegDataUri } from "@/api/binary";
import { getErrorMessage, getFieldErrorMessages } from "@/api/errorMessage";
import { requestMembership } from "@/api/generated/sdk.gen";
import type { MembershipRequest } from "@/api/generated/types.gen";
import { hasErrorCode } from "@/api/problem";
import { PhotoProposal } from "@/components/photo/PhotoProposal";
import { uploadProposedPhoto } from "@/components/photo/uploadProposedPhoto";
import {
	getValidationOptions,
	setServerErrors,
	showToast,
	useAppForm,
	useDiscardGuard,
} from "@/components/ui";
import { useAccount } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";
import { activationSchema } from "../activationSchema";

export function ActivationForm(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const { session } = useStores();
	const { membership: activeMembership } = useAccount();
	const nameRef = useRef<TextInput>(null);
	const [photo, setPhoto] = useState<Uint8Array | null>(null);

	// Each step can be repeated, so Retry is safe after a failure in any of them.
	const { mutateAsync } = useMutation({
		async mutationFn(body: MembershipRequest) {
			const { data: membership } = await requestMembership({ client, body });
			if (photo && membership.state === "pending") {
				await uploadProposedPhoto(client, membership.id, photo);
			}
			await session.reloadAccount(membership.organisationId);
			return membership;
		},
		onSuccess({ id, state, organisationName }): void {
			// Any other outcome changes the active membership, which replaces this screen.
			if (id !== activeMembership?.id || state !== activeMembership.state) return;
			const key = state === "approved" ? "alreadyApproved" : "alreadyPending";
			showToast({ message: t(`membership.activate.${key}`, { organisationName }) });
			leaveScreen();
		},
		onError(error): void {
			const messages = hasErrorCode(error, "invite_code_invalid")
				? { inviteCode: getErrorMessage(error) }
				: getFieldErrorMessages(error);
			setServerErrors(form, messages);
		},
		meta: { handledCodes: ["invite_code_invalid", "validation_failed"] },
	});
	const form = useAppForm({
		...getValidationOptions(activationSchema),
		defaultValues: { inviteCode: "", fullName: activeMembership?.fullName ?? "" },
		onSubmit: ({ value }) => mutateAsync(activationSchema.parse(value)),
	});
	const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
	const { discardSheet, leaveScreen } = useDiscardGuard(isEdited || photo !== null);

	return (
		<form.AppForm>
			<form.AppField name="inviteCode">
				{(field) => (
					<field.TextField
						isMonospace
						label={t("membership.activate.inviteCode")}
						hint={t("membership.activate.inviteCodeHint")}
						autoCapitalize="characters"
						autoComplete="off"
						autoCorrect={false}
						enterKeyHint="next"
						submitBehavior="submit"
						onSubmitEditing={() => nameRef.current?.focus()}
					/>
				)}
			</form.AppField>
			<form.AppField name="fullName">
				{(field) => (
					<field.TextField
						ref={nameRef}
						label={t("common.fields.fullName")}
						hint={t("membership.activate.fullNameHint")}
						autoCapitalize="words"
						autoComplete="name"
						autoCorrect={false}
						enterKeyHint="done"
					/>
				)}
			</form.AppField>
			<PhotoProposal imageUri={photo && createJpegDataUri(photo)} onChange={setPhoto} />
			<form.SubmitButton label={t("membership.activate.submit")} />
			{discardSheet}
		</form.AppForm>
	);
}
