import { getProposedStage } from "@/src/ai/pipeline";
import {
	findInventedPlaceholders,
	restorePartialText,
	restorePlaceholders,
} from "@/src/screening/placeholders/restore-placeholders";
import { type BranchContent, STAGES, type Stage } from "@/src/stores/schemas/branch";
import type { RemotePrompt } from "@/src/stores/schemas/remote-prompt";

/** Returns the content that the user reads, with `maskedContent` kept in it for a retry. */
export function restoreContent(
	maskedContent: BranchContent,
	approvedPrompt: RemotePrompt,
	streamingStage?: Stage,
): BranchContent {
	const { plan, draft, critique, final } = maskedContent;
	const maskedReplies = { plan, draft, critique, final };
	const content = { ...maskedContent, remote: { approvedPrompt, maskedReplies } };
	for (const stage of STAGES) {
		const restoreText = stage === streamingStage ? restorePartialText : restorePlaceholders;
		content[stage] = restoreText(maskedReplies[stage], approvedPrompt.placeholders);
	}
	return content;
}

/** Returns the placeholders in the proposed text that stand for nothing. */
export function listInventedPlaceholders(content: BranchContent): string[] {
	if (!content.remote) return [];
	const { placeholders } = content.remote.approvedPrompt;
	return findInventedPlaceholders(content[getProposedStage(content)], placeholders);
}
