import { SUMMARY_SYSTEM_PROMPT } from "@/src/research/model-summary";
import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { GenerationRequest, GenerationResult } from "@/src/services/model-route";
import type { FakeDevice } from "./fake-device";
import { createSampleReply } from "./sample-replies";

/** With the `modelFailure` condition, a reply fails after this many words. */
export const WORD_COUNT_BEFORE_FAILURE = 6;

export type SampleModelDevice = Pick<FakeDevice, "conditions" | "fixedReply" | "waitForToken">;

export type GenerateText = (request: GenerationRequest) => Promise<GenerationResult>;

/** Each delta is one word with the white space that follows it. */
export function splitIntoDeltas(reply: string): string[] {
	return reply.split(/(?<=\s)/);
}

/** Streams a sample reply word by word, and awaits `waitForToken` before each word. */
export function createFakeTextGenerator({
	conditions,
	fixedReply,
	waitForToken,
}: SampleModelDevice): GenerateText {
	return async (request) => {
		if (request.systemPrompt === SUMMARY_SYSTEM_PROMPT) {
			await waitForToken();
			// Failing makes the app show a source's real key passages instead of sample text.
			throw new AppError("modelFailed", "the sample model cannot summarize");
		}
		const text = fixedReply ?? createSampleReply(request);
		for (const [index, textDelta] of splitIntoDeltas(text).entries()) {
			await waitForToken();
			throwIfAborted(request.signal);
			if (index >= WORD_COUNT_BEFORE_FAILURE && conditions.isActive("modelFailure")) {
				throw new AppError("modelFailed", "the modelFailure condition is active");
			}
			request.onTextDelta(textDelta);
		}
		return { text, isTruncated: false };
	};
}
