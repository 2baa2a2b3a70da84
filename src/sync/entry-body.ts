import { type Body, parseBodyAsCoroutine } from "@/src/documents/body";
import { type Coroutine, runCoroutine, runCoroutineInSlices } from "@/src/documents/coroutine";
import { createForegroundSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import { cacheBodyJson, stringifyContent } from "@/src/stores/content-json";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import type { RecordEntry, ReplicaEntry } from "@/src/stores/replica-entry";
import { parseContent } from "@/src/stores/tables";
import type { LocalVault } from "./sync-context";

/** A merge needs an entry's body several times. The key is its content, which a merged entry shares. */
const bodyCache = new WeakMap<object, Body>();

/** Throws if `entry.content` is not a valid body. */
export function parseEntryBody(entry: RecordEntry): Body {
	return runCoroutine(parseEntryBodyAsCoroutine(entry));
}

export function hasEqualContent(first: RecordEntry, second: RecordEntry): boolean {
	return stringifyContent(first.content) === stringifyContent(second.content);
}

/**
 * Parses and stringifies in time slices the incoming and the local body of each document among
 * `entries`, so that their commit does not block. Returns the local entries, for `reuseEntries`.
 */
export async function prepareBodies(
	{ services, store }: LocalVault,
	entries: ReplicaEntry[],
): Promise<RecordEntry[]> {
	const yieldIfDue = createForegroundSlicer(services);
	const localEntries: RecordEntry[] = [];
	for (const entry of entries) {
		if (entry.type !== "record" || entry.table !== "documents") continue;
		await cacheEntryBody(entry, yieldIfDue);
		const local = await store.replica
			.findRecordEntry(entry.id, yieldIfDue)
			.catch(ignoreUnreadableRecord);
		if (!local) continue;
		await cacheEntryBody(local, yieldIfDue);
		localEntries.push(local);
	}
	return localEntries;
}

async function cacheEntryBody(entry: RecordEntry, yieldIfDue: YieldIfDue): Promise<void> {
	try {
		await runCoroutineInSlices(parseEntryBodyAsCoroutine(entry), yieldIfDue);
		await cacheBodyJson(entry.content, yieldIfDue);
	} catch {
		// The merge handles an invalid body when `parseEntryBody` throws for it.
	}
}

function* parseEntryBodyAsCoroutine({ content }: RecordEntry): Coroutine<Body> {
	const key = content as object;
	const body =
		bodyCache.get(key) ?? (yield* parseBodyAsCoroutine(parseContent("documents", content)));
	bodyCache.set(key, body);
	return body;
}
