import type { TextMatch } from "./text-search";
import { createWordSet } from "./words";

/** A line break, CJK terminators, or other terminators before a space or a reference such as "[3]". */
const BOUNDARY_PATTERN =
	/[\n\f\u2029]\s*|[。！？｡]+[」』）”’]*|[.!?…؟۔।]["'”’“»«)\]*_]{0,4}(?:\[\d{1,3}\]|[¹²³⁰⁴-⁹]){0,8}(?=\s)/g;
const MAX_CONTEXT_LENGTH = 24;
/** A shorter line is a heading, a list item or the end of a paragraph. */
const MIN_WRAPPED_LINE_LENGTH = 45;
const LIST_MARKER_PATTERN = /^(?:[-*•–#>]+|\(?(?:\d{1,3}|[a-z]|[ivx]{2,4})\)|\d{1,3}\.)\s/;
const ITEM_NUMBER_PATTERN = /^(?:\d{1,3}(?:\.\d{1,3})*|[a-z]|[ivx]+)$/i;
const INITIALS_PATTERN = /^(?:\p{L}{1,2}\.)*[\p{Lu}\p{Ll}]$/u;

/** These precede a name or an example, so they never end a sentence. */
const PREFIX_ABBREVIATIONS = createWordSet(`Mr Mrs Ms Mx Messrs Dr Drs Prof Hon Rt Rev Gen Col Capt
	Lt Sgt Det Insp Supt Gov Sen Rep Mme Mlle Sra v vs e.g E.g i.e I.e cf Cf viz bzw vgl z.B`);

/** These end a sentence only before one of `SENTENCE_OPENERS`. */
const ABBREVIATIONS = createWordSet(`al etc ibid id op cit seq pp para paras ss subs cl reg regs sch
	sec ch vol ed eds nos nr eq ref approx ca inc ltd co corp bros dept univ assn jr sr esq st mt ave
	rd blvd ct cir supp civ crim proc evid fed stat ann const cal tex fla dist div ex exh
	eur rep med engl am clin int natl sci hr hrs wk yr pt jan feb mar apr jun jul aug sep sept oct
	nov dec mio mrd`);

/** These are also ordinary words, and are abbreviations only before a number. */
const NUMBER_ABBREVIATIONS = createWordSet("no art arts fig figs tab app doc max min");

const SENTENCE_OPENERS =
	createWordSet(`The A An This That These Those It Its He She They We I You His
	Her Their Our There In On At As If When While But And However Then After Before For See Do Take`);

/**
 * Returns the sentences of `text` in order, without the white space around them. A blank line always
 * ends a sentence; a single line break does unless the line looks wrapped, as in text from a PDF.
 */
export function findSentenceRanges(text: string): TextMatch[] {
	const ranges: TextMatch[] = [];
	let start = 0;
	let lineStart = 0;

	function closeSentence(end: number): void {
		const sentence = text.slice(start, end).trimStart();
		const trimmedStart = end - sentence.length;
		if (sentence !== "")
			ranges.push({ start: trimmedStart, end: trimmedStart + sentence.trimEnd().length });
		start = end;
	}

	for (const { 0: boundary, index } of text.matchAll(BOUNDARY_PATTERN)) {
		const end = index + boundary.length;
		const before = text.slice(Math.max(start, index - MAX_CONTEXT_LENGTH), index).trim();
		const after = text.slice(end, end + MAX_CONTEXT_LENGTH).trimStart();
		if (boundary.trim() === "") {
			const isSingleBreak = /^\n[ \t]*$/.test(boundary);
			if (!isSingleBreak || !isWrappedLine(index - lineStart, before, after)) closeSentence(end);
			lineStart = end;
		} else if (isSentenceEnd(boundary, before, after)) {
			closeSentence(end);
		}
	}
	closeSentence(text.length);
	return ranges;
}

function isWrappedLine(lineLength: number, before: string, after: string): boolean {
	if (LIST_MARKER_PATTERN.test(after)) return false;
	return lineLength >= MIN_WRAPPED_LINE_LENGTH || before.endsWith(",") || /^\p{Ll}/u.test(after);
}

function isSentenceEnd(terminator: string, before: string, after: string): boolean {
	if (/^[。！？｡]/.test(terminator)) return true;
	// A word such as "mRNA" or "eGFR" keeps its lower-case initial at the start of a sentence.
	if (/^\p{Ll}(?!\p{Lu})/u.test(after)) return false;
	if (terminator !== ".") return true;
	if (ITEM_NUMBER_PATTERN.test(before)) return false;

	const word = before.split(/[\s([“‘"/–—-]/).at(-1) ?? "";
	if (PREFIX_ABBREVIATIONS.has(word)) return false;
	if (NUMBER_ABBREVIATIONS.has(word.toLowerCase())) return !/^\S{0,6}\d/.test(after);
	if (ABBREVIATIONS.has(word.toLowerCase()) || INITIALS_PATTERN.test(word))
		return SENTENCE_OPENERS.has(after.split(/[\s,]/)[0] ?? "");
	return true;
}
