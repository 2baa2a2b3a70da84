import { defineConfig } from "@playwright/test";
import { PHONE_VIEWPORT } from "../e2e/support/viewports";
import baseConfig from "../playwright.config";

export default defineConfig({
	...baseConfig,
	testDir: ".",
	testMatch: "*.tour.ts",
	outputDir: "../test-results",
	timeout: 900_000,
	projects: [{ name: "tours", use: { viewport: PHONE_VIEWPORT } }],
	use: { ...baseConfig.use, contextOptions: { reducedMotion: "reduce" } },
	webServer: { ...baseConfig.webServer, cwd: ".." },
});
