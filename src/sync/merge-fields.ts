import type { RecordEntry } from "@/src/stores/replica-entry";
import { CONTENT_FIELD, type FieldWrite, type Revision } from "@/src/stores/revision";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import type { RecordFields } from "@/src/stores/stored-record";
import { hasObservedWrite, joinRevisions } from "./causality";
import { hasEqualContent } from "./entry-body";
import { keepPrivacyFields } from "./merge-privacy";

/** A body and the fields that describe it, which must come from the same revision. */
const BODY_FIELDS: string[] = [
	CONTENT_FIELD,
	...(["currentVersionId", "hasUnversionedEdits", "wordCount"] satisfies (keyof DocumentRecord)[]),
];

interface FieldMerge {
	readonly merged: RecordEntry;
	/** The entry whose content lost to a write that had not observed it. */
	readonly loser?: RecordEntry;
}

/**
 * Merges two concurrent revisions of a record. The last write of each field wins, so that renaming
 * or moving a document on a stale device does not replace its body.
 */
export function mergeFields(first: RecordEntry, second: RecordEntry): FieldMerge {
	let record: RecordFields = {};
	const fieldWrites: Revision["fieldWrites"] = {};
	for (const field of new Set([...listFields(first), ...listFields(second)])) {
		const winner = selectWinner(first, second, field);
		const write = winner.revision.fieldWrites[field];
		if (write) fieldWrites[field] = write;
		if (field in winner.record) record[field] = winner.record[field];
	}
	record = keepPrivacyFields(keepPrivacyFields(record, first), second);

	const winner = selectWinner(first, second, CONTENT_FIELD);
	const loser = winner === first ? second : first;
	const losingWrite = loser.revision.fieldWrites[CONTENT_FIELD];
	const isConflict =
		losingWrite &&
		!hasObservedWrite(winner.revision, losingWrite) &&
		!hasEqualContent(winner, loser);
	const revision = joinRevisions(first.revision, second.revision, fieldWrites);
	return { merged: { ...winner, record, revision }, loser: isConflict ? loser : undefined };
}

/** Includes the content, and an optional field that a write has removed. */
function listFields({ record, revision }: RecordEntry): string[] {
	return Object.keys({ ...record, ...revision.fieldWrites });
}

function selectWinner(first: RecordEntry, second: RecordEntry, field: string): RecordEntry {
	const isBodyField = first.table === "documents" && BODY_FIELDS.includes(field);
	for (const name of isBodyField ? BODY_FIELDS : [field]) {
		const order = compareWrites(
			first.revision.fieldWrites[name],
			second.revision.fieldWrites[name],
		);
		if (order !== 0) return order > 0 ? first : second;
	}
	return first;
}

function compareWrites(first: FieldWrite | undefined, second: FieldWrite | undefined): number {
	const timeOrder = (first?.logicalTime ?? 0) - (second?.logicalTime ?? 0);
	if (timeOrder !== 0 || !first || !second || first.deviceId === second.deviceId) return timeOrder;
	return first.deviceId > second.deviceId ? 1 : -1;
}
