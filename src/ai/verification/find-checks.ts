import { type FlatBlock, formatBlockText, toBodyRange } from "@/src/documents/flat-body";
import { findSentenceRanges } from "@/src/documents/sentences";
import type { TextMatch } from "@/src/documents/text-search";
import { findTypedCitations, maskRanges } from "@/src/documents/typed-citations";
import { findRanges } from "@/src/screening/pattern-ranges";
import { createAttribution, findAttributions, getAnnotationAttribution } from "./attributions";
import type { Check, Query } from "./check";
import { findDates } from "./dates";
import { findFigures } from "./figures";
import { PAGE_PATTERN } from "./locators";
import { findQuotations, parseQuotation } from "./quotations";

const CONTEXT_LENGTH = 80;

/** As in "(Supply agreement, p. 14)". */
const SOURCE_REFERENCE_PATTERN = /[([]\p{Lu}[^()[\]|]{1,120}? (?:pp?\.? ?|pages? )\d[\d–-]*[)\]]/gu;
/** Numbers that organize a text and state nothing. */
const NUMBERING_PATTERN =
	/^\s*\d{1,3}(?:\.\d+)*[.)]\s|^\d+(?:\.\d+)+\s(?=[A-Z])|[([]\d{1,3}[)\]]|(?:\b(?:[Pp]ara(?:graph)?|[Cc]lause|[Ss]ection|[Aa]rticle|[Cc]hapter|Part|Rule|Table|Figure|Exhibit)s?\.?|§+) ?\d+(?:(?:\.|[-–]| and | to )\d+)*/g;

/** Returns each quotation, citation, figure and date of a block and its footnotes, in text order. */
export function findChecks(block: FlatBlock): Check[] {
	const annotationChecks = block.annotations.flatMap((annotation): Check[] => {
		if (annotation.citation) {
			const attribution = getAnnotationAttribution(annotation);
			const check = createCheck(block, "citation", annotation, { type: "source", attribution });
			return [{ ...check, text: attribution.text }];
		}
		const range = toBodyRange(block, annotation);
		return findPlainTextChecks(annotation.text).map((check) => ({ ...check, range }));
	});
	return [...findTextChecks(block), ...annotationChecks].sort(
		(first, second) => first.range.from - second.range.from,
	);
}

/** The ranges of its results are offsets in `text`. */
export function findPlainTextChecks(text: string): Check[] {
	return findChecks({ kind: "paragraph", position: 0, text, annotations: [] });
}

/** Each kind is masked once found, so the year of a citation is not also a figure. */
function findTextChecks(block: FlatBlock): Check[] {
	let { text } = block;
	function consumeRanges<Range extends TextMatch>(ranges: Range[]): Range[] {
		text = maskRanges(text, ranges);
		return ranges;
	}

	const quotations = consumeRanges(findQuotations(block));
	const citations = consumeRanges(findTypedCitations(text));
	const references = consumeRanges(findRanges(text, SOURCE_REFERENCE_PATTERN));
	consumeRanges(findRanges(text, PAGE_PATTERN));
	const dates = consumeRanges(findDates(text));
	consumeRanges(findRanges(text, NUMBERING_PATTERN));

	return [
		...createQuotationChecks(block, quotations),
		...citations.map(({ start, end, ...citation }) =>
			createCheck(block, "citation", { start, end }, { type: "typedCitation", citation }),
		),
		...references.map(({ start, end }) => {
			const range = { start: start + 1, end: end - 1 };
			const attribution = createAttribution(block.text.slice(range.start, range.end));
			return createCheck(block, "citation", range, { type: "source", attribution });
		}),
		...dates.map((date) =>
			createCheck(block, "date", date, { type: "value", key: date.key, needsContext: false }),
		),
		...findFigures(text).flatMap(({ key, hasUnit, ...range }) => {
			const figure = text.slice(range.start, range.end);
			// "One of the three reasons" is prose.
			if (!hasUnit && /^[a-z]+$/i.test(figure) && key.length === 1) return [];
			const needsContext = !hasUnit && /^.{1,3}$|^(?:19|20)\d\d$/.test(key);
			return createCheck(block, "figure", range, { type: "value", key, needsContext });
		}),
	];
}

function createQuotationChecks(block: FlatBlock, quotations: readonly TextMatch[]): Check[] {
	const sentences = quotations.length > 0 ? findSentenceRanges(block.text) : [];
	return quotations.flatMap((quotation, index) => {
		const pattern = parseQuotation(block.text.slice(quotation.start, quotation.end));
		if (pattern.length === 0) return [];
		const start = sentences.find(({ end }) => end > quotation.start)?.start ?? 0;
		// A reference in parentheses can follow the full stop.
		const nextSentence = sentences.find(
			(sentence) =>
				sentence.start >= quotation.end && !/[([]/.test(block.text.charAt(sentence.start)),
		);
		const end = Math.min(nextSentence?.start ?? Infinity, quotations[index + 1]?.start ?? Infinity);
		return {
			...createCheck(block, "quotation", quotation, { type: "words", pattern }),
			attributions: findAttributions(block, quotation, { start, end }),
		};
	});
}

function createCheck(block: FlatBlock, kind: Check["kind"], match: TextMatch, query: Query): Check {
	return {
		kind,
		text: formatBlockText(block.text.slice(match.start, match.end)),
		range: toBodyRange(block, match),
		query,
		context: getContext(block.text, match),
		attributions: [],
	};
}

/** Returns the text on both sides of a match, without the match. */
export function getContext(text: string, { start, end }: TextMatch): string {
	return `${text.slice(Math.max(0, start - CONTEXT_LENGTH), start)} ${text.slice(end, end + CONTEXT_LENGTH)}`;
}
