import { countTextWords } from "@/src/documents/word-count";
import { AppError } from "@/src/services/app-error";
import type { ModelRoute } from "@/src/services/model-route";
import { type AiAction, STAGES, type Stage } from "@/src/stores/schemas/branch";
import { fitGrounding } from "./grounding/grounding-prompt";
import { createPrompt, type Prompt, type PromptInput, type StageTexts } from "./prompts";
import { takeEnd, takeStart } from "./text-excerpt";

/** Covers the chat template and the tags around earlier replies. */
const OVERHEAD_TOKEN_COUNT = 64;
/** The output limit of the plan and of the critique. */
const SHORT_STAGE_TOKEN_COUNT = 160;
const MIN_DRAFT_TOKEN_COUNT = 128;
const DEFAULT_DRAFT_TOKEN_COUNT = 400;
/** Prompt evaluation is slow on a phone, so a larger context is not filled. */
const MAX_SURROUNDING_TOKEN_COUNT = 900;
/** `countTokens` can overestimate, so a reply can count for more than its limit in a later prompt. */
const RECOUNT_FACTOR = 1.5;
/** The last stage holds the draft in its prompt and writes it again. */
const DRAFT_COST_FACTOR = RECOUNT_FACTOR + 1;
/** The length of a draft relative to its passage. */
const MIN_GROWTH_FACTOR = 1.2;
const GROWTH_FACTORS: Record<AiAction, number> = {
	continue: 0,
	outline: 5,
	argue: 1.6,
	pressureTest: 1.6,
};
/** The share of the free tokens that a draft takes before the surrounding text gets the rest. */
const DRAFT_SHARE = 0.7;
/** The share of that rest which grounding can take from the surrounding text. */
const GROUNDING_SHARE = 0.6;
const TEXT_AFTER_SHARE = 0.25;

export type ContextWindow = Pick<ModelRoute, "contextTokenCount" | "countTokens">;

interface TokenBudget {
	/** Its grounding and surrounding text are shortened once, so that every stage has the same prefix. */
	readonly input: PromptInput;
	readonly outputTokenCounts: Record<Stage, number>;
}

/** Divides the route's context. Rejects with `passageTooLong` rather than shorten the passage. */
export async function createTokenBudget(
	route: ContextWindow,
	input: PromptInput,
): Promise<TokenBudget> {
	const capacity = await measureCapacity(route, input);
	const passageTokenCount = await route.countTokens(input.passage);
	const freeTokenCount = capacity - passageTokenCount;
	const maxDraftTokenCount = freeTokenCount / DRAFT_COST_FACTOR;
	const minDraftTokenCount = passageTokenCount * MIN_GROWTH_FACTOR;
	if (minDraftTokenCount > maxDraftTokenCount)
		throw createTooLongError(input.passage, passageTokenCount, capacity);

	const preferredTokenCount = Math.max(
		DEFAULT_DRAFT_TOKEN_COUNT,
		passageTokenCount * GROWTH_FACTORS[input.action],
	);
	const draftTokenCount = Math.floor(
		Math.max(minDraftTokenCount, Math.min(preferredTokenCount, maxDraftTokenCount * DRAFT_SHARE)),
	);
	const remainingTokenCount = freeTokenCount - draftTokenCount * DRAFT_COST_FACTOR;
	const grounding = await fitGrounding(
		route,
		input.groundingItems ?? [],
		remainingTokenCount * GROUNDING_SHARE,
	);
	const surroundingTokenCount = Math.min(
		MAX_SURROUNDING_TOKEN_COUNT,
		remainingTokenCount - grounding.tokenCount,
	);
	const afterTokenCount = input.textAfter ? surroundingTokenCount * TEXT_AFTER_SHARE : 0;
	const beforeTokenCount = surroundingTokenCount - afterTokenCount;
	return {
		input: {
			...input,
			groundingItems: grounding.items,
			textBefore: await shortenText(route, input.textBefore, beforeTokenCount, takeEnd),
			textAfter: await shortenText(route, input.textAfter, afterTokenCount, takeStart),
		},
		outputTokenCounts: {
			plan: SHORT_STAGE_TOKEN_COUNT,
			draft: draftTokenCount,
			critique: SHORT_STAGE_TOKEN_COUNT,
			final: draftTokenCount,
		},
	};
}

/**
 * Returns a prompt that fits together with the stage's output. Earlier replies can exceed their
 * share, as after a change of model. The grounding, the surrounding text and the plan are then
 * left out, and after them the findings.
 */
export async function fitPrompt(
	route: ContextWindow,
	{ input, outputTokenCounts }: TokenBudget,
	stage: Stage,
	stageTexts: StageTexts,
): Promise<Prompt> {
	const maxTokenCount = route.contextTokenCount - outputTokenCounts[stage];
	const shortInput = { ...input, groundingItems: [], textBefore: "", textAfter: "" };
	const prompts = [
		createPrompt(input, stage, stageTexts),
		createPrompt(shortInput, stage, { ...stageTexts, plan: "" }),
		createPrompt(shortInput, stage, { ...stageTexts, plan: "", findings: "" }),
	];
	for (const prompt of prompts) {
		if ((await countPromptTokens(route, prompt)) <= maxTokenCount) return prompt;
	}
	throw new AppError("contextTooSmall", `prompt of stage ${stage} exceeds ${maxTokenCount} tokens`);
}

/** Returns the number of tokens that the passage, its drafts and the surrounding text share. */
async function measureCapacity(route: ContextWindow, input: PromptInput): Promise<number> {
	const emptyInput = {
		...input,
		passage: "",
		textBefore: "",
		textAfter: "",
		groundingItems: [],
		approvedText: undefined,
	};
	const instructionTokenCounts = await Promise.all(
		STAGES.map((stage) => countPromptTokens(route, createPrompt(emptyInput, stage, {}))),
	);
	const reservedTokenCount = 2 * SHORT_STAGE_TOKEN_COUNT * RECOUNT_FACTOR;
	const capacity =
		route.contextTokenCount - Math.max(...instructionTokenCounts) - reservedTokenCount;
	if (capacity >= MIN_DRAFT_TOKEN_COUNT * DRAFT_COST_FACTOR) return capacity;
	throw new AppError("contextTooSmall", `contextTokenCount ${route.contextTokenCount} is too low`);
}

export async function countPromptTokens(route: ContextWindow, prompt: Prompt): Promise<number> {
	const text = `${prompt.systemPrompt}\n${prompt.userPrompt}`;
	return (await route.countTokens(text)) + OVERHEAD_TOKEN_COUNT;
}

async function shortenText(
	route: ContextWindow,
	text: string,
	maxTokenCount: number,
	takeText: typeof takeStart,
): Promise<string> {
	const tokenCount = text ? await route.countTokens(text) : 0;
	if (!text || tokenCount <= maxTokenCount) return text;
	const maxLength = Math.floor((text.length * maxTokenCount) / tokenCount);
	return shortenText(route, takeText(text, maxLength), maxTokenCount, takeText);
}

function createTooLongError(passage: string, tokenCount: number, capacity: number): AppError {
	const maxTokenCount = Math.floor(capacity / (1 + MIN_GROWTH_FACTOR * DRAFT_COST_FACTOR));
	const wordCount = countTextWords(passage);
	return new AppError(
		"passageTooLong",
		`passage must have at most ${maxTokenCount} tokens, received ${tokenCount}`,
		{ wordCount, maxWordCount: Math.floor((wordCount * maxTokenCount) / tokenCount) },
	);
}
