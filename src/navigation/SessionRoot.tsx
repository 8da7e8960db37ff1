import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import { ErrorBoundary, ErrorState, Screen, ToastViewport } from "@/components/ui";
import { CardProvider } from "@/features/card/CardProvider";
import { LockGate } from "@/features/lock/LockGate";
import { ScanSynchroniser } from "@/features/scan/ScanSynchroniser";
import { useServices } from "@/services/ServicesContext";
import type { ActiveAccount } from "@/stores/AccountContext";
import { useStores } from "@/stores/StoresContext";
import type { SessionState } from "@/stores/session";
import { useDeviceEvents } from "@/stores/useDeviceEvents";
import { AccountScope } from "./AccountScope";
import { RootNavigator } from "./RootNavigator";

function getActiveAccount(state: SessionState): ActiveAccount | null {
	if (state.status !== "signedIn") return null;
	const { account, organisationId } = state;
	const membership = account.memberships.find((item) => item.organisationId === organisationId);
	return { account, membership: membership ?? null };
}

/** Changes whenever what the user may see changes. */
function getScopeKey(activeAccount: ActiveAccount | null): string {
	const { account, membership } = activeAccount ?? {};
	return [account?.userId, membership?.id, membership?.state, membership?.appRole].join("/");
}

export function SessionRoot(): ReactElement {
	const { appearance } = useServices();
	const { session } = useStores();
	const state = useStore(session.store);
	const isRestoring = state.status === "restoring";
	useDeviceEvents();
	useEffect(() => {
		if (!isRestoring) appearance.hideSplashScreen();
	}, [appearance, isRestoring]);

	if (isRestoring) return <Screen>{null}</Screen>;
	if (state.status === "restoreFailed") {
		return (
			<Screen>
				<ErrorState onRetry={session.restore} />
			</Screen>
		);
	}
	const activeAccount = getActiveAccount(state);
	return (
		<ErrorBoundary>
			<LockGate>
				<AccountScope key={getScopeKey(activeAccount)} activeAccount={activeAccount}>
					{activeAccount && <ScanSynchroniser />}
					<CardProvider>
						<RootNavigator />
					</CardProvider>
				</AccountScope>
				<ToastViewport />
			</LockGate>
		</ErrorBoundary>
	);
}
