import { createMemoryDisk } from "@/dev/fakes/disk";
import { writeBlob } from "@/dev/sample/write-blob";
import { enableSync, joinVault } from "@/src/actions/sync";
import { createBodyFromText, getPlainText } from "@/src/documents/body";
import { loadVersionBody } from "@/src/editor/versions";
import { updateRecord } from "@/src/stores/changes";
import { openBlob } from "@/src/stores/encrypted-blob";
import { decodeKeys } from "@/src/sync/keyring";
import { decodePack } from "@/src/sync/pack";
import { insertSource } from "./research-records";
import { createTestDevice, PASSPHRASE } from "./test-device";
import { addTestProject, createTestVault, launchApp, loadDocumentText } from "./test-vault";

export const DIRECTORY = { id: "sync/Carrel", name: "Carrel" };

export function createSyncDevice(deviceName, disk) {
	return createTestDevice({ syncProvider: { disk, deviceName, interceptOperation: jest.fn() } });
}

/** Creates a vault with one project, and publishes it to a new `disk`. */
export async function createSyncedProject({ text = "Base", jobHandlers = undefined } = {}) {
	const disk = createMemoryDisk();
	const phone = await createTestVault({ device: createSyncDevice("iPhone", disk), jobHandlers });
	const { projectId, documentId } = await addTestProject(phone.vault, { text });
	await phone.vault.documents.flushDocuments();
	await enableSync(phone.vault, DIRECTORY, PASSPHRASE);
	await syncInOrder(phone);
	return { disk, projectId, documentId, phone: { ...phone, projectId, documentId } };
}

/** Like `createSyncedProject`, with a second device that has joined. */
export async function createSyncedPair(options = {}) {
	const synced = await createSyncedProject(options);
	return { ...synced, tablet: await joinTestDevice(synced) };
}

export async function joinTestDevice(
	{ disk, projectId, documentId },
	passphrase = PASSPHRASE,
	device = createSyncDevice("iPad", disk),
) {
	const app = await launchApp(device);
	const vault = await joinVault(app.session, DIRECTORY, passphrase);
	await vault.sync.runSync();
	return { ...app, vault, projectId, documentId };
}

export async function syncInOrder(...apps) {
	for (const { vault } of apps) await vault.sync.runSync();
}

export function getSyncStatus({ vault }) {
	return vault.sync.status.getValue();
}

/** Replaces the body, after moving the device's clock by `clockOffsetMs`. */
export async function replaceText({ device, vault, documentId }, text, clockOffsetMs = 0) {
	device.clock.setTime(device.clock.getTime() + clockOffsetMs);
	const controller = await vault.documents.openDocument(documentId);
	await controller.applyChange((transform) =>
		transform.replaceWith(0, transform.doc.content.size, createBodyFromText(text).content),
	);
}

export function loadText({ vault, documentId }) {
	return loadDocumentText(vault, documentId);
}

/** Returns the label and text of each labelled Version. */
export async function loadLabelledVersions({ vault: { store }, documentId }) {
	const { records } = await store.loadRecords("versions", documentId);
	return Promise.all(
		records
			.filter(({ label }) => label)
			.map(async ({ id, label }) => [label, getPlainText(await loadVersionBody(store, id))]),
	);
}

export async function listSyncPaths(disk, extension) {
	return (await disk.listPaths()).filter((path) => path.endsWith(extension));
}

/** Returns the entries of every pack that the vault's keys open. */
export async function readPublishedEntries(disk, { services, vault }) {
	const { keyring } = vault.sync.getConfig();
	const packs = await Promise.all(
		(await listSyncPaths(disk, ".pack")).map(async (path) =>
			decodePack(services.cryptography, decodeKeys(keyring), await disk.readFile(path)),
		),
	);
	return packs.flatMap((items = []) => items.map(({ entry }) => entry));
}

/** Returns the operations other than listing that `runAction` causes on the directory. */
export async function recordOperations({ device }, runAction) {
	const { interceptOperation } = device.syncProvider;
	interceptOperation.mockClear();
	await runAction();
	return interceptOperation.mock.calls.map(([name]) => name).filter((name) => name !== "list");
}

export async function insertBlobSource(app, bytes) {
	const { id } = await insertSource(app, "Exhibit", ["Page"]);
	const blobRef = await writeBlob(app.services, id, bytes);
	await app.vault.store.commitChanges([updateRecord("sources", id, { blobRef })]);
	return id;
}

export async function readSourceBlob({ services, vault }, sourceId) {
	const { blobRef } = await vault.store.loadRecord("sources", sourceId);
	const blob = await openBlob(services, sourceId, blobRef);
	return Buffer.from(await blob.readRange(0, blob.byteCount));
}
