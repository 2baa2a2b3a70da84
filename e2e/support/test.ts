import { test as baseTest, expect } from "@playwright/test";

/** Fails any test during which the app logs an error or a request leaves localhost. */
export const test = baseTest.extend({
	page: async ({ page }, runTest) => {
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

		await runTest(page);

		expect(violations).toEqual([]);
	},
});

export { expect };
