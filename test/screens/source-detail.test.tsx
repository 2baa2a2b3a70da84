import { fireEventAsync } from "@testing-library/react-native";
import { screen, waitFor } from "expo-router/testing-library";
import { createDocument } from "@/src/actions/documents";
import { deleteSource, updateSourceDetails } from "@/src/actions/sources";
import { createSourceProject } from "../actions/clips-fixture";
import {
	fillField,
	pressButton,
	renderAppWithVault,
	renderUnlockedApp,
} from "../support/render-app";

const DOCUMENT_COUNT = 40;

async function openDocumentPicker() {
	const app = await createSourceProject();
	for (let number = 1; number <= DOCUMENT_COUNT; number++)
		await createDocument(app.vault, app.projectId, `Letter ${number}`);
	await renderUnlockedApp(app, `/sources/${app.source.id}?segmentIndex=0&offset=0&length=7`);
	await pressButton(/^Into /);
}

test("a failed source shows its next step", async () => {
	const error = { code: "pdfPasswordRequired", params: {} };
	const app = await createSourceProject({ state: "failed", error });

	await renderUnlockedApp(app, `/sources/${app.source.id}`);

	expect(await screen.findByRole("button", { name: "Enter password" })).toBeOnTheScreen();
});

test("edited details are not discarded without a question", async () => {
	const app = await createSourceProject();
	await renderUnlockedApp(app, `/sources/${app.source.id}`);
	for (const label of ["More", "Edit details"]) await pressButton(label);
	await fillField("Author", "Ostrava Turbines");

	await pressButton("Cancel");

	expect(await screen.findByText("Discard your changes to these details?")).toBeOnTheScreen();
});

test("saving details keeps a field that changed while the form was open", async () => {
	const app = await createSourceProject();
	const vault = await renderAppWithVault(app, `/sources/${app.source.id}`);
	for (const label of ["More", "Edit details"]) await pressButton(label);
	await fillField("Author", "Ostrava Turbines");
	await updateSourceDetails(vault, app.source.id, { reference: "Exhibit 3" });

	await pressButton("Save");

	await waitFor(() =>
		expect(vault.store.getRecord("sources", app.source.id)).toMatchObject({
			author: "Ostrava Turbines",
			reference: "Exhibit 3",
		}),
	);
});

test("the original of a deleted source offers the way back", async () => {
	const app = await createSourceProject();
	await deleteSource(app.vault, app.source.id);

	await renderUnlockedApp(app, `/sources/${app.source.id}/original`);

	expect(await screen.findByRole("button", { name: "Go back" })).toBeOnTheScreen();
});

test("Delete is disabled until the documents that cite the source are known", async () => {
	const app = await createSourceProject();
	const { cryptography } = await renderUnlockedApp(app, `/sources/${app.source.id}`);
	await pressButton("More");
	jest.spyOn(cryptography, "decryptBytes").mockReturnValue(new Promise(() => undefined));

	await pressButton("Delete");

	await screen.findByText("Checking which documents cite it…");
	expect(screen.getByRole("button", { name: "Delete", disabled: true })).toBeOnTheScreen();
});

test("the document picker renders only part of a long list", async () => {
	await openDocumentPicker();

	const rows = await screen.findAllByRole("radio", { name: /^Letter/ });

	expect(rows.length).toBeLessThan(DOCUMENT_COUNT / 2);
});

test("a document found by its title becomes the clip's destination", async () => {
	await openDocumentPicker();
	await fillField("Find a document", "letter 39");

	await fireEventAsync.press(await screen.findByRole("radio", { name: "Letter 39" }));

	expect(await screen.findByText("Into “Letter 39")).toBeOnTheScreen();
});
