import { sendControlRequest, sendScreenedRequest } from "@/src/network/gateway";
import type { GatewayContext } from "@/src/network/gateway-context";
import type { HttpRequest } from "@/src/network/http-client";
import { redactKey } from "@/src/network/key-redaction";
import type { ScreenedPayload } from "@/src/screening/screened-payload";
import { AppError } from "@/src/services/app-error";
import { parseJson } from "@/src/services/json";
import type { GenerationRequest, GenerationResult } from "@/src/services/model-route";
import { decodeUtf8 } from "@/src/services/text-encoding";
import type { ProviderConnection } from "./provider-api";
import { createStatusError } from "./provider-errors";
import { createReplyReader } from "./reply-reader";

const REPLY_TIMEOUT_MS = 60_000;
const MODEL_LIST_TIMEOUT_MS = 15_000;
const MAX_RESPONSE_BYTE_COUNT = 1_000_000;
const STATUS_OK = 200;

interface ReplyRequest extends Omit<GenerationRequest, "systemPrompt" | "userPrompt"> {
	readonly modelName: string;
	readonly payload: ScreenedPayload;
}

/** Sends `payload` as the only message, so that its Crossing is exactly what the model reads. */
export async function streamReply(
	context: GatewayContext,
	connection: ProviderConnection,
	{ modelName, payload, maxOutputTokenCount, signal, onTextDelta }: ReplyRequest,
): Promise<GenerationResult> {
	const { api, key } = connection;
	const sentRequest = { api, key, prompt: payload.content.text };
	let receivedText = "";
	const reader = createReplyReader(sentRequest, (textDelta) => {
		receivedText += textDelta;
		onTextDelta(textDelta);
	});
	const { status, body } = await sendScreenedRequest(context, payload, {
		channel: "ai",
		signal,
		timeoutMs: REPLY_TIMEOUT_MS,
		maxResponseByteCount: MAX_RESPONSE_BYTE_COUNT,
		buildRequest: (content) =>
			createRequest(
				connection,
				api.chatPath,
				api.createChatBody({
					model: modelName,
					messages: [{ role: "user", content }],
					maxOutputTokenCount,
				}),
			),
		onChunk: (chunk, head) => {
			if (head.status === STATUS_OK) reader.readChunk(chunk);
		},
		describeResponse: () => redactKey(receivedText, key) || undefined,
	});
	if (status !== STATUS_OK) throw createStatusError(sentRequest, status, decodeUtf8(body));
	return reader.getResult();
}

/** Returns the provider's model names in order. The request holds no project text. */
export async function requestModelNames(
	context: GatewayContext,
	connection: ProviderConnection,
): Promise<string[]> {
	const { api } = connection;
	const { status, body } = await sendControlRequest(
		context,
		createRequest(connection, api.modelsPath),
		{ timeoutMs: MODEL_LIST_TIMEOUT_MS, maxResponseByteCount: MAX_RESPONSE_BYTE_COUNT },
	);
	if (status !== STATUS_OK) throw createStatusError(connection, status, decodeUtf8(body));
	const modelNames = parseJson(api.modelListSchema, decodeUtf8(body));
	if (modelNames) return [...new Set(modelNames)].sort();
	throw new AppError("providerResponseInvalid", "body is not a model list", {
		providerName: api.name,
	});
}

function createRequest(
	{ api, baseUrl, key }: ProviderConnection,
	path: string,
	body?: object,
): HttpRequest {
	return {
		method: body ? "POST" : "GET",
		url: baseUrl + path,
		headers: {
			...api.headers,
			...(body && { "Content-Type": "application/json" }),
			...(key && { Authorization: `Bearer ${key}` }),
		},
		body: body && JSON.stringify(body),
		secret: key,
	};
}
