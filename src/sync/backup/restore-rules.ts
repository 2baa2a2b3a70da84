import type { Database } from "@/src/services/database";
import { createTimeSlicer } from "@/src/services/time-slicing";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import type { RecordEntry } from "@/src/stores/replica-entry";
import { CONTENT_FIELD } from "@/src/stores/revision";
import { isJsonEqual } from "@/src/stores/stored-record";
import { isSuperseding, restoreEntry } from "../causality";
import { prepareBodies } from "../entry-body";
import { keepReplacedContent } from "../kept-content";
import type { LocalVault } from "../sync-context";

/**
 * Gives each record a revision that undoes its deletion on any device. A later local revision
 * replaces the backup's, which would otherwise add corrected names and facts to an entity again.
 */
export async function createRestoredEntries(
	{ services, store }: LocalVault,
	entries: RecordEntry[],
): Promise<RecordEntry[]> {
	const revokedIds = await readRevokedTermIds(services.database, entries);
	const unknownIds = await store.replica.findUnknownIds(entries.map(({ id }) => id));
	const yieldIfDue = createTimeSlicer(services.clock);
	const restoredEntries: RecordEntry[] = [];
	for (const entry of entries.filter(({ id }) => !revokedIds.has(id))) {
		const local = unknownIds.has(entry.id)
			? undefined
			: await store.replica.findRecordEntry(entry.id, yieldIfDue).catch(ignoreUnreadableRecord);
		const isSuperseded = local && isSuperseding(local.revision, entry.revision);
		restoredEntries.push(restoreEntry(isSuperseded ? local : entry));
	}
	return restoredEntries;
}

/** After a merge, adds a Version for each body among `entries` that lost to a later edit and has none. */
export async function keepBackupBodies(vault: LocalVault, entries: RecordEntry[]): Promise<void> {
	const replacedEntries: RecordEntry[] = [];
	for (const entry of entries.filter(({ record }) => record.hasUnversionedEdits)) {
		if (await isContentReplaced(vault, entry)) replacedEntries.push(entry);
	}
	const heads = await prepareBodies(vault, replacedEntries);
	await vault.store.commitEntries(async (transaction) => {
		await transaction.reuseEntries(heads);
		for (const entry of replacedEntries) {
			const head = await transaction.findEntry(entry.id).catch(ignoreUnreadableRecord);
			const [version] = head?.type === "record" ? keepReplacedContent(entry, head) : [];
			if (!version || (await transaction.hasRecord(version.id))) continue;
			transaction.writeEntry({
				...version,
				record: { ...version.record, label: "From backup" },
				sortOrder: transaction.allocateSortOrder(),
			});
		}
	});
}

/** Compares the last writes of the content, which spares parsing the stored one. */
async function isContentReplaced(
	{ store }: LocalVault,
	{ id, revision }: RecordEntry,
): Promise<boolean> {
	const [head] = await store.replica.readRawEntries([id]);
	const headWrite = head?.revision.fieldWrites[CONTENT_FIELD];
	return !isJsonEqual(headWrite, revision.fieldWrites[CONTENT_FIELD]);
}

/** Restoring an allowed term that the user revoked would let it leave the device without confirmation. */
async function readRevokedTermIds(
	database: Database,
	entries: RecordEntry[],
): Promise<Set<string>> {
	const termIds = entries.flatMap(({ table, id }) => (table === "allowedTerms" ? id : []));
	if (termIds.length === 0) return new Set();
	const rows = await database.queryRows<{ id: string }>(
		"SELECT id FROM tombstones WHERE root_id = id AND id IN (SELECT value FROM json_each(?))",
		[JSON.stringify(termIds)],
	);
	return new Set(rows.map(({ id }) => id));
}
