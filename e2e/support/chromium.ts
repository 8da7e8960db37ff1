import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Exits with one line that names the fix if there is no Chromium. */
export function findChromium(): string {
	const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
	const executablePath = candidates
		.map((name) => which.sync(name, { nothrow: true }))
		.find(Boolean);
	if (executablePath) return executablePath;
	console.error(
		"Chromium was not found: install it on PATH, or set CHROMIUM_PATH to its executable",
	);
	process.exit(1);
}
