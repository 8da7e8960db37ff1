import { createStore, type StoreApi } from "zustand";
import type { ApiClient } from "@/api/client";
import { uploadOfflineScans } from "@/api/generated/sdk.gen";
import type { OfflineScan } from "@/api/generated/types.gen";
import { hasErrorCode, isServerUnreachable } from "@/api/problem";
import { createSerialQueue } from "@/services/createSerialQueue";
import { createEncryptedFile, type EncryptedFile, type StorageServices } from "./encryptedFile";
import type { SessionState } from "./session";

const FORMAT_VERSION = 1;
/** The server's limit for one upload. It also bounds the bytes that each new scan rewrites. */
const MAX_BATCH_SIZE = 100;

/** The content of one encrypted file. */
interface Batch {
	userId: string;
	organisationId: string;
	scans: OfflineScan[];
}

/** By file name. */
type Batches = Record<string, Batch>;

/** The scans that this phone checked by itself and the audit log does not have yet. */
export interface ScanQueue {
	store: StoreApi<Batches>;
	/** Rejects if the file cannot be written. The scan then stays queued until the app exits. */
	add(organisationId: string, scan: OfflineScan): Promise<void>;
	/** Sends the signed-in user's scans of every organisation. Resolves the count still unsent. */
	upload(): Promise<number>;
}

/** The user's batches, each with its file name. */
function listBatches(batches: Batches, userId: string): [string, Batch][] {
	return Object.entries(batches).filter(([, batch]) => batch.userId === userId);
}

export function countUnsentScans(batches: Batches, userId: string): number {
	return listBatches(batches, userId).reduce((count, [, { scans }]) => count + scans.length, 0);
}

function getFileNamePrefix(userId: string): string {
	return `scanQueue.${userId}.`;
}

export function createScanQueue(
	services: StorageServices,
	client: ApiClient,
	sessionStore: StoreApi<SessionState>,
): ScanQueue {
	const store = createStore<Batches>(() => ({}));
	const enqueueUpload = createSerialQueue();

	function getUserId(): string | null {
		const state = sessionStore.getState();
		return state.status === "signedIn" ? state.account.userId : null;
	}

	function getFile(name: string): EncryptedFile<Batch> {
		return createEncryptedFile(services, name, FORMAT_VERSION);
	}

	function findOpenBatch(userId: string, organisationId: string): [string, Batch] | undefined {
		return listBatches(store.getState(), userId).find(
			([, batch]) => batch.organisationId === organisationId && batch.scans.length < MAX_BATCH_SIZE,
		);
	}

	function saveBatch(name: string, batch: Batch): Promise<void> {
		const { [name]: _previousBatch, ...otherBatches } = store.getState();
		const isEmpty = batch.scans.length === 0;
		store.setState(isEmpty ? otherBatches : { ...otherBatches, [name]: batch }, true);
		return isEmpty ? getFile(name).wipe() : getFile(name).write(batch);
	}

	async function loadBatches(userId: string): Promise<void> {
		for (const name of await services.files.listNames()) {
			if (!name.startsWith(getFileNamePrefix(userId)) || name in store.getState()) continue;
			// A locked device or a newer format leaves the file for a later attempt.
			const batch = await getFile(name)
				.read()
				.catch(() => null);
			if (batch) store.setState({ [name]: batch });
		}
	}

	async function uploadBatch(name: string, batch: Batch): Promise<void> {
		const { organisationId, scans } = batch;
		try {
			await uploadOfflineScans({ client, body: { organisationId, scans } });
		} catch (error) {
			if (isServerUnreachable(error)) throw error;
			// forbidden is final: the membership was erased, so the scans have no actor to log.
			if (!hasErrorCode(error, "forbidden")) return;
		}
		const addedScans = store.getState()[name]?.scans.slice(scans.length) ?? [];
		await saveBatch(name, { ...batch, scans: addedScans });
	}

	async function uploadBatches(userId: string): Promise<void> {
		await loadBatches(userId);
		for (const [name, batch] of listBatches(store.getState(), userId)) {
			// After a sign-out, the client would send another user's access token.
			if (getUserId() === userId) await uploadBatch(name, batch);
		}
	}

	return {
		store,
		async add(organisationId, scan) {
			const userId = getUserId();
			if (userId === null) throw new Error("scanQueue.add() requires a signed-in user");
			const [name, batch] = findOpenBatch(userId, organisationId) ?? [
				getFileNamePrefix(userId) + services.random.createUuid(),
				{ userId, organisationId, scans: [] },
			];
			await saveBatch(name, { ...batch, scans: [...batch.scans, scan] });
		},
		upload() {
			return enqueueUpload(async () => {
				const userId = getUserId();
				if (userId === null) return 0;
				// Whatever fails stays queued, and the count reports it.
				await uploadBatches(userId).catch(() => {});
				return countUnsentScans(store.getState(), userId);
			});
		},
	};
}
