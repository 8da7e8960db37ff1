import { base64urlnopad, utf8 } from "@scure/base";
import { verifySignature } from "./ed25519";
import { type DecodedPayload, decodePayload, type QrTokenPayload } from "./qrTokenPayload";

const DEVICE_PROOF_LIFETIME_SECONDS = 60;
const CLOCK_SKEW_SECONDS = 30;

/** `CM1.<payload>.<signature>`, then optionally `.<presentedAt>.<deviceSignature>`. */
const TOKEN_PATTERN = /^CM1\.([\w-]{1,316})\.([\w-]{86})(?:\.([1-9]\d{0,9})\.([\w-]{86}))?$/;

/** One of the server's keys, with `publicKey` in base64url. */
export type ServerPublicKey = { keyId: number; publicKey: string };

export type QrTokenFailureReason = "unknown" | "bad_signature" | "token_expired";

/** `payload` is present only when every signature holds and the organisation matches. */
type QrTokenVerification =
	| { reason: null | "token_expired"; payload: QrTokenPayload }
	| { reason: "unknown" | "bad_signature"; payload: null };

type VerificationContext = {
	publicKeys: readonly ServerPublicKey[];
	organisationId: string;
	/** Server time, in epoch milliseconds. */
	nowMs: number;
};

type SignedMessage = { message: Uint8Array; signature: Uint8Array };
type DeviceProof = SignedMessage & { presentedAt: number };
type DecodedQrToken = DecodedPayload & SignedMessage & { deviceProof: DeviceProof | null };

/** Decodes any string without verifying it; null means that it is not a Crewmark token. */
export function decodeQrToken(token: string): DecodedQrToken | null {
	const [, payloadText, signatureText, presentedAtText, deviceSignatureText] =
		TOKEN_PATTERN.exec(token) ?? [];
	if (!payloadText || !signatureText) return null;

	try {
		// base64urlnopad throws for non-canonical text, and decodePayload for malformed fields.
		const { keyId, payload } = decodePayload(base64urlnopad.decode(payloadText));
		const signedToken = {
			keyId,
			payload,
			...decodeSignedMessage(`CM1.${payloadText}`, signatureText),
		};
		if (!deviceSignatureText) return { ...signedToken, deviceProof: null };
		if (payload.kind === "live") return null;

		const proof = decodeSignedMessage(token.slice(0, token.lastIndexOf(".")), deviceSignatureText);
		return { ...signedToken, deviceProof: { ...proof, presentedAt: Number(presentedAtText) } };
	} catch {
		return null;
	}
}

/** Runs checks 1 to 4 of docs/qr-token.md on any string, with the same results as the server. */
export function verifyQrToken(token: string, context: VerificationContext): QrTokenVerification {
	const decoded = decodeQrToken(token);
	if (!decoded) return { reason: "unknown", payload: null };
	if (!verifyServerSignature(decoded, context.publicKeys) || !verifyDeviceProof(decoded)) {
		return { reason: "bad_signature", payload: null };
	}
	const { payload } = decoded;
	if (payload.organisationId !== context.organisationId)
		return { reason: "unknown", payload: null };
	return { reason: isWithinValidity(decoded, context.nowMs) ? null : "token_expired", payload };
}

function decodeSignedMessage(messageText: string, signatureText: string): SignedMessage {
	return { message: utf8.decode(messageText), signature: base64urlnopad.decode(signatureText) };
}

function verifyServerSignature(
	{ keyId, message, signature }: DecodedQrToken,
	publicKeys: readonly ServerPublicKey[],
): boolean {
	const key = publicKeys.find((candidate) => candidate.keyId === keyId);
	if (!key) return false;
	return verifySignature(signature, message, base64urlnopad.decode(key.publicKey));
}

function verifyDeviceProof({ payload, deviceProof }: DecodedQrToken): boolean {
	if (payload.kind === "live") return true;
	if (!deviceProof) return false;
	return verifySignature(deviceProof.signature, deviceProof.message, payload.devicePublicKey);
}

function isWithinValidity({ payload, deviceProof }: DecodedQrToken, nowMs: number): boolean {
	const isWithinInterval = (startSeconds: number, endSeconds: number): boolean =>
		nowMs >= (startSeconds - CLOCK_SKEW_SECONDS) * 1000 &&
		nowMs <= (endSeconds + CLOCK_SKEW_SECONDS) * 1000;

	if (!isWithinInterval(payload.issuedAt, payload.expiresAt)) return false;
	if (!deviceProof) return true;
	const { presentedAt } = deviceProof;
	return isWithinInterval(presentedAt, presentedAt + DEVICE_PROOF_LIFETIME_SECONDS);
}
