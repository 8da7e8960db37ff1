import { base64 } from "@scure/base";

/**
 * The `body` for a generated upload function. React Native cannot build a Blob from bytes, and
 * axios sends a typed array's whole buffer, so the bytes are copied into an exact ArrayBuffer.
 */
export function createUploadBody(bytes: Uint8Array): Blob {
	return Uint8Array.from(bytes).buffer as unknown as Blob;
}

/** The bytes of a generated download function's response: see `sendDownload` in transport.ts. */
export function readDownloadBody(data: Blob): Uint8Array {
	return new Uint8Array(data as unknown as ArrayBuffer);
}

export function createJpegDataUri(bytes: Uint8Array): string {
	return `data:image/jpeg;base64,${base64.encode(bytes)}`;
}
