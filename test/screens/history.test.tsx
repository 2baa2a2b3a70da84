import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { createSnapshot } from "@/src/actions/versions";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { corruptCiphertext } from "../support/test-records";
import { createSyncedPair, syncInOrder } from "../support/test-sync";
import { createTestProject } from "../support/test-vault";
import { addVersion } from "../support/version-fixtures";

const DAY_MS = 86_400_000;

function renderHistory(app) {
	return renderUnlockedApp(app, `/documents/${app.documentId}/history`);
}

async function selectOption(name) {
	await fireEventAsync.press(await screen.findByRole("radio", { name }));
}

test("the timeline has one heading for each day, newest first", async () => {
	const app = await createTestProject();
	await addVersion(app, "One");
	app.device.clock.setTime(app.device.clock.getTime() + DAY_MS);
	await addVersion(app, "Two");
	await addVersion(app, "Three");

	await renderHistory(app);

	await screen.findByText("Yesterday");
	const headings = screen.getAllByText(/^(Today|Yesterday)$/);
	expect(headings.map(({ props }) => props.children)).toEqual(["Today", "Yesterday"]);
});

test("another device's newer Version is listed first, also from a later page", async () => {
	const { phone, tablet, documentId } = await createSyncedPair();
	for (let index = 0; index < 40; index += 1)
		await createSnapshot(phone.vault, documentId, "Older");
	tablet.device.clock.setTime(tablet.device.clock.getTime() + 60_000);
	await createSnapshot(tablet.vault, documentId, "Newer");
	await syncInOrder(tablet, phone);

	await renderHistory(phone);

	await screen.findByText("Newer");
	expect(screen.getAllByText(/^(Newer|Older)$/)[0]).toHaveTextContent("Newer");
});

test("a filter loads pages until it finds a row", async () => {
	const app = await createTestProject();
	await addVersion(app, "Draft", { kind: "snapshot", label: "Before review" });
	for (let index = 0; index < 70; index += 1) await addVersion(app, `Draft ${index}`);
	await renderHistory(app);

	await selectOption("Snapshots");

	expect(await screen.findByText("Before review")).toBeOnTheScreen();
});

test("saving a snapshot plays a light haptic", async () => {
	const app = await createTestProject({ text: "Draft" });
	await renderHistory(app);

	await pressButton("New snapshot");
	await fillField("Name (optional)", "Filed");
	await pressButton("Save");

	await screen.findByText("Snapshot saved");
	expect(app.device.systemUi.playHaptic).toHaveBeenCalledWith("light");
});

test("the timeline reports an unreadable Version", async () => {
	const app = await createTestProject();
	await corruptCiphertext(app.services.database, "records", await addVersion(app, "One"));

	await renderHistory(app);

	expect(await screen.findByText(/1 damaged item could not be read/)).toBeOnTheScreen();
});

test("a Version with unreadable content shows an error", async () => {
	const app = await createTestProject();
	const versionId = await addVersion(app, "One");
	await corruptCiphertext(app.services.database, "contents", versionId);

	await renderUnlockedApp(app, `/versions/${versionId}`);

	expect(await screen.findByText("This version cannot be opened")).toBeOnTheScreen();
});

test("collapsed paragraphs of a comparison expand when pressed", async () => {
	const app = await createTestProject();
	const versionId = await addVersion(app, "Opening\nFacts\nLaw\nOld ending");
	await addVersion(app, "Opening\nFacts\nLaw\nNew ending");
	await renderUnlockedApp(app, `/versions/${versionId}`);
	await selectOption("Changes since");

	await pressButton("2 unchanged paragraphs");

	expect(await screen.findByText("Opening")).toBeOnTheScreen();
});
