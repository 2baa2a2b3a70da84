import { fireEventAsync } from "@testing-library/react-native";
import { screen, waitFor } from "expo-router/testing-library";
import { SAMPLE_UTTERANCES } from "@/dev/fakes/speech-recognition";
import { createEntity } from "@/src/actions/entities";
import { buildEntity } from "../entities/entity-fixture";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import { PASSPHRASE } from "../support/test-device";
import { createTestProject } from "../support/test-vault";
import { trackOpenController } from "./open-controller";

const UTTERANCE_DURATION_MS = 3_000;
const AUTO_LOCK_MS = 5 * 60_000;

async function openEditor() {
	const project = await createTestProject();
	const services = await renderUnlockedApp(project, `/documents/${project.documentId}`);
	return {
		...project.device,
		recognizeSpeech: jest.spyOn(services.speechRecognition, "recognizeSpeech"),
	};
}

async function dictateUtterance(clock, buttonName = "Dictate") {
	await pressButton(buttonName);
	await screen.findByText("Listening");
	clock.advanceTime(UTTERANCE_DURATION_MS);
	await screen.findByDisplayValue(SAMPLE_UTTERANCES[0]);
}

async function triggerAutoLock(clock) {
	clock.setTime(clock.getTime() + AUTO_LOCK_MS);
	clock.advanceTime(0);
	await screen.findByText("Welcome back");
}

async function unlockVault() {
	await fillField("Passphrase", PASSPHRASE);
	await pressButton("Unlock");
}

test("Cancel asks before it discards text", async () => {
	const { clock } = await openEditor();
	await dictateUtterance(clock);

	await pressButton("Cancel");
	expect(screen.getByDisplayValue(SAMPLE_UTTERANCES[0])).toBeOnTheScreen();
	await pressButton("Discard");

	await waitFor(() => expect(screen.queryByLabelText("Dictated text")).not.toBeOnTheScreen());
});

test("a lock stops speech recognition", async () => {
	const { clock, recognizeSpeech } = await openEditor();
	await dictateUtterance(clock);

	await triggerAutoLock(clock);

	expect(recognizeSpeech.mock.lastCall[2].aborted).toBe(true);
});

test("after a lock the panel returns paused with its text", async () => {
	const { clock } = await openEditor();
	await dictateUtterance(clock);

	await triggerAutoLock(clock);
	await unlockVault();

	expect(await screen.findByDisplayValue(SAMPLE_UTTERANCES[0])).toBeOnTheScreen();
	expect(screen.getByText("Paused")).toBeOnTheScreen();
});

test("a field's dictation returns after a lock", async () => {
	const project = await createTestProject();
	await renderUnlockedApp(project);
	await dictateUtterance(project.device.clock, "Dictate: Search everything");

	await triggerAutoLock(project.device.clock);
	await unlockVault();

	expect(await screen.findByLabelText("Dictated text")).toHaveDisplayValue(SAMPLE_UTTERANCES[0]);
});

test("after a lock, dictation replaces the text that was selected in the editor", async () => {
	const project = await createTestProject({ text: "One. Old. Three." });
	const getController = trackOpenController();
	await renderUnlockedApp(project, `/documents/${project.documentId}`);
	await screen.findByRole("button", { name: "Dictate" });
	(await getController()).revealRange({ from: 6, to: 10 });
	await dictateUtterance(project.device.clock);
	await triggerAutoLock(project.device.clock);
	await unlockVault();

	await pressButton("Done");

	await waitFor(async () => {
		const { body } = await (await getController()).readState();
		expect(body.textContent).toBe(`One. ${SAMPLE_UTTERANCES[0]} Three.`);
	});
});

test("after a lock, dictation replaces the text that was selected in a field", async () => {
	const project = await createTestProject();
	const entityId = await createEntity(project.vault, project.projectId, buildEntity("Dana Okafor"));
	await renderUnlockedApp(project, `/entities/${entityId}`);
	const field = await screen.findByDisplayValue("Dana Okafor");
	await fireEventAsync(field, "selectionChange", {
		nativeEvent: { selection: { start: 0, end: 4 } },
	});
	await dictateUtterance(project.device.clock, "Dictate: Name");
	await triggerAutoLock(project.device.clock);
	await unlockVault();
	await fillField("Dictated text", "Ada");

	// The entity form has a Done button too, under the sheet.
	await fireEventAsync.press(screen.getAllByRole("button", { name: "Done" }).at(-1));

	expect(await screen.findByDisplayValue("Ada Okafor")).toBeOnTheScreen();
});

test("speaking postpones auto-lock", async () => {
	const { clock } = await openEditor();
	clock.advanceTime(AUTO_LOCK_MS - 1_000);

	await dictateUtterance(clock);

	expect(screen.getByText("Listening")).toBeOnTheScreen();
});

test("leaving the app pauses dictation", async () => {
	const { clock, isAppActive } = await openEditor();
	await dictateUtterance(clock);

	isAppActive.setValue(false);

	expect(await screen.findByText("Paused")).toBeOnTheScreen();
});

test("a denied microphone links to the system settings", async () => {
	const { conditions, systemUi } = await openEditor();
	conditions.setActive("permissionDenied", true);

	await pressButton("Dictate");
	await pressButton("Open settings");

	expect(systemUi.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
	["/settings/passphrase", "Current passphrase"],
	["/settings/search-service", "Search service address"],
])("%s offers no dictation", async (url, label) => {
	await renderUnlockedApp(await createTestProject(), url);

	await screen.findByLabelText(label);

	expect(screen.queryByRole("button", { name: /Dictate/ })).not.toBeOnTheScreen();
});

test("neither archive password field offers dictation", async () => {
	await openEditor();
	for (const label of ["More", "Export"]) await pressButton(label);

	await screen.findByLabelText("Type it again");

	expect(screen.queryByRole("button", { name: /Dictate: / })).not.toBeOnTheScreen();
});

test("a downloaded language becomes the chosen one", async () => {
	await renderUnlockedApp(await createTestProject(), "/settings/speech-language");

	await pressButton("French (France)");

	expect(await screen.findByRole("radio", { name: "French (France)" })).toBeChecked();
});
