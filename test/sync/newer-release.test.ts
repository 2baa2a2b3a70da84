import { v4 as createId } from "uuid";
import { deleteProject, updateProject } from "@/src/actions/projects";
import { createRevision } from "@/src/stores/revision";
import { decodeKeys } from "@/src/sync/keyring";
import { PackWriter } from "@/src/sync/pack";
import {
	createSyncedProject,
	DIRECTORY,
	getSyncStatus,
	listSyncPaths,
	readPublishedEntries,
	syncInOrder,
} from "../support/test-sync";
import { restartAndUnlock } from "../support/test-vault";

/** Publishes a successor of the project's entry for each of `patches`, in one pack. */
async function publishProjectEntries({ disk, phone, projectId }, patches) {
	const { vaultId, keyring } = phone.vault.sync.getConfig();
	const entry = await phone.vault.store.replica.findRecordEntry(projectId);
	const writer = new PackWriter(phone.services.cryptography, decodeKeys(keyring)[0], (bytes) =>
		disk.writeFile(`${DIRECTORY.id}/${vaultId}/packs/${createId()}.pack`, bytes),
	);
	await writer.addEntries(
		patches.map((patch) => ({
			...entry,
			revision: createRevision(entry.revision, createId(), 0),
			...patch,
			record: { ...entry.record, ...patch.record },
		})),
	);
	await writer.flushPack();
	await syncInOrder(phone);
}

test.each([
	["a malformed revision", { revision: "tomorrow" }],
	["an invalid field", { record: { register: "poetry" } }],
	["an unknown table", { table: "sketches", id: createId() }],
])("an entry with %s blocks no other", async (_name, patch) => {
	const synced = await createSyncedProject();

	await publishProjectEntries(synced, [patch, { record: { name: "Renamed" } }]);

	expect(synced.phone.vault.store.getRecord("projects", synced.projectId)?.name).toBe("Renamed");
});

test("an unknown field survives a restart and an edit", async () => {
	const synced = await createSyncedProject();
	await publishProjectEntries(synced, [{ record: { colour: "teal" } }]);
	const app = await restartAndUnlock(synced.phone.device);

	await updateProject(app.vault, synced.projectId, { name: "Renamed" });
	await syncInOrder(app);

	const entries = await readPublishedEntries(synced.disk, app);
	expect(entries.at(-1).record).toMatchObject({ name: "Renamed", colour: "teal" });
});

test("a record of an unknown table survives compaction", async () => {
	const synced = await createSyncedProject();
	const { disk, phone, projectId } = synced;
	await publishProjectEntries(synced, [{ table: "sketches", id: createId() }, {}]);

	await deleteProject(phone.vault, projectId);
	await syncInOrder(phone);

	const entries = await readPublishedEntries(disk, phone);
	expect(entries.filter(({ type }) => type === "record")).toMatchObject([{ table: "sketches" }]);
});

test("a newer format stops sync and asks for an update", async () => {
	const { disk, phone } = await createSyncedProject();
	const [path] = await listSyncPaths(disk, ".key");
	await disk.writeFile(path, Buffer.from('{"formatVersion":2}'));

	await syncInOrder(phone);

	expect(getSyncStatus(phone)).toMatchObject({
		state: "failed",
		failure: { code: "syncFormatTooNew" },
	});
});
