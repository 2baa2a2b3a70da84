import { randomBytes } from "node:crypto";
import { BackupFlow } from "@/src/actions/backup-flow";
import { getSettings } from "@/src/stores/settings";
import { corruptContent } from "../support/stored-rows";
import { runBackup } from "../support/test-backup";
import { insertBlobSource } from "../support/test-sync";
import { createTestProject } from "../support/test-vault";

const TWO_PART_BYTE_COUNT = 4_300_000;

function isHalfWritten({ status, fraction }) {
	return status === "writing" && fraction > 0;
}

test("a wrong passphrase starts no backup", async () => {
	const { session, vault } = await createTestProject();
	const flow = new BackupFlow(session);

	await expect(flow.startBackup(vault, "not the passphrase")).rejects.toMatchObject({
		code: "wrongPassphrase",
	});

	expect(flow.state.getValue().status).toBe("idle");
});

test.each([
	["storageFull", ({ device }) => device.conditions.setActive("diskFull", true)],
	["vaultLocked", ({ session }) => session.lockVault()],
])("a backup that fails with %s shares no file", async (code, injectFault) => {
	const app = await createTestProject();
	await insertBlobSource(app, randomBytes(TWO_PART_BYTE_COUNT));

	const { failure } = await runBackup(app, (state) => isHalfWritten(state) && injectFault(app));

	expect(failure.code).toBe(code);
	expect(app.device.receiveFile).not.toHaveBeenCalled();
});

test("a cancelled backup shares no file and reports no failure", async () => {
	const app = await createTestProject();

	const { status } = await runBackup(
		app,
		(state, flow) => isHalfWritten(state) && flow.resetFlow(),
	);

	expect(status).toBe("idle");
	expect(app.device.receiveFile).not.toHaveBeenCalled();
});

test("an unreadable record is counted as omitted", async () => {
	const app = await createTestProject();
	await corruptContent(app, app.documentId);

	expect((await runBackup(app)).summary.omittedCount).toBe(1);
});

test("a backup is logged in each project's data flow", async () => {
	const app = await createTestProject();

	await runBackup(app);

	const { records } = await app.vault.store.loadRecords("crossings", app.projectId);
	expect(records).toMatchObject([{ channel: "export", destination: "Encrypted backup" }]);
});

test("lastBackupTime is set only when the user confirms that the file is saved", async () => {
	const app = await createTestProject();
	const { flow, summary } = await runBackup(app);
	expect(getSettings(app.vault.store).lastBackupTime).toBeNull();

	await flow.confirmSaved(app.vault, summary);

	expect(getSettings(app.vault.store).lastBackupTime).toBe(app.device.clock.getTime());
});

test("no write is larger than one part of a blob", async () => {
	const app = await createTestProject();
	await insertBlobSource(app, randomBytes(TWO_PART_BYTE_COUNT));
	const byteCounts = [];
	app.services.shareSheet.shareStream = ({ writeContent }) =>
		writeContent(async ({ length }) => void byteCounts.push(length));

	await runBackup(app);

	expect(Math.max(...byteCounts) / 2 ** 20).toBeCloseTo(4);
});

test("erasing the vault drops an unanswered confirmation", async () => {
	const app = await createTestProject();
	const { flow } = await runBackup(app);

	await app.session.eraseVault();

	expect(flow.state.getValue().status).toBe("idle");
});
