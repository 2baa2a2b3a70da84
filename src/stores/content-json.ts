import { stringifyJsonInSlices } from "@/src/documents/body-slicing";
import type { YieldIfDue } from "@/src/services/time-slicing";
import { parseContent } from "./tables";

const jsonCache = new WeakMap<object, string>();

/**
 * Stringifies a document's `content` in time slices, ahead of its commit. A commit itself never
 * pauses, because autosave and locking wait for it. `content` must not change afterwards.
 */
export async function cacheBodyJson(content: unknown, yieldIfDue?: YieldIfDue): Promise<void> {
	const json = await stringifyJsonInSlices(parseContent("documents", content), yieldIfDue);
	jsonCache.set(content as object, json);
}

export function findCachedJson(content: unknown): string | undefined {
	return jsonCache.get(content as object);
}

export function stringifyContent(content: unknown): string {
	return findCachedJson(content) ?? JSON.stringify(content);
}
