import { addHours, addSeconds, fromUnixTime, getUnixTime, min } from "date-fns";
import type { AccessClaims } from "../auth/access-token.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import { findCurrentCard } from "../cards/find-current-card.ts";
import type { Transaction } from "../database/transaction.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import type { QrTokenPayload } from "../qr-token/payload.ts";
import { LIVE_TOKEN_LIFETIME_SECONDS, signQrToken } from "../qr-token/qr-token.ts";
import type { SigningKeys } from "../qr-token/signing-keys.ts";
import { getQrTokenFields, type QrTokenFields } from "./queries.ts";
import type { CardSnapshot, LiveToken, SignedToken } from "./schemas.ts";

/** A token ends at `validUntil` or with the card, whichever comes first. */
async function signCardToken(
	{ organisationId }: AccessClaims,
	fields: QrTokenFields,
	options: { now: Date; validUntil: Date; keys: SigningKeys; devicePublicKey?: Buffer },
): Promise<SignedToken> {
	const { now, validUntil, keys, devicePublicKey } = options;
	const payload: QrTokenPayload = {
		...(devicePublicKey ? { kind: "offline", devicePublicKey } : { kind: "live" }),
		cardId: fields.cardId,
		// A caller with a card has an organisation.
		organisationId: organisationId as string,
		version: fields.version,
		issuedAt: getUnixTime(now),
		expiresAt: getUnixTime(min([validUntil, fields.cardExpiresAt])),
		displayName: fields.fullName,
		cardNumber: fields.cardNumber,
	};
	const token = await signQrToken(payload, keys);
	return { token, expiresAt: fromUnixTime(payload.expiresAt).toISOString() };
}

export async function issueLiveToken(
	{ requestPool, clock, config }: Dependencies,
	claims: AccessClaims,
): Promise<LiveToken> {
	const now = clock.now();
	const fields = await getQrTokenFields(requestPool, claims, now);
	if (fields.displayStatus !== "active") {
		const state = fields.displayStatus ?? "not issued";
		throw new ApiError("card_not_active", `The card is ${state}, not active`);
	}
	const validUntil = addSeconds(now, LIVE_TOKEN_LIFETIME_SECONDS);
	const signed = await signCardToken(claims, fields, { now, validUntil, keys: config.signingKeys });
	return { ...signed, serverTime: now.toISOString() };
}

export async function createCardSnapshot(
	transaction: Transaction,
	caller: MemberCaller,
	{ clock, config }: Dependencies,
): Promise<CardSnapshot> {
	const now = clock.now();
	const fields = await getQrTokenFields(transaction, caller, now);
	const card = await findCurrentCard(transaction, caller.membershipId);
	const validUntil = addHours(now, fields.offlineHours);

	// A change may commit between the two reads, so both must show an active card.
	const isActive = fields.displayStatus === "active" && card?.displayStatus === "active";
	const { devicePublicKey } = fields;
	const keys = config.signingKeys;
	const offlineToken =
		isActive && devicePublicKey
			? await signCardToken(caller, fields, { now, validUntil, keys, devicePublicKey })
			: null;
	return {
		card,
		offlineToken,
		serverTime: now.toISOString(),
		offlineUntil: validUntil.toISOString(),
	};
}
