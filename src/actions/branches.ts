import { v4 as createId } from "uuid";
import { createTransitionChange } from "@/src/ai/branch-state";
import { findPassageRange, resolveTargetRange } from "@/src/ai/passage/target-range";
import { EMPTY_CONTENT } from "@/src/ai/pipeline";
import { selectRoute } from "@/src/ai/routing";
import { getExcerpt } from "@/src/ai/text-excerpt";
import { countWords } from "@/src/documents/word-count";
import type { DocumentController } from "@/src/editor/document-controller";
import { AppError } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord, writeContent } from "@/src/stores/changes";
import type { Branch } from "@/src/stores/schemas/branch";
import { BRANCH_JOB_HANDLER } from "./branches-job";

type BranchRequest = Pick<
	Branch,
	"documentId" | "baseVersionId" | "range" | "excerpt" | "action" | "prompt"
>;

/** Returns the passage and the route that a run would use if it started now. */
export async function previewBranch(
	{ store, localModel }: UnlockedVault,
	controller: DocumentController,
): Promise<Pick<Branch, "excerpt" | "modelRoute" | "provider">> {
	const { body, selection } = await controller.readState();
	const range = findPassageRange(body, selection);
	const project = await store.loadRecord("projects", controller.projectId);
	const route = await selectRoute(localModel, project);
	return {
		excerpt: range ? getExcerpt(body, range) : "",
		modelRoute: route?.kind ?? null,
		provider: route?.providerName ?? null,
	};
}

/** Starts a run on the document's selection, and returns the branch's id before the run ends. */
export async function startBranch(
	vault: UnlockedVault,
	controller: DocumentController,
	{ action, prompt }: Pick<Branch, "action" | "prompt">,
): Promise<string> {
	const { versionId, body, selection } = await controller.commitVersion();
	if (action === "continue" && countWords(body) === 0 && !prompt.trim()) {
		// Without a route, the failed branch reports the problem that must be solved first.
		const { modelRoute } = await previewBranch(vault, controller);
		if (modelRoute) throw new AppError("nothingToContinue", "body and prompt are both empty");
	}
	const range = resolveTargetRange(body, selection, action);
	return createBranch(vault, {
		documentId: controller.documentId,
		baseVersionId: versionId,
		range,
		excerpt: getExcerpt(body, range),
		action,
		prompt,
	});
}

/** Starts a new branch and returns its id. Passing an existing branch repeats its request. */
export async function createBranch(
	{ jobs, services }: UnlockedVault,
	request: BranchRequest,
): Promise<string> {
	const id = createId();
	const createdAt = services.clock.getTime();
	await jobs.startJob(BRANCH_JOB_HANDLER, id, [
		insertRecord("branches", {
			...request,
			id,
			modelRoute: null,
			provider: null,
			state: "running",
			stage: "plan",
			error: null,
			createdAt,
			startedAt: createdAt,
		}),
		writeContent("branches", id, EMPTY_CONTENT),
	]);
	return id;
}

/** Fails a running branch and keeps its partial text. */
export function stopBranch({ jobs }: UnlockedVault, branchId: string): Promise<void> {
	return jobs.stopJobs(branchId);
}

/** Runs a failed branch again from the stage that failed. */
export function retryBranch({ jobs, services }: UnlockedVault, branchId: string): Promise<void> {
	return jobs.startJob(BRANCH_JOB_HANDLER, branchId, [
		createTransitionChange(branchId, "retry", { error: null, startedAt: services.clock.getTime() }),
	]);
}

/** Makes a branch that failed after drafting ready, with the draft as its text. */
export async function offerBranchDraft({ store }: UnlockedVault, branchId: string): Promise<void> {
	const content = await store.loadContent("branches", branchId);
	await store.commitChanges([
		writeContent("branches", branchId, { ...content, final: "" }),
		createTransitionChange(branchId, "offerDraft", { error: null }),
	]);
}

export function discardBranch({ store }: UnlockedVault, branchId: string): Promise<void> {
	return store.commitChanges([createTransitionChange(branchId, "discard")]);
}

/** Undoes the discarding of a ready branch. */
export function reopenBranch({ store }: UnlockedVault, branchId: string): Promise<void> {
	return store.commitChanges([createTransitionChange(branchId, "reopen")]);
}
