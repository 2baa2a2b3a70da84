import AxeBuilder from "@axe-core/playwright";
import { expect } from "@/e2e/support/test";

const VIEWPORT_HEIGHTS = { 320: 640, 390: 844, 1194: 834 };
const WIDTHS = process.env.SCREENSHOT_WIDTHS?.split(",") ?? Object.keys(VIEWPORT_HEIGHTS);
const COLOR_SCHEMES = process.env.SCREENSHOT_SCHEMES?.split(",") ?? ["light", "dark"];
/** Sheets and WebViews measure themselves over several frames, and signal no end. */
const LAYOUT_DELAY_MS = 400;

/** Saves the current screen at each width and colour scheme. An axe violation fails the tour. */
export async function captureScreen(page, screenName) {
	const initialViewport = page.viewportSize();
	// After a resize, the pointer would hover over an unrelated control.
	await page.mouse.move(0, 0);
	for (const width of WIDTHS) {
		await page.setViewportSize({ width: Number(width), height: VIEWPORT_HEIGHTS[width] });
		for (const colorScheme of COLOR_SCHEMES) {
			const path = `screenshots/${width}-${colorScheme}/${screenName}.png`;
			await page.emulateMedia({ colorScheme });
			await page.waitForTimeout(LAYOUT_DELAY_MS);
			await page.screenshot({ path });
			expect.soft(await listViolations(page), path).toEqual([]);
		}
	}
	await page.setViewportSize(initialViewport);
	await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function listViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.exclude("[data-testid=preview-panel]")
		.analyze();
	return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
