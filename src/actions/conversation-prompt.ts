import { type AnswerPrompt, createAnswerPrompt } from "@/src/ai/conversation/answer-prompt";
import { loadHistory } from "@/src/ai/conversation/history";
import { hasLocalOnlySources } from "@/src/ai/grounding/references";
import { retrieveGrounding } from "@/src/ai/grounding/retrieve-grounding";
import { type GroundingScope, isRemoteRoute } from "@/src/ai/grounding/selection";
import { formatPrompt } from "@/src/ai/prompts";
import { createRemotePrompt, refreshRemotePrompt } from "@/src/ai/remote/remote-prompt";
import { loadRemoteModel } from "@/src/ai/remote/remote-target";
import { selectRemoteTarget } from "@/src/ai/routing";
import type { ContextWindow } from "@/src/ai/token-budget";
import { findTopicTerms } from "@/src/screening/topic-terms";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { Answer } from "@/src/stores/schemas/conversation";
import type { RemotePrompt } from "@/src/stores/schemas/remote-prompt";

/** A question with fewer topic terms, such as "And why?", continues the previous one. */
const MIN_TOPIC_TERM_COUNT = 2;

export function getConversationScope(
	projectId: string,
	modelRoute?: Answer["modelRoute"],
): GroundingScope {
	return { projectId, ownerId: projectId, isRemote: isRemoteRoute(modelRoute) };
}

export async function loadAnswerPrompt(
	vault: UnlockedVault,
	{ conversationId, questionId, modelRoute }: Answer,
	route: ContextWindow,
	signal: AbortSignal,
): Promise<AnswerPrompt> {
	const { store } = vault;
	const { projectId } = await store.loadRecord("conversations", conversationId);
	const { text: question } = await store.loadRecord("messages", questionId);
	const scope = getConversationScope(projectId, modelRoute);
	const history = await loadHistory(store, conversationId, scope);
	const isFollowUp = findTopicTerms(question).length < MIN_TOPIC_TERM_COUNT;
	const query = isFollowUp ? `${question}\n${history.at(-1)?.question ?? ""}` : question;
	const groundingItems = await retrieveGrounding(vault, {
		...scope,
		query,
		isQuestion: true,
		signal,
	});
	return createAnswerPrompt(route, { question, history, groundingItems });
}

/** Returns the prompt that the user reviews before an unsent answer is requested. */
export async function loadQuestionForReview(
	vault: UnlockedVault,
	answer: Answer,
): Promise<RemotePrompt> {
	const { store } = vault;
	const { approvedPrompt, conversationId } = answer;
	if (approvedPrompt && !(await hasLocalOnlySources(store, approvedPrompt)))
		return refreshRemotePrompt(vault, approvedPrompt);

	const { projectId } = await store.loadRecord("conversations", conversationId);
	const target = await selectRemoteTarget(vault, projectId, answer.modelRoute);
	const prompt = await loadAnswerPrompt(
		vault,
		{ ...answer, modelRoute: target.kind },
		await loadRemoteModel(vault, projectId, target),
		new AbortController().signal,
	);
	const remotePrompt = await createRemotePrompt(vault, projectId, target, formatPrompt(prompt));
	return { ...remotePrompt, grounding: prompt.grounding };
}
