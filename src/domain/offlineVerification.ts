import { type ClockReading, type ClockState, getTrustedTimeMs } from "./clock";
import { type QrTokenFailureReason, type ServerPublicKey, verifyQrToken } from "./qrToken";
import type { QrTokenPayload } from "./qrTokenPayload";

const MS_PER_HOUR = 3_600_000;

type RevocationEntry = {
	cardId: string;
	version: number;
	status: "active" | "suspended" | "revoked";
};

/** What a verifier stores at each synchronisation. */
export type VerifierSnapshot = {
	organisationId: string;
	offlineHours: number;
	publicKeys: readonly ServerPublicKey[];
	revocationList: readonly RevocationEntry[];
	/** Server time, in epoch milliseconds. */
	synchronisedAtMs: number;
};

type RevocationReason = "revoked" | "suspended" | "card_changed";

export type OfflineScanResult =
	| { result: "valid"; payload: QrTokenPayload }
	| {
			result: "invalid";
			reason: QrTokenFailureReason | RevocationReason;
			/** Null for `unknown` and `bad_signature`, whose fields cannot be trusted. */
			payload: QrTokenPayload | null;
	  }
	| { result: "unverifiable"; reason: "not_synchronised" | "snapshot_expired" | "clock_set_back" };

/** `snapshot` and `clock` are null until the verifier first reaches the server. */
type OfflineContext = {
	snapshot: VerifierSnapshot | null;
	clock: ClockState | null;
	now: ClockReading;
};

/** Runs checks 1 to 4, 6 and 8 of docs/qr-token.md, unless the verifier's own data is unusable. */
export function verifyOffline(
	token: string,
	{ snapshot, clock, now }: OfflineContext,
): OfflineScanResult {
	if (!snapshot || !clock) return { result: "unverifiable", reason: "not_synchronised" };

	const nowMs = getTrustedTimeMs(clock, now);
	if (nowMs === null) return { result: "unverifiable", reason: "clock_set_back" };

	const { organisationId, offlineHours, publicKeys, revocationList, synchronisedAtMs } = snapshot;
	if (nowMs >= synchronisedAtMs + offlineHours * MS_PER_HOUR) {
		return { result: "unverifiable", reason: "snapshot_expired" };
	}

	const verification = verifyQrToken(token, { publicKeys, organisationId, nowMs });
	if (verification.reason) {
		return { result: "invalid", reason: verification.reason, payload: verification.payload };
	}

	const { payload } = verification;
	const reason = getRevocationReason(payload, revocationList);
	return reason ? { result: "invalid", reason, payload } : { result: "valid", payload };
}

function getRevocationReason(
	{ cardId, version }: QrTokenPayload,
	revocationList: readonly RevocationEntry[],
): RevocationReason | null {
	const entry = revocationList.find((candidate) => candidate.cardId === cardId);
	// The server signs only active cards, so a version above the entry's supersedes its status.
	if (!entry || version > entry.version) return null;
	if (entry.status !== "active") return entry.status;
	return version < entry.version ? "card_changed" : null;
}
