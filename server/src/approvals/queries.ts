import sql, { empty, type Sql } from "sql-template-tag";
import { queryRow, queryRows } from "../database/query.ts";
import type { Transaction } from "../database/transaction.ts";
import {
	createPage,
	decodeCursor,
	instantSortKeySchema,
	type Page,
	type PageQuery,
} from "../http/paging.ts";
import {
	type CardFieldContext,
	getCardFieldContext,
	listCardFieldErrors,
} from "../people/card-fields.ts";
import { PROPOSAL_COLUMN } from "../people/queries.ts";
import { type CardProposal, COUNT_LIMIT, type NewCard, newCardSchema } from "../people/schemas.ts";
import type { ApprovalRequest } from "./schemas.ts";

interface PendingRequest extends ApprovalRequest {
	/** Null unless the request is complete. */
	proposedCard: NewCard | null;
}

function getProposedCard(proposal: CardProposal | null, context: CardFieldContext): NewCard | null {
	const { data: card } = newCardSchema.safeParse({
		...proposal,
		roleId: proposal?.role?.id,
		siteId: proposal?.site?.id,
	});
	return card && listCardFieldErrors(context, card).length === 0 ? card : null;
}

async function queryRequests(
	transaction: Transaction,
	organisationId: string,
	condition: Sql,
	limit: number,
): Promise<PendingRequest[]> {
	const context = await getCardFieldContext(transaction, organisationId);
	const rows = await queryRows<Omit<ApprovalRequest, "isComplete">>(
		transaction,
		sql`
			select m.id, m.full_name, m.email, m.created_at as requested_at, ${PROPOSAL_COLUMN}
			from memberships m
			where m.org_id = ${organisationId} and m.state = 'pending' ${condition}
			order by m.created_at desc, m.id desc limit ${limit}`,
	);
	return rows.map((row) => {
		const proposedCard = getProposedCard(row.proposal, context);
		return { ...row, proposedCard, isComplete: proposedCard !== null };
	});
}

export async function listRequests(
	transaction: Transaction,
	organisationId: string,
	{ cursor, limit }: PageQuery,
): Promise<Page<ApprovalRequest>> {
	const after = decodeCursor(cursor, instantSortKeySchema);
	const condition = after ? sql`and (m.created_at, m.id) < (${after[0]}, ${after[1]})` : empty;
	const requests = await queryRequests(transaction, organisationId, condition, limit + 1);
	return createPage(requests, limit, (request) => [request.requestedAt, request.id]);
}

/** Returns those of `ids` that are still pending. */
export function findRequests(
	transaction: Transaction,
	organisationId: string,
	ids: string[],
): Promise<PendingRequest[]> {
	return queryRequests(transaction, organisationId, sql`and m.id = any (${ids})`, ids.length);
}

export async function countRequests(
	transaction: Transaction,
	organisationId: string,
): Promise<number> {
	const { count } = await queryRow<{ count: number }>(
		transaction,
		sql`
			select count(*)::int from (
				select from memberships
				where org_id = ${organisationId} and state = 'pending' limit ${COUNT_LIMIT}
			) as requests`,
	);
	return count;
}
