import { Fragment, type Node, Slice } from "@tiptap/pm/model";
import type { EditorState } from "@tiptap/pm/state";
import { SearchQuery, type SearchResult } from "prosemirror-search";
import { getRunsText, type TextRun } from "@/src/documents/schema/footnote";
import type { SearchOptions } from "@/src/editor/protocol";
import { replaceRunsRange } from "@/src/editor/text-runs";

/** The character that `prosemirror-search` reads in place of an inline node. */
const INLINE_NODE_CHARACTER = "\ufffc";

/** A literal search in which a footnote that contains the text counts as one match. */
export class BodySearchQuery extends SearchQuery {
	private readonly pattern: RegExp;

	constructor({ searchText, replacementText, isCaseSensitive }: SearchOptions) {
		const pattern = new RegExp(createPatternSource(searchText), isCaseSensitive ? "gu" : "giu");
		super({
			search: searchText && `${pattern.source}|${INLINE_NODE_CHARACTER}`,
			regexp: true,
			caseSensitive: isCaseSensitive,
			replace: replacementText,
			filter: ({ doc }, result) => getResultText(doc, result).search(pattern) >= 0,
		});
		this.pattern = pattern;
	}

	/** The inherited method loops forever on a match that starts with a surrogate pair. */
	override findPrev(
		state: EditorState,
		from = state.doc.content.size,
		to = 0,
	): SearchResult | null {
		let lastResult: SearchResult | null = null;
		let result = this.findNext(state, to, from);
		while (result) {
			lastResult = result;
			result = this.findNext(state, result.to, from);
		}
		return lastResult;
	}

	/** The inherited method would read the "$1" of "$100" as a reference to a group. */
	override getReplacements(
		{ doc, schema }: EditorState,
		{ from, to }: SearchResult,
	): ReturnType<SearchQuery["getReplacements"]> {
		const node = doc.nodeAt(from);
		const text = this.replace ? schema.text(this.replace, node?.marks) : null;
		const replacement = node?.type.name === "footnote" ? this.replaceInFootnote(node) : text;
		return [{ from, to, insert: new Slice(Fragment.from(replacement), 0, 0) }];
	}

	private replaceInFootnote(footnote: Node): Node {
		let runs: TextRun[] = footnote.attrs.runs;
		for (const match of [...getRunsText(runs).matchAll(this.pattern)].reverse()) {
			const range = { from: match.index, to: match.index + match[0].length };
			runs = replaceRunsRange(runs, range, this.replace);
		}
		return footnote.type.create({ runs }, null, footnote.marks);
	}
}

/** Straight and curly quotes match each other, and so do all kinds of space. */
function createPatternSource(searchText: string): string {
	return searchText
		.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")
		.replace(/['‘’]/g, "['‘’]")
		.replace(/["“”]/g, '["“”]')
		.replace(/\s/g, "\\s");
}

function getResultText(doc: Node, { from, to }: SearchResult): string {
	const node = doc.nodeAt(from);
	if (node?.type.name === "footnote") return getRunsText(node.attrs.runs);
	return node?.isText ? doc.textBetween(from, to) : "";
}
