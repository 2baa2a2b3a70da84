import {
	fitGrounding,
	formatGrounding,
	type GroundingItem,
	listReferences,
} from "@/src/ai/grounding/grounding-prompt";
import { formatMarker } from "@/src/ai/passage/reference-markers";
import { createSection, joinSections, type Prompt } from "@/src/ai/prompts";
import { type ContextWindow, countPromptTokens } from "@/src/ai/token-budget";
import { sanitizeInboundText } from "@/src/screening/inbound/sanitize-inbound-text";
import { AppError } from "@/src/services/app-error";
import type { GroundingReference } from "@/src/stores/schemas/grounding";
import { removeMarkers } from "./citation-markers";
import type { Turn } from "./history";

const MAX_ANSWER_TOKEN_COUNT = 800;
const ANSWER_SHARE = 0.25;
/** The share of the free tokens that grounding can take before the history gets the rest. */
const GROUNDING_SHARE = 0.7;
/** Prompt evaluation is slow on a phone, so a larger context is not filled. */
const MAX_HISTORY_TOKEN_COUNT = 1_200;

const SYSTEM_PROMPT = [
	"You answer an author's questions about their project, using only the material given.",
	"If the material does not hold the answer, say so.",
	"Use the author's language and spelling.",
	"Keep names, dates, figures and quotations exact.",
].join(" ");

export const ANSWER_INSTRUCTION =
	"Now answer <question> briefly. After each claim, copy the number from the label of the passage that supports it, such as [^1]. Use no other numbers, and add no list of sources.";

interface AnswerInput {
	readonly question: string;
	/** Oldest first. */
	readonly history: readonly Turn[];
	readonly groundingItems: readonly GroundingItem[];
}

export interface AnswerPrompt extends Prompt {
	/** Its passages are in the order of their numbers in the prompt. */
	readonly grounding: GroundingReference[];
}

export function getAnswerTokenCount({ contextTokenCount }: ContextWindow): number {
	return Math.min(MAX_ANSWER_TOKEN_COUNT, Math.floor(contextTokenCount * ANSWER_SHARE));
}

/** Omits the least relevant passages and the oldest turns until prompt and answer fit. */
export async function createAnswerPrompt(
	route: ContextWindow,
	{ question, history, groundingItems }: AnswerInput,
): Promise<AnswerPrompt> {
	async function countFreeTokens(items: readonly GroundingItem[]): Promise<number> {
		const promptTokenCount = await countPromptTokens(route, assemblePrompt(items, [], question));
		return route.contextTokenCount - getAnswerTokenCount(route) - promptTokenCount;
	}

	const freeTokenCount = await countFreeTokens([]);
	if (freeTokenCount < 0)
		throw new AppError(
			"questionTooLong",
			`question exceeds the context by ${-freeTokenCount} tokens`,
		);
	const { items } = await fitGrounding(route, groundingItems, freeTokenCount * GROUNDING_SHARE);
	const historyTokenCount = Math.min(MAX_HISTORY_TOKEN_COUNT, await countFreeTokens(items));
	const turnTexts = await fitHistory(route, history, historyTokenCount);
	return { ...assemblePrompt(items, turnTexts, question), grounding: listReferences(items) };
}

function assemblePrompt(
	items: readonly GroundingItem[],
	turnTexts: readonly string[],
	question: string,
): Prompt {
	const entities = items.filter(({ reference }) => reference.kind === "entity");
	const passages = items
		.filter(({ reference }) => reference.kind === "passage")
		.map((item, index) => ({
			...item,
			label: `${formatMarker(index)} ${item.label}`,
			// A source's own footnote marker would read as a citation if the model copied it.
			text: removeMarkers(item.text),
		}));
	return {
		systemPrompt: SYSTEM_PROMPT,
		userPrompt: joinSections([
			formatGrounding([...entities, ...passages]),
			...turnTexts,
			createSection("question", question),
			ANSWER_INSTRUCTION,
		]),
	};
}

async function fitHistory(
	route: ContextWindow,
	history: readonly Turn[],
	maxTokenCount: number,
): Promise<string[]> {
	const turnTexts: string[] = [];
	let tokenCount = 0;
	for (const { question, answer } of [...history].reverse()) {
		const text = joinSections([
			createSection("earlier_question", question),
			// Its markers stand for the passages of an earlier prompt.
			createSection("earlier_answer", sanitizeInboundText(removeMarkers(answer)).text),
		]);
		tokenCount += await route.countTokens(`${text}\n\n`);
		if (tokenCount > maxTokenCount) break;
		turnTexts.unshift(text);
	}
	return turnTexts;
}
