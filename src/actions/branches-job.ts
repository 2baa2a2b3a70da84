import { createTransitionChange } from "@/src/ai/branch-state";
import { readPassage } from "@/src/ai/passage/passage";
import { serializeMarkup } from "@/src/ai/passage/serialize-markup";
import { runPipeline } from "@/src/ai/pipeline";
import type { PromptInput } from "@/src/ai/prompts";
import { selectRoute } from "@/src/ai/routing";
import { getSurroundingText } from "@/src/ai/text-excerpt";
import type { Body } from "@/src/documents/body";
import { loadVersionBody } from "@/src/editor/versions";
import type { JobExecution } from "@/src/jobs/job-handler";
import { AppError } from "@/src/services/app-error";
import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import { type Change, updateRecord, writeContent } from "@/src/stores/changes";
import type { Branch } from "@/src/stores/schemas/branch";
import type { Project } from "@/src/stores/schemas/project";

/** More than the token budget ever keeps. */
const SURROUNDING_TEXT_LENGTH = 5_000;

/** Runs the pipeline of a branch from its `stage`, and stores each stage before the next starts. */
export const BRANCH_JOB_HANDLER: VaultJobHandler = {
	kind: "aiRun",
	isResumable: false,
	requiresNetwork: false,
	runJob: runBranchJob,
	createFailureChanges: (branchId, error) => [createTransitionChange(branchId, "fail", { error })],
};

async function runBranchJob(
	{ store, localModel }: UnlockedVault,
	execution: JobExecution,
): Promise<Change[]> {
	const branch = await store.loadRecord("branches", execution.targetId);
	const { projectId } = await store.loadRecord("documents", branch.documentId);
	const project = await store.loadRecord("projects", projectId);
	const route = await selectRoute(localModel, project);
	if (!route) throw new AppError("noPermittedModel", `project ${projectId} has no route`);
	await store.commitChanges([
		updateRecord("branches", branch.id, { modelRoute: route.kind, provider: route.providerName }),
	]);

	const finalContent = await runPipeline({
		route,
		input: createPromptInput(project, branch, await loadVersionBody(store, branch.baseVersionId)),
		firstStage: branch.stage,
		initialContent: await store.loadContent("branches", branch.id),
		signal: execution.signal,
		onStageStart: async (stage, content) => {
			await store.commitChanges([
				writeContent("branches", branch.id, content),
				updateRecord("branches", branch.id, { stage }),
			]);
			execution.reportProgress({});
		},
		onStageProgress: (stage, content) => {
			execution.reportProgress({ text: content[stage] });
			execution.setUnfinishedChanges([writeContent("branches", branch.id, content)]);
		},
	});
	return [
		writeContent("branches", branch.id, finalContent),
		createTransitionChange(branch.id, "complete"),
	];
}

function createPromptInput({ register }: Project, branch: Branch, body: Body): PromptInput {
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
