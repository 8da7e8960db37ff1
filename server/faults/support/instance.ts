import { type ChildProcess, spawn } from "node:child_process";
import { fileURLToPath } from "node:url";
import { stopProcess } from "./child-process.ts";
import { waitUntil } from "./timing.ts";

const MAIN_PATH = fileURLToPath(new URL("../../dist/main.js", import.meta.url));

export interface Instance {
	start(): Promise<void>;
	/** Resolves to the exit code, which is null if the signal ended the process. */
	stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** The production build, as a process with only `variables` in its environment. */
export function createInstance(variables: NodeJS.ProcessEnv): Instance {
	let child: ChildProcess | undefined;
	return {
		async start() {
			let isListening = false;
			child = spawn(process.execPath, [MAIN_PATH], {
				env: { ...variables, NODE_ENV: "production" },
				stdio: ["ignore", "pipe", "inherit"],
			});
			child.stdout?.on("data", (chunk: Buffer) => {
				isListening ||= chunk.includes("server listening");
			});
			await waitUntil("the server listens", () => isListening);
		},
		stop: async (signal) => (child ? stopProcess(child, signal) : null),
	};
}
