import { supplySyncPassphrase } from "@/src/actions/sync";
import { changePassphrase } from "@/src/actions/vault";
import { extendKeyring } from "@/src/sync/keyring";
import { MARKER } from "../support/marker-scan";
import { PASSPHRASE } from "../support/test-device";
import {
	createSyncedPair,
	createSyncedProject,
	getSyncStatus,
	joinTestDevice,
	listSyncPaths,
	loadText,
	readPublishedEntries,
	recordOperations,
	replaceText,
	syncInOrder,
} from "../support/test-sync";

const NEW_PASSPHRASE = "a different passphrase";

async function createChangedPair() {
	const pair = await createSyncedPair();
	await changePassphrase(pair.phone.vault, PASSPHRASE, NEW_PASSPHRASE);
	await syncInOrder(pair.phone);
	return pair;
}

test("a device that edits offline during a passphrase change loses nothing", async () => {
	const { phone, tablet } = await createChangedPair();
	await replaceText(tablet, "Written offline");
	await syncInOrder(tablet);

	await supplySyncPassphrase(tablet.vault, NEW_PASSPHRASE);
	await syncInOrder(tablet, phone);

	expect(await loadText(phone)).toBe("Written offline");
});

test("a device that lacks the new passphrase writes nothing", async () => {
	const { tablet } = await createChangedPair();
	await replaceText(tablet, "Edited");

	expect(await recordOperations(tablet, () => syncInOrder(tablet))).toEqual(["read"]);
});

test("a device that lacks the new passphrase has the state passphraseChanged", async () => {
	const { tablet } = await createChangedPair();

	await syncInOrder(tablet);

	expect(getSyncStatus(tablet).state).toBe("passphraseChanged");
});

test("the old passphrase's keys open nothing written afterwards", async () => {
	const { disk, phone, tablet } = await createChangedPair();

	await replaceText(phone, MARKER);
	await syncInOrder(phone);

	expect(JSON.stringify(await readPublishedEntries(disk, phone))).toContain(MARKER);
	expect(JSON.stringify(await readPublishedEntries(disk, tablet))).not.toContain(MARKER);
});

test.each([
	["join", (pair) => joinTestDevice(pair, PASSPHRASE)],
	["resume sync", (pair) => supplySyncPassphrase(pair.tablet.vault, PASSPHRASE)],
])("a device cannot %s with the old passphrase", async (_name, runAction) => {
	await expect(runAction(await createChangedPair())).rejects.toMatchObject({
		code: "wrongSyncPassphrase",
	});
});

test("a supplied passphrase unlocks the device from then on", async () => {
	const { tablet } = await createChangedPair();
	await supplySyncPassphrase(tablet.vault, NEW_PASSPHRASE);
	await tablet.session.lockVault();

	await tablet.session.unlockWithPassphrase(NEW_PASSPHRASE);

	expect(tablet.session.state.getValue().status).toBe("unlocked");
});

test("two devices that both change the passphrase converge on one", async () => {
	const { phone, tablet } = await createChangedPair();
	await changePassphrase(tablet.vault, PASSPHRASE, "a third long passphrase");
	await replaceText(tablet, "Edited");

	for (const app of [tablet, phone]) {
		await supplySyncPassphrase(app.vault, NEW_PASSPHRASE);
		await syncInOrder(app);
	}

	expect(await loadText(phone)).toBe("Edited");
});

test("a key file of another vault is not accepted as a passphrase change", async () => {
	const { disk, phone } = await createSyncedProject();
	const [path] = await listSyncPaths(disk, ".key");
	const { keyFile } = await extendKeyring(phone.services.cryptography, [], NEW_PASSPHRASE);
	await disk.writeFile(path, Buffer.from(JSON.stringify(keyFile)));

	await expect(supplySyncPassphrase(phone.vault, NEW_PASSPHRASE)).rejects.toMatchObject({
		code: "wrongSyncPassphrase",
	});
});
