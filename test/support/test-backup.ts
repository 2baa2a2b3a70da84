import { BackupFlow } from "@/src/actions/backup-flow";
import { RestoreFlow } from "@/src/actions/backup-restore-flow";
import { createTestDevice, PASSPHRASE } from "./test-device";
import { launchApp } from "./test-vault";
import { waitUntil } from "./wait-until";

/** Calls `onState` synchronously with each state and the flow, so that it can inject a fault. */
function observeFlow(flow, onState) {
	flow.state.subscribe(() => onState?.(flow.state.getValue(), flow));
	return flow;
}

/** Resolves when the share sheet has closed, or the backup has stopped. */
export async function runBackup({ services, session, vault }, onState = undefined) {
	const shareStream = jest.spyOn(services.shareSheet, "shareStream");
	const flow = observeFlow(new BackupFlow(session), onState);
	await flow.startBackup(vault, PASSPHRASE);
	await Promise.allSettled([shareStream.mock.results.at(-1).value]);
	return { flow, ...flow.state.getValue() };
}

export async function createBackupBytes(app) {
	await runBackup(app);
	return app.device.receiveFile.mock.lastCall[0].bytes;
}

export function chooseBackupFile(device, bytes) {
	device.chooseFile.mockResolvedValueOnce({ name: "Carrel backup.carrelbackup", bytes });
}

export async function pickBackup({ device, session }, bytes, onState = undefined) {
	const flow = observeFlow(new RestoreFlow(session), onState);
	chooseBackupFile(device, bytes);
	await flow.pickFile();
	return { flow, ...flow.state.getValue() };
}

/** Returns the final state. */
export async function runRestore(app, bytes, onState = undefined) {
	const { flow, backup } = await pickBackup(app, bytes, onState);
	if (backup) await flow.startRestore(backup, PASSPHRASE);
	await waitUntil(() => flow.state.getValue().status !== "running");
	return flow.state.getValue();
}

export async function restoreOnFreshInstall(bytes) {
	const app = await launchApp(createTestDevice());
	const state = await runRestore(app, bytes);
	return { ...app, ...state, vault: app.session.state.getValue().vault };
}
