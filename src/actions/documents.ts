import { v4 as createId } from "uuid";
import { type Body, createBodyFromText } from "@/src/documents/body";
import type { DocumentController } from "@/src/editor/document-controller";
import { createBlankDocumentChanges, createDocumentChanges } from "@/src/editor/document-storage";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { type Change, deleteRecord, updateRecord } from "@/src/stores/changes";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { createNotFoundError } from "@/src/stores/record-reader";
import type { RecordStore } from "@/src/stores/record-store";
import { type DocumentRecord, MAX_DOCUMENT_TITLE_LENGTH } from "@/src/stores/schemas/document";
import type { Job } from "@/src/stores/schemas/job";
import { getSettings } from "@/src/stores/settings";
import { DOCUMENT_DELETION_HANDLER, findDeletionJob, isDeletionJob } from "./document-deletion-job";
import { updateSettings } from "./settings";

/** Opens a document for editing and makes its project the active one. */
export async function openDocument(
	vault: UnlockedVault,
	documentId: string,
): Promise<DocumentController> {
	if (findDeletionJob(vault.store, documentId)) throw createNotFoundError(documentId);
	const controller = await vault.documents.openDocument(documentId);
	if (getSettings(vault.store).activeProjectId !== controller.projectId) {
		// A full disk must not keep the user from reading the document.
		await updateSettings(vault, { activeProjectId: controller.projectId }).catch(() => undefined);
	}
	return controller;
}

/** Lists the documents that are not deleted, without decrypting any. */
export async function listDocumentIds(store: RecordStore, projectId: string): Promise<string[]> {
	const documentIds = await store.listRecordIds("documents", projectId);
	return documentIds.filter((id) => !findDeletionJob(store, id));
}

/** Returns `documents` in the user's order, without those that one of `jobs` is deleting. */
export function orderDocuments(documents: DocumentRecord[], jobs: Job[]): DocumentRecord[] {
	const deletedIds = new Set(jobs.filter(isDeletionJob).map(({ targetId }) => targetId));
	return documents
		.filter(({ id }) => !deletedIds.has(id))
		.sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Applies `orderDocuments` to the project's loaded documents. */
export function getOrderedDocuments(store: RecordStore, projectId: string): DocumentRecord[] {
	return orderDocuments(
		store.getRecords("documents", projectId),
		store.getRecords("jobs", ANY_PARENT_ID),
	);
}

/** Appends a document to the project and returns its id. */
export async function createDocument(
	{ store, services }: UnlockedVault,
	projectId: string,
	title: string,
	body: Body = createBodyFromText(""),
): Promise<string> {
	const lastDocument = (await loadOrderedDocuments(store, projectId)).at(-1);
	const sortIndex = lastDocument ? lastDocument.sortIndex + 1 : 0;
	const id = createId();
	const createdAt = services.clock.getTime();
	await store.commitChanges([
		...createDocumentChanges({ id, projectId, title, sortIndex, createdAt }, body),
		updateRecord("projects", projectId, { lastEditedDocumentId: id, updatedAt: createdAt }),
	]);
	return id;
}

export function renameDocument(
	{ store }: UnlockedVault,
	documentId: string,
	title: string,
): Promise<void> {
	return store.commitChanges([updateRecord("documents", documentId, { title })]);
}

/** Inserts a copy of the current body, without its history, after the original. Returns its id. */
export async function duplicateDocument(vault: UnlockedVault, documentId: string): Promise<string> {
	const { store, services } = vault;
	const { projectId, title } = await store.loadRecord("documents", documentId);
	const { body } = await (await vault.documents.openDocument(documentId)).readState();
	const documents = await loadOrderedDocuments(store, projectId);
	const sortIndex = documents.findIndex(({ id }) => id === documentId) + 1;
	const copy = {
		id: createId(),
		projectId,
		title: formatDocumentTitle(title, " (copy)"),
		sortIndex,
		createdAt: services.clock.getTime(),
	};
	await store.commitChanges([
		...createDocumentChanges(copy, body),
		...createOrderChanges([...documents.slice(0, sortIndex), copy, ...documents.slice(sortIndex)]),
	]);
	return copy.id;
}

/** Moves a document to the index that `targetDocumentId` has now. */
export async function moveDocument(
	{ store }: UnlockedVault,
	documentId: string,
	targetDocumentId: string,
): Promise<void> {
	const document = await store.loadRecord("documents", documentId);
	const documents = await loadOrderedDocuments(store, document.projectId);
	const targetIndex = documents.findIndex(({ id }) => id === targetDocumentId);
	if (targetIndex === -1) throw createNotFoundError(targetDocumentId);
	const reorderedDocuments = documents.filter(({ id }) => id !== documentId);
	reorderedDocuments.splice(targetIndex, 0, document);
	await store.commitChanges(createOrderChanges(reorderedDocuments));
}

/**
 * Hides a document at once and schedules its deletion. Returns the id of its successor: an adjacent
 * document, or a new blank one if the project has no other.
 */
export async function deleteDocument(vault: UnlockedVault, documentId: string): Promise<string> {
	const { store, services } = vault;
	// A later autosave would make the deleted document the one last edited.
	await vault.documents.flushDocuments();
	const { projectId, sortIndex } = await store.loadRecord("documents", documentId);
	const documents = await loadOrderedDocuments(store, projectId);
	const index = documents.findIndex(({ id }) => id === documentId);
	if (index === -1) throw createNotFoundError(documentId);

	const adjacentDocument = documents[index + 1] ?? documents[index - 1];
	const successorId = adjacentDocument?.id ?? createId();
	const changes: Change[] = [
		updateRecord("projects", projectId, ({ lastEditedDocumentId }) =>
			lastEditedDocumentId === documentId ? { lastEditedDocumentId: successorId } : {},
		),
	];
	if (!adjacentDocument) {
		const createdAt = services.clock.getTime();
		changes.push(
			...createBlankDocumentChanges({ id: successorId, projectId, sortIndex, createdAt }),
		);
	}
	await vault.jobs.startJob(DOCUMENT_DELETION_HANDLER, documentId, changes);
	return successorId;
}

/** Rejects with `recordNotFound` once the deletion has completed. */
export async function undoDocumentDeletion(
	{ store }: UnlockedVault,
	documentId: string,
): Promise<void> {
	const job = findDeletionJob(store, documentId);
	if (!job) throw createNotFoundError(documentId);
	await store.commitChanges([deleteRecord(job.id)]);
}

async function loadOrderedDocuments(
	store: RecordStore,
	projectId: string,
): Promise<DocumentRecord[]> {
	await store.loadRecords("documents", projectId);
	return getOrderedDocuments(store, projectId);
}

function createOrderChanges(documents: Pick<DocumentRecord, "id" | "sortIndex">[]): Change[] {
	return documents.flatMap(({ id, sortIndex }, index) =>
		sortIndex === index ? [] : updateRecord("documents", id, { sortIndex: index }),
	);
}

/** Shortens `title` so that it is valid with `suffix`, without splitting a surrogate pair. */
export function formatDocumentTitle(title: string, suffix = ""): string {
	const shortenedTitle = title.slice(0, MAX_DOCUMENT_TITLE_LENGTH - suffix.length);
	return shortenedTitle.replace(/[\ud800-\udbff]$/, "") + suffix;
}
