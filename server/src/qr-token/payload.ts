import { Decoder, encode } from "@msgpack/msgpack";
import { z } from "zod";
import { KEY_BYTES } from "./ed25519.ts";

const MAX_DISPLAY_NAME_BYTES = 48;
const UUID_BYTES = 16;
const KIND_CODES = { live: 0, offline: 1 } as const;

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

function createBytesSchema(byteCount: number): z.ZodType<Uint8Array> {
	return z
		.instanceof(Uint8Array)
		.refine((bytes) => bytes.length === byteCount, `Expected ${byteCount} bytes`);
}

const fieldsSchema = z.tuple([
	z.uint32(), // keyId
	z.enum(KIND_CODES),
	createBytesSchema(UUID_BYTES), // cardId
	createBytesSchema(UUID_BYTES), // organisationId
	z.uint32(), // version
	z.uint32(), // issuedAt
	z.uint32(), // expiresAt
	z.string(), // displayName
	z.string(), // cardNumber
	createBytesSchema(KEY_BYTES).optional(), // devicePublicKey
]);

// The bytes are untrusted: without these limits a five-byte header allocates a huge array.
const decoder = new Decoder({ maxArrayLength: 10, maxMapLength: 0, maxExtLength: 0 });

/** Encodes the positional array, and throws for a field that `decodePayload` would reject. */
export function encodePayload(keyId: number, payload: QrTokenPayload): Buffer {
	const fields = [
		keyId,
		KIND_CODES[payload.kind],
		parseUuid(payload.cardId),
		parseUuid(payload.organisationId),
		payload.version,
		payload.issuedAt,
		payload.expiresAt,
		truncateUtf8(payload.displayName, MAX_DISPLAY_NAME_BYTES),
		payload.cardNumber,
		...(payload.kind === "offline" ? [payload.devicePublicKey] : []),
	];
	fieldsSchema.parse(fields);
	return Buffer.from(encode(fields));
}

/** Returns null unless `bytes` holds exactly the fields of a live or an offline payload. */
export function decodePayload(bytes: Uint8Array): DecodedPayload | null {
	const fields = decodeFields(bytes);
	if (!fields) return null;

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
	] = fields;
	const card = {
		cardId: formatUuid(cardId),
		organisationId: formatUuid(organisationId),
		version,
		issuedAt,
		expiresAt,
		displayName,
		cardNumber,
	};
	if (kindCode === KIND_CODES.live) {
		return devicePublicKey ? null : { keyId, payload: { kind: "live", ...card } };
	}
	return devicePublicKey ? { keyId, payload: { kind: "offline", ...card, devicePublicKey } } : null;
}

function decodeFields(bytes: Uint8Array): z.infer<typeof fieldsSchema> | null {
	try {
		return fieldsSchema.parse(decoder.decode(bytes));
	} catch {
		return null;
	}
}

/** Cuts `text` to at most `maxBytes` of UTF-8, at a code point boundary. */
function truncateUtf8(text: string, maxBytes: number): string {
	const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
	return text.slice(0, read);
}

function parseUuid(uuid: string): Buffer {
	return Buffer.from(uuid.replaceAll("-", ""), "hex");
}

function formatUuid(bytes: Uint8Array): string {
	return Buffer.from(bytes)
		.toString("hex")
		.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
