import { createDocument } from "@/src/actions/documents";
import { createProject, deleteProject, openProject, updateProject } from "@/src/actions/projects";
import { corruptContent, listStoredIds } from "../support/stored-rows";
import {
	addTestProject,
	createTestProject,
	createTestVault,
	loadDocumentText,
	restartAndUnlock,
} from "../support/test-vault";

test("a new project has a blank document after a restart", async () => {
	const { device, documentId } = await createTestProject();

	const { vault } = await restartAndUnlock(device);

	expect(await loadDocumentText(vault, documentId)).toBe("");
});

test.each([
	["   ", "Give the project a name."],
	["x".repeat(121), "Use 120 characters or fewer."],
])("createProject refuses invalid name %#", async (name, expectedMessage) => {
	const { vault } = await createTestVault();

	await expect(
		createProject(vault, { name, register: "legal", privileged: false }),
	).rejects.toThrow(expectedMessage);
});

test("updateProject never turns privileged off", async () => {
	const { vault, projectId } = await createTestProject({ privileged: true });

	await updateProject(vault, projectId, { privileged: false });

	expect(vault.store.getRecord("projects", projectId).privileged).toBe(true);
});

test("deleteProject removes the project's rows and no others", async () => {
	const { vault } = await createTestProject();
	const expectedIds = await listStoredIds(vault);
	const { projectId, controller } = await addTestProject(vault, { text: "Draft" });
	await controller.commitVersion();

	await deleteProject(vault, projectId);

	expect(await listStoredIds(vault)).toEqual(expectedIds);
});

test("deleteProject removes the project's blobs and no others", async () => {
	const { vault, services, projectId, documentId } = await createTestProject();
	const other = await addTestProject(vault);
	await services.files.appendToBlob(documentId, Uint8Array.of(1));
	await services.files.appendToBlob(other.documentId, Uint8Array.of(2));

	await deleteProject(vault, projectId);

	expect(await services.files.listBlobIds()).toEqual([other.documentId]);
});

test("deleteProject purges the deleted pages", async () => {
	const { vault, services, projectId } = await createTestProject();
	const purgeDeletedPages = jest.spyOn(services.database, "purgeDeletedPages");

	await deleteProject(vault, projectId);

	expect(purgeDeletedPages).toHaveBeenCalled();
});

test("openProject opens the document last edited", async () => {
	const { vault, projectId } = await createTestProject();
	const expectedId = await createDocument(vault, projectId, "Second");
	await createDocument(vault, projectId, "Third");
	const controller = await vault.documents.openDocument(expectedId);
	await controller.applyChange((transform) => transform.split(1));

	expect(await openProject(vault, projectId)).toBe(expectedId);
});

test("openProject opens another document if the one last edited is corrupt", async () => {
	const app = await createTestProject();
	await corruptContent(app.vault, await createDocument(app.vault, app.projectId, "Second"));
	const { vault } = await restartAndUnlock(app.device);

	expect(await openProject(vault, app.projectId)).toBe(app.documentId);
});

test("openProject adds a document beside the only one if that is corrupt", async () => {
	const app = await createTestProject();
	await corruptContent(app.vault, app.documentId);
	const { vault } = await restartAndUnlock(app.device);

	const openedId = await openProject(vault, app.projectId);

	expect(await vault.store.listRecordIds("documents", app.projectId)).toEqual([
		app.documentId,
		openedId,
	]);
});
