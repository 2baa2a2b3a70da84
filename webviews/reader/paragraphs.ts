import { findMatches, type TextMatch } from "@/src/documents/text-search";
import type { ReaderHighlights } from "@/src/research/reader-protocol";

/** A line keeps its line breaks, so the paragraphs together hold every character of the text. */
const LINE_PATTERN = /\s*[^\n]+\s*/g;

interface MarkRange extends TextMatch {
	readonly className: string;
}

/** Creates one paragraph for each line of `text`, which begins at offset `start` of the source. */
export function createParagraphs(
	text: string,
	start: number,
	highlights: ReaderHighlights,
): DocumentFragment {
	const fragment = document.createDocumentFragment();
	for (const { 0: line, index } of text.matchAll(LINE_PATTERN))
		fragment.append(createParagraph(line, listMarks(line, start + index, highlights)));
	return fragment;
}

/** Returns ranges of `line`, which can overlap. */
function listMarks(
	line: string,
	lineStart: number,
	{ query, activeMatch, passage }: ReaderHighlights,
): MarkRange[] {
	function clampToLine(range: TextMatch | undefined, className: string): MarkRange[] {
		if (!range) return [];
		const start = Math.max(range.start - lineStart, 0);
		const end = Math.min(range.end - lineStart, line.length);
		return start < end ? [{ start, end, className }] : [];
	}

	return [
		...findMatches(line, query).map((match) => ({ ...match, className: "match" })),
		...clampToLine(activeMatch, "active-match"),
		...clampToLine(passage, "passage"),
	];
}

function createParagraph(line: string, marks: MarkRange[]): HTMLElement {
	const paragraph = document.createElement("p");
	paragraph.dir = "auto";
	const boundaries = new Set([...marks.flatMap(({ start, end }) => [start, end]), line.length]);
	let start = 0;
	for (const end of [...boundaries].sort((first, second) => first - second)) {
		const classNames = marks
			.filter((mark) => mark.start < end && start < mark.end)
			.map(({ className }) => className);
		paragraph.append(createSpan(line.slice(start, end), classNames));
		start = end;
	}
	return paragraph;
}

function createSpan(text: string, classNames: string[]): HTMLElement | string {
	if (classNames.length === 0) return text;
	const mark = document.createElement("mark");
	mark.classList.add(...classNames);
	mark.textContent = text;
	return mark;
}
