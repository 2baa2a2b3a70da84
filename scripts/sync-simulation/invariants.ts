import assert from "node:assert/strict";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { loadVersionBody } from "@/src/editor/versions";
import { decodeUtf8 } from "@/src/services/text-encoding";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { openBlob } from "@/src/stores/encrypted-blob";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { isSyncedTable, TABLE_NAMES } from "@/src/stores/tables";
import type { SimulationState } from "./simulation-state";
import { loadAllRecords, loadTokens } from "./stored-tokens";

export async function assertInvariants(state: SimulationState): Promise<void> {
	const snapshots = new Set<string>();
	for (const device of state.devices) {
		const vault = device.getVault();
		assert.equal(vault.sync.status.getValue().state, "idle");
		const inboxRows = await vault.services.database.queryRows("SELECT 1 FROM sync_inbox");
		assert.equal(inboxRows.length, 0, "sync_inbox must be empty");
		await assertNoDataLoss(state, vault);
		await assertContentReadable(vault);
		snapshots.add(await readSnapshot(vault));
	}
	assert.equal(snapshots.size, 1, "every device must have the same synced records");
}

async function assertNoDataLoss(
	state: SimulationState,
	{ services, store }: UnlockedVault,
): Promise<void> {
	// A losing body counts only if History labels it as one.
	const tokens = await loadTokens(store, ({ label }) => label?.startsWith("Kept from") ?? false);
	for (const token of state.expectedTokens) assert(tokens.has(token), `token ${token} is missing`);
	for (const { id, privileged, keepResearchLocal } of await loadAllRecords(store, "projects")) {
		if (state.privilegedProjectIds.has(id))
			assert(
				privileged && keepResearchLocal,
				`project ${id} must keep privileged and keepResearchLocal`,
			);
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
		assert(
			body.eq(await loadDocumentBody(store, id)),
			`the controller of document ${id} has a stale body`,
		);
	}
}

async function readSnapshot({ store }: UnlockedVault): Promise<string> {
	const entries: unknown[] = [];
	for (const table of TABLE_NAMES.filter(isSyncedTable)) {
		for (const id of await store.listRecordIds(table, ANY_PARENT_ID))
			entries.push(await store.replica.findRecordEntry(id));
	}
	return JSON.stringify(entries);
}
