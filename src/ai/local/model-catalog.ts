import { type Failure, toFailure } from "@/src/services/app-error";
import type { SystemModelInfo } from "@/src/services/local-model";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { deleteUnusedFiles, findModelFile } from "./model-storage";
import { type GgufModel, validateModelFile } from "./model-validation";

const PREFERENCE_KEY = "localModelSource";

export type ModelSource = "system" | "imported";

export interface ModelStatus {
	/** The model that new routes use. It is `undefined` if this device has none. */
	readonly activeSource: ModelSource | undefined;
	readonly systemModel: SystemModelInfo | undefined;
	readonly importedModel: GgufModel | undefined;
	/** Why the stored model file cannot be used. */
	readonly storedFileFailure: Failure | undefined;
}

/** Tracks which models this device has and which one is in use. */
export class ModelCatalog {
	/** It is `undefined` until `loadStatus` first resolves. */
	readonly status = createObservable<ModelStatus | undefined>(undefined);
	private initialization?: Promise<void>;
	private importedModel?: GgufModel;
	private storedFileFailure?: Failure;
	private isSystemModelPreferred = false;

	constructor(private readonly services: Services) {}

	/** Reads storage on the first call only. Never rejects. */
	async loadStatus(): Promise<ModelStatus> {
		this.initialization ??= this.initializeCatalog();
		await this.initialization;
		return this.publishStatus();
	}

	async selectSource(source: ModelSource): Promise<void> {
		this.isSystemModelPreferred = source === "system";
		this.publishStatus();
		await this.services.preferences.writePreference(PREFERENCE_KEY, source);
	}

	setImportedModel(model: GgufModel | undefined): void {
		this.importedModel = model;
		this.storedFileFailure = undefined;
		this.publishStatus();
	}

	private async initializeCatalog(): Promise<void> {
		const { files, memory, systemModel } = this.services.localModel;
		const preferredSource = await this.services.preferences.readPreference(PREFERENCE_KEY);
		this.isSystemModelPreferred = preferredSource === "system";
		// A failed cleanup must not make the model unusable. The next launch repeats it.
		await deleteUnusedFiles(files).catch(() => undefined);
		try {
			const file = await findModelFile(files);
			this.importedModel = file && (await validateModelFile(file, memory));
		} catch (error) {
			this.storedFileFailure = toFailure(error);
		}
		systemModel.subscribeToInfo(() => this.publishStatus());
	}

	private publishStatus(): ModelStatus {
		const { importedModel, storedFileFailure } = this;
		const systemModel = this.services.localModel.systemModel.getInfo();
		const isSystemModelActive = systemModel && (this.isSystemModelPreferred || !importedModel);
		const activeSource = isSystemModelActive ? "system" : importedModel && "imported";
		const status: ModelStatus = { activeSource, systemModel, importedModel, storedFileFailure };
		this.status.setValue(status);
		return status;
	}
}
