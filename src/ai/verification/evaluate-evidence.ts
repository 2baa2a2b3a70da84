import type { Source } from "@/src/stores/schemas/source";
import type { Attribution, Check, Finding, SourceLocation } from "./check";
import { isLocatorConflict } from "./locators";
import type { Occurrence } from "./scan-segments";

/** A location of a statement in a source. Without `match`, it is in the source's details. */
export interface Evidence extends Omit<Occurrence, "match">, Pick<SourceLocation, "match"> {
	readonly source: Source;
}

/** An attribution with the project's sources that it names. */
export interface ResolvedAttribution extends Attribution {
	readonly sources: readonly Source[];
}

/** An attribution that names none of the project's sources cannot be evaluated, and is ignored. */
export function evaluateEvidence(
	{ kind, text, range }: Check,
	attributions: readonly ResolvedAttribution[],
	evidence: readonly Evidence[],
): Finding {
	const statement = { kind, text, range };
	const bestEvidence = evidence.reduce<Evidence | undefined>(
		(maximum, item) => (maximum && maximum.score >= item.score ? maximum : item),
		undefined,
	);
	if (!bestEvidence) return { ...statement, status: "notFound" };
	const citedAs = attributions.find(
		({ sources, sourceId }) => sourceId || sources.length > 0,
	)?.text;
	if (citedAs === undefined)
		return { ...statement, status: "found", location: toLocation(bestEvidence) };

	const pairs = attributions.flatMap((attribution) =>
		evidence
			.filter(({ source }) => attribution.sources.includes(source))
			.map((item) => ({ attribution, item })),
	);
	const exactPair = pairs.find(({ attribution, item }) =>
		item.locators.some((locator) => !isLocatorConflict(attribution.locator, locator)),
	);
	if (exactPair) return { ...statement, status: "found", location: toLocation(exactPair.item) };
	const [pair] = pairs;
	return pair
		? {
				...statement,
				status: "wrongLocator",
				location: toLocation(pair.item),
				citedAs: pair.attribution.text,
			}
		: { ...statement, status: "wrongSource", location: toLocation(bestEvidence), citedAs };
}

function toLocation({ source, locators: [locator = ""], match }: Evidence): SourceLocation {
	return { sourceId: source.id, sourceTitle: source.title, locator, match };
}
