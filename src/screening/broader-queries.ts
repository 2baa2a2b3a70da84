import { stemmer } from "stemmer";
import { assessSearchRisk } from "./search-guard";
import { findTopicTerms, type TopicTerm } from "./topic-terms";

/** Words that often identify a query's subject, keyed by a broader word. */
const NARROWER_WORDS = {
	agreement: "contract lease licence mortgage settlement tenancy warranty",
	dispute: "appeal arbitration breach divorce grievance lawsuit litigation",
	equipment: "boiler crane engine generator implant pacemaker pump turbine",
	illness:
		"addiction anxiety asthma cancer dementia depression diabetes epilepsy hiv psychosis schizophrenia tumour",
	institution: "bank charity clinic council hospital ministry prison school university",
	medication: "antibiotic antidepressant insulin lithium metformin opioid sertraline warfarin",
	misconduct:
		"assault bribery corruption discrimination embezzlement fraud harassment malpractice negligence theft",
	official: "councillor governor inspector judge mayor minister senator",
	relative: "brother daughter father husband mother sister son wife",
	remedy: "compensation damages injunction penalty refund",
	transaction: "acquisition buyout delivery loan merger procurement takeover tender",
	treatment: "abortion chemotherapy dialysis radiotherapy surgery transplant",
};

const BROADER_WORDS_BY_STEM = new Map(
	Object.entries(NARROWER_WORDS).flatMap(([broaderWord, words]) =>
		words.split(" ").map((word) => [stemmer(word), broaderWord]),
	),
);

/** Also drops the stop words and punctuation that a removal leaves at either end. */
function replaceWords(
	query: string,
	terms: readonly TopicTerm[],
	getReplacement: (term: TopicTerm) => string,
): string {
	const text = terms.reduceRight(
		(result, term) =>
			result.slice(0, term.start) +
			getReplacement(term) +
			result.slice(term.end).replace(/^['’]s\b/, ""),
		query,
	);
	const remainingTerms = findTopicTerms(text);
	return text.slice(remainingTerms[0]?.start, remainingTerms.at(-1)?.end ?? 0).replace(/ +/g, " ");
}

/**
 * Returns rewordings of `query` that share no topic term with the recent queries or the entities:
 * with broader words, and without the linking words. The list is empty if no word would remain.
 */
export function suggestBroaderQueries(
	recentQueries: readonly string[],
	query: string,
	entityStems: ReadonlySet<string>,
): string[] {
	const findLinkingTerms = (text: string): TopicTerm[] =>
		assessSearchRisk(recentQueries, text, entityStems).pendingTerms;

	function getBroaderWord({ stem }: TopicTerm): string {
		const word = BROADER_WORDS_BY_STEM.get(stem);
		return word && findLinkingTerms(word).length === 0 ? word : "";
	}

	const terms = findLinkingTerms(query);
	const suggestions = [
		replaceWords(query, terms, getBroaderWord),
		replaceWords(query, terms, () => ""),
	];
	return [...new Set(suggestions)].filter((suggestion) => suggestion !== "");
}
