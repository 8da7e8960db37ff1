import { randomUUID } from "node:crypto";
import type { TestProject } from "vitest/node";
import { migrateDatabase } from "../src/database/migrate.ts";
import {
	createUniqueName,
	dropDatabase,
	executeMaintenanceStatement,
	getDevelopmentDatabaseUrl,
	replaceDatabaseName,
} from "./databases.ts";

declare module "vitest" {
	interface ProvidedContext {
		templateDatabaseUrl: string;
	}
}

/** Migrates one template database, owned by a non-superuser, that each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
	const name = createUniqueName("crewmark_test");
	const password = randomUUID();
	await executeMaintenanceStatement(`
		do $$ begin create role crewmark_request nologin; exception when duplicate_object then end $$;
		create role ${name} login password '${password}' in role crewmark_request`);
	await executeMaintenanceStatement(`create database ${name} owner ${name}`);

	async function dropTemplateDatabase() {
		await dropDatabase(name);
		await executeMaintenanceStatement(`drop role ${name}`);
	}

	const url = new URL(replaceDatabaseName(getDevelopmentDatabaseUrl(), name));
	url.username = name;
	url.password = password;
	await migrateDatabase(url.href).catch(async (error) => {
		await dropTemplateDatabase();
		throw error;
	});
	project.provide("templateDatabaseUrl", url.href);
	return dropTemplateDatabase;
}
