import type { GenerationRequest } from "@/src/services/model-route";

/** Greedy sampling would make small models loop, and make Retry repeat the same reply. */
export const SAMPLING = { temperature: 0.7, topP: 0.9 };

interface ChatMessage {
	role: "system" | "user";
	content: string;
}

/** A nearby request has no system prompt. */
export function createChatMessages(request: GenerationRequest): ChatMessage[] {
	const userMessage: ChatMessage = { role: "user", content: request.userPrompt };
	if (!request.systemPrompt) return [userMessage];
	return [{ role: "system", content: request.systemPrompt }, userMessage];
}
