import { type AnswerPrompt, getAnswerTokenCount } from "@/src/ai/conversation/answer-prompt";
import { createAnswerChange } from "@/src/ai/conversation/answer-state";
import { type CitedText, resolveCitations } from "@/src/ai/conversation/citation-markers";
import { generateWithPartialText } from "@/src/ai/partial-text";
import { rejectOnAbort } from "@/src/ai/pipeline";
import { createCitationNodes } from "@/src/ai/proposal";
import { createRemoteRoute } from "@/src/ai/remote/remote-route";
import { cleanReply } from "@/src/ai/reply-cleanup";
import { findLocalRoute } from "@/src/ai/routing";
import { isProblem } from "@/src/ai/verification/describe-findings";
import type { JobExecution } from "@/src/jobs/job-handler";
import {
	findInventedPlaceholders,
	restorePartialText,
	restorePlaceholders,
} from "@/src/screening/placeholders/restore-placeholders";
import { AppError } from "@/src/services/app-error";
import { assertPurchased } from "@/src/services/entitlements";
import type { ModelRoute } from "@/src/services/model-route";
import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import type { Change } from "@/src/stores/changes";
import type { Answer } from "@/src/stores/schemas/conversation";
import type { Project } from "@/src/stores/schemas/project";
import { loadAnswerPrompt } from "./conversation-prompt";
import { type ProposedText, verifyProposedText } from "./verification";

/** Streams one answer, then verifies it. */
export const ANSWER_JOB_HANDLER: VaultJobHandler = {
	kind: "answer",
	isResumable: false,
	requiresNetwork: false,
	runJob: runAnswerJob,
	createFailureChanges: (answerId, error) => [
		createAnswerChange(answerId, "running", { state: "failed", error }),
	],
};

/** Describes an answer for verification, with each citation as the attribution of its claim. */
export function toProposedText(project: Project, { text, citedPassages }: CitedText): ProposedText {
	return {
		projectId: project.id,
		documentId: project.lastEditedDocumentId,
		baseText: "",
		text,
		references: createCitationNodes(citedPassages.map(({ citation }) => citation)),
	};
}

async function runAnswerJob(vault: UnlockedVault, execution: JobExecution): Promise<Change[]> {
	assertPurchased(vault.services.entitlements);
	const { store } = vault;
	const { targetId, signal } = execution;
	const answer = await store.loadRecord("messages", targetId);
	if (answer.role !== "assistant") throw new TypeError(`message ${targetId} is not an answer`);
	const { projectId } = await store.loadRecord("conversations", answer.conversationId);
	const { route, prompt } = await rejectOnAbort(
		loadRunSetup(vault, projectId, answer, signal),
		signal,
	);
	const { systemPrompt, userPrompt, grounding } = prompt;
	const placeholders = answer.approvedPrompt?.placeholders;
	await store.commitChanges([
		createAnswerChange(targetId, "running", {
			modelRoute: route.kind,
			provider: route.providerName,
			grounding,
		}),
	]);

	function reportReply(reply: string, restoreText: typeof restorePlaceholders): CitedText {
		const cleanText = cleanReply(reply, "");
		const text = placeholders ? restoreText(cleanText, placeholders) : cleanText;
		const citedText = resolveCitations(text, userPrompt, grounding);
		// Until a retry has text of its own, the previous attempt's stays stored.
		if (citedText.text) {
			execution.reportProgress({ text: citedText.text });
			execution.setUnfinishedChanges([createAnswerChange(targetId, "running", citedText)]);
		}
		return citedText;
	}

	const { text, isTruncated } = await generateWithPartialText(
		route,
		{ systemPrompt, userPrompt, maxOutputTokenCount: getAnswerTokenCount(route), signal },
		(partialText) => reportReply(partialText, restorePartialText),
	).finally(() => route.close?.());
	const citedText = reportReply(text, restorePlaceholders);
	if (!citedText.text) throw new AppError("answerEmpty", "reply has no text");
	if (placeholders && findInventedPlaceholders(citedText.text, placeholders).length > 0)
		throw new AppError("placeholderInvented", "reply has a placeholder that was not sent");

	const project = await store.loadRecord("projects", projectId);
	const { findings } = await verifyProposedText(vault, toProposedText(project, citedText), {
		signal,
	});
	return [
		createAnswerChange(targetId, "running", {
			...citedText,
			state: "complete",
			approvedPrompt: null,
			isTruncated,
			checkCount: findings.length,
			problemCount: findings.filter(isProblem).length,
		}),
	];
}

/** Only a prompt that the user approved leads to a remote route. */
async function loadRunSetup(
	vault: UnlockedVault,
	projectId: string,
	answer: Answer,
	signal: AbortSignal,
): Promise<{ route: ModelRoute; prompt: AnswerPrompt }> {
	if (answer.approvedPrompt) {
		const { text, grounding = [] } = answer.approvedPrompt;
		const route = await createRemoteRoute(vault, answer.approvedPrompt);
		return { route, prompt: { systemPrompt: "", userPrompt: text, grounding } };
	}
	const route = await findLocalRoute(vault, projectId);
	if (!route) throw new AppError("noPermittedModel", `project ${projectId} has no route`);
	return { route, prompt: await loadAnswerPrompt(vault, answer, route, signal) };
}
