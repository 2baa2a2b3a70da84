import { AppError } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import type { RecordStore } from "@/src/stores/record-store";
import type { RecordEntry } from "@/src/stores/replica-entry";
import { idSchema } from "@/src/stores/schemas/fields";
import { SYNCED_TABLES } from "@/src/stores/tables";
import type { BackupItem } from "@/src/sync/backup/backup-stream";
import { createRestoredEntries, keepBackupBodies } from "@/src/sync/backup/restore-rules";
import { hasPendingBlob, LocalBlobs, listBlobParts } from "@/src/sync/blob-parts";
import { createInboxStatements } from "@/src/sync/inbox";
import { mergeInbox } from "@/src/sync/merge-inbox";
import { decodePack, PackWriter } from "@/src/sync/pack";
import { JOB_HANDLERS } from "./job-handlers";

/**
 * Streams every synced record in packs encrypted with `key`, then every blob. `fraction` is the
 * progress. Returns the number of records and blobs that were left out, being damaged or incomplete.
 */
export async function exportBackupItems(
	{ documents, services, store }: UnlockedVault,
	key: Uint8Array,
	writeItem: (item: BackupItem, fraction: number) => Promise<void>,
): Promise<{ omittedCount: number }> {
	await documents.flushDocuments();
	const parts = await listBlobParts(store);
	const rows = await services.database.queryRows<{ id: string }>(
		`SELECT id FROM records WHERE table_name IN (SELECT value FROM json_each(?))
		ORDER BY table_name NOT IN ('projects', 'entities'), sort_order`,
		[JSON.stringify(SYNCED_TABLES)],
	);
	const omittedIds = new Set<string>();
	let completedCount = 0;
	const getFraction = (): number => completedCount / (rows.length + parts.length);

	const writer = new PackWriter(services.cryptography, key, (bytes) =>
		writeItem({ type: "pack", bytes }, getFraction()),
	);
	for (const { id } of rows) {
		completedCount += 1;
		const entry = await store.replica.findRecordEntry(id).catch(ignoreUnreadableRecord);
		if (entry && !hasPendingBlob(entry))
			await writer.addEntries([markJobsInterrupted(store, entry)]);
		else omittedIds.add(id);
	}
	await writer.flushPack();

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
		for (let item = await readItem(); item; item = await readItem()) {
			// Throws after a lock, when the next unlock's sync may be writing the same blob.
			vault.cipher.getDataKey();
			if (item.type === "pack") await restorePack(vault, key, item.bytes);
			else await localBlobs.writePart(idSchema.parse(item.blobId), item.offset, item.bytes);
		}
	});
}

async function restorePack(
	vault: UnlockedVault,
	key: Uint8Array,
	bytes: Uint8Array,
): Promise<void> {
	const { cryptography, database } = vault.services;
	const items = await decodePack(cryptography, [key], bytes);
	if (!items) throw new AppError("decryptionFailed", "key does not authenticate the pack");
	const entries = items.flatMap(({ entry }) => (entry.type === "record" ? entry : []));
	const restoredEntries = await createRestoredEntries(vault, entries);
	await database.runTransaction(await createInboxStatements(vault.cipher, restoredEntries));
	await mergeInbox(vault);
	await keepBackupBodies(vault.store, entries);
}

/** Jobs are not backed up, so a record that is in progress would stay so after a restore. */
function markJobsInterrupted(store: RecordStore, entry: RecordEntry): RecordEntry {
	const jobKinds = store.getRecords("jobs", entry.id).map(({ kind }) => kind);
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
