import sql from "sql-template-tag";
import { recordAuditEntry } from "../audit/record.ts";
import { queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { generateInviteCode } from "../memberships/invite-code.ts";
import { findTimeZoneName } from "../organisation/time-zones.ts";

const DEFAULT_ADMIN_NAME = "Administrator";

export interface NewOrganisation {
	name: string;
	timeZone: string;
}

export interface Admin {
	adminEmail: string;
	adminName?: string;
}

interface Organisation {
	id: string;
	name: string;
	inviteCode: string;
}

function listOrganisations(transaction: Transaction, nameOrId: string): Promise<Organisation[]> {
	return queryRows(
		transaction,
		sql`
			select id, name, invite_code from organisations
			where id::text = lower(${nameOrId}) or get_name_key(name) = get_name_key(${nameOrId})`,
	);
}

/** Refuses a name that is in use, so that a repeated command creates no second organisation. */
export async function createOrganisation(
	transaction: Transaction,
	{ name, timeZone }: NewOrganisation,
): Promise<Organisation> {
	const [namesake] = await listOrganisations(transaction, name);
	if (namesake) {
		throw new Error(`The organisation "${namesake.name}" already exists, with id ${namesake.id}`);
	}
	const timeZoneName = await findTimeZoneName(transaction, timeZone);
	if (!timeZoneName) {
		throw new Error(`--time-zone must be an IANA name such as Europe/London, got "${timeZone}"`);
	}
	const organisation = await queryRow<Organisation>(
		transaction,
		sql`
			insert into organisations (name, time_zone, invite_code)
			values (${name}, ${timeZoneName}, ${generateInviteCode()})
			returning id, name, invite_code`,
	);
	await recordAuditEntry(
		transaction,
		{ organisationId: organisation.id, membershipId: null },
		{ action: "organisation.create" },
	);
	return organisation;
}

export async function resolveOrganisation(
	transaction: Transaction,
	nameOrId: string,
): Promise<Organisation> {
	const matches = await listOrganisations(transaction, nameOrId);
	const [organisation] = matches;
	if (!organisation) throw new Error(`No organisation has the name or id "${nameOrId}"`);
	if (matches.length > 1) {
		const ids = matches.map(({ id }) => id).join(", ");
		throw new Error(`Several organisations are named "${nameOrId}": pass one of the ids ${ids}`);
	}
	return organisation;
}

/** Creates a missing profile, and approves an existing membership in any state. */
export async function addAdmin(
	transaction: Transaction,
	organisationId: string,
	{ adminEmail, adminName }: Admin,
): Promise<void> {
	const { id } = await queryRow<{ id: string }>(
		transaction,
		sql`
			with profile as (
				insert into profiles as p (email, full_name) values (${adminEmail}, ${adminName})
				on conflict (email) do update set full_name = coalesce(p.full_name, excluded.full_name)
				returning user_id, email
			)
			insert into memberships as m (org_id, user_id, email, full_name, app_role, state, decided_at)
			select ${organisationId}, user_id, email, ${adminName ?? DEFAULT_ADMIN_NAME}, 'admin',
				'approved', get_current_time()
			from profile
			on conflict (user_id, org_id) do update
			set app_role = 'admin', state = 'approved', reject_reason = null, decided_by = null,
				decided_at = excluded.decided_at, full_name = coalesce(${adminName}, m.full_name)
			returning id`,
	);
	await recordAuditEntry(
		transaction,
		{ organisationId, membershipId: null },
		{ action: "membership.approve", target: { type: "person", id }, details: { appRole: "admin" } },
	);
}
