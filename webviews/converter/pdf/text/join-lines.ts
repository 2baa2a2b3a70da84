import { isEnglishWord } from "./dictionary";
import { isUnspacedBoundary } from "./scripts";

const SOFT_HYPHEN = "\u00AD";
const TRAILING_DASH_OR_SOFT_HYPHEN_PATTERN = /.[\u2013\u2014\u00AD]$/;
const COMPOUND_PREFIX_PATTERN = /^(?:anti|co|ex|multi|neo|non|pre|pseudo|quasi|semi)$/;
const CONJUNCTION_PATTERN = /^(?:and|or|to|und|oder) /;
const URL_OR_EMAIL_PATTERN = /:\/\/|^www\.|@/;

/** Joins the lines of each paragraph, removing end-of-line hyphenation, and then the paragraphs. */
export function joinParagraphs(paragraphs: readonly (readonly string[])[]): string {
	let pageWords: Set<string> | undefined;
	function isOnPage(word: string): boolean {
		pageWords ??= new Set(
			paragraphs
				.flat()
				.join(" ")
				.toLowerCase()
				.match(/\p{L}+(?:-\p{L}+)?/gu),
		);
		return pageWords.has(word);
	}
	return paragraphs
		.map((lines) =>
			lines.map((line, index) => terminateLine(line, lines[index + 1], isOnPage)).join(""),
		)
		.join("\n\n")
		.replaceAll(SOFT_HYPHEN, "")
		.normalize("NFC");
}

/** Returns `line` with the ending that connects it to `nextLine`. */
function terminateLine(
	line: string,
	nextLine: string | undefined,
	isOnPage: (word: string) => boolean,
): string {
	if (nextLine === undefined || isUnspacedBoundary(line, nextLine)) return line;
	const lastToken = line.slice(line.lastIndexOf(" ") + 1);
	if (TRAILING_DASH_OR_SOFT_HYPHEN_PATTERN.test(lastToken)) return line;
	if (!/.[-\u2010]$/.test(lastToken)) return isSplitWord(lastToken, nextLine) ? line : `${line} `;

	const head = /\p{L}+(?=.$)/u.exec(lastToken)?.[0];
	const tail = /^\p{L}+/u.exec(nextLine)?.[0];
	// A suspended hyphen, as in "pre- and post-trial".
	if (
		CONJUNCTION_PATTERN.test(nextLine) &&
		!(head && isEnglishWord(`${head}${tail}`.toLowerCase()))
	)
		return `${line} `;
	if (!head || !tail || URL_OR_EMAIL_PATTERN.test(lastToken)) return line;
	return isCompound(head, tail, isOnPage) ? line : line.slice(0, -1);
}

/** pdf.js drops soft hyphens, so only the dictionary shows where one divided a word. */
function isSplitWord(lastToken: string, nextLine: string): boolean {
	const head = /^\P{L}*(\p{L}{2,})$/u.exec(lastToken)?.[1]?.toLowerCase();
	const tail = /^\p{Ll}{2,}/u.exec(nextLine)?.[0];
	if (!head || !tail) return false;
	return isEnglishWord(head + tail) && !(isEnglishWord(head) && isEnglishWord(tail));
}

/** The page's own spelling decides first, then the dictionary. */
function isCompound(head: string, tail: string, isOnPage: (word: string) => boolean): boolean {
	const first = head.toLowerCase();
	const second = tail.toLowerCase();
	if (isOnPage(`${first}-${second}`)) return true;
	if (isOnPage(first + second)) return false;
	if (head.length === 1 || (/\p{Ll}$/u.test(head) && /^\p{Lu}/u.test(tail))) return true;
	if (isEnglishWord(first + second)) return false;
	const isAcronym = head === head.toUpperCase() && tail === second;
	return (
		isEnglishWord(second) &&
		(isAcronym || isEnglishWord(first) || COMPOUND_PREFIX_PATTERN.test(first))
	);
}
