import { createStore, type StoreApi } from "zustand";
import type { NamedReference } from "@/api/generated/types.gen";
import { decodeQrToken } from "@/domain/qrToken";
import type { Services } from "@/services/Services";
import type { CheckScan, Scan, ScanResult } from "./scan";

/** Longer than any Crewmark token, so text that is cut to this length is still `unknown`. */
const MAX_TOKEN_LENGTH = 512;
/** Time to move a code out of view after its result is dismissed. */
const DISMISSED_REPEAT_DELAY_MS = 1500;
/** A code that returns later may be in another person's hand, or its card may have changed. */
const DISPLAYED_REPEAT_DELAY_MS = 5000;

type ScanSessionDependencies = Pick<Services, "clock" | "random"> & { checkScan: CheckScan };

type ScanSessionState = {
	scan: Scan | null;
	/** Refusals that arrived after their scan had left the screen, oldest first. */
	lateRefusals: Scan[];
	/** Takes every read of the camera, which reports one code many times a second. */
	readCode(text: string, site: NamedReference | null): void;
	dismissScan(): void;
	dismissLateRefusal(): void;
};

function isRefusal(result: ScanResult | null): boolean {
	return result?.verdict === "invalid" || result?.verdict === "notCleared";
}

export type ScanSession = StoreApi<ScanSessionState>;

/** Decides which reads become scans, and which scan is on screen. */
export function createScanSession({
	clock,
	random,
	checkScan,
}: ScanSessionDependencies): ScanSession {
	// The latest scan's code, and those of the Valid results that led to it without a dismissal:
	// two valid codes in view would otherwise replace each other indefinitely.
	const lastReadMsByToken = new Map<string, number>();

	/** Returns true for a code that was checked and has stayed in view, and records the read. */
	function trackRepeat(token: string, scan: Scan | null): boolean {
		const nowMs = clock.getMonotonicTimeMs();
		const elapsedMs = nowMs - (lastReadMsByToken.get(token) ?? Number.NEGATIVE_INFINITY);
		if (!scan) return elapsedMs < DISMISSED_REPEAT_DELAY_MS;
		const isRepeat = elapsedMs < DISPLAYED_REPEAT_DELAY_MS;
		if (isRepeat || token === scan.token) lastReadMsByToken.set(token, nowMs);
		return isRepeat;
	}

	return createStore<ScanSessionState>((set, get) => {
		function startScan(scan: Scan): void {
			set({ scan });
			let previousResult: ScanResult | null = null;
			void checkScan(scan, (result) => {
				if (get().scan?.scanId === scan.scanId) {
					set({ scan: { ...scan, result } });
				} else if (isRefusal(result) && !isRefusal(previousResult) && scan.payload) {
					set({ lateRefusals: [...get().lateRefusals, { ...scan, result }] });
				}
				previousResult = result;
			});
		}

		return {
			scan: null,
			lateRefusals: [],
			readCode(text, site) {
				const { scan, lateRefusals } = get();
				const token = text.slice(0, MAX_TOKEN_LENGTH);
				if (trackRepeat(token, scan)) return;
				// Only a Valid gives way to the next code without a tap.
				if (lateRefusals.length > 0 || (scan && scan.result?.verdict !== "valid")) return;

				if (!scan) lastReadMsByToken.clear();
				lastReadMsByToken.set(token, clock.getMonotonicTimeMs());
				const payload = decodeQrToken(token)?.payload ?? null;
				startScan({ scanId: random.createUuid(), token, payload, site, result: null });
			},
			dismissScan: () => set({ scan: null }),
			dismissLateRefusal: () => set({ lateRefusals: get().lateRefusals.slice(1) }),
		};
	});
}
