import { cleanReply, isReplyUsable } from "@/src/ai/reply-cleanup";
import { sanitizeInboundText } from "@/src/screening/inbound/sanitize-inbound-text";
import { wrapUntrustedText } from "@/src/screening/inbound/wrap-untrusted-text";
import { AppError } from "@/src/services/app-error";
import type { ModelRoute } from "@/src/services/model-route";
import { type ChunkSummary, takeChunk } from "./condense-text";

export const SUMMARY_SYSTEM_PROMPT =
	"You summarise research sources for a professional writer. State only what the source says. Keep its names, dates and figures exact.";
const SUMMARY_INSTRUCTION =
	"Summarise the source above in at most four plain sentences, in its own language. Reply with the summary only.";

const OUTPUT_TOKEN_COUNT = 200;
/** Covers the chat template. */
const OVERHEAD_TOKEN_COUNT = 64;
/** An interactive run waits for the chunk in progress, so a larger context is not filled. */
const MAX_PROMPT_TOKEN_COUNT = 3_000;
const MAX_CHUNK_LENGTH = 12_000;
const MIN_CHUNK_LENGTH = 400;
/** Shortens a chunk by more than its excess, so that few counts are needed. */
const SHORTENING_FACTOR = 0.9;

/** Summarizes as much of `text` from `offset` as fits the model's context. */
export async function summarizeChunkWithModel(
	route: ModelRoute,
	text: string,
	offset: number,
	signal: AbortSignal,
): Promise<ChunkSummary> {
	const { chunkLength, sanitizedText } = await fitChunk(route, text, offset, MAX_CHUNK_LENGTH);
	if (sanitizedText === "") return { chunkLength, summary: "" };
	const reply = await route.generateText({
		systemPrompt: SUMMARY_SYSTEM_PROMPT,
		userPrompt: createUserPrompt(sanitizedText),
		maxOutputTokenCount: OUTPUT_TOKEN_COUNT,
		signal,
		onTextDelta: () => undefined,
	});
	const summary = sanitizeInboundText(cleanReply(reply.text, sanitizedText)).text.trim();
	if (!isReplyUsable(summary)) throw new AppError("modelFailed", "reply is empty or a refusal");
	return { chunkLength, summary: reply.isTruncated ? `${summary}…` : summary };
}

function createUserPrompt(sanitizedText: string): string {
	return `${wrapUntrustedText("source", sanitizedText)}\n\n${SUMMARY_INSTRUCTION}`;
}

async function fitChunk(
	route: ModelRoute,
	text: string,
	offset: number,
	maxLength: number,
): Promise<{ chunkLength: number; sanitizedText: string }> {
	const { contextTokenCount } = route;
	if (maxLength < MIN_CHUNK_LENGTH)
		throw new AppError("contextTooSmall", `contextTokenCount ${contextTokenCount} is too low`);
	const maxTokenCount = Math.min(
		MAX_PROMPT_TOKEN_COUNT,
		contextTokenCount - OUTPUT_TOKEN_COUNT - OVERHEAD_TOKEN_COUNT,
	);
	const chunk = takeChunk(text, offset, maxLength);
	const sanitizedText = sanitizeInboundText(chunk).text.trim();
	const prompt = `${SUMMARY_SYSTEM_PROMPT}\n${createUserPrompt(sanitizedText)}`;
	const tokenCount = await route.countTokens(prompt);
	if (tokenCount <= maxTokenCount) return { chunkLength: chunk.length, sanitizedText };
	const fittingLength = (SHORTENING_FACTOR * chunk.length * maxTokenCount) / tokenCount;
	return fitChunk(route, text, offset, Math.floor(fittingLength));
}
