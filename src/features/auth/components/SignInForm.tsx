import { useNavigation } from "@react-navigation/native";
import { useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { z } from "zod";
import { zPasswordSignIn } from "@/api/generated/zod.gen";
import { LockoutBanner } from "@/components/account/LockoutBanner";
import {
	CREDENTIAL_ERROR_CODES,
	getLockSeconds,
	isWrongCredential,
} from "@/components/account/lockout";
import { useCodeRequest } from "@/components/account/useCodeRequest";
import { useCountdown } from "@/components/account/useCountdown";
import {
	Button,
	getValidationOptions,
	setServerErrors,
	submitForm,
	useAppForm,
} from "@/components/ui";
import { spacing } from "@/theme";
import { useSignIn } from "../hooks/useSignIn";

const emailSchema = z.string().trim().toLowerCase().pipe(zPasswordSignIn.shape.email);
const credentialsSchema = z.object({
	email: emailSchema,
	password: zPasswordSignIn.shape.password,
});

export function SignInForm(): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const passwordRef = useRef<TextInput>(null);
	const lock = useCountdown();

	const { mutateAsync, variables: lastAttempt } = useMutation({
		mutationFn: useSignIn(),
		onError(error): void {
			const lockSeconds = getLockSeconds(error);
			lock.start(lockSeconds);
			if (isWrongCredential(error) && lockSeconds === 0) {
				setServerErrors(form, { password: t("auth.signIn.wrongCredentials") });
			}
		},
		meta: { handledCodes: CREDENTIAL_ERROR_CODES },
	});
	const form = useAppForm({
		...getValidationOptions(credentialsSchema),
		defaultValues: { email: "", password: "" },
		onSubmit: ({ value }) => mutateAsync(credentialsSchema.parse(value)),
	});
	const { requestCode, isRequesting } = useCodeRequest((delivery) =>
		navigation.navigate("SignInCode", { delivery }),
	);

	// The lock belongs to one address: a colleague can still sign in on this phone.
	const enteredEmail = useStore(form.store, (state) => state.values.email);
	const email = emailSchema.safeParse(enteredEmail);
	const isLocked = lock.secondsLeft > 0 && email.data === lastAttempt?.email;

	function requestCodeForEmail(): void {
		// Clears a password error, which does not apply to this way of signing in.
		form.reset({ email: enteredEmail, password: "" }, { keepDefaultValues: true });
		if (email.success) requestCode(email.data);
		else setServerErrors(form, { email: t("common.validation.email") });
	}

	return (
		<form.AppForm>
			{isLocked && <LockoutBanner secondsLeft={lock.secondsLeft} />}
			<form.AppField name="email">
				{(field) => (
					<field.TextField
						label={t("common.fields.email")}
						inputMode="email"
						autoComplete="email"
						textContentType="username"
						autoCapitalize="none"
						autoCorrect={false}
						enterKeyHint="next"
						submitBehavior="submit"
						onSubmitEditing={() => passwordRef.current?.focus()}
					/>
				)}
			</form.AppField>
			<form.AppField name="password">
				{(field) => (
					<field.TextField
						ref={passwordRef}
						isPassword
						label={t("auth.signIn.password")}
						autoComplete="current-password"
						enterKeyHint="go"
						onSubmitEditing={() => submitForm(form)}
					/>
				)}
			</form.AppField>
			<View style={styles.buttons}>
				<form.SubmitButton label={t("auth.signIn.submit")} isDisabled={isLocked} />
				<Button
					variant="secondary"
					icon={Mail}
					label={t("auth.signIn.requestCode")}
					isDisabled={isLocked}
					isLoading={isRequesting}
					onPress={requestCodeForEmail}
				/>
			</View>
		</form.AppForm>
	);
}

const styles = StyleSheet.create({ buttons: { gap: 10, marginTop: spacing.xs } });
