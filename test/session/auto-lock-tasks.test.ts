import { exportPlainFile } from "@/src/actions/export";
import { loadDocumentItem } from "@/src/actions/export-items";
import { sharePendingExport } from "@/src/actions/export-sharing";
import { runExportTask } from "@/src/actions/export-task";
import { ImportFlow } from "@/src/actions/import-flow";
import { getPlainText } from "@/src/documents/body";
import { systemClock } from "@/src/services/clock";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import { convertDocument } from "@/webviews/converter/document-import/convert-document";
import { serveConversionsInProcess } from "../support/in-process-converter";
import { MARKER, scanFiles } from "../support/marker-scan";
import {
	createBackupBytes,
	restoreOnFreshInstall,
	runBackup,
	runRestore,
} from "../support/test-backup";
import { PASSPHRASE } from "../support/test-device";
import { loadAllTexts } from "../support/test-records";
import { getStatus, waitUntilLocked } from "../support/test-session";
import { createTestProject, restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

/** Makes the auto-lock fall due during the next call of `service[methodName]`. */
function autoLockDuring({ device, session }, service, methodName) {
	const callMethod = service[methodName].bind(service);
	service[methodName] = async (...args) => {
		service[methodName] = callMethod;
		device.clock.advanceTime(300_000);
		await waitUntilLocked(session);
		return callMethod(...args);
	};
}

function waitUntilKeyDropped({ vault, projectId }) {
	return waitUntil(() => !vault.store.getRecord("projects", projectId));
}

function scanResult(encryptedResult) {
	return scanFiles(Object.entries(encryptedResult).map(([path, bytes]) => ({ path, bytes })));
}

/** Advancing the clock ends a time slice, after which the task waits for a timer without delay. */
function runZeroDelayTimers(clock) {
	const startTimer = clock.startTimer.bind(clock);
	clock.startTimer = (callback, delayMs) =>
		delayMs === 0 ? systemClock.startTimer(callback, 0) : startTimer(callback, delayMs);
}

describe("a backup during an auto-lock", () => {
	async function backUpDuringAutoLock() {
		const app = await createTestProject({ text: MARKER });
		autoLockDuring(app, app.services.files, "listBlobIds");
		const backup = runBackup(app);
		await waitUntilKeyDropped(app);
		return { ...app, backup };
	}

	test("opens no share sheet over the lock screen", async () => {
		expect((await backUpDuringAutoLock()).device.receiveFile).not.toHaveBeenCalled();
	});

	test("is shared whole after the unlock", async () => {
		const { device, session, backup } = await backUpDuringAutoLock();

		await session.unlockWithPassphrase(PASSPHRASE);
		await backup;

		const { bytes } = device.receiveFile.mock.lastCall[0];
		expect(await loadAllTexts(await restoreOnFreshInstall(bytes))).toEqual([MARKER]);
	});

	test("is dropped if the vault is erased", async () => {
		const { device, session, backup } = await backUpDuringAutoLock();

		await session.eraseVault();
		await backup;

		expect(device.receiveFile).not.toHaveBeenCalled();
	});
});

test("a backup with an auto-lock during its logging is shared only after the unlock", async () => {
	const app = await createTestProject();
	const { device, session, vault } = app;
	const statusesAtShare = [];
	device.receiveFile.mockImplementation(() => statusesAtShare.push(getStatus(session)));
	const backup = runBackup(app, ({ fraction }) => {
		if (fraction === 1) autoLockDuring(app, vault.store, "commitChanges");
	});
	await waitUntilKeyDropped(app);

	await session.unlockWithPassphrase(PASSPHRASE);
	await backup;

	expect(statusesAtShare).toEqual(["unlocked"]);
});

test("a restore during an auto-lock is complete when the key is dropped", async () => {
	const bytes = await createBackupBytes(await createTestProject({ text: "Restored" }));
	const app = await createTestProject({ text: "Local" });
	autoLockDuring(app, app.services.files, "listBlobIds");

	await runRestore(app, bytes);
	await waitUntilKeyDropped(app);

	expect((await loadAllTexts(await restartAndUnlock(app.device))).sort()).toEqual([
		"Local",
		"Restored",
	]);
});

describe("an import during an auto-lock", () => {
	async function importDuringAutoLock() {
		const app = await createTestProject();
		const flow = new ImportFlow(app.session);
		serveConversionsInProcess(app.vault.converter, { "document-import": convertDocument });
		runZeroDelayTimers(app.device.clock);
		app.device.chooseFile.mockResolvedValue({ name: `${MARKER}.txt`, bytes: encodeUtf8(MARKER) });
		autoLockDuring(app, app.vault.converter, "runConversion");
		await flow.pickFile();
		await waitUntilKeyDropped(app);
		return { ...app, getState: () => Object(flow.state.getValue()) };
	}

	test("holds only ciphertext once the key is dropped", async () => {
		const { getState } = await importDuringAutoLock();

		expect(scanResult(getState().encryptedDraft)).toEqual([]);
	});

	test("is ready after the unlock", async () => {
		const { session, getState } = await importDuringAutoLock();

		await session.unlockWithPassphrase(PASSPHRASE);
		await waitUntil(() => getState().status !== "suspended");

		expect(getPlainText(getState().draft.content.body)).toBe(MARKER);
	});

	test("is dropped if the vault is erased", async () => {
		const { session, getState } = await importDuringAutoLock();

		await session.eraseVault();

		expect(getState()).toEqual({ status: "idle" });
	});
});

async function exportWordFile({ vault, controller }) {
	const item = await loadDocumentItem(vault, controller);
	const options = {
		formatName: "word",
		paperSize: "A4",
		includesConfidentialCitations: false,
	} as const;
	await runExportTask(
		vault,
		(signal, onStage) => exportPlainFile(vault, item, options, signal, onStage),
		new AbortController().signal,
	);
}

async function createExportProject() {
	const app = await createTestProject({ text: MARKER });
	const outputBytes = encodeUtf8(MARKER);
	app.vault.converter.runConversion = async () => ({ result: null, outputBytes });
	return app;
}

describe.each([
	["conversion", (app) => autoLockDuring(app, app.vault.converter, "runConversion")],
	["logging", (app) => autoLockDuring(app, app.vault.store, "commitChanges")],
])("an export with an auto-lock during its %s", (_name, scheduleAutoLock) => {
	async function exportDuringAutoLock() {
		const app = await createExportProject();
		scheduleAutoLock(app);
		await exportWordFile(app);
		await waitUntilKeyDropped(app);
		return app;
	}

	test("opens no share sheet over the lock screen", async () => {
		expect((await exportDuringAutoLock()).device.receiveFile).not.toHaveBeenCalled();
	});

	test("holds only ciphertext once the key is dropped", async () => {
		const { vault } = await exportDuringAutoLock();

		expect(scanResult(vault.pendingExport.getValue())).toEqual([]);
	});

	test("is shared once after the unlock", async () => {
		const { device, session } = await exportDuringAutoLock();
		const vault = await session.unlockWithPassphrase(PASSPHRASE);

		await Promise.all([sharePendingExport(vault), sharePendingExport(vault)]);

		expect(device.receiveFile.mock.calls.map(([{ bytes }]) => decodeUtf8(bytes))).toEqual([MARKER]);
	});

	test("is logged once", async () => {
		const { session, projectId } = await exportDuringAutoLock();
		const vault = await session.unlockWithPassphrase(PASSPHRASE);

		await sharePendingExport(vault);

		expect(await vault.store.listRecordIds("crossings", projectId)).toHaveLength(1);
	});
});

test("an auto-lock drops the key while an export's share sheet is open", async () => {
	const app = await createExportProject();
	const { device, vault } = app;
	device.receiveFile.mockReturnValue(new Promise(() => undefined));
	void exportWordFile(app);
	await waitUntil(() => device.receiveFile.mock.calls.length > 0);

	device.clock.advanceTime(300_000);
	await waitUntilKeyDropped(app);

	expect(() => vault.cipher.getDataKey()).toThrow(expect.objectContaining({ code: "vaultLocked" }));
});

test("a result that waits for an unlock never reaches the vault created after an erase", async () => {
	const { session } = await createTestProject();
	await session.lockVault();
	const outcome = session.waitUntilUnlocked().catch((error) => error);

	await session.eraseVault();
	await session.createVault(PASSPHRASE);

	expect((await outcome).code).toBe("aborted");
});
