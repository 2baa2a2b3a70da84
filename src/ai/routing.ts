import type { Nearby } from "@/src/nearby/nearby";
import type { PairedHost } from "@/src/nearby/pairing-store";
import { AppError } from "@/src/services/app-error";
import type { ModelRoute, RouteKind } from "@/src/services/model-route";
import type { RecordStore } from "@/src/stores/record-store";
import type { RemoteTarget } from "@/src/stores/schemas/remote-prompt";
import { getSettings } from "@/src/stores/settings";
import { findCloudModel } from "./cloud/providers";
import type { LocalModelManager } from "./local/local-model-manager";
import { getCapabilityScore } from "./local/shared-model";
import { formatHostModel } from "./remote/nearby-model";

interface RoutingContext {
	readonly store: RecordStore;
	readonly localModel: LocalModelManager;
	readonly nearby: Nearby;
}

/** Describes a route without constructing it. */
export interface RouteOption extends Pick<ModelRoute, "kind" | "providerName"> {
	/** True for a nearby model whose capability score is above that of the local model. */
	readonly isStronger?: boolean;
}

/** Returns the routes that the user is offered: with `preferOnDevice`, the first and a stronger one. */
export async function listRouteOptions(
	context: RoutingContext,
	projectId: string,
): Promise<RouteOption[]> {
	const options = await listPermittedRoutes(context, projectId);
	if (!getSettings(context.store).preferOnDevice) return options;
	return options.filter(({ isStronger }, index) => index === 0 || isStronger);
}

/**
 * Returns the routes that the project can use, in the order local, nearby, cloud. It uses the last
 * probe of the hosts, and never waits for the network.
 */
async function listPermittedRoutes(
	context: RoutingContext,
	projectId: string,
): Promise<RouteOption[]> {
	const { store, localModel, nearby } = context;
	const options: RouteOption[] = [];
	const localRoute = await findLocalRoute(context, projectId);
	if (localRoute) options.push({ kind: "local", providerName: localRoute.providerName });

	const host = selectHost(nearby);
	// Without a local model, a host that has not been probed yet is offered before the cloud.
	if (host && (getReachability(nearby, host) ?? !localRoute)) {
		const localScore = getCapabilityScore(await localModel.catalog.loadStatus());
		const isStronger = localRoute !== undefined && getHostScore(host) > localScore;
		options.push({ kind: "nearby", providerName: formatHostModel(host), isStronger });
	}

	const { privileged } = await store.loadRecord("projects", projectId);
	const { allowCloud, cloudProviderId } = getSettings(store);
	if (!privileged && allowCloud && cloudProviderId) {
		const cloudModel = await findCloudModel(store, cloudProviderId);
		if (cloudModel) options.push({ kind: "cloud", providerName: cloudModel.displayName });
	}
	// A run on an unreachable host fails with a message that says how to reach it.
	if (host && options.length === 0)
		return [{ kind: "nearby", providerName: formatHostModel(host) }];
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

/** Returns the host or provider that a review for the route `kind`, or else the first, addresses. */
export async function selectRemoteTarget(
	context: RoutingContext,
	projectId: string,
	kind: RouteKind | null,
): Promise<RemoteTarget> {
	const routeKind = kind ?? (await selectRouteOption(context, projectId, null))?.kind;
	const hostId = selectHost(context.nearby)?.id;
	const providerId = getSettings(context.store).cloudProviderId;
	if (routeKind === "nearby" && hostId) return { kind: routeKind, hostId };
	if (routeKind === "cloud" && providerId) return { kind: routeKind, providerId };
	throw new AppError("noPermittedModel", `route ${routeKind} has no remote target`);
}

export function findLocalRoute(
	{ localModel }: RoutingContext,
	projectId: string,
): Promise<ModelRoute | undefined> {
	return localModel.getRoute({ projectId, priority: "interactive" });
}

/** Returns the strongest host that has a model, and prefers any that is reachable. */
function selectHost(nearby: Nearby): PairedHost | undefined {
	const hosts = nearby.store.pairings.getValue().hosts.filter(({ model }) => model);
	hosts.sort((first, second) => getHostScore(second) - getHostScore(first));
	return hosts.find((host) => getReachability(nearby, host)) ?? hosts[0];
}

/** Returns `undefined` before the first connection to the host. */
function getReachability({ client }: Nearby, { id }: PairedHost): boolean | undefined {
	return client.reachability.getValue()[id]?.isReachable;
}

function getHostScore({ model }: PairedHost): number {
	return model?.capabilityScore ?? 0;
}
