import { screen } from "expo-router/testing-library";
import { pressButton, renderUnlockedApp } from "../support/render-app";
import { createTestProject } from "../support/test-vault";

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
