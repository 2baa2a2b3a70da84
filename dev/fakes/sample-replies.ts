import type { GenerationRequest } from "@/src/services/model-route";

/** Returns the text that the sample model streams for `request`. */
export function createSampleReply({ userPrompt }: GenerationRequest): string {
	return `This sample reply answers a prompt of ${userPrompt.length} characters.`;
}
