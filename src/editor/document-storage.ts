import { v4 as createId } from "uuid";
import { type Body, createBodyFromText, parseBody, serializeBody } from "@/src/documents/body";
import {
	countWordsInSlices,
	parseBodyInSlices,
	serializeBodyInSlices,
} from "@/src/documents/body-slicing";
import { countWords, MAX_DOCUMENT_WORD_COUNT } from "@/src/documents/word-count";
import { AppError } from "@/src/services/app-error";
import type { YieldIfDue } from "@/src/services/time-slicing";
import { type Change, insertRecord, updateRecord, writeContent } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import { DEFAULT_DOCUMENT_TITLE, type DocumentRecord } from "@/src/stores/schemas/document";

type NewDocument = Pick<DocumentRecord, "id" | "projectId" | "title" | "sortIndex" | "createdAt">;

/** Returns the stored body. An open document's `DocumentController` may hold newer edits. */
export async function loadDocumentBody(store: RecordStore, documentId: string): Promise<Body> {
	return parseBody(await store.loadContent("documents", documentId));
}

/** `loadDocumentBody` in time slices. It also fills the caches that the editor reads first. */
export async function loadBodyForEditing(
	store: RecordStore,
	documentId: string,
	yieldIfDue: YieldIfDue,
): Promise<Body> {
	const json = await store.loadContent("documents", documentId, yieldIfDue);
	const body = await parseBodyInSlices(json, yieldIfDue);
	await countWordsInSlices(body, yieldIfDue);
	await serializeBodyInSlices(body, yieldIfDue);
	return body;
}

export function assertWithinWordLimit(body: Body): void {
	const wordCount = countWords(body);
	if (wordCount <= MAX_DOCUMENT_WORD_COUNT) return;
	throw new AppError(
		"documentTooLong",
		`wordCount must be at most ${MAX_DOCUMENT_WORD_COUNT}, received ${wordCount}`,
	);
}

export function createDocumentChanges(document: NewDocument, body: Body): Change[] {
	assertWithinWordLimit(body);
	const wordCount = countWords(body);
	return [
		insertRecord("documents", {
			...document,
			wordCount,
			currentVersionId: null,
			hasUnversionedEdits: wordCount > 0,
			updatedAt: document.createdAt,
		}),
		writeContent("documents", document.id, serializeBody(body)),
	];
}

export function createBlankDocumentChanges(document: Omit<NewDocument, "title">): Change[] {
	return createDocumentChanges(
		{ ...document, title: DEFAULT_DOCUMENT_TITLE },
		createBodyFromText(""),
	);
}

export function createBodyChanges(
	{ id, projectId }: DocumentRecord,
	body: Body,
	updatedAt: number,
): Change[] {
	return [
		writeContent("documents", id, serializeBody(body)),
		updateRecord("documents", id, {
			wordCount: countWords(body),
			hasUnversionedEdits: true,
			updatedAt,
		}),
		updateRecord("projects", projectId, { lastEditedDocumentId: id, updatedAt }),
	];
}

export async function loadCursorPosition(store: RecordStore, documentId: string): Promise<number> {
	const { records } = await store.loadRecords("cursorPositions", documentId);
	return records[0]?.position ?? 0;
}

/** Requires an earlier `loadCursorPosition`. */
export function createCursorChanges(
	store: RecordStore,
	documentId: string,
	position: number,
): Change[] {
	const [record] = store.getRecords("cursorPositions", documentId);
	if (position === (record?.position ?? 0)) return [];
	if (record) return [updateRecord("cursorPositions", record.id, { position })];
	return [insertRecord("cursorPositions", { id: createId(), documentId, position })];
}
