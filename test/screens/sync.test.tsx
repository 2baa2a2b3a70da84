import { fireEventAsync } from "@testing-library/react-native";
import { screen, waitFor } from "expo-router/testing-library";
import { createMemoryDisk } from "@/dev/fakes/disk";
import { enableSync, joinVault, syncVault } from "@/src/actions/sync";
import { changePassphrase } from "@/src/actions/vault";
import { UNLOCK_DELAY_MS } from "@/src/sync/sync-triggers";
import { fillField, pressButton, renderApp, renderUnlockedApp } from "../support/render-app";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import { addTestProject, createTestVault, launchApp } from "../support/test-vault";

const NEW_PASSPHRASE = "lantern orchid gravel";

async function createSyncedProject() {
	const syncProvider = { disk: createMemoryDisk() };
	const app = await createTestVault({ device: createTestDevice({ syncProvider }) });
	const project = await addTestProject(app.vault, { text: "First draft" });
	const directory = await app.services.syncDirectory.pickDirectory();
	await enableSync(app.vault, directory, PASSPHRASE);
	await syncVault(app.vault);
	return { ...app, ...project, directory, syncProvider };
}

async function joinOnOtherDevice({ directory, syncProvider }) {
	const { session } = await launchApp(createTestDevice({ syncProvider }));
	const vault = await joinVault(session, directory, PASSPHRASE);
	await syncVault(vault);
	return vault;
}

async function renderSyncingApp(app, initialUrl = "/") {
	await renderUnlockedApp(app, initialUrl);
	app.device.clock.advanceTime(UNLOCK_DELAY_MS);
}

async function submitMerge(currentPassphrase, otherPassphrase) {
	const { syncProvider } = await createSyncedProject();
	const app = await createTestVault({ device: createTestDevice({ syncProvider }) });
	await renderUnlockedApp(app, "/settings/sync");
	await pressButton("Choose a folder");
	await fillField("This device’s passphrase", currentPassphrase);
	await fillField("Other vault’s passphrase", otherPassphrase);
	await pressButton("Merge");
}

async function pickJoinDirectory(syncProvider) {
	renderApp(createTestDevice({ syncProvider }));
	await pressButton("I already have a vault");
	await pressButton(/^Join from a sync folder/);
}

test("joining from a directory without a vault names the cause", async () => {
	await pickJoinDirectory({ disk: createMemoryDisk() });

	expect(await screen.findByRole("alert")).toHaveTextContent(/holds no Carrel vault/);
});

test("joining succeeds after a wrong passphrase", async () => {
	await pickJoinDirectory((await createSyncedProject()).syncProvider);
	await fillField("Passphrase", NEW_PASSPHRASE);
	await pressButton("Open vault");
	await screen.findByText(/does not open the vault/);

	await fillField("Passphrase", PASSPHRASE);
	await pressButton("Open vault");

	expect(await screen.findByText("Case A")).toBeOnTheScreen();
});

test("a directory with another vault is merged with both passphrases", async () => {
	await submitMerge(PASSPHRASE, PASSPHRASE);

	expect(await screen.findByText("Up to date")).toBeOnTheScreen();
});

test.each([
	["currentPassphrase", [NEW_PASSPHRASE, PASSPHRASE], /is not right/],
	["otherPassphrase", [PASSPHRASE, NEW_PASSPHRASE], /does not open the vault/],
])("a merge reports a wrong %s", async (_name, passphrases, expectedMessage) => {
	await submitMerge(...passphrases);

	expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

test("Projects leads from lost access to picking the directory again", async () => {
	const app = await createSyncedProject();
	app.device.conditions.setActive("syncAccessLost", true);
	await renderSyncingApp(app);
	await pressButton(/Sync is paused: access lost/);
	app.device.conditions.setActive("syncAccessLost", false);

	await pressButton("Choose the folder again");

	expect(await screen.findByText("Up to date")).toBeOnTheScreen();
});

test("an emptied directory is refilled on request", async () => {
	const app = await createSyncedProject();
	const { disk } = app.syncProvider;
	await Promise.all((await disk.listPaths()).map(disk.deleteFile));
	await renderSyncingApp(app, "/settings/sync");

	await pressButton("Refill from this device");

	await screen.findByText("Up to date");
	expect(await disk.listPaths()).not.toEqual([]);
});

test("a passphrase that was set on another device resumes sync", async () => {
	const app = await createSyncedProject();
	const otherVault = await joinOnOtherDevice(app);
	await changePassphrase(otherVault, PASSPHRASE, NEW_PASSPHRASE);
	await syncVault(otherVault);
	await renderSyncingApp(app, "/settings/sync");
	await pressButton("Enter the new passphrase");
	await fillField("Passphrase", NEW_PASSPHRASE);

	await pressButton("Resume");

	expect(await screen.findByText("Up to date")).toBeOnTheScreen();
});

test("the switch turns sync off after a confirmation", async () => {
	await renderUnlockedApp(await createSyncedProject(), "/settings/sync");
	await fireEventAsync.press(await screen.findByRole("switch", { name: "Sync this vault" }));

	await pressButton("Turn off");

	expect(await screen.findByRole("button", { name: "Choose a folder" })).toBeOnTheScreen();
});

test("an empty data flow log mentions the synced copy", async () => {
	const app = await createSyncedProject();

	await renderUnlockedApp(app, `/projects/${app.projectId}/crossings`);

	expect(await screen.findByText("Nothing readable has left this device")).toBeOnTheScreen();
});

test("Dismiss removes the conflict notice", async () => {
	const app = await createSyncedProject();
	const otherVault = await joinOnOtherDevice(app);
	const otherController = await otherVault.documents.openDocument(app.documentId);
	await otherController.applyChange((transform) => transform.delete(1, 3));
	await app.controller.applyChange((transform) => transform.delete(1, 7));
	await syncVault(otherVault);
	await renderSyncingApp(app, `/documents/${app.documentId}`);
	await screen.findByText("Edited on two devices");

	await pressButton("Dismiss");

	await waitFor(() => expect(screen.queryByText("Edited on two devices")).not.toBeOnTheScreen());
});
