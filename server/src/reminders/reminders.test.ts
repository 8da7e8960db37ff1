import sql from "sql-template-tag";
import { beforeEach, describe, expect, it } from "vitest";
import {
	createTestOrganisation,
	insertRow,
	queryAsOwner,
	type TestOrganisation,
} from "../../test/fixtures.ts";
import { setUpTestServer } from "../../test/test-server.ts";
import { runJob } from "../jobs/runner.ts";
import { queueWeeklyDigestsJob } from "./digest-job.ts";
import { queueExpiryRemindersJob } from "./expiry-job.ts";

const server = setUpTestServer();
let organisation: TestOrganisation;

beforeEach(async () => {
	organisation = await createTestOrganisation(server, { time_zone: "UTC" });
});

async function runOnDates(job, ...dates) {
	for (const date of dates) {
		server.clock.set(date.includes("T") ? date : `${date}T09:00:00Z`);
		await runJob(server.dependencies, job);
	}
}

function listQueuedMail() {
	return queryAsOwner(
		server,
		sql`select recipient, content from outbox_messages where org_id = ${organisation.id} order by id`,
	);
}

function addAccreditation({ cardId }, name, expiresOn) {
	const columns = { org_id: organisation.id, identity_id: cardId, name, expires_on: expiresOn };
	return insertRow(server, "accreditations", columns);
}

function turnRemindersOff() {
	const statement = sql`update organisations set reminders_enabled = false where id = ${organisation.id}`;
	return queryAsOwner(server, statement);
}

describe("queueExpiryRemindersJob", () => {
	const remind = (...dates) => runOnDates(queueExpiryRemindersJob, ...dates);
	const createExpiringHolder = (columns = {}) =>
		organisation.createHolder({ expires_on: "2027-05-31", ...columns });
	const listSubjects = async () =>
		(await listQueuedMail()).map(({ content }) => content.en.subject.replace(" – Test Rail", ""));

	it("reminds once at 30 days and once at 7 days", async () => {
		await createExpiringHolder();

		await remind("2027-04-30", "2027-05-01", "2027-05-23", "2027-05-24", "2027-05-31");

		expect(await listSubjects()).toEqual([
			"Your card expires in 30 days",
			"Your card expires in 7 days",
		]);
	});

	it("sends a reminder that fell due during a day of downtime", async () => {
		await createExpiringHolder();

		await remind("2027-04-30", "2027-05-02", "2027-05-03");

		expect(await listSubjects()).toEqual(["Your card expires in 29 days"]);
	});

	it("queues one reminder with two runners at once", async () => {
		await createExpiringHolder();

		await Promise.all([remind("2027-05-01"), remind("2027-05-01")]);

		expect(await listSubjects()).toHaveLength(1);
	});

	it("replaces the 7-day reminder with a new series after a renewal", async () => {
		const { cardId } = await createExpiringHolder();
		await remind("2027-05-01");
		await queryAsOwner(
			server,
			sql`update identity_records set expires_on = '2027-07-31' where id = ${cardId}`,
		);

		await remind("2027-05-24", "2027-07-01");

		expect(await listSubjects()).toEqual(Array(2).fill("Your card expires in 30 days"));
	});

	it("reminds on an accreditation's last day", async () => {
		await addAccreditation(await organisation.createHolder(), "First aid", "2027-05-31");

		await remind("2027-05-31T23:59:00Z");

		expect(await listSubjects()).toEqual(["First aid expires today"]);
	});

	it("does not remind after an accreditation's last day", async () => {
		await addAccreditation(await organisation.createHolder(), "First aid", "2027-05-31");

		await remind("2027-06-01");

		expect(await listSubjects()).toEqual([]);
	});

	it("skips an accreditation that a later one of the same name renews", async () => {
		const holder = await organisation.createHolder();
		await addAccreditation(holder, "First aid", "2027-05-31");
		await addAccreditation(holder, "FIRST AID", "2030-05-31");

		await remind("2027-05-01");

		expect(await listSubjects()).toEqual([]);
	});

	it("lists all that is due for a holder in one message", async () => {
		const holder = await createExpiringHolder();
		await addAccreditation(holder, "First aid", "2027-05-02");

		await remind("2027-05-01");

		const listItems = [
			"First aid expire demain (dernier jour de validité : 2 mai 2027)",
			"Votre carte expire dans 30 jours (dernier jour de validité : 31 mai 2027)",
		];
		expect(await listQueuedMail()).toMatchObject([
			{ recipient: holder.email, content: { fr: { listItems } } },
		]);
	});

	it.each([
		["2027-04-30T22:59:00Z", 0],
		["2027-04-30T23:00:00Z", 1],
	])("waits for 08:00 in the organisation's time zone: at %s, %i", async (instant, count) => {
		organisation = await createTestOrganisation(server, { time_zone: "Asia/Tokyo" });
		await createExpiringHolder();

		await remind(instant);

		expect(await listSubjects()).toHaveLength(count);
	});

	it("skips a revoked card", async () => {
		await createExpiringHolder({ status: "revoked" });

		await remind("2027-05-01");

		expect(await listSubjects()).toEqual([]);
	});

	it("skips an organisation that turned reminders off", async () => {
		await createExpiringHolder();
		await turnRemindersOff();

		await remind("2027-05-01");

		expect(await listSubjects()).toEqual([]);
	});
});

describe("queueWeeklyDigestsJob", () => {
	const MONDAY = "2027-05-03";
	const digest = (...dates) => runOnDates(queueWeeklyDigestsJob, ...dates);

	async function createAdminAndExpiry(expiresOn = "2027-05-31") {
		await organisation.createHolder({ expires_on: expiresOn });
		return organisation.createAdmin();
	}

	it("tells the admins how many cards and accreditations expire", async () => {
		const admin = await createAdminAndExpiry();
		await addAccreditation(await organisation.createHolder(), "First aid", "2027-05-10");

		await digest(MONDAY);

		const listItems = ["Cards: 1 (0 within 7 days)", "First aid: 1 (1 within 7 days)"];
		expect(await listQueuedMail()).toMatchObject([
			{ recipient: admin.email, content: { en: { listItems } } },
		]);
	});

	it("queues one digest a week", async () => {
		await createAdminAndExpiry();

		await digest(MONDAY, "2027-05-04", "2027-05-09", "2027-05-10");

		expect(await listQueuedMail()).toHaveLength(2);
	});

	it("queues the digest on Tuesday after a Monday of downtime", async () => {
		await createAdminAndExpiry("2027-06-02");

		await digest("2027-05-02", "2027-05-04");

		expect(await listQueuedMail()).toHaveLength(1);
	});

	it("queues one digest with two runners at once", async () => {
		await createAdminAndExpiry();

		await Promise.all([digest(MONDAY), digest(MONDAY)]);

		expect(await listQueuedMail()).toHaveLength(1);
	});

	it("queues nothing when nothing is due", async () => {
		await createAdminAndExpiry("2027-06-03");

		await digest(MONDAY);

		expect(await listQueuedMail()).toEqual([]);
	});

	it("skips an organisation that turned reminders off", async () => {
		await createAdminAndExpiry();
		await turnRemindersOff();

		await digest(MONDAY);

		expect(await listQueuedMail()).toEqual([]);
	});
});
