import { type Directory, File } from "expo-file-system";
import {
	initLlama,
	type LlamaContext,
	type NativeCompletionResult,
	type TokenData,
} from "llama.rn";
import { Platform } from "react-native";
import { AppError, type ErrorCode, throwIfAborted } from "@/src/services/app-error";
import type { LoadedModel, ModelRuntime } from "@/src/services/local-model";
import type { GenerationRequest, GenerationResult } from "@/src/services/model-route";
import { createChatMessages, SAMPLING } from "./chat-request";
import { createSnapshotListener } from "./text-snapshots";

const CONTEXT_PARAMS = {
	// Every iOS device has Metal. Android's GPU backends support only some chips and quantizations.
	n_gpu_layers: Platform.OS === "ios" ? 99 : 0,
	// Parallel sequences would divide `n_ctx` between them.
	n_parallel: 1,
	// Context shifting would silently drop the start of a long prompt.
	ctx_shift: false,
	use_mmap: true,
	use_mlock: false,
};

const COMPLETION_PARAMS = {
	temperature: SAMPLING.temperature,
	top_p: SAMPLING.topP,
	jinja: true,
	enable_thinking: false,
	// Keeps reasoning out of `content` for a model that ignores `enable_thinking`.
	reasoning_format: "auto",
} as const;

export function createLlamaRuntime(directory: Directory): ModelRuntime {
	return {
		loadModel: async (fileName, contextTokenCount) => {
			// llama.rn removes the scheme from a URI but does not percent-decode it.
			const model = decodeURIComponent(new File(directory, fileName).uri);
			const context = await callLlama("modelLoadFailed", "initLlama", () =>
				initLlama({ ...CONTEXT_PARAMS, model, n_ctx: contextTokenCount }),
			);
			return createLoadedModel(context);
		},
	};
}

function createLoadedModel(context: LlamaContext): LoadedModel {
	return {
		countTokens: async (text) => {
			const { tokens } = await callLlama("modelFailed", "tokenize", () => context.tokenize(text));
			return tokens.length;
		},
		generateText: (request) => generateText(context, request),
		clearCache: () => callLlama("modelFailed", "clearCache", () => context.clearCache(true)),
		release: () => callLlama("modelFailed", "release", () => context.release()),
	};
}

async function generateText(
	context: LlamaContext,
	request: GenerationRequest,
): Promise<GenerationResult> {
	const { signal } = request;
	const emitSnapshot = createSnapshotListener(request.onTextDelta);
	const params = {
		...COMPLETION_PARAMS,
		messages: createChatMessages(request),
		n_predict: request.maxOutputTokenCount,
	};
	let streamedText = "";

	// The call fails only for a released context, which has already stopped.
	function stopCompletion(): void {
		callLlama("modelFailed", "stopCompletion", () => context.stopCompletion()).catch(
			() => undefined,
		);
	}

	function handleToken({ content }: TokenData): void {
		streamedText = content ?? streamedText;
		// Starting a completion clears the stop flag, so an abort during templating is repeated here.
		if (signal.aborted) stopCompletion();
		else emitSnapshot(streamedText);
	}

	throwIfAborted(signal);
	signal.addEventListener("abort", stopCompletion);
	try {
		const result = await callLlama("modelFailed", "completion", () =>
			context.completion(params, handleToken),
		);
		throwIfAborted(signal);
		assertCompleted(result);
		// Despite its type, `content` is absent when the final parse fails, as on a truncated reply.
		const text = result.content || streamedText;
		emitSnapshot(text);
		return { text, isTruncated: !result.stopped_eos && !result.stopped_word };
	} finally {
		signal.removeEventListener("abort", stopCompletion);
	}
}

/** A failed decode resolves like a success, except that no stop flag is set. */
function assertCompleted(result: NativeCompletionResult): void {
	if (result.interrupted) throw new AppError("modelUnavailable", "context was released");
	if (result.truncated) throw new AppError("modelContextFull", "prompt was truncated");
	const hasStopFlag =
		result.stopped_eos || result.stopped_word || result.stopped_limit || result.context_full;
	if (!hasStopFlag) throw new AppError("modelFailed", "completion ended without a stop flag");
}

/** Drops the library's error, because a template or parser error quotes the prompt. */
async function callLlama<Result>(
	errorCode: ErrorCode,
	operationName: string,
	operation: () => Promise<Result>,
): Promise<Result> {
	try {
		return await operation();
	} catch (error) {
		const isContextFull = String(error).includes("Context is full");
		throw new AppError(isContextFull ? "modelContextFull" : errorCode, `${operationName} failed`);
	}
}
