import { readFile } from "node:fs/promises";
import { type Browser, chromium, type Page } from "@playwright/test";
import type { Conversion } from "@/src/converter/conversion";
import { Converter } from "@/src/converter/converter";
import { systemClock } from "@/src/services/clock";
import { createObservable } from "@/src/services/observable";
import { getChromiumLaunchOptions } from "./chromium";

/** A browser, or a context that is already offline. */
type PageFactory = Pick<Browser, "newPage">;

/**
 * Returns a converter that runs each conversion in its own offline page of `browser`. The pages
 * are those that `npm run build:assets` last built.
 */
export function createChromiumConverter(browser: PageFactory): Converter {
	const converter = new Converter({ clock: systemClock, isAppActive: createObservable(true) });
	const hostedConversions = new WeakSet<Conversion>();
	converter.conversions.subscribe(() => {
		for (const conversion of converter.conversions.getValue()) {
			if (hostedConversions.has(conversion)) continue;
			hostedConversions.add(conversion);
			hostConversion(browser, conversion).catch((error) => conversion.failConversion(error));
		}
	});
	return converter;
}

/** Launches Chromium for the duration of `runTask`. */
export async function runWithChromiumConverter<Result>(
	runTask: (converter: Converter) => Promise<Result>,
): Promise<Result> {
	const browser = await chromium.launch(getChromiumLaunchOptions());
	try {
		return await runTask(createChromiumConverter(browser));
	} finally {
		await browser.close();
	}
}

async function hostConversion(browser: PageFactory, conversion: Conversion): Promise<void> {
	const pageJson = await readFile(`webviews/generated/${conversion.request.pageName}.json`, "utf8");
	const page = await browser.newPage({ offline: true });
	try {
		await installBridge(page, conversion);
		await page.setContent(JSON.parse(pageJson).html);
		await conversion.outcome;
	} finally {
		await page.close();
	}
}

async function installBridge(page: Page, conversion: Conversion): Promise<void> {
	function postToPage(json: string): void {
		page
			.evaluate((data) => window.postMessage(data, "*"), json)
			.catch((error) => conversion.failConversion(error));
	}
	await page.exposeFunction("postToHost", (json: string) =>
		conversion.receiveMessage(json, postToPage),
	);
	await page.evaluate("window.ReactNativeWebView = { postMessage: window.postToHost }");
}
