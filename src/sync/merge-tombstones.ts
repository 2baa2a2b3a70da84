import { ignoreUnreadableRecord, type SubtreeRecord } from "@/src/stores/record-reader";
import type { RecordEntry, Tombstone } from "@/src/stores/replica-entry";
import type { ReplicaTransaction } from "@/src/stores/replica-transaction";
import { createRevision, getLogicalTime } from "@/src/stores/revision";
import { isSyncedTable } from "@/src/stores/tables";
import { isSuperseding, joinRevisions, restoreEntry } from "./causality";

/**
 * Applies each deletion whole or not at all. If its subtree holds a write that it did not observe,
 * every record in it is restored, so that a project keeps its entities and a delta its keyframe.
 */
export async function mergeTombstones(
	transaction: ReplicaTransaction,
	incoming: Tombstone[],
	deviceId: string,
): Promise<void> {
	const tombstones = new Map<string, Tombstone>();
	for (const tombstone of incoming)
		tombstones.set(tombstone.id, joinTombstones(tombstones.get(tombstone.id), tombstone));

	const deletedRecords = new Map<string, SubtreeRecord>();
	for (const rootId of new Set(incoming.map(({ rootId }) => rootId))) {
		const subtree = await transaction.readSubtree(rootId);
		if (!subtree.every((record) => canDeleteRecord(record, tombstones.get(record.id)))) continue;
		for (const record of subtree) deletedRecords.set(record.id, record);
	}

	for (const record of deletedRecords.values()) {
		transaction.deleteRows(record);
		if (isSyncedTable(record.table))
			transaction.writeEntry(tombstones.get(record.id) ?? createTombstone(record, deviceId));
	}
	for (const tombstone of tombstones.values()) {
		if (!deletedRecords.has(tombstone.id)) await mergeWithoutDeleting(transaction, tombstone);
	}
}

function canDeleteRecord(
	{ table, stored }: SubtreeRecord,
	tombstone: Tombstone | undefined,
): boolean {
	if (!isSyncedTable(table)) return true;
	if (!stored) return tombstone !== undefined;
	if (!tombstone) return getLogicalTime(stored.revision) === 0;
	return isSuperseding(tombstone.revision, stored.revision);
}

async function mergeWithoutDeleting(
	transaction: ReplicaTransaction,
	tombstone: Tombstone,
): Promise<void> {
	const local = await transaction.findEntry(tombstone.id).catch(ignoreUnreadableRecord);
	if (local?.type === "record") {
		if (isRestoreNeeded(local, tombstone)) transaction.writeEntry(restoreEntry(local, tombstone));
	} else if (!(await transaction.hasRecord(tombstone.id))) {
		const joined = joinTombstones(local, tombstone);
		if (joined !== local) transaction.writeEntry(joined);
	}
}

function isRestoreNeeded({ record, revision }: RecordEntry, tombstone: Tombstone): boolean {
	return (
		isSuperseding(tombstone.revision, revision) ||
		tombstone.privacyFlags.some((flag) => !record[flag])
	);
}

function joinTombstones(first: Tombstone | undefined, second: Tombstone): Tombstone {
	if (first && isSuperseding(first.revision, second.revision)) return first;
	if (!first || isSuperseding(second.revision, first.revision)) return second;
	return {
		...first,
		revision: joinRevisions(first.revision, second.revision, {}),
		privacyFlags: [...new Set([...first.privacyFlags, ...second.privacyFlags])],
	};
}

/** For a Version that a merge added and the deleting device never received. */
function createTombstone({ table, id }: SubtreeRecord, deviceId: string): Tombstone {
	const revision = createRevision(undefined, deviceId, 0);
	return { type: "tombstone", table, id, revision, rootId: id, privacyFlags: [] };
}
