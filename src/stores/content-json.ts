import { stringifyJsonInSlices } from "@/src/documents/body-slicing";
import { encodeUtf8 } from "@/src/services/text-encoding";
import type { YieldIfDue } from "@/src/services/time-slicing";
import { parseContent } from "./tables";

const cache = new WeakMap<object, { json: string; bytes: Uint8Array }>();

/**
 * Stringifies and encodes a document's `content` in time slices, ahead of its commit. A commit itself
 * never pauses, because autosave and locking wait for it. `content` must not change afterwards.
 */
export async function cacheBodyJson(content: unknown, yieldIfDue?: YieldIfDue): Promise<void> {
	const json = await stringifyJsonInSlices(parseContent("documents", content), yieldIfDue);
	await cacheContentJson(content, json, yieldIfDue);
}

/** Like `cacheBodyJson`, for any valid `content` whose `json` the caller already has. */
export async function cacheContentJson(
	content: unknown,
	json: string,
	yieldIfDue?: YieldIfDue,
): Promise<void> {
	const bytes = encodeUtf8(json);
	cache.set(content as object, { json, bytes });
	await yieldIfDue?.();
}

export function findCachedBytes(content: unknown): Uint8Array | undefined {
	return cache.get(content as object)?.bytes;
}

export function stringifyContent(content: unknown): string {
	return cache.get(content as object)?.json ?? JSON.stringify(content);
}
