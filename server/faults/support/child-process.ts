import type { ChildProcess } from "node:child_process";
import { once } from "node:events";

/** Sends `signal` unless `child` has exited, and resolves to its exit code once it has. */
export async function stopProcess(
	child: ChildProcess,
	signal: NodeJS.Signals,
): Promise<number | null> {
	if (child.kill(signal)) await once(child, "exit");
	return child.exitCode;
}
