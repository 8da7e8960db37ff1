import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAppStatus } from "@/services/useAppStatus";
import { useStores } from "@/stores/StoresContext";

const POLL_INTERVAL_MS = 15_000;

type DecisionCheck = {
	/** Never rejects: a failure shows a toast. */
	checkNow(): Promise<void>;
	isChecking: boolean;
	/** The server time of the last successful `checkNow`. */
	checkedAtMs: number | undefined;
};

/** Reloads the account while the app is active. A decision then replaces the calling screen. */
export function useDecisionCheck(): DecisionCheck {
	const { session, serverClock } = useStores();
	const isActive = useAppStatus() === "active";
	const { mutateAsync, isPending, data } = useMutation({
		mutationFn: () => session.reloadAccount().then(serverClock.getTimeMs),
	});

	useEffect(() => {
		if (!isActive) return;
		const timer = setInterval(() => session.reloadAccountSilently(), POLL_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isActive, session]);

	return {
		async checkNow() {
			await mutateAsync().catch(() => {});
		},
		isChecking: isPending,
		checkedAtMs: data,
	};
}
