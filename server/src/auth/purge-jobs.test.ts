import { hoursToMilliseconds } from "date-fns";
import sql, { raw } from "sql-template-tag";
import { describe, expect, it } from "vitest";
import { createEmail, receiveCode, signInWithCode } from "../../test/accounts.ts";
import { createTestOrganisation, createTestUser, queryAsOwner } from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runJob } from "../jobs/runner.ts";
import { accountPurgeJobs } from "./purge-jobs.ts";

const server = setUpTestServer();

async function purgeAfterDays(dayCount: number) {
	server.clock.advance(hoursToMilliseconds(24 * dayCount));
	for (const job of accountPurgeJobs) await runJob(server.dependencies, job);
}

function listProfiles(userId: string) {
	return queryAsOwner(server, sql`select user_id from profiles where user_id = ${userId}`);
}

describe("accountPurgeJobs", () => {
	it.each([
		[29, 1],
		[30, 0],
	])(
		"after %i days leaves %i of one profile that never joined",
		async (dayCount, expectedCount) => {
			const { userId } = await createTestUser(server);

			await purgeAfterDays(dayCount);

			expect(await listProfiles(userId)).toHaveLength(expectedCount);
		},
	);

	it("keeps the profile of a pending applicant", async () => {
		const organisation = await createTestOrganisation(server);
		const { userId } = await organisation.createMember({ state: "pending" });

		await purgeAfterDays(31);

		expect(await listProfiles(userId)).toHaveLength(1);
	});

	it("keeps an active session", async () => {
		const { refreshToken } = await signInWithCode(server);

		await purgeAfterDays(29);

		expect((await server.client.post("/auth/refresh").send({ refreshToken })).status).toBe(200);
	});

	it.each(["sessions", "sign_in_codes", "sign_in_attempts", "rate_limits"])(
		"deletes the expired rows of %s",
		async (table) => {
			await (await createTestOrganisation(server)).createMember();
			await receiveCode(server, createEmail());
			await server.client.post("/auth/login").send({ email: createEmail(), password: "wrong" });

			await purgeAfterDays(60);

			expect(await queryAsOwner(server, sql`select from ${raw(table)}`)).toEqual([]);
		},
	);
});
