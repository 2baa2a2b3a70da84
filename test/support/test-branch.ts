import { startBranch } from "@/src/actions/branches";
import { AppError } from "@/src/services/app-error";
import { createTestProject } from "./test-vault";
import { waitUntil } from "./wait-until";

export const PASSAGE = "Harlow Mills clearly never waived the deadline.";
export const REPLIES = ["The plan.", "The first draft.", "The critique.", "The revision."];

/**
 * Gives the model one reply for each request: a text, or `{ text, ending }` with the ending
 * "truncated", "failure" or "stall". Returns the spy.
 */
export function mockReplies({ services }, replies) {
	const remainingReplies = replies.map((reply) => (reply.ending ? reply : { text: reply }));
	return jest
		.spyOn(services.localModel.systemModel, "generateText")
		.mockClear()
		.mockImplementation(async ({ onTextDelta, signal }) => {
			const { text, ending } = remainingReplies.shift();
			onTextDelta(text);
			if (ending === "stall") {
				await new Promise((resolve) => signal.addEventListener("abort", resolve));
				throw new AppError("aborted", "signal was aborted");
			}
			if (ending === "failure") throw new AppError("modelFailed", "ending is failure");
			return { text, isTruncated: ending === "truncated" };
		});
}

export function startTestBranch({ vault, controller }, request = {}) {
	return startBranch(vault, controller, { action: "pressureTest", prompt: "", ...request });
}

export async function loadBranch(vault, branchId) {
	await vault.jobs.waitUntilIdle();
	return {
		branch: await vault.store.loadRecord("branches", branchId),
		content: await vault.store.loadContent("branches", branchId),
	};
}

/** Pressure-tests the first paragraph of a new project, and waits until the run ends. */
export async function createFinishedBranch(replies = null, text = PASSAGE) {
	const app = await createTestProject({ text });
	mockReplies(app, replies ?? REPLIES);
	app.controller.selection.setValue({ from: 1, to: 1 });
	return { ...app, ...(await loadBranch(app.vault, await startTestBranch(app))) };
}

/** Starts a run that stalls in its draft, after the words "Half a". */
export async function createRunningBranch() {
	const app = await createTestProject({ text: PASSAGE });
	mockReplies(app, ["The plan.", { text: "Half a", ending: "stall" }]);
	const branchId = await startTestBranch(app);
	await waitUntil(() => app.vault.jobs.observeProgress(branchId).getValue().text === "Half a");
	return { ...app, branchId };
}

export function insertText({ controller }, position, text) {
	return controller.applyChange((transform) =>
		transform.insert(position, transform.doc.type.schema.text(text)),
	);
}
