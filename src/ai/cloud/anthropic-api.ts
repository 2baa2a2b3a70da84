import { z } from "zod";
import { parseJson } from "@/src/services/json";
import {
	HOSTED_CONTEXT_TOKEN_COUNT,
	type ProviderApi,
	REASONING_TOKEN_COUNT,
} from "./provider-api";

const TRUNCATION_REASONS = ["max_tokens", "model_context_window_exceeded"];

const eventSchema = z.object({
	type: z.string(),
	delta: z
		.object({
			type: z.string().optional(),
			text: z.string().optional(),
			stop_reason: z.string().nullish(),
		})
		.optional(),
});

export const ANTHROPIC_API: ProviderApi = {
	name: "Anthropic",
	baseUrl: "https://api.anthropic.com",
	contextTokenCount: HOSTED_CONTEXT_TOKEN_COUNT,
	headers: { "anthropic-version": "2026-10-21" },
	chatPath: "/v1/messages",
	// The default page has only 20 models.
	modelsPath: "/v1/models?limit=1000",
	streamFormat: "sse",
	modelListSchema: z
		.object({ data: z.array(z.object({ id: z.string() })) })
		.transform(({ data }) => data.map(({ id }) => id)),
	createChatBody: ({ model, messages, maxOutputTokenCount }) => ({
		model,
		messages,
		stream: true,
		max_tokens: maxOutputTokenCount + REASONING_TOKEN_COUNT,
	}),
	parseEvent: (data) => {
		const event = parseJson(eventSchema, data);
		if (!event || event.type.endsWith("error")) return undefined;
		const { type, delta } = event;
		return {
			textDelta: delta?.type === "text_delta" ? delta.text : undefined,
			isTruncated: TRUNCATION_REASONS.includes(delta?.stop_reason ?? ""),
			isRefused: delta?.stop_reason === "refusal",
			isTerminal: type === "message_stop",
		};
	},
};
