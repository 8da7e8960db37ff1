import sql from "sql-template-tag";
import { recordAuditEntries, recordAuditEntry } from "../audit/record.ts";
import type { AppRole, MemberCaller } from "../auth/authorisation.ts";
import { executeStatement } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import { ApiError } from "../http/api-error.ts";
import type { LocalisedMailContent } from "../mail/mailer.ts";
import { queueMail } from "../mail/queue.ts";
import { getOrganisationSummary } from "../organisation/summary.ts";
import { createBulkResult } from "../people/bulk-actions.ts";
import { insertCards, insertValidatedCard, retireRevokedCards } from "../people/issue-cards.ts";
import { deleteProposals, getPerson, lockPeople } from "../people/queries.ts";
import type { BulkResult, Person } from "../people/schemas.ts";
import { createApprovalMail, createRejectionMail } from "./mail.ts";
import { findRequests } from "./queries.ts";
import type { Approval, BulkApproval } from "./schemas.ts";

type Applicant = Pick<Person, "id" | "email">;

/** Of two concurrent decisions, the second waits for the lock and then finds the first's. */
async function lockApplicant(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
): Promise<Applicant> {
	await lockPeople(transaction, caller, [id]);
	const person = await getPerson(transaction, caller, id);
	if (person.state !== "pending") {
		throw new ApiError("request_already_decided", `Membership ${id} is already ${person.state}`);
	}
	return person;
}

async function notifyApplicants(
	transaction: Transaction,
	{ organisationId }: MemberCaller,
	applicants: Applicant[],
	createContent: (organisationName: string) => LocalisedMailContent,
): Promise<void> {
	const { name } = await getOrganisationSummary(transaction, organisationId);
	const content = createContent(name);
	const messages = applicants.map(({ email }) => ({ recipient: email, content }));
	await queueMail(transaction, organisationId, messages);
}

async function admitApplicants(
	transaction: Transaction,
	caller: MemberCaller,
	applicants: Applicant[],
	{ appRole, fullName, hasCard }: { appRole: AppRole; fullName?: string; hasCard: boolean },
): Promise<void> {
	const ids = applicants.map((applicant) => applicant.id);
	await executeStatement(
		transaction,
		sql`
			update memberships
			set state = 'approved', app_role = ${appRole}, full_name = coalesce(${fullName}, full_name),
				reject_reason = null, decided_by = ${caller.membershipId}, decided_at = get_current_time()
			where id = any (${ids})`,
	);
	await recordAuditEntries(
		transaction,
		caller,
		ids.map((id) => ({
			action: "membership.approve",
			target: { type: "person", id },
			details: { appRole },
		})),
	);
	await notifyApplicants(transaction, caller, applicants, (organisationName) =>
		createApprovalMail(organisationName, hasCard),
	);
}

/** Without a card the proposal is kept, so that it fills in the card that is issued later. */
export async function approveRequest(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	{ card, ...approval }: Approval,
): Promise<Person> {
	const applicant = await lockApplicant(transaction, caller, id);
	await admitApplicants(transaction, caller, [applicant], { ...approval, hasCard: Boolean(card) });
	if (card) await insertValidatedCard(transaction, caller, id, card);
	else await retireRevokedCards(transaction, [id]);
	return getPerson(transaction, caller, id);
}

export async function approveRequests(
	transaction: Transaction,
	caller: MemberCaller,
	{ requests }: BulkApproval,
): Promise<BulkResult> {
	const reviewedPhotoIds = new Map(requests.map(({ id, photoId }) => [id, photoId]));
	const ids = [...reviewedPhotoIds.keys()];
	await lockPeople(transaction, caller, ids);

	const pendingRequests = await findRequests(transaction, caller.organisationId, ids);
	const approvals = pendingRequests.flatMap(({ id, email, proposedCard }) =>
		proposedCard && proposedCard.photoId === reviewedPhotoIds.get(id)
			? [{ id, email, card: { ...proposedCard, membershipId: id } }]
			: [],
	);
	await admitApplicants(transaction, caller, approvals, { appRole: "holder", hasCard: true });
	await insertCards(
		transaction,
		caller,
		approvals.map(({ card }) => card),
	);
	return createBulkResult(
		ids,
		approvals.map(({ id }) => id),
	);
}

export async function rejectRequest(
	transaction: Transaction,
	caller: MemberCaller,
	id: string,
	reason: string,
): Promise<void> {
	const applicant = await lockApplicant(transaction, caller, id);
	await executeStatement(
		transaction,
		sql`
			update memberships
			set state = 'rejected', reject_reason = ${reason}, decided_by = ${caller.membershipId},
				decided_at = get_current_time()
			where id = ${id}`,
	);
	await deleteProposals(transaction, [id]);
	await recordAuditEntry(transaction, caller, {
		action: "membership.reject",
		target: { type: "person", id },
		reason,
	});
	await notifyApplicants(transaction, caller, [applicant], (organisationName) =>
		createRejectionMail(organisationName, reason),
	);
}
