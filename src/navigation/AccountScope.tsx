import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { ApiClientContext } from "@/api/ApiClientContext";
import { getErrorMessage } from "@/api/errorMessage";
import { createQueryClient } from "@/api/queryClient";
import { dismissToast, showToast, withdrawToast } from "@/components/ui";
import { i18n } from "@/i18n";
import { AccountContext, type ActiveAccount } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";

interface AccountScopeProps {
	activeAccount: ActiveAccount | null;
	children: ReactNode;
}

function showFailureToast(error: unknown, retry?: () => void): () => void {
	const action = retry && { label: i18n.t("common.retry"), onPress: retry };
	const toast = { message: getErrorMessage(error), tone: "danger", action } as const;
	showToast(toast);
	return () => withdrawToast(toast);
}

/** Owns the API client and query cache of one membership. Remount it to discard them. */
export function AccountScope({ activeAccount, children }: AccountScopeProps): ReactElement {
	const { api } = useStores();
	const [queryClient] = useState(() => createQueryClient(showFailureToast));
	const [client] = useState(() =>
		activeAccount
			? api.createClient(activeAccount.membership?.organisationId ?? null)
			: api.publicClient,
	);

	useEffect(
		() => () => {
			queryClient.clear();
			dismissToast();
		},
		[queryClient],
	);

	return (
		<AccountContext value={activeAccount}>
			<ApiClientContext value={client}>
				<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
			</ApiClientContext>
		</AccountContext>
	);
}
