import { deleteEntity } from "@/src/actions/entities";
import { deleteProject } from "@/src/actions/projects";
import { MAX_SPARSE_PACK_COUNT, selectObsoletePaths } from "@/src/sync/compaction";
import { createIndexStatements } from "@/src/sync/file-index";
import { TARGET_PACK_LENGTH } from "@/src/sync/pack";
import { insertEntity } from "../support/research-records";
import { corruptContent } from "../support/stored-rows";
import {
	createSyncedProject,
	getSyncStatus,
	joinTestDevice,
	listSyncPaths,
	loadText,
	recordOperations,
	replaceText,
	syncInOrder,
} from "../support/test-sync";

async function syncTruncatedPack() {
	const synced = await createSyncedProject();
	const [truncatedPath] = await listSyncPaths(synced.disk, ".pack");
	await synced.disk.writeFile(truncatedPath, new Uint8Array(5));
	await syncInOrder(synced.phone);
	return { ...synced, truncatedPath };
}

test("many small packs are replaced by one", async () => {
	const synced = await createSyncedProject();
	const [path] = await listSyncPaths(synced.disk, ".pack");
	const bytes = await synced.disk.readFile(path);
	for (let index = 0; index < MAX_SPARSE_PACK_COUNT; index++)
		await synced.disk.writeFile(path.replace(".", `-${index}.`), bytes);

	await syncInOrder(synced.phone);

	expect(await listSyncPaths(synced.disk, ".pack")).toHaveLength(1);
	expect(await loadText(await joinTestDevice(synced))).toBe("Base");
});

test("of many large packs that repeat the same entity, all but one are obsolete", async () => {
	const { phone } = await createSyncedProject();
	const { id } = await insertEntity(phone, "Witness");
	const entry = await phone.vault.store.replica.findRecordEntry(id);
	const paths = Array.from({ length: MAX_SPARSE_PACK_COUNT }, (_, index) => `${index}.pack`);
	const items = [{ entry, line: " ".repeat(TARGET_PACK_LENGTH) }];
	await phone.services.database.runTransaction(
		paths.flatMap((path) => createIndexStatements({ path, byteCount: 1, keyId: null }, items)),
	);

	const obsoletePaths = await selectObsoletePaths(phone.services.database);

	expect(paths.filter((path) => !obsoletePaths.includes(path))).toEqual(["0.pack"]);
});

test("no pack is deleted if its replacement does not read back", async () => {
	const { disk, phone, projectId } = await createSyncedProject();
	const { writeFile } = disk;
	disk.writeFile = (path, bytes) => writeFile(path, bytes.slice(0, -1));
	await deleteProject(phone.vault, projectId);

	expect(await recordOperations(phone, () => syncInOrder(phone))).toEqual(["create", "read"]);
});

test("a pack is kept if it holds the only readable copy of a record", async () => {
	const synced = await createSyncedProject();
	const { phone, documentId } = synced;
	const entity = await insertEntity(phone, "Witness");
	await replaceText(phone, "Edited");
	await syncInOrder(phone);
	await corruptContent(phone, documentId);

	await deleteEntity(phone.vault, entity.id);
	await syncInOrder(phone);

	expect(await loadText(await joinTestDevice(synced))).toBe("Edited");
});

test("a truncated pack is reported as waiting", async () => {
	const { phone } = await syncTruncatedPack();

	expect(getSyncStatus(phone)).toMatchObject({ state: "idle", waitingFileCount: 1 });
});

test("a truncated pack is not deleted", async () => {
	const { disk, truncatedPath } = await syncTruncatedPack();

	expect(await disk.listPaths()).toContain(truncatedPath);
});

test("the entries of a truncated pack are published again", async () => {
	expect(await loadText(await joinTestDevice(await syncTruncatedPack()))).toBe("Base");
});
