import { useStores } from "@/stores/StoresContext";
import { useSynchronisation } from "./useSynchronisation";

export function useQueueUpload(intervalMs?: number): void {
	useSynchronisation("scanQueue", useStores().scanQueue.upload, intervalMs);
}
