import { defineConfig } from "@playwright/test";
import baseConfig from "../playwright.config";

export default defineConfig({
	...baseConfig,
	testDir: ".",
	testMatch: "*.tour.ts",
	outputDir: "../test-results",
	timeout: 900_000,
	projects: [{ name: "tours", use: { viewport: { width: 390, height: 844 } } }],
	use: { ...baseConfig.use, contextOptions: { reducedMotion: "reduce" } },
	webServer: { ...baseConfig.webServer, cwd: ".." },
});
