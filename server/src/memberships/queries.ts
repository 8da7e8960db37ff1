import sql from "sql-template-tag";
import { recordAuditEntry } from "../audit/record.ts";
import { executeStatement, queryOptionalRow, queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import type { EncodedPhoto } from "../photos/encode.ts";
import type { Membership, MembershipRequest } from "./schemas.ts";

const SELECT_OWN_MEMBERSHIPS = sql`
	select m.id, m.org_id as organisation_id, o.name as organisation_name, m.full_name, m.app_role,
		m.state, m.reject_reason, o.offline_hours, find_proposed_photo_id(m.id) as proposed_photo_id
	from memberships m join organisations o on o.id = m.org_id
	where m.user_id = (select get_user_id())`;

export interface RequestOutcome {
	organisationId: string;
	membershipId: string;
	isNewRequest: boolean;
}

export function listOwnMemberships(transaction: Transaction): Promise<Membership[]> {
	return queryRows(
		transaction,
		sql`${SELECT_OWN_MEMBERSHIPS} order by normalise_text(o.name), m.id`,
	);
}

function getOwnMembership(transaction: Transaction, id: string): Promise<Membership> {
	return queryRow(transaction, sql`${SELECT_OWN_MEMBERSHIPS} and m.id = ${id}`);
}

/** Returns a pending or approved membership unchanged, so that the request can be repeated. */
export async function requestMembership(
	transaction: Transaction,
	{ inviteCode, fullName }: MembershipRequest,
): Promise<Membership> {
	const outcome = await queryOptionalRow<RequestOutcome>(
		transaction,
		sql`select * from request_membership(${inviteCode}, ${fullName})`,
	);
	if (!outcome) throw new ApiError("invite_code_invalid", "No organisation has this inviteCode");
	return completeMembershipRequest(transaction, outcome);
}

/** An invitation to the applicant's address supplies the card details, however they applied. */
export async function completeMembershipRequest(
	transaction: Transaction,
	outcome: RequestOutcome,
): Promise<Membership> {
	await executeStatement(transaction, sql`select consume_invitation(${outcome.membershipId})`);
	if (outcome.isNewRequest) {
		await recordAuditEntry(transaction, outcome, {
			action: "membership.request",
			target: { type: "person", id: outcome.membershipId },
		});
	}
	return getOwnMembership(transaction, outcome.membershipId);
}

export async function proposePhoto(
	transaction: Transaction,
	membershipId: string,
	{ jpeg, thumbnailJpeg }: EncodedPhoto,
): Promise<Membership> {
	const { photoId } = await queryRow<{ photoId: string | null }>(
		transaction,
		sql`select propose_photo(${membershipId}, ${jpeg}, ${thumbnailJpeg}) as photo_id`,
	);
	if (photoId === null) {
		throw new ApiError(
			"membership_not_pending",
			`The caller has no pending membership with id ${membershipId}`,
		);
	}
	const membership = await getOwnMembership(transaction, membershipId);
	await recordAuditEntry(
		transaction,
		{ organisationId: membership.organisationId, membershipId },
		{ action: "photo.upload", target: { type: "person", id: membershipId } },
	);
	return membership;
}

export async function findProposedPhotoJpeg(
	transaction: Transaction,
	membershipId: string,
): Promise<Buffer | null> {
	const { jpeg } = await queryRow<{ jpeg: Buffer | null }>(
		transaction,
		sql`select find_proposed_photo_jpeg(${membershipId}) as jpeg`,
	);
	return jpeg;
}
