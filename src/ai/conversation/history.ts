import { getReferencedId } from "@/src/ai/grounding/references";
import { type GroundingScope, isRemoteRoute, loadSelection } from "@/src/ai/grounding/selection";
import type { RecordStore } from "@/src/stores/record-store";
import type { Answer } from "@/src/stores/schemas/conversation";

/** More than the token budget usually keeps. */
const MAX_MESSAGE_COUNT = 22;

export interface Turn {
	readonly question: string;
	readonly answer: string;
}

/**
 * Returns the complete turns that a new answer may read, oldest first. An answer repeats its
 * grounding and earlier turns, so the history starts after the last one that used anything now
 * deselected. A remote model never reads a turn that was answered on the device.
 */
export async function loadHistory(
	store: RecordStore,
	conversationId: string,
	scope: GroundingScope,
): Promise<Turn[]> {
	const { sourceIds, entityIds } = await loadSelection(store, scope);
	const selectedIds = new Set([...sourceIds, ...entityIds]);
	const { records } = await store.loadRecords("messages", conversationId, MAX_MESSAGE_COUNT);
	const answers = records.filter(
		(message): message is Answer =>
			message.role === "assistant" &&
			message.state === "complete" &&
			(!scope.isRemote || isRemoteRoute(message.modelRoute)),
	);

	let turns: Turn[] = [];
	for (const { questionId, grounding, text } of answers) {
		const question = records.find(({ id }) => id === questionId);
		if (!grounding.every((reference) => selectedIds.has(getReferencedId(reference)))) turns = [];
		else if (question) turns.push({ question: question.text, answer: text });
	}
	return turns;
}
