import sql, { raw, type Sql } from "sql-template-tag";
import { type NewAuditEntry, recordAuditEntries } from "../audit/record.ts";
import type { MemberCaller } from "../auth/authorisation.ts";
import { executeStatement } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { type InvitationDetails, sendInvitations } from "../invitations/send.ts";
import type { ImportPlan } from "./plan.ts";
import type { ImportColumn, PreviewRow } from "./schemas.ts";
import type { Label, StoredPerson } from "./stored-data.ts";

const FIELD_BY_COLUMN = {
	email: "email",
	full_name: "fullName",
	employment_type: "employmentType",
	role: "roleId",
	site: "siteId",
	expires_on: "expiresOn",
	card_number: "cardNumber",
} as const satisfies Record<ImportColumn, keyof InvitationDetails>;

/** A stored person with a row's changes applied. */
interface UpdatedPerson extends StoredPerson {
	changedFields: string[];
}

export async function createLabels(
	transaction: Transaction,
	caller: MemberCaller,
	type: "role" | "site",
	labels: Label[],
): Promise<void> {
	await executeStatement(
		transaction,
		sql`
			insert into ${raw(`${type}s`)} (org_id, id, name)
			select ${caller.organisationId}, id, name
			from jsonb_to_recordset(${JSON.stringify(labels)}) as label (id uuid, name text)`,
	);
	const entries = labels.map(({ id }) => ({
		action: `${type}.create` as const,
		target: { type, id },
	}));
	await recordAuditEntries(transaction, caller, entries);
}

/** Returns the row's values over the stored ones, with ids in place of role and site names. */
function mergeRow(row: PreviewRow, { peopleByEmail, labels }: ImportPlan): UpdatedPerson {
	const values = {
		...row,
		roleId: labels.role.get(row.role ?? "")?.id,
		siteId: labels.site.get(row.site ?? "")?.id,
	};
	const person = peopleByEmail.get(row.email);
	const changedFields = row.changes.map(({ column }) => FIELD_BY_COLUMN[column]);
	const writtenFields = person ? changedFields : Object.values(FIELD_BY_COLUMN);
	const writtenValues = Object.fromEntries(writtenFields.map((field) => [field, values[field]]));
	return { ...person, ...writtenValues, changedFields } as UpdatedPerson;
}

const SET_CARD_DETAILS = sql`
	set (employment_type, role_id, site_id, expires_on, card_number)
		= ("employmentType", "roleId", "siteId", "expiresOn", "cardNumber")`;

async function updatePeople(
	transaction: Transaction,
	organisationId: string,
	allPeople: UpdatedPerson[],
): Promise<void> {
	/** `createStatement` repeats `ids` as a condition, so that the planner uses an index. */
	async function update(
		isIncluded: (person: UpdatedPerson) => boolean,
		createStatement: (source: Sql, ids: string[]) => Sql,
	): Promise<void> {
		const people = allPeople.filter(isIncluded);
		if (people.length === 0) return;
		const source = sql`jsonb_to_recordset(${JSON.stringify(people)}) as person (
			id uuid, "fullName" text, "employmentType" text, "roleId" uuid, "siteId" uuid,
			"expiresOn" date, "cardNumber" text)`;
		const ids = people.map(({ id }) => id);
		await executeStatement(transaction, createStatement(source, ids));
	}

	await update(
		({ kind }) => kind === "invitation",
		(source, ids) => sql`
			update invitations i ${SET_CARD_DETAILS}, full_name = "fullName" from ${source}
			where i.id = person.id and i.id = any (${ids})`,
	);
	await update(
		({ kind, changedFields }) => kind !== "invitation" && changedFields.includes("fullName"),
		(source, ids) => sql`
			update memberships m set full_name = "fullName" from ${source}
			where m.id = person.id and m.id = any (${ids})`,
	);
	await update(
		({ kind, changedFields }) =>
			kind === "card" && changedFields.some((field) => field !== "fullName"),
		(source, ids) => sql`
			update identity_records ${SET_CARD_DETAILS} from ${source}
			where membership_id = person.id and membership_id = any (${ids}) and is_current`,
	);
	await update(
		({ kind }) => kind === "proposal",
		(source) => sql`
			insert into card_proposals
				(org_id, membership_id, employment_type, role_id, site_id, expires_on, card_number)
			select ${organisationId}, id, "employmentType", "roleId", "siteId", "expiresOn", "cardNumber"
			from ${source}
			on conflict (membership_id) do update
			set employment_type = excluded.employment_type, role_id = excluded.role_id,
				site_id = excluded.site_id, expires_on = excluded.expires_on,
				card_number = excluded.card_number`,
	);
}

function createUpdateEntry({ id, kind, changedFields }: UpdatedPerson): NewAuditEntry {
	const details = { changedFields };
	return kind === "invitation"
		? { action: "invitation.update", target: { type: "invitation", id }, details }
		: { action: "card.update", target: { type: "person", id }, details };
}

/** Writes one batch of the plan's rowsToWrite, in a fixed number of statements. */
export async function writeRows(
	transaction: Transaction,
	caller: MemberCaller,
	plan: ImportPlan,
	rows: PreviewRow[],
): Promise<void> {
	const listMerged = (action: PreviewRow["action"]): UpdatedPerson[] =>
		rows.filter((row) => row.action === action).map((row) => mergeRow(row, plan));

	// planRow invites only a row that has every card detail.
	const invitations = listMerged("invite") as InvitationDetails[];
	if (invitations.length > 0) await sendInvitations(transaction, caller, invitations);

	const people = listMerged("update");
	if (people.length > 0) {
		await updatePeople(transaction, caller.organisationId, people);
		await recordAuditEntries(transaction, caller, people.map(createUpdateEntry));
	}
}
