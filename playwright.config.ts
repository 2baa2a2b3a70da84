import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from "./e2e/support/viewports";
import { getChromiumLaunchOptions } from "./scripts/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8093);

export default defineConfig<{ isPageShared: boolean }>({
	testDir: "e2e",
	fullyParallel: true,
	workers: availableParallelism(),
	forbidOnly: true,
	reporter: "list",
	timeout: 120_000,
	expect: { timeout: 20_000 },
	use: {
		baseURL: `http://localhost:${port}`,
		hasTouch: true,
		actionTimeout: 30_000,
		permissions: ["clipboard-read", "clipboard-write"],
		screenshot: "only-on-failure",
		launchOptions: getChromiumLaunchOptions(),
	},
	projects: [
		{ name: "phone", use: { isPageShared: true, viewport: PHONE_VIEWPORT } },
		{
			name: "tablet",
			grep: /acceptance \d+:/,
			use: {
				isPageShared: true,
				viewport: TABLET_VIEWPORT,
				contextOptions: { reducedMotion: "reduce" },
			},
		},
	],
	webServer: { command: `sirv dev/dist --single --etag --quiet --port ${port}`, port },
});
