import { useStore } from "zustand";
import { useAccount } from "./AccountContext";
import { useStores } from "./StoresContext";
import { countUnsentScans } from "./scanQueue";

/** The signed-in user's queued scans, in every organisation. */
export function useUnsentScanCount(): number {
	const { userId } = useAccount().account;
	return useStore(useStores().scanQueue.store, (batches) => countUnsentScans(batches, userId));
}
