import { formatPrompt } from "@/src/ai/prompts";
import { AppError } from "@/src/services/app-error";
import { truncateErrorParams } from "@/src/services/error-quotation";
import type { SystemModelInfo } from "@/src/services/local-model";
import type { GenerationRequest, GenerationResult, ModelRoute } from "@/src/services/model-route";
import type { Services } from "@/src/services/services";
import type { GgufRunner } from "./gguf-runner";
import type { ModelCatalog } from "./model-catalog";
import type { ModelQueue, QueuePriority } from "./model-queue";
import type { GgufModel } from "./model-validation";
import { runWithStallTimeout, STALL_TIMEOUT_MS } from "./stall-timeout";
import { estimateTokenCount } from "./token-estimate";

/** Reserved for the text that a chat template adds, which callers cannot count. */
const TEMPLATE_TOKEN_COUNT = 128;

export interface LocalModelContext {
	readonly services: Services;
	readonly catalog: ModelCatalog;
	readonly queue: ModelQueue;
	readonly runner: GgufRunner;
}

export interface LocalRouteOptions {
	/** The project whose text the route will receive. */
	readonly projectId: string;
	readonly priority: QueuePriority;
}

export function createSystemRoute(
	{ services, queue }: LocalModelContext,
	info: SystemModelInfo,
	{ priority }: LocalRouteOptions,
): ModelRoute {
	async function generateText(request: GenerationRequest): Promise<GenerationResult> {
		try {
			return await runWithStallTimeout(services, request, STALL_TIMEOUT_MS, (stream) =>
				services.localModel.systemModel.generateText({ ...request, ...stream }),
			);
		} catch (error) {
			if (!(error instanceof AppError)) throw error;
			const params = truncateErrorParams(error.params, formatPrompt(request));
			throw new AppError(error.code, error.message, params);
		}
	}

	return {
		kind: "local",
		providerName: info.name,
		contextTokenCount: info.contextTokenCount,
		countTokens: async (text) => estimateTokenCount(text),
		generateText: (request) => queue.runTask(priority, () => generateText(request), request.signal),
	};
}

export function createImportedRoute(
	{ catalog, queue, runner }: LocalModelContext,
	model: GgufModel,
	{ projectId, priority }: LocalRouteOptions,
): ModelRoute {
	function enqueueCall<Result>(call: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
		const runCall = (): Promise<Result> => {
			if (catalog.status.getValue()?.importedModel === model) return call();
			throw new AppError("modelUnavailable", `${model.fileName} was removed or replaced`);
		};
		return queue.runTask(priority, runCall, signal);
	}

	return {
		kind: "local",
		providerName: model.name,
		contextTokenCount: model.contextTokenCount - TEMPLATE_TOKEN_COUNT,
		// The tokenizer is usable during a generation, so only a load has to wait in the queue.
		countTokens: (text) =>
			runner.getLoadedFileName() === model.fileName
				? runner.countTokens(model, text)
				: enqueueCall(() => runner.countTokens(model, text)),
		generateText: (request) =>
			enqueueCall(() => runner.generateText(model, request, projectId), request.signal),
	};
}
