import { listCitingDocuments, loadSelectedCitation } from "@/src/actions/clips-citations";
import { createDocument, duplicateDocument } from "@/src/actions/documents";
import { deleteSource, exportOriginalPdf, updateSourceDetails } from "@/src/actions/sources";
import { deleteSelectedNode } from "@/src/editor/inline-nodes";
import { loadCrossings } from "../network/gateway-fixture";
import {
	createCitedProject,
	createSourceProject,
	listCitations,
	PDF_BYTES,
	QUOTE,
} from "./clips-fixture";

const { signal } = new AbortController();

test("edited details reach existing citations", async () => {
	const app = await createCitedProject();

	await updateSourceDetails(app.vault, app.source.id, { reference: "Exhibit 4" });

	expect(await listCitations(app)).toMatchObject([{ reference: "Exhibit 4", locator: "p. 2" }]);
});

test("editing details does not change which document the project opens", async () => {
	const { vault, projectId, source } = await createCitedProject();
	const expectedId = await createDocument(vault, projectId, "Letter");

	await updateSourceDetails(vault, source.id, { author: "Ostrava" });

	expect(vault.store.getRecord("projects", projectId).lastEditedDocumentId).toBe(expectedId);
});

test("listCitingDocuments follows citations that were copied or removed", async () => {
	const { vault, controller, documentId, source } = await createCitedProject();
	const copyId = await duplicateDocument(vault, documentId);
	await deleteSelectedNode(controller, "citation");

	expect(await listCitingDocuments(vault, source)).toMatchObject([{ id: copyId }]);
});

test("deleteSource deletes the blob", async () => {
	const { vault, services, source } = await createSourceProject();

	await deleteSource(vault, source.id);

	expect(await services.files.listBlobIds()).toEqual([]);
});

test("the citation of a deleted source keeps its details and reports the deletion", async () => {
	const { vault, controller, source } = await createCitedProject();

	await deleteSource(vault, source.id);

	expect(await loadSelectedCitation(vault, controller)).toMatchObject({
		citation: { title: "Supply agreement", locator: "p. 2" },
		isSourceDeleted: true,
	});
});

test("exportOriginalPdf shares the original bytes", async () => {
	const { vault, device, source } = await createSourceProject();

	await exportOriginalPdf(vault, source, signal);

	expect([...device.receiveFile.mock.lastCall[0].bytes]).toEqual([...PDF_BYTES]);
});

test("exportOriginalPdf logs the text of the source", async () => {
	const app = await createSourceProject();

	await exportOriginalPdf(app.vault, app.source, signal);

	expect(await loadCrossings(app)).toMatchObject([{ payload: expect.stringContaining(QUOTE) }]);
});
