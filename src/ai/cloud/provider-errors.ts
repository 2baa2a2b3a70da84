import { z } from "zod";
import { KEY_REPLACEMENT, redactKey } from "@/src/network/key-redaction";
import { AppError, type ErrorCode } from "@/src/services/app-error";
import { MAX_MESSAGE_LENGTH, truncateAtQuotation } from "@/src/services/error-quotation";
import type { ErrorParams } from "@/src/services/errors/message-table";
import { parseJson } from "@/src/services/json";
import type { ProviderConnection } from "./provider-api";

/** OpenAI quotes a rejected key with only its middle hidden. */
const PARTIAL_KEY_PATTERN = /\bsk-[\w*.…-]*[\w*]|[\w-]{1,40}\*{3,}[\w-]*/g;

const STATUS_ERROR_CODES: Record<number, ErrorCode> = {
	401: "providerKeyRefused",
	429: "providerRateLimited",
};

const messageSchema = z.object({ message: z.string() }).transform(({ message }) => message);
const errorSchema = z.union([
	z.object({ error: z.union([z.string(), messageSchema]) }).transform(({ error }) => error),
	messageSchema,
]);

/** What a provider was sent, which its error message must not repeat. */
export interface SentRequest extends Pick<ProviderConnection, "api" | "key"> {
	/** Absent in a request for the model list. */
	readonly prompt?: string;
}

export function createStatusError(
	request: SentRequest,
	status: number,
	bodyText: string,
): AppError {
	const defaultCode = status < 400 ? "providerRedirected" : "providerFailed";
	return new AppError(STATUS_ERROR_CODES[status] ?? defaultCode, `received status ${status}`, {
		...createErrorParams(request, parseErrorMessage(bodyText)),
		status,
	});
}

/** `data` is an error event or a malformed event. */
export function createEventError(request: SentRequest, data: string): AppError {
	const message = parseErrorMessage(data);
	return new AppError(
		message ? "providerStreamFailed" : "providerResponseInvalid",
		"stream event is not part of a reply",
		createErrorParams(request, message),
	);
}

function parseErrorMessage(text: string): string {
	return parseJson(errorSchema, text)?.trim() ?? "";
}

function createErrorParams({ api, key, prompt }: SentRequest, message: string): ErrorParams {
	const redactedMessage = redactKey(message, key)
		.replace(PARTIAL_KEY_PATTERN, KEY_REPLACEMENT)
		.slice(0, MAX_MESSAGE_LENGTH);
	const providerMessage = truncateAtQuotation(redactedMessage, [key, prompt].join(" "));
	// Only the response to a prompt is logged.
	const isRestInLog = prompt !== undefined && providerMessage !== redactedMessage;
	return { providerName: api.name, providerMessage, ...(isRestInLog && { omittedText: "logged" }) };
}
