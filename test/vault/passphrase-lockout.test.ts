import { getErrorMessage } from "@/src/services/app-error";
import { PASSPHRASE } from "../support/test-device";
import { createLockedVault, failUnlock, getStatus } from "../support/test-session";
import { launchApp, restartAndUnlock } from "../support/test-vault";

const DAY_MS = 86_400_000;

async function createLockedOutVault() {
	const app = await createLockedVault();
	await failUnlock(app.session, 5);
	return app;
}

test("each wrong passphrase reports the attempts that remain", async () => {
	const { session } = await createLockedVault();

	const errors = await failUnlock(session, 5);

	expect(errors.slice(2).map(getErrorMessage)).toEqual([
		"That passphrase is not right. 2 tries left before a pause.",
		"That passphrase is not right. 1 try left before a pause.",
		"Too many wrong tries. Wait a minute, then try again.",
	]);
});

test("the correct passphrase is refused until 60 seconds have passed", async () => {
	const { device, session } = await createLockedOutVault();

	device.clock.advanceTime(59_999);
	await expect(session.unlockWithPassphrase(PASSPHRASE)).rejects.toMatchObject({
		code: "lockedOut",
	});

	device.clock.advanceTime(1);
	await session.unlockWithPassphrase(PASSPHRASE);
	expect(getStatus(session)).toBe("unlocked");
});

test.each([
	[59_000, 60],
	[60_000, 0],
])("a restart after %i ms of a lockout leaves %i seconds", async (elapsedMs, expectedSeconds) => {
	const { device, services } = await createLockedOutVault();
	device.clock.advanceTime(elapsedMs);
	// The database runs calls in order, so this waits for the countdown's write.
	await services.database.queryRows("SELECT 1");

	const { session } = await launchApp(device);

	expect(session.resources.lockout.remainingSeconds.getValue()).toBe(expectedSeconds);
});

test("failed attempts accumulate across restarts", async () => {
	const { device, session } = await createLockedVault();
	await failUnlock(session, 3);

	await failUnlock((await launchApp(device)).session, 2);

	await expect(restartAndUnlock(device)).rejects.toMatchObject({ code: "lockedOut" });
});

describe.each([DAY_MS, -DAY_MS])("moving the clock by %i ms", (offsetMs) => {
	async function moveClockDuringLockout() {
		const app = await createLockedOutVault();
		app.device.clock.advanceTime(20_000);
		app.device.clock.setTime(app.device.clock.getTime() + offsetMs);
		return app;
	}

	test("does not change a lockout", async () => {
		const { session } = await moveClockDuringLockout();

		await expect(session.unlockWithPassphrase(PASSPHRASE)).rejects.toThrow();

		expect(session.resources.lockout.remainingSeconds.getValue()).toBe(40);
	});

	test("and restarting leaves a lockout of 60 seconds", async () => {
		const { session } = await launchApp((await moveClockDuringLockout()).device);

		expect(session.resources.lockout.remainingSeconds.getValue()).toBe(60);
	});
});

test("setting the clock forward keeps the count of failed attempts", async () => {
	const { device, session } = await createLockedVault();
	await failUnlock(session, 4);

	device.clock.setTime(device.clock.getTime() + DAY_MS);

	expect(await failUnlock(session, 1)).toMatchObject([{ code: "lockedOut" }]);
});

test("concurrent attempts cannot exceed the limit", async () => {
	const { session } = await createLockedVault();
	const passphrases = ["a", "b", "c", "d", "e", PASSPHRASE];

	await Promise.allSettled(
		passphrases.map((passphrase) => session.unlockWithPassphrase(passphrase)),
	);

	expect(getStatus(session)).toBe("locked");
});

test.each([
	["passphrase", (session) => session.unlockWithPassphrase(PASSPHRASE)],
	["biometric", (session) => session.unlockWithBiometrics()],
])("a %s unlock resets the count of failed attempts", async (_name, unlockVault) => {
	const { session } = await createLockedVault({ hasBiometricUnlock: true });
	await failUnlock(session, 4);

	await unlockVault(session);
	await session.lockVault();

	expect(await failUnlock(session, 1)).toMatchObject([{ params: { remainingAttemptCount: 4 } }]);
});

test("an empty passphrase is not counted as an attempt", async () => {
	const { session } = await createLockedVault();

	await expect(session.unlockWithPassphrase("")).rejects.toMatchObject({ code: "emptyPassphrase" });

	expect(await failUnlock(session, 1)).toMatchObject([{ params: { remainingAttemptCount: 4 } }]);
});

test("the lockout applies on a full disk", async () => {
	const { device, session } = await createLockedVault();
	device.conditions.setActive("diskFull", true);

	await failUnlock(session, 5);

	expect(session.resources.lockout.remainingSeconds.getValue()).toBe(60);
});
