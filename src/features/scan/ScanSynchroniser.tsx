import type { ReactElement } from "react";
import { useAccount } from "@/stores/AccountContext";
import { useQueueUpload } from "./hooks/useQueueUpload";
import { useSites } from "./hooks/useSites";
import { useVerifierSnapshot } from "./hooks/useVerifierSnapshot";

function VerifierDataSynchroniser(): null {
	useVerifierSnapshot();
	useSites();
	return null;
}

/**
 * Keeps a verifier's offline data current from sign-in on, whichever tab is open. Queued scans are
 * uploaded for any user, because a former verifier may still have some.
 */
export function ScanSynchroniser(): ReactElement | null {
	const { membership } = useAccount();
	useQueueUpload();
	const canScan = membership?.state === "approved" && membership.appRole !== "holder";
	return canScan ? <VerifierDataSynchroniser /> : null;
}
