import type { Browser, BrowserContext } from "@playwright/test";
import type { Conversion } from "@/src/converter/conversion";
import { Converter } from "@/src/converter/converter";
import { systemClock } from "@/src/services/clock";
import { createObservable } from "@/src/services/observable";
import { runWithChromium } from "./chromium";
import { loadWebViewPage, postToPage } from "./chromium-page";

/** A browser, or a context that is already offline. */
type PageFactory = Browser | BrowserContext;

/** Returns a converter that runs each conversion in its own offline page of `browser`. */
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

/** Keeps one window open, as the app does. Chromium would otherwise open one for each conversion. */
export async function createConverterContext(browser: Browser): Promise<BrowserContext> {
	const context = await browser.newContext({ offline: true });
	await context.newPage();
	return context;
}

/** Launches Chromium for the duration of `runTask`. */
export function runWithChromiumConverter<Result>(
	runTask: (converter: Converter) => Promise<Result>,
): Promise<Result> {
	return runWithChromium((browser) => runTask(createChromiumConverter(browser)));
}

async function hostConversion(browser: PageFactory, conversion: Conversion): Promise<void> {
	const page = await ("newContext" in browser
		? browser.newPage({ offline: true })
		: browser.newPage());

	function postReply(json: string): void {
		postToPage(page, json).catch((error) => conversion.failConversion(error));
	}

	try {
		await loadWebViewPage(page, conversion.request.pageName, (json) =>
			conversion.receiveMessage(json, postReply),
		);
		await conversion.outcome;
	} finally {
		await page.close();
	}
}
