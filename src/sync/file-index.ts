import type { Database, SqlStatement } from "@/src/services/database";
import type { ListedFile } from "./directory-client";
import type { PackItem } from "./pack";

/** A key file or pack in the directory that this device has written, or read without error. */
interface IndexedFile {
	readonly path: string;
	readonly byteCount: number;
	/** It is `null` for a pack. */
	readonly keyId: string | null;
}

export const CLEAR_INDEX_STATEMENTS: readonly SqlStatement[] = [
	{ sql: "DELETE FROM sync_files" },
	{ sql: "DELETE FROM sync_entries" },
];

export function readIndexedFiles(database: Database): Promise<IndexedFile[]> {
	return database.queryRows(
		"SELECT path, byte_count AS byteCount, key_id AS keyId FROM sync_files",
	);
}

export function createIndexStatements(
	{ path, byteCount, keyId }: IndexedFile,
	items: PackItem[] = [],
): SqlStatement[] {
	const rows = items.map(({ entry, line }) => [
		entry.id,
		entry.revision.revisionId,
		entry.type,
		line.length,
	]);
	return [
		{
			sql: "INSERT INTO sync_files (path, byte_count, key_id) VALUES (?, ?, ?)",
			params: [path, byteCount, keyId],
		},
		{
			sql: `INSERT INTO sync_entries (path, record_id, revision_id, type, length)
				SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
			params: [path, JSON.stringify(rows)],
		},
	];
}

export async function removeFromIndex(database: Database, paths: string[]): Promise<void> {
	if (paths.length === 0) return;
	const params = [JSON.stringify(paths)];
	await database.runTransaction([
		{ sql: "DELETE FROM sync_files WHERE path IN (SELECT value FROM json_each(?))", params },
		{ sql: "DELETE FROM sync_entries WHERE path IN (SELECT value FROM json_each(?))", params },
	]);
}

/**
 * Removes the files that are gone or have another size, so that their entries count as unpublished.
 * Returns the listed files that are not in the index.
 */
export async function reconcileIndex(
	database: Database,
	listedFiles: ListedFile[],
): Promise<Set<ListedFile>> {
	const indexedFiles = await readIndexedFiles(database);
	const unmatchedSizes = new Map(indexedFiles.map(({ path, byteCount }) => [path, byteCount]));
	const unseenFiles = new Set<ListedFile>();
	for (const file of listedFiles) {
		const indexedSize = unmatchedSizes.get(file.path);
		const isIndexed = indexedSize !== undefined && (file.byteCount ?? indexedSize) === indexedSize;
		if (isIndexed) unmatchedSizes.delete(file.path);
		else unseenFiles.add(file);
	}
	await removeFromIndex(database, [...unmatchedSizes.keys()]);
	return unseenFiles;
}
