import type { NamedReference, ScannedCard, ScanReason } from "@/api/generated/types.gen";
import type { OfflineScanResult } from "@/domain/offlineVerification";
import type { QrTokenPayload } from "@/domain/qrTokenPayload";

type UnverifiableReason =
	Extract<OfflineScanResult, { result: "unverifiable" }>["reason"] | "site_unknown" | "refused";

/** `card` is null when this phone made the check. `checkedAtMs` is server time. */
export type ScanResult =
	| { verdict: "valid"; checkedAtMs: number; card: ScannedCard | null }
	| {
			verdict: "notCleared";
			checkedAtMs: number;
			card: ScannedCard;
			missingAccreditations: string[];
	  }
	| { verdict: "invalid"; checkedAtMs: number; reason: ScanReason; isLocal: boolean }
	| { verdict: "unverifiable"; reason: UnverifiableReason };

export type Verdict = ScanResult["verdict"];

export type Scan = {
	scanId: string;
	token: string;
	/** Decoded without verification: authentic only once the result says so. */
	payload: QrTokenPayload | null;
	/** Where the verifier stood. */
	site: NamedReference | null;
	/** Null while the check is in progress. */
	result: ScanResult | null;
};

/** Calls `onResult` once, and again if the server's answer follows a local result. Never rejects. */
export type CheckScan = (scan: Scan, onResult: (result: ScanResult) => void) => Promise<void>;
