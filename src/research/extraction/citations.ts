import { compactText } from "@/src/ai/verification/words";
import { type Annotation, type FlatBlock, toBodyRange } from "@/src/documents/flat-body";
import { findTypedCitations } from "@/src/documents/typed-citations";
import type { ExtractedCitation } from "@/src/stores/schemas/extraction";

const MAX_REFERENCE_LENGTH = 200;
/** Tells a footnote such as "Supply agreement, clause 19.2" from one that only comments. */
const REFERENCE_PATTERN =
	/(?:\b(?:pp?|pages?|paras?|paragraphs?|clauses?|cl|sections?|exhibit|ex|tab|vol|chapter)\.?|§|¶) ?[A-Z]?\d|\b(?:interview|letter|e-?mail|transcript|deposition|affidavit|minutes) (?:of|with|from|to|dated)\b|^see\b|[(,.] ?(?:19|20)\d\d[).;]/i;
const BACK_REFERENCE_PATTERN = /^(?:see )?(?:ibid|id\.|op\.? cit|supra|above|below)/i;

type CitationDetails = Omit<ExtractedCitation, "range">;

/** Returns the clipped and typed citations of a block and its footnotes, in text order. */
export function findBlockCitations(block: FlatBlock): ExtractedCitation[] {
	return [
		...findTypedCitations(block.text).map((citation) => ({
			...createDetails(citation),
			range: toBodyRange(block, citation),
		})),
		...block.annotations.flatMap((annotation) =>
			findAnnotationCitations(annotation).map((details) => ({
				...details,
				range: toBodyRange(block, annotation),
			})),
		),
	].sort((first, second) => first.range.from - second.range.from);
}

/** Lists each source or authority once, with all its locators. */
export function mergeCitations(citations: readonly ExtractedCitation[]): ExtractedCitation[] {
	const entriesByKey = new Map<string, { citation: ExtractedCitation; locators: Set<string> }>();
	const caseTexts = [
		...new Set(citations.flatMap(({ kind, text }) => (kind === "case" ? text : []))),
	];
	for (const citation of citations) {
		// "Brown v Stott" is the short form of "Brown v Stott [2001] 2 WLR 817".
		const isNameOnly = citation.kind === "case" && !/\d/.test(citation.text);
		if (isNameOnly && caseTexts.some((text) => text.startsWith(citation.text) && /\d/.test(text)))
			continue;
		const key = citation.sourceId ?? `${compactText(citation.text)} ${citation.text.match(/\d+/g)}`;
		const entry = entriesByKey.get(key) ?? { citation, locators: new Set() };
		if (citation.locator) entry.locators.add(citation.locator);
		entriesByKey.set(key, entry);
	}
	return [...entriesByKey.values()].map(({ citation, locators }) => ({
		...citation,
		locator: [...locators].join(", "),
	}));
}

/** True for "Ibid." and the like, which support a claim but name no new source. */
export function isBackReference(text: string): boolean {
	return BACK_REFERENCE_PATTERN.test(text);
}

function findAnnotationCitations({ text, citation }: Annotation): CitationDetails[] {
	if (citation) {
		const { sourceKind, title, sourceId, locator } = citation;
		return [{ kind: sourceKind, text: title, sourceId, locator }];
	}
	const typedCitations = findTypedCitations(text);
	if (typedCitations.length > 0) return typedCitations.map(createDetails);
	const isReference =
		text.length <= MAX_REFERENCE_LENGTH && REFERENCE_PATTERN.test(text) && !isBackReference(text);
	return isReference
		? [createDetails({ kind: "footnote", text: text.trim().replace(/\.$/, "") })]
		: [];
}

function createDetails({ kind, text }: Pick<CitationDetails, "kind" | "text">): CitationDetails {
	return { kind, text, sourceId: null, locator: "" };
}
