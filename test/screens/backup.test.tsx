import { millisecondsInDay } from "date-fns/constants";
import { screen, waitFor } from "expo-router/testing-library";
import { listDirectory } from "@/dev/fakes/disk";
import { deleteProject } from "@/src/actions/projects";
import { updateSettings } from "@/src/actions/settings";
import { setBiometricUnlock } from "@/src/actions/vault";
import { fillField, pressButton, renderApp, renderUnlockedApp } from "../support/render-app";
import { chooseBackupFile, createBackupBytes } from "../support/test-backup";
import { PASSPHRASE } from "../support/test-device";
import { createTestProject } from "../support/test-vault";

test("after seven days, Projects offers a backup", async () => {
	const app = await createTestProject();
	await app.session.lockVault();
	app.device.clock.advanceTime(7 * millisecondsInDay);
	await renderUnlockedApp(app);

	await pressButton(/Only on this device/);

	expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
});

test("practising the passphrase removes the invitation", async () => {
	const { device, session, vault } = await createTestProject();
	await setBiometricUnlock(vault, true);
	await updateSettings(vault, { practiceIntervalStartTime: 0 });
	await session.lockVault();
	renderApp(device);

	await pressButton(/Still know your passphrase/);
	await fillField("Passphrase", PASSPHRASE);
	await pressButton("Check");

	await waitFor(() =>
		expect(screen.queryByText(/Still know your passphrase/)).not.toBeOnTheScreen(),
	);
});

test("an unfinished restore can be finished from Projects", async () => {
	const app = await createTestProject();
	chooseBackupFile(app.device, await createBackupBytes(app));
	await deleteProject(app.vault, app.projectId);
	await updateSettings(app.vault, { isRestoreUnfinished: true });
	await renderUnlockedApp(app);

	await pressButton(/A restore did not finish/);
	await pressButton("Choose a backup");
	await fillField("Backup’s passphrase", PASSPHRASE);
	await pressButton("Restore");
	await pressButton("Go to Projects");

	expect(await screen.findByText("Case A")).toBeOnTheScreen();
});

describe("leaving a restore", () => {
	async function startLeavingRestore() {
		const app = await createTestProject();
		chooseBackupFile(app.device, await createBackupBytes(app));
		await renderUnlockedApp(app, "/settings/backup");
		await pressButton(/^Restore from a backup/);
		await fillField("Backup’s passphrase", PASSPHRASE);
		await pressButton("Back");
		return app;
	}

	test("keeps the typed passphrase if the user stays", async () => {
		await startLeavingRestore();

		await pressButton("Stay");

		expect(screen.getByLabelText("Backup’s passphrase")).toHaveDisplayValue(PASSPHRASE);
	});

	test("releases the picked file if the user stops", async () => {
		const { device } = await startLeavingRestore();

		await pressButton("Stop");
		await screen.findByText("What is in a backup");

		expect(await listDirectory(device.disk, "temporary")).toEqual([]);
	});
});
