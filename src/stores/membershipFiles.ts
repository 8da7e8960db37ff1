import {
	createEncryptedFile,
	type EncryptedFile,
	type StorageServices,
	wipeEncryptedFile,
} from "./encryptedFile";

const FILE_NAME_PATTERN = /^membership\.([\w-]+)\./;

/** A file that the session wipes on sign-out, and when the membership is no longer approved. */
export function createMembershipFile<Content>(
	services: StorageServices,
	membershipId: string,
	name: string,
	formatVersion: number,
): EncryptedFile<Content> {
	return createEncryptedFile(services, `membership.${membershipId}.${name}`, formatVersion);
}

export async function wipeMembershipFiles(
	services: StorageServices,
	retainedMembershipIds: string[],
): Promise<void> {
	for (const name of await services.files.listNames()) {
		const membershipId = FILE_NAME_PATTERN.exec(name)?.[1];
		if (membershipId && !retainedMembershipIds.includes(membershipId)) {
			await wipeEncryptedFile(services, name);
		}
	}
}
