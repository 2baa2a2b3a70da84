import { v4 as createId } from "uuid";
import { mapRange } from "@/src/ai/passage/map-range";
import { loadSegments } from "@/src/ai/retrieval/source-segments";
import type { SourceLocation } from "@/src/ai/verification/check";
import { findSegmentStart } from "@/src/ai/verification/locators";
import type { BodyRange } from "@/src/documents/body";
import { loadVersionBody } from "@/src/editor/versions";
import { extractWithRules } from "@/src/research/extraction/extract-with-rules";
import { hasErrorCode } from "@/src/services/app-error";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord, writeContent } from "@/src/stores/changes";
import type { Extraction, ExtractionContent } from "@/src/stores/schemas/extraction";
import { EXTRACTION_HANDLER } from "./extraction-job";

/**
 * Replaces the document's Extraction with what the rules find. If this device has a model, a job
 * goes on to refine it after this resolves.
 */
export async function extractDocument(
	{ documents, store, jobs, localModel, services: { clock } }: UnlockedVault,
	documentId: string,
): Promise<void> {
	const controller = await documents.openDocument(documentId);
	const { versionId, body } = await controller.commitVersion();
	const { content, statements } = await extractWithRules(body, createTimeSlicer(clock));
	const route = await localModel.getRoute({
		projectId: controller.projectId,
		priority: "background",
	});
	const usesModel = route !== undefined && statements.length > 0;

	const id = createId();
	const changes = [
		...(await store.listRecordIds("extractions", documentId)).map(deleteRecord),
		insertRecord("extractions", {
			id,
			documentId,
			versionId,
			modelState: usesModel ? "running" : "unused",
			error: null,
			createdAt: clock.getTime(),
		}),
		writeContent("extractions", id, content),
	];
	await (usesModel ? jobs.startJob(EXTRACTION_HANDLER, id, changes) : store.commitChanges(changes));
}

/** Extracts unless the document has an Extraction that lists something, even an outdated one. */
export async function ensureExtraction(vault: UnlockedVault, documentId: string): Promise<void> {
	const { records } = await vault.store.loadRecords("extractions", documentId);
	const extraction = records.at(-1);
	const content = extraction && (await vault.store.loadContent("extractions", extraction.id));
	if (!content || isExtractionEmpty(content)) await extractDocument(vault, documentId);
}

export function isExtractionEmpty({ citations, claims, followUps }: ExtractionContent): boolean {
	return citations.length + claims.length + followUps.length === 0;
}

export async function loadExtractionResult(
	{ documents, store }: UnlockedVault,
	{ id, documentId, versionId }: Extraction,
): Promise<{ content: ExtractionContent; isOutdated: boolean }> {
	const controller = await documents.openDocument(documentId);
	const [content, extractedBody, { body }] = await Promise.all([
		store.loadContent("extractions", id),
		loadVersionBody(store, versionId),
		controller.readState(),
	]);
	return { content, isOutdated: !extractedBody.eq(body) };
}

/** Selects an item of `extraction` in the editor, wherever later edits have moved it. */
export async function revealExtractedRange(
	{ documents, store }: UnlockedVault,
	{ documentId, versionId }: Extraction,
	range: BodyRange,
): Promise<void> {
	const controller = await documents.openDocument(documentId);
	const { body } = await controller.readState();
	controller.revealRange(mapRange(await loadVersionBody(store, versionId), body, range).range);
}

/** Returns the start of the segment that `locator` names, or `undefined` if the source is deleted. */
export async function locateCitedSource(
	{ store }: UnlockedVault,
	sourceId: string,
	locator: string,
): Promise<SourceLocation | undefined> {
	try {
		const { title } = await store.loadRecord("sources", sourceId);
		const match = findSegmentStart((await loadSegments(store, sourceId)) ?? [], locator);
		return { sourceId, sourceTitle: title, locator, match };
	} catch (error) {
		if (hasErrorCode(error, "recordNotFound")) return undefined;
		throw error;
	}
}
