import { createTransitionChange } from "@/src/ai/branch-state";
import { verifyAgainstPrompt } from "@/src/ai/grounding/verify-against-prompt";
import { runPipeline } from "@/src/ai/pipeline";
import type { PromptInput } from "@/src/ai/prompts";
import { listInventedPlaceholders, restoreContent } from "@/src/ai/remote/branch-content";
import { createRemoteRoute } from "@/src/ai/remote/remote-route";
import { findLocalRoute } from "@/src/ai/routing";
import type { Finding } from "@/src/ai/verification/check";
import type { JobExecution } from "@/src/jobs/job-handler";
import { AppError } from "@/src/services/app-error";
import { assertPurchased } from "@/src/services/entitlements";
import type { ModelRoute } from "@/src/services/model-route";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import { type Change, updateRecord, writeContent } from "@/src/stores/changes";
import type { Branch, BranchContent, Stage } from "@/src/stores/schemas/branch";
import { addGrounding, loadPromptInput } from "./branches-prompt";
import { loadProposedText } from "./branches-review";
import { verifyProposedText } from "./verification";

/** Runs the pipeline of a branch from its `stage`, and stores each stage before the next starts. */
export const BRANCH_JOB_HANDLER: VaultJobHandler = {
	kind: "aiRun",
	isResumable: false,
	requiresNetwork: false,
	runJob: runBranchJob,
	createFailureChanges: (branchId, error) => [createTransitionChange(branchId, "fail", { error })],
};

interface RunSetup {
	readonly route: ModelRoute;
	readonly input: PromptInput;
	readonly initialContent: BranchContent;
	verifyDraft(draft: string): Promise<readonly Finding[]>;
	/** Converts the texts that the model reads into those that the user reads. */
	toStoredContent(content: BranchContent, streamingStage?: Stage): BranchContent;
}

async function runBranchJob(vault: UnlockedVault, execution: JobExecution): Promise<Change[]> {
	assertPurchased(vault.services.entitlements);
	const { store } = vault;
	const branch = await store.loadRecord("branches", execution.targetId);
	const { route, toStoredContent, ...setup } = await loadRunSetup(vault, branch, execution.signal);
	await store.commitChanges([
		updateRecord("branches", branch.id, { modelRoute: route.kind, provider: route.providerName }),
	]);

	const replies = await runPipeline({
		...setup,
		route,
		firstStage: branch.stage,
		signal: execution.signal,
		onStageStart: async (stage, content) => {
			await store.commitChanges([
				writeContent("branches", branch.id, toStoredContent(content)),
				updateRecord("branches", branch.id, { stage }),
			]);
			execution.setUnfinishedChanges([]);
			execution.reportProgress({});
		},
		onStageProgress: (stage, content) => {
			const storedContent = toStoredContent(content, stage);
			execution.reportProgress({ text: storedContent[stage] });
			execution.setUnfinishedChanges([writeContent("branches", branch.id, storedContent)]);
		},
	}).finally(() => route.close?.());
	const finalContent = toStoredContent(replies);
	return [
		writeContent("branches", branch.id, finalContent),
		listInventedPlaceholders(finalContent).length > 0
			? createInventedPlaceholderChange(branch.id)
			: createTransitionChange(branch.id, "complete"),
	];
}

/** Keeps a branch from being adopted until the user has filled in its invented placeholders. */
export function createInventedPlaceholderChange(branchId: string): Change {
	return createTransitionChange(branchId, "withhold", {
		error: { code: "placeholderInvented", params: {} },
	});
}

/** Only a prompt that the user approved leads to a remote route. */
async function loadRunSetup(
	vault: UnlockedVault,
	branch: Branch,
	signal: AbortSignal,
): Promise<RunSetup> {
	const input = await loadPromptInput(vault, branch);
	const { remote, ...initialContent } = await vault.store.loadContent("branches", branch.id);
	if (remote) {
		const { approvedPrompt, maskedReplies } = remote;
		const route = await createRemoteRoute(vault, approvedPrompt);
		return {
			route,
			input: { ...input, approvedText: approvedPrompt.text },
			initialContent: { ...initialContent, ...maskedReplies, grounding: approvedPrompt.grounding },
			verifyDraft: (draft) =>
				verifyAgainstPrompt(
					draft,
					approvedPrompt.text,
					createTimeSlicer(vault.services.clock, signal),
				),
			toStoredContent: (content, streamingStage) =>
				restoreContent(
					content,
					{ ...approvedPrompt, placeholders: route.getPlaceholders() },
					streamingStage,
				),
		};
	}
	const { projectId } = await vault.store.loadRecord("documents", branch.documentId);
	const route = await findLocalRoute(vault, projectId);
	if (!route) throw new AppError("noPermittedModel", `project ${projectId} has no route`);
	const scope = { projectId, ownerId: branch.documentId, isRemote: false };
	return {
		route,
		input: await addGrounding(vault, input, scope, signal),
		initialContent,
		verifyDraft: async (text) => {
			const proposedText = { ...(await loadProposedText(vault, branch)), text };
			return (await verifyProposedText(vault, proposedText, { signal })).findings;
		},
		toStoredContent: (content) => content,
	};
}
