import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"] as const;
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 6;

interface ExportMetadata {
	fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
	return JSON.parse(readFileSync(filePath, "utf8"));
}

function exportBundles(): void {
	const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
	execFileSync(
		"npx",
		["expo", "export", ...platformArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
		{ stdio: ["ignore", "ignore", "inherit"] },
	);
}

/** Prints the bundle's size and returns its violations. */
function checkBundle(platform: string, bundlePath: string): string[] {
	const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
	// Source paths are relative to the project root and start with a slash.
	const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
	console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode, ${sources.length} modules`);

	const violations = sources
		.filter((source) => source.startsWith("/dev/"))
		.map((source) => `the bundle contains the development module ${source}`);
	if (!sources.includes("/index.ts")) {
		violations.push("the source map lacks /index.ts, so its path format has changed");
	}
	if (sizeMb > MAX_BYTECODE_MB) {
		violations.push(`bytecode must be at most ${MAX_BYTECODE_MB} MB, got ${sizeMb.toFixed(2)} MB`);
	}
	return violations.map((violation) => `${platform}: ${violation}`);
}

exportBundles();
const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, "metadata.json"));
const violations = PLATFORMS.flatMap((platform) =>
	checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)),
);
for (const violation of violations) console.error(violation);
process.exitCode = violations.length > 0 ? 1 : 0;
