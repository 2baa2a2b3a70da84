import type { Database } from "@/src/services/database";
import { SYNCED_TABLES } from "@/src/stores/tables";

/** The revision that this device holds of a record, or one that waits in its inbox. */
export interface Head {
	readonly source: "records" | "tombstones" | "inbox";
	readonly recordId: string;
	readonly revisionId: string;
	/** The heads of one group go in the same pack. */
	readonly groupId: string;
	/** 1 while a job on this device works on the record. */
	readonly hasJob: 0 | 1;
}

/**
 * Lists the heads that no indexed pack holds, apart from those at `ignoredPaths`. A project's group
 * has all its entities, published or not, so that no pack can create or restore it without the names
 * to screen. The tombstones of one deletion are a whole group too.
 */
export async function listUnpublishedGroups(
	database: Database,
	ignoredPaths: string[],
): Promise<Head[][]> {
	const heads = await database.queryRows<Head>(
		// An autosave waits for this query, so it compares two indexes and reads no published row. The
		// unary plus keeps SQLite from starting at `records_by_table`.
		`WITH ignored_paths AS (
			SELECT value FROM json_each(?)
		), ignored_revisions AS (
			SELECT revision_id FROM sync_entries AS entry WHERE path IN ignored_paths AND NOT EXISTS (
				SELECT 1 FROM sync_entries WHERE revision_id = entry.revision_id AND path NOT IN ignored_paths
			)
		), unpublished_revisions AS (
			SELECT revision_id FROM (
				SELECT revision_id FROM records
				UNION ALL SELECT revision_id FROM tombstones
				UNION ALL SELECT revision_id FROM sync_inbox
			)
			WHERE revision_id NOT IN (SELECT revision_id FROM sync_entries) OR revision_id IN ignored_revisions
		), unpublished (source, recordId, revisionId, groupId, sortOrder) AS (
			SELECT 'records', id, revision_id, iif(table_name = 'entities', parent_id, id), sort_order
			FROM records
			WHERE revision_id IN unpublished_revisions AND +table_name IN (SELECT value FROM json_each(?))
			UNION ALL SELECT 'tombstones', id, revision_id, root_id, 0 FROM tombstones
			WHERE revision_id IN unpublished_revisions
			UNION ALL SELECT 'inbox', record_id, revision_id, revision_id, sort_order FROM sync_inbox
			WHERE revision_id IN unpublished_revisions
		), selected AS (
			SELECT * FROM unpublished
			UNION SELECT 'tombstones', id, revision_id, root_id, 0 FROM tombstones
			WHERE root_id IN (SELECT groupId FROM unpublished WHERE source = 'tombstones')
			UNION SELECT 'records', id, revision_id, parent_id, sort_order FROM records
			WHERE table_name = 'entities'
			AND parent_id IN (SELECT recordId FROM unpublished WHERE source = 'records')
		)
		SELECT *, recordId IN (SELECT parent_id FROM records WHERE table_name = 'jobs') AS hasJob
		FROM selected ORDER BY sortOrder`,
		[JSON.stringify(ignoredPaths), JSON.stringify(SYNCED_TABLES)],
	);
	const groups = new Map<string, Head[]>();
	for (const head of heads) {
		const group = groups.get(head.groupId) ?? [];
		group.push(head);
		groups.set(head.groupId, group);
	}
	return [...groups.values()];
}
