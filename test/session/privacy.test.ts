import { setImmediate } from "node:timers/promises";
import { setBiometricUnlock } from "@/src/actions/vault";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { findMarkerPaths, MARKER } from "../support/marker-scan";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import { createLockedVault, failUnlock, getStatus } from "../support/test-session";
import {
	addTestProject,
	createTestProject,
	createTestVault,
	launchApp,
	restartAndUnlock,
} from "../support/test-vault";

test.each([
	["a lock", ({ session }) => session.lockVault()],
	["a launch", ({ device }) => launchApp(device)],
])("%s deletes temporary plaintext", async (_name, runAction) => {
	const app = await createTestVault();
	await app.device.disk.writeFile("temporary/import.txt", encodeUtf8(MARKER));

	await runAction(app);
	await setImmediate();

	expect(await findMarkerPaths(app.device)).toEqual([]);
});

test("a launch hides the app's content from the app switcher", async () => {
	const { device } = await launchApp(createTestDevice());

	expect(device.systemUi.enableScreenPrivacy).toHaveBeenCalled();
});

test("unlocking decrypts only the data key and the settings", async () => {
	const { device, vault } = await createTestProject({ text: "First" });
	await addTestProject(vault, { text: "Second" });
	const { services, session } = await launchApp(device);
	const decryptBytes = jest.spyOn(services.cryptography, "decryptBytes");

	await session.unlockWithPassphrase(PASSPHRASE);

	expect(decryptBytes).toHaveBeenCalledTimes(2);
});

test("eraseVault leaves no record, blob or key", async () => {
	const { device, services, session, vault, projectId } = await createTestProject();
	await setBiometricUnlock(vault, true);
	await services.files.appendToBlob(projectId, new Uint8Array(8));

	await session.eraseVault();

	expect(await device.disk.listPaths()).toEqual([]);
});

test("a vault created after an erase does not inherit the lockout", async () => {
	const { device, session } = await createLockedVault();
	await failUnlock(session, 5);

	await session.eraseVault();
	await session.createVault(PASSPHRASE);

	expect(session.resources.lockout.remainingSeconds.getValue()).toBe(0);
	expect(getStatus((await restartAndUnlock(device)).session)).toBe("unlocked");
});
