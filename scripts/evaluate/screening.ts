import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import { createMetric } from "@/benchmarks/metric";
import { createNameIndex } from "@/benchmarks/name-index";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import type { Evaluation } from "./evaluator";
import { parseInputJson } from "./input-files";

const spanSchema = z.object({ start: z.number(), end: z.number() });
type Span = z.infer<typeof spanSchema>;

const labelledDocumentSchema = z.object({
	id: z.string(),
	text: z.string(),
	entities: z.array(z.object({ name: z.string(), mentions: z.array(spanSchema).default([]) })),
});
type LabelledDocument = z.infer<typeof labelledDocumentSchema>;

interface EntitySpan extends Span {
	readonly entityIndex: number;
}

async function readDocuments(path: string): Promise<LabelledDocument[]> {
	const lines = (await readFile(path, "utf8")).split("\n").map((line) => line.trim());
	return lines.flatMap((line, lineIndex) =>
		line === "" ? [] : parseInputJson(labelledDocumentSchema, line, `${path}:${lineIndex + 1}`),
	);
}

function matchNames({ text, entities }: LabelledDocument): EntitySpan[] {
	const index = createNameIndex(entities.map((entity) => entity.name));
	return matchProtectedTerms(index, text).flatMap(({ start, end, entity, otherEntities }) =>
		(entity ? [entity, ...otherEntities] : []).map(({ id }) => ({
			entityIndex: Number(id),
			start,
			end,
		})),
	);
}

function hasOverlap(spans: readonly Span[], { start, end }: Span): boolean {
	return spans.some((span) => span.start < end && start < span.end);
}

interface MentionResult {
	readonly isExactName: boolean;
	readonly isFlagged: boolean;
	/** Whether a match for the labelled entity overlaps the mention. */
	readonly isFound: boolean;
}

function scoreMentions(
	{ text, entities }: LabelledDocument,
	matches: readonly EntitySpan[],
): MentionResult[] {
	return entities.flatMap(({ name, mentions }, entityIndex) => {
		const entityMatches = matches.filter((match) => match.entityIndex === entityIndex);
		return mentions.map((mention) => ({
			isExactName:
				text.slice(mention.start, mention.end).replace(/\s+/g, " ").toLowerCase() ===
				name.toLowerCase(),
			isFlagged: hasOverlap(matches, mention),
			isFound: hasOverlap(entityMatches, mention),
		}));
	});
}

/** Returns, for each word, whether it is flagged outside every labelled mention. */
function scoreWords({ text, entities }: LabelledDocument, matches: readonly Span[]): boolean[] {
	const mentions = entities.flatMap((entity) => entity.mentions);
	return [...text.matchAll(/\S+/g)]
		.map((word) => ({ start: word.index, end: word.index + word[0].length }))
		.map((word) => hasOverlap(matches, word) && !hasOverlap(mentions, word));
}

function computeRate(outcomes: readonly boolean[], scale: number): number {
	return (scale * outcomes.filter(Boolean).length) / Math.max(1, outcomes.length);
}

function computePercentage(mentions: readonly MentionResult[], field: keyof MentionResult): number {
	const outcomes = mentions.map((mention) => mention[field]);
	return computeRate(outcomes, 100);
}

/** Screens each document of `documents.jsonl` with all of its entities protected and no aliases. */
export async function evaluateScreening(inputDirectory: string): Promise<Evaluation> {
	const documents = await readDocuments(join(inputDirectory, "documents.jsonl"));
	const results = documents.map((document) => ({ document, matches: matchNames(document) }));
	const mentions = results.flatMap(({ document, matches }) => scoreMentions(document, matches));
	const words = results.flatMap(({ document, matches }) => scoreWords(document, matches));
	const exactNames = mentions.filter((mention) => mention.isExactName);
	const exactRecall = computePercentage(exactNames, "isFound");
	const recall = computePercentage(mentions, "isFound");
	const flaggedRate = computePercentage(mentions, "isFlagged");
	return {
		metrics: [
			createMetric("Labelled mentions", mentions.length, "mentions"),
			createMetric("Recall of exact names", exactRecall, "%", { min: 100 }),
			createMetric("Recall of all mentions", recall, "%", { min: 97 }),
			createMetric("Mentions flagged for any entity", flaggedRate, "%"),
			createMetric("False positives", computeRate(words, 1000), "per 1,000 words", { max: 5 }),
		],
		output: results.map(({ document, matches }) => ({ id: document.id, matches })),
	};
}
