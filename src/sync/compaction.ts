import type { Database } from "@/src/services/database";
import { removeFromIndex } from "./file-index";
import { TARGET_PACK_LENGTH } from "./pack";
import type { SyncContext } from "./sync-context";

export const MAX_SPARSE_PACK_COUNT = 200;
/** Each edit of a long document makes a large pack obsolete, so the count alone is no bound. */
const MAX_SPARSE_LENGTH = 50 * TARGET_PACK_LENGTH;

interface PackUsage {
	readonly path: string;
	readonly totalLength: number;
	/** The length of the entries that are still heads. A head in several packs counts in one. */
	readonly headLength: number;
	readonly hasDeletedContent: 0 | 1;
}

/** Returns the packs to replace: those with deleted content, and the sparse ones if they are many. */
export async function selectObsoletePaths(database: Database): Promise<string[]> {
	const packs = await database.queryRows<PackUsage>(
		// Both sets come from indexes alone, because an autosave waits for this query.
		`WITH superseded AS (
			SELECT revision_id FROM sync_entries
			WHERE revision_id NOT IN (SELECT revision_id FROM records)
			AND revision_id NOT IN (SELECT revision_id FROM tombstones UNION ALL SELECT revision_id FROM sync_inbox)
		), repeated AS (
			SELECT revision_id FROM sync_entries GROUP BY revision_id HAVING COUNT(*) > 1
		)
		SELECT path, SUM(length) AS totalLength, SUM(length * isHead * isFirstCopy) AS headLength,
			MAX(type = 'record' AND NOT isHead AND record_id IN (SELECT id FROM tombstones)) AS hasDeletedContent
		FROM (
			SELECT *, revision_id NOT IN superseded AS isHead,
				revision_id NOT IN repeated OR (revision_id, path) IN (
					SELECT revision_id, MIN(path) FROM sync_entries WHERE revision_id IN repeated GROUP BY revision_id
				) AS isFirstCopy
			FROM sync_entries
		)
		GROUP BY path`,
	);
	const sparsePacks = packs.filter(isSparse);
	const sparseLength = sparsePacks.reduce((total, { totalLength }) => total + totalLength, 0);
	const isDue = sparsePacks.length > MAX_SPARSE_PACK_COUNT || sparseLength > MAX_SPARSE_LENGTH;
	return packs
		.filter((pack) => pack.hasDeletedContent || (isDue && isSparse(pack)))
		.map(({ path }) => path);
}

/** Deletes the packs at `paths`, except those that hold one of `unpublishedRecordIds`. */
export async function deleteObsoletePacks(
	{ client, services }: SyncContext,
	paths: string[],
	unpublishedRecordIds: string[],
): Promise<void> {
	for (const path of paths) {
		const neededEntries = await services.database.queryRows(
			"SELECT 1 FROM sync_entries WHERE path = ? AND record_id IN (SELECT value FROM json_each(?))",
			[path, JSON.stringify(unpublishedRecordIds)],
		);
		if (neededEntries.length > 0) continue;
		await client.deleteFile(path);
		await removeFromIndex(services.database, [path]);
	}
}

function isSparse({ headLength }: PackUsage): boolean {
	return headLength < TARGET_PACK_LENGTH / 2;
}
