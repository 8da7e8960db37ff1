import { decodeCanonicalBase64url } from "./base64url.ts";
import { importPublicKey, signMessage, verifySignature } from "./ed25519.ts";
import {
	type DecodedPayload,
	decodePayload,
	encodePayload,
	type QrTokenPayload,
} from "./payload.ts";
import type { SigningKeys } from "./signing-keys.ts";

export const LIVE_TOKEN_LIFETIME_SECONDS = 60;
const DEVICE_PROOF_LIFETIME_SECONDS = 60;
const CLOCK_SKEW_SECONDS = 30;

/** Bounds a token at 505 characters, with its device proof. */
const MAX_PAYLOAD_LENGTH = 316;

/** `CM1.<payload>.<signature>`, then optionally `.<presentedAt>.<deviceSignature>`. */
const TOKEN_PATTERN = new RegExp(
	`^CM1\\.([\\w-]{1,${MAX_PAYLOAD_LENGTH}})\\.([\\w-]{86})(?:\\.([1-9]\\d{0,9})\\.([\\w-]{86}))?$`,
);

export type QrTokenVerification = {
	/** The first of checks 1 to 4 that failed, or null. */
	reason: null | "unknown" | "bad_signature" | "token_expired";
	/** Present only when every signature holds and the organisation matches. */
	payload: QrTokenPayload | null;
};

type SignedMessage = { message: Buffer; signature: Buffer };
type DeviceProof = SignedMessage & { presentedAt: number };
type ParsedToken = DecodedPayload & SignedMessage & { deviceProof: DeviceProof | null };

/** Signs `payload` with the active key. The holder's device appends the proof of an offline token. */
export async function signQrToken(payload: QrTokenPayload, keys: SigningKeys): Promise<string> {
	const { keyId, privateKey } = keys.activeKey;
	const payloadText = encodePayload(keyId, payload).toString("base64url");
	if (payloadText.length > MAX_PAYLOAD_LENGTH) {
		throw new Error(
			`payload must encode to at most ${MAX_PAYLOAD_LENGTH} characters, got ${payloadText.length}`,
		);
	}
	const message = `CM1.${payloadText}`;
	const signature = await signMessage(Buffer.from(message), privateKey);
	return `${message}.${signature.toString("base64url")}`;
}

/** Runs checks 1 to 4 of docs/qr-token.md on any string. Never rejects. */
export async function verifyQrToken(
	token: string,
	{ keys, organisationId, now }: { keys: SigningKeys; organisationId: string; now: Date },
): Promise<QrTokenVerification> {
	const parsed = parseToken(token);
	if (!parsed) return { reason: "unknown", payload: null };
	if (!(await verifySignatures(parsed, keys))) return { reason: "bad_signature", payload: null };

	const { payload } = parsed;
	if (payload.organisationId !== organisationId) return { reason: "unknown", payload: null };
	return { reason: isWithinValidity(parsed, now) ? null : "token_expired", payload };
}

function parseToken(token: string): ParsedToken | null {
	const [, payloadText, signatureText, presentedAtText, deviceSignatureText] =
		TOKEN_PATTERN.exec(token) ?? [];
	if (!payloadText || !signatureText) return null;

	const payloadBytes = decodeCanonicalBase64url(payloadText);
	const decoded = payloadBytes && decodePayload(payloadBytes);
	const signature = decodeCanonicalBase64url(signatureText);
	if (!decoded || !signature) return null;

	const signedToken = { ...decoded, message: Buffer.from(`CM1.${payloadText}`), signature };
	if (!deviceSignatureText) return { ...signedToken, deviceProof: null };

	const deviceSignature = decodeCanonicalBase64url(deviceSignatureText);
	if (!deviceSignature || decoded.payload.kind === "live") return null;
	const deviceProof = {
		presentedAt: Number(presentedAtText),
		message: Buffer.from(token.slice(0, token.lastIndexOf("."))),
		signature: deviceSignature,
	};
	return { ...signedToken, deviceProof };
}

async function verifySignatures(token: ParsedToken, keys: SigningKeys): Promise<boolean> {
	const { keyId, payload, message, signature, deviceProof } = token;
	const serverKey = keys.publicKeys.get(keyId);
	if (!serverKey || !(await verifySignature(signature, message, serverKey))) return false;
	if (payload.kind === "live") return true;
	if (!deviceProof) return false;

	const deviceKey = importPublicKey(payload.devicePublicKey);
	return verifySignature(deviceProof.signature, deviceProof.message, deviceKey);
}

function isWithinValidity({ payload, deviceProof }: ParsedToken, now: Date): boolean {
	if (!isWithinInterval(now, payload.issuedAt, payload.expiresAt)) return false;
	if (!deviceProof) return true;
	const { presentedAt } = deviceProof;
	return isWithinInterval(now, presentedAt, presentedAt + DEVICE_PROOF_LIFETIME_SECONDS);
}

function isWithinInterval(now: Date, startSeconds: number, endSeconds: number): boolean {
	const nowSeconds = now.getTime() / 1000;
	return (
		nowSeconds >= startSeconds - CLOCK_SKEW_SECONDS && nowSeconds <= endSeconds + CLOCK_SKEW_SECONDS
	);
}
