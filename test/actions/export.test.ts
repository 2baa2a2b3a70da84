import { inflateSync } from "node:zlib";
import { PDFDocument, PDFRawStream } from "pdf-lib";
import { v4 as createId } from "uuid";
import { listProtectedNames } from "@/src/actions/export-items";
import { createBodyFromText } from "@/src/documents/body";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { insertRecord } from "@/src/stores/changes";
import { buildEntity } from "@/test/entities/entity-fixture";
import { finalizePdf } from "@/webviews/converter/pdf-export/finalize-pdf";
import { createExportFixture } from "./export-fixture";

async function exportTwoPagePdf() {
	const { device, sharePlainFile } = await createExportFixture({
		otherPages: { "pdf-export": finalizePdf },
	});
	const printedPdf = await PDFDocument.create();
	printedPdf.setProducer("iOS Quartz PDFContext");
	printedPdf.addPage();
	printedPdf.addPage();
	device.pdfPrinter.printHtml.mockResolvedValue(await printedPdf.save());
	return PDFDocument.load((await sharePlainFile("pdf")).bytes, { updateMetadata: false });
}

test("the Crossing is stored before the share sheet opens", async () => {
	const { device, loadCrossings, sharePlainFile } = await createExportFixture();
	device.receiveFile.mockImplementation(loadCrossings);

	await sharePlainFile("markdown");

	expect(await device.receiveFile.mock.results[0].value).toMatchObject([
		{ direction: "out", channel: "export" },
	]);
});

test("the Crossing holds the words of the file", async () => {
	const { vault, loadCrossings, sharePlainFile } = await createExportFixture();

	await sharePlainFile("markdown");

	const [crossing] = await loadCrossings();
	const { payload } = await vault.store.loadContent("crossings", crossing.id);
	expect(payload.split("\n\n")).toEqual([
		"Untitled",
		"Harlow Mills sued.",
		"Ostrava Turbines denies it.",
		"R. Vance, Supply agreement, Exhibit 3, 2024, p. 14",
	]);
});

test("nothing is shared if the Crossing cannot be stored", async () => {
	const { device, services, sharePlainFile } = await createExportFixture();
	const shareFile = jest.spyOn(services.shareSheet, "shareFile");
	device.conditions.setActive("diskFull", true);

	await expect(sharePlainFile("markdown")).rejects.toMatchObject({ code: "storageFull" });
	expect(shareFile).not.toHaveBeenCalled();
});

test("an aborted export is neither logged nor shared", async () => {
	const { device, abortController, loadCrossings, shareArchive } = await createExportFixture();

	const pendingExport = shareArchive();
	abortController.abort();

	await expect(pendingExport).rejects.toMatchObject({ code: "aborted" });
	expect(await loadCrossings()).toEqual([]);
	expect(device.receiveFile).not.toHaveBeenCalled();
});

test.each([false, true])(
	"a file cites recordings and notes only if the option is set (%s)",
	async (isIncluded) => {
		const { sharePlainFile } = await createExportFixture();

		const { bytes } = await sharePlainFile("markdown", isIncluded);

		expect(decodeUtf8(bytes).includes("Dana Okafor")).toBe(isIncluded);
	},
);

test.each([
	[false, ["Harlow Mills", "Ostrava Turbines"]],
	[true, ["Harlow Mills", "Ostrava Turbines", "Dana Okafor"]],
])(
	"the protected names with includesConfidentialCitations %s are %j",
	async (isIncluded, expectedNames) => {
		const { vault, projectId, item } = await createExportFixture();
		const entities = ["Harlow Mills", "Ostrava Turbines", "Dana Okafor", "Piet Zoller"].map(
			(name) => buildEntity(name, { id: createId(), projectId }),
		);
		await vault.store.commitChanges(entities.map((entity) => insertRecord("entities", entity)));

		expect(await listProtectedNames(vault, item, isIncluded)).toEqual(expectedNames);
	},
);

test("a protected name is found where one scan of a long text ends", async () => {
	// The first scan has 12,000 characters of its own, of which "Red " are the last.
	const body = createBodyFromText(`${"and ".repeat(2_999)}Red Door ${"and ".repeat(1_000)}`);
	const { vault, projectId, item } = await createExportFixture({ body });
	const entity = buildEntity("Ostrava", { id: createId(), projectId, aliases: ["Red Door"] });
	await vault.store.commitChanges([insertRecord("entities", entity)]);

	expect(await listProtectedNames(vault, item, false)).toEqual(["Ostrava"]);
});

test("an item counts its citations of recordings and notes", async () => {
	const { item } = await createExportFixture();

	expect(item.confidentialCitationCount).toBe(2);
});

test.each([
	["an archive", ({ shareArchive }) => shareArchive()],
	["a plain file", ({ sharePlainFile }) => sharePlainFile("markdown")],
])("the export of %s reports each stage", async (_name, shareFile) => {
	const fixture = await createExportFixture();

	await shareFile(fixture);

	expect(fixture.onStage.mock.calls.flat()).toEqual(["preparing", "encoding", "sharing"]);
});

test("a PDF has none of the printer's metadata", async () => {
	const pdf = await exportTwoPagePdf();

	expect([pdf.getProducer(), pdf.getCreator(), pdf.getCreationDate()]).toEqual([
		undefined,
		undefined,
		undefined,
	]);
});

test("each page of a PDF shows its number", async () => {
	const pdf = await exportTwoPagePdf();

	const operators = pdf.context
		.enumerateIndirectObjects()
		.flatMap(([, object]) => (object instanceof PDFRawStream ? [inflateSync(object.contents)] : []))
		.join("\n");
	expect(operators.match(/<\w+> Tj/g)).toEqual(["<31> Tj", "<32> Tj"]);
});
