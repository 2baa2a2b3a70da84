import { createTransitionChange } from "@/src/ai/branch-state";
import { EMPTY_CONTENT, getProposedStage } from "@/src/ai/pipeline";
import { replaceInventedPlaceholders } from "@/src/screening/placeholders/restore-placeholders";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, writeContent } from "@/src/stores/changes";
import type { RemotePrompt } from "@/src/stores/schemas/remote-prompt";
import { BRANCH_JOB_HANDLER } from "./branches-job";

/** Runs an unsent branch with the prompt that the user approved. */
export async function sendBranch(
	{ store, jobs, services }: UnlockedVault,
	branchId: string,
	approvedPrompt: RemotePrompt,
): Promise<void> {
	const content = await store.loadContent("branches", branchId);
	const maskedReplies = content.remote?.maskedReplies ?? EMPTY_CONTENT;
	await jobs.startJob(BRANCH_JOB_HANDLER, branchId, [
		writeContent("branches", branchId, { ...content, remote: { approvedPrompt, maskedReplies } }),
		createTransitionChange(branchId, "send", { error: null, startedAt: services.clock.getTime() }),
	]);
}

/** Deletes an unsent branch that never ran. One that was being retried is failed again. */
export async function cancelUnsentBranch(
	{ store }: UnlockedVault,
	branchId: string,
): Promise<void> {
	const { state, error } = await store.loadRecord("branches", branchId);
	const hasNeverRun = state === "unsent" && !error;
	await store.commitChanges([
		hasNeverRun ? deleteRecord(branchId) : createTransitionChange(branchId, "cancel"),
	]);
}

/** Makes a branch ready with the user's text in place of each invented placeholder. */
export async function fillInventedPlaceholders(
	{ store }: UnlockedVault,
	branchId: string,
	replacements: ReadonlyMap<string, string>,
): Promise<void> {
	const content = await store.loadContent("branches", branchId);
	const stage = getProposedStage(content);
	const text = replaceInventedPlaceholders(content[stage], replacements);
	await store.commitChanges([
		writeContent("branches", branchId, { ...content, [stage]: text }),
		createTransitionChange(branchId, "fill", { error: null }),
	]);
}
