import { createTransitionChange } from "@/src/ai/branch-state";
import { listInventedPlaceholders, restoreContent } from "@/src/ai/cloud/branch-content";
import { createCloudRoute } from "@/src/ai/cloud/cloud-route";
import { runPipeline } from "@/src/ai/pipeline";
import type { PromptInput } from "@/src/ai/prompts";
import { findLocalRoute } from "@/src/ai/routing";
import type { JobExecution } from "@/src/jobs/job-handler";
import { AppError } from "@/src/services/app-error";
import type { ModelRoute } from "@/src/services/model-route";
import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import { type Change, updateRecord, writeContent } from "@/src/stores/changes";
import type { Branch, BranchContent, Stage } from "@/src/stores/schemas/branch";
import { loadPromptInput } from "./branches-prompt";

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
	/** Converts the texts that the model reads into those that the user reads. */
	toStoredContent(content: BranchContent, streamingStage?: Stage): BranchContent;
}

async function runBranchJob(vault: UnlockedVault, execution: JobExecution): Promise<Change[]> {
	const { store } = vault;
	const branch = await store.loadRecord("branches", execution.targetId);
	const { route, input, initialContent, toStoredContent } = await loadRunSetup(vault, branch);
	await store.commitChanges([
		updateRecord("branches", branch.id, { modelRoute: route.kind, provider: route.providerName }),
	]);

	const replies = await runPipeline({
		route,
		input,
		firstStage: branch.stage,
		initialContent,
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
	});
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

/** Only a prompt that the user approved leads to the cloud route. */
async function loadRunSetup(vault: UnlockedVault, branch: Branch): Promise<RunSetup> {
	const input = await loadPromptInput(vault, branch);
	const { cloud, ...initialContent } = await vault.store.loadContent("branches", branch.id);
	if (cloud) {
		const { approvedPrompt, maskedReplies } = cloud;
		const route = await createCloudRoute(vault, approvedPrompt);
		return {
			route,
			input: { ...input, approvedText: approvedPrompt.text },
			initialContent: { ...initialContent, ...maskedReplies },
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
	return { route, input, initialContent, toStoredContent: (content) => content };
}
