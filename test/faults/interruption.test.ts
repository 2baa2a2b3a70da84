import { setImmediate } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { readAllFiles } from "@/dev/fakes/disk";
import { hasErrorCode, toFailure } from "@/src/services/app-error";
import { getSettings } from "@/src/stores/settings";
import { crashAtEachWrite, recordWrites, replayWrites } from "../support/crash-simulation";
import { PASSPHRASE } from "../support/test-device";
import { getStatus } from "../support/test-session";
import { createStateNormalizer, listOrphanedPaths, readDeviceState } from "./device-state";
import { recoverFailedRecords } from "./recovery";
import {
	launchOnDisk,
	NEW_PASSPHRASE,
	prepareScenario,
	settleApp,
	startApp,
} from "./scenario-fixture";
import { WRITING_SCENARIOS } from "./scenarios/writing";

/** Returns the passphrase that opened the vault, or `undefined` if there is no vault. */
async function unlockVault({ session }) {
	if (getStatus(session) === "uninitialized") return undefined;
	try {
		await session.unlockWithPassphrase(PASSPHRASE);
		return PASSPHRASE;
	} catch (error) {
		if (!hasErrorCode(error, "wrongPassphrase")) throw error;
		await session.unlockWithPassphrase(NEW_PASSPHRASE);
		return NEW_PASSPHRASE;
	}
}

async function lockAndUnlock(app) {
	await app.session.lockVault();
	// Lets the action continue while the vault is locked.
	await setImmediate();
	await unlockVault(app);
}

function setDiskFull({ device }, isFull) {
	device.conditions.setActive("diskFull", isFull);
	device.conditions.setActive("syncStorageFull", isFull);
}

describe.each(WRITING_SCENARIOS)("$name", (scenario) => {
	let start: Awaited<ReturnType<typeof prepareScenario>>;
	let normalizeState: ReturnType<typeof createStateNormalizer>;
	/** The disk just before each write of an uninterrupted run. */
	let crashedDisks = [];
	let stateBefore: unknown;
	let stateAfter: unknown;

	/** Restarts on `disk`, and accepts each retry that the app offers. */
	async function reopenDevice(disk) {
		const app = await launchOnDisk(disk);
		const passphrase = await unlockVault(app);
		const vault = passphrase && (await app.session.waitUntilUnlocked());
		await settleApp(app);
		expect(await listOrphanedPaths(app, vault)).toEqual([]);
		const isRestoreUnfinished = vault && getSettings(vault.store).isRestoreUnfinished;
		if (isRestoreUnfinished) await scenario.runAction({ ...start.properties, ...app, vault });
		const failedRecordCount = vault ? await recoverFailedRecords(vault) : 0;
		return {
			wasRetried: isRestoreUnfinished || failedRecordCount > 0,
			state: normalizeState(await readDeviceState(app, vault, passphrase)),
		};
	}

	/** Calls `injectFault` just before the write with `writeIndex`. Returns the action's failure, if any. */
	async function runWithFault(app, writeIndex, injectFault) {
		let injection = writeIndex === 0 && injectFault();
		recordWrites(app.device.disk, (writeCount) => {
			if (writeCount === writeIndex) injection = injectFault();
		});
		const failure = await scenario.runAction(app).then(() => undefined, toFailure);
		await settleApp(app);
		await injection;
		expect(failure?.code).not.toBe("unexpected");
		return failure;
	}

	async function restartDevice(app) {
		await settleApp(app);
		return reopenDevice(await replayWrites(await readAllFiles(app.device.disk)));
	}

	function expectDoneOrNotDone({ state }, writeIndex) {
		const expectedState = isDeepStrictEqual(state, stateBefore) ? stateBefore : stateAfter;
		expect({ writeIndex, state }).toEqual({ writeIndex, state: expectedState });
	}

	beforeAll(async () => {
		start = await prepareScenario(scenario);
		normalizeState = createStateNormalizer(start.files, scenario.partialFields);
		const app = await startApp(start);
		crashedDisks = await crashAtEachWrite(app.device.disk, async () => {
			await scenario.runAction(app);
			await settleApp(app);
		});
		stateAfter = (await reopenDevice(crashedDisks.pop())).state;
		stateBefore = (await reopenDevice(crashedDisks[0])).state;
	});

	test("is done or not done after a crash at any write", async () => {
		expect(crashedDisks.length).toBeGreaterThan(0);
		for (const [writeIndex, disk] of [...crashedDisks.entries()].slice(1))
			expectDoneOrNotDone(await reopenDevice(disk), writeIndex);
	});

	test("is done or not done after a lock at any write", async () => {
		for (const writeIndex of crashedDisks.keys()) {
			const app = await startApp(start);

			await runWithFault(app, writeIndex, () => lockAndUnlock(app));

			expectDoneOrNotDone(await restartDevice(app), writeIndex);
		}
	});

	test("is done, or fails visibly, if the disk fills at any write", async () => {
		for (const writeIndex of crashedDisks.keys()) {
			const app = await startApp(start);

			const failure = await runWithFault(app, writeIndex, () => setDiskFull(app, true));
			const { writeQueue } = app.session.resources;
			if (!failure) await lockAndUnlock(app);
			setDiskFull(app, false);
			await writeQueue.writeStatements([]);

			const { state, wasRetried } = await restartDevice(app);
			const expectedState = failure ? stateBefore : stateAfter;
			if (wasRetried) expectDoneOrNotDone({ state }, writeIndex);
			else expect({ writeIndex, state }).toEqual({ writeIndex, state: expectedState });
		}
	});
});
