import type { ProviderId } from "@/src/services/keychain";

/** The server's side of a provider's wire format. */
interface ProviderFormat {
	createModelList(modelNames: string[]): object;
	createError(message: string): object;
	encodeDelta(text: string): string;
	encodeError(message: string): string;
	/** `stopReason` is in the provider's own vocabulary, and defaults to a natural end. */
	encodeEnd(stopReason?: string): string;
}

export const PROVIDER_FORMATS: Record<ProviderId, ProviderFormat> = {
	openai: {
		createModelList: (modelNames) => ({ data: modelNames.map((id) => ({ id })) }),
		createError: (message) => ({ error: { message } }),
		encodeDelta: (content) => encodeData({ choices: [{ delta: { content } }] }),
		encodeError: (message) => encodeData({ error: { message } }),
		encodeEnd: (stopReason = "stop") =>
			`${encodeData({ choices: [{ delta: {}, finish_reason: stopReason }] })}data: [DONE]\n\n`,
	},
	anthropic: {
		createModelList: (modelNames) => ({ data: modelNames.map((id) => ({ id })), has_more: false }),
		createError: (message) => ({ type: "error", error: { message } }),
		encodeDelta: (text) =>
			encodeEvent("content_block_delta", { delta: { type: "text_delta", text } }),
		encodeError: (message) => encodeEvent("error", { error: { message } }),
		encodeEnd: (stopReason = "end_turn") =>
			encodeEvent("message_delta", { delta: { stop_reason: stopReason } }) +
			encodeEvent("message_stop", {}),
	},
	ollama: {
		createModelList: (modelNames) => ({ models: modelNames.map((name) => ({ name })) }),
		createError: (error) => ({ error }),
		encodeDelta: (content) => encodeLine({ message: { content }, done: false }),
		encodeError: (error) => encodeLine({ error }),
		encodeEnd: (stopReason = "stop") => encodeLine({ done: true, done_reason: stopReason }),
	},
};

function encodeLine(value: object): string {
	return `${JSON.stringify(value)}\n`;
}

function encodeData(value: object): string {
	return `data: ${encodeLine(value)}\n`;
}

function encodeEvent(type: string, fields: object): string {
	return `event: ${type}\n${encodeData({ type, ...fields })}`;
}
