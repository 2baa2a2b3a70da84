import { streamReply } from "@/src/ai/cloud/provider-client";
import { loadCloudModel } from "@/src/ai/cloud/providers";
import { assertChannelPermitted } from "@/src/network/channel-policy";
import { subscribeToAbort } from "@/src/services/abort-signal";
import { AppError } from "@/src/services/app-error";
import type { ProviderId } from "@/src/services/keychain";
import type { GenerationResult } from "@/src/services/model-route";
import type { RecordStore } from "@/src/stores/record-store";
import type { RemoteContext, RemoteModel, RemoteRequest } from "./remote-model";

/** A request rejects with `cloudForbidden` or `cloudNotAllowed` as soon as the policy forbids it. */
export async function createCloudModel(
	context: RemoteContext,
	projectId: string,
	providerId: ProviderId,
): Promise<RemoteModel> {
	const { store, services } = context;
	const { api, destination, displayName, modelName } = await loadCloudModel(store, providerId);

	async function sendRequest(request: RemoteRequest): Promise<GenerationResult> {
		const model = await loadCloudModel(store, providerId);
		const errorParams = { providerName: api.name };
		if (model.destination !== request.destination)
			throw new AppError("providerAddressChanged", "destination was not approved", errorParams);
		const key = model.keyName && (await services.keychain.readProviderKey(model.keyName));
		if (!key && api.baseUrl)
			throw new AppError("providerKeyMissing", `keychain has no ${providerId} key`, errorParams);

		const payload = await request.screenPrompt();
		return streamReply(context, { ...model, key }, { ...request, modelName, payload });
	}

	return {
		providerName: displayName,
		destination,
		contextTokenCount: api.contextTokenCount,
		sendRequest: (request) =>
			runWithPolicyCheck(store, projectId, request.signal, (signal) =>
				sendRequest({ ...request, signal }),
			),
	};
}

/** Aborts `runTask` as soon as the policy forbids the cloud, and rejects with the policy's error. */
async function runWithPolicyCheck<Result>(
	store: RecordStore,
	projectId: string,
	signal: AbortSignal,
	runTask: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
	assertChannelPermitted(store, projectId, "ai");
	const controller = new AbortController();
	const abortTask = (): void => controller.abort();
	let policyError: unknown;

	function checkPolicy(): void {
		try {
			assertChannelPermitted(store, projectId, "ai");
		} catch (error) {
			policyError = error;
			abortTask();
		}
	}

	const subscriptions = [
		store.subscribeToTable("projects", checkPolicy),
		store.subscribeToTable("settings", checkPolicy),
		subscribeToAbort(signal, abortTask),
	];
	try {
		return await runTask(controller.signal);
	} catch (error) {
		throw policyError ?? error;
	} finally {
		for (const unsubscribe of subscriptions) unsubscribe();
	}
}
