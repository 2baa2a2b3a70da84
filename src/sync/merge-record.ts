import { hasErrorCode } from "@/src/services/app-error";
import type { YieldIfDue } from "@/src/services/time-slicing";
import { parseRecordEntry, type RecordEntry, type ReplicaEntry } from "@/src/stores/replica-entry";
import type { ReplicaTransaction } from "@/src/stores/replica-transaction";
import { getParentId, isContentTable, parseContent, ROOT_ID } from "@/src/stores/tables";
import { isSuperseding, restoreEntry } from "./causality";
import { parseEntryBody } from "./entry-body";
import { cacheKeptBody } from "./kept-body";
import {
	type KeptEntry,
	keepLosingContent,
	keepReplacedContent,
	losesUnversionedBody,
} from "./kept-content";
import { mergeFields } from "./merge-fields";

/** Merges `incoming` into the store. Returns false, and writes nothing, if it has to wait. */
export async function mergeRecord(
	transaction: ReplicaTransaction,
	incoming: RecordEntry,
): Promise<boolean> {
	try {
		const local = await transaction.findEntry(incoming.id);
		const isSuperseded = local !== undefined && isSuperseding(local.revision, incoming.revision);
		const isDeletionCancelled =
			local?.type === "tombstone" && (await transaction.hasRecord(local.rootId));
		if (isSuperseded && !isDeletionCancelled) return true;
		const isLocalInvalid = local?.type === "record" && !listDependencyIds(local);
		if (isLocalInvalid || !(await canStoreEntry(transaction, incoming))) return isSuperseded;
		const { head, keptEntries } = resolveHead(local, incoming);
		const newEntries = await selectNewEntries(transaction, keptEntries);
		for (const entry of [head, ...newEntries]) transaction.writeEntry(entry);
		return true;
	} catch (error) {
		// An unreadable record is never overwritten.
		if (hasErrorCode(error, "recordUnreadable")) return false;
		throw error;
	}
}

/** Encodes in time slices the body that `mergeRecord` will keep as a Version, if there is one. */
export async function prepareKeptBody(
	local: RecordEntry,
	incoming: RecordEntry,
	yieldIfDue: YieldIfDue,
): Promise<void> {
	if (isSuperseding(local.revision, incoming.revision)) return;
	if (!listDependencyIds(local) || !listDependencyIds(incoming)) return;
	if (isSuperseding(incoming.revision, local.revision)) {
		if (losesUnversionedBody(local, incoming)) await cacheKeptBody(local, incoming, yieldIfDue);
		return;
	}
	const { merged, loser } = mergeFields(local, incoming);
	if (loser) await cacheKeptBody(loser, merged, yieldIfDue);
}

function resolveHead(
	local: ReplicaEntry | undefined,
	incoming: RecordEntry,
): { head: RecordEntry; keptEntries: KeptEntry[] } {
	if (!local) return { head: incoming, keptEntries: [] };
	if (local.type === "tombstone") return { head: restoreEntry(incoming, local), keptEntries: [] };
	if (isSuperseding(incoming.revision, local.revision))
		return { head: incoming, keptEntries: keepReplacedContent(local, incoming) };
	const { merged, loser } = mergeFields(local, incoming);
	return { head: merged, keptEntries: loser ? keepLosingContent(loser, merged) : [] };
}

/** Omits what another device has already kept, or the user has since deleted. */
async function selectNewEntries(
	transaction: ReplicaTransaction,
	keptEntries: KeptEntry[],
): Promise<RecordEntry[]> {
	const newEntries: RecordEntry[] = [];
	for (const entry of keptEntries) {
		const local = await transaction.findEntry(entry.id);
		if (!local || !isSuperseding(local.revision, entry.revision))
			newEntries.push({ ...entry, sortOrder: transaction.allocateSortOrder() });
	}
	return newEntries;
}

async function canStoreEntry(
	transaction: ReplicaTransaction,
	entry: RecordEntry,
): Promise<boolean> {
	const dependencyIds = listDependencyIds(entry);
	if (!dependencyIds) return false;
	for (const id of dependencyIds) {
		if (id !== ROOT_ID && !(await transaction.hasRecord(id))) return false;
	}
	return true;
}

/** Returns the ids of the parent and any keyframe, or `undefined` if `entry` fits no schema. */
function listDependencyIds(entry: RecordEntry): string[] | undefined {
	try {
		const { table, record } = parseRecordEntry(entry);
		const parentId = getParentId(table, record);
		if (table === "documents") parseEntryBody(entry);
		if (!isContentTable(table) || entry.content === undefined) return [parentId];
		const content = parseContent(table, entry.content);
		return "keyframeId" in content ? [parentId, String(content.keyframeId)] : [parentId];
	} catch {
		return undefined;
	}
}
