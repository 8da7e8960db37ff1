import { randomInt } from "node:crypto";
import { addMinutes, hoursToMilliseconds, minutesToMilliseconds } from "date-fns";
import sql from "sql-template-tag";
import { executeStatement, queryOptionalRow } from "../database/query.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/api-error.ts";
import type { Language } from "../http/fields.ts";
import type { LocalisedMailContent } from "../mail/mailer.ts";
import { renderMail } from "../mail/render.ts";
import { consumeRateLimit, type RateLimit, refundRateLimit } from "../rate-limits/rate-limit.ts";
import { createKeyedHash } from "./keyed-hash.ts";
import { runSignInAttempt } from "./lockout.ts";

const CODE_LIFETIME_MINUTES = 10;
const MAIL_RETRY_SECONDS = 10;

const CODE_REQUEST_LIMIT: RateLimit = {
	name: "code-requests",
	maxRequests: 5,
	windowMs: minutesToMilliseconds(15),
};
const WRONG_CODE_LIMIT: RateLimit = {
	name: "wrong-codes",
	maxRequests: 20,
	windowMs: hoursToMilliseconds(24),
};

function createCodeMail(code: string): LocalisedMailContent {
	return {
		en: {
			subject: `${code} is your Crewmark code`,
			code,
			paragraphs: [
				"Enter this code in the Crewmark app:",
				`It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never share it with anyone. If you did not ask for it, you can ignore this e-mail.`,
			],
		},
		fr: {
			subject: `${code} est votre code Crewmark`,
			code,
			paragraphs: [
				"Saisissez ce code dans l’application Crewmark :",
				`Il est valable une seule fois, pendant ${CODE_LIFETIME_MINUTES} minutes. Ne le communiquez à personne. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
			],
		},
	};
}

function hashCode({ authKey }: Dependencies, email: string, code: string) {
	return {
		emailHash: createKeyedHash(authKey, "sign-in-code-email", email),
		codeHash: createKeyedHash(authKey, "sign-in-code", email, code),
	};
}

async function getMailLanguage({ ownerPool }: Dependencies, email: string): Promise<Language> {
	const profile = await queryOptionalRow<{ language: Language }>(
		ownerPool,
		sql`select language from profiles where email = ${email}`,
	);
	return profile?.language ?? "en";
}

/** Mails a new code, which replaces the previous one only once the mail server has accepted it. */
export async function sendCode(
	dependencies: Dependencies,
	email: string,
	language?: Language,
): Promise<void> {
	const { mailer, logger, ownerPool, clock } = dependencies;
	await consumeRateLimit(dependencies, CODE_REQUEST_LIMIT, email);

	const code = String(randomInt(1_000_000)).padStart(6, "0");
	const mailLanguage = language ?? (await getMailLanguage(dependencies, email));
	try {
		await mailer.send(renderMail(email, createCodeMail(code), mailLanguage));
	} catch (error) {
		// Not the message, which may quote the recipient.
		logger.error({ smtpErrorCode: (error as NodeJS.ErrnoException).code }, "code mail failed");
		await refundRateLimit(dependencies, CODE_REQUEST_LIMIT, email);
		throw new ApiError("mail_unavailable", "The mail server did not accept the message", {
			retryAfterSeconds: MAIL_RETRY_SECONDS,
		});
	}

	const { emailHash, codeHash } = hashCode(dependencies, email, code);
	await executeStatement(
		ownerPool,
		sql`
			insert into sign_in_codes (email_hash, code_hash, expires_at)
			values (${emailHash}, ${codeHash}, ${addMinutes(clock.now(), CODE_LIFETIME_MINUTES)})
			on conflict (email_hash) do update
			set code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
	);
}

/** Consumes `email`'s code, or throws invalid_credentials, sign_in_locked or rate_limited. */
export async function consumeCode(
	dependencies: Dependencies,
	email: string,
	code: string,
): Promise<void> {
	const { emailHash, codeHash } = hashCode(dependencies, email, code);
	await runSignInAttempt(dependencies, email, async () => {
		await consumeRateLimit(dependencies, WRONG_CODE_LIMIT, email);
		const deletedCount = await executeStatement(
			dependencies.ownerPool,
			sql`
				delete from sign_in_codes
				where email_hash = ${emailHash} and code_hash = ${codeHash}
					and expires_at > ${dependencies.clock.now()}`,
		);
		return deletedCount === 1;
	});
	await refundRateLimit(dependencies, WRONG_CODE_LIMIT, email);
}
