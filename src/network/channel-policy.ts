import { AppError } from "@/src/services/app-error";
import type { RecordStore } from "@/src/stores/record-store";
import type { Project } from "@/src/stores/schemas/project";
import type { Settings } from "@/src/stores/schemas/settings";
import { getSettings } from "@/src/stores/settings";

/** `ai` is a cloud model, and `nearby` the model of a paired device. */
export type NetworkChannel = "ai" | "nearby" | "search" | "fetch";

export function isResearchKeptLocal(settings: Settings, project: Project): boolean {
	return settings.keepResearchLocal || project.keepResearchLocal;
}

/**
 * Throws `cloudForbidden`, `cloudNotAllowed` or `researchKeptLocal`. A project that is not loaded
 * permits nothing.
 */
export function assertChannelPermitted(
	store: RecordStore,
	projectId: string,
	channel: NetworkChannel,
): void {
	const project = store.getRecord("projects", projectId);
	if (!project) throw new AppError("recordNotFound", `project ${projectId} is not loaded`);
	if (channel === "ai" && project.privileged) {
		throw new AppError("cloudForbidden", `project ${projectId} is privileged`);
	}
	if (channel === "ai" && !getSettings(store).allowCloud) {
		throw new AppError("cloudNotAllowed", "allowCloud is false");
	}
	const isResearch = channel !== "ai" && channel !== "nearby";
	if (isResearch && isResearchKeptLocal(getSettings(store), project)) {
		throw new AppError("researchKeptLocal", `keepResearchLocal forbids channel ${channel}`);
	}
}
