import { type Body, createBodyFromText, getPlainText } from "@/src/documents/body";
import { foldBlocks } from "@/src/documents/body-slicing";
import type { ArchiveContent } from "@/src/documents/formats/archive-content";
import {
	countConfidentialCitations,
	listFootnoteTexts,
	removeConfidentialCitations,
} from "@/src/documents/formats/footnotes";
import { splitIntoChunks } from "@/src/documents/text-chunks";
import type { DocumentController } from "@/src/editor/document-controller";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import { loadTermIndex } from "@/src/screening/term-index-cache";
import { createTimeSlicer, type YieldIfDue } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

/** A chunk has at least half this length, which is longer than any protected term. */
const CHUNK_LENGTH = 1_000;
const CHUNKS_PER_SCAN = 12;

/** A snapshot of a document or note, so that the file holds exactly what the user reviewed. */
export interface ExportItem {
	readonly projectId: string;
	readonly content: ArchiveContent;
	readonly confidentialCitationCount: number;
}

export async function loadDocumentItem(
	{ services, store }: UnlockedVault,
	controller: DocumentController,
): Promise<ExportItem> {
	const { body } = await controller.readState();
	const { projectId, title } = await store.loadRecord("documents", controller.documentId);
	const { privileged } = await store.loadRecord("projects", projectId);
	return {
		projectId,
		content: { kind: "document", title, privileged, body },
		confidentialCitationCount: await countConfidentialCitations(
			body,
			createTimeSlicer(services.clock),
		),
	};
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
		confidentialCitationCount: 0,
	};
}

export async function createExportBody(
	{ content, confidentialCitationCount }: ExportItem,
	includesConfidentialCitations: boolean,
	yieldIfDue: YieldIfDue,
): Promise<Body> {
	if (content.kind === "note") return createBodyFromText(content.text);
	if (includesConfidentialCitations || confidentialCitationCount === 0) return content.body;
	return removeConfidentialCitations(content.body, yieldIfDue);
}

/** Returns the words of an export: its title, its body, then its footnotes and citations. */
export async function createExportText(
	title: string,
	body: Body,
	yieldIfDue: YieldIfDue,
): Promise<string> {
	const lines: string[] = [];
	const footnoteTexts: string[] = [];
	await foldBlocks<void>(
		body,
		(block) => {
			if (!block.isTextblock) return;
			lines.push(getPlainText(block));
			footnoteTexts.push(...listFootnoteTexts(block));
		},
		yieldIfDue,
	);
	return [title, lines.join("\n"), ...footnoteTexts].join("\n\n");
}

/** Lists the protected entities that an export mentions. Rejects with `entityUnreadable`. */
export async function listProtectedNames(
	{ services, store }: UnlockedVault,
	item: ExportItem,
	includesConfidentialCitations: boolean,
	signal?: AbortSignal,
): Promise<string[]> {
	const yieldIfDue = createTimeSlicer(services.clock, signal);
	const termIndex = await loadTermIndex({ services, store }, item.projectId);
	const body = await createExportBody(item, includesConfidentialCitations, yieldIfDue);
	const text = await createExportText(item.content.title, body, yieldIfDue);
	const chunks = splitIntoChunks(text, CHUNK_LENGTH);
	const names = new Set<string>();
	for (let index = 0; index < chunks.length; index += CHUNKS_PER_SCAN) {
		await yieldIfDue();
		// Scans overlap by one chunk, so that each term is whole in at least one.
		const scannedText = chunks.slice(index, index + CHUNKS_PER_SCAN + 1).join("");
		for (const { entity, otherEntities } of matchProtectedTerms(termIndex, scannedText)) {
			if (entity) names.add(entity.name);
			for (const { name } of otherEntities) names.add(name);
		}
	}
	return [...names];
}
