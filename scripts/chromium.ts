import type { LaunchOptions } from "@playwright/test";
import which from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The browser resolves no other host. */
export const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1"];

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
