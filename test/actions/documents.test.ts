import { DELETION_DELAY_MS } from "@/src/actions/document-deletion-job";
import {
	createDocument,
	deleteDocument,
	duplicateDocument,
	getOrderedDocuments,
	listDocumentIds,
	moveDocument,
	undoDocumentDeletion,
} from "@/src/actions/documents";
import { listStoredIds } from "../support/stored-rows";
import { createTestProject, loadDocumentText, restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

/** Creates a project with the documents "Untitled", "B" and "C". */
async function createThreeDocuments() {
	const app = await createTestProject({ text: "First draft" });
	const { vault, projectId, documentId } = app;
	const ids = [
		documentId,
		await createDocument(vault, projectId, "B"),
		await createDocument(vault, projectId, "C"),
	];
	const getTitles = () => getOrderedDocuments(vault.store, projectId).map(({ title }) => title);
	return { ...app, ids, getTitles };
}

function waitUntilJobEnds({ vault, session, device }, documentId) {
	return waitUntil(() => {
		session.recordActivity();
		device.clock.advanceTime(DELETION_DELAY_MS);
		return vault.store.getRecords("jobs", documentId).length === 0;
	});
}

async function crashDuringDeletion({ vault, device }, documentId, expectedRunCount) {
	await waitUntil(
		() => vault.store.getRecords("jobs", documentId)[0].unfinishedRunCount === expectedRunCount,
	);
	return restartAndUnlock(device);
}

test("listDocumentIds decrypts nothing", async () => {
	const { device, projectId, ids } = await createThreeDocuments();
	const { vault, services } = await restartAndUnlock(device);
	const decryptBytes = jest.spyOn(services.cryptography, "decryptBytes");

	expect(await listDocumentIds(vault.store, projectId)).toEqual(ids);
	expect(decryptBytes).not.toHaveBeenCalled();
});

test("duplicateDocument inserts the copy after the original", async () => {
	const { vault, documentId, getTitles } = await createThreeDocuments();

	await duplicateDocument(vault, documentId);

	expect(getTitles()).toEqual(["Untitled", "Untitled (copy)", "B", "C"]);
});

test("duplicateDocument copies the body", async () => {
	const { vault, documentId } = await createThreeDocuments();

	const copyId = await duplicateDocument(vault, documentId);

	expect(await loadDocumentText(vault, copyId)).toBe("First draft");
});

test("duplicateDocument shortens a title of the maximum length", async () => {
	const { vault, projectId } = await createTestProject();

	const copyId = await duplicateDocument(
		vault,
		await createDocument(vault, projectId, "😀".repeat(60)),
	);

	expect(vault.store.getRecord("documents", copyId).title).toBe(`${"😀".repeat(56)} (copy)`);
});

test.each([
	[0, 2, ["B", "C", "Untitled"]],
	[2, 0, ["C", "Untitled", "B"]],
	[0, 1, ["B", "Untitled", "C"]],
	[1, 1, ["Untitled", "B", "C"]],
])("moveDocument moves index %i to index %i", async (index, targetIndex, expectedTitles) => {
	const { vault, ids, getTitles } = await createThreeDocuments();

	await moveDocument(vault, ids[index], ids[targetIndex]);

	expect(getTitles()).toEqual(expectedTitles);
});

test("deleteDocument hides the document at once", async () => {
	const { vault, ids, getTitles } = await createThreeDocuments();

	await deleteDocument(vault, ids[1]);

	expect(getTitles()).toEqual(["Untitled", "C"]);
});

test("deleting the document last edited makes its successor the one to open", async () => {
	const { vault, projectId, ids } = await createThreeDocuments();

	await deleteDocument(vault, ids[2]);

	expect(vault.store.getRecord("projects", projectId).lastEditedDocumentId).toBe(ids[1]);
});

test("deleting the only document leaves a blank one", async () => {
	const { vault, projectId, documentId } = await createTestProject({ text: "Draft" });

	const successorId = await deleteDocument(vault, documentId);

	expect(await listDocumentIds(vault.store, projectId)).toEqual([successorId]);
	expect(await loadDocumentText(vault, successorId)).toBe("");
});

test("undoDocumentDeletion keeps the document and its descendants beyond the delay", async () => {
	const { vault, device, controller, documentId, getTitles } = await createThreeDocuments();
	await controller.flushEdits();
	const expectedIds = await listStoredIds(vault);
	await deleteDocument(vault, documentId);

	await undoDocumentDeletion(vault, documentId);
	device.clock.advanceTime(DELETION_DELAY_MS);
	await vault.jobs.waitUntilIdle();

	expect(getTitles()).toEqual(["Untitled", "B", "C"]);
	expect(await listStoredIds(vault)).toEqual(expectedIds);
});

test("undoDocumentDeletion rejects after the deletion has completed", async () => {
	const app = await createThreeDocuments();
	await deleteDocument(app.vault, app.documentId);
	await waitUntilJobEnds(app, app.documentId);

	await expect(undoDocumentDeletion(app.vault, app.documentId)).rejects.toMatchObject({
		code: "recordNotFound",
	});
});

test.each([
	["the delay", async (app) => app],
	["a lock", (app) => app.session.lockVault().then(() => restartAndUnlock(app.device))],
	["a crash", (app) => crashDuringDeletion(app, app.documentId, 1)],
	[
		"two crashes",
		async (app) =>
			crashDuringDeletion(await crashDuringDeletion(app, app.documentId, 1), app.documentId, 2),
	],
])("a deletion removes the document and its history after %s", async (_name, interruptApp) => {
	const app = await createThreeDocuments();
	const { versionId } = await app.controller.commitVersion();
	await deleteDocument(app.vault, app.documentId);

	const resumedApp = await interruptApp(app);
	await waitUntilJobEnds(resumedApp, app.documentId);

	const storedIds = await listStoredIds(resumedApp.vault);
	expect(storedIds).not.toContain(app.documentId);
	expect(storedIds).not.toContain(versionId);
});
