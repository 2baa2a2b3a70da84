import { v4 as createId, v5 as deriveId } from "uuid";
import type { RecordEntry } from "@/src/stores/replica-entry";
import { CONTENT_FIELD, type Revision } from "@/src/stores/revision";
import { MAX_SOURCE_TITLE_LENGTH } from "@/src/stores/schemas/source";
import { parseRecord, type RecordTypes, type TableName } from "@/src/stores/tables";
import { hasEqualContent } from "./entry-body";
import { encodeKeptBody } from "./kept-body";

/** A record that holds content which a merge would otherwise drop. */
export type KeptEntry = Omit<RecordEntry, "sortOrder">;

/** Keeps a body as a Version with a conflict record, and a source's text as a new note. */
export function keepLosingContent(loser: RecordEntry, winner: RecordEntry): KeptEntry[] {
	const write = loser.revision.fieldWrites[CONTENT_FIELD];
	if (!write) return [];
	const { deviceId, deviceName, logicalTime } = write;
	const observedTimes = { [deviceId]: logicalTime };
	if (loser.table === "sources") return [createNote(loser, deviceName, observedTimes)];
	if (loser.table !== "documents") return [];
	const version = createVersion(loser, winner, `Kept from ${deviceName}`, observedTimes);
	const id = deriveId("conflict", version.id);
	const conflict = { id, documentId: loser.id, versionId: version.id, deviceName };
	return [version, createEntry("conflicts", conflict, observedTimes)];
}

/**
 * Keeps a body that no Version holds before a later revision replaces it. The Version observes no
 * write, because it is not an edit and must not cancel a deletion.
 */
export function keepReplacedContent(replaced: RecordEntry, successor: RecordEntry): KeptEntry[] {
	if (!losesUnversionedBody(replaced, successor)) return [];
	return [createVersion(replaced, successor, "Before sync", {})];
}

export function losesUnversionedBody(replaced: RecordEntry, successor: RecordEntry): boolean {
	if (replaced.table !== "documents" || !replaced.record.hasUnversionedEdits) return false;
	return !hasEqualContent(replaced, successor);
}

function createVersion(
	entry: RecordEntry,
	replacement: RecordEntry,
	label: string,
	observedTimes: Revision["observedTimes"],
): KeptEntry {
	const document = parseRecord("documents", entry.record);
	const { json, preview } = encodeKeptBody(entry, replacement);
	const version: RecordTypes["versions"] = {
		id: deriveKeptId(entry),
		documentId: document.id,
		parentVersionId: document.currentVersionId,
		kind: "edit",
		label,
		wordCount: document.wordCount,
		preview,
		createdAt: document.updatedAt,
	};
	return {
		...createEntry("versions", version, observedTimes),
		content: { encoding: "full", json },
	};
}

function createNote(
	entry: RecordEntry,
	deviceName: string,
	observedTimes: Revision["observedTimes"],
): KeptEntry {
	const source = parseRecord("sources", entry.record);
	const note: RecordTypes["sources"] = {
		...source,
		id: deriveKeptId(entry),
		kind: "note",
		title: `Kept from ${deviceName}: ${source.title}`.slice(0, MAX_SOURCE_TITLE_LENGTH),
		blobRef: null,
		state: "ready",
		error: null,
	};
	return { ...createEntry("sources", note, observedTimes), content: entry.content };
}

/** Every device derives the same id for one write, so the content is kept once. */
function deriveKeptId({ id, revision }: RecordEntry): string {
	const write = revision.fieldWrites[CONTENT_FIELD];
	return deriveId(`${write?.deviceId}/${write?.logicalTime}`, id);
}

function createEntry<Table extends TableName>(
	table: Table,
	record: RecordTypes[Table],
	observedTimes: Revision["observedTimes"],
): KeptEntry {
	const revision = { revisionId: createId(), observedTimes, fieldWrites: {} };
	return { type: "record", table, id: record.id, revision, record };
}
