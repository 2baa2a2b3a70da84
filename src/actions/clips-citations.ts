import { Transform } from "@tiptap/pm/transform";
import { z } from "zod";
import { createCitation } from "@/src/ai/grounding/references";
import { mapRange } from "@/src/ai/passage/map-range";
import { type Body, getPlainText } from "@/src/documents/body";
import { splitQuote } from "@/src/documents/quotation";
import type { Citation } from "@/src/documents/schema/citation";
import type { DocumentController } from "@/src/editor/document-controller";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { findSelectedNode } from "@/src/editor/inline-nodes";
import { type Quotation, type SegmentRange, SourceText } from "@/src/research/source-text";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import type { DocumentRecord } from "@/src/stores/schemas/document";
import type { Source } from "@/src/stores/schemas/source";
import { getOrderedDocuments } from "./documents";

const MAX_LOCATOR_LENGTH = 30;

export const locatorSchema = z
	.string()
	.trim()
	.max(MAX_LOCATOR_LENGTH, `Use ${MAX_LOCATOR_LENGTH} characters or fewer.`);

export interface SelectedCitation {
	readonly citation: Citation;
	/** The body that `position` refers to. */
	readonly body: Body;
	readonly position: number;
	/** The text of the citation's block, up to the citation. */
	readonly precedingText: string;
	readonly isSourceDeleted: boolean;
}

/** Returns `undefined` unless the selection is one citation. */
export async function loadSelectedCitation(
	{ store }: UnlockedVault,
	controller: DocumentController,
): Promise<SelectedCitation | undefined> {
	const { body, selection } = await controller.readState();
	const node = findSelectedNode(body, selection, "citation");
	if (!node) return undefined;
	const citation: Citation = node.attrs.citation;
	const position = selection.from;
	const precedingText = getPlainText(body, { from: body.resolve(position).start(), to: position });
	const isSourceDeleted = await store.loadRecord("sources", citation.sourceId).then(
		() => false,
		(error) => hasErrorCode(error, "recordNotFound"),
	);
	return { citation, body, position, precedingText, isSourceDeleted };
}

/** Returns the clipped passage that a citation follows, or else the start of the page that it names. */
export async function findCitedRange(
	{ store }: UnlockedVault,
	{ citation: { sourceId, locator }, precedingText }: SelectedCitation,
): Promise<SegmentRange | undefined> {
	const sourceText = new SourceText(await store.loadContent("sources", sourceId));
	const { records: clips } = await store.loadRecords("clips", sourceId);
	const quotation = findLastQuotation(clips, precedingText) ?? { quote: "", locator };
	const range = sourceText.findQuotation(quotation);
	return range && sourceText.toSegmentRange(range);
}

/** Returns the longest of `quotations` with which `text` ends, ignoring final punctuation. */
function findLastQuotation(quotations: Quotation[], text: string): Quotation | undefined {
	const textEnd = getLastLine(text);
	return quotations
		.filter(({ quote }) => textEnd.endsWith(getLastLine(quote)))
		.sort((first, second) => second.quote.length - first.quote.length)[0];
}

function getLastLine(text: string): string {
	return splitQuote(text.replace(/[\p{P}\s]+$/u, "")).at(-1) ?? text;
}

/** Maps the position across later edits. Rejects with `recordNotFound` if one deleted the citation. */
export function setCitationLocator(
	controller: DocumentController,
	selected: SelectedCitation,
	locator: string,
): Promise<void> {
	return controller.applyChange((transform) => {
		const selectedRange = { from: selected.position, to: selected.position + 1 };
		const { range } = mapRange(selected.body, transform.doc, selectedRange);
		const node = findSelectedNode(transform.doc, range, "citation");
		const citation: Citation | undefined = node?.attrs.citation;
		if (citation?.sourceId !== selected.citation.sourceId)
			throw new AppError("recordNotFound", `the citation at ${selected.position} was deleted`);
		transform.setNodeAttribute(range.from, "citation", {
			...citation,
			locator: locatorSchema.parse(locator),
		});
	});
}

/** Lists the documents of the source's project that cite it now. It omits unreadable ones. */
export async function listCitingDocuments(
	{ store, documents }: UnlockedVault,
	{ id: sourceId, projectId }: Source,
): Promise<DocumentRecord[]> {
	await documents.flushDocuments();
	await store.loadRecords("documents", projectId);
	const citingDocuments: DocumentRecord[] = [];
	for (const document of getOrderedDocuments(store, projectId)) {
		const body = await loadDocumentBody(store, document.id).catch(ignoreUnreadableRecord);
		if (body && findCitations(body, sourceId).size > 0) citingDocuments.push(document);
	}
	return citingDocuments;
}

/** Returns `body` with the current details of `source` in each of its citations. */
export function refreshCitations(body: Body, source: Source): Body {
	const transform = new Transform(body);
	for (const [position, { locator }] of findCitations(body, source.id))
		transform.setNodeAttribute(position, "citation", createCitation(source, locator));
	return transform.doc;
}

/** Returns a source's citations by their positions. */
function findCitations(body: Body, sourceId: string): Map<number, Citation> {
	const citations = new Map<number, Citation>();
	body.descendants(({ attrs }, position) => {
		if (attrs.citation?.sourceId === sourceId) citations.set(position, attrs.citation);
	});
	return citations;
}
