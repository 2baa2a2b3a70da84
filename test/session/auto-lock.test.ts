import { setImmediate } from "node:timers/promises";
import { updateSettings } from "@/src/actions/settings";
import { PASSPHRASE } from "../support/test-device";
import { loadOutcome, startTestJob } from "../support/test-job";
import { getStatus, waitUntilLocked } from "../support/test-session";
import { createTestVault } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

const MINUTE_MS = 60_000;

async function isUnlocked(session) {
	await setImmediate();
	return getStatus(session) === "unlocked";
}

test.each([1, 7, 30])(
	"the vault locks after exactly %i inactive minutes",
	async (autoLockMinutes) => {
		const { device, session, vault } = await createTestVault();
		await updateSettings(vault, { autoLockMinutes });

		device.clock.advanceTime(autoLockMinutes * MINUTE_MS - 1);
		expect(await isUnlocked(session)).toBe(true);

		device.clock.advanceTime(1);
		expect(await isUnlocked(session)).toBe(false);
	},
);

test.each([0, 1.5, 31])("autoLockMinutes rejects %d", async (autoLockMinutes) => {
	const { vault } = await createTestVault();

	await expect(updateSettings(vault, { autoLockMinutes })).rejects.toThrow("autoLockMinutes");
});

test("activity restarts the timeout", async () => {
	const { device, session } = await createTestVault();
	device.clock.advanceTime(4 * MINUTE_MS);

	session.recordActivity();
	device.clock.advanceTime(4 * MINUTE_MS);

	expect(await isUnlocked(session)).toBe(true);
});

test.each([
	[4, true],
	[5, false],
	[-60, false],
])(
	"after the clock moves %i minutes in the background, isUnlocked is %s",
	async (minuteCount, expected) => {
		const { device, session } = await createTestVault();
		device.isAppActive.setValue(false);

		device.clock.setTime(device.clock.getTime() + minuteCount * MINUTE_MS);
		device.isAppActive.setValue(true);

		expect(await isUnlocked(session)).toBe(expected);
	},
);

test("a touch after the timeout does not keep the vault unlocked", async () => {
	const { device, session } = await createTestVault();
	device.clock.setTime(device.clock.getTime() + 6 * MINUTE_MS);

	session.recordActivity();

	expect(await isUnlocked(session)).toBe(false);
});

describe("with a running job", () => {
	async function autoLockDuringJob() {
		const app = await startTestJob();
		const run = await app.waitForRun();
		app.device.clock.advanceTime(5 * MINUTE_MS);
		await waitUntilLocked(app.session);
		return { ...app, run };
	}

	test("the job finishes behind the lock screen", async () => {
		const { session, targetId, run } = await autoLockDuringJob();

		run.resolve();

		expect(await loadOutcome(await session.unlockWithPassphrase(PASSPHRASE), targetId)).toBe(
			"done",
		);
	});

	test("the key is dropped when the job ends", async () => {
		const { vault, targetId, run } = await autoLockDuringJob();

		run.resolve();
		await waitUntil(() => !vault.store.getRecord("formDrafts", targetId));

		expect(() => vault.cipher.getDataKey()).toThrow("dropped");
	});

	test("the key is kept if the user unlocks before the job ends", async () => {
		const { session, vault, run } = await autoLockDuringJob();
		await session.unlockWithPassphrase(PASSPHRASE);

		run.resolve();
		await vault.jobs.waitUntilIdle();
		await setImmediate();

		expect(vault.cipher.getDataKey()).toHaveLength(32);
	});

	test("a wrong passphrase is refused although the key is in memory", async () => {
		const { session } = await autoLockDuringJob();

		await expect(session.unlockWithPassphrase("wrong")).rejects.toMatchObject({
			code: "wrongPassphrase",
		});
	});
});
