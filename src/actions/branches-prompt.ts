import { listReferences } from "@/src/ai/grounding/grounding-prompt";
import { retrieveGrounding } from "@/src/ai/grounding/retrieve-grounding";
import type { GroundingScope } from "@/src/ai/grounding/selection";
import { sliceWholeTerms } from "@/src/ai/grounding/whole-terms";
import { readPassage } from "@/src/ai/passage/passage";
import { serializeMarkup } from "@/src/ai/passage/serialize-markup";
import { createSharedPrompt, formatPrompt, type PromptInput } from "@/src/ai/prompts";
import { createRemotePrompt, refreshRemotePrompt } from "@/src/ai/remote/remote-prompt";
import { loadRemoteModel } from "@/src/ai/remote/remote-target";
import { selectRemoteTarget } from "@/src/ai/routing";
import { getSurroundingText, takeEnd } from "@/src/ai/text-excerpt";
import { createTokenBudget } from "@/src/ai/token-budget";
import { loadVersionBody } from "@/src/editor/versions";
import type { ProtectedTermIndex } from "@/src/screening/outbound/protected-term-index";
import { loadTermIndex } from "@/src/screening/term-index-cache";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { Branch } from "@/src/stores/schemas/branch";
import type { RemotePrompt } from "@/src/stores/schemas/remote-prompt";

/** More than the token budget ever keeps. */
const SURROUNDING_TEXT_LENGTH = 5_000;
/** The length of the text before a continuation that its grounding is ranked by. */
const QUERY_LENGTH = 600;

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

export async function addGrounding(
	vault: UnlockedVault,
	input: PromptInput,
	scope: GroundingScope,
	signal: AbortSignal,
): Promise<PromptInput> {
	const query = `${input.direction}\n${input.passage || takeEnd(input.textBefore, QUERY_LENGTH)}`;
	return { ...input, groundingItems: await retrieveGrounding(vault, { ...scope, query, signal }) };
}

/** Returns the prompt that the user reviews before an unsent branch runs. */
export async function loadPromptForReview(
	vault: UnlockedVault,
	branch: Branch,
): Promise<RemotePrompt> {
	const { store } = vault;
	const { remote } = await store.loadContent("branches", branch.id);
	if (remote) return refreshRemotePrompt(vault, remote.approvedPrompt);

	const { projectId } = await store.loadRecord("documents", branch.documentId);
	const fullInput = await addGrounding(
		vault,
		await loadPromptInput(vault, branch),
		{ projectId, ownerId: branch.documentId, isRemote: true },
		new AbortController().signal,
	);
	const target = await selectRemoteTarget(vault, projectId, branch.modelRoute);
	const model = await loadRemoteModel(vault, projectId, target);
	const budget = await createTokenBudget(model, fullInput);
	const input = completeSplitTerms(await loadTermIndex(vault, projectId), fullInput, budget.input);
	const prompt = await createRemotePrompt(
		vault,
		projectId,
		target,
		formatPrompt(createSharedPrompt(input)),
	);
	return { ...prompt, grounding: listReferences(input.groundingItems) };
}

/** Shortening can cut a protected term and leave a part that no longer matches. */
function completeSplitTerms(
	index: ProtectedTermIndex,
	{ textBefore, textAfter }: PromptInput,
	shortenedInput: PromptInput,
): PromptInput {
	const start = textBefore.length - shortenedInput.textBefore.length;
	const end = shortenedInput.textAfter.length;
	return {
		...shortenedInput,
		textBefore: sliceWholeTerms(index, textBefore, { start, end: textBefore.length }),
		textAfter: sliceWholeTerms(index, textAfter, { start: 0, end }),
	};
}
