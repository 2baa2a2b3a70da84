import assert from "node:assert/strict";
import { getPlainText } from "@/src/documents/body";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { loadVersionBody } from "@/src/editor/versions";
import { decodeUtf8 } from "@/src/services/text-encoding";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { openBlob } from "@/src/stores/encrypted-blob";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import {
	isSyncedTable,
	type RecordTypes,
	SYNCED_TABLES,
	type TableName,
} from "@/src/stores/tables";
import type { SimulationState } from "./simulation-state";

export async function loadAllRecords<Table extends TableName>(
	store: RecordStore,
	table: Table,
): Promise<RecordTypes[Table][]> {
	return (await store.loadRecords(table, ANY_PARENT_ID)).records;
}

/**
 * Lists the tokens in bodies, sources and protected entities. Of the Versions, only those that
 * `isVersionCounted` selects are read.
 */
export async function loadTokens(
	store: RecordStore,
	isVersionCounted: (version: RecordTypes["versions"]) => boolean = () => true,
): Promise<Set<string>> {
	const texts: string[] = [];
	for (const { id } of await loadAllRecords(store, "documents"))
		texts.push(getPlainText(await loadDocumentBody(store, id)));
	for (const { id } of (await loadAllRecords(store, "versions")).filter(isVersionCounted))
		texts.push(getPlainText(await loadVersionBody(store, id)));
	for (const { id } of await loadAllRecords(store, "sources"))
		texts.push(...(await store.loadContent("sources", id)).segments.map(({ text }) => text));
	for (const entity of await loadAllRecords(store, "entities"))
		texts.push(
			...entity.aliases.filter((alias) => entity.protected && entity.fields.role?.includes(alias)),
		);
	return new Set(texts.flatMap((text) => text.split("\n")));
}

export async function assertInvariants(state: SimulationState): Promise<void> {
	const snapshots = new Set<string>();
	for (const device of state.devices) {
		const vault = device.getVault();
		assert.equal(vault.sync.status.getValue().state, "idle");
		const inboxRows = await vault.services.database.queryRows("SELECT 1 FROM sync_inbox");
		assert.equal(inboxRows.length, 0, "entries are still waiting");
		await assertNothingLost(state, vault);
		await assertContentReadable(vault);
		snapshots.add(await readSnapshot(vault));
	}
	assert.equal(snapshots.size, 1, "the devices have not converged");
}

async function assertNothingLost(
	state: SimulationState,
	{ services, store }: UnlockedVault,
): Promise<void> {
	// A losing body counts only if History labels it as one.
	const tokens = await loadTokens(store, ({ label }) => label?.startsWith("Kept from") ?? false);
	for (const token of state.expectedTokens) assert(tokens.has(token), `${token} is lost`);
	for (const { id, privileged, keepResearchLocal } of await loadAllRecords(store, "projects")) {
		if (state.privilegedProjectIds.has(id))
			assert(privileged && keepResearchLocal, `project ${id} lost a flag`);
	}
	for (const { id, blobRef, origin: token } of await loadAllRecords(store, "sources")) {
		if (!blobRef || !state.expectedTokens.has(token)) continue;
		const blob = await openBlob(services, id, blobRef);
		assert.equal(decodeUtf8(await blob.readRange(0, blob.byteCount)), token);
	}
}

async function assertContentReadable({ documents, store }: UnlockedVault): Promise<void> {
	for (const { id } of await loadAllRecords(store, "versions")) await loadVersionBody(store, id);
	for (const { id } of await loadAllRecords(store, "documents")) {
		const { body } = await (await documents.openDocument(id)).readState();
		assert(body.eq(await loadDocumentBody(store, id)), `the editor of ${id} is stale`);
	}
}

async function readSnapshot({ store }: UnlockedVault): Promise<string> {
	const entries: unknown[] = [];
	for (const table of SYNCED_TABLES.filter(isSyncedTable)) {
		for (const id of await store.listRecordIds(table, ANY_PARENT_ID))
			entries.push(await store.replica.findRecordEntry(id));
	}
	return JSON.stringify(entries);
}
