import { createProsePdf } from "@/benchmarks/pdf-generator";
import { createByteSource } from "@/src/converter/conversion";
import { test as baseTest, expect } from "./support/test";

/** Opens a document of 60 pages at page 30. */
const test = baseTest.extend({
	viewer: async ({ converter, converterContext }, runTest) => {
		await new Promise((resolve, reject) => {
			const args = { operation: "view", initialPageIndex: 29 };
			const input = createByteSource(createProsePdf(60));
			converter.runConversion({ pageName: "pdf", args, input, onEvent: resolve }).catch(reject);
		});
		await runTest(converterContext.pages().at(-1));
	},
});

function getPageBox(viewer, pageNumber) {
	return viewer.getByLabel(`Page ${pageNumber}`, { exact: true });
}

test("the PDF viewer opens at initialPageIndex", async ({ viewer }) => {
	await expect(getPageBox(viewer, 30).locator("canvas")).toBeInViewport({ ratio: 0.99 });
});

test("the PDF viewer keeps canvases only for the pages on screen", async ({ viewer }) => {
	await getPageBox(viewer, 60).scrollIntoViewIfNeeded();

	await expect(getPageBox(viewer, 60).locator("canvas")).toBeVisible();
	await expect(getPageBox(viewer, 30).locator("canvas")).toHaveCount(0);
	expect(await viewer.locator("canvas").count()).toBeLessThanOrEqual(3);
});

test("a pinch draws the page again at the new resolution", async ({ viewer }) => {
	const canvas = getPageBox(viewer, 30).locator("canvas");
	const expectedWidth = 2 * Number(await canvas.getAttribute("width"));
	const session = await viewer.context().newCDPSession(viewer);

	for (const [type, positions] of [
		["touchStart", [150, 250]],
		["touchMove", [100, 300]],
		["touchEnd", []],
	]) {
		const touchPoints = positions.map((x, id) => ({ id, x, y: 200 }));
		await session.send("Input.dispatchTouchEvent", { type, touchPoints });
	}

	await expect(canvas).toHaveAttribute("width", String(expectedWidth));
});
