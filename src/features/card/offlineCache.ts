import type { CardSnapshot } from "@/api/generated";
import type { StorageServices } from "@/stores/encryptedFile";
import { createMembershipFile } from "@/stores/membershipFiles";
import type { Session } from "@/stores/session";

/** Increment it when `CachedCard` changes incompatibly, the generated CardSnapshot included. */
const FORMAT_VERSION = 1;

export type StoredPhoto = { path: string; uri: string };
type CachedCard = { snapshot: CardSnapshot; photo: StoredPhoto | null };

/** Neither call rejects: the card works online without its cache. */
interface OfflineCache {
	/** Resolves null for a missing or unreadable file. */
	read(): Promise<CachedCard | null>;
	/** Wipes the cache instead if there is no card, or it is revoked. */
	save(content: CachedCard | null): Promise<void>;
}

export function createOfflineCache(
	services: StorageServices,
	session: Session,
	membershipId: string,
): OfflineCache {
	const file = createMembershipFile<CachedCard>(services, membershipId, "card", FORMAT_VERSION);

	function isMembershipApproved(): boolean {
		const state = session.store.getState();
		return (
			state.status === "signedIn" &&
			state.account.memberships.some(({ id, state }) => id === membershipId && state === "approved")
		);
	}

	async function writeOrWipe(content: CachedCard | null): Promise<void> {
		const card = content?.snapshot.card;
		if (!content || !card || card.status === "revoked") return file.wipe();
		await file.write(content);
		// A sign-out or a removal may have wiped the files before this write ended.
		if (!isMembershipApproved()) await file.wipe();
	}

	return {
		read: () => file.read().catch(() => null),
		// After a failed write, the previous content could show a status that no longer holds.
		save: (content) => writeOrWipe(content).catch(file.wipe).catch(console.warn),
	};
}
