import { recordAuditEntry } from "../audit/record.ts";
import { emptyResponseSchema } from "../http/fields.ts";
import { defineRoute, defineSingleCallRoute, type Route } from "../http/route.ts";
import { cardSnapshotSchema, liveTokenSchema } from "./schemas.ts";
import { createCardSnapshot, issueLiveToken } from "./tokens.ts";

export const holderRoutes: Route[] = [
	defineRoute({
		operationId: "getCard",
		summary: "Get the caller's card in any status, with a new offline token",
		method: "get",
		path: "/card",
		access: "holder",
		response: cardSnapshotSchema,
		handler: ({ caller, dependencies, runTransaction }) =>
			runTransaction((transaction) => createCardSnapshot(transaction, caller, dependencies)),
	}),
	defineSingleCallRoute({
		operationId: "getCardQr",
		summary: "Get a live token for the caller's card, or card_not_active",
		method: "get",
		path: "/card/qr",
		access: "holder",
		response: liveTokenSchema,
		handler: ({ claims, dependencies }) => issueLiveToken(dependencies, claims),
	}),
	defineRoute({
		operationId: "recordCardView",
		summary: "Record in the audit log that the caller opened their QR code",
		method: "post",
		path: "/card/views",
		access: "holder",
		status: 201,
		response: emptyResponseSchema,
		async handler({ caller, runTransaction }) {
			await runTransaction((transaction) =>
				recordAuditEntry(transaction, caller, {
					action: "card.view_qr",
					target: { type: "person", id: caller.membershipId },
				}),
			);
			return {};
		},
	}),
];
