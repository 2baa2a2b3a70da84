import type { Body } from "@/src/documents/body";
import { createForegroundSlicer } from "@/src/services/time-slicing";
import { deleteOrphanedBlobs } from "@/src/stores/blobs";
import { type RecordEntry, type ReplicaEntry, stringifyEntry } from "@/src/stores/replica-entry";
import type { ReplicaTransaction } from "@/src/stores/replica-transaction";
import type { Revision } from "@/src/stores/revision";
import { splitIntoBatches } from "./batches";
import { isSuperseding } from "./causality";
import { parseEntryBody, prepareBodies } from "./entry-body";
import { createInboxRemoval, createInboxStatements, readInboxEntries } from "./inbox";
import { mergeRecord, prepareKeptBody } from "./merge-record";
import { mergeTombstones } from "./merge-tombstones";
import type { PackItem } from "./pack";
import type { LocalVault } from "./sync-context";

interface InboxRow {
	readonly revisionId: string;
	readonly byteCount: number;
}

/** Merges every entry that does not have to wait. `onProgress` can throw to stop between batches. */
export async function mergeInbox(
	vault: LocalVault,
	onProgress?: (fraction: number) => void,
): Promise<void> {
	await removeSupersededEntries(vault);
	let mergedCount: number;
	// Records come first, so that an edit cancels a deletion that arrives with it.
	do {
		mergedCount =
			(await mergeInboxRecords(vault, onProgress)) + (await mergeInboxTombstones(vault));
	} while (mergedCount > 0);
}

/** Merges one batch of `entries` in one transaction. Only those that have to wait enter the inbox. */
export function mergeEntries(vault: LocalVault, entries: RecordEntry[]): Promise<void> {
	return commitMerge(vault, entries, async (transaction) => {
		const waitingItems: PackItem[] = [];
		for (const entry of entries) {
			if (!(await mergeRecord(transaction, entry)))
				waitingItems.push({ entry, line: stringifyEntry(entry) });
		}
		for (const statement of await createInboxStatements(vault.cipher, waitingItems))
			transaction.addStatement(statement);
	});
}

/** Without this, each autosave that another device published would become a Version or a conflict. */
async function removeSupersededEntries(vault: LocalVault): Promise<void> {
	const { database } = vault.services;
	const groups = await database.queryRows<{ revisionIds: string }>(
		`SELECT group_concat(revision_id) AS revisionIds FROM sync_inbox
		WHERE type = 'record' GROUP BY record_id HAVING COUNT(*) > 1`,
	);
	const superseded: Revision[] = [];
	for (const { revisionIds } of groups) {
		const revisions: Revision[] = [];
		for (const revisionId of revisionIds.split(",")) {
			const [entry] = await readInboxEntries(vault, [revisionId]);
			if (entry) revisions.push(entry.revision);
		}
		superseded.push(
			...revisions.filter((revision) =>
				revisions.some((other) => other !== revision && isSuperseding(other, revision)),
			),
		);
	}
	if (superseded.length > 0) await database.runTransaction(superseded.map(createInboxRemoval));
}

async function mergeInboxRecords(
	vault: LocalVault,
	onProgress?: (fraction: number) => void,
): Promise<number> {
	const rows = await listInboxRows(vault, "record");
	const batches = [...splitIntoBatches(rows, ({ byteCount }) => byteCount)];
	let mergedCount = 0;
	for (const [index, batch] of batches.entries()) {
		onProgress?.(index / batches.length);
		const entries = await readInboxEntries(
			vault,
			batch.map(({ revisionId }) => revisionId),
		);
		await commitMerge(vault, entries, async (transaction) => {
			for (const entry of entries) {
				if (entry.type !== "record" || !(await mergeRecord(transaction, entry))) continue;
				transaction.addStatement(createInboxRemoval(entry.revision));
				mergedCount += 1;
			}
		});
	}
	return mergedCount;
}

async function mergeInboxTombstones(vault: LocalVault): Promise<number> {
	const rows = await listInboxRows(vault, "tombstone");
	const entries = await readInboxEntries(
		vault,
		rows.map(({ revisionId }) => revisionId),
	);
	const tombstones = entries.filter((entry) => entry.type === "tombstone");
	if (tombstones.length === 0) return 0;
	await commitMerge(vault, tombstones, async (transaction) => {
		await mergeTombstones(transaction, tombstones, vault.deviceId);
		for (const { revision } of tombstones) transaction.addStatement(createInboxRemoval(revision));
	});
	await deleteOrphanedBlobs(vault.services);
	await vault.services.database.purgeDeletedPages();
	return tombstones.length;
}

/** A record's parent and keyframe sort before it. */
function listInboxRows({ services }: LocalVault, type: ReplicaEntry["type"]): Promise<InboxRow[]> {
	return services.database.queryRows(
		`SELECT revision_id AS revisionId, LENGTH(ciphertext) AS byteCount FROM sync_inbox
		WHERE type = ? ORDER BY sort_order`,
		[type],
	);
}

/** Commits through the controllers of the open documents among `entries`. */
async function commitMerge(
	vault: LocalVault,
	entries: ReplicaEntry[],
	writeEntries: (transaction: ReplicaTransaction) => Promise<void>,
): Promise<void> {
	const ids = entries.map(({ id }) => id);
	const localEntries = await prepareBodies(vault, entries);
	await prepareKeptBodies(vault, entries, localEntries);
	await vault.documents.runExternalCommit(new Set(ids), () =>
		vault.store.commitEntries(async (transaction) => {
			await transaction.prefetchUnknownIds(ids);
			await transaction.reuseEntries(localEntries);
			await writeEntries(transaction);
			return parseBodies(
				transaction.getWrittenEntries().filter((entry) => entry.type === "record"),
			);
		}),
	);
}

async function prepareKeptBodies(
	{ services }: LocalVault,
	entries: ReplicaEntry[],
	localEntries: RecordEntry[],
): Promise<void> {
	const yieldIfDue = createForegroundSlicer(services);
	for (const entry of entries) {
		if (entry.type !== "record" || entry.table !== "documents") continue;
		const local = localEntries.find(({ id, table }) => id === entry.id && table === entry.table);
		if (local) await prepareKeptBody(local, entry, yieldIfDue);
	}
}

function parseBodies(entries: RecordEntry[]): Map<string, Body> {
	const documents = entries.filter(({ table }) => table === "documents");
	return new Map(documents.map((entry) => [entry.id, parseEntryBody(entry)]));
}
