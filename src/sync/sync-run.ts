import { AppError } from "@/src/services/app-error";
import { readIndexedFiles, reconcileIndex, removeFromIndex } from "./file-index";
import { mergeInbox } from "./merge-inbox";
import { receivePacks } from "./receive-packs";
import { sendPacks } from "./send-packs";
import { syncBlobs } from "./sync-blobs";
import type { SyncContext } from "./sync-context";
import { receiveKeyFiles, sendKeyFile } from "./sync-key-files";

/**
 * Brings this device and the directory up to date with each other. It is safe to stop at any point.
 * Returns the number of files that are not readable yet.
 */
export async function syncWithDirectory(context: SyncContext): Promise<number> {
	const { client, services, vaultId } = context;
	const packs = await client.listFiles(`${vaultId}/packs`, ".pack");
	const keyFiles = await client.listFiles(`${vaultId}/keys`, ".key");
	if (packs.length === 0) await assertNoPackIndexed(context);
	const unseenFiles = await reconcileIndex(services.database, [...keyFiles, ...packs]);

	const waitingKeyCount = await receiveKeyFiles(
		context,
		keyFiles.filter((file) => unseenFiles.has(file)),
	);
	await sendKeyFile(context);
	const waitingPackCount = await receivePacks(
		context,
		packs.filter((file) => unseenFiles.has(file)),
	);
	await mergeInbox(context, (fraction) => context.reportProgress({ phase: "merging", fraction }));
	await recoverCancelledDeletions(context);
	await sendPacks(context);
	return waitingKeyCount + waitingPackCount + (await syncBlobs(context));
}

/**
 * If an edit has restored a record that this device had deleted, reads its descendants back from the
 * directory before compaction removes them.
 */
async function recoverCancelledDeletions(context: SyncContext): Promise<void> {
	const { database } = context.services;
	const packs = await database.queryRows<{ path: string }>(
		`SELECT DISTINCT path FROM sync_entries WHERE type = 'record'
		AND record_id IN (SELECT id FROM tombstones WHERE root_id IN (SELECT id FROM records))
		AND revision_id NOT IN (SELECT revision_id FROM sync_inbox)`,
	);
	if (packs.length === 0) return;
	await removeFromIndex(
		database,
		packs.map(({ path }) => path),
	);
	await receivePacks(context, packs);
	await mergeInbox(context);
}

/** The user may have emptied the directory on purpose, so it is not refilled without a question. */
async function assertNoPackIndexed({ services }: SyncContext): Promise<void> {
	const indexedFiles = await readIndexedFiles(services.database);
	if (indexedFiles.some(({ keyId }) => keyId === null))
		throw new AppError("syncDirectoryEmptied", "the directory no longer lists any pack");
}
