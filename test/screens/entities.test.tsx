import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { createEntity } from "@/src/actions/entities";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { updateRecord } from "@/src/stores/changes";
import { PAGE_SIZE } from "@/src/stores/record-store";
import { buildEntity } from "../entities/entity-fixture";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { PASSPHRASE } from "../support/test-device";
import { createTestProject, restartAndUnlock } from "../support/test-vault";

async function renderKnowledgeTab(projectFields = {}) {
	const app = await createTestProject(projectFields);
	const values = buildEntity("Harlow Mills", { fields: { counsel: "Reyes & Whitlock" } });
	const entityId = await createEntity(app.vault, app.projectId, values);
	await renderUnlockedApp(app, "/knowledge");
	return { ...app, entityId };
}

function stallDecryption({ cryptography }, recordId) {
	const { decryptBytes } = cryptography;
	cryptography.decryptBytes = (key, ciphertext, associatedData) =>
		decodeUtf8(associatedData).includes(recordId)
			? new Promise(() => undefined)
			: decryptBytes(key, ciphertext, associatedData);
}

test("a long list shows its first rows before its other entities are decrypted", async () => {
	const app = await createTestProject();
	const lastId = await createEntity(app.vault, app.projectId, buildEntity("Zimmer"));
	for (let index = 0; index < PAGE_SIZE; index++)
		await createEntity(app.vault, app.projectId, buildEntity(`Party ${100 + index}`));
	stallDecryption(await renderUnlockedApp(app), lastId);

	await fireEventAsync.press(await screen.findByRole("tab", { name: "Knowledge" }));

	expect(await screen.findByText("Party 100")).toBeOnTheScreen();
});

test("a change of type keeps the hidden fields and the protection", async () => {
	const { device, entityId } = await renderKnowledgeTab();
	await pressButton(/Harlow Mills/);

	await pressButton("Party");
	await fireEventAsync.press(await screen.findByRole("radio", { name: "Issue" }));
	await pressButton("Done");

	await screen.findByText("Issues");
	const { vault } = await restartAndUnlock(device);
	expect(await vault.store.loadRecord("entities", entityId)).toMatchObject({
		protected: true,
		fields: { counsel: "Reyes & Whitlock" },
	});
});

test("a lock keeps the text typed in the form", async () => {
	const { device } = await renderKnowledgeTab();
	await pressButton(/Harlow Mills/);
	await fillField("Role", "Claimant");

	await device.clock.advanceTime(6 * 60_000);
	await fillField("Passphrase", PASSPHRASE);
	await pressButton("Unlock");

	expect(await screen.findByDisplayValue("Claimant")).toBeOnTheScreen();
});

test("a restored draft keeps an alias that was added after its form opened", async () => {
	const { device, entityId } = await renderKnowledgeTab();
	await pressButton(/Harlow Mills/);
	await fillField("Role", "Claimant");
	await device.clock.advanceTime(6 * 60_000);
	await screen.findByLabelText("Passphrase");
	await screen.unmountAsync();
	const app = await restartAndUnlock(device);
	await app.vault.store.commitChanges([updateRecord("entities", entityId, { aliases: ["HM"] })]);

	await renderUnlockedApp(app, "/knowledge");
	await pressButton(/Harlow Mills/);

	await screen.findByDisplayValue("Claimant");
	expect(screen.getByText("HM")).toBeOnTheScreen();
});

test("an entry cannot be saved without a name", async () => {
	await renderKnowledgeTab();
	await pressButton(/Harlow Mills/);

	await fillField("Name", " ");
	await pressButton("Done");

	expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

test("an entry of another register is listed only on request", async () => {
	await renderKnowledgeTab({ register: "fiction" });
	await screen.findByText(/Protected names are still screened/);
	expect(screen.queryByText("Harlow Mills")).not.toBeOnTheScreen();

	await pressButton(/Show/);

	expect(await screen.findByText("Harlow Mills")).toBeOnTheScreen();
});

test("the names banner is above the rows before its scan has ended", async () => {
	const app = await createTestProject();
	await createEntity(app.vault, app.projectId, buildEntity("Harlow Mills"));
	stallDecryption(await renderUnlockedApp(app), app.documentId);

	await fireEventAsync.press(await screen.findByRole("tab", { name: "Knowledge" }));
	await screen.findByText("Harlow Mills");

	expect(screen.getByText("Looking for names…")).toBeOnTheScreen();
});

test("the names banner stays when its scan finds nothing", async () => {
	await renderKnowledgeTab();

	expect(await screen.findByText("No new names found in your draft")).toBeOnTheScreen();
});

test("one tap adds and protects a name from the draft", async () => {
	await renderKnowledgeTab({ text: "I telephoned Tomáš Dvořák at noon." });
	await pressButton(/not listed yet/);

	await pressButton("Add and protect Tomáš Dvořák");
	await pressButton("Back");

	expect(await screen.findByRole("button", { name: /^Tomáš Dvořák/ })).toHaveTextContent(
		/Protected/,
	);
});

test("going back from a new entry offers to save it", async () => {
	await renderKnowledgeTab();
	await pressButton("New entry");
	await pressButton("Party");
	await fillField("Name", "Kestrel Freight");

	await pressButton("Back");
	await pressButton("Save");

	expect(await screen.findByRole("button", { name: /Kestrel Freight/ })).toHaveTextContent(
		/Protected/,
	);
});
