import type { SqlStatement } from "@/src/services/database";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { createForegroundSlicer } from "@/src/services/time-slicing";
import type { RecordCipher } from "@/src/stores/record-cipher";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import { type ReplicaEntry, replicaEntrySchema } from "@/src/stores/replica-entry";
import type { Revision } from "@/src/stores/revision";
import type { PackItem } from "./pack";
import type { LocalVault } from "./sync-context";

/*
 * The inbox holds the entries that were received and are not merged yet. One stays there while its
 * parent or keyframe is missing, or while this release cannot parse it.
 */
const ADDRESS = { table: "sync_inbox", part: "record" } as const;

/** These merge before all other records, so an interrupted merge leaves no text without its entities. */
const PRIORITY_SORT_ORDERS = new Map([
	["projects", -2],
	["entities", -1],
]);

export function createInboxStatements(
	cipher: RecordCipher,
	items: PackItem[],
): Promise<SqlStatement[]> {
	return Promise.all(
		items.map(async ({ entry, line }) => {
			const { revisionId } = entry.revision;
			const sortOrder =
				entry.type === "record" ? (PRIORITY_SORT_ORDERS.get(entry.table) ?? entry.sortOrder) : null;
			const ciphertext = await cipher.encryptJson({ ...ADDRESS, id: revisionId }, encodeUtf8(line));
			return {
				sql: `REPLACE INTO sync_inbox (revision_id, record_id, type, sort_order, ciphertext)
					VALUES (?, ?, ?, ?, ?)`,
				params: [revisionId, entry.id, entry.type, sortOrder, ciphertext],
			};
		}),
	);
}

export function createInboxRemoval({ revisionId }: Revision): SqlStatement {
	return { sql: "DELETE FROM sync_inbox WHERE revision_id = ?", params: [revisionId] };
}

/** Omits the entries that are missing or unreadable. */
export async function readInboxEntries(
	{ cipher, services }: LocalVault,
	revisionIds: string[],
): Promise<ReplicaEntry[]> {
	const rows = await services.database.queryRows<{ id: string; ciphertext: Uint8Array }>(
		`SELECT revision_id AS id, ciphertext FROM json_each(?) AS ids
		JOIN sync_inbox ON revision_id = ids.value ORDER BY ids.key`,
		[JSON.stringify(revisionIds)],
	);
	const yieldIfDue = createForegroundSlicer(services);
	const entries = await Promise.all(
		rows.map(({ id, ciphertext }) =>
			cipher
				.decryptValue({ ...ADDRESS, id }, ciphertext, replicaEntrySchema.parse, yieldIfDue)
				.catch(ignoreUnreadableRecord),
		),
	);
	return entries.filter((entry) => entry !== undefined);
}
