import { v4 as createId } from "uuid";
import type { RecordEntry, Tombstone } from "@/src/stores/replica-entry";
import {
	createRevision,
	type FieldWrite,
	getLogicalTime,
	type Revision,
} from "@/src/stores/revision";
import { setPrivacyFlags } from "./merge-privacy";

export function hasObservedWrite(
	{ observedTimes }: Revision,
	{ deviceId, logicalTime }: Pick<FieldWrite, "deviceId" | "logicalTime">,
): boolean {
	return (observedTimes[deviceId] ?? 0) >= logicalTime;
}

function hasObservedRevision(revision: Revision, other: Revision): boolean {
	return Object.entries(other.observedTimes).every(([deviceId, logicalTime]) =>
		hasObservedWrite(revision, { deviceId, logicalTime }),
	);
}

/**
 * True if `revision` is `other` or replaces it. Two devices that merge the same writes create
 * equivalent revisions, of which the greater id is kept, so that merging ends.
 */
export function isSuperseding(revision: Revision, other: Revision): boolean {
	if (!hasObservedRevision(revision, other)) return false;
	return !hasObservedRevision(other, revision) || revision.revisionId >= other.revisionId;
}

/** Returns a revision that supersedes two concurrent ones and adds no write of its own. */
export function joinRevisions(
	first: Revision,
	second: Revision,
	fieldWrites: Revision["fieldWrites"],
): Revision {
	const observedTimes = { ...first.observedTimes };
	for (const [deviceId, logicalTime] of Object.entries(second.observedTimes))
		observedTimes[deviceId] = Math.max(observedTimes[deviceId] ?? 0, logicalTime);
	return { revisionId: createId(), observedTimes, fieldWrites };
}

/**
 * Gives `entry` a revision that no tombstone has observed. It writes under a new device id, because
 * this device's id would claim that `entry` includes all its earlier writes.
 */
export function restoreEntry(entry: RecordEntry, tombstone?: Tombstone): RecordEntry {
	return {
		...entry,
		record: setPrivacyFlags(entry.record, tombstone?.privacyFlags ?? []),
		revision: createRevision(entry.revision, createId(), getLogicalTime(tombstone?.revision)),
	};
}
