import { randomBytes } from "node:crypto";
import { Router } from "express";
import { queryRows } from "../../server/src/database/query.ts";
import { runOwnerTransaction } from "../../server/src/database/transaction.ts";
import type { Dependencies } from "../../server/src/dependencies.ts";
import type { MailMessage } from "../../server/src/mail/mailer.ts";
import { LIVE_TOKEN_LIFETIME_SECONDS, signQrToken } from "../../server/src/qr-token/qr-token.ts";
import { generateSigningKey, parseSigningKeys } from "../../server/src/qr-token/signing-keys.ts";
import { harbourLine } from "../seed/harbourLine";
import { northgate } from "../seed/northgate";
import { seedOrganisation } from "../seed/seedOrganisation";

const OLD_TOKEN_AGE_SECONDS = 120;

interface CardRow {
	cardId: string;
	organisationId: string;
	version: number;
	cardNumber: string;
	fullName: string;
	organisationName: string;
	displayStatus: string;
}

function listCards({ ownerPool }: Dependencies, cardId: string | null): Promise<CardRow[]> {
	return queryRows(ownerPool, {
		text: `
			select c.id as card_id, c.org_id as organisation_id, c.version, c.card_number, m.full_name,
				o.name as organisation_name,
				get_display_status(c.status, c.expires_on, get_local_date(o.time_zone, now())) as display_status
			from identity_records c
			join memberships m on m.id = c.membership_id
			join organisations o on o.id = c.org_id
			where c.id = $1 or ($1 is null and c.is_current)
			order by o.name, c.card_number`,
		values: [cardId],
	});
}

/** The routes under /dev, for the preview's control panel and for tests. */
export function createDevRoutes(dependencies: Dependencies, mailbox: MailMessage[]): Router {
	const { signingKeys } = dependencies.config;
	const forgedKeys = parseSigningKeys(generateSigningKey(signingKeys.activeKey.keyId));
	const router = Router();

	router.get("/mailbox", (request, response) => {
		const email = String(request.query.email).trim().toLowerCase();
		response.json({ items: mailbox.filter(({ to }) => to === email).reverse() });
	});

	router.get("/cards", async (_request, response) => {
		response.json({ items: await listCards(dependencies, null) });
	});

	router.get("/cards/:cardId/token", async (request, response) => {
		const [card] = await listCards(dependencies, request.params.cardId);
		if (!card) return response.sendStatus(404);
		const { variant } = request.query;
		const issuedAt =
			Math.floor(Date.now() / 1000) - (variant === "old" ? OLD_TOKEN_AGE_SECONDS : 0);
		const expiresAt = issuedAt + LIVE_TOKEN_LIFETIME_SECONDS;
		const token = await signQrToken(
			{ ...card, kind: "live", displayName: card.fullName, issuedAt, expiresAt },
			variant === "forged" ? forgedKeys : signingKeys,
		);
		return response.json({ token });
	});

	// Seeds a private copy of an organisation, so that a test can change it freely.
	router.post("/organisations/:seedName", async (request, response) => {
		const { seedName } = request.params;
		const seed = seedName === "northgate" ? northgate : harbourLine;
		const emailDomain = `${seedName.toLowerCase()}-${randomBytes(3).toString("hex")}.example`;
		response.json(
			await runOwnerTransaction(dependencies, (transaction) =>
				seedOrganisation(transaction, seed, emailDomain),
			),
		);
	});

	return router;
}
