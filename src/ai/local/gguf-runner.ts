import { Mutex } from "async-mutex";
import { hasErrorCode, throwIfAborted } from "@/src/services/app-error";
import type { LoadedModel } from "@/src/services/local-model";
import type { GenerationRequest, GenerationResult } from "@/src/services/model-route";
import type { Services } from "@/src/services/services";
import { assertMemoryAvailable } from "./memory-budget";
import type { GgufModel } from "./model-validation";
import { type OutputStream, runWithStallTimeout } from "./stall-timeout";
import { estimateTokenCount } from "./token-estimate";

const LOAD_TIMEOUT_MS = 120_000;

/** The model emits nothing while it evaluates the prompt. This allows for ten tokens a second. */
const TIMEOUT_MS_PER_PROMPT_TOKEN = 100;

interface ModelInstance {
	readonly fileName: string;
	readonly loading: Promise<LoadedModel>;
	/** An aborted generation holds it until the native call has returned. */
	readonly mutex: Mutex;
	/** The project whose text is in the KV cache. */
	cachedProjectId?: string;
}

/** Loads GGUF models on demand, and keeps at most one in memory. */
export class GgufRunner {
	private instance?: ModelInstance;
	private unloading: Promise<void> = Promise.resolve();

	constructor(private readonly services: Services) {}

	/** Names the model that is in memory or being loaded. */
	getLoadedFileName(): string | undefined {
		return this.instance?.fileName;
	}

	countTokens(model: GgufModel, text: string): Promise<number> {
		const stream = { signal: new AbortController().signal, onTextDelta: (): void => undefined };
		return this.runOperation(stream, LOAD_TIMEOUT_MS, async () => {
			const loadedModel = await this.acquireInstance(model).loading;
			return loadedModel.countTokens(text);
		});
	}

	/** `projectId` is omitted only for a request that holds no project's text. */
	generateText(
		model: GgufModel,
		request: GenerationRequest,
		projectId?: string,
	): Promise<GenerationResult> {
		const promptTokenCount = estimateTokenCount(request.systemPrompt + request.userPrompt);
		const timeoutMs = LOAD_TIMEOUT_MS + promptTokenCount * TIMEOUT_MS_PER_PROMPT_TOKEN;
		return this.runOperation(request, timeoutMs, (stream) => {
			const instance = this.acquireInstance(model);
			return instance.mutex.runExclusive(async () => {
				const loadedModel = await instance.loading;
				if (instance.cachedProjectId && instance.cachedProjectId !== projectId) {
					await loadedModel.clearCache();
				}
				instance.cachedProjectId = projectId;
				throwIfAborted(stream.signal);
				return loadedModel.generateText({ ...request, ...stream });
			});
		});
	}

	/** Never rejects. */
	unloadModel(): Promise<void> {
		if (this.instance) {
			this.unloading = this.instance.loading
				.then((loadedModel) => loadedModel.release())
				.catch(() => undefined);
			this.instance = undefined;
		}
		return this.unloading;
	}

	private async runOperation<Result>(
		stream: OutputStream,
		timeoutMs: number,
		operation: (stream: OutputStream) => Promise<Result>,
	): Promise<Result> {
		try {
			return await runWithStallTimeout(this.services, stream, timeoutMs, operation);
		} catch (error) {
			// A failed GPU backend stays failed, so a retry needs a new instance.
			if (hasErrorCode(error, "modelFailed", "modelStalled")) void this.unloadModel();
			throw error;
		}
	}

	private acquireInstance(model: GgufModel): ModelInstance {
		if (this.instance?.fileName === model.fileName) return this.instance;
		const { memory, runtime } = this.services.localModel;
		const loading = this.unloadModel().then(() => {
			assertMemoryAvailable(model, memory);
			return runtime.loadModel(model.fileName, model.contextTokenCount);
		});
		loading.catch(() => {
			if (this.instance?.loading === loading) this.instance = undefined;
		});
		this.instance = { fileName: model.fileName, loading, mutex: new Mutex() };
		return this.instance;
	}
}
