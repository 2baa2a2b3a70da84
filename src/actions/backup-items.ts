import { AppError } from "@/src/services/app-error";
import type { Database } from "@/src/services/database";
import { createTimeSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import type { RawRecordEntry } from "@/src/stores/replica-entry";
import { idSchema } from "@/src/stores/schemas/fields";
import { SYNCED_TABLES } from "@/src/stores/tables";
import type { BackupItem } from "@/src/sync/backup/backup-stream";
import { createRestoredEntries, keepBackupBodies } from "@/src/sync/backup/restore-rules";
import { splitIntoBatches } from "@/src/sync/batches";
import { hasPendingBlob, LocalBlobs, listBlobParts } from "@/src/sync/blob-parts";
import { mergeEntries, mergeInbox } from "@/src/sync/merge-inbox";
import { decryptPackLines, PackWriter, parsePackLines } from "@/src/sync/pack";
import { JOB_HANDLERS } from "./job-handlers";

/**
 * Streams every synced record in packs encrypted with `key`, then every blob. `fraction` is the
 * progress. Returns the number of records and blobs that were omitted as corrupt or incomplete.
 */
export async function exportBackupItems(
	{ documents, services, store }: UnlockedVault,
	key: Uint8Array,
	writeItem: (item: BackupItem, fraction: number) => Promise<void>,
): Promise<{ omittedCount: number }> {
	await documents.flushDocuments();
	const parts = await listBlobParts(store);
	const rows = await listSyncedRecords(services.database);
	const omittedIds = new Set<string>();
	let completedCount = 0;
	const getFraction = (): number => completedCount / (rows.length + parts.length);

	const writer = new PackWriter(services.cryptography, key, (bytes) =>
		writeItem({ type: "pack", bytes }, getFraction()),
	);
	for (const batch of splitIntoBatches(rows, ([, byteCount]) => byteCount)) {
		const entries = await store.replica.readRawEntries(batch.map(([id]) => id));
		const completeEntries = entries.filter((entry) => !hasPendingBlob(entry));
		completedCount += batch.length;
		for (const [id] of batch) {
			if (!completeEntries.some((entry) => entry.id === id)) omittedIds.add(id);
		}
		await writer.addEntries(completeEntries.map((entry) => markJobsInterrupted(store, entry)));
	}
	await writer.flushPack();

	// A recording or a PDF can get its blob while the packs are written.
	const listedBlobIds = new Set(parts.map(({ blobId }) => blobId));
	parts.push(...(await listBlobParts(store)).filter(({ blobId }) => !listedBlobIds.has(blobId)));
	const localBlobs = await LocalBlobs.openBlobs(services.files);
	for (const part of parts) {
		const { blobId, offset } = part;
		completedCount += 1;
		if (await localBlobs.hasPart(part))
			await writeItem(
				{ type: "blob", blobId, offset, bytes: await localBlobs.readPart(part) },
				getFraction(),
			);
		else omittedIds.add(blobId);
	}
	return { omittedCount: omittedIds.size };
}

/**
 * Merges the items of `exportBackupItems`, in their order, until `readItem` returns `undefined`.
 * Deleted records return on every device, and later edits are kept. Running it again is harmless.
 * Rejects with `decryptionFailed` for a pack that `key` does not authenticate.
 */
export function restoreBackupItems(
	vault: UnlockedVault,
	key: Uint8Array,
	readItem: () => Promise<BackupItem | undefined>,
): Promise<void> {
	return vault.sync.runExclusive(async () => {
		const localBlobs = await LocalBlobs.openBlobs(vault.services.files);
		const yieldIfDue = createTimeSlicer(vault.services.clock);
		for (let item = await readItem(); item; item = await readItem()) {
			await yieldIfDue();
			// Throws after a lock, when the next unlock's sync may be writing the same blob.
			vault.cipher.getDataKey();
			if (item.type === "pack") await restorePack(vault, key, item.bytes, yieldIfDue);
			else await localBlobs.writePart(idSchema.parse(item.blobId), item.offset, item.bytes);
		}
	});
}

/**
 * Lists projects first and entities second, so that an interrupted restore leaves no text without its
 * entities. The result is one row, because converting a row for each record would block the thread.
 */
async function listSyncedRecords(
	database: Database,
): Promise<[id: string, contentByteCount: number][]> {
	const [row] = await database.queryRows<{ json: string }>(
		`SELECT json_group_array(
			json_array(id, ifnull(LENGTH(contents.ciphertext), 0))
			ORDER BY table_name != 'projects', table_name != 'entities', sort_order
		) AS json
		FROM records LEFT JOIN contents USING (id) WHERE table_name IN (SELECT value FROM json_each(?))`,
		[JSON.stringify(SYNCED_TABLES)],
	);
	return JSON.parse(row?.json ?? "[]");
}

async function restorePack(
	vault: UnlockedVault,
	key: Uint8Array,
	bytes: Uint8Array,
	yieldIfDue: YieldIfDue,
): Promise<void> {
	const lines = await decryptPackLines(vault.services.cryptography, [key], bytes, yieldIfDue);
	if (!lines) throw new AppError("decryptionFailed", "key does not authenticate the pack");
	for (const batch of splitIntoBatches(lines, ({ length }) => length)) {
		await yieldIfDue();
		const entries = parsePackLines(batch).flatMap(({ entry }) =>
			entry.type === "record" ? entry : [],
		);
		await mergeEntries(vault, await createRestoredEntries(vault, entries));
		await keepBackupBodies(vault, entries);
	}
	await mergeInbox(vault);
}

/** Jobs are not backed up, so a record that is in progress would stay so after a restore. */
function markJobsInterrupted(store: RecordStore, entry: RawRecordEntry): RawRecordEntry {
	const jobKinds = store
		.getRecords("jobs", ANY_PARENT_ID)
		.flatMap(({ kind, targetId }) => (targetId === entry.id ? kind : []));
	if (jobKinds.length === 0) return entry;
	const changes = JOB_HANDLERS.filter(({ kind }) => jobKinds.includes(kind)).flatMap((handler) =>
		handler.createFailureChanges(entry.id, { code: "jobInterrupted", params: {} }),
	);
	const record = { ...entry.record };
	for (const change of changes) {
		if (change.type === "update" && change.id === entry.id)
			Object.assign(record, change.applyPatch(record));
	}
	return { ...entry, record };
}
