import { createParser } from "eventsource-parser";
import { redactKey } from "@/src/network/key-redaction";
import { AppError } from "@/src/services/app-error";
import type { GenerationResult } from "@/src/services/model-route";
import { createEventError, type SentRequest } from "./provider-errors";

interface ReplyReader {
	/** Throws if the chunk completes an error, a refusal or a malformed event. */
	readChunk(chunk: Uint8Array): void;
	/** Throws `providerStreamFailed` unless the terminal event has arrived. */
	getResult(): GenerationResult;
}

/** Assembles a streamed reply. A chunk can end anywhere, also inside a character. */
export function createReplyReader(
	request: SentRequest,
	onTextDelta: (textDelta: string) => void,
): ReplyReader {
	const { api, key } = request;
	const errorParams = { providerName: api.name };
	const decoder = new TextDecoder();
	let text = "";
	let isTruncated = false;
	let isComplete = false;

	function readEvent(data: string): void {
		if (isComplete || data.trim() === "") return;
		const update = api.parseEvent(data);
		if (!update) throw createEventError(request, data);
		if (update.textDelta) {
			text += update.textDelta;
			onTextDelta(update.textDelta);
		}
		if (update.isRefused) throw new AppError("providerRefused", "reply was refused", errorParams);
		if (update.isTruncated) isTruncated = true;
		if (update.isTerminal) isComplete = true;
	}

	const readText =
		api.streamFormat === "sse"
			? createParser({ onEvent: ({ data }) => readEvent(data) }).feed
			: createLineSplitter(readEvent);

	return {
		readChunk: (chunk) => readText(decoder.decode(chunk, { stream: true })),
		getResult: () => {
			if (isComplete) return { text: redactKey(text, key), isTruncated };
			throw new AppError("providerStreamFailed", "stream has no terminal event", errorParams);
		},
	};
}

function createLineSplitter(onLine: (line: string) => void): (text: string) => void {
	let incompleteLine = "";
	return (text) => {
		const lines = (incompleteLine + text).split("\n");
		incompleteLine = lines.pop() ?? "";
		for (const line of lines) onLine(line);
	};
}
