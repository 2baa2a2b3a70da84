import { AppError } from "@/src/services/app-error";
import { type Change, updateRecord } from "@/src/stores/changes";
import { type Branch, type BranchState, STAGES, type Stage } from "@/src/stores/schemas/branch";

type BranchEvent =
	| "send"
	| "cancel"
	| "complete"
	| "fail"
	| "withhold"
	| "fill"
	| "retry"
	| "review"
	| "offerDraft"
	| "adopt"
	| "discard"
	| "reopen";

const TRANSITIONS: Record<BranchState, Partial<Record<BranchEvent, BranchState>>> = {
	unsent: { send: "running", cancel: "failed" },
	running: { complete: "ready", fail: "failed", withhold: "failed" },
	ready: { adopt: "adopted", discard: "discarded" },
	failed: {
		retry: "running",
		review: "unsent",
		offerDraft: "ready",
		withhold: "failed",
		fill: "ready",
		discard: "discarded",
	},
	discarded: { reopen: "ready" },
	adopted: {},
};

/** The change cancels its commit with `branchStateChanged` if the state does not allow `event`. */
export function createTransitionChange(
	branchId: string,
	event: BranchEvent,
	patch: Partial<Pick<Branch, "error" | "startedAt">> = {},
): Change {
	return updateRecord("branches", branchId, (branch) => {
		const state = TRANSITIONS[branch.state][event];
		if (state) return { ...patch, state };
		throw new AppError("branchStateChanged", `state ${branch.state} has no event ${event}`);
	});
}

export function isStageComplete(branch: Branch, stage: Stage): boolean {
	const isRunComplete = branch.state !== "running" && !branch.error;
	return isRunComplete || STAGES.indexOf(stage) < STAGES.indexOf(branch.stage);
}
