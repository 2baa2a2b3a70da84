import { Fragment, type Node } from "@tiptap/pm/model";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { Body } from "../body";
import { foldBlocks } from "../body-slicing";
import { bodySchema } from "../schema/body-schema";
import type { Citation } from "../schema/citation";
import type { TextRun } from "../schema/footnote";

/** A citation is exported as a footnote. */
export function isFootnoteOrCitation({ type }: Node): boolean {
	return type.name === "footnote" || type.name === "citation";
}

/** Without a separator, the adjacent references 1 and 2 would read as 12. */
export function needsFootnoteSeparator(siblings: readonly Node[], index: number): boolean {
	return index > 0 && siblings.slice(index - 1, index + 1).every(isFootnoteOrCitation);
}

/** Omits the origin of a file, which is its name on this device. */
function formatCitation(citation: Citation): string {
	const { author, title, reference, publicationDate, locator, origin, sourceKind } = citation;
	const url = sourceKind === "link" && origin !== title ? origin : "";
	const details = [author, title, reference, publicationDate, locator, url];
	return details.filter((detail) => detail.trim()).join(", ");
}

/** Returns the text of a footnote or citation node as paragraph nodes. */
export function getFootnoteParagraphs({ type, attrs }: Node): Node[] {
	const runs: TextRun[] =
		type.name === "citation" ? [{ text: formatCitation(attrs.citation), marks: [] }] : attrs.runs;
	const lines: Node[][] = [[]];
	for (const run of runs) {
		const marks = run.marks.map((name) => bodySchema.mark(name));
		for (const [index, text] of run.text.split("\n").entries()) {
			if (index > 0) lines.push([]);
			if (text) lines.at(-1)?.push(bodySchema.text(text, marks));
		}
	}
	return lines.map((line) => bodySchema.node("paragraph", null, line));
}

/** The details of a recording or note can identify a confidential source. */
function isConfidentialCitation({ attrs }: Node): boolean {
	const citation: Citation | undefined = attrs.citation;
	return citation?.sourceKind === "audio" || citation?.sourceKind === "note";
}

export function countConfidentialCitations(body: Body, yieldIfDue?: YieldIfDue): Promise<number> {
	return foldBlocks<number>(
		body,
		(block, childCounts) =>
			block.isTextblock
				? block.children.filter(isConfidentialCitation).length
				: childCounts.reduce((sum, count) => sum + count, 0),
		yieldIfDue,
	);
}

export function removeConfidentialCitations(body: Body, yieldIfDue?: YieldIfDue): Promise<Body> {
	return foldBlocks<Node>(
		body,
		(block, childBlocks) => {
			if (!block.isTextblock) return block.copy(Fragment.from(childBlocks));
			const children = block.children.filter((child) => !isConfidentialCitation(child));
			return children.length < block.childCount ? block.copy(Fragment.from(children)) : block;
		},
		yieldIfDue,
	);
}

/** Returns the text of each footnote and citation, in order. */
export function listFootnoteTexts(parent: Node): string[] {
	const texts: string[] = [];
	parent.descendants((node) => {
		if (!isFootnoteOrCitation(node)) return;
		const lines = getFootnoteParagraphs(node).map((paragraph) => paragraph.textContent);
		texts.push(lines.join("\n"));
	});
	return texts;
}
