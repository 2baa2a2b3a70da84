import { createPdf, drawLines } from "@/benchmarks/pdf-generator";
import { SAMPLE_ARTICLE } from "@/dev/fakes/http-sample-pages";
import { openDataFlow } from "./support/ai";
import {
	closeEditor,
	createVault,
	getButton,
	getField,
	openProject,
	openSampleVault,
	openTab,
	toggleCondition,
} from "./support/app";
import { createProject } from "./support/projects";
import { expect, test } from "./support/test";

const CAPTURE_LABEL = "Link, note or web search";

test("acceptance 8: with research kept on this device, a link is refused", async ({ page }) => {
	await createVault(page);
	await createProject(page, { name: "Case A" });
	await closeEditor(page);
	await openTab(page, "Settings");
	await page.getByRole("switch", { name: "Keep research on this device" }).click();
	await openTab(page, "Research");

	await getField(page, CAPTURE_LABEL).fill(SAMPLE_ARTICLE.url);

	await expect(page.getByRole("alert")).toContainText("is on, so this link cannot be fetched");
	await expect(getButton(page, "Add link")).toBeHidden();

	await openTab(page, "Projects");
	await openProject(page, "Case A");
	await openDataFlow(page);

	await expect(page.getByText("Nothing has left this device")).toBeVisible();
});

test("acceptance 10: a PDF captured offline becomes ready with a local summary", async ({
	page,
}) => {
	const sentence =
		"The inspector found that the turbine casting had cracked before it was shipped.";
	const pdf = createPdf([drawLines(["Inspection report"]), drawLines([sentence])]);
	await openSampleVault(page);
	await toggleCondition(page, "Offline");
	await openTab(page, "Research");

	const fileChooser = page.waitForEvent("filechooser");
	await getButton(page, "Add a PDF").click();
	await (await fileChooser).setFiles({
		name: "Foundry visit.pdf",
		mimeType: "application/pdf",
		buffer: Buffer.from(pdf),
	});

	const row = page.getByRole("button", { name: "Foundry visit" });
	await expect(row).toContainText(`Key passages: ${sentence}`);
	await expect(row).toContainText("PDF · 2 pages");
});

test("a link added offline waits, then follows its redirect to the article", async ({ page }) => {
	await openSampleVault(page);
	await toggleCondition(page, "Offline");
	await openTab(page, "Research");
	await getField(page, CAPTURE_LABEL).fill("http://example.org/moved");
	await getButton(page, "Add link").click();
	await expect(getField(page, "Words to send")).toHaveValue("https://example.org/moved");
	await getButton(page, "Send").click();
	await expect(page.getByText("You are offline. 1 link is waiting.")).toBeVisible();

	await toggleCondition(page, "Offline");

	// The sample vault already has one copy of the article.
	const rows = page.getByRole("button", { name: SAMPLE_ARTICLE.title });
	await expect(rows.filter({ hasText: "Key passages" })).toHaveCount(2);
});
