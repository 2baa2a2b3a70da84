import { findDates } from "@/src/ai/verification/dates";
import { findFigures } from "@/src/ai/verification/figures";
import { findQuotations } from "@/src/ai/verification/quotations";
import { type FlatBlock, formatBlockText, toBodyRange } from "@/src/documents/flat-body";
import { findSentenceRanges } from "@/src/documents/sentences";
import type { Claim, ExtractedCitation } from "@/src/stores/schemas/extraction";
import { isBackReference } from "./citations";

const MIN_STATEMENT_LENGTH = 16;
/** A sentence with fewer characters than this outside its citations only cites. */
const MIN_PROSE_LENGTH = 12;

const PARAGRAPH_NUMBER_PATTERN = /^(?:\d{1,3}\.|\(\w{1,3}\))\s+/;
const TERMINATOR_PATTERN = /[.!。…;]["'”’»)\]]*(?:\[\d+\])*$/;
/** Requests, cross-references and salutations assert nothing. */
const NON_ASSERTION_PATTERN =
	/^\(?(?:please|see|cf|note|consider|let|dear|thank|yours|(?:I|we) (?:hope|ask|expect|will|would|shall)|(?:in )?this (?:section|chapter|paper|article|report|letter))\b|as follows\W*$/i;
const INLINE_REFERENCE_PATTERN =
	/\[\d{1,3}(?:[,–-] ?\d{1,3})*\]|\([^()]*\b(?:pp?|paras?)\.? ?\d[^()]*(?<!above|below)\)/;
/** Reported speech, findings, causes, comparisons, obligations and absolutes. */
const CLAIM_CUE_PATTERN =
	/\b(?:according to|(?:alleg|argu|conclud|stat|rul|agre|prov|caus|reduc|increas|requir|refus|breach|violat)e[sd]|(?:claim|complain|contend|maintain|report|show|confirm|object|fail)(?:s|ed)|(?:den|rel|testif)ie[sd]|(?:admit|submit)(?:s|ted)|found|held|holds|said|says|convicted|acquitted|diagnosed|because|therefore|led to|result(?:s|ed) in|due to|associated with|than|most|never|always|only|every|none|no|must|cannot|liable|unlawful|entitled)\b/i;

/** Returns the sentences of a block that assert something. `citations` are the block's own. */
export function findStatements(block: FlatBlock, citations: readonly ExtractedCitation[]): Claim[] {
	if (block.kind === "heading") return [];
	const referenceOffsets = [
		...citations.map(({ range }) => range.from - block.position),
		...block.annotations.filter(({ text }) => isBackReference(text)).map(({ start }) => start),
	];
	const quotations = referenceOffsets.length > 0 ? findQuotations(block) : [];
	const sentences = findSentenceRanges(block.text).map((sentence) => {
		const range = toBodyRange(block, sentence);
		const text = formatBlockText(block.text.slice(sentence.start, sentence.end));
		return {
			...sentence,
			range,
			text,
			isReference: isReferenceSentence({ text, range }, citations),
		};
	});

	return sentences.flatMap(({ start, end, range, text, isReference }, index) => {
		if (isReference || !isAssertion(text)) return [];
		// A reference after a quotation supports each of its sentences.
		const supportEnd = quotations.find((quote) => quote.start < end && quote.end > end)?.end ?? end;
		const nextStart = sentences.find((sentence) => sentence.start >= supportEnd)?.start ?? Infinity;
		const isCited =
			referenceOffsets.some((offset) => offset >= start && offset < nextStart) ||
			INLINE_REFERENCE_PATTERN.test(text) ||
			sentences[index + 1]?.isReference === true;
		return { text: text.replace(PARAGRAPH_NUMBER_PATTERN, ""), isCited, range };
	});
}

/** Whether a reader could ask for the evidence of a statement, judged without a model. */
export function isCheckableClaim({ text, isCited }: Claim): boolean {
	return (
		isCited ||
		CLAIM_CUE_PATTERN.test(text) ||
		findDates(text).length > 0 ||
		findFigures(text).some(({ hasUnit, key }) => hasUnit || key.length > 1)
	);
}

function isAssertion(text: string): boolean {
	return (
		text.length >= MIN_STATEMENT_LENGTH &&
		TERMINATOR_PATTERN.test(text) &&
		!NON_ASSERTION_PATTERN.test(text)
	);
}

/** As in "See Roe v. Wade, 410 U.S. 113 (1973).", which supports the sentence before it. */
function isReferenceSentence(
	{ text, range }: Omit<Claim, "isCited">,
	citations: readonly ExtractedCitation[],
): boolean {
	if (/^(?:Ibid|Id)\b/.test(text)) return true;
	const citedLength = citations
		.filter((citation) => citation.range.from >= range.from && citation.range.from < range.to)
		.reduce((length, citation) => length + citation.range.to - citation.range.from, 0);
	return (
		citedLength > 0 &&
		(/^\(?(?:see|cf)\b/i.test(text) || text.length - citedLength < MIN_PROSE_LENGTH)
	);
}
