// Exports the iOS and Android bundles, and fails if one contains a module that must not ship.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "dist";
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|e2e|benchmarks|scripts|tours)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
	const args = ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
	for (const platform of PLATFORMS) args.push("--platform", platform);
	// The Hermes compiler has no build for Linux on Arm.
	if (process.platform === "linux" && process.arch === "arm64") args.push("--no-bytecode");
	execFileSync("npx", args, { stdio: "inherit" });
}

function readModulePaths(platform: string): string[] {
	const bundleDirectory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
	return readdirSync(bundleDirectory)
		.filter((fileName) => fileName.endsWith(".map"))
		.map((fileName) => readFileSync(join(bundleDirectory, fileName), "utf8"))
		.flatMap((sourceMap) => sourceMapSchema.parse(JSON.parse(sourceMap)).sources);
}

exportBundles();
for (const platform of PLATFORMS) {
	const modulePaths = readModulePaths(platform);
	// Guards the pattern against a change in the format of source map paths.
	assert(
		modulePaths.includes("/src/device/device-services.ts"),
		`${platform} bundle lacks the device services`,
	);
	const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
	assert(
		developmentPaths.length === 0,
		`${platform} bundle contains ${developmentPaths.join(", ")}`,
	);
	console.log(`${platform}: ${modulePaths.length} modules, none from a development directory`);
}
