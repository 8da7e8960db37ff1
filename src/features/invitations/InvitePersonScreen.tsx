import { useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useApiClient } from "@/api/ApiClientContext";
import { getFieldErrorMessages } from "@/api/errorMessage";
import { createInvitationMutation } from "@/api/generated/@tanstack/react-query.gen";
import { zNewInvitation } from "@/api/generated/zod.gen";
import { CARD_FIELD_NAMES, CardFieldGroup } from "@/components/card/CardFieldGroup";
import { getCardFieldValues } from "@/components/card/cardFieldValues";
import { FullNameField } from "@/components/card/FullNameField";
import { fullNameSchema } from "@/components/card/fieldSchemas";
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

const invitationSchema = zNewInvitation.extend({
	email: z.string().trim().pipe(zNewInvitation.shape.email),
	fullName: fullNameSchema,
});

export function InvitePersonScreen(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const form = useAppForm({
		...getValidationOptions(invitationSchema),
		defaultValues: { email: "", fullName: "", ...getCardFieldValues() },
		onSubmit: ({ value }): Promise<unknown> =>
			creation.mutateAsync({ body: invitationSchema.parse(value) }),
	});
	const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
	const { discardSheet, leaveScreen } = useDiscardGuard(hasChanges);
	const creation = useMutation({
		...createInvitationMutation({ client }),
		meta: { handledCodes: ["validation_failed"] },
		onError: (error) => setServerErrors(form, getFieldErrorMessages(error)),
		onSuccess({ email }) {
			showToast({ tone: "success", message: t("invitations.sent", { email }) });
			leaveScreen();
		},
	});

	return (
		<form.AppForm>
			<ScrollScreen
				header={<StackHeader title={t("invitations.invite.title")} />}
				footer={<form.SubmitButton icon={Send} label={t("invitations.invite.send")} />}
			>
				<Text variant="callout" color="textSecondary">
					{t("invitations.invite.intro")}
				</Text>
				<form.AppField name="fullName">{() => <FullNameField />}</form.AppField>
				<form.AppField name="email">
					{(field) => (
						<field.TextField
							label={t("common.fields.email")}
							inputMode="email"
							autoCapitalize="none"
							autoComplete="off"
							autoCorrect={false}
						/>
					)}
				</form.AppField>
				<CardFieldGroup form={form} fields={CARD_FIELD_NAMES} />
				{discardSheet}
			</ScrollScreen>
		</form.AppForm>
	);
}
