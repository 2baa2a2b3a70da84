import { v4 as createId } from "uuid";
import type { Body } from "@/src/documents/body";
import type { ArchiveContent } from "@/src/documents/formats/archive-content";
import { countTextWords, countWords } from "@/src/documents/word-count";
import { createDocumentChanges } from "@/src/editor/document-storage";
import { createSource } from "@/src/research/source-record";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord, updateRecord, writeContent } from "@/src/stores/changes";
import { DEFAULT_DOCUMENT_TITLE } from "@/src/stores/schemas/document";
import type { Project } from "@/src/stores/schemas/project";
import { createDocument, formatDocumentTitle } from "./documents";

export interface ImportDestination {
	readonly project: Project;
	/** True if the project was created for this import, so that its blank document can be replaced. */
	readonly isNewProject: boolean;
}

/** True if `content` came from a privileged project, and `project` may use a cloud model. */
export function losesPrivilege(content: ArchiveContent, project: Project): boolean {
	return content.privileged === true && !project.privileged;
}

export function countContentWords(content: ArchiveContent): number {
	return content.kind === "note" ? countTextWords(content.text) : countWords(content.body);
}

export function getImportTitle({ title }: ArchiveContent): string {
	return formatDocumentTitle(title.trim()) || DEFAULT_DOCUMENT_TITLE;
}

/** Adds a document or a note in one transaction, and returns its id. */
export function storeImport(
	vault: UnlockedVault,
	content: ArchiveContent,
	{ project, isNewProject }: ImportDestination,
): Promise<string> {
	const title = getImportTitle(content);
	if (content.kind === "note") return insertNote(vault, project.id, { ...content, title });
	if (isNewProject) return replaceBlankDocument(vault, project, title, content.body);
	return createDocument(vault, project.id, title, content.body);
}

async function replaceBlankDocument(
	{ store, services }: UnlockedVault,
	{ id: projectId, lastEditedDocumentId }: Project,
	title: string,
	body: Body,
): Promise<string> {
	const document = {
		id: createId(),
		projectId,
		title,
		sortIndex: 0,
		createdAt: services.clock.getTime(),
	};
	await store.commitChanges([
		...createDocumentChanges(document, body),
		updateRecord("projects", projectId, { lastEditedDocumentId: document.id }),
		deleteRecord(lastEditedDocumentId),
	]);
	return document.id;
}

async function insertNote(
	{ store, services }: UnlockedVault,
	projectId: string,
	{ title, author, publicationDate, reference, text }: Extract<ArchiveContent, { kind: "note" }>,
): Promise<string> {
	const details = { title, author, publicationDate, reference };
	const source = createSource(services.clock, {
		...details,
		projectId,
		kind: "note",
		state: "ready",
	});
	await store.commitChanges([
		insertRecord("sources", source),
		writeContent("sources", source.id, { segments: text ? [{ locator: "", text }] : [] }),
	]);
	return source.id;
}
