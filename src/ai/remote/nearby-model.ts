import type { PairedHost } from "@/src/nearby/pairing-store";
import { requestReply } from "@/src/nearby/reply-stream";
import type { SecureChannel } from "@/src/nearby/secure-channel";
import { streamScreenedText } from "@/src/network/socket-gateway";
import { AppError } from "@/src/services/app-error";
import type { GenerationResult } from "@/src/services/model-route";
import type { RemoteContext, RemoteModel, RemoteRequest } from "./remote-model";

/** For example "Office Mac · Qwen3 14B". */
export function formatHostModel({ name, model }: PairedHost): string {
	return model ? `${name} · ${model.name}` : name;
}

/** The requests share one connection, so that the host reuses its cache until `close`. */
export async function createNearbyModel(
	context: RemoteContext,
	hostId: string,
): Promise<RemoteModel> {
	const { client } = context.nearby;
	const host = await client.loadHost(hostId);
	if (!host.model) throw new AppError("noPermittedModel", `host ${hostId} has no model`);
	let lastChannel: SecureChannel | undefined;

	async function acquireChannel(signal: AbortSignal): Promise<SecureChannel> {
		if (!lastChannel || lastChannel.connection.closeSignal.aborted)
			lastChannel = await client.connectToHost(hostId, signal);
		return lastChannel;
	}

	async function sendRequest(request: RemoteRequest): Promise<GenerationResult> {
		// Connecting comes first, so that nothing is logged as sent to a host that is not there.
		const channel = await acquireChannel(request.signal);
		const target = { channel: "nearby", destination: request.destination } as const;
		return streamScreenedText(context, await request.screenPrompt(), target, (prompt, logDelta) =>
			requestReply(channel, prompt, {
				...request,
				onTextDelta: (textDelta) => {
					logDelta(textDelta);
					request.onTextDelta(textDelta);
				},
			}),
		);
	}

	return {
		providerName: formatHostModel(host),
		destination: host.name,
		contextTokenCount: host.model.contextTokenCount,
		sendRequest,
		close: () => lastChannel?.connection.close(),
	};
}
