import { checkChannelPolicy } from "@/src/network/gateway";
import {
	EMPTY_PLACEHOLDERS,
	insertPlaceholders,
} from "@/src/screening/placeholders/insert-placeholders";
import { getReferent } from "@/src/screening/placeholders/referents";
import { findBlockingMatches } from "@/src/screening/screened-payload";
import { loadTermIndex } from "@/src/screening/term-index-cache";
import type { RemotePrompt, RemoteTarget } from "@/src/stores/schemas/remote-prompt";
import type { RemoteContext } from "./remote-model";
import { getTargetChannel, loadRemoteModel } from "./remote-target";

const PLACEHOLDER_INSTRUCTION =
	"Each numbered label in square brackets stands for a withheld name or detail, and a letter after the number marks another form of it. Copy labels exactly and invent none.";

/** Prepares `text` for the user's review. It sends nothing. */
export function createRemotePrompt(
	context: RemoteContext,
	projectId: string,
	target: RemoteTarget,
	text: string,
): Promise<RemotePrompt> {
	return refreshRemotePrompt(context, {
		projectId,
		target,
		text,
		isEdited: false,
		keptTermKeys: [],
		placeholders: EMPTY_PLACEHOLDERS,
	});
}

/** Applies the present protected terms and the target's present destination to `prompt`. */
export async function refreshRemotePrompt(
	context: RemoteContext,
	prompt: Omit<RemotePrompt, "destination">,
): Promise<RemotePrompt> {
	const { store } = context;
	const { projectId, target, placeholders } = prompt;
	await checkChannelPolicy(context, projectId, getTargetChannel(target));
	const { destination } = await loadRemoteModel(context, projectId, target);
	const { register } = await store.loadRecord("projects", projectId);
	const index = await loadTermIndex(context, projectId);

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
	context: RemoteContext,
	approvedPrompt: RemotePrompt,
): Promise<boolean> {
	const { text, destination } = await refreshRemotePrompt(context, approvedPrompt);
	return text !== approvedPrompt.text || destination !== approvedPrompt.destination;
}
