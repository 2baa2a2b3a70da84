import { AppError } from "@/src/services/app-error";
import { type Change, updateRecord } from "@/src/stores/changes";
import { insertTestRecord } from "./test-records";
import { createTestVault } from "./test-vault";
import { waitUntil } from "./wait-until";

export function createOutcomeChange(targetId, outcome) {
	return updateRecord("formDrafts", targetId, { formName: outcome });
}

/** Returns "initial", the outcome that the job stored, or its failure code. */
export async function loadOutcome(vault, targetId) {
	await vault.jobs.waitUntilIdle();
	return (await vault.store.loadRecord("formDrafts", targetId)).formName;
}

/** Starts a job in a new vault. Each run streams partial text, then waits for the test to settle it. */
export async function startTestJob({
	isResumable = false,
	requiresNetwork = false,
	ignoresAbort = false,
	isOffline = false,
} = {}) {
	const runs = [];
	const handler = {
		kind: "test",
		isResumable,
		requiresNetwork,
		createFailureChanges: (targetId, { code }) => [createOutcomeChange(targetId, code)],
		runJob: (_vault, execution) =>
			new Promise<Change[]>((resolve, reject) => {
				const { targetId, signal, setUnfinishedChanges } = execution;
				setUnfinishedChanges([
					updateRecord("formDrafts", targetId, { values: { text: "partial" } }),
				]);
				if (!ignoresAbort)
					signal.addEventListener("abort", () =>
						reject(new AppError("aborted", "signal was aborted")),
					);
				runs.push({
					...execution,
					reject,
					resolve: () => resolve([createOutcomeChange(targetId, "done")]),
				});
			}),
	};
	const app = await createTestVault({ jobHandlers: [handler] });
	app.device.conditions.setActive("offline", isOffline);
	const targetId = await insertTestRecord(app.vault.store);
	await app.vault.jobs.startJob(handler, targetId, []);

	async function waitForRun(index = 0) {
		await waitUntil(() => runs.length > index);
		return runs[index];
	}

	return { ...app, handler, targetId, runs, waitForRun };
}
