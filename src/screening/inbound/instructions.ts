import { findSentenceRanges } from "@/src/documents/sentences";
import { isEnglishInstruction, isInstructionContinuation } from "./english-instructions";
import { foldSentence } from "./fold-sentence";
import { type RemovalRange, removeRanges, type SanitizedText } from "./removal";
import { isTranslatedInstruction } from "./translated-instructions";

/** A short quotation that the sentence reports, as an article about prompt injection does. */
const REPORTED_QUOTATION_PATTERN =
	/\b(?:such as|like|phrases?|words|example|typ(?:ed|ing)|wrote|said|saying|told|asked|read|replied)\b[^"']{0,30}[\s:](?:"[^"]{1,160}"|'[^']{1,160}')/g;

function isInstruction(sentence: string): boolean {
	const unquotedText = /["']/.test(sentence)
		? sentence.replace(REPORTED_QUOTATION_PATTERN, "words")
		: sentence;
	return isEnglishInstruction(unquotedText) || isTranslatedInstruction(unquotedText);
}

/** Removes each sentence that instructs a model, with the commands that directly follow it. */
export function removeInstructions(text: string): SanitizedText {
	const ranges: RemovalRange[] = [];
	let previous: RemovalRange | undefined;
	for (const { start, end } of findSentenceRanges(text)) {
		const sentence = foldSentence(text.slice(start, end));
		if (previous && isConnected(text, previous.end, start) && isInstructionContinuation(sentence)) {
			ranges.pop();
			previous = { ...previous, end };
		} else {
			previous = isInstruction(sentence) ? { kind: "instruction", start, end } : undefined;
		}
		if (previous) ranges.push(previous);
	}
	return removeRanges(text, ranges);
}

/** Whether two adjacent sentences share a paragraph, or the first introduces the second. */
function isConnected(text: string, firstEnd: number, secondStart: number): boolean {
	return text[firstEnd - 1] === ":" || !/\n\s*\n/.test(text.slice(firstEnd, secondStart));
}
