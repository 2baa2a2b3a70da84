import { randomBytes } from "node:crypto";
import { writeContent } from "@/src/stores/changes";
import { insertSource } from "../support/research-records";
import {
	createSyncedPair,
	insertBlobSource,
	listSyncPaths,
	readSourceBlob,
	recordOperations,
	syncInOrder,
} from "../support/test-sync";

const PART_BYTE_COUNT = 4 * 1024 * 1024;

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

test("a truncated blob is not stored, and is published again", async () => {
	const { disk, phone, tablet } = await createSyncedPair();
	const sourceId = await insertBlobSource(phone, Buffer.from("PDF"));
	await syncInOrder(phone);
	const [path] = await listSyncPaths(disk, ".blob");
	await disk.writeFile(path, new Uint8Array(40));
	await syncInOrder(tablet);
	expect(await tablet.services.files.listBlobIds()).toEqual([]);

	await syncInOrder(phone, tablet);

	expect(await readSourceBlob(tablet, sourceId)).toEqual(Buffer.from("PDF"));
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
