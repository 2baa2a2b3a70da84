import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";

/** Returns the WebView page that `npm run build:assets` last built. */
export function readPageHtml(pageName: string): string {
	return JSON.parse(readFileSync(`webviews/generated/${pageName}.json`, "utf8")).html;
}

/** Loads a WebView page into `page`, with a bridge that passes its messages to `receiveMessage`. */
export async function loadWebViewPage(
	page: Page,
	pageName: string,
	receiveMessage: (json: string) => unknown,
): Promise<void> {
	await page.exposeFunction("postToHost", receiveMessage);
	await page.evaluate("window.ReactNativeWebView = { postMessage: window.postToHost }");
	await page.setContent(readPageHtml(pageName));
}

export function postToPage(page: Page, json: string): Promise<void> {
	return page.evaluate((data) => window.postMessage(data, "*"), json);
}
