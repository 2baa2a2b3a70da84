import { estimateTokenCount } from "@/src/ai/local/token-estimate";
import type { ContextWindow } from "@/src/ai/token-budget";
import type { NetworkChannel } from "@/src/network/channel-policy";
import type { RemoteTarget } from "@/src/stores/schemas/remote-prompt";
import { createCloudModel } from "./cloud-model";
import { createNearbyModel } from "./nearby-model";
import type { RemoteContext, RemoteModel } from "./remote-model";

export function getTargetChannel({ kind }: RemoteTarget): NetworkChannel {
	return kind === "cloud" ? "ai" : "nearby";
}

/** It connects to nothing until a request is sent. */
export async function loadRemoteModel(
	context: RemoteContext,
	projectId: string,
	target: RemoteTarget,
): Promise<RemoteModel & ContextWindow> {
	const model =
		target.kind === "cloud"
			? await createCloudModel(context, projectId, target.providerId)
			: await createNearbyModel(context, target.hostId);
	return { ...model, countTokens: async (text) => estimateTokenCount(text) };
}
