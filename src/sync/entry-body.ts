import { type Body, parseBodyAsCoroutine } from "@/src/documents/body";
import { type Coroutine, runCoroutine, runCoroutineInSlices } from "@/src/documents/coroutine";
import type { Clock } from "@/src/services/clock";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { RecordEntry } from "@/src/stores/replica-entry";
import { parseContent } from "@/src/stores/tables";

/** A merge needs an entry's body several times. */
const bodyCache = new WeakMap<RecordEntry, Body>();

/** Throws if `entry.content` is not a valid body. */
export function parseEntryBody(entry: RecordEntry): Body {
	return runCoroutine(parseEntryBodyAsCoroutine(entry));
}

/** Parses in time slices, so that `parseEntryBody` does not block for a long document. */
export async function cacheEntryBodies(clock: Clock, entries: RecordEntry[]): Promise<void> {
	const yieldIfDue = createTimeSlicer(clock);
	for (const entry of entries.filter(({ table }) => table === "documents")) {
		// The merge handles an invalid body when `parseEntryBody` throws for it.
		await runCoroutineInSlices(parseEntryBodyAsCoroutine(entry), yieldIfDue).catch(() => undefined);
	}
}

function* parseEntryBodyAsCoroutine(entry: RecordEntry): Coroutine<Body> {
	const body =
		bodyCache.get(entry) ?? (yield* parseBodyAsCoroutine(parseContent("documents", entry.content)));
	bodyCache.set(entry, body);
	return body;
}
