import { v4 as createId } from "uuid";
import { type CrossingTarget, logBlockedText } from "@/src/network/crossing-log";
import { findBlockingMatches, type OutboundText } from "@/src/screening/screened-payload";
import { loadTermIndex } from "@/src/screening/term-index-cache";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord } from "@/src/stores/changes";

/** Logs the text as blocked if it still has a match. Cancelling clean text leaves no Crossing. */
export async function cancelOutboundText(
	vault: UnlockedVault,
	outbound: OutboundText,
	target: CrossingTarget,
): Promise<void> {
	const matches = findBlockingMatches(await loadTermIndex(vault, outbound.projectId), outbound);
	if (matches.length > 0) await logBlockedText(vault, outbound, target);
}

/** Stops `text` from being a probable match in the project. It never affects an exact match. */
export function allowTerm(
	{ store }: UnlockedVault,
	projectId: string,
	text: string,
): Promise<void> {
	return store.commitChanges([insertRecord("allowedTerms", { id: createId(), projectId, text })]);
}

export function deleteAllowedTerm({ store }: UnlockedVault, allowedTermId: string): Promise<void> {
	return store.commitChanges([deleteRecord(allowedTermId)]);
}
