import type { Database } from "@/src/services/database";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import type { RecordStore } from "@/src/stores/record-store";
import type { RecordEntry } from "@/src/stores/replica-entry";
import { isSuperseding, restoreEntry } from "../causality";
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
	const restoredEntries: RecordEntry[] = [];
	for (const entry of entries.filter(({ id }) => !revokedIds.has(id))) {
		const local = unknownIds.has(entry.id)
			? undefined
			: await store.replica.findRecordEntry(entry.id).catch(ignoreUnreadableRecord);
		const isSuperseded = local && isSuperseding(local.revision, entry.revision);
		restoredEntries.push(restoreEntry(isSuperseded ? local : entry));
	}
	return restoredEntries;
}

/** After a merge, adds a Version for each body among `entries` that lost to a later edit and has none. */
export function keepBackupBodies(store: RecordStore, entries: RecordEntry[]): Promise<void> {
	return store.commitEntries(async (transaction) => {
		for (const entry of entries.filter(({ record }) => record.hasUnversionedEdits)) {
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

/** Restoring an allowed term that the user revoked would let it leave the device without confirmation. */
async function readRevokedTermIds(
	database: Database,
	entries: RecordEntry[],
): Promise<Set<string>> {
	const rows = await database.queryRows<{ id: string }>(
		"SELECT id FROM tombstones WHERE root_id = id AND id IN (SELECT value FROM json_each(?))",
		[JSON.stringify(entries.flatMap(({ table, id }) => (table === "allowedTerms" ? id : [])))],
	);
	return new Set(rows.map(({ id }) => id));
}
