import { decode } from "@msgpack/msgpack";
import { hex } from "@scure/base";
import { z } from "zod";
import { KEY_BYTES } from "./ed25519";

const UUID_BYTES = 16;
const KIND_CODES = { live: 0, offline: 1 } as const;

/** The bytes are untrusted: without these limits a five-byte header allocates a huge array. */
const DECODER_LIMITS = { maxArrayLength: 10, maxMapLength: 0, maxExtLength: 0 };

export type QrTokenPayload = {
	cardId: string;
	organisationId: string;
	version: number;
	/** Epoch seconds. */
	issuedAt: number;
	/** Epoch seconds. */
	expiresAt: number;
	displayName: string;
	cardNumber: string;
} & ({ kind: "live" } | { kind: "offline"; devicePublicKey: Uint8Array });

export type DecodedPayload = { keyId: number; payload: QrTokenPayload };

const bytesSchema = z.instanceof(Uint8Array);
const publicKeySchema = bytesSchema.refine((bytes) => bytes.length === KEY_BYTES);
const uuidSchema = bytesSchema
	.refine((bytes) => bytes.length === UUID_BYTES)
	.transform((bytes) => hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"));

const fieldsSchema = z.tuple([
	z.uint32(), // keyId
	z.enum(KIND_CODES),
	uuidSchema, // cardId
	uuidSchema, // organisationId
	z.uint32(), // version
	z.uint32(), // issuedAt
	z.uint32(), // expiresAt
	z.string(), // displayName
	z.string(), // cardNumber
	publicKeySchema.optional(), // devicePublicKey
]);

/** Throws unless `bytes` holds exactly the fields of a live or an offline payload. */
export function decodePayload(bytes: Uint8Array): DecodedPayload {
	const [
		keyId,
		kindCode,
		cardId,
		organisationId,
		version,
		issuedAt,
		expiresAt,
		displayName,
		cardNumber,
		devicePublicKey,
	] = fieldsSchema.parse(decode(bytes, DECODER_LIMITS));
	const card = { cardId, organisationId, version, issuedAt, expiresAt, displayName, cardNumber };

	if (kindCode === KIND_CODES.live && !devicePublicKey) {
		return { keyId, payload: { kind: "live", ...card } };
	}
	if (kindCode === KIND_CODES.offline && devicePublicKey) {
		return { keyId, payload: { kind: "offline", ...card, devicePublicKey } };
	}
	throw new Error("devicePublicKey must be present if and only if kind is offline");
}
