import { installProbe } from "@/benchmarks/page-probe/install-probe";
import {
	countAnswerRenders,
	countBranchRenders,
	countTypingRenders,
} from "@/benchmarks/vault-render-counts";
import { openProject, openSampleVault, openTab } from "./support/app";
import { expect, test } from "./support/test";
import { TABLET_VIEWPORT } from "./support/viewports";

function expectRendersInsideOnly({ insideCount, outsideCount }) {
	expect(insideCount).toBeGreaterThan(0);
	expect(outsideCount).toBe(0);
}

let probe: Awaited<ReturnType<typeof installProbe>>;

// The probe suspends long timers, which would affect the next test on this page.
test.afterEach(() => probe.dispose());

test.beforeEach(async ({ page }) => {
	probe = await installProbe(page);
	await openSampleVault(page);
	// A tab that was opened stays mounted below the editor.
	for (const name of ["Research", "Knowledge", "Settings", "Projects"]) await openTab(page, name);
	await openProject(page, "Harlow v. Ostrava");
});

test("typing renders only the editor's header", async ({ page }) => {
	expectRendersInsideOnly(await countTypingRenders(page));
});

test("typing beside the sidebar renders only the editor's header", async ({ page }) => {
	await page.setViewportSize(TABLET_VIEWPORT);

	expectRendersInsideOnly(await countTypingRenders(page));
});

test("a streaming branch renders only its text", async ({ page }) => {
	expectRendersInsideOnly(await countBranchRenders(page));
});

test("a streaming answer renders only its text", async ({ page }) => {
	expectRendersInsideOnly(await countAnswerRenders(page));
});
