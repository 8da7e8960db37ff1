import { Argument, program } from "commander";
import { migrateDatabase } from "../src/database/migrate.ts";
import { restartDatabase } from "./scenarios/database-restart.ts";
import { suspendDatabase } from "./scenarios/database-unresponsive.ts";
import { openInvalidSockets } from "./scenarios/invalid-sockets.ts";
import { overloadServer } from "./scenarios/overload.ts";
import { sendOversizedUploads } from "./scenarios/oversized-uploads.ts";
import { killServer } from "./scenarios/server-killed.ts";
import { terminateServer } from "./scenarios/shutdown.ts";
import { terminateBlockedServer } from "./scenarios/shutdown-timeout.ts";
import { interruptSmtp } from "./scenarios/smtp-outage.ts";
import { createCluster } from "./support/cluster.ts";
import { runScenario, type Scenario } from "./support/scenario.ts";

const SCENARIOS: Record<string, Scenario> = {
	"server-killed": killServer,
	"database-restart": restartDatabase,
	"database-unresponsive": suspendDatabase,
	"smtp-outage": interruptSmtp,
	shutdown: terminateServer,
	"shutdown-timeout": terminateBlockedServer,
	overload: overloadServer,
	"oversized-uploads": sendOversizedUploads,
	"invalid-sockets": openInvalidSockets,
};

const { args: selectedNames } = program
	.name("faults")
	.addArgument(new Argument("[scenarios...]", "all by default").choices(Object.keys(SCENARIOS)))
	.parse();

// Ctrl-C ends the run after the current scenario, so that the cluster is still removed.
let isInterrupted = false;
process.on("SIGINT", () => {
	isInterrupted = true;
	process.exitCode = 1;
});

const cluster = await createCluster();
try {
	await migrateDatabase(cluster.databaseUrl);
	for (const [name, scenario] of Object.entries(SCENARIOS)) {
		if (isInterrupted || (selectedNames.length > 0 && !selectedNames.includes(name))) continue;
		try {
			console.log(`pass ${name}: ${await runScenario(cluster, scenario)}`);
		} catch (error) {
			console.log(`FAIL ${name}: ${(error as Error).message}`);
			process.exitCode = 1;
		}
	}
} finally {
	await cluster.remove();
}
