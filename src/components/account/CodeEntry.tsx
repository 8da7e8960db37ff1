import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, Button, CodeInput, type CodeInputHandle, showToast, Text } from "@/components/ui";
import { spacing } from "@/theme";
import { formatCountdown } from "./formatCountdown";
import { LockoutBanner } from "./LockoutBanner";
import { CREDENTIAL_ERROR_CODES, getLockSeconds, isWrongCredential } from "./lockout";
import { type CodeDelivery, useCodeRequest } from "./useCodeRequest";
import { useCountdown } from "./useCountdown";

const CODE_LENGTH = 6;

type CodeEntryProps = {
	delivery: CodeDelivery;
	submitLabel: string;
	/** Sends the code to the server and continues the flow. */
	submitCode(code: string): Promise<unknown>;
};

/** Takes a mailed code and submits it with its last digit. */
export function CodeEntry({ delivery, submitLabel, submitCode }: CodeEntryProps): ReactElement {
	const { t } = useTranslation();
	const inputRef = useRef<CodeInputHandle>(null);
	const [code, setCode] = useState("");
	const [isWrong, setIsWrong] = useState(false);
	const [isRateLimited, setIsRateLimited] = useState(delivery.isRateLimited);
	const lock = useCountdown();
	const resendDelay = useCountdown(delivery.resendDelaySeconds);
	const isLocked = lock.secondsLeft > 0;

	const { mutate, isPending } = useMutation({
		mutationFn: submitCode,
		onError(error) {
			lock.start(getLockSeconds(error));
			if (!isWrongCredential(error)) return;
			setIsWrong(true);
			setCode("");
			inputRef.current?.clear();
			inputRef.current?.focus();
		},
		meta: { handledCodes: CREDENTIAL_ERROR_CODES },
	});

	const { requestCode, isRequesting } = useCodeRequest((nextDelivery) => {
		resendDelay.start(nextDelivery.resendDelaySeconds);
		setIsRateLimited(nextDelivery.isRateLimited);
		if (!nextDelivery.isRateLimited) showToast({ message: t("auth.code.resent"), tone: "success" });
	});

	function changeCode(nextCode: string): void {
		setCode(nextCode);
		setIsWrong(false);
		if (nextCode.length === CODE_LENGTH && !isPending) mutate(nextCode);
	}

	return (
		<>
			<Text color="textSecondary">{t("auth.code.message", { email: delivery.email })}</Text>
			{isRateLimited && <Banner tone="warning" message={t("auth.code.rateLimited")} />}
			{isLocked && <LockoutBanner secondsLeft={lock.secondsLeft} />}
			<CodeInput
				ref={inputRef}
				label={t("auth.code.label")}
				hint={t("auth.code.hint")}
				error={isWrong && !isLocked ? t("auth.code.wrong") : undefined}
				digitCount={CODE_LENGTH}
				isDisabled={isLocked}
				onChange={changeCode}
			/>
			<Button
				label={submitLabel}
				isDisabled={isLocked || code.length < CODE_LENGTH}
				isLoading={isPending}
				onPress={() => mutate(code)}
			/>
			{resendDelay.secondsLeft > 0 ? (
				<Text variant="callout" color="textMuted" align="center" style={styles.resendNote}>
					{t("auth.code.resendIn", { time: formatCountdown(resendDelay.secondsLeft) })}
				</Text>
			) : (
				<Button
					variant="text"
					size="compact"
					label={t("auth.code.resend")}
					isDisabled={isLocked}
					isLoading={isRequesting}
					onPress={() => requestCode(delivery.email)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	resendNote: { paddingVertical: spacing.md, fontVariant: ["tabular-nums"] },
});
