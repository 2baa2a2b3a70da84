import { Fragment, type Mark, type Node } from "@tiptap/pm/model";
import type { Body, BodyRange } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { isList } from "./target-range";

/** The content of a range, with what is needed to turn a rewrite of it back into rich text. */
export interface Passage {
	readonly blocks: readonly Node[];
	/** Its citations and footnotes. In markup, the marker `[^1]` stands for the first. */
	readonly references: readonly Node[];
	/** The marks that all its text has. Markup omits them, and a rewrite inherits them. */
	readonly commonMarks: readonly Mark[];
	/** The names of its node and mark types. */
	readonly typeNames: ReadonlySet<string>;
	/** True if a paragraph starts with a typed number, as in a judgment. Such text is not a list. */
	readonly hasTypedNumbers: boolean;
}

export const TYPED_NUMBER_PATTERN = /^\s*\d+[.)]\s/;

/** `addedReferences` are nodes that a rewrite can cite besides those in `range`. */
export function readPassage(
	body: Body,
	range: BodyRange,
	addedReferences: readonly Node[] = [],
): Passage {
	const blocks = sliceBlocks(body, range);
	const nodes: Node[] = [];
	blocks.descendants((node) => void nodes.push(node));
	const textNodes = nodes.filter((node) => node.isText);
	return {
		blocks: blocks.content,
		references: nodes
			.filter(({ type }) => type.name === "citation" || type.name === "footnote")
			.concat(addedReferences),
		commonMarks: (textNodes[0]?.marks ?? []).filter((mark) =>
			textNodes.every((node) => mark.isInSet(node.marks)),
		),
		typeNames: new Set(nodes.flatMap((node) => [node, ...node.marks]).map(({ type }) => type.name)),
		hasTypedNumbers: [body.resolve(range.from).parent, ...nodes].some(
			(node) => node.type.name === "paragraph" && TYPED_NUMBER_PATTERN.test(node.textContent),
		),
	};
}

function sliceBlocks(body: Body, { from, to }: BodyRange): Fragment {
	if (from === to) return Fragment.empty;
	const start = body.resolve(from);
	const parent = start.node(start.sharedDepth(to));
	const { content } = body.slice(from, to);
	if (parent.isTextblock) return Fragment.from(bodySchema.node("paragraph", null, content));
	return isList(parent) ? Fragment.from(parent.copy(content)) : content;
}
