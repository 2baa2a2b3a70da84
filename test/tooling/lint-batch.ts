import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

const BIOME_PATH = require.resolve("@biomejs/biome/bin/biome");

/** Lints many sources in one run of Biome, whose start-up takes far longer than a source does. */
export function createLintBatch() {
	const sourcesByPath = new Map<string, string>();
	let diagnostics: { location: { path: string }; message: string }[];
	return {
		/** Numbers "example" in `path`. The result returns the source's messages after `lintSources`. */
		addSource(path, source) {
			const uniquePath = path.replace("example", `example-${sourcesByPath.size}`);
			if (sourcesByPath.has(uniquePath)) throw new Error(`path ${path} already has a source`);
			sourcesByPath.set(uniquePath, source);
			return () =>
				diagnostics
					.filter(({ location }) => location.path === uniquePath)
					.map(({ message }) => message)
					.join("\n");
		},
		lintSources() {
			diagnostics = runBiome(sourcesByPath);
		},
	};
}

function runBiome(sourcesByPath) {
	const projectDirectory = mkdtempSync(join(tmpdir(), "carrel-lint-"));
	for (const path of ["biome.json", ".gitignore", "lint"])
		cpSync(path, join(projectDirectory, path), { recursive: true });
	for (const [path, source] of sourcesByPath) {
		mkdirSync(dirname(join(projectDirectory, path)), { recursive: true });
		writeFileSync(join(projectDirectory, path), source);
	}

	const { stdout, stderr } = spawnSync(
		process.execPath,
		[BIOME_PATH, "lint", "--reporter=json", "--max-diagnostics=none", ...sourcesByPath.keys()],
		{ cwd: projectDirectory, encoding: "utf8" },
	);
	rmSync(projectDirectory, { recursive: true });

	const { summary, diagnostics } = JSON.parse(stdout || "{}");
	if (summary?.unchanged !== sourcesByPath.size)
		throw new Error(`Biome did not lint all ${sourcesByPath.size} files: ${stderr}`);
	return diagnostics;
}
