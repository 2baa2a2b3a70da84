import { createHash } from "node:crypto";
import { getPlainText } from "@/src/documents/body";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { loadVersionBody } from "@/src/editor/versions";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { openRecording } from "@/src/speech/recording/recording-blob";
import { openBlob } from "@/src/stores/encrypted-blob";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import { isContentTable, isSyncedTable, TABLE_NAMES, type TableName } from "@/src/stores/tables";

export const FIXTURE_PASSPHRASE = "correct horse battery";
/** The transcript of the one segment that the fixture's unfinished job has logged. */
export const CHECKPOINTED_TEXT = "This was transcribed before the lock.";

/** By record id. */
type Entries = Record<string, { table: TableName; record: unknown; content: unknown }>;

interface VaultDump {
	readonly entries: Entries;
	/** The SHA-256 of each blob's plaintext, by source id. */
	readonly blobDigests: Record<string, string>;
}

/** Reads every synced record, content and blob as the app does. Rejects if one is unreadable. */
export async function dumpVault({ services, store }: UnlockedVault): Promise<VaultDump> {
	const entries = await dumpTables(store, TABLE_NAMES.filter(isSyncedTable));
	const blobDigests: VaultDump["blobDigests"] = {};
	for (const source of store.getRecords("sources", ANY_PARENT_ID)) {
		const { id, kind, blobRef } = source;
		if (!blobRef) continue;
		const blob = await (kind === "audio"
			? openRecording(services, source)
			: openBlob(services, id, blobRef));
		const bytes = await blob.readRange(0, blob.byteCount);
		blobDigests[id] = createHash("sha256").update(bytes).digest("hex");
	}
	return { entries, blobDigests };
}

/** Reads the records that neither sync nor a backup holds. */
export function dumpDeviceRecords({ store }: UnlockedVault): Promise<Entries> {
	return dumpTables(
		store,
		TABLE_NAMES.filter((table) => !isSyncedTable(table)),
	);
}

async function dumpTables(store: RecordStore, tables: TableName[]): Promise<Entries> {
	const entries: Entries = {};
	for (const table of tables) {
		for (const id of await store.listRecordIds(table, ANY_PARENT_ID)) {
			const record = await store.loadRecord(table, id);
			// A queued source has no text yet.
			const isQueued = "state" in record && record.state === "queued";
			const content = isQueued ? null : await loadDecodedContent(store, table, id);
			entries[id] = { table, record, content };
		}
	}
	return entries;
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
