import { type BrowserContext, test as baseTest, expect, type Page } from "@playwright/test";
import { LOOPBACK_HOSTNAMES } from "@/dev/loopback-hostnames";
import { createSyncStorage } from "@/dev/server/sync-storage";
import { createChromiumConverter, createConverterContext } from "@/scripts/chromium-converter";
import { resetPage } from "./storage";

/** Fails the test if the app logs an error or a request leaves localhost. */
async function runWithPage(page, runTest) {
	const violations = [];
	const listeners = Object.entries({
		pageerror: (error) => violations.push(error.stack),
		console: (message) => message.type() === "error" && violations.push(message.text()),
		request: (request) => isRemote(request.url()) && violations.push(`request to ${request.url()}`),
	});
	for (const [eventName, listener] of listeners) page.on(eventName, listener);

	await runTest(page);

	for (const [eventName, listener] of listeners) page.off(eventName, listener);
	expect(violations).toEqual([]);
}

function isRemote(url) {
	const { hostname } = new URL(url);
	return hostname !== "" && !LOOPBACK_HOSTNAMES.includes(hostname);
}

async function runInNewContext(browser, syncStorage, runTest) {
	const context = await browser.newContext();
	await context.route("/sync-storage/*", (route, request) => {
		const { pathname } = new URL(request.url());
		const body = syncStorage(request.method(), pathname, request.postDataBuffer());
		return route.fulfill({ status: body ? 200 : 204, body });
	});
	await runWithPage(await context.newPage(), runTest).finally(() => context.close());
}

/** Each worker opens these on first use. They close with its browser, also after a failed test. */
let sharedPage: Page | undefined;
let offlineContext: BrowserContext | undefined;

async function getOfflineContext(browser) {
	offlineContext ??= await createConverterContext(browser);
	return offlineContext;
}

export const test = baseTest.extend({
	/**
	 * A worker's tests share one page with cleared storage, so that Chromium compiles the app once.
	 * Turn this off for a test that syncs or calls `page.clock.install`, which cannot be undone.
	 */
	isPageShared: [false, { option: true }],

	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
	syncStorage: ({}, runTest) => runTest(createSyncStorage()),

	page: async ({ browser, isPageShared, syncStorage, viewport }, runTest) => {
		if (!isPageShared) return runInNewContext(browser, syncStorage, runTest);
		sharedPage ??= await browser.newPage();
		await sharedPage.setViewportSize(viewport);
		await runWithPage(sharedPage, runTest);
		await resetPage(sharedPage);
	},

	/** Another device: a browser context that shares only the test's sync storage. */
	secondPage: ({ browser, syncStorage }, runTest) => runInNewContext(browser, syncStorage, runTest),

	/** The context in which `converter` opens its pages. */
	converterContext: async ({ browser }, runTest) => runTest(await getOfflineContext(browser)),

	converter: async ({ converterContext }, runTest) => {
		const converter = createChromiumConverter(converterContext);
		await runTest(converter);
		converter.abortForLock();
	},
});

export { expect };
