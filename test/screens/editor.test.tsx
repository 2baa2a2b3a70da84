import { screen } from "expo-router/testing-library";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { createBody, createFootnote, createParagraph } from "../support/body-nodes";
import { pressButton, renderUnlockedApp } from "../support/render-app";
import { createTestProject, restartAndUnlock } from "../support/test-vault";

test("an unreadable document can be recovered as a new one", async () => {
	const project = await createTestProject({ text: "Kept words" });
	await project.controller.commitVersion();
	await project.services.database.runTransaction([
		{
			sql: "UPDATE contents SET ciphertext = zeroblob(64) WHERE id = ?",
			params: [project.documentId],
		},
	]);
	await renderUnlockedApp(project, `/documents/${project.documentId}`);

	await pressButton("Recover as a new document");

	expect(await screen.findByText("Untitled (recovered)")).toBeOnTheScreen();
});

test("the chosen text size is stored", async () => {
	const project = await createTestProject();
	const { preferences } = await renderUnlockedApp(project, `/documents/${project.documentId}`);

	for (const label of ["More", "Text size", "Larger text"]) await pressButton(label);

	expect(await preferences.readPreference("textSize")).toBe("19");
});

test("a footnote's draft replaces the same footnote after another one has taken its position", async () => {
	const insertedParagraph = createParagraph("Other", createFootnote("Kept"));
	const project = await createTestProject({
		body: createBody(createParagraph("First", createFootnote("Old"))),
	});
	const { controller, device, documentId, vault } = project;
	controller.revealRange({ from: 6, to: 7 });
	const draft = { runs: [{ text: "Edited", marks: [] }], anchor: controller.getSelectionAnchor() };
	vault.formDrafts.registerForm({
		ownerId: documentId,
		formName: "footnote",
		getUnsavedValues: () => draft,
	});
	await controller.applyChange((transform) => transform.insert(0, insertedParagraph));
	await renderUnlockedApp(project, `/documents/${documentId}`);

	await pressButton("Save");

	const { store } = (await restartAndUnlock(device)).vault;
	expect((await loadDocumentBody(store, documentId)).toJSON()).toEqual(
		createBody(insertedParagraph, createParagraph("First", createFootnote("Edited"))).toJSON(),
	);
});
