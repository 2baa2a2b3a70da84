import { z } from "zod";
import { KEY_REPLACEMENT, redactKey } from "@/src/network/key-redaction";
import { AppError, type ErrorCode } from "@/src/services/app-error";
import { parseJson } from "@/src/services/json";
import type { ProviderConnection } from "./provider-api";

const MAX_MESSAGE_LENGTH = 300;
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

export function createStatusError(
	{ api, key }: ProviderConnection,
	status: number,
	bodyText: string,
): AppError {
	const defaultCode = status < 400 ? "providerRedirected" : "providerFailed";
	return new AppError(STATUS_ERROR_CODES[status] ?? defaultCode, `received status ${status}`, {
		providerName: api.name,
		status,
		providerMessage: parseErrorMessage(bodyText, key),
	});
}

/** `data` is an error event or a malformed event. */
export function createEventError({ api, key }: ProviderConnection, data: string): AppError {
	const providerMessage = parseErrorMessage(data, key);
	const code = providerMessage ? "providerStreamFailed" : "providerResponseInvalid";
	return new AppError(code, "stream event is not part of a reply", {
		providerName: api.name,
		providerMessage,
	});
}

function parseErrorMessage(text: string, key: string | undefined): string {
	return redactKey(parseJson(errorSchema, text) ?? "", key)
		.replace(PARTIAL_KEY_PATTERN, KEY_REPLACEMENT)
		.slice(0, MAX_MESSAGE_LENGTH)
		.trim();
}
