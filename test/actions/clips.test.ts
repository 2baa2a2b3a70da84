import { Selection } from "@tiptap/pm/state";
import { adoptBranch } from "@/src/actions/branches-review";
import { clipSelectionToNote } from "@/src/actions/clips";
import {
	findCitedRange,
	loadSelectedCitation,
	setCitationLocator,
} from "@/src/actions/clips-citations";
import { exportPlainFile } from "@/src/actions/export";
import { loadDocumentItem } from "@/src/actions/export-items";
import { deleteSource } from "@/src/actions/sources";
import { restoreVersion } from "@/src/actions/versions";
import { deleteSelectedNode } from "@/src/editor/inline-nodes";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { serveTextExportPage } from "@/test/support/text-export-page";
import { insertText, loadBranch, mockReplies, startTestBranch } from "../support/test-branch";
import { createTestProject, loadDocumentText, restartAndUnlock } from "../support/test-vault";
import { createCitedProject, createSourceProject, listCitations, QUOTE } from "./clips-fixture";

async function findSelectedRange({ vault, controller }) {
	return findCitedRange(vault, await loadSelectedCitation(vault, controller));
}

test("a clip's quotation survives a restart", async () => {
	const { device, documentId } = await createCitedProject();

	const { vault } = await restartAndUnlock(device);

	expect(await loadDocumentText(vault, documentId)).toBe(`The date was binding.\n“${QUOTE}”\n`);
});

test("a clip's record survives a restart", async () => {
	const { device, source, documentId } = await createCitedProject();

	const { vault } = await restartAndUnlock(device);

	const { records } = await vault.store.loadRecords("clips", source.id);
	expect(records).toMatchObject([{ documentId, quote: QUOTE, locator: "p. 2" }]);
});

test("a clip into an empty paragraph leaves the cursor below the quotation", async () => {
	const { clipQuote, controller } = await createSourceProject();
	await clipQuote();

	await clipQuote("No delay is a waiver.");

	const { body, selection } = await controller.readState();
	expect(Selection.near(body.resolve(selection.to), -1).$to.parent).toBe(body.lastChild);
});

test("a citation finds its passage, also after its locator is edited", async () => {
	const app = await createCitedProject();
	const selected = await loadSelectedCitation(app.vault, app.controller);
	await app.clipQuote("No delay is a waiver.");

	await setCitationLocator(app.controller, selected, "cl. 9.2");
	app.controller.selection.setValue({ from: app.position, to: app.position + 1 });

	expect(await findSelectedRange(app)).toEqual({
		segmentIndex: 1,
		offset: 4,
		length: QUOTE.length,
	});
});

test("setCitationLocator follows a citation that an edit has moved", async () => {
	const app = await createCitedProject();
	const selected = await loadSelectedCitation(app.vault, app.controller);
	await app.clipQuote("No delay is a waiver.");
	await insertText(app, 1, "Synced. ");

	await setCitationLocator(app.controller, selected, "cl. 9.2");

	expect(await listCitations(app)).toMatchObject([{ locator: "cl. 9.2" }, { locator: "p. 2" }]);
});

test("setCitationLocator rejects for a citation that an edit has deleted", async () => {
	const { vault, controller } = await createCitedProject();
	const selected = await loadSelectedCitation(vault, controller);
	await deleteSelectedNode(controller, "citation");

	await expect(setCitationLocator(controller, selected, "cl. 9.2")).rejects.toMatchObject({
		code: "recordNotFound",
	});
});

test("a citation whose quotation was reworded finds its page", async () => {
	const app = await createCitedProject();

	await insertText(app, app.position, " or so");
	app.controller.selection.setValue({ from: app.position + 6, to: app.position + 7 });

	expect(await findSelectedRange(app)).toEqual({ segmentIndex: 1, offset: 0, length: 0 });
});

test("a citation returns with a restored Version", async () => {
	const app = await createCitedProject();
	const expectedCitations = await listCitations(app);
	const { versionId } = await app.controller.commitVersion();
	await deleteSelectedNode(app.controller, "citation");
	expect(await listCitations(app)).toEqual([]);

	await restoreVersion(app.vault, versionId);

	expect(await listCitations(app)).toEqual(expectedCitations);
});

test("a citation is exported, also after its source is deleted", async () => {
	const { vault, device, controller, source } = await createCitedProject();
	serveTextExportPage(vault.converter);
	await deleteSource(vault, source.id);

	await exportPlainFile(
		vault,
		await loadDocumentItem(vault, controller),
		{ formatName: "markdown", paperSize: "A4", includesConfidentialCitations: false },
		new AbortController().signal,
	);

	expect(decodeUtf8(device.receiveFile.mock.lastCall[0].bytes)).toContain("Supply agreement, p. 2");
});

test("a citation survives an AI rewrite that omits it", async () => {
	const app = await createCitedProject();
	mockReplies(app, ["The plan.", "The draft.", "The critique.", "The dates cannot move."]);
	app.controller.selection.setValue({ from: app.position - 1, to: app.position - 1 });
	const { branch } = await loadBranch(app.vault, await startTestBranch(app));

	await adoptBranch(app.vault, branch);

	expect(await loadDocumentText(app.vault, app.documentId)).toContain("The dates cannot move.");
	expect(await listCitations(app)).toMatchObject([{ sourceId: app.source.id, locator: "p. 2" }]);
});

test("clipSelectionToNote saves exactly the selected text", async () => {
	const { vault, controller } = await createTestProject({ text: "One two.\nThree four." });
	controller.selection.setValue({ from: 5, to: 16 });

	const sourceId = await clipSelectionToNote(vault, controller);

	const { segments } = await vault.store.loadContent("sources", sourceId);
	expect(segments).toEqual([{ locator: "", text: "two.\nThree" }]);
});
