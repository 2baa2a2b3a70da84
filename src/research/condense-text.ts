import { z } from "zod";
import { takeStart } from "@/src/ai/text-excerpt";

const CHUNK_SEPARATORS = ["\n\n", ". ", "。", "\n"];

export const chunkSummarySchema = z.object({
	chunkLength: z.number().int().positive(),
	summary: z.string(),
});
export type ChunkSummary = z.infer<typeof chunkSummarySchema>;

/** Summarizes a chunk of `text` that starts at `offset`, and chooses its length. */
type SummarizeChunk = (text: string, offset: number) => Promise<ChunkSummary>;

/** Returns at most `maxLength` characters from `offset`, up to a paragraph's or a sentence's end. */
export function takeChunk(text: string, offset: number, maxLength: number): string {
	const window = text.slice(offset, offset + maxLength + 1);
	if (window.length <= maxLength) return window;
	for (const separator of CHUNK_SEPARATORS) {
		const index = window.lastIndexOf(separator, maxLength - separator.length);
		if (index > maxLength / 2) return window.slice(0, index + separator.length);
	}
	return takeStart(window, maxLength);
}

/** Summarizes every chunk of `text`, then every chunk of those summaries, until one remains. */
export async function condenseText(
	text: string,
	summarizeChunk: SummarizeChunk,
	onProgress?: (fraction: number) => void,
): Promise<string> {
	const summaries: string[] = [];
	for (let offset = 0; offset < text.length;) {
		const { chunkLength, summary } = await summarizeChunk(text, offset);
		summaries.push(summary);
		offset += chunkLength;
		onProgress?.(offset / text.length);
	}
	const joinedText = summaries.filter(Boolean).join("\n\n");
	if (summaries.length <= 1) return joinedText;
	if (joinedText.length >= text.length)
		throw new RangeError(`summaries must be shorter than ${text.length} characters`);
	return condenseText(joinedText, summarizeChunk);
}
