import { describeEntity, rankEntities } from "@/src/ai/retrieval/rank-entities";
import { rankPassages } from "@/src/ai/retrieval/rank-passages";
import type { RetrievalContext } from "@/src/ai/retrieval/retrieval-request";
import { loadSegments } from "@/src/ai/retrieval/source-segments";
import { sanitizeInboundText } from "@/src/screening/inbound/sanitize-inbound-text";
import { getTermIndex, loadTermIndex } from "@/src/screening/term-index-cache";
import type { GroundingReference } from "@/src/stores/schemas/grounding";
import type { GroundingItem } from "./grounding-prompt";
import { listNamedSources, prioritizeSources } from "./prioritize-sources";
import { createCitation, formatReference } from "./references";
import { type GroundingScope, loadSelection, type ResolvedSelection } from "./selection";
import { sliceWholeTerms } from "./whole-terms";

/** Prompt evaluation is slow on a phone, and the user reviews all of a remote prompt. */
const MAX_PASSAGE_COUNT = 5;
const MAX_ENTITY_COUNT = 4;
const MAX_TOTAL_LENGTH = 3_000;

interface GroundingRequest extends GroundingScope {
	readonly query: string;
	/** If true, the sources that `query` names come first, or the newest if nothing matches. */
	readonly isQuestion?: boolean;
	readonly signal: AbortSignal;
}

/** Returns the selected passages and entities that are most relevant to the query, best first. */
export async function retrieveGrounding(
	context: RetrievalContext,
	request: GroundingRequest,
): Promise<GroundingItem[]> {
	const selection = await loadSelection(context.store, request);
	if (request.isRemote) await loadTermIndex(context, request.projectId);
	const entities = await retrieveEntities(context, request, selection);
	const passages = await retrievePassages(context, request, selection, entities.length > 0);
	// The kinds alternate, so that a small context holds the top-ranked item of each.
	return [
		...passages.flatMap((passage, index) => [passage, ...entities.slice(index, index + 1)]),
		...entities.slice(passages.length),
	].filter(({ text }) => text !== "");
}

async function retrievePassages(
	context: RetrievalContext,
	request: GroundingRequest,
	{ sources, sourceIds }: ResolvedSelection,
	hasEntityMatch: boolean,
): Promise<GroundingItem[]> {
	const { store } = context;
	let passages = await rankPassages(context, {
		...request,
		sourceIds,
		maxLength: MAX_TOTAL_LENGTH,
	});
	if (request.isQuestion) {
		const selectedSources = sources.filter(({ id }) => sourceIds.includes(id));
		const namedSources = listNamedSources(selectedSources, request.query);
		const hasMatch = hasEntityMatch || namedSources.length + passages.length > 0;
		passages = await prioritizeSources(store, passages, hasMatch ? namedSources : selectedSources);
	}

	const items: GroundingItem[] = [];
	for (const passage of passages.slice(0, MAX_PASSAGE_COUNT)) {
		const { sourceId, locator, segmentIndex, start, end } = passage;
		const citation = createCitation(await store.loadRecord("sources", sourceId), locator);
		const match = { segmentIndex, offset: start, length: end - start };
		let { text } = passage;
		if (request.isRemote) {
			const segmentText = (await loadSegments(store, sourceId))?.[segmentIndex]?.text ?? "";
			text = sliceWholeTerms(getTermIndex(store, request.projectId), segmentText, passage);
		}
		items.push(createItem({ kind: "passage", citation, match }, text));
	}
	return items;
}

async function retrieveEntities(
	context: RetrievalContext,
	request: GroundingRequest,
	{ entityIds }: ResolvedSelection,
): Promise<GroundingItem[]> {
	const { register } = await context.store.loadRecord("projects", request.projectId);
	const entities = await rankEntities(context, {
		...request,
		entityIds,
		maxLength: MAX_TOTAL_LENGTH,
	});
	return entities.slice(0, MAX_ENTITY_COUNT).map(({ entity, text }) => {
		const reference = { kind: "entity", entityId: entity.id, name: entity.name } as const;
		if (!request.isRemote) return createItem(reference, text);
		const index = getTermIndex(context.store, request.projectId);
		const range = { start: 0, end: text.length };
		return createItem(reference, sliceWholeTerms(index, describeEntity(entity, register), range));
	});
}

function createItem(reference: GroundingReference, text: string): GroundingItem {
	return {
		reference,
		label: sanitizeInboundText(formatReference(reference)).text,
		text: sanitizeInboundText(text).text.trim(),
	};
}
