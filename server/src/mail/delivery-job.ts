import { differenceInMilliseconds } from "date-fns";
import pLimit from "p-limit";
import type { Dependencies } from "../dependencies.ts";
import type { Job } from "../jobs/runner.ts";
import {
	type DeliveryOutcome,
	listDueMessages,
	type OutboxMessage,
	saveDeliveryOutcomes,
} from "./outbox.ts";
import { renderMail } from "./render.ts";
import {
	classifyFailure,
	type FailureKind,
	getRetryDelayMs,
	type SmtpError,
} from "./retry-policy.ts";
import { MAX_SMTP_CONNECTIONS } from "./smtp-mailer.ts";

const BATCH_SIZE = 100;
// One connection stays free for sign-in codes, which do not pass through the outbox.
const CONCURRENT_DELIVERY_COUNT = MAX_SMTP_CONNECTIONS - 1;

/** Resolves to null if the mail server accepted the message. */
async function sendMessage(
	{ mailer, logger }: Dependencies,
	{ id, recipient, content, language }: OutboxMessage,
): Promise<FailureKind | null> {
	try {
		await mailer.send(renderMail(recipient, content, language));
		return null;
	} catch (error) {
		// Not the error's message, which quotes the recipient's address.
		const { code, command, responseCode } = error as SmtpError;
		logger.warn({ outboxMessageId: id, code, command, responseCode }, "mail delivery failed");
		return classifyFailure({ command, responseCode });
	}
}

function getOutcome(
	{ clock, logger }: Dependencies,
	{ id, attemptCount, createdAt }: OutboxMessage,
	failure: FailureKind | null,
): DeliveryOutcome {
	if (failure === null) return { id, retryDelayMs: null };
	const ageMs = differenceInMilliseconds(clock.now(), createdAt);
	const retryDelayMs = getRetryDelayMs(failure, attemptCount, ageMs);
	if (retryDelayMs === null) logger.error({ outboxMessageId: id, failure }, "mail discarded");
	return { id, retryDelayMs };
}

/** Delivers at least once: a crash between sending and commit repeats that batch. */
export const deliverOutboxJob: Job = {
	name: "deliver-outbox",
	intervalMs: 1000,
	async runBatch(transaction, dependencies) {
		const messages = await listDueMessages(transaction, BATCH_SIZE);
		if (messages.length === 0) return false;

		let isOutage = false;
		const outcomes = await pLimit(CONCURRENT_DELIVERY_COUNT).map(messages, async (message) => {
			// In an outage, each further attempt could wait for the SMTP timeout. They stay due.
			if (isOutage) return [];
			const failure = await sendMessage(dependencies, message);
			if (failure === "outage") isOutage = true;
			return [getOutcome(dependencies, message, failure)];
		});
		await saveDeliveryOutcomes(transaction, outcomes.flat());
		return !isOutage && messages.length === BATCH_SIZE;
	},
};
