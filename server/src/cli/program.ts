import { randomBytes } from "node:crypto";
import { Command, InvalidArgumentError } from "commander";
import { z } from "zod";
import { readDatabaseUrl } from "../config.ts";
import { explainSetupError } from "../database/availability.ts";
import { migrateDatabase } from "../database/migrate.ts";
import { createPool } from "../database/pools.ts";
import { runInTransaction, type TransactionBody } from "../database/transaction.ts";
import { emailSchema, fullNameSchema, labelSchema } from "../http/fields.ts";
import { generateSigningKey } from "../qr-token/signing-keys.ts";
import {
	type Admin,
	addAdmin,
	createOrganisation,
	type NewOrganisation,
	resolveOrganisation,
} from "./organisations.ts";

const SIGN_IN_HINT = 'can now sign in to the app with "E-mail me a code".';

function createArgumentParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
	return (text) => {
		const result = schema.safeParse(text);
		if (result.success) return result.data;
		throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join("; "));
	};
}

function addAdminOptions(command: Command): Command {
	return command
		.requiredOption(
			"--admin-email <address>",
			"the administrator's e-mail address",
			createArgumentParser(emailSchema),
		)
		.option(
			"--admin-name <name>",
			"the administrator's full name, editable in the app",
			createArgumentParser(fullNameSchema),
		);
}

/** `variables` supplies DATABASE_URL, the only setting that the commands read. */
export function createProgram(
	variables: NodeJS.ProcessEnv,
	printLine: (line: string) => void,
): Command {
	async function runTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
		const pool = createPool({ connectionString: readDatabaseUrl(variables) }, () => {});
		try {
			return await runInTransaction(pool, body).catch(explainSetupError);
		} finally {
			await pool.end();
		}
	}

	const program = new Command("crewmark")
		.description("Operator commands of the Crewmark server.")
		.showHelpAfterError("Add --help for usage.");

	program
		.command("migrate")
		.description("apply the pending migrations to the database at DATABASE_URL")
		.action(async () => {
			const names = await migrateDatabase(readDatabaseUrl(variables));
			for (const name of names) printLine(`Applied ${name}`);
			printLine("The schema is up to date.");
		});

	addAdminOptions(program.command("create-organisation"))
		.description("create an organisation with its first administrator and print its invite code")
		.requiredOption("--name <name>", "the name on its cards", createArgumentParser(labelSchema))
		.requiredOption("--time-zone <zone>", "an IANA time zone, such as Europe/London")
		.action(async (options: NewOrganisation & Admin) => {
			const { id, inviteCode } = await runTransaction(async (transaction) => {
				const organisation = await createOrganisation(transaction, options);
				await addAdmin(transaction, organisation.id, options);
				return organisation;
			});
			printLine(`Created ${options.name} with id ${id}.`);
			printLine(`Invite code: ${inviteCode}`);
			printLine(`${options.adminEmail} ${SIGN_IN_HINT}`);
		});

	addAdminOptions(program.command("add-admin"))
		.description("make a person an approved administrator of an organisation")
		.requiredOption("--organisation <name-or-id>", "the organisation's name or id")
		.action(async (options: Admin & { organisation: string }) => {
			const { name } = await runTransaction(async (transaction) => {
				const organisation = await resolveOrganisation(transaction, options.organisation);
				await addAdmin(transaction, organisation.id, options);
				return organisation;
			});
			printLine(`${options.adminEmail} is an administrator of ${name} and ${SIGN_IN_HINT}`);
		});

	program
		.command("generate-keys")
		.description("print new values for AUTH_SECRET and QR_SIGNING_KEYS")
		.option(
			"--key-id <number>",
			"the signing key's id, 0-127",
			createArgumentParser(z.coerce.number()),
			1,
		)
		.action(({ keyId }: { keyId: number }) => {
			const signingKey = generateSigningKey(keyId);
			printLine(`AUTH_SECRET=${randomBytes(32).toString("base64url")}`);
			printLine(`QR_SIGNING_KEYS=${signingKey}`);
		});

	return program;
}
