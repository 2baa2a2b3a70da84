import { checkChannelPolicy } from "@/src/network/gateway";
import type { GatewayContext } from "@/src/network/gateway-context";
import {
	EMPTY_PLACEHOLDERS,
	insertPlaceholders,
} from "@/src/screening/placeholders/insert-placeholders";
import { getReferent } from "@/src/screening/placeholders/referents";
import { findBlockingMatches } from "@/src/screening/screened-payload";
import { getTermIndex, loadScreeningRecords } from "@/src/screening/term-index-cache";
import { AppError } from "@/src/services/app-error";
import type { ProviderId } from "@/src/services/keychain";
import type { RecordStore } from "@/src/stores/record-store";
import type { CloudPrompt } from "@/src/stores/schemas/cloud-prompt";
import { getSettings } from "@/src/stores/settings";
import { loadCloudModel } from "./providers";

const PLACEHOLDER_INSTRUCTION =
	"Each numbered label in square brackets stands for a withheld name or detail, and a letter after the number marks another form of it. Copy labels exactly and invent none.";

/** Returns the provider in use. Throws `noPermittedModel` if there is none. */
export function getActiveProviderId(store: RecordStore): ProviderId {
	const { cloudProviderId } = getSettings(store);
	if (!cloudProviderId) throw new AppError("noPermittedModel", "cloudProviderId is null");
	return cloudProviderId;
}

/** Prepares `text` for the user's review, addressed to the provider in use. It sends nothing. */
export async function createCloudPrompt(
	context: GatewayContext,
	projectId: string,
	text: string,
): Promise<CloudPrompt> {
	return refreshCloudPrompt(context, {
		projectId,
		providerId: getActiveProviderId(context.store),
		text,
		isEdited: false,
		keptTermKeys: [],
		placeholders: EMPTY_PLACEHOLDERS,
	});
}

/** Applies the present protected terms and the provider's present address to `prompt`. */
export async function refreshCloudPrompt(
	context: GatewayContext,
	prompt: Omit<CloudPrompt, "destination">,
): Promise<CloudPrompt> {
	const { store } = context;
	const { projectId, providerId, placeholders } = prompt;
	await checkChannelPolicy(context, projectId, "ai");
	const { destination } = await loadCloudModel(store, providerId);
	const { register } = await store.loadRecord("projects", projectId);
	await loadScreeningRecords(store, projectId);
	const index = getTermIndex(store, projectId);

	const needsInstruction =
		placeholders.entries.length === 0 && findBlockingMatches(index, prompt).length > 0;
	const text = needsInstruction ? `${prompt.text}\n\n${PLACEHOLDER_INSTRUCTION}` : prompt.text;
	return {
		...prompt,
		...insertPlaceholders(index, { ...prompt, text }, (match) => getReferent(match, register)),
		destination,
	};
}

/** True if the text or the destination that the user approved is no longer what would be sent. */
export async function isReviewOutdated(
	context: GatewayContext,
	approvedPrompt: CloudPrompt,
): Promise<boolean> {
	const { text, destination } = await refreshCloudPrompt(context, approvedPrompt);
	return text !== approvedPrompt.text || destination !== approvedPrompt.destination;
}
