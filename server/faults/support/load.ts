import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import sql from "sql-template-tag";
import { type Database, queryRow } from "../../src/database/query.ts";
import type { SampleData } from "../../test/sample-data.ts";
import { type Reply, sendRequest } from "./client.ts";
import { waitUntil } from "./timing.ts";

const SCANNER_COUNT = 8;
const MAX_REQUESTS_PER_CLIENT = 5000;
const FAILURE_DELAY_MS = 50;

export interface Load {
	/** Every reply so far, to scans and status changes alike. */
	replies: Reply[];
	/** Sends one more scan, which the record of answered scans includes. */
	sendScan(): Promise<Reply>;
	/** Resolves to the time until `count` further scans and a status change have succeeded. */
	waitForSuccesses(count: number): Promise<number>;
	stop(): Promise<void>;
	/** Stops, throws unless the database holds every answered request whole, and describes them. */
	assertDurable(): Promise<string>;
}

interface StoredCounts {
	scanCount: number;
	versionIncrementCount: number;
	entryCount: number;
	reasonCount: number;
	cardChangeCount: number;
}

function getStoredCounts(
	database: Database,
	{ organisation, holder }: SampleData,
	scanIds: string[],
): Promise<StoredCounts> {
	const countEntries = sql`select count(*)::int from audit_entries where org_id = ${organisation.id}`;
	return queryRow(
		database,
		sql`
			select (${countEntries} and scan_id = any (${scanIds})) as scan_count,
				(${countEntries} and action in ('card.suspend', 'card.reinstate')) as entry_count,
				(select count(*)::int from audit_reasons where membership_id = c.membership_id) as reason_count,
				(select count(*)::int from card_changes where card_id = c.id) as card_change_count,
				version - 1 as version_increment_count
			from identity_records c where id = ${holder.cardId}`,
	);
}

/** Scans the admin's card on several connections, and suspends and reinstates the holder's on one. */
export async function startLoad(database: Database, data: SampleData): Promise<Load> {
	const { admin, holder } = data;
	const { token } = JSON.parse((await sendRequest(admin, "/card/qr")).text);
	const replies: Reply[] = [];
	const answeredScanIds: string[] = [];
	let statusChangeCount = 0;
	let isSuspended = false;
	let isRunning = true;

	async function sendScan(): Promise<Reply> {
		const scanId = randomUUID();
		const reply = await sendRequest(admin, "/verify", { scanId, token });
		if (reply.status === 200) answeredScanIds.push(scanId);
		replies.push(reply);
		return reply;
	}

	async function sendStatusChange(): Promise<Reply> {
		const body = { status: isSuspended ? "active" : "suspended", reason: "Fault test" };
		const reply = await sendRequest(admin, `/people/${holder.membershipId}/status`, body);
		if (reply.status === 200) statusChangeCount += 1;
		if (reply.status === 200 || reply.status === 409) isSuspended = !isSuspended;
		// A 409 shows that the previous change committed although its reply was a failure.
		if (reply.status !== 409) replies.push(reply);
		return reply;
	}

	async function repeatRequest(send: () => Promise<Reply>): Promise<void> {
		for (let count = 0; isRunning && count < MAX_REQUESTS_PER_CLIENT; count++) {
			if ((await send()).status !== 200) await sleep(FAILURE_DELAY_MS);
		}
	}

	const clients = [sendStatusChange, ...Array(SCANNER_COUNT).fill(sendScan)].map(repeatRequest);

	function waitForSuccesses(count: number): Promise<number> {
		const expectedScanCount = answeredScanIds.length + count;
		const earlierChangeCount = statusChangeCount;
		return waitUntil(
			`${count} scans and a status change succeed`,
			() => answeredScanIds.length >= expectedScanCount && statusChangeCount > earlierChangeCount,
		);
	}

	async function stop(): Promise<void> {
		isRunning = false;
		await Promise.all(clients);
	}

	async function assertDurable(): Promise<string> {
		await stop();
		const { scanCount, ...writeCounts } = await getStoredCounts(database, data, answeredScanIds);
		assert.equal(scanCount, answeredScanIds.length, "An answered scan has no audit entry");
		assert.ok(writeCounts.entryCount >= statusChangeCount, "An answered status change is lost");
		assert.equal(
			new Set(Object.values(writeCounts)).size,
			1,
			`A status change is half applied: ${JSON.stringify(writeCounts)}`,
		);
		return `${scanCount} scans and ${statusChangeCount} status changes answered, all stored`;
	}

	return { replies, sendScan, waitForSuccesses, stop, assertDurable };
}
