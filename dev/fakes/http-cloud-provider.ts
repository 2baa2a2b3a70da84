import { ANTHROPIC_API } from "@/src/ai/cloud/anthropic-api";
import { OPENAI_API } from "@/src/ai/cloud/openai-api";
import { subscribeToAbort } from "@/src/services/abort-signal";
import type { HttpRequestInit } from "@/src/services/http";
import type { ProviderId } from "@/src/services/keychain";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { PROVIDER_FORMATS } from "./cloud-provider-formats";
import { createSampleReply } from "./sample-replies";
import {
	type SampleModelDevice,
	splitIntoDeltas,
	WORD_COUNT_BEFORE_FAILURE,
} from "./text-generator";

export const SAMPLE_PROVIDER_KEY = "sk-carrel-sample";

export const SAMPLE_PROVIDER_URLS = {
	openai: OPENAI_API.baseUrl,
	anthropic: ANTHROPIC_API.baseUrl,
	ollama: "https://ollama.example.org",
} satisfies Record<ProviderId, string | null>;

const MODEL_NAMES = ["sample-large", "sample-medium", "sample-small"];

/** Answers in the provider's wire format with the sample model's replies. */
export function createSampleProviderResponse(
	{ conditions, fixedReply, waitForToken }: SampleModelDevice,
	providerId: ProviderId,
	{ headers, body, signal }: HttpRequestInit,
): Response {
	const format = PROVIDER_FORMATS[providerId];
	const isAuthorized =
		new Headers(headers).get("Authorization") === `Bearer ${SAMPLE_PROVIDER_KEY}`;
	if (!isAuthorized && providerId !== "ollama") {
		const error = format.createError("Use the sample key from the preview panel.");
		return Response.json(error, { status: 401 });
	}
	if (!body) return Response.json(format.createModelList(MODEL_NAMES));

	const reply =
		fixedReply ?? createSampleReply({ userPrompt: JSON.parse(body).messages[0].content });
	const deltas = splitIntoDeltas(reply).map(format.encodeDelta);
	const events = conditions.isActive("modelFailure")
		? [...deltas.slice(0, WORD_COUNT_BEFORE_FAILURE), format.encodeError("Overloaded")]
		: [...deltas, format.encodeEnd()];
	return new Response(
		new ReadableStream({
			// As with `fetch`, an abort also fails a read that is waiting.
			start: (controller) =>
				subscribeToAbort(signal, () => controller.error(new Error("signal was aborted"))),
			pull: async (controller) => {
				await waitForToken();
				if (signal?.aborted) return;
				const event = events.shift();
				if (event) controller.enqueue(encodeUtf8(event));
				else controller.close();
			},
		}),
	);
}
