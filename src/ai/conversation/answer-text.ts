import { parseMarkup } from "@/src/ai/passage/parse-markup";
import type { Passage } from "@/src/ai/passage/passage";
import { formatDisplayText } from "@/src/ai/passage/serialize-markup";

const EMPTY_PASSAGE: Passage = {
	blocks: [],
	references: [],
	commonMarks: [],
	typeNames: new Set(),
	hasTypedNumbers: false,
};

interface AnswerSpan {
	readonly offset: number;
	readonly text: string;
	/** The number of the citation that follows `text`. */
	readonly citationNumber: number | undefined;
}

/** Converts an answer's markup into plain text, split after each citation. */
export function splitAnswerText(markup: string): AnswerSpan[] {
	const displayText = formatDisplayText(parseMarkup(markup, EMPTY_PASSAGE));
	return [...displayText.matchAll(/([\s\S]*?)(?:\[\^(\d+)\]|$)/g)].map(
		({ 1: text = "", 2: number, index }) => ({
			offset: index,
			text,
			citationNumber: number ? Number(number) : undefined,
		}),
	);
}
