import { v4 as createId, v5 as deriveId } from "uuid";
import { createAnswerChange } from "@/src/ai/conversation/answer-state";
import { hasLocalOnlySources } from "@/src/ai/grounding/references";
import { isRemoteRoute } from "@/src/ai/grounding/selection";
import { isReviewOutdated } from "@/src/ai/remote/remote-prompt";
import { selectRouteOption } from "@/src/ai/routing";
import type { RouteKind } from "@/src/services/model-route";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord } from "@/src/stores/changes";
import type { Answer } from "@/src/stores/schemas/conversation";
import type { RemotePrompt } from "@/src/stores/schemas/remote-prompt";
import { ANSWER_JOB_HANDLER } from "./conversation-job";

interface QuestionRequest {
	readonly projectId: string;
	readonly text: string;
	/** The route that the user saw or chose. Without one, the first that is permitted applies. */
	readonly modelRoute?: RouteKind;
}

/** The id is derived, so that every device adds its messages to the same conversation. */
export function getConversationId(projectId: string): string {
	return deriveId("conversation", projectId);
}

/** Adds a question and returns its answer's id. A remote answer waits for review; any other starts. */
export async function askQuestion(
	vault: UnlockedVault,
	{ projectId, text, modelRoute }: QuestionRequest,
): Promise<string> {
	const { store, jobs, services } = vault;
	const route = await selectRouteOption(vault, projectId, modelRoute);
	const conversationId = getConversationId(projectId);
	const questionId = createId();
	const answerId = createId();
	const at = services.clock.getTime();
	const state = isRemoteRoute(route?.kind) ? "unsent" : "running";
	const changes = [
		insertRecord("messages", { id: questionId, conversationId, role: "user", text, at }),
		insertRecord("messages", {
			id: answerId,
			conversationId,
			role: "assistant",
			questionId,
			at,
			text: "",
			citedPassages: [],
			inventedCitationCount: 0,
			grounding: [],
			state,
			error: null,
			modelRoute: route?.kind ?? null,
			provider: route?.providerName ?? null,
			approvedPrompt: null,
			isTruncated: false,
			checkCount: 0,
			problemCount: 0,
		}),
	];
	if (!(await store.listRecordIds("conversations", projectId)).includes(conversationId))
		changes.unshift(
			insertRecord("conversations", { id: conversationId, projectId, createdAt: at }),
		);

	if (state === "unsent") await store.commitChanges(changes);
	else await jobs.startJob(ANSWER_JOB_HANDLER, answerId, changes);
	return answerId;
}

/** Requests an unsent answer with the prompt that the user approved. */
export function sendQuestion(
	{ jobs }: UnlockedVault,
	answerId: string,
	approvedPrompt: RemotePrompt,
): Promise<void> {
	return jobs.startJob(ANSWER_JOB_HANDLER, answerId, [
		createAnswerChange(answerId, "unsent", { state: "running", error: null, approvedPrompt }),
	]);
}

/**
 * Deletes a question that was never sent, and returns its text. An answer that was being retried
 * is failed again instead.
 */
export async function cancelUnsentQuestion(
	{ store }: UnlockedVault,
	{ id, questionId, error }: Answer,
): Promise<string | undefined> {
	if (error) {
		await store.commitChanges([createAnswerChange(id, "unsent", { state: "failed" })]);
		return undefined;
	}
	const { text } = await store.loadRecord("messages", questionId);
	await store.commitChanges([deleteRecord(id), deleteRecord(questionId)]);
	return text;
}

/** Fails a running answer and keeps its partial text. */
export function stopAnswer({ jobs }: UnlockedVault, answerId: string): Promise<void> {
	return jobs.stopJobs(answerId);
}

/**
 * Requests a failed answer again on the same route. It returns to review instead if that would
 * send anything that the user has not approved.
 */
export async function retryAnswer(vault: UnlockedVault, answer: Answer): Promise<void> {
	if (await isReviewRequired(vault, answer)) {
		await vault.store.commitChanges([createAnswerChange(answer.id, "failed", { state: "unsent" })]);
		return;
	}
	await vault.jobs.startJob(ANSWER_JOB_HANDLER, answer.id, [
		createAnswerChange(answer.id, "failed", { state: "running", error: null }),
	]);
}

/** Deletes every message, which also aborts a running answer. */
export async function clearConversation(
	{ store }: UnlockedVault,
	projectId: string,
): Promise<void> {
	const messageIds = await store.listRecordIds("messages", getConversationId(projectId));
	await store.commitChanges(messageIds.map(deleteRecord));
}

async function isReviewRequired(
	vault: UnlockedVault,
	{ approvedPrompt, modelRoute, conversationId }: Answer,
): Promise<boolean> {
	if (approvedPrompt)
		return (
			(await hasLocalOnlySources(vault.store, approvedPrompt)) ||
			isReviewOutdated(vault, approvedPrompt)
		);
	const { projectId } = await vault.store.loadRecord("conversations", conversationId);
	return isRemoteRoute((await selectRouteOption(vault, projectId, modelRoute))?.kind);
}
