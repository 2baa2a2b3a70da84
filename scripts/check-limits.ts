import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { MAX_HEAP_MEGABYTES } from "./limits/capped-browser";
import { getInputPath } from "./limits/limit-app";
import { type LimitCheck, SIDES, type Side } from "./limits/limit-check";
import { LIMIT_CHECKS } from "./limits/limit-checks";
import { runWithTemporaryDirectory } from "./temporary-directory";

const CASE_TIMEOUT_MS = 300_000;

/** Runs the checks whose name contains an argument, or all of them. */
async function checkLimits(): Promise<void> {
	const filters = process.argv.slice(2);
	const checks = LIMIT_CHECKS.filter(
		({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
	);
	if (checks.length === 0) throw new Error(`no check name contains ${filters.join(" or ")}`);
	const results: boolean[] = [];
	for (const check of checks) {
		for (const side of SIDES)
			results.push(
				await runWithTemporaryDirectory((directory) => spawnCase(check, side, directory)),
			);
	}
	const passedCount = results.filter(Boolean).length;
	console.log(`${passedCount} of ${results.length} cases passed.`);
	if (passedCount < results.length) process.exitCode = 1;
}

/** Returns whether the case passed. The input is generated here, so the child's figures omit that. */
async function spawnCase(
	{ name, sizes, createInput }: LimitCheck,
	side: Side,
	directory: string,
): Promise<boolean> {
	console.log(`${name}: ${sizes[side].toLocaleString("en-GB")} (${side})`);
	if (createInput) writeFileSync(getInputPath(directory), await createInput(sizes[side]));
	const nodeOptions = [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, "--import=tsx"];
	const { status, signal, error } = spawnSync(
		process.execPath,
		[...nodeOptions, require.resolve("./limits/run-case.ts"), name, side, directory],
		{ stdio: "inherit", timeout: CASE_TIMEOUT_MS, killSignal: "SIGKILL" },
	);
	if (status !== 0) console.error(`  FAILED: ${error?.message ?? signal ?? `status ${status}`}`);
	return status === 0;
}

void checkLimits();
