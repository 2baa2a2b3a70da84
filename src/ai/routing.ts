import { AppError } from "@/src/services/app-error";
import type { ModelRoute, RouteKind } from "@/src/services/model-route";
import type { RecordStore } from "@/src/stores/record-store";
import { getSettings } from "@/src/stores/settings";
import { findCloudModel } from "./cloud/providers";
import type { LocalModelManager } from "./local/local-model-manager";

interface RoutingContext {
	readonly store: RecordStore;
	readonly localModel: LocalModelManager;
}

/** Describes a route without constructing it. */
export type RouteOption = Pick<ModelRoute, "kind" | "providerName">;

/** Returns the routes that the user is offered. With `preferOnDevice`, that is only the first. */
export async function listRouteOptions(
	context: RoutingContext,
	projectId: string,
): Promise<RouteOption[]> {
	const options = await listPermittedRoutes(context, projectId);
	return getSettings(context.store).preferOnDevice ? options.slice(0, 1) : options;
}

/** Returns the routes that the project can use, in the order local, cloud. */
async function listPermittedRoutes(
	context: RoutingContext,
	projectId: string,
): Promise<RouteOption[]> {
	const { store } = context;
	const options: RouteOption[] = [];
	const localRoute = await findLocalRoute(context, projectId);
	if (localRoute) options.push({ kind: "local", providerName: localRoute.providerName });

	const { privileged } = await store.loadRecord("projects", projectId);
	const { allowCloud, cloudProviderId } = getSettings(store);
	if (!privileged && allowCloud && cloudProviderId) {
		const cloudModel = await findCloudModel(store, cloudProviderId);
		if (cloudModel) options.push({ kind: "cloud", providerName: cloudModel.displayName });
	}
	return options;
}

/** Returns the route of `kind`, or without one the first. It rejects rather than replace `kind`. */
export async function selectRouteOption(
	context: RoutingContext,
	projectId: string,
	kind: RouteKind | null | undefined,
): Promise<RouteOption | undefined> {
	const options = await listPermittedRoutes(context, projectId);
	if (!kind) return options[0];
	const option = options.find((candidate) => candidate.kind === kind);
	if (!option) throw new AppError("noPermittedModel", `route ${kind} is not available`);
	return option;
}

export function findLocalRoute(
	{ localModel }: RoutingContext,
	projectId: string,
): Promise<ModelRoute | undefined> {
	return localModel.getRoute({ projectId, priority: "interactive" });
}
