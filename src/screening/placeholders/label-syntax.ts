const OPENING_BRACKET = String.raw`\\?[[{<【［]`;
const CLOSING_BRACKET = String.raw`\\?[\]}>】］]`;
const LABEL_NUMBER = String.raw`[ \u00a0\u202f_#\\-]{0,2}\d{1,4}[A-Za-z]?`;
const BRACKETED_LABEL = `${OPENING_BRACKET}[ *_]{0,3}([A-Za-z]{2,20}${LABEL_NUMBER})(['’]s)?[ *_]{0,3}${CLOSING_BRACKET}`;
/** It needs a capital, because "the party 1 March" is prose. */
const BARE_LABEL = String.raw`(?<![A-Za-z\d])[A-Z][A-Za-z]{1,19}${LABEL_NUMBER}(?![A-Za-z\d])`;

/**
 * A label as sent, or with the case, spacing or brackets that a model gave it. With brackets, group
 * 1 is the label and group 2 a possessive inside them.
 */
export const LABEL_PATTERN = new RegExp(`${BRACKETED_LABEL}|${BARE_LABEL}`, "g");

/** Also matches a gap without a number, such as "[Client Name]", but not "[sic]" or "[T]he". */
export const LABEL_LIKE_PATTERN = new RegExp(
	String.raw`${BRACKETED_LABEL}|\\?\[[\p{Lu}\p{Lo}][^[\]\n]{1,40}\]|${BARE_LABEL}`,
	"gu",
);

/** The end of a text, if more characters could make it a label or a different label. */
export const INCOMPLETE_LABEL_PATTERN = new RegExp(
	String.raw`(?:${OPENING_BRACKET}[\w *#'’\\-]{0,30}|${BARE_LABEL})$`,
);

const SENTENCE_START_PATTERN = /(?:^|\n|(?:\p{L}{3}|[\d)\]])[.!?]["”’]? )$/u;
const SENTENCE_CONTEXT_LENGTH = 8;

/** Returns a key that ignores case, spacing and brackets. */
export function getLabelKey(label: string): string {
	return label.toLowerCase().replace(/['’]s|[^\p{L}\d]/gu, "");
}

export function formatPlaceholder(label: string): string {
	return `[${label}]`;
}

export function isSentenceStart(text: string, offset: number): boolean {
	const contextStart = Math.max(0, offset - SENTENCE_CONTEXT_LENGTH);
	return SENTENCE_START_PATTERN.test(text.slice(contextStart, offset));
}
