import { observeSyncStatus } from "@/src/actions/sync";
import { COMMIT_DELAY_MS, POLL_INTERVAL_MS } from "@/src/sync/sync-triggers";
import { corruptCiphertext, readCiphertext } from "../support/test-records";
import {
	createSyncedPair,
	createSyncedProject,
	getSyncStatus,
	insertBlobSource,
	loadText,
	recordOperations,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

test("the edits of one period are published in one file", async () => {
	const { phone } = await createSyncedProject();

	const operations = await recordOperations(phone, async () => {
		for (const text of ["One", "Two", "Three"]) await replaceText(phone, text);
		phone.device.clock.advanceTime(COMMIT_DELAY_MS);
		await waitUntil(() => getSyncStatus(phone).lastSyncTime === phone.device.clock.getTime());
	});

	expect(operations).toEqual(["create"]);
});

test.each([
	[
		"on return",
		({ device }) => device.isAppActive.setValue(false),
		({ device }) => device.isAppActive.setValue(true),
	],
	[
		"on reconnection",
		({ device }) => device.conditions.setActive("offline", true),
		({ device }) => device.conditions.setActive("offline", false),
	],
	["periodically", () => undefined, ({ device }) => device.clock.advanceTime(POLL_INTERVAL_MS)],
])("sync runs %s", async (_name, pauseApp, resumeApp) => {
	const { phone, tablet } = await createSyncedPair();
	await pauseApp(tablet);
	await syncInOrder(tablet, tablet);
	await replaceText(phone, "Changed");
	await syncInOrder(phone);

	await resumeApp(tablet);

	const app = { ...tablet, vault: await tablet.session.waitUntilUnlocked() };
	await waitUntil(async () => (await loadText(app)) !== "Base");
	expect(await loadText(app)).toBe("Changed");
});

test.each([
	["offline", "offline"],
	["syncAccessLost", "accessLost"],
	["syncStorageFull", "storageFull"],
	["diskFull", "storageFull"],
])("the condition %s gives the state %s until it ends", async (condition, expectedState) => {
	const { phone, tablet } = await createSyncedPair();
	await replaceText(phone, "Changed");
	phone.device.conditions.setActive(condition, true);
	await syncInOrder(phone);
	expect(getSyncStatus(phone).state).toBe(expectedState);

	phone.device.conditions.setActive(condition, false);
	await syncInOrder(phone, tablet);

	expect(getSyncStatus(phone).state).toBe("idle");
	expect(await loadText(tablet)).toBe("Changed");
});

test("the status reports each phase of a run", async () => {
	const { phone, tablet } = await createSyncedPair();
	await insertBlobSource(phone, Buffer.from("PDF"));
	await replaceText(tablet, "Changed");
	const phases = new Set();
	observeSyncStatus(tablet.vault).subscribe(() =>
		phases.add(getSyncStatus(tablet).progress?.phase),
	);

	await syncInOrder(phone, tablet);

	expect([...phases]).toEqual([undefined, "receiving", "merging", "sending", "blobs"]);
});

test("the directory and the last sync time survive a restart", async () => {
	const { phone } = await createSyncedProject();

	const app = await restartAndUnlock(phone.device);

	expect(getSyncStatus(app)).toMatchObject({
		directoryName: "Carrel",
		lastSyncTime: phone.device.clock.getTime(),
	});
});

test("an unreadable configuration does not block unlocking", async () => {
	const { phone } = await createSyncedProject();
	await corruptCiphertext(phone.services.database, "sync_config", 1);

	const app = await restartAndUnlock(phone.device);

	expect(getSyncStatus(app)).toMatchObject({ state: "off", failure: { code: "recordUnreadable" } });
});

test("a change from another device does not overwrite an unreadable record", async () => {
	const { phone, tablet, documentId } = await createSyncedPair();
	const { database } = tablet.services;
	const expectedCiphertext = await corruptCiphertext(database, "contents", documentId);
	await replaceText(phone, "Changed");

	await syncInOrder(phone, tablet);

	expect(await readCiphertext(database, "contents", documentId)).toEqual(expectedCiphertext);
});

test("erasing the vault releases the directory's access grant", async () => {
	const { phone } = await createSyncedProject();
	const { directory } = phone.vault.sync.requireConfig();
	const releaseDirectory = jest.spyOn(phone.vault.services.syncDirectory, "releaseDirectory");

	await phone.session.eraseVault();

	expect(releaseDirectory).toHaveBeenCalledWith(directory.id);
});
