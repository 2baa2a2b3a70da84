import { z } from "zod";
import { parseJson } from "@/src/services/json";
import {
	HOSTED_CONTEXT_TOKEN_COUNT,
	type ProviderApi,
	REASONING_TOKEN_COUNT,
} from "./provider-api";

/** The model list has no capability field, so models without a chat API are excluded by name. */
const NON_CHAT_MODEL_PATTERN =
	/embedding|moderation|whisper|tts|transcribe|audio|realtime|image|dall-e|sora|babbage|davinci/;

const eventSchema = z.object({
	choices: z.array(
		z.object({
			delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).optional(),
			finish_reason: z.string().nullish(),
		}),
	),
});

export const OPENAI_API: ProviderApi = {
	name: "OpenAI",
	baseUrl: "https://api.openai.com",
	contextTokenCount: HOSTED_CONTEXT_TOKEN_COUNT,
	chatPath: "/v1/chat/completions",
	modelsPath: "/v1/models",
	streamFormat: "sse",
	modelListSchema: z
		.object({ data: z.array(z.object({ id: z.string() })) })
		.transform(({ data }) =>
			data.map(({ id }) => id).filter((id) => !NON_CHAT_MODEL_PATTERN.test(id)),
		),
	createChatBody: ({ model, messages, maxOutputTokenCount }) => ({
		model,
		messages,
		stream: true,
		// Without it, the account's logging setting decides whether the prompt is stored.
		store: false,
		max_completion_tokens: maxOutputTokenCount + REASONING_TOKEN_COUNT,
	}),
	parseEvent: (data) => {
		if (data === "[DONE]") return { isTerminal: true };
		const event = parseJson(eventSchema, data);
		if (!event) return undefined;
		const [choice] = event.choices;
		return {
			textDelta: choice?.delta?.content,
			isTruncated: choice?.finish_reason === "length",
			isRefused: choice?.finish_reason === "content_filter" || Boolean(choice?.delta?.refusal),
		};
	},
};
