import type { GenerationRequest, GenerationResult, ModelRoute } from "@/src/services/model-route";

/** Up to this length, every delta is reported. */
const MAX_UNTHROTTLED_LENGTH = 10_000;
/** A listener processes the whole text, so reporting every delta would take quadratic time. */
const MIN_GROWTH_FACTOR = 1.01;

/** Passes the reply so far to `onPartialText`. Before a rejection, that is all that has arrived. */
export async function generateWithPartialText(
	route: ModelRoute,
	request: Omit<GenerationRequest, "onTextDelta">,
	onPartialText: (partialText: string) => void,
): Promise<GenerationResult> {
	let partialText = "";
	let reportedLength = 0;

	function onTextDelta(textDelta: string): void {
		partialText += textDelta;
		const { length } = partialText;
		if (length > MAX_UNTHROTTLED_LENGTH && length < reportedLength * MIN_GROWTH_FACTOR) return;
		reportedLength = length;
		onPartialText(partialText);
	}

	try {
		return await route.generateText({ ...request, onTextDelta });
	} catch (error) {
		if (partialText.length > reportedLength) onPartialText(partialText);
		throw error;
	}
}
