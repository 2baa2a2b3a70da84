import { type Failure, hasErrorCode, throwIfAborted, toFailure } from "@/src/services/app-error";
import { createObservable } from "@/src/services/observable";
import type { ReadableFile } from "@/src/services/readable-file";
import type { LocalModelContext } from "./local-routes";
import { assertMemoryAvailable } from "./memory-budget";
import {
	commitTemporaryFile,
	copyToTemporaryFile,
	deleteUnusedFiles,
	TEMPORARY_FILE_NAME,
} from "./model-storage";
import { type GgufModel, validateModelFile } from "./model-validation";

export type ImportProgress =
	| { status: "validating" }
	| { status: "copying"; model: GgufModel; copiedByteCount: number }
	| { status: "testing"; model: GgufModel };

export type ImportState =
	{ status: "idle" } | { status: "failed"; failure: Failure } | ImportProgress;

const TEST_REQUEST = {
	systemPrompt: "Answer in one word.",
	userPrompt: "Say hello.",
	maxOutputTokenCount: 4,
	onTextDelta: (): void => undefined,
};

export function isImportRunning(state: ImportState): state is ImportProgress {
	return state.status !== "idle" && state.status !== "failed";
}

/** Runs one import at a time. A model holds none of the user's text, so a lock does not stop it. */
export class ModelImporter {
	readonly state = createObservable<ImportState>({ status: "idle" });
	private abortController?: AbortController;

	constructor(private readonly context: LocalModelContext) {}

	/** Reports its outcome through `state`. Any failure leaves the previous model in use. */
	async importFile(file: ReadableFile): Promise<void> {
		if (isImportRunning(this.state.getValue())) return;
		this.abortController = new AbortController();
		this.state.setValue({ status: "validating" });
		let finalState: ImportState = { status: "idle" };
		try {
			await this.runImport(file, this.abortController.signal);
		} catch (error) {
			if (!hasErrorCode(error, "aborted"))
				finalState = { status: "failed", failure: toFailure(error) };
		}
		// The next launch repeats a failed cleanup.
		await deleteUnusedFiles(this.context.services.localModel.files).catch(() => undefined);
		this.state.setValue(finalState);
	}

	cancelImport(): void {
		this.abortController?.abort();
	}

	clearFailure(): void {
		if (this.state.getValue().status === "failed") this.state.setValue({ status: "idle" });
	}

	private async runImport(file: ReadableFile, signal: AbortSignal): Promise<void> {
		const { services, catalog, queue, runner } = this.context;
		const { files, memory } = services.localModel;
		// The first load deletes any temporary file, so it must precede the copy.
		await catalog.loadStatus();
		const model = { ...(await validateModelFile(file, memory)), fileName: TEMPORARY_FILE_NAME };
		// A loaded model occupies memory that will be free by the time the new one is tested.
		if (!runner.getLoadedFileName()) assertMemoryAvailable(model, memory);
		await copyToTemporaryFile(files, file, signal, (copiedByteCount) =>
			this.state.setValue({ status: "copying", model, copiedByteCount }),
		);
		this.state.setValue({ status: "testing", model });
		await queue.runTask("interactive", () => this.installModel(model, signal), signal);
	}

	/** Only a generation shows that the architecture, weights and chat template all work. */
	private async installModel(model: GgufModel, signal: AbortSignal): Promise<void> {
		const { services, catalog, runner } = this.context;
		try {
			await runner.generateText(model, { ...TEST_REQUEST, signal });
		} finally {
			void runner.unloadModel();
		}
		throwIfAborted(signal);
		const fileName = await commitTemporaryFile(services.localModel.files);
		catalog.setImportedModel({ ...model, fileName });
		await catalog.selectSource("imported");
	}
}
