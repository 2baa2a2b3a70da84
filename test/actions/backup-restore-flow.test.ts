import { randomBytes } from "node:crypto";
import { listDirectory } from "@/dev/fakes/disk";
import { getSettings } from "@/src/stores/settings";
import { listStoredIds } from "../support/stored-rows";
import {
	createBackupBytes,
	pickBackup,
	restoreOnFreshInstall,
	runRestore,
} from "../support/test-backup";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import { loadAllTexts } from "../support/test-records";
import { insertBlobSource, readSourceBlob } from "../support/test-sync";
import {
	createTestProject,
	createTestVault,
	launchApp,
	restartAndUnlock,
} from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

const BLOB_BYTES = randomBytes(4_300_000);

let backupBytes: Uint8Array;
let blobSourceId: string;

beforeAll(async () => {
	const app = await createTestProject({ text: "First draft" });
	blobSourceId = await insertBlobSource(app, BLOB_BYTES);
	backupBytes = await createBackupBytes(app);
});

function isHalfMerged({ status, phase, fraction }) {
	return status === "running" && phase === "merging" && fraction > 0;
}

test("a fresh install opens with the backup's passphrase and has its text", async () => {
	const { device } = await restoreOnFreshInstall(backupBytes);

	expect(await loadAllTexts(await restartAndUnlock(device))).toEqual(["First draft"]);
});

test("a blob of several parts is restored byte for byte", async () => {
	const app = await restoreOnFreshInstall(backupBytes);

	expect(BLOB_BYTES.equals(await readSourceBlob(app, blobSourceId))).toBe(true);
});

test("a fresh install takes the time of the backup as lastBackupTime", async () => {
	const { vault, result } = await restoreOnFreshInstall(backupBytes);

	expect(getSettings(vault.store).lastBackupTime).toBe(result.createdAt);
});

test("the picker's copy is deleted after a restore", async () => {
	const { device } = await restoreOnFreshInstall(backupBytes);

	expect(await listDirectory(device.disk, "temporary")).toEqual([]);
});

test.each([
	["not the passphrase", "wrongBackupPassphrase"],
	["", "emptyPassphrase"],
])("the passphrase %j rejects with %s and keeps the file", async (passphrase, code) => {
	const { flow, backup } = await pickBackup(await launchApp(createTestDevice()), backupBytes);

	await expect(flow.startRestore(backup, passphrase)).rejects.toMatchObject({ code });

	expect(flow.state.getValue().status).toBe("encrypted");
});

test("a truncated file creates no vault", async () => {
	const { failure, session } = await restoreOnFreshInstall(backupBytes.slice(0, -1));

	expect(failure.code).toBe("backupDamaged");
	expect(session.state.getValue().status).toBe("uninitialized");
});

test("a truncated file adds nothing to an existing vault", async () => {
	const app = await createTestProject();
	const expectedIds = await listStoredIds(app);

	await runRestore(app, backupBytes.slice(0, -1));

	expect(await listStoredIds(app)).toEqual(expectedIds);
});

describe.each([
	["a full disk", "storageFull", ({ device }) => device.conditions.setActive("diskFull", true)],
	["a lock", "vaultLocked", ({ session }) => session.lockVault()],
	["Cancel", undefined, (_app, flow) => flow.resetFlow()],
])("a merge that %s interrupts", (_name, code, injectFault) => {
	async function interruptMerge() {
		const app = await createTestProject({ text: "Local draft" });
		const { failure } = await runRestore(
			app,
			backupBytes,
			(state, flow) => isHalfMerged(state) && injectFault(app, flow),
		);
		app.device.conditions.setActive("diskFull", false);
		// The merge holds the engine's mutex until it has stopped.
		await app.vault.sync.runSync();
		return { failure, ...(await restartAndUnlock(app.device)) };
	}

	test(`reports the failure ${code}`, async () => {
		expect((await interruptMerge()).failure?.code).toBe(code);
	});

	test("is marked unfinished after a restart", async () => {
		const { vault } = await interruptMerge();

		expect(getSettings(vault.store).isRestoreUnfinished).toBe(true);
	});

	test("is completed by a second restore", async () => {
		const app = await interruptMerge();

		await runRestore(app, backupBytes);

		expect((await loadAllTexts(app)).sort()).toEqual(["First draft", "Local draft"]);
		expect(BLOB_BYTES.equals(await readSourceBlob(app, blobSourceId))).toBe(true);
		expect(getSettings(app.vault.store).isRestoreUnfinished).toBe(false);
	});
});

test("a file picked while the vault is locked is restored after unlock", async () => {
	const app = await createTestVault();
	await app.session.lockVault();
	const { flow, backup } = await pickBackup(app, backupBytes);
	await app.session.unlockWithPassphrase(PASSPHRASE);

	await flow.startRestore(backup, PASSPHRASE);
	await waitUntil(() => flow.state.getValue().status !== "running");

	expect(flow.state.getValue().status).toBe("restored");
});
