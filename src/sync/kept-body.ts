import { runCoroutineInSlices } from "@/src/documents/coroutine";
import { stringifyBodyInSlices, stringifyByBlock } from "@/src/documents/version-json";
import {
	createVersionPreview,
	createVersionPreviewAsCoroutine,
	type VersionPreview,
} from "@/src/documents/version-preview";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { RecordEntry } from "@/src/stores/replica-entry";
import { parseEntryBody } from "./entry-body";

/** What a Version stores of a body. The preview shows how it differs from its replacement. */
interface KeptBody {
	readonly json: string;
	readonly preview: VersionPreview;
}

/** The key is the kept entry's content. */
const cache = new WeakMap<object, { replacementContent: unknown; keptBody: KeptBody }>();

/** Throws if either body is invalid. */
export function encodeKeptBody(entry: RecordEntry, replacement: RecordEntry): KeptBody {
	const cached = cache.get(entry.content as object);
	if (cached && cached.replacementContent === replacement.content) return cached.keptBody;
	const json = stringifyByBlock(parseEntryBody(entry));
	const replacementJson = stringifyByBlock(parseEntryBody(replacement));
	return { json, preview: createVersionPreview(replacementJson, json) };
}

/** Does the work of `encodeKeptBody` in time slices, ahead of the commit. */
export async function cacheKeptBody(
	entry: RecordEntry,
	replacement: RecordEntry,
	yieldIfDue: YieldIfDue,
): Promise<void> {
	const json = await stringifyBodyInSlices(parseEntryBody(entry), yieldIfDue);
	const replacementJson = await stringifyBodyInSlices(parseEntryBody(replacement), yieldIfDue);
	const preview = await runCoroutineInSlices(
		createVersionPreviewAsCoroutine(replacementJson, json),
		yieldIfDue,
	);
	cache.set(entry.content as object, {
		replacementContent: replacement.content,
		keptBody: { json, preview },
	});
}
