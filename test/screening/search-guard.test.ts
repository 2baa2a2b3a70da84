import { suggestBroaderQueries } from "@/src/screening/broader-queries";
import { assessSearchRisk, collectEntityStems } from "@/src/screening/search-guard";
import { buildEntity } from "../entities/entity-fixture";

const NO_STEMS = new Set<string>();
const UNRELATED_QUERIES = ["weather", "recipes", "chess", "trains", "poetry", "gardens", "maps"];

test.each([
	[6, 0, false],
	[7, 0, true],
	[4, 6, true],
	[4, 7, false],
])(
	"%i related and %i unrelated queries give hasWarning %s",
	(relatedCount, unrelatedCount, expected) => {
		const recentQueries = [
			...UNRELATED_QUERIES.slice(0, unrelatedCount),
			...Array(relatedCount - 1).fill("contract"),
		];

		expect(assessSearchRisk(recentQueries, "contract", NO_STEMS).hasWarning).toBe(expected);
	},
);

test("inflections of one word link queries", () => {
	const { linkingWords } = assessSearchRisk(["lease breached"], "fatal breach", NO_STEMS);

	expect(linkingWords).toEqual(["breach"]);
});

test("stop words do not link queries", () => {
	const { linkingWords } = assessSearchRisk(["when is the rent"], "when is the appeal", NO_STEMS);

	expect(linkingWords).toEqual([]);
});

test("a word of an entity's name makes a query related", () => {
	const entityStems = collectEntityStems([buildEntity("Late delivery", { protected: false })]);

	expect(assessSearchRisk(["weather"], "deliveries by sea", entityStems).riskScore).toBe(0.5);
});

test("only the last 20 queries count", () => {
	const recentQueries = ["turbine", ...Array(19).fill("weather")];

	expect(assessSearchRisk(recentQueries, "turbine", NO_STEMS).pendingTerms).toEqual([]);
});

test("an unrelated query needs no consent during a warning", () => {
	expect(assessSearchRisk(Array(7).fill("contract"), "weather", NO_STEMS)).toMatchObject({
		hasWarning: true,
		needsConsent: false,
	});
});

test.each([
	["turbine contract notice period", ["equipment agreement notice period", "notice period"]],
	["notice period for turbines", ["notice period for equipment", "notice period"]],
	["breach costs", ["costs"]],
	["breach", []],
])("%j is generalised as %j", (query, expectedQueries) => {
	const recentQueries = ["turbine contract", "breach dispute"];

	expect(suggestBroaderQueries(recentQueries, query, NO_STEMS)).toEqual(expectedQueries);
});
