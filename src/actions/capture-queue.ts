import { Mutex } from "async-mutex";
import type { JobExecution } from "@/src/jobs/job-handler";
import { throwIfAborted } from "@/src/services/app-error";
import type { UnlockedVault, VaultJobHandler } from "@/src/session/unlocked-vault";
import { type Change, updateRecord } from "@/src/stores/changes";
import type { Source } from "@/src/stores/schemas/source";

const mutexesByVault = new WeakMap<UnlockedVault, Mutex>();

type QueuedJob = Pick<VaultJobHandler, "kind" | "requiresNetwork" | "runJob">;

/** Creates the handler of a job on a source. All such jobs run one at a time, in order of arrival. */
export function createQueuedHandler(job: QueuedJob): VaultJobHandler {
	return {
		...job,
		isResumable: true,
		runJob: (vault, execution) => runInQueue(vault, job.runJob, execution),
		createFailureChanges: (targetId, error) => [
			updateRecord(
				"sources",
				targetId,
				({ password }): Partial<Source> => ({
					state: "failed",
					error,
					// A wrong password may be the user's password for something else.
					password: error.code === "pdfPasswordIncorrect" ? undefined : password,
				}),
			),
		],
	};
}

async function runInQueue(
	vault: UnlockedVault,
	runJob: QueuedJob["runJob"],
	execution: JobExecution,
): Promise<Change[]> {
	const { jobId, targetId, signal } = execution;
	const mutex = mutexesByVault.get(vault) ?? new Mutex();
	mutexesByVault.set(vault, mutex);

	function addToRunCount(addend: number): Promise<void> {
		return vault.store.commitChanges([
			updateRecord("jobs", jobId, (job) => ({
				unfinishedRunCount: job.unfinishedRunCount + addend,
			})),
		]);
	}

	// The runner has counted this run, but a crash during the wait is caused by another source.
	await addToRunCount(-1);
	return mutex.runExclusive(async () => {
		throwIfAborted(signal);
		await addToRunCount(1);
		execution.setUnfinishedChanges([updateRecord("sources", targetId, { state: "queued" })]);
		return runJob(vault, execution);
	});
}
