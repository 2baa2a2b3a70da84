import { z } from "zod";
import { parseJson } from "@/src/services/json";
import type { ProviderApi } from "./provider-api";

const CONTEXT_TOKEN_COUNT = 8_192;

const eventSchema = z.object({
	message: z.object({ content: z.string() }).optional(),
	done: z.boolean(),
	done_reason: z.string().optional(),
});

export const OLLAMA_API: ProviderApi = {
	name: "Ollama",
	baseUrl: null,
	contextTokenCount: CONTEXT_TOKEN_COUNT,
	chatPath: "/api/chat",
	modelsPath: "/api/tags",
	streamFormat: "ndjson",
	modelListSchema: z
		.object({ models: z.array(z.object({ name: z.string() })) })
		.transform(({ models }) => models.map(({ name }) => name)),
	createChatBody: ({ model, messages, maxOutputTokenCount }) => ({
		model,
		messages,
		stream: true,
		think: false,
		// By default, Ollama silently drops the part of a prompt that does not fit.
		truncate: false,
		shift: false,
		options: { num_ctx: CONTEXT_TOKEN_COUNT, num_predict: maxOutputTokenCount },
	}),
	parseEvent: (data) => {
		const event = parseJson(eventSchema, data);
		if (!event) return undefined;
		return {
			textDelta: event.message?.content,
			isTruncated: event.done_reason === "length",
			isTerminal: event.done,
		};
	},
};
