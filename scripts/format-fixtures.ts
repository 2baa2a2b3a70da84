import { createHash } from "node:crypto";
import { getPlainText } from "@/src/documents/body";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { loadVersionBody } from "@/src/editor/versions";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { openBlob } from "@/src/stores/encrypted-blob";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import { isContentTable, isSyncedTable, SYNCED_TABLES, type TableName } from "@/src/stores/tables";

export const FIXTURE_PASSPHRASE = "correct horse battery";

interface VaultDump {
	/** By record id. */
	readonly entries: Record<string, { table: TableName; record: unknown; content: unknown }>;
	/** The SHA-256 of each blob's plaintext, by source id. */
	readonly blobDigests: Record<string, string>;
}

/** Reads every synced record, content and blob as the app does. Rejects if one is unreadable. */
export async function dumpVault({ services, store }: UnlockedVault): Promise<VaultDump> {
	const dump: VaultDump = { entries: {}, blobDigests: {} };
	for (const table of SYNCED_TABLES.filter(isSyncedTable)) {
		for (const id of await store.listRecordIds(table, ANY_PARENT_ID)) {
			const record = await store.loadRecord(table, id);
			dump.entries[id] = { table, record, content: await loadDecodedContent(store, table, id) };
		}
	}
	for (const { id, blobRef } of store.getRecords("sources", ANY_PARENT_ID)) {
		if (!blobRef) continue;
		const blob = await openBlob(services, id, blobRef);
		const bytes = await blob.readRange(0, blob.byteCount);
		dump.blobDigests[id] = createHash("sha256").update(bytes).digest("hex");
	}
	return dump;
}

async function loadDecodedContent(
	store: RecordStore,
	table: TableName,
	id: string,
): Promise<unknown> {
	if (table === "documents") return (await loadDocumentBody(store, id)).toJSON();
	if (table === "versions") return getPlainText(await loadVersionBody(store, id));
	return isContentTable(table) ? store.loadContent(table, id) : null;
}
