import { readFileSync } from "node:fs";
import mammoth from "mammoth";
import { PDFDocument } from "pdf-lib";
import { getButton, openProject, openSampleVault } from "./support/app";
import { expect, test } from "./support/test";

async function selectFormat(page, label) {
	await openSampleVault(page);
	await openProject(page, "Harlow v. Ostrava");
	await getButton(page, "More").click();
	await getButton(page, "Export").click();
	await page.getByRole("radio", { name: label }).click();
}

async function shareFile(page, buttonLabel) {
	const download = page.waitForEvent("download");
	await expect(page.getByText("Checking for protected names")).toBeHidden();
	await getButton(page, buttonLabel).click();
	return readFileSync(await (await download).path());
}

test("the editor exports its document to Word", async ({ page }) => {
	await selectFormat(page, "Word");

	const buffer = await shareFile(page, "Share Word file");

	expect((await mammoth.convertToHtml({ buffer })).value).toContain(
		"<h1>Motion for summary judgment</h1>",
	);
});

test("a PDF has the selected paper size", async ({ page }) => {
	await selectFormat(page, "PDF");
	await page.getByRole("radio", { name: "A4" }).click();

	const pdf = await PDFDocument.load(await shareFile(page, "Share PDF file"));

	expect(pdf.getPage(0).getSize()).toEqual({ width: 595.3, height: 841.9 });
});
