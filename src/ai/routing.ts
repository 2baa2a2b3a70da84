import type { ModelRoute } from "@/src/services/model-route";
import type { Project } from "@/src/stores/schemas/project";
import type { LocalModelManager } from "./local/local-model-manager";

/** Returns the route that a run in `project` uses, or `undefined` if none is permitted. */
export function selectRoute(
	localModel: LocalModelManager,
	project: Project,
): Promise<ModelRoute | undefined> {
	return localModel.getRoute({ projectId: project.id, priority: "interactive" });
}
