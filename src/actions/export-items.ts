import { type Body, createBodyFromText, getPlainText } from "@/src/documents/body";
import type { ArchiveContent } from "@/src/documents/formats/archive-content";
import {
	findConfidentialCitations,
	listFootnoteTexts,
	removeConfidentialCitations,
} from "@/src/documents/formats/footnotes";
import type { DocumentController } from "@/src/editor/document-controller";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import { getTermIndex, loadScreeningRecords } from "@/src/screening/term-index-cache";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

/** A snapshot of a document or note, so that the file holds exactly what the user reviewed. */
export interface ExportItem {
	readonly projectId: string;
	readonly content: ArchiveContent;
}

export async function loadDocumentItem(
	{ store }: UnlockedVault,
	controller: DocumentController,
): Promise<ExportItem> {
	const { body } = await controller.readState();
	const { projectId, title } = await store.loadRecord("documents", controller.documentId);
	const { privileged } = await store.loadRecord("projects", projectId);
	return { projectId, content: { kind: "document", title, privileged, body } };
}

export async function loadNoteItem(
	{ store }: UnlockedVault,
	sourceId: string,
): Promise<ExportItem> {
	const source = await store.loadRecord("sources", sourceId);
	const { projectId, title, author, publicationDate, reference } = source;
	const { segments } = await store.loadContent("sources", sourceId);
	const text = segments.map((segment) => segment.text).join("\n");
	const { privileged } = await store.loadRecord("projects", projectId);
	return {
		projectId,
		content: { kind: "note", title, privileged, author, publicationDate, reference, text },
	};
}

export function countConfidentialCitations({ content }: ExportItem): number {
	return content.kind === "document" ? findConfidentialCitations(content.body).length : 0;
}

export function getExportBody(
	{ content }: ExportItem,
	includesConfidentialCitations: boolean,
): Body {
	if (content.kind === "note") return createBodyFromText(content.text);
	return includesConfidentialCitations ? content.body : removeConfidentialCitations(content.body);
}

/** Returns the words of an export: its title, its body, then its footnotes and citations. */
export function getExportText(item: ExportItem, includesConfidentialCitations: boolean): string {
	const body = getExportBody(item, includesConfidentialCitations);
	return [item.content.title, getPlainText(body), ...listFootnoteTexts(body)].join("\n\n");
}

/** Lists the protected entities that an export mentions. Rejects with `entityUnreadable`. */
export async function listProtectedNames(
	{ store }: UnlockedVault,
	item: ExportItem,
	includesConfidentialCitations: boolean,
): Promise<string[]> {
	await loadScreeningRecords(store, item.projectId);
	const text = getExportText(item, includesConfidentialCitations);
	const entities = matchProtectedTerms(getTermIndex(store, item.projectId), text).flatMap(
		({ entity, otherEntities }) => (entity ? [entity, ...otherEntities] : otherEntities),
	);
	return [...new Set(entities.map((entity) => entity.name))];
}
