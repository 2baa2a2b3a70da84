import { hasLocalOnlySources } from "@/src/ai/grounding/references";
import { formatPrompt } from "@/src/ai/prompts";
import { checkChannelPolicy, screenUnattendedText } from "@/src/network/gateway";
import { sanitizeInboundText } from "@/src/screening/inbound/sanitize-inbound-text";
import { insertPlaceholders } from "@/src/screening/placeholders/insert-placeholders";
import { getUnlinkedReferent } from "@/src/screening/placeholders/referents";
import type { ScreenedPayload } from "@/src/screening/screened-payload";
import { loadTermIndex } from "@/src/screening/term-index-cache";
import { AppError } from "@/src/services/app-error";
import type { GenerationRequest, GenerationResult, ModelRoute } from "@/src/services/model-route";
import type { PlaceholderTable, RemotePrompt } from "@/src/stores/schemas/remote-prompt";
import type { RemoteContext } from "./remote-model";
import { getTargetChannel, loadRemoteModel } from "./remote-target";

/**
 * Every prompt must start with the approved text. What follows is not reviewed, so it may hold only
 * fixed instructions and this route's own replies. Replies keep their placeholders.
 */
export interface RemoteRoute extends ModelRoute {
	/** The table that restores the replies so far. A request can extend it. */
	getPlaceholders(): PlaceholderTable;
}

/** For a cloud target, it rejects with `cloudForbidden` or `cloudNotAllowed`, as does each request. */
export async function createRemoteRoute(
	context: RemoteContext,
	approvedPrompt: RemotePrompt,
): Promise<RemoteRoute> {
	const { store } = context;
	const { projectId, target, destination } = approvedPrompt;
	const channel = getTargetChannel(target);
	await checkChannelPolicy(context, projectId, channel);
	const model = await loadRemoteModel(context, projectId, target);
	let { placeholders } = approvedPrompt;

	async function screenPrompt(text: string): Promise<ScreenedPayload> {
		if (!text.startsWith(approvedPrompt.text))
			throw new Error("prompt must start with approvedPrompt.text");
		if (await hasLocalOnlySources(store, approvedPrompt))
			throw new AppError("sourcesKeptLocal", "keepResearchLocal forbids source passages");
		const suffix = insertPlaceholders(
			await loadTermIndex(context, projectId),
			{ ...approvedPrompt, placeholders, text: text.slice(approvedPrompt.text.length) },
			getUnlinkedReferent,
		);
		// A label in the suffix is the model's invention, so it must not count as the user's own.
		placeholders = { ...placeholders, entries: suffix.placeholders.entries };
		const outbound = { ...approvedPrompt, text: approvedPrompt.text + suffix.text };
		return screenUnattendedText(context, outbound, { channel, destination });
	}

	async function generateText(request: GenerationRequest): Promise<GenerationResult> {
		const reply = await model.sendRequest({
			...request,
			destination,
			screenPrompt: () => screenPrompt(formatPrompt(request)),
		});
		return { ...reply, text: sanitizeInboundText(reply.text).text };
	}

	return {
		kind: target.kind,
		providerName: model.providerName,
		contextTokenCount: model.contextTokenCount,
		countTokens: model.countTokens,
		generateText,
		getPlaceholders: () => placeholders,
		close: model.close,
	};
}
