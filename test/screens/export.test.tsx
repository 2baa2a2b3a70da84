import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { insertEntity, insertSource } from "../support/research-records";
import { PASSPHRASE } from "../support/test-device";
import { createTestProject } from "../support/test-vault";

async function openExportSheet() {
	const app = await createTestProject();
	const note = await insertSource(app, "Call", ["The date was binding."], { kind: "note" });
	await renderUnlockedApp(app, `/sources/${note.id}`);
	for (const label of ["More", "Export"]) await pressButton(label);
}

/** The test device's WebView never answers, so the export does not finish. */
async function startWordExport() {
	await openExportSheet();
	for (const name of ["Word", "A4"])
		await fireEventAsync.press(await screen.findByRole("radio", { name }));
	await screen.findByText(/No protected names/);
	await pressButton("Share Word file");
	await screen.findByText("Writing the file…");
}

test("the format cannot be changed during an export", async () => {
	await startWordExport();

	expect(screen.queryByRole("radio", { name: "PDF" })).not.toBeOnTheScreen();
});

test("cancelling an export returns to the chosen options", async () => {
	await startWordExport();

	await pressButton("Cancel");

	expect(await screen.findByRole("radio", { name: "A4" })).toBeChecked();
});

test("a cancelled export is not shown as an error", async () => {
	await startWordExport();

	await pressButton("Cancel");
	await screen.findByRole("button", { name: "Share Word file" });

	expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("a refused archive password stays in its field", async () => {
	await openExportSheet();
	for (const label of ["Archive password", "Type it again"]) await fillField(label, PASSPHRASE);

	await pressButton("Encrypt and share");
	await screen.findByRole("alert");

	expect(screen.getByLabelText("Archive password")).toHaveDisplayValue(PASSPHRASE);
});

test("renaming a document checks its new title for protected names", async () => {
	const app = await createTestProject();
	await insertEntity(app, "Dana Okafor", { protected: true });
	await renderUnlockedApp(app, `/documents/${app.documentId}`);
	for (const label of ["More", "Export"]) await pressButton(label);
	await fireEventAsync.press(await screen.findByRole("radio", { name: "Word" }));
	await screen.findByText(/No protected names/);

	await pressButton("Rename");
	await fillField("Title", "Call with Dana Okafor");
	await fireEventAsync(screen.getByLabelText("Title"), "submitEditing");

	expect(await screen.findByText(/It mentions 1 protected name/)).toBeOnTheScreen();
});
