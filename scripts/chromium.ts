import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { type Browser, type CDPSession, chromium, type LaunchOptions } from "@playwright/test";
import which from "which";
import { LOOPBACK_HOSTNAMES } from "@/dev/loopback-hostnames";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Uses the browser in `CHROMIUM_PATH` or on `PATH`, so that Playwright downloads none. */
export function getChromiumLaunchOptions(): LaunchOptions {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath)
		throw new Error(`CHROMIUM_PATH is not set, and PATH has none of ${COMMAND_NAMES.join(", ")}`);
	const resolverRules = ["MAP * ~NOTFOUND", ...LOOPBACK_HOSTNAMES.map((name) => `EXCLUDE ${name}`)];
	return {
		executablePath,
		args: ["--disable-gpu", "--disable-quic", `--host-resolver-rules=${resolverRules.join()}`],
	};
}

/** Launches Chromium for the duration of `runTask`. */
export async function runWithChromium<Result>(
	runTask: (browser: Browser) => Promise<Result>,
): Promise<Result> {
	const browser = await chromium.launch(getChromiumLaunchOptions());
	try {
		return await runTask(browser);
	} finally {
		await browser.close();
	}
}

/** Returns the resident size of the largest renderer process. Rejects while there is no page. */
export async function measureRendererByteCount(browserSession: CDPSession): Promise<number> {
	const { processInfo } = await browserSession.send("SystemInfo.getProcessInfo");
	const processIds = processInfo.filter(({ type }) => type === "renderer").map(({ id }) => id);
	const { stdout } = await promisify(execFile)("ps", ["-o", "rss=", "-p", processIds.join()]);
	return Math.max(...stdout.split("\n").map((kibibytes) => Number(kibibytes) * 1024));
}
