import type { Mark, Node } from "@tiptap/pm/model";
import type { PhrasingContent } from "mdast";
import { isFootnoteOrCitation } from "./footnotes";
import { MARK_TAG_NAMES } from "./mark-tag-names";

const DELIMITED_TYPES: Record<string, "strong" | "emphasis" | "delete"> = {
	bold: "strong",
	italic: "emphasis",
	strike: "delete",
};

export const HTML_BREAK: PhrasingContent = { type: "html", value: "<br>" };

interface MarkedContent {
	readonly content: PhrasingContent;
	readonly marks: readonly Mark[];
}

/** Uses HTML for a mark that Markdown lacks, and where whitespace would disable a delimiter. */
function wrapInMark({ type }: Mark, children: PhrasingContent[]): PhrasingContent[] {
	const [first, last] = [children[0], children.at(-1)];
	const hasOuterWhitespace =
		first?.type === "break" ||
		last?.type === "break" ||
		(first?.type === "text" && /^\s/.test(first.value)) ||
		(last?.type === "text" && /\s$/.test(last.value));
	const delimitedType = DELIMITED_TYPES[type.name];
	if (delimitedType && !hasOuterWhitespace) return [{ type: delimitedType, children }];
	const tagName = MARK_TAG_NAMES[type.name];
	return [
		{ type: "html", value: `<${tagName}>` },
		...children,
		{ type: "html", value: `</${tagName}>` },
	];
}

/** Turns a flat list into a tree in which adjacent items share their first mark. */
function nestMarks(items: readonly MarkedContent[]): PhrasingContent[] {
	const groups: { mark: Mark | undefined; members: MarkedContent[] }[] = [];
	for (const { content, marks } of items) {
		const group = groups.at(-1);
		if (group?.mark?.isInSet(marks))
			group.members.push({ content, marks: group.mark.removeFromSet(marks) });
		else groups.push({ mark: marks[0], members: [{ content, marks: marks.slice(1) }] });
	}
	return groups.flatMap(({ mark, members }) =>
		mark ? wrapInMark(mark, nestMarks(members)) : members.map(({ content }) => content),
	);
}

/** Converts a text block's children, and appends its footnotes and citations to `footnotes`. */
export function convertInlineContent(
	block: Node,
	footnotes: Node[],
	{ isSingleLine }: { isSingleLine: boolean },
): PhrasingContent[] {
	function convertChild(child: Node, index: number): PhrasingContent {
		if (child.isText) return { type: "text", value: child.textContent };
		if (isFootnoteOrCitation(child))
			return { type: "footnoteReference", identifier: String(footnotes.push(child)) };
		// A backslash at the end of a block is literal text, not a break.
		return isSingleLine || index === block.childCount - 1 ? HTML_BREAK : { type: "break" };
	}

	return nestMarks(
		block.children.map((child, index) => ({
			content: convertChild(child, index),
			marks: child.marks,
		})),
	);
}
