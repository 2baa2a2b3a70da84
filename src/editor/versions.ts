import type { Body } from "@/src/documents/body";
import { fillNodeCache, parseBodyInSlices } from "@/src/documents/body-slicing";
import { runCoroutineInSlices } from "@/src/documents/coroutine";
import { applyDelta, createDelta } from "@/src/documents/version-delta";
import { stringifyByBlock } from "@/src/documents/version-json";
import {
	createVersionPreview,
	createVersionPreviewAsCoroutine,
	type VersionPreview,
} from "@/src/documents/version-preview";
import { countWords } from "@/src/documents/word-count";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import type { YieldIfDue } from "@/src/services/time-slicing";
import { type Change, insertRecord, writeContent } from "@/src/stores/changes";
import { cacheContentJson } from "@/src/stores/content-json";
import type { RecordStore } from "@/src/stores/record-store";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import type { Version, VersionContent } from "@/src/stores/schemas/version";

export interface NewVersion extends Pick<Version, "id" | "kind" | "label" | "createdAt"> {
	readonly body: Body;
}

/** A Version's stored content with its body's JSON. A full copy is its own keyframe. */
interface ResolvedVersion {
	readonly content: VersionContent;
	readonly json: string;
	readonly keyframe: { id: string; json: string };
}

interface PreparedVersion {
	readonly parentJson: string;
	readonly preview: VersionPreview;
	readonly fullCopy: VersionContent;
}

const preparedVersions = new WeakMap<Body, PreparedVersion>();

/** Does most of the work of `createVersionChanges` for `body` in time slices, ahead of the commit. */
export async function prepareVersion(
	store: RecordStore,
	{ currentVersionId }: DocumentRecord,
	body: Body,
	yieldIfDue: YieldIfDue,
): Promise<void> {
	const parentJson = currentVersionId
		? (await resolveVersion(store, currentVersionId, yieldIfDue)).json
		: "";
	await runCoroutineInSlices(fillNodeCache(body, stringifyByBlock), yieldIfDue);
	const json = stringifyByBlock(body);
	const preview = await runCoroutineInSlices(
		createVersionPreviewAsCoroutine(parentJson, json),
		yieldIfDue,
	);
	const fullCopy: VersionContent = { encoding: "full", json };
	await cacheContentJson(fullCopy, JSON.stringify(fullCopy), yieldIfDue);
	preparedVersions.set(body, { parentJson, preview, fullCopy });
}

/** Returns the changes that append `newVersions`, in order, after the document's current Version. */
export async function createVersionChanges(
	store: RecordStore,
	document: Pick<DocumentRecord, "id" | "currentVersionId">,
	newVersions: NewVersion[],
): Promise<Change[]> {
	const changes: Change[] = [];
	let parentVersionId = document.currentVersionId;
	// The keyframe is read for each save, so that no delta is written against a corrupt one.
	// If the read fails for any reason, the new Version is a full copy.
	let parent = parentVersionId
		? await resolveVersion(store, parentVersionId).catch(() => undefined)
		: undefined;
	for (const { body, ...fields } of newVersions) {
		const prepared = preparedVersions.get(body);
		preparedVersions.delete(body);
		const json = stringifyByBlock(body);
		const delta = parent && fields.kind === "edit" ? encodeDelta(parent, json) : undefined;
		const version = delta ?? encodeFullCopy(fields.id, json);
		// The difference from an unreadable parent is unknown, so the preview claims none.
		const parentJson = parentVersionId ? (parent?.json ?? json) : "";
		changes.push(
			insertRecord("versions", {
				...fields,
				documentId: document.id,
				parentVersionId,
				wordCount: countWords(body),
				preview:
					prepared?.parentJson === parentJson
						? prepared.preview
						: createVersionPreview(parentJson, json),
			}),
			writeContent("versions", fields.id, delta?.content ?? prepared?.fullCopy ?? version.content),
		);
		parent = version;
		parentVersionId = fields.id;
	}
	return changes;
}

/** Decrypts at most two contents. Rejects with `recordNotFound` or `recordUnreadable`. */
export async function loadVersionBody(
	store: RecordStore,
	versionId: string,
	yieldIfDue?: YieldIfDue,
): Promise<Body> {
	const { json } = await resolveVersion(store, versionId, yieldIfDue);
	await yieldIfDue?.();
	try {
		return await parseBodyInSlices(JSON.parse(json), yieldIfDue);
	} catch (error) {
		if (hasErrorCode(error, "aborted")) throw error;
		throw new AppError("recordUnreadable", `content of versions/${versionId} is not a body`);
	}
}

async function resolveVersion(
	store: RecordStore,
	versionId: string,
	yieldIfDue?: YieldIfDue,
): Promise<ResolvedVersion> {
	const content = await store.loadContent("versions", versionId, yieldIfDue);
	if (content.encoding === "full") return encodeFullCopy(versionId, content.json);
	const { keyframeId, operations } = content;
	const keyframe = await store.loadContent("versions", keyframeId, yieldIfDue);
	if (keyframe.encoding !== "full")
		throw new AppError("recordUnreadable", `keyframeId ${keyframeId} refers to a delta`);
	return {
		content,
		json: applyDelta(keyframe.json, operations),
		keyframe: { id: keyframeId, json: keyframe.json },
	};
}

function encodeFullCopy(id: string, json: string): ResolvedVersion {
	return { content: { encoding: "full", json }, json, keyframe: { id, json } };
}

/**
 * Deltas grow as the body diverges from the keyframe. Returns `undefined` once a delta would raise
 * the mean length of its group, which is when a new keyframe costs the least.
 */
function encodeDelta(
	{ content, keyframe }: ResolvedVersion,
	json: string,
): ResolvedVersion | undefined {
	const { versionCount, totalLength } =
		content.encoding === "delta"
			? content.group
			: { versionCount: 1, totalLength: keyframe.json.length };
	const operations = createDelta(keyframe.json, json);
	const deltaLength = JSON.stringify(operations).length;
	if (deltaLength > totalLength / versionCount) return undefined;
	const group = { versionCount: versionCount + 1, totalLength: totalLength + deltaLength };
	return {
		content: { encoding: "delta", keyframeId: keyframe.id, operations, group },
		json,
		keyframe,
	};
}
