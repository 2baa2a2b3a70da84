import type { ModelRoute } from "@/src/services/model-route";
import type { Services } from "@/src/services/services";
import { GgufRunner } from "./gguf-runner";
import {
	createImportedRoute,
	createSystemRoute,
	type LocalModelContext,
	type LocalRouteOptions,
} from "./local-routes";
import { ModelCatalog } from "./model-catalog";
import { ModelImporter } from "./model-importer";
import { ModelQueue } from "./model-queue";
import { deleteAllFiles } from "./model-storage";

/** Owns the on-device models and the queue that all calls to them share. It outlives a lock. */
export class LocalModelManager {
	readonly catalog: ModelCatalog;
	readonly importer: ModelImporter;
	private readonly context: LocalModelContext;

	constructor(services: Services) {
		this.catalog = new ModelCatalog(services);
		this.context = {
			services,
			catalog: this.catalog,
			queue: new ModelQueue(),
			runner: new GgufRunner(services),
		};
		this.importer = new ModelImporter(this.context);
	}

	/** Returns `undefined` if this device has no model. It loads nothing until the route is used. */
	async getRoute(options: LocalRouteOptions): Promise<ModelRoute | undefined> {
		// Without a purchase, summaries and extraction use their extractive algorithms.
		if (options.priority === "background" && !this.context.services.entitlements.isUnlocked())
			return undefined;
		const { activeSource, importedModel, systemModel } = await this.catalog.loadStatus();
		if (importedModel && activeSource === "imported") {
			return createImportedRoute(this.context, importedModel, options);
		}
		return systemModel && createSystemRoute(this.context, systemModel, options);
	}

	/** Frees the model and its cache, which holds prompt text, after the calls already queued. */
	releaseModel(): Promise<void> {
		const { queue, runner } = this.context;
		// The task does not await the release, which a stalled model would never complete.
		return new Promise((resolve) => {
			void queue.runTask("background", async () => resolve(runner.unloadModel()));
		});
	}

	/** A call that is using the model fails with `modelUnavailable`. */
	async removeImportedModel(): Promise<void> {
		await deleteAllFiles(this.context.services.localModel.files);
		this.catalog.setImportedModel(undefined);
		void this.context.runner.unloadModel();
	}
}
