import type { LaunchOptions } from "@playwright/test";
import which from "which";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Uses the browser in `CHROMIUM_PATH` or on `PATH`, so that Playwright downloads none. */
export function getChromiumLaunchOptions(): LaunchOptions {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath)
		throw new Error(`CHROMIUM_PATH is not set, and PATH has none of ${COMMAND_NAMES.join(", ")}`);
	return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
