import { readFileSync } from "node:fs";
import { createPdf, createProsePdf, drawLines } from "@/benchmarks/pdf-generator";
import { readPdfPages } from "@/benchmarks/pdf-pages";
import { test as baseTest, expect } from "./support/test";

/** A text page, an upside-down CCITT scan of FIXTURE_TEXT, and an upright one with a stamp. */
const SCANNED_PDF = readFileSync("e2e/fixtures/pdf/scanned-exhibit.pdf");
const PROTECTED_PDF = readFileSync("e2e/fixtures/pdf/protected.pdf");
const FIXTURE_TEXT =
	"The witness confirmed that the warehouse was locked and that the night porter had signed the register before the scheduled inspection began on the following morning.";

const test = baseTest.extend({
	readPages: ({ converter }, runTest) =>
		runTest((bytes, options) => readPdfPages(converter, bytes, options)),
});

test("readPdf resumes at firstPageIndex and keeps the index of a blank page", async ({
	readPages,
}) => {
	const bytes = createPdf([drawLines(["First"]), "", drawLines(["Third"])]);

	expect(await readPages(bytes, { firstPageIndex: 1 })).toEqual([
		{ pageIndex: 1, text: "", kind: "text" },
		{ pageIndex: 2, text: "Third", kind: "text" },
	]);
});

test("readPdf reports the page count, title, author and date", async ({ readPages }) => {
	const infoEntries = "/Title (Annual report) /Author (Ada Obi) /CreationDate (D:20240131120000Z)";
	const reports = [];

	await readPages(createPdf(["", ""], { infoEntries }), {
		onMetadata: (metadata) => reports.push(metadata),
	});

	expect(reports).toEqual([
		{ pageCount: 2, title: "Annual report", author: "Ada Obi", date: "2024-01-31" },
	]);
});

test("readPdf delivers no page after a checkpoint fails", async ({ readPages }) => {
	const pageIndexes = [];
	async function onPage({ pageIndex }) {
		pageIndexes.push(pageIndex);
		if (pageIndex === 1) throw new Error("checkpoint failed");
	}

	await expect(readPages(createProsePdf(5), { onPage })).rejects.toThrow("checkpoint failed");

	expect(pageIndexes).toEqual([0, 1]);
});

test("readPdf delivers no page after signal is aborted", async ({ readPages }) => {
	const controller = new AbortController();
	const pageIndexes = [];
	function onPage({ pageIndex }) {
		pageIndexes.push(pageIndex);
		if (pageIndex === 12) controller.abort();
	}

	await expect(
		readPages(createProsePdf(25), { onPage, signal: controller.signal }),
	).rejects.toMatchObject({ code: "aborted" });

	expect(pageIndexes).toEqual([...Array(13).keys()]);
});

test("readPdf recognizes upside-down and stamped scans", async ({ readPages }) => {
	const stamp = "Case 1:27-cv-00142 Document 12 Filed 01/04/27 Page 3 of 3";

	expect(await readPages(SCANNED_PDF)).toEqual([
		{ pageIndex: 0, text: "Exhibit A", kind: "text" },
		{ pageIndex: 1, text: FIXTURE_TEXT, kind: "scanned" },
		{ pageIndex: 2, text: `${stamp}\n\n${FIXTURE_TEXT}`, kind: "scanned" },
	]);
});

test("readPdf decodes Japanese text with an embedded CMap", async ({ readPages }) => {
	const fontEntries = `/Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /90ms-RKSJ-H /DescendantFonts [<<
		/Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3
		/CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
		/FontDescriptor << /Type /FontDescriptor /FontName /HeiseiMin-W3 /Flags 6 >> >>]`;

	const [page] = await readPages(
		createPdf(["BT /F1 11 Tf 72 740 Td <93FA967B8CEA> Tj ET"], { fontEntries }),
	);

	expect(page.text).toBe("日本語");
});

test("readPdf puts a form value after its label", async ({ readPages }) => {
	const pageEntries =
		"/Annots [<< /Subtype /Widget /FT /Tx /T (name) /V (Ada Obi) /Rect [110 736 300 752] >>]";

	const [page] = await readPages(
		createPdf([drawLines(["Name:", "", "Signature:"])], { pageEntries }),
	);

	expect(page.text).toBe("Name: Ada Obi\n\nSignature:");
});

test("readPdf opens a protected file with its password", async ({ readPages }) => {
	const [page] = await readPages(PROTECTED_PDF, { password: "sesame" });

	expect(page.text).toBe(FIXTURE_TEXT);
});

for (const [code, bytes, password] of [
	["pdfPasswordRequired", PROTECTED_PDF],
	["pdfPasswordIncorrect", PROTECTED_PDF, "barley"],
	["pdfEmpty", new Uint8Array()],
	["pdfDamaged", createProsePdf(3).subarray(0, 2_000)],
	["notPdf", Buffer.from("<!doctype html><title>Sign in</title>")],
	["pdfTooLarge", new Uint8Array(100_000_001)],
	["pdfTooManyPages", createPdf(Array(2_001).fill(""))],
]) {
	test(`readPdf rejects with ${code}`, async ({ readPages }) => {
		await expect(readPages(bytes, { password })).rejects.toMatchObject({ code });
	});
}
