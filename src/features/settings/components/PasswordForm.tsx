import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { z } from "zod";
import type { PasswordChange } from "@/api/generated/types.gen";
import { zPasswordChange } from "@/api/generated/zod.gen";
import { LockoutBanner } from "@/components/account/LockoutBanner";
import {
	CREDENTIAL_ERROR_CODES,
	getLockSeconds,
	isWrongCredential,
} from "@/components/account/lockout";
import { type CodeDelivery, useCodeRequest } from "@/components/account/useCodeRequest";
import { useCountdown } from "@/components/account/useCountdown";
import {
	Button,
	getValidationOptions,
	setServerErrors,
	submitForm,
	Text,
	useAppForm,
} from "@/components/ui";
import { useAccount } from "@/stores/AccountContext";

const { newPassword: newPasswordSchema, currentPassword } = zPasswordChange.shape;
const passwordChangeSchema = z.object({
	newPassword: newPasswordSchema,
	currentPassword: currentPassword.unwrap(),
});

type PasswordFormProps = {
	savePassword(change: PasswordChange): Promise<void>;
	/** The user confirms with a code, for lack of a current password. */
	onCodeDelivery(delivery: CodeDelivery, newPassword: string): void;
	onHasInputChange(hasInput: boolean): void;
};

export function PasswordForm({
	savePassword,
	onCodeDelivery,
	onHasInputChange,
}: PasswordFormProps): ReactElement {
	const { t } = useTranslation();
	const { email, hasPassword } = useAccount().account;
	const currentPasswordRef = useRef<TextInput>(null);
	const lock = useCountdown();
	const isLocked = lock.secondsLeft > 0;

	const { mutateAsync } = useMutation({
		mutationFn: savePassword,
		onError(error): void {
			lock.start(getLockSeconds(error));
			if (isWrongCredential(error)) {
				setServerErrors(form, { currentPassword: t("settings.password.wrongCurrent") });
			}
		},
		meta: { handledCodes: CREDENTIAL_ERROR_CODES },
	});
	const form = useAppForm({
		...getValidationOptions(passwordChangeSchema),
		defaultValues: { newPassword: "", currentPassword: "" },
		listeners: { onChange: ({ formApi }) => onHasInputChange(!formApi.state.isDefaultValue) },
		onSubmit: ({ value }) => mutateAsync(value),
	});
	const { requestCode, isRequesting } = useCodeRequest((delivery) =>
		onCodeDelivery(delivery, form.getFieldValue("newPassword")),
	);

	function confirmWithCode(): void {
		const [issue] =
			newPasswordSchema.safeParse(form.getFieldValue("newPassword")).error?.issues ?? [];
		if (issue) setServerErrors(form, { newPassword: issue.message });
		else if (!isRequesting) requestCode(email);
	}

	return (
		<form.AppForm>
			<Text variant="callout" color="textSecondary">
				{t(hasPassword ? "settings.password.changeMessage" : "settings.password.setMessage")}
			</Text>
			{isLocked && <LockoutBanner secondsLeft={lock.secondsLeft} />}
			<form.AppField name="newPassword">
				{(field) => (
					<field.TextField
						isPassword
						label={t("settings.password.new")}
						hint={t("settings.password.newHint")}
						autoComplete="new-password"
						editable={!isRequesting}
						enterKeyHint="next"
						submitBehavior="submit"
						onSubmitEditing={
							hasPassword ? () => currentPasswordRef.current?.focus() : confirmWithCode
						}
					/>
				)}
			</form.AppField>
			{hasPassword && (
				<>
					<form.AppField name="currentPassword">
						{(field) => (
							<field.TextField
								ref={currentPasswordRef}
								isPassword
								label={t("settings.password.current")}
								autoComplete="current-password"
								enterKeyHint="done"
								onSubmitEditing={() => submitForm(form)}
							/>
						)}
					</form.AppField>
					<form.SubmitButton label={t("settings.password.save")} isDisabled={isLocked} />
				</>
			)}
			<Button
				variant={hasPassword ? "text" : "primary"}
				size={hasPassword ? "compact" : "regular"}
				label={t(hasPassword ? "settings.password.forgot" : "settings.password.confirmWithCode")}
				isDisabled={isLocked}
				isLoading={isRequesting}
				onPress={confirmWithCode}
			/>
		</form.AppForm>
	);
}
