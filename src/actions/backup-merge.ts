import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteOrphanedBlobs } from "@/src/stores/blobs";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { BackupItem } from "@/src/sync/backup/backup-stream";
import { restoreBackupItems } from "./backup-items";
import { updateSettings } from "./settings";

const REPORTED_TABLES = ["projects", "documents", "versions", "sources", "entities"] as const;
export type ReportedTable = (typeof REPORTED_TABLES)[number];

export interface MergeReport {
	/** Omits each table that gained no record. */
	readonly additions: { readonly table: ReportedTable; readonly recordCount: number }[];
	/** The records left in the inbox: their local copy is unreadable, or they need a newer release. */
	readonly unmergedCount: number;
}

/** Runs `restoreBackupItems` and reports what changed. If it rejects, `isRestoreUnfinished` stays set. */
export async function mergeBackup(
	vault: UnlockedVault,
	key: Uint8Array,
	readItem: () => Promise<BackupItem | undefined>,
): Promise<MergeReport> {
	await updateSettings(vault, { isRestoreUnfinished: true });
	// A deleted source's blob may be corrupt, and a restore only appends to an existing file.
	await deleteOrphanedBlobs(vault.services);
	const initialIds = new Set(await listInboxIds(vault));
	for (const table of REPORTED_TABLES) {
		for (const id of await vault.store.listRecordIds(table, ANY_PARENT_ID)) initialIds.add(id);
	}
	const countNewIds = (ids: string[]): number => ids.filter((id) => !initialIds.has(id)).length;

	await restoreBackupItems(vault, key, readItem);

	const unmergedCount = countNewIds(await listInboxIds(vault));
	const additions: MergeReport["additions"] = [];
	for (const table of REPORTED_TABLES) {
		const recordCount = countNewIds(await vault.store.listRecordIds(table, ANY_PARENT_ID));
		if (recordCount > 0) additions.push({ table, recordCount });
	}
	await updateSettings(vault, { isRestoreUnfinished: false });
	return { additions, unmergedCount };
}

async function listInboxIds({ services }: UnlockedVault): Promise<string[]> {
	const rows = await services.database.queryRows<{ id: string }>(
		"SELECT revision_id AS id FROM sync_inbox",
	);
	return rows.map(({ id }) => id);
}
