import { randomBytes } from "node:crypto";
import { retrySource } from "@/src/actions/capture";
import { createPlayback } from "@/src/actions/recordings";
import { openOriginal } from "@/src/actions/sources";
import { updateRecord, writeContent } from "@/src/stores/changes";
import { insertSource } from "../support/research-records";
import {
	createSyncedPair,
	createSyncedProject,
	getSyncStatus,
	insertBlobSource,
	listSyncPaths,
	readSourceBlob,
	recordOperations,
	syncInOrder,
} from "../support/test-sync";
import { restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

const PART_BYTE_COUNT = 4 * 1024 * 1024;

/** Syncs a source to the tablet while the provider has not delivered its blob. */
async function syncSourceWithoutBlob(fields = {}) {
	const { disk, phone, tablet } = await createSyncedPair();
	const sourceId = await insertBlobSource(phone, randomBytes(3_200));
	await phone.vault.store.commitChanges([updateRecord("sources", sourceId, fields)]);
	await syncInOrder(phone);
	for (const path of await listSyncPaths(disk, ".blob")) await disk.deleteFile(path);
	await syncInOrder(tablet);
	return { phone, tablet, source: await tablet.vault.store.loadRecord("sources", sourceId) };
}

/** Completes a run while the store has loaded no source. */
async function restartAndSync({ device }) {
	const app = await restartAndUnlock(device);
	await syncInOrder(app);
	return app;
}

test.each([1, 65_536, PART_BYTE_COUNT, PART_BYTE_COUNT + 1])(
	"a blob of %d bytes reaches the other device",
	async (byteCount) => {
		const { phone, tablet } = await createSyncedPair();
		const bytes = randomBytes(byteCount);
		const sourceId = await insertBlobSource(phone, bytes);

		await syncInOrder(phone, tablet);

		expect((await readSourceBlob(tablet, sourceId)).equals(bytes)).toBe(true);
		expect(await recordOperations(tablet, () => syncInOrder(tablet))).toEqual([]);
	},
);

test("an idle run decrypts no source", async () => {
	const { phone } = await createSyncedProject();
	await insertBlobSource(phone, randomBytes(PART_BYTE_COUNT + 1));
	await insertSource(phone, "Note", ["Text"], { kind: "note" });
	await syncInOrder(phone);

	const { vault } = await restartAndSync(phone);

	expect(vault.store.getRecords("sources", phone.projectId)).toEqual([]);
});

test("a conflict copy of a blob does not make an idle run decrypt its source", async () => {
	const { disk, phone } = await createSyncedProject();
	await insertBlobSource(phone, Buffer.from("PDF"));
	await syncInOrder(phone);
	const [path] = await listSyncPaths(disk, ".blob");
	await disk.writeFile(path.replace(".blob", " 2.blob"), await disk.readFile(path));

	const { vault } = await restartAndSync(phone);

	expect(vault.store.getRecords("sources", phone.projectId)).toEqual([]);
});

test.each([
	["a lost first part", (disk, paths) => disk.deleteFile(paths[0])],
	["a lost last part", (disk, paths) => disk.deleteFile(paths[1])],
	["a truncated part", (disk, paths) => disk.writeFile(paths[1], new Uint8Array(40))],
])("%s is published again after a restart", async (_name, damageParts) => {
	const { disk, phone, tablet } = await createSyncedPair();
	const bytes = randomBytes(PART_BYTE_COUNT + 1);
	const sourceId = await insertBlobSource(phone, bytes);
	await syncInOrder(phone);
	await damageParts(disk, await listSyncPaths(disk, ".blob"));

	await restartAndSync(phone);

	await syncInOrder(tablet);
	expect((await readSourceBlob(tablet, sourceId)).equals(bytes)).toBe(true);
});

test("a blob whose last part has not arrived counts as waiting after a restart", async () => {
	const { disk, phone, tablet } = await createSyncedPair();
	await insertBlobSource(phone, randomBytes(PART_BYTE_COUNT + 1));
	await syncInOrder(phone);
	await disk.deleteFile((await listSyncPaths(disk, ".blob"))[1]);
	await syncInOrder(tablet);

	const app = await restartAndSync(tablet);

	expect(getSyncStatus(app).waitingFileCount).toBe(1);
});

describe("a truncated blob", () => {
	async function syncTruncatedBlob() {
		const { disk, phone, tablet } = await createSyncedPair();
		const sourceId = await insertBlobSource(phone, Buffer.from("PDF"));
		await syncInOrder(phone);
		const [path] = await listSyncPaths(disk, ".blob");
		await disk.writeFile(path, new Uint8Array(40));
		await syncInOrder(tablet);
		return { phone, tablet, sourceId };
	}

	test("is not stored", async () => {
		const { tablet } = await syncTruncatedBlob();

		expect(await tablet.services.files.listBlobIds()).toEqual([]);
	});

	test("is published again", async () => {
		const { phone, tablet, sourceId } = await syncTruncatedBlob();

		await syncInOrder(phone, tablet);

		expect(await readSourceBlob(tablet, sourceId)).toEqual(Buffer.from("PDF"));
	});
});

test("a download that ended within a part resumes", async () => {
	const { phone, tablet } = await createSyncedPair();
	const sourceId = await insertBlobSource(phone, Buffer.from("PDF"));
	await tablet.services.files.appendToBlob(
		sourceId,
		await phone.services.files.readBlobRange(sourceId, 0, 10),
	);

	await syncInOrder(phone, tablet);

	expect(await readSourceBlob(tablet, sourceId)).toEqual(Buffer.from("PDF"));
});

test("opening a PDF whose blob has not arrived rejects with blobNotSynced", async () => {
	const { tablet, source } = await syncSourceWithoutBlob();

	await expect(openOriginal(tablet.vault, source)).rejects.toMatchObject({ code: "blobNotSynced" });
});

test("a PDF opens once its blob has arrived", async () => {
	const { phone, tablet, source } = await syncSourceWithoutBlob();

	await syncInOrder(phone, tablet);

	expect((await openOriginal(tablet.vault, source)).byteCount).toBe(3_200);
});

test("playing a recording whose blob has not arrived fails with blobNotSynced", async () => {
	const { tablet, source } = await syncSourceWithoutBlob({ kind: "audio" });
	const playback = createPlayback(tablet.vault, source);

	playback.startPlayback();

	await waitUntil(() => !playback.state.getValue().isPlaying);
	expect(playback.state.getValue().failure?.code).toBe("blobNotSynced");
});

test("retrying a source whose blob has not arrived rejects with blobNotSynced", async () => {
	const { tablet, source } = await syncSourceWithoutBlob({ state: "failed" });

	await expect(retrySource(tablet.vault, source.id)).rejects.toMatchObject({
		code: "blobNotSynced",
	});
});

test("a losing transcript is kept as a note", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	const { id } = await insertSource(phone, "Interview", ["Base"], { kind: "audio" });
	await syncInOrder(phone, tablet);
	const createContent = (text) => ({ segments: [{ locator: "0:00", text }] });
	await tablet.vault.store.commitChanges([writeContent("sources", id, createContent("Earlier"))]);
	phone.device.clock.setTime(phone.device.clock.getTime() + 1_000);
	await phone.vault.store.commitChanges([writeContent("sources", id, createContent("Later"))]);

	await syncInOrder(tablet, phone);

	const [, note] = phone.vault.store.getRecords("sources", projectId);
	expect(note).toMatchObject({ kind: "note", title: "Kept from iPad: Interview" });
	expect(await phone.vault.store.loadContent("sources", note.id)).toEqual(createContent("Earlier"));
});

test("an interrupted recording stays on its device until it is recovered", async () => {
	const { phone } = await createSyncedPair();

	await insertSource(phone, "Interview", [], {
		kind: "audio",
		state: "failed",
		pendingBlobKey: "AAAA",
	});

	expect(await recordOperations(phone, () => syncInOrder(phone))).toEqual([]);
});
