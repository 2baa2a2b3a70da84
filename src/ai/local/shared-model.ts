import type { ModelInfo } from "@/src/nearby/messages";
import type { SharedModel } from "@/src/nearby/nearby-context";
import { AppError } from "@/src/services/app-error";
import type { LocalModelManager } from "./local-model-manager";
import type { ModelStatus } from "./model-catalog";

const BYTES_PER_CAPABILITY_POINT = 100_000_000;
/** The system model has about three billion parameters, like a 2 GB file at four bits. */
const SYSTEM_MODEL_SCORE = 20;

/** Ranks the active model by the size of its weights. A device without a model scores 0. */
export function getCapabilityScore({ activeSource, importedModel }: ModelStatus): number {
	if (activeSource === "system") return SYSTEM_MODEL_SCORE;
	return Math.ceil((importedModel?.fileByteCount ?? 0) / BYTES_PER_CAPABILITY_POINT);
}

/** Offers the active local model to paired devices, through the queue that local calls use. */
export function createSharedModel(localModel: LocalModelManager): SharedModel {
	async function loadInfo(): Promise<ModelInfo | null> {
		const route = await localModel.getRoute({ projectId: "", priority: "interactive" });
		if (!route) return null;
		return {
			name: route.providerName,
			contextTokenCount: route.contextTokenCount,
			capabilityScore: getCapabilityScore(await localModel.catalog.loadStatus()),
		};
	}

	return {
		loadInfo,
		generateText: async (runId, request) => {
			// The runner clears its cache between projects, so each run counts as a project of its own.
			const route = await localModel.getRoute({ projectId: runId, priority: "interactive" });
			if (!route) throw new AppError("nearbyModelMissing", "this device has no model");
			return route.generateText(request);
		},
		clearCache: () => localModel.releaseModel(),
	};
}
