import { readFile } from "node:fs/promises";
import path from "node:path";
import { addDays, format, subHours } from "date-fns";
import { hashPassword } from "../../server/src/auth/passwords.ts";
import type { Transaction } from "../../server/src/database/transaction.ts";
import { type EncodedPhoto, encodePhoto } from "../../server/src/photos/encode.ts";
import { insertTableRow } from "../../server/test/insert-table-row.ts";
import { TEST_PASSWORD } from "../logins";
import type { SeedCard, SeededOrganisation, SeededPerson, SeedPerson } from "./types";

interface PersonContext {
	organisation: SeededOrganisation;
	emailDomain: string;
	cardNumber: number;
	/** The person's index in the organisation, which spreads the request dates. */
	index: number;
}

// Cached because every test seeds an organisation of its own.
let passwordHash: Promise<string> | undefined;
const portraits = new Map<string, EncodedPhoto>();

async function loadPortrait(key: string): Promise<EncodedPhoto> {
	const filePath = path.join(__dirname, "portraits", `${key}.jpg`);
	const portrait = portraits.get(key) ?? (await encodePhoto(await readFile(filePath)));
	portraits.set(key, portrait);
	return portrait;
}

function getDateInDays(dayCount: number): string {
	return format(addDays(new Date(), dayCount), "yyyy-MM-dd");
}

async function seedCard(
	transaction: Transaction,
	card: SeedCard,
	ownerColumns: object,
	{ organisation, cardNumber }: PersonContext,
): Promise<string> {
	const { id } = await insertTableRow(transaction, "identity_records", {
		...ownerColumns,
		employment_type: card.isContractor ? "contractor" : "employee",
		role_id: organisation.roleIds[card.role],
		site_id: organisation.siteIds[card.site],
		card_number: String(cardNumber).padStart(6, "0"),
		expires_on: getDateInDays(card.daysLeft),
		compliance_notes: card.complianceNotes ?? null,
	});
	if (card.status) {
		// An update, so that the triggers raise the version and fill the revocation list.
		await transaction.query(
			"update identity_records set status = $2, status_reason = $3 where id = $1",
			[id, card.status, card.statusReason],
		);
	}
	for (const [index, { name, issuer, daysLeft }] of (card.accreditations ?? []).entries()) {
		await insertTableRow(transaction, "accreditations", {
			org_id: organisation.id,
			identity_id: id,
			name,
			issuer,
			number: `${issuer.slice(0, 2).toUpperCase()}-${cardNumber * 37 + index}`,
			expires_on: daysLeft === undefined ? null : getDateInDays(daysLeft),
		});
	}
	return id;
}

export async function seedPerson(
	transaction: Transaction,
	person: SeedPerson,
	context: PersonContext,
): Promise<SeededPerson> {
	const { key, fullName, state = "approved", card } = person;
	const email = `${key}@${context.emailDomain}`;
	passwordHash ??= hashPassword(TEST_PASSWORD);
	const { userId } = await insertTableRow<{ userId: string }>(transaction, "profiles", {
		email,
		full_name: fullName,
		password_hash: await passwordHash,
	});
	const { id: membershipId } = await insertTableRow(transaction, "memberships", {
		org_id: context.organisation.id,
		user_id: userId,
		email,
		full_name: fullName,
		app_role: person.appRole ?? "holder",
		state,
		reject_reason: person.rejectReason ?? null,
		created_at: subHours(new Date(), state === "pending" ? (context.index % 3) * 23 + 1 : 2000),
	});
	if (!card && state !== "pending") return { email, fullName, membershipId, cardId: null };

	const membershipColumns = { org_id: context.organisation.id, membership_id: membershipId };
	const { jpeg, thumbnailJpeg } = await loadPortrait(key);
	const photo = await insertTableRow(transaction, "photos", {
		...membershipColumns,
		jpeg,
		thumbnail_jpeg: thumbnailJpeg,
	});
	const ownerColumns = { ...membershipColumns, photo_id: photo.id };
	if (!card) await insertTableRow(transaction, "card_proposals", ownerColumns);
	const cardId = card ? await seedCard(transaction, card, ownerColumns, context) : null;
	return { email, fullName, membershipId, cardId };
}
