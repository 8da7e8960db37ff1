import { randomUUID } from "node:crypto";
import { addDays, addYears, formatISO } from "date-fns";
import sharp from "sharp";
import { signAccessToken } from "../src/auth/access-token.ts";
import { hashPassword } from "../src/auth/passwords.ts";
import { runOwnerTransaction, type Transaction } from "../src/database/transaction.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { generateInviteCode } from "../src/memberships/invite-code.ts";
import { insertTableRow } from "./insert-table-row.ts";

type Columns = Record<string, unknown>;

const password = randomUUID();
const passwordHash = await hashPassword(password);
const jpeg = await sharp({ create: { width: 600, height: 600, channels: 3, background: "#79b" } })
	.jpeg()
	.toBuffer();

function createEmail(): string {
	return `${randomUUID()}@example.com`;
}

/** Inserts an organisation with a site and a role, and returns functions that add its other rows. */
async function insertOrganisation(transaction: Transaction, dependencies: Dependencies) {
	const now = dependencies.clock.now();
	const expiresOn = formatISO(addYears(now, 1), { representation: "date" });
	const inviteCode = generateInviteCode();
	const name = `Rail ${randomUUID()}`;
	const organisation = { name, time_zone: "Europe/London", invite_code: inviteCode };
	const { id } = await insertTableRow(transaction, "organisations", organisation);

	async function insert(table: string, columns: Columns): Promise<string> {
		return (await insertTableRow(transaction, table, { org_id: id, ...columns })).id;
	}

	const siteId = await insert("sites", { name: "North Depot" });
	const roleId = await insert("roles", { name: "Engineer" });
	const cardColumns = {
		employment_type: "employee",
		role_id: roleId,
		site_id: siteId,
		expires_on: expiresOn,
	};

	async function insertMember(columns: Columns = {}, user?: { userId: string; email: string }) {
		const { userId, email } =
			user ??
			(await insertTableRow<{ userId: string; email: string }>(transaction, "profiles", {
				email: createEmail(),
				password_hash: passwordHash,
			}));
		const fullName = `Name ${randomUUID()}`;
		const membership = { user_id: userId, email, full_name: fullName, state: "approved" };
		const membershipId = await insert("memberships", { ...membership, ...columns });
		const sessionId = await insert("sessions", { user_id: userId, expires_at: addDays(now, 30) });
		const photo = { membership_id: membershipId, jpeg, thumbnail_jpeg: jpeg };
		const photoId = await insert("photos", photo);
		const accessToken = signAccessToken({ userId, sessionId, organisationId: id }, dependencies);
		return { userId, email, fullName, membershipId, sessionId, photoId, accessToken };
	}

	async function insertHolder(columns: Columns = {}) {
		const member = await insertMember(columns);
		const cardId = await insert("identity_records", {
			...cardColumns,
			membership_id: member.membershipId,
			photo_id: member.photoId,
			card_number: generateInviteCode(),
		});
		return { ...member, cardId };
	}

	async function insertApplicant(user?: { userId: string; email: string }) {
		const member = await insertMember({ state: "pending" }, user);
		const proposal = { membership_id: member.membershipId, photo_id: member.photoId };
		await insert("card_proposals", { ...cardColumns, ...proposal });
		return member;
	}

	async function insertInvitation(email: string) {
		const invitee = { email, full_name: "Zoë Müller" };
		return { id: await insert("invitations", { ...cardColumns, ...invitee }), email };
	}

	const values = { id, name, inviteCode, siteId, roleId, expiresOn };
	return { values, insert, insertMember, insertHolder, insertApplicant, insertInvitation };
}

/** An organisation with a row for every id that a route takes. Its names and addresses are unique. */
export function insertSampleData(dependencies: Dependencies) {
	return runOwnerTransaction(dependencies, async (transaction) => {
		const organisation = await insertOrganisation(transaction, dependencies);
		const { values, insert } = organisation;
		const admin = await organisation.insertHolder({ app_role: "admin" });
		const holder = await organisation.insertHolder();
		const scanId = randomUUID();
		await insert("audit_entries", {
			actor_id: admin.membershipId,
			action: "verify.scan",
			target_type: "person",
			target_id: holder.membershipId,
			result: "valid",
			scan_id: scanId,
		});

		// The admin is an applicant and an invitee elsewhere, so one caller can call every route.
		const secondOrganisation = await insertOrganisation(transaction, dependencies);
		return {
			password,
			jpeg,
			organisation: values,
			admin,
			holder,
			scanId,
			memberWithoutCard: await organisation.insertMember(),
			applicant: await organisation.insertApplicant(),
			invitation: await organisation.insertInvitation(createEmail()),
			requirementId: await insert("site_requirements", { site_id: values.siteId, name: "PTS" }),
			accreditationId: await insert("accreditations", { identity_id: holder.cardId, name: "PTS" }),
			deletionRequestId: await insert("deletion_requests", {
				user_id: holder.userId,
				membership_id: holder.membershipId,
				due_on: values.expiresOn,
			}),
			secondInviteCode: secondOrganisation.values.inviteCode,
			adminApplication: await secondOrganisation.insertApplicant(admin),
			adminInvitation: await secondOrganisation.insertInvitation(admin.email),
		};
	});
}

export type SampleData = Awaited<ReturnType<typeof insertSampleData>>;
