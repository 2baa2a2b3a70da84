import { readPageHtml } from "@/scripts/chromium-page";
import { expect, test } from "./support/test";

const PAGE_TEXT = "The Supplier shall deliver the Goods on the dates in Schedule 2.\n\n".repeat(45);

/** Runs the reader page on `pageCount` equal pages, with a host that only answers its requests. */
async function openReader(page, pageCount, passage) {
	await page.evaluate(
		({ text, pageCount, passage }) => {
			const send = (message) => window.postMessage(JSON.stringify(message), "*");
			const segments = Array.from({ length: pageCount }, (_, index) => {
				const start = index * (text.length + 1);
				return { heading: `Page ${index + 1}`, start, end: start + text.length };
			});
			window.ReactNativeWebView = {
				postMessage: (json) => {
					const { type, segmentIndex } = JSON.parse(json);
					if (type === "textRequested") send({ type: "setText", segmentIndex, text });
					if (type !== "ready") return;
					send({ type: "load", segments });
					send({ type: "setHighlights", highlights: { query: "", passage } });
				},
			};
		},
		{ text: PAGE_TEXT, pageCount, passage },
	);
	await page.setContent(readPageHtml("reader"));
}

test("a source of 2,000 pages opens at its passage and renders only nearby pages", async ({
	page,
}) => {
	const start = 1_499 * (PAGE_TEXT.length + 1) + PAGE_TEXT.lastIndexOf("Supplier");

	await openReader(page, 2_000, { start, end: start + "Supplier".length });

	await expect(page.getByRole("heading", { name: "Page 1501" })).toBeAttached();
	await expect(page.locator(".passage", { hasText: /^Supplier$/ })).toBeInViewport();
	expect(await page.getByRole("heading").count()).toBeLessThan(12);
});
