import { ApiError } from "../http/api-error.ts";
import { defineRoute, defineSingleCallRoute, type Route } from "../http/route.ts";
import { getOrganisationSummary } from "../organisation/summary.ts";
import { listPublicKeys } from "../qr-token/signing-keys.ts";
import { recheckScan } from "./offline-scans.ts";
import { findScanPhoto, listRevocationEntries, recordOfflineScans } from "./queries.ts";
import {
	offlineScansRequestSchema,
	offlineScansResponseSchema,
	revocationListQuerySchema,
	revocationListSchema,
	scanParamsSchema,
	verificationSchema,
	verifyRequestSchema,
} from "./schemas.ts";
import { verifyScan } from "./verify-scan.ts";

export const verificationRoutes: Route[] = [
	defineSingleCallRoute({
		operationId: "verifyScan",
		summary: "Verify the text of a scanned QR code, and log the result",
		method: "post",
		path: "/verify",
		access: "verifier",
		body: verifyRequestSchema,
		response: verificationSchema,
		handler: ({ dependencies, claims, body }) => verifyScan(dependencies, claims, body),
	}),
	defineRoute({
		operationId: "getScanPhoto",
		summary: "Get the holder's photo, within two minutes of the caller's own valid scan",
		method: "get",
		path: "/scans/:scanId/photo",
		access: "verifier",
		params: scanParamsSchema,
		response: { contentType: "image/jpeg" },
		async handler({ params: { scanId }, runTransaction }) {
			const jpeg = await runTransaction((transaction) => findScanPhoto(transaction, scanId));
			if (!jpeg) throw new ApiError("not_found", `No photo is available for scanId ${scanId}`);
			return jpeg;
		},
	}),
	defineRoute({
		operationId: "getRevocationList",
		summary: "Get what a verifier's phone needs to check cards without the server",
		method: "get",
		path: "/revocation-list",
		access: "verifier",
		query: revocationListQuerySchema,
		response: revocationListSchema,
		handler: ({ query, caller, dependencies, runTransaction }) =>
			runTransaction(async (transaction) => {
				const serverTime = dependencies.clock.now().toISOString();
				const { id, offlineHours } = await getOrganisationSummary(
					transaction,
					caller.organisationId,
				);
				return {
					serverTime,
					offlineHours,
					publicKeys: listPublicKeys(dependencies.config.signingKeys),
					entries: await listRevocationEntries(transaction, id, query.since),
				};
			}),
	}),
	defineRoute({
		operationId: "uploadOfflineScans",
		summary: "Log the scans that a current or former verifier's phone checked by itself",
		method: "post",
		path: "/scans/offline",
		access: "user",
		body: offlineScansRequestSchema,
		maxJsonBytes: 512 * 1024,
		response: offlineScansResponseSchema,
		async handler({ body: { organisationId, scans }, dependencies, runTransaction }) {
			const recheckedScans = await Promise.all(
				scans.flatMap((scan) => (scan ? [recheckScan(dependencies, organisationId, scan)] : [])),
			);
			const isRecorded = await runTransaction((transaction) =>
				recordOfflineScans(transaction, organisationId, recheckedScans, dependencies.clock.now()),
			);
			if (!isRecorded) {
				throw new ApiError("forbidden", `The caller never was a verifier of ${organisationId}`);
			}
			return { rejectedIndexes: scans.flatMap((scan, index) => (scan ? [] : [index])) };
		},
	}),
];
