import { screen } from "expo-router/testing-library";
import { deleteSource } from "@/src/actions/sources";
import { createSourceProject } from "../actions/clips-fixture";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";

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

test("the original of a deleted source offers the way back", async () => {
	const app = await createSourceProject();
	await deleteSource(app.vault, app.source.id);

	await renderUnlockedApp(app, `/sources/${app.source.id}/original`);

	expect(await screen.findByRole("button", { name: "Go back" })).toBeOnTheScreen();
});
