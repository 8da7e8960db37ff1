import { min } from "date-fns";
import type { Dependencies } from "../dependencies.ts";
import { type QrTokenVerification, verifyQrToken } from "../qr-token/qr-token.ts";
import type { OfflineScan } from "./schemas.ts";

/** An element of the `scans` parameter of the database function record_offline_scans(). */
export interface RecheckedScan extends Omit<OfflineScan, "token"> {
	tokenReason: QrTokenVerification["reason"];
	cardId?: string;
	version?: number;
}

/** Repeats checks 1 to 4 as of the scan's own time, which cannot lie in the future. */
export async function recheckScan(
	{ clock, config }: Dependencies,
	organisationId: string,
	{ token, ...scan }: OfflineScan,
): Promise<RecheckedScan> {
	const scanTime = min([scan.scannedAt, clock.now()]);
	const { reason, payload } = await verifyQrToken(token, {
		keys: config.signingKeys,
		organisationId,
		now: scanTime,
	});
	return {
		...scan,
		scannedAt: scanTime.toISOString(),
		tokenReason: reason,
		cardId: payload?.cardId,
		version: payload?.version,
	};
}
