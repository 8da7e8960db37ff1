import { useMutation } from "@tanstack/react-query";
import { requestSignInCode } from "@/api/generated/sdk.gen";
import { getProblem, hasErrorCode } from "@/api/problem";
import { getLanguage } from "@/i18n";
import { useStores } from "@/stores/StoresContext";

const RESEND_DELAY_SECONDS = 30;

export type CodeDelivery = {
	email: string;
	/** True if the server sent no new code. An earlier one may still be valid. */
	isRateLimited: boolean;
	resendDelaySeconds: number;
};

type CodeRequest = { requestCode(email: string): void; isRequesting: boolean };

export function useCodeRequest(onDelivery: (delivery: CodeDelivery) => void): CodeRequest {
	const { api } = useStores();
	const { mutate, isPending } = useMutation({
		async mutationFn(email: string): Promise<CodeDelivery> {
			try {
				const body = { email, language: getLanguage() };
				await requestSignInCode({ client: api.publicClient, body });
				return { email, isRateLimited: false, resendDelaySeconds: RESEND_DELAY_SECONDS };
			} catch (error) {
				if (!hasErrorCode(error, "rate_limited")) throw error;
				const resendDelaySeconds = getProblem(error)?.retryAfterSeconds ?? RESEND_DELAY_SECONDS;
				return { email, isRateLimited: true, resendDelaySeconds };
			}
		},
		onSuccess: (delivery) => onDelivery(delivery),
		meta: { isReadOnly: true },
	});
	return { requestCode: mutate, isRequesting: isPending };
}
