import { randomUUID } from "node:crypto";
import sql, { raw } from "sql-template-tag";
import { LIVE_TOKEN_LIFETIME_SECONDS, signQrToken } from "../src/qr-token/qr-token.ts";
import { createTestOrganisation, queryAsOwner } from "./fixtures.ts";
import type { TestServer } from "./test-server.ts";

type Columns = Record<string, unknown>;

/** An organisation with a verifier, a holder and that holder's current live token. */
export async function createScanFixture(
	server: TestServer,
	cardColumns: Columns = {},
	organisationColumns: Columns = {},
) {
	const organisation = await createTestOrganisation(server, organisationColumns);
	const verifier = await organisation.createVerifier();
	const holder = await organisation.createHolder(cardColumns);

	const issuedAt = Math.floor(server.clock.now().getTime() / 1000);
	const payload = {
		kind: "live",
		cardId: holder.cardId,
		organisationId: organisation.id,
		version: 1,
		issuedAt,
		expiresAt: issuedAt + LIVE_TOKEN_LIFETIME_SECONDS,
		displayName: "Amara Okafor",
		cardNumber: holder.cardNumber,
	} as const;
	const token = await signQrToken(payload, server.dependencies.config.signingKeys);

	function updateRow(table: string, id: string, assignment: string) {
		return queryAsOwner(server, sql`update ${raw(table)} set ${raw(assignment)} where id = ${id}`);
	}

	return {
		organisation,
		verifier,
		holder,
		payload,
		token,
		updateRow,
		updateCard: (assignment: string) => updateRow("identity_records", holder.cardId, assignment),
		deleteHolder: () =>
			queryAsOwner(server, sql`delete from memberships where id = ${holder.membershipId}`),
		verify: (body: Columns = {}, caller = verifier) =>
			caller.client.post("/verify").send({ scanId: randomUUID(), token, ...body }),
	};
}
