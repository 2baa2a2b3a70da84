import { screen } from "expo-router/testing-library";
import { createParagraphBody } from "../support/body-nodes";
import { pressButton, renderUnlockedApp } from "../support/render-app";
import { createCitationNode, insertSource } from "../support/research-records";
import { createTestProject } from "../support/test-vault";
import { addVersion } from "../support/version-fixtures";

test("a project without sources is told to add some", async () => {
	const app = await createTestProject({ text: "It cost £900." });

	await renderUnlockedApp(app, `/documents/${app.documentId}/checks`);

	expect(await screen.findByText("No sources yet")).toBeOnTheScreen();
});

test("a figure that was found opens its source", async () => {
	const app = await createTestProject({ text: "£900 or £950" });
	await insertSource(app, "Invoice", ["Total: £900"]);
	await renderUnlockedApp(app, `/documents/${app.documentId}/checks`);
	await screen.findByText("1 of 2 found");

	await pressButton(/Figure found in your sources/);

	expect(await screen.findByRole("heading", { name: "Invoice" })).toBeOnTheScreen();
});

test("an extracted clip opens its source", async () => {
	const app = await createTestProject();
	const source = await insertSource(app, "Invoice", ["Total: £900"]);
	await addVersion(app, createParagraphBody("Paid.", createCitationNode(source, "p. 1")));
	await renderUnlockedApp(app, `/documents/${app.documentId}/extraction`);

	await pressButton(/Invoice/);

	expect(await screen.findByRole("heading", { name: "Invoice" })).toBeOnTheScreen();
});
