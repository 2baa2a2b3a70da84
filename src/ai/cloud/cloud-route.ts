import { hasLocalOnlySources } from "@/src/ai/grounding/references";
import { estimateTokenCount } from "@/src/ai/local/token-estimate";
import { formatPrompt } from "@/src/ai/prompts";
import type { ContextWindow } from "@/src/ai/token-budget";
import { assertChannelPermitted } from "@/src/network/channel-policy";
import { checkChannelPolicy, screenUnattendedText } from "@/src/network/gateway";
import { sanitizeInboundText } from "@/src/screening/inbound/sanitize-inbound-text";
import { insertPlaceholders } from "@/src/screening/placeholders/insert-placeholders";
import { getUnlinkedReferent } from "@/src/screening/placeholders/referents";
import type { ScreenedPayload } from "@/src/screening/screened-payload";
import { getTermIndex, loadScreeningRecords } from "@/src/screening/term-index-cache";
import { AppError } from "@/src/services/app-error";
import type { ProviderId } from "@/src/services/keychain";
import type { GenerationRequest, GenerationResult, ModelRoute } from "@/src/services/model-route";
import type { Services } from "@/src/services/services";
import type { RecordStore } from "@/src/stores/record-store";
import type { CloudPrompt, PlaceholderTable } from "@/src/stores/schemas/cloud-prompt";
import { streamReply } from "./provider-client";
import { loadCloudModel, PROVIDER_APIS } from "./providers";

interface CloudContext {
	readonly store: RecordStore;
	readonly services: Services;
}

/**
 * Every prompt must start with the approved text. What follows is not reviewed, so it may hold only
 * fixed instructions and this route's own replies. Replies keep their placeholders.
 */
export interface CloudRoute extends ModelRoute {
	/** The table that restores the replies so far. A request can extend it. */
	getPlaceholders(): PlaceholderTable;
}

export function getContextWindow(providerId: ProviderId): ContextWindow {
	return {
		contextTokenCount: PROVIDER_APIS[providerId].contextTokenCount,
		countTokens: async (text) => estimateTokenCount(text),
	};
}

/** Rejects with `cloudForbidden` or `cloudNotAllowed`, as does each request of the route. */
export async function createCloudRoute(
	context: CloudContext,
	approvedPrompt: CloudPrompt,
): Promise<CloudRoute> {
	const { store, services } = context;
	const { projectId, providerId, destination } = approvedPrompt;
	await checkChannelPolicy(context, projectId, "ai");
	const { displayName, modelName } = await loadCloudModel(store, providerId);
	let { placeholders } = approvedPrompt;

	async function screenPrompt(text: string): Promise<ScreenedPayload> {
		if (!text.startsWith(approvedPrompt.text))
			throw new Error("prompt must start with approvedPrompt.text");
		await loadScreeningRecords(store, projectId);
		const suffix = insertPlaceholders(
			getTermIndex(store, projectId),
			{ ...approvedPrompt, placeholders, text: text.slice(approvedPrompt.text.length) },
			getUnlinkedReferent,
		);
		// A label in the suffix is the model's invention, so it must not count as the user's own.
		placeholders = { ...placeholders, entries: suffix.placeholders.entries };
		const outbound = { ...approvedPrompt, text: approvedPrompt.text + suffix.text };
		return screenUnattendedText(context, outbound, { channel: "ai", destination });
	}

	async function generateText(request: GenerationRequest): Promise<GenerationResult> {
		const model = await loadCloudModel(store, providerId);
		const errorParams = { providerName: model.api.name };
		if (model.destination !== destination)
			throw new AppError("providerAddressChanged", "destination was not approved", errorParams);
		const key = await services.keychain.readProviderKey(providerId);
		if (!key && model.api.baseUrl)
			throw new AppError("providerKeyMissing", `keychain has no ${providerId} key`, errorParams);
		if (await hasLocalOnlySources(store, approvedPrompt))
			throw new AppError("sourcesKeptLocal", "keepResearchLocal forbids source passages");

		const payload = await screenPrompt(formatPrompt(request));
		const reply = await streamReply(context, { ...model, key }, { ...request, modelName, payload });
		return { ...reply, text: sanitizeInboundText(reply.text).text };
	}

	return {
		kind: "cloud",
		providerName: displayName,
		...getContextWindow(providerId),
		getPlaceholders: () => placeholders,
		generateText: (request) =>
			runWhilePermitted(store, projectId, request.signal, (signal) =>
				generateText({ ...request, signal }),
			),
	};
}

/** Aborts `runTask` as soon as the policy forbids the cloud, and rejects with the policy's error. */
async function runWhilePermitted<Result>(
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
	];
	signal.addEventListener("abort", abortTask);
	if (signal.aborted) abortTask();
	try {
		return await runTask(controller.signal);
	} catch (error) {
		throw policyError ?? error;
	} finally {
		signal.removeEventListener("abort", abortTask);
		for (const unsubscribe of subscriptions) unsubscribe();
	}
}
