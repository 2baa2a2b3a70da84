import { type Body, parseBodyInSteps } from "@/src/documents/body";
import { runSteps, runStepsInSlices, type Steps } from "@/src/documents/steps";
import type { Clock } from "@/src/services/clock";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { RecordEntry } from "@/src/stores/replica-entry";
import { parseContent } from "@/src/stores/tables";

/** A merge needs an entry's body several times. */
const bodyCache = new WeakMap<RecordEntry, Body>();

/** Throws if `entry.content` is not a valid body. */
export function parseEntryBody(entry: RecordEntry): Body {
	return runSteps(parseInSteps(entry));
}

/** Parses in time slices, so that `parseEntryBody` does not block for a long document. */
export async function cacheEntryBodies(clock: Clock, entries: RecordEntry[]): Promise<void> {
	const yieldIfDue = createTimeSlicer(clock);
	for (const entry of entries.filter(({ table }) => table === "documents")) {
		// The merge handles an invalid body when `parseEntryBody` throws for it.
		await runStepsInSlices(parseInSteps(entry), yieldIfDue).catch(() => undefined);
	}
}

function* parseInSteps(entry: RecordEntry): Steps<Body> {
	const body =
		bodyCache.get(entry) ?? (yield* parseBodyInSteps(parseContent("documents", entry.content)));
	bodyCache.set(entry, body);
	return body;
}
