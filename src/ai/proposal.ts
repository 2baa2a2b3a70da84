import type { Node } from "@tiptap/pm/model";
import type { Body, BodyRange } from "@/src/documents/body";
import { type Coroutine, runCoroutine } from "@/src/documents/coroutine";
import { bodySchema } from "@/src/documents/schema/body-schema";
import type { Citation } from "@/src/documents/schema/citation";
import { type DiffSegment, diffTextAsCoroutine } from "@/src/documents/text-diff";
import { mapRange } from "./passage/map-range";
import { readPassage } from "./passage/passage";
import { renumberMarkers, restoreMarkers } from "./passage/reference-markers";
import { createReplacement } from "./passage/replace-passage";
import { formatDisplayText, serializeMarkup } from "./passage/serialize-markup";
import { getSurroundingText } from "./text-excerpt";

const SURROUNDING_TEXT_LENGTH = 64;

/** A replacement of `range` in `body` with `markup` that has not been applied. */
export interface Proposal {
	readonly body: Body;
	readonly range: BodyRange;
	readonly markup: string;
	/** The nodes that the markers of an insertion stand for. */
	readonly addedReferences?: readonly Node[];
}

/** A proposal that was moved onto a body edited since the branch began. */
export interface Merge extends Proposal {
	readonly isPassageUnchanged: boolean;
	/** The present content of `range`. */
	readonly passageMarkup: string;
	/** The user's own edits to the passage. */
	readonly editSegments: DiffSegment[];
}

export function createCitationNodes(citations: readonly Citation[]): Node[] {
	return citations.map((citation) => bodySchema.node("citation", { citation }));
}

export function diffProposal(proposal: Proposal): DiffSegment[] {
	return runCoroutine(diffProposalAsCoroutine(proposal));
}

export function diffProposalAsCoroutine({
	body,
	range,
	markup,
	addedReferences,
}: Proposal): Coroutine<DiffSegment[]> {
	const passage = readPassage(body, range, addedReferences);
	return diffBlocks(passage.blocks, createReplacement(markup, passage));
}

/** Puts the unchanged text on both sides of the proposal's range around `segments`. */
export function addSurroundingText(
	{ body, range }: Proposal,
	segments: DiffSegment[],
): DiffSegment[] {
	const { textBefore, textAfter } = getSurroundingText(body, range, SURROUNDING_TEXT_LENGTH);
	const inlineGap = range.from === range.to ? " " : "";
	const before = textBefore + (body.resolve(range.from).nodeBefore?.isInline ? inlineGap : "\n");
	const after = (body.resolve(range.to).nodeAfter?.isInline ? inlineGap : "\n") + textAfter;
	return [
		{ kind: "equal", text: before.trimStart().replace(/\n+/g, "\n\n") },
		...segments,
		{ kind: "equal", text: after.trimEnd().replace(/\n+/g, "\n\n") },
	];
}

export function createMerge(proposal: Proposal, body: Body): Merge {
	const { range, isTextUnchanged } = mapRange(proposal.body, body, proposal.range);
	const basePassage = readPassage(proposal.body, proposal.range);
	const baseMarkup = serializeMarkup(basePassage);
	const passage = readPassage(body, range);
	const passageMarkup = serializeMarkup(passage);
	const isPassageUnchanged = isTextUnchanged && passageMarkup === baseMarkup;
	const markup = restoreMarkers(proposal.markup, baseMarkup);
	return {
		...proposal,
		body,
		range,
		markup: isPassageUnchanged
			? markup
			: renumberMarkers(markup, basePassage.references, passage.references),
		isPassageUnchanged,
		passageMarkup,
		editSegments: runCoroutine(diffBlocks(basePassage.blocks, passage.blocks)),
	};
}

/** Makes the markers in `markup`, which was written for `previous`, stand for the same nodes in `next`. */
export function renumberMarkup(markup: string, previous: Proposal, next: Proposal): string {
	return renumberMarkers(markup, listReferences(previous), listReferences(next));
}

function listReferences({ body, range, addedReferences }: Proposal): readonly Node[] {
	return readPassage(body, range, addedReferences).references;
}

function diffBlocks(before: readonly Node[], after: readonly Node[]): Coroutine<DiffSegment[]> {
	return diffTextAsCoroutine(formatDisplayText(before), formatDisplayText(after));
}
