import { setTimeout } from "node:timers/promises";
import { type Browser, type CDPSession, chromium } from "@playwright/test";
import { getChromiumLaunchOptions, measureRendererByteCount } from "../chromium";

/** The cap on the JavaScript heap of the app, and of each Chromium page. */
export const MAX_HEAP_MEGABYTES = 512;

const SAMPLING_INTERVAL_MS = 200;

/** Chromium with a heap cap, launched on first use. */
export class CappedBrowser {
	/** The greatest resident memory that a page had in any sample. */
	peakByteCount = 0;
	private browser?: Browser;

	async openBrowser(): Promise<Browser> {
		if (this.browser) return this.browser;
		const { args = [], ...options } = getChromiumLaunchOptions();
		const heapFlag = `--js-flags=--max-old-space-size=${MAX_HEAP_MEGABYTES}`;
		this.browser = await chromium.launch({ ...options, args: [...args, heapFlag] });
		void this.sampleMemory(await this.browser.newBrowserCDPSession());
		return this.browser;
	}

	async closeBrowser(): Promise<void> {
		await this.browser?.close();
	}

	private async sampleMemory(session: CDPSession): Promise<void> {
		while (this.browser?.isConnected()) {
			// A sample fails while there is no page.
			const byteCount = await measureRendererByteCount(session).catch(() => 0);
			this.peakByteCount = Math.max(this.peakByteCount, byteCount);
			await setTimeout(SAMPLING_INTERVAL_MS);
		}
	}
}
