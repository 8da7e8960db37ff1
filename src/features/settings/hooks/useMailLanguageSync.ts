import { useEffect } from "react";
import { useApiClient } from "@/api/ApiClientContext";
import { updateMe } from "@/api/generated/sdk.gen";
import { useLanguage } from "@/i18n";
import { useAccount } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";

/** Makes the user's e-mails follow the app's language. */
export function useMailLanguageSync(): void {
	const client = useApiClient();
	const { session } = useStores();
	const { account } = useAccount();
	const language = useLanguage();

	// After a failure, the next reload replaces `account`, which repeats the request.
	useEffect(() => {
		if (account.language === language) return;
		updateMe({ client, body: { language } })
			.then(() => session.reloadAccount())
			.catch(() => {});
	}, [account, client, language, session]);
}
