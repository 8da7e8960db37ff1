import { createProgram } from "./program.ts";

try {
	await createProgram(process.env, console.log).parseAsync();
} catch (error) {
	// A refused connection to a host with several addresses has a code and no message.
	const { message, code } = error as NodeJS.ErrnoException;
	console.error(`error: ${message || code}`);
	process.exit(1);
}
