import { v4 as createId } from "uuid";
import { AppError } from "@/src/services/app-error";
import { deleteRecord, updateRecord } from "@/src/stores/changes";
import { PASSPHRASE } from "../support/test-device";
import { createOutcomeChange, loadOutcome, startTestJob } from "../support/test-job";
import { restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

test("a finished job stores its result", async () => {
	const { vault, targetId, waitForRun } = await startTestJob();

	(await waitForRun()).resolve();

	expect(await loadOutcome(vault, targetId)).toBe("done");
});

test("a finished job deletes its record", async () => {
	const { vault, targetId, waitForRun } = await startTestJob();

	(await waitForRun()).resolve();
	await vault.jobs.waitUntilIdle();

	expect(await vault.store.listRecordIds("jobs", targetId)).toEqual([]);
});

test.each([
	["unexpected", (_app, run) => run.reject(new Error("handler error"))],
	["aborted", ({ vault, targetId }) => vault.jobs.stopJobs(targetId)],
	["vaultLocked", ({ session }) => session.lockVault()],
])("a job that ends with %s keeps its partial text", async (expectedCode, endRun) => {
	const app = await startTestJob();

	await endRun(app, await app.waitForRun());
	await app.vault.jobs.waitUntilIdle();

	const { vault } = await restartAndUnlock(app.device);
	expect(await vault.store.loadRecord("formDrafts", app.targetId)).toMatchObject({
		formName: expectedCode,
		values: { text: "partial" },
	});
});

test("invalid unfinished changes do not hide the failure", async () => {
	const { vault, targetId, waitForRun } = await startTestJob();
	(await waitForRun()).setUnfinishedChanges([createOutcomeChange(createId(), "missing record")]);

	await vault.jobs.stopJobs(targetId);

	expect(await loadOutcome(vault, targetId)).toBe("aborted");
});

test("a handler that ignores its signal delays a lock by 5 seconds at most", async () => {
	const { device, session, vault, waitForRun } = await startTestJob({ ignoresAbort: true });
	const { signal } = await waitForRun();

	const lock = session.lockVault();
	await waitUntil(() => signal.aborted);
	device.clock.advanceTime(5_000);
	await lock;

	expect(() => vault.cipher.getDataKey()).toThrow("dropped");
});

test("a job that is not resumable fails after one crash", async () => {
	const { device, handler, targetId, waitForRun } = await startTestJob();
	await waitForRun();

	const { vault } = await restartAndUnlock(device, [handler]);

	expect(await loadOutcome(vault, targetId)).toBe("jobInterrupted");
});

test("a resumable job fails after its second crash", async () => {
	const { device, handler, targetId, waitForRun } = await startTestJob({ isResumable: true });
	await waitForRun(0);
	await restartAndUnlock(device, [handler]);
	await waitForRun(1);

	const { vault } = await restartAndUnlock(device, [handler]);

	expect(await loadOutcome(vault, targetId)).toBe("jobInterrupted");
});

test("a lock does not count as a crash", async () => {
	const { session, targetId, waitForRun } = await startTestJob({ isResumable: true });
	for (const runIndex of [0, 1, 2]) {
		await waitForRun(runIndex);
		await session.lockVault();
		await session.unlockWithPassphrase(PASSPHRASE);
	}

	(await waitForRun(3)).resolve();

	expect(await loadOutcome(await session.waitUntilUnlocked(), targetId)).toBe("done");
});

test("another device's job is neither run nor failed", async () => {
	const { device, vault, targetId, runs } = await startTestJob({
		requiresNetwork: true,
		isOffline: true,
	});
	const [job] = vault.store.getRecords("jobs", targetId);
	await vault.store.commitChanges([updateRecord("jobs", job.id, { ownerDeviceId: createId() })]);

	device.conditions.setActive("offline", false);

	expect(await loadOutcome(vault, targetId)).toBe("initial");
	expect(runs).toEqual([]);
});

test("deleting the target aborts its job", async () => {
	const { vault, targetId, waitForRun } = await startTestJob();
	const { signal } = await waitForRun();

	await vault.store.commitChanges([deleteRecord(targetId)]);

	expect(signal.aborted).toBe(true);
});

test("a network job waits until the device is online", async () => {
	const { device, vault, targetId, waitForRun } = await startTestJob({
		requiresNetwork: true,
		isOffline: true,
	});
	expect(await loadOutcome(vault, targetId)).toBe("initial");

	device.conditions.setActive("offline", false);
	(await waitForRun()).resolve();

	expect(await loadOutcome(vault, targetId)).toBe("done");
});

test("a job runs again if the device reconnected before its offline failure", async () => {
	const { device, vault, targetId, waitForRun } = await startTestJob({ requiresNetwork: true });
	const run = await waitForRun();
	device.conditions.setActive("offline", true);
	device.conditions.setActive("offline", false);

	run.reject(new AppError("offline", "connection lost"));
	(await waitForRun(1)).resolve();

	expect(await loadOutcome(vault, targetId)).toBe("done");
});

test("stopJobs fails a job that is queued offline", async () => {
	const { vault, targetId } = await startTestJob({ requiresNetwork: true, isOffline: true });

	await vault.jobs.stopJobs(targetId);

	expect(await loadOutcome(vault, targetId)).toBe("aborted");
});

test("a result that a full disk rejects is stored once there is space", async () => {
	const { device, vault, targetId, waitForRun } = await startTestJob();
	const run = await waitForRun();
	device.conditions.setActive("diskFull", true);
	run.resolve();
	await vault.jobs.waitUntilIdle();

	device.conditions.setActive("diskFull", false);
	device.clock.advanceTime(5_000);
	await waitUntil(() => !vault.writeQueue.pendingFailure.getValue());

	expect(await loadOutcome((await restartAndUnlock(device)).vault, targetId)).toBe("done");
});
