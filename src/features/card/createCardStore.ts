import { createStore, type StoreApi } from "zustand";
import type { ApiClient } from "@/api/client";
import { type CardSnapshot, type CardStatus, getCard } from "@/api/generated";
import { fetchPhotoUri } from "@/api/photos";
import { getProblem } from "@/api/problem";
import type { Services } from "@/services/Services";
import type { Stores } from "@/stores/createStores";
import { readDeviceSeed } from "@/stores/deviceKey";
import { applyCardChange, getTimeState, isOutdated, markCardExpired } from "./cardRules";
import { createOfflineCache, type StoredPhoto } from "./offlineCache";

export interface CardState {
	/** False until the offline cache has been read. */
	isRestored: boolean;
	/** The latest known card, whether from the cache, a response or an event. */
	snapshot: CardSnapshot | null;
	photo: StoredPhoto | null;
	deviceSeed: Uint8Array | null;
	hasPasscode: boolean;
	isClockSetBack: boolean;
	/** How the last load failed: with no answer, or with an error from the server. */
	loadFailure: "connection" | "server" | null;
}

interface CardStore {
	store: StoreApi<CardState>;
	restore(): Promise<void>;
	load(signal?: AbortSignal): Promise<CardSnapshot>;
	applyChange(change: { version: number; status: CardStatus }): void;
	/** Applies the time rules. Returns true if they changed what may be shown. */
	applyTime(): boolean;
}

interface CardStoreOptions {
	services: Services;
	stores: Pick<Stores, "serverClock" | "session">;
	client: ApiClient;
	membershipId: string;
}

export function createCardStore(options: CardStoreOptions): CardStore {
	const { services, stores, client, membershipId } = options;
	const cache = createOfflineCache(services, stores.session, membershipId);
	const store = createStore<CardState>(() => ({
		isRestored: false,
		snapshot: null,
		photo: null,
		deviceSeed: null,
		hasPasscode: true,
		isClockSetBack: false,
		loadFailure: null,
	}));

	function updateCard(update: Partial<CardState>): void {
		store.setState(update);
		const { snapshot, photo, hasPasscode } = store.getState();
		void cache.save(snapshot && hasPasscode ? { snapshot, photo } : null);
	}

	function applyTime(): boolean {
		const { snapshot, isClockSetBack } = store.getState();
		if (!snapshot) return false;
		const timeState = getTimeState(snapshot, stores.serverClock.getTrustedTimeMs());
		if (timeState === "windowEnded") updateCard({ snapshot: null, photo: null });
		if (timeState === "cardExpired") updateCard({ snapshot: markCardExpired(snapshot) });
		if (isClockSetBack !== (timeState === "clockSetBack")) {
			store.setState({ isClockSetBack: !isClockSetBack });
			return true;
		}
		return store.getState().snapshot !== snapshot;
	}

	async function restore(): Promise<void> {
		const [cached, deviceSeed, hasPasscode] = await Promise.all([
			cache.read(),
			// Without the seed the card works online only.
			readDeviceSeed(services.keychain).catch(() => null),
			services.localAuthentication.hasPasscode(),
		]);
		if (!hasPasscode) void cache.save(null);
		else if (cached && !store.getState().snapshot) store.setState(cached);
		applyTime();
		store.setState({ isRestored: true, deviceSeed, hasPasscode });
	}

	async function loadPhoto(path: string): Promise<void> {
		const uri = await fetchPhotoUri(client, path);
		if (store.getState().snapshot?.card?.photoPath === path) updateCard({ photo: { path, uri } });
	}

	async function acceptSnapshot(received: CardSnapshot): Promise<void> {
		const hasPasscode = await services.localAuthentication.hasPasscode();
		const known = store.getState();
		if (isOutdated(received, known.snapshot)) return;
		const photoPath = received.card?.photoPath;
		const photo = known.photo?.path === photoPath ? known.photo : null;
		const snapshot = hasPasscode ? received : { ...received, offlineToken: null };
		updateCard({ snapshot, photo, hasPasscode, isClockSetBack: false, loadFailure: null });
		// The card shows initials meanwhile, and the next load tries again.
		if (photoPath && !photo) loadPhoto(photoPath).catch(() => {});
	}

	return {
		store,
		restore,
		applyTime,
		async load(signal) {
			try {
				const { data } = await getCard({ client, signal });
				await acceptSnapshot(data);
				return data;
			} catch (error) {
				const loadFailure = getProblem(error) ? "server" : "connection";
				if (!signal?.aborted) store.setState({ loadFailure });
				throw error;
			}
		},
		applyChange(change) {
			const { snapshot } = store.getState();
			const changed = snapshot && applyCardChange(snapshot, change);
			if (changed !== snapshot) updateCard({ snapshot: changed });
		},
	};
}
