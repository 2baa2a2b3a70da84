import { test as baseTest, expect } from "@playwright/test";
import { createSyncStorage } from "@/dev/server/sync-storage";

/** Fails the test if the app logs an error or a request leaves localhost. */
async function runWithPage(page, syncStorage, runTest) {
	const violations = [];
	page.on("pageerror", (error) => violations.push(error.stack));
	page.on("console", (message) => message.type() === "error" && violations.push(message.text()));
	await page.context().route(
		({ hostname }) => !["localhost", "127.0.0.1"].includes(hostname),
		(route) => {
			violations.push(`request to ${route.request().url()}`);
			return route.abort();
		},
	);
	await page.context().route("/sync-storage/*", (route, request) => {
		const { pathname } = new URL(request.url());
		const body = syncStorage(request.method(), pathname, request.postDataBuffer());
		return route.fulfill({ status: body ? 200 : 204, body });
	});

	await runTest(page);

	expect(violations).toEqual([]);
}

/** `secondPage` is another device: a browser context that shares only the test's sync storage. */
export const test = baseTest.extend({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
	syncStorage: ({}, runTest) => runTest(createSyncStorage()),
	page: ({ page, syncStorage }, runTest) => runWithPage(page, syncStorage, runTest),
	secondPage: async ({ browser, syncStorage }, runTest) => {
		const context = await browser.newContext();
		const page = await context.newPage();
		await runWithPage(page, syncStorage, runTest).finally(() => context.close());
	},
});

export { expect };
