import { changePassphrase, setBiometricUnlock } from "@/src/actions/vault";
import { readBiometricStatus } from "@/src/vault/biometric-key";
import { PASSPHRASE } from "../support/test-device";
import { getStatus } from "../support/test-session";
import {
	createTestProject,
	createTestVault,
	launchApp,
	loadDocumentText,
} from "../support/test-vault";

const NEW_PASSPHRASE = "lantern orchid gravel";

async function listValidPassphrases({ session }) {
	const passphrases = [PASSPHRASE, NEW_PASSPHRASE];
	const results = await Promise.allSettled(
		passphrases.map((passphrase) => session.unlockWithPassphrase(passphrase)),
	);
	return passphrases.filter((_passphrase, index) => results[index].status === "fulfilled");
}

test("the new passphrase opens the existing documents", async () => {
	const { device, vault, documentId } = await createTestProject({ text: "Kept" });

	await changePassphrase(vault, PASSPHRASE, NEW_PASSPHRASE);

	const { session } = await launchApp(device);
	expect(
		await loadDocumentText(await session.unlockWithPassphrase(NEW_PASSPHRASE), documentId),
	).toBe("Kept");
});

test.each([
	["a wrong current passphrase", "wrong", NEW_PASSPHRASE],
	["a short new passphrase", PASSPHRASE, "short"],
])(
	"changePassphrase keeps the old passphrase after %s",
	async (_name, currentPassphrase, newPassphrase) => {
		const { device, vault } = await createTestVault();

		await expect(changePassphrase(vault, currentPassphrase, newPassphrase)).rejects.toThrow();

		expect(await listValidPassphrases(await launchApp(device))).toEqual([PASSPHRASE]);
	},
);

test("a concurrent biometric setting does not restore the old passphrase", async () => {
	const { device, services, vault } = await createTestVault();
	const { runTransaction } = services.database;
	jest.spyOn(services.database, "runTransaction").mockImplementationOnce(async (statements) => {
		await changePassphrase(vault, PASSPHRASE, NEW_PASSPHRASE);
		await runTransaction(statements);
	});

	await setBiometricUnlock(vault, true);

	expect(await listValidPassphrases(await launchApp(device))).toEqual([NEW_PASSPHRASE]);
});

test("biometric unlock works after a passphrase change", async () => {
	const { device, vault } = await createTestVault();
	await setBiometricUnlock(vault, true);
	await changePassphrase(vault, PASSPHRASE, NEW_PASSPHRASE);
	const { session } = await launchApp(device);

	await session.unlockWithBiometrics();

	expect(getStatus(session)).toBe("unlocked");
});

test("turning biometric unlock off deletes the keychain item", async () => {
	const { services, vault } = await createTestVault();
	await setBiometricUnlock(vault, true);

	await setBiometricUnlock(vault, false);

	expect(await services.keychain.readBiometricKey()).toBeUndefined();
});

test("a denied permission leaves biometric unlock off", async () => {
	const { device, services, vault } = await createTestVault();
	device.conditions.setActive("permissionDenied", true);

	await expect(setBiometricUnlock(vault, true)).rejects.toMatchObject({ code: "permissionDenied" });

	expect(await readBiometricStatus(services)).toMatchObject({ isEnabled: false });
});
