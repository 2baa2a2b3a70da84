import { AppError } from "@/src/services/app-error";
import { readBiometricStatus } from "@/src/vault/biometric-key";
import { PASSPHRASE } from "../support/test-device";
import { createLockedVault, getStatus, waitUntilLocked } from "../support/test-session";
import { launchApp } from "../support/test-vault";

const KEYCHAIN_FAULTS = [
	{
		name: "is cancelled",
		readKey: () => Promise.reject(new AppError("biometricsCancelled", "cancelled")),
	},
	{
		name: "fails",
		readKey: () => Promise.reject(new AppError("biometricsFailed", "sensor error")),
	},
	{ name: "throws an unknown error", readKey: () => Promise.reject(new Error("keystore error")) },
	{ name: "returns no key", readKey: async () => undefined },
	{ name: "returns another vault's key", readKey: async () => new Uint8Array(32) },
	{ name: "returns a truncated key", readKey: async () => new Uint8Array(3) },
];

async function createBiometricVault(readKey = undefined) {
	const app = await createLockedVault({ hasBiometricUnlock: true });
	if (readKey) app.services.keychain.readBiometricKey = () => readKey(app);
	return app;
}

test.each(KEYCHAIN_FAULTS)(
	"the passphrase works after a keychain read that $name",
	async ({ readKey }) => {
		const { session } = await createBiometricVault(readKey);
		await expect(session.unlockWithBiometrics()).rejects.toThrow();

		await session.unlockWithPassphrase(PASSPHRASE);

		expect(getStatus(session)).toBe("unlocked");
	},
);

test.each(KEYCHAIN_FAULTS)(
	"a keychain read that $name never leads to setup",
	async ({ readKey }) => {
		const { device, session } = await createBiometricVault(readKey);

		await expect(session.unlockWithBiometrics()).rejects.toThrow();

		expect(getStatus(session)).toBe("locked");
		expect(getStatus((await launchApp(device)).session)).toBe("locked");
	},
);

test("the passphrase works while a biometric prompt never settles", async () => {
	const { session } = await createBiometricVault(() => new Promise(() => undefined));
	void session.unlockWithBiometrics();

	await session.unlockWithPassphrase(PASSPHRASE);

	expect(getStatus(session)).toBe("unlocked");
});

test("a slow biometric result does not undo a later lock", async () => {
	const { session } = await createBiometricVault(async (app) => {
		const dataKey = (await app.session.unlockWithPassphrase(PASSPHRASE)).cipher.getDataKey();
		await app.session.lockVault();
		return dataKey;
	});

	await expect(session.unlockWithBiometrics()).rejects.toMatchObject({ code: "vaultLocked" });
});

test("an enrolment change turns biometric unlock off", async () => {
	const { services, session } = await createBiometricVault(async () => undefined);

	await expect(session.unlockWithBiometrics()).rejects.toMatchObject({
		code: "biometricKeyInvalid",
	});

	expect(await readBiometricStatus(services)).toMatchObject({ isEnabled: false });
});

test("a prompt that makes the app inactive does not make another one due", async () => {
	const { device, session } = await createBiometricVault(async (app) => {
		app.device.isAppActive.setValue(false);
		throw new AppError("biometricsCancelled", "cancelled");
	});

	await expect(session.unlockWithBiometrics()).rejects.toThrow();
	device.isAppActive.setValue(true);

	expect(session.biometricPrompt.isDue.getValue()).toBe(false);
});

test.each([
	{ location: "background", isAppActive: false, isDue: true },
	{ location: "foreground", isAppActive: true, isDue: false },
])("after an auto-lock in the $location, isDue is $isDue", async ({ isAppActive, isDue }) => {
	const { device, session } = await createBiometricVault();
	await session.unlockWithBiometrics();
	device.isAppActive.setValue(false);
	device.isAppActive.setValue(isAppActive);

	device.clock.advanceTime(300_000);
	await waitUntilLocked(session);

	expect(session.biometricPrompt.isDue.getValue()).toBe(isDue);
});
