import { setImmediate } from "node:timers/promises";
import { updateSettings } from "@/src/actions/settings";
import { setBiometricUnlock } from "@/src/actions/vault";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { updateRecord } from "@/src/stores/changes";
import { ROOT_ID } from "@/src/stores/tables";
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

test("neither stored text nor the passphrase appears on the disk", async () => {
	const { device, session } = await launchApp(createTestDevice());
	const vault = await session.createVault(MARKER);
	await setBiometricUnlock(vault, true);
	const { documentId } = await addTestProject(vault, { name: MARKER, text: MARKER });
	await vault.store.commitChanges([updateRecord("documents", documentId, { title: MARKER })]);
	await updateSettings(vault, { searchServiceUrl: `https://${MARKER}.example` });
	vault.formDrafts.registerForm({
		ownerId: ROOT_ID,
		formName: MARKER,
		getUnsavedValues: () => ({ name: MARKER }),
	});

	await session.lockVault();

	expect(await findMarkerPaths(device)).toEqual([]);
});

test.each([
	["a file name", MARKER, Buffer.alloc(0)],
	["UTF-8", "file", Buffer.from(`a${MARKER}b`)],
	["UTF-16", "file", Buffer.from(`a${MARKER}b`, "utf16le")],
	["unaligned base64", "file", Buffer.from(btoa(`a${MARKER}b`))],
])("the marker scan detects plaintext in %s", async (_name, path, bytes) => {
	const device = createTestDevice();

	await device.disk.writeFile(path, bytes);

	expect(await findMarkerPaths(device)).toEqual([path]);
});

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
