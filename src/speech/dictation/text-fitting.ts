/** Thai, Chinese and Japanese, which put no space between words. */
export const UNSPACED_CHARACTERS = "\\u0e00-\\u0e7f\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef";

const NO_SPACE_AFTER_PATTERN = new RegExp(
	`(?:^|[\\s([{“‘«¿¡/—${UNSPACED_CHARACTERS}-]|(?:^|\\s)["'])$`,
);
const NO_SPACE_BEFORE_PATTERN = new RegExp(
	`^(?:$|[\\s.,;:!?…%)\\]}”’»/—${UNSPACED_CHARACTERS}]|["'](?:$|[\\s.,]))`,
);
const PARAGRAPH_START_PATTERN = /\n *$/;
const OPEN_SENTENCE_PATTERN = /[\p{L}\p{N},;] *$/u;
const SENTENCE_CONTINUATION_PATTERN = /^ *[\p{Ll}.,;:!?]/u;
/** English words that are capitalized only because the recognizer assumed a new sentence. */
const LEADING_FUNCTION_WORD_PATTERN =
	/^(?:A(?= \p{Ll})|(?:After|An|And|As|At|Because|Before|But|By|For|From|He|If|In|Is|It|Not|Of|On|Or|She|So|That|The|They|This|To|Was|We|When|Which|Who|With|You)(?![\p{L}-]))/u;
/** The patterns above need no more context, so their cost does not grow with the text. */
const CONTEXT_LENGTH = 8;

/** Returns `text` with the spaces, first letter and full stop that suit its position. */
export function fitText(textBefore: string, text: string, textAfter = ""): string {
	if (text === "") return "";
	const context = textBefore.slice(-CONTEXT_LENGTH);
	const casedText = fitFirstLetter(context, text);
	const fittedText = SENTENCE_CONTINUATION_PATTERN.test(textAfter)
		? removeFullStop(casedText)
		: casedText;
	return getSeparator(context, fittedText) + fittedText + getSeparator(fittedText, textAfter);
}

/** Keeps the last dot of an ellipsis or of an abbreviation such as "p.m.". */
export function removeFullStop(text: string): string {
	return text.replace(/(?<!\.\p{L}?)\.$/u, "");
}

function fitFirstLetter(textBefore: string, text: string): string {
	if (PARAGRAPH_START_PATTERN.test(textBefore)) return text.charAt(0).toUpperCase() + text.slice(1);
	if (!OPEN_SENTENCE_PATTERN.test(textBefore)) return text;
	return text.replace(LEADING_FUNCTION_WORD_PATTERN, (word) => word.toLowerCase());
}

function getSeparator(leftText: string, rightText: string): string {
	return NO_SPACE_AFTER_PATTERN.test(leftText.slice(-2)) || NO_SPACE_BEFORE_PATTERN.test(rightText)
		? ""
		: " ";
}
