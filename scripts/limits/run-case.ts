import assert from "node:assert/strict";
import { z } from "zod";
import { AppError, getErrorMessage } from "@/src/services/app-error";
import { formatByteCount } from "@/src/services/byte-count";
import { CappedBrowser } from "./capped-browser";
import { createLimitApp } from "./limit-app";
import { SIDES } from "./limit-check";
import { LIMIT_CHECKS } from "./limit-checks";

const argumentsSchema = z.tuple([z.string(), z.enum(SIDES), z.string()]);

/** The child process of `check-limits.ts`: runs one check on one side of its limit. */
async function runCase(): Promise<void> {
	const [name, side, directory] = argumentsSchema.parse(process.argv.slice(2));
	const check = LIMIT_CHECKS.find((candidate) => candidate.name === name);
	assert(check, `no check has the name ${name}`);
	const browser = new CappedBrowser();
	const app = await createLimitApp(directory, browser);

	const startTime = performance.now();
	const startUsage = process.cpuUsage();
	const startByteCount = process.memoryUsage.rss();
	const message = await check.runAction(app, check.sizes[side]).catch(getRefusalMessage);
	const { user, system } = process.cpuUsage(startUsage);
	const figures = [
		`${((performance.now() - startTime) / 1e3).toFixed(1)} s`,
		`app CPU ${((user + system) / 1e6).toFixed(1)} s`,
		`app peak ${formatByteCount(process.resourceUsage().maxRSS * 1024)} from ${formatByteCount(startByteCount)}`,
	];
	await browser.closeBrowser();
	if (browser.peakByteCount > 0)
		figures.push(`page peak ${formatByteCount(browser.peakByteCount)}`);
	console.log(`  ${figures.join(", ")}: ${message ?? "accepted"}`);

	if (side === "under" || !check.expectedText) assert(!message, "the input must be accepted");
	else assert(message?.includes(check.expectedText), `a message must name ${check.expectedText}`);
}

function getRefusalMessage(error: unknown): string {
	if (!(error instanceof AppError)) throw error;
	return getErrorMessage(error);
}

// The unlocked vault's timers would keep the process alive.
void runCase().then(() => process.exit());
