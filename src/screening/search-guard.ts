import type { Entity } from "@/src/stores/schemas/entity";
import { GUARD_WINDOW_SIZE } from "@/src/stores/schemas/search";
import { findTopicTerms, type TopicTerm } from "./topic-terms";

const WARNING_RISK_SCORE = 0.4;
const MIN_WARNING_QUERY_COUNT = 7;

export interface GuardAssessment {
	/** The recent queries, ending with the pending one. */
	readonly queries: string[];
	readonly relatedQueryCount: number;
	readonly riskScore: number;
	readonly hasWarning: boolean;
	/** True if there is a warning and the pending query adds to its cause. */
	readonly needsConsent: boolean;
	/** The words that link the queries, most shared first. */
	readonly linkingWords: string[];
	/** Each occurrence of a linking word in the pending query. */
	readonly pendingTerms: TopicTerm[];
}

export function collectEntityStems(entities: readonly Entity[]): Set<string> {
	const names = entities.flatMap(({ name, aliases }) => [name, ...aliases]);
	return new Set(names.flatMap(findTopicTerms).map(({ stem }) => stem));
}

/** A query is related if it shares a topic term with an entity or with another query in the window. */
export function assessSearchRisk(
	recentQueries: readonly string[],
	pendingQuery: string,
	entityStems: ReadonlySet<string>,
): GuardAssessment {
	const queries = [...recentQueries, pendingQuery].slice(-GUARD_WINDOW_SIZE);
	const termLists = queries.map(findTopicTerms);
	const queryCounts = new Map<string, number>();
	for (const terms of termLists) {
		for (const stem of new Set(terms.map((term) => term.stem))) {
			queryCounts.set(stem, (queryCounts.get(stem) ?? 0) + 1);
		}
	}
	const getQueryCount = ({ stem }: TopicTerm): number => queryCounts.get(stem) ?? 0;
	const isLinking = (term: TopicTerm): boolean =>
		getQueryCount(term) > 1 || entityStems.has(term.stem);

	const linkingTermLists = termLists.map((terms) => terms.filter(isLinking));
	const relatedQueryCount = linkingTermLists.filter((terms) => terms.length > 0).length;
	const riskScore = relatedQueryCount / queries.length;
	const hasWarning = riskScore >= WARNING_RISK_SCORE && queries.length >= MIN_WARNING_QUERY_COUNT;
	const pendingTerms = linkingTermLists.at(-1) ?? [];
	const termsByStem = new Map(linkingTermLists.flat().map((term) => [term.stem, term]));
	return {
		queries,
		relatedQueryCount,
		riskScore,
		hasWarning,
		needsConsent: hasWarning && pendingTerms.length > 0,
		linkingWords: [...termsByStem.values()]
			.sort((left, right) => getQueryCount(right) - getQueryCount(left))
			.map(({ text }) => text),
		pendingTerms,
	};
}
