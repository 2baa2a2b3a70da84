import { v4 as createId } from "uuid";
import { createTransitionChange } from "@/src/ai/branch-state";
import { isRemoteRoute } from "@/src/ai/grounding/selection";
import { findPassageRange, resolveTargetRange } from "@/src/ai/passage/target-range";
import { EMPTY_CONTENT } from "@/src/ai/pipeline";
import { listInventedPlaceholders } from "@/src/ai/remote/branch-content";
import { isReviewOutdated } from "@/src/ai/remote/remote-prompt";
import { listRouteOptions, type RouteOption, selectRouteOption } from "@/src/ai/routing";
import { getExcerpt } from "@/src/ai/text-excerpt";
import { countWords } from "@/src/documents/word-count";
import type { DocumentController } from "@/src/editor/document-controller";
import { AppError } from "@/src/services/app-error";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertRecord, writeContent } from "@/src/stores/changes";
import type { Branch } from "@/src/stores/schemas/branch";
import { BRANCH_JOB_HANDLER, createInventedPlaceholderChange } from "./branches-job";

interface RunRequest extends Pick<Branch, "action" | "prompt"> {
	/** The route that the user saw or chose. Without one, the first that is offered applies. */
	readonly modelRoute?: Branch["modelRoute"];
}

type BranchRequest = RunRequest &
	Pick<Branch, "documentId" | "baseVersionId" | "range" | "excerpt">;

/** Returns the passage and the routes that a run could use if it started now. */
export async function previewBranch(
	vault: UnlockedVault,
	controller: DocumentController,
): Promise<{ excerpt: string; routeOptions: RouteOption[] }> {
	const { body, selection } = await controller.readState();
	const range = findPassageRange(body, selection);
	return {
		excerpt: range ? getExcerpt(body, range) : "",
		routeOptions: await listRouteOptions(vault, controller.projectId),
	};
}

/** Creates a branch on the document's selection, and returns its id before any run ends. */
export async function startBranch(
	vault: UnlockedVault,
	controller: DocumentController,
	request: RunRequest,
): Promise<string> {
	const { versionId, body, selection } = await controller.commitVersion();
	if (request.action === "continue" && countWords(body) === 0 && !request.prompt.trim()) {
		// Without a route, the failed branch reports the problem that must be solved first.
		const [route] = await listRouteOptions(vault, controller.projectId);
		if (route) throw new AppError("nothingToContinue", "body and prompt are both empty");
	}
	const range = resolveTargetRange(body, selection, request.action);
	return createBranch(vault, {
		...request,
		documentId: controller.documentId,
		baseVersionId: versionId,
		range,
		excerpt: getExcerpt(body, range),
	});
}

/**
 * Creates a branch and returns its id. A remote branch waits for review, and any other starts to run.
 * Passing an existing branch repeats its request.
 */
export async function createBranch(vault: UnlockedVault, request: BranchRequest): Promise<string> {
	const route = await selectBranchRoute(vault, request);
	const id = createId();
	const createdAt = vault.services.clock.getTime();
	const state = isRemoteRoute(route?.kind) ? "unsent" : "running";
	const changes = [
		insertRecord("branches", {
			...request,
			id,
			modelRoute: route?.kind ?? null,
			provider: route?.providerName ?? null,
			state,
			stage: "plan",
			error: null,
			createdAt,
			startedAt: createdAt,
		}),
		writeContent("branches", id, EMPTY_CONTENT),
	];
	if (state === "unsent") await vault.store.commitChanges(changes);
	else await vault.jobs.startJob(BRANCH_JOB_HANDLER, id, changes);
	return id;
}

/** Fails a running branch and keeps its partial text. */
export function stopBranch({ jobs }: UnlockedVault, branchId: string): Promise<void> {
	return jobs.stopJobs(branchId);
}

/**
 * Runs a failed branch again from the stage that failed, on the same route and provider. It returns
 * to review instead if that would send anything that the user has not approved.
 */
export async function retryBranch(vault: UnlockedVault, branchId: string): Promise<void> {
	const { store, jobs, services } = vault;
	if (await isReviewRequired(vault, branchId)) {
		await store.commitChanges([createTransitionChange(branchId, "review")]);
		return;
	}
	await jobs.startJob(BRANCH_JOB_HANDLER, branchId, [
		createTransitionChange(branchId, "retry", { error: null, startedAt: services.clock.getTime() }),
	]);
}

/** Makes a branch that failed after drafting ready, with the draft as its text. */
export async function offerBranchDraft({ store }: UnlockedVault, branchId: string): Promise<void> {
	const content = { ...(await store.loadContent("branches", branchId)), final: "" };
	await store.commitChanges([
		writeContent("branches", branchId, content),
		listInventedPlaceholders(content).length > 0
			? createInventedPlaceholderChange(branchId)
			: createTransitionChange(branchId, "offerDraft", { error: null }),
	]);
}

export function discardBranch({ store }: UnlockedVault, branchId: string): Promise<void> {
	return store.commitChanges([createTransitionChange(branchId, "discard")]);
}

/** Reverts `discardBranch` for a branch that was ready. */
export function reopenBranch({ store }: UnlockedVault, branchId: string): Promise<void> {
	return store.commitChanges([createTransitionChange(branchId, "reopen")]);
}

/** Rejects with `noPermittedModel` rather than replace the route that `request` names. */
async function selectBranchRoute(
	vault: UnlockedVault,
	{ documentId, modelRoute }: BranchRequest,
): Promise<RouteOption | undefined> {
	const { projectId } = await vault.store.loadRecord("documents", documentId);
	return selectRouteOption(vault, projectId, modelRoute);
}

async function isReviewRequired(vault: UnlockedVault, branchId: string): Promise<boolean> {
	const branch = await vault.store.loadRecord("branches", branchId);
	if (!branch.modelRoute) return isRemoteRoute((await selectBranchRoute(vault, branch))?.kind);
	const { remote } = await vault.store.loadContent("branches", branchId);
	return remote !== undefined && isReviewOutdated(vault, remote.approvedPrompt);
}
