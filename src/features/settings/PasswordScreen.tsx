import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApiClient } from "@/api/ApiClientContext";
import { setPassword } from "@/api/generated/sdk.gen";
import type { PasswordChange } from "@/api/generated/types.gen";
import { CodeEntry } from "@/components/account/CodeEntry";
import type { CodeDelivery } from "@/components/account/useCodeRequest";
import { ScrollScreen, StackHeader, showToast, useDiscardGuard } from "@/components/ui";
import { useAccount } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";
import { PasswordForm } from "./components/PasswordForm";

type CodeStep = { delivery: CodeDelivery; newPassword: string };

export function PasswordScreen(): ReactElement {
	const { t } = useTranslation();
	const client = useApiClient();
	const { session } = useStores();
	const { hasPassword } = useAccount().account;
	const [codeStep, setCodeStep] = useState<CodeStep | null>(null);
	const [hasInput, setHasInput] = useState(false);
	const { discardSheet, leaveScreen } = useDiscardGuard(hasInput);

	async function savePassword(body: PasswordChange): Promise<void> {
		await setPassword({ client, body });
		showToast({ message: t("settings.password.saved"), tone: "success" });
		leaveScreen();
		// Updates hasPassword. The password is saved whether or not this succeeds.
		session.reloadAccountSilently();
	}

	const title = t(hasPassword ? "settings.password.change" : "settings.password.set");
	return (
		<ScrollScreen header={<StackHeader title={title} />}>
			{codeStep ? (
				<CodeEntry
					delivery={codeStep.delivery}
					submitLabel={t("settings.password.save")}
					submitCode={(code) => savePassword({ newPassword: codeStep.newPassword, code })}
				/>
			) : (
				<PasswordForm
					savePassword={savePassword}
					onCodeDelivery={(delivery, newPassword) => setCodeStep({ delivery, newPassword })}
					onHasInputChange={setHasInput}
				/>
			)}
			{discardSheet}
		</ScrollScreen>
	);
}
