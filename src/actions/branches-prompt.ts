import {
	createCloudPrompt,
	getActiveProviderId,
	refreshCloudPrompt,
} from "@/src/ai/cloud/cloud-prompt";
import { getContextWindow } from "@/src/ai/cloud/cloud-route";
import { readPassage } from "@/src/ai/passage/passage";
import { serializeMarkup } from "@/src/ai/passage/serialize-markup";
import { createSharedPrompt, formatPrompt, type PromptInput } from "@/src/ai/prompts";
import { getSurroundingText } from "@/src/ai/text-excerpt";
import { createTokenBudget } from "@/src/ai/token-budget";
import { loadVersionBody } from "@/src/editor/versions";
import { matchProtectedTerms } from "@/src/screening/outbound/match-protected-terms";
import type { ProtectedMatch } from "@/src/screening/outbound/protected-match";
import type { ProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";
import { getTermIndex, loadScreeningRecords } from "@/src/screening/term-index-cache";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { Branch } from "@/src/stores/schemas/branch";
import type { CloudPrompt } from "@/src/stores/schemas/cloud-prompt";

/** More than the token budget ever keeps. */
const SURROUNDING_TEXT_LENGTH = 5_000;

export async function loadPromptInput(
	{ store }: UnlockedVault,
	branch: Branch,
): Promise<PromptInput> {
	const { projectId } = await store.loadRecord("documents", branch.documentId);
	const { register } = await store.loadRecord("projects", projectId);
	const body = await loadVersionBody(store, branch.baseVersionId);
	const passage = readPassage(body, branch.range);
	const { textBefore, textAfter } = getSurroundingText(body, branch.range, SURROUNDING_TEXT_LENGTH);
	return {
		register,
		action: branch.action,
		direction: branch.prompt,
		passage: serializeMarkup(passage),
		hasMarkers: passage.references.length > 0,
		textBefore: textBefore.trim(),
		textAfter: textAfter.trim(),
	};
}

/** Returns the prompt that the user reviews before an unsent branch runs. */
export async function loadPromptForReview(
	vault: UnlockedVault,
	branch: Branch,
): Promise<CloudPrompt> {
	const { store } = vault;
	const { cloud } = await store.loadContent("branches", branch.id);
	if (cloud) return refreshCloudPrompt(vault, cloud.approvedPrompt);

	const { projectId } = await store.loadRecord("documents", branch.documentId);
	const fullInput = await loadPromptInput(vault, branch);
	const budget = await createTokenBudget(getContextWindow(getActiveProviderId(store)), fullInput);
	await loadScreeningRecords(store, projectId);
	const input = completeSplitTerms(getTermIndex(store, projectId), fullInput, budget.input);
	return createCloudPrompt(vault, projectId, formatPrompt(createSharedPrompt(input)));
}

/** Shortening can cut a protected term and leave a part that no longer matches. */
function completeSplitTerms(
	index: ProtectedTermIndex,
	{ textBefore, textAfter }: PromptInput,
	shortenedInput: PromptInput,
): PromptInput {
	function findMatchAround(text: string, offset: number): ProtectedMatch | undefined {
		return matchProtectedTerms(index, text).find(
			({ start, end }) => start < offset && offset < end,
		);
	}

	const start = textBefore.length - shortenedInput.textBefore.length;
	const end = shortenedInput.textAfter.length;
	return {
		...shortenedInput,
		textBefore: textBefore.slice(findMatchAround(textBefore, start)?.start ?? start),
		textAfter: textAfter.slice(0, findMatchAround(textAfter, end)?.end ?? end),
	};
}
