import type { ApiClient } from "@/api/client";
import { verifyScan } from "@/api/generated/sdk.gen";
import type { Verification } from "@/api/generated/types.gen";
import { hasErrorCode, isServerUnreachable } from "@/api/problem";
import { type VerifierSnapshot, verifyOffline } from "@/domain/offlineVerification";
import type { Stores } from "@/stores/createStores";
import type { CheckScan, Scan, ScanResult } from "./scan";

const FALLBACK_DELAY_MS = 2000;

type ScanCheckerDependencies = Pick<Stores, "connection" | "scanQueue" | "serverClock"> & {
	client: ApiClient;
	organisationId: string;
	readSnapshot(): Promise<VerifierSnapshot | null>;
	onQueueFailure(): void;
};

function convertVerification(verification: Verification): ScanResult {
	const { card, reason, missingAccreditations } = verification;
	const checkedAtMs = Date.parse(verification.checkedAt);
	if (!card)
		return { verdict: "invalid", checkedAtMs, reason: reason ?? "unknown", isLocal: false };
	return missingAccreditations.length > 0
		? { verdict: "notCleared", checkedAtMs, card, missingAccreditations }
		: { verdict: "valid", checkedAtMs, card };
}

/** Asks the server, and checks locally when it is unreachable or has not answered in 2 s. */
export function createScanChecker(dependencies: ScanCheckerDependencies): CheckScan {
	const { client, connection, scanQueue, serverClock, organisationId } = dependencies;

	/** Also queues a Valid or an Invalid for the audit log. */
	function checkLocally(
		{ scanId, token, site }: Scan,
		snapshot: VerifierSnapshot | null,
	): ScanResult {
		const outcome = verifyOffline(token, { snapshot, ...serverClock.observe() });
		if (outcome.result === "unverifiable") {
			return { verdict: "unverifiable", reason: outcome.reason };
		}
		const checkedAtMs = Math.round(serverClock.getTimeMs());
		const reason = outcome.result === "invalid" ? outcome.reason : undefined;
		const scannedAt = new Date(checkedAtMs).toISOString();
		const queuedScan = { scanId, token, scannedAt, result: outcome.result, reason };
		scanQueue
			.add(organisationId, { ...queuedScan, siteId: site?.id })
			.catch(dependencies.onQueueFailure);
		return reason
			? { verdict: "invalid", checkedAtMs, reason, isLocal: true }
			: { verdict: "valid", checkedAtMs, card: null };
	}

	return async function checkScan(scan, onResult) {
		let hasResult = false;
		function reportResult(result: ScanResult): void {
			hasResult = true;
			onResult(result);
		}

		async function fallBack(): Promise<void> {
			const snapshot = await dependencies.readSnapshot();
			if (hasResult) return;
			connection.setState({ isServerReachable: false });
			reportResult(checkLocally(scan, snapshot));
		}

		// The request is sent in either case: its answer ends the fallback, and overrules the result.
		if (!connection.getState().isServerReachable) void fallBack();
		const fallbackTimer = setTimeout(fallBack, FALLBACK_DELAY_MS);
		try {
			const body = { scanId: scan.scanId, token: scan.token, siteId: scan.site?.id };
			reportResult(convertVerification((await verifyScan({ client, body })).data));
		} catch (error) {
			if (isServerUnreachable(error)) {
				await fallBack();
			} else if (!hasResult) {
				const reason = hasErrorCode(error, "scan_site_unknown") ? "site_unknown" : "refused";
				reportResult({ verdict: "unverifiable", reason });
			}
		} finally {
			clearTimeout(fallbackTimer);
		}
	};
}
