import { v4 as createId } from "uuid";
import type { ErrorCode } from "@/src/services/app-error";
import {
	createObservable,
	type Observable,
	type ReadonlyObservable,
	type Unsubscribe,
} from "@/src/services/observable";
import { type Change, insertRecord } from "@/src/stores/changes";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { Job } from "@/src/stores/schemas/job";
import type { JobHandler, JobProgress } from "./job-handler";
import { createFailureChanges, JobRun, type JobRunOptions } from "./job-run";

interface JobRunnerOptions<Context> extends JobRunOptions<Context> {
	readonly deviceId: string;
	readonly isOnline: ReadonlyObservable<boolean>;
	readonly handlers: readonly JobHandler<Context>[];
}

interface ActiveRun<Context> {
	readonly run: JobRun<Context>;
	readonly completion: Promise<void>;
}

/** Runs long work outside any screen. A job's record makes it survive a lock or a crash. */
export class JobRunner<Context> {
	private readonly activeRuns = new Map<string, ActiveRun<Context>>();
	private readonly progressByTargetId = new Map<string, Observable<JobProgress>>();
	private readonly subscriptions: Unsubscribe[];
	private connectivityChangeCount = 0;
	private isClosed = false;

	constructor(private readonly options: JobRunnerOptions<Context>) {
		this.subscriptions = [
			options.isOnline.subscribe(() => {
				this.connectivityChangeCount += 1;
				this.runQueuedJobs();
			}),
			options.store.subscribeToTable("jobs", () => this.abortDeletedJobs()),
		];
	}

	/** Commits `changes` together with a new job on `targetId`. It resolves before the job ends. */
	async startJob(handler: JobHandler<Context>, targetId: string, changes: Change[]): Promise<void> {
		const { store, deviceId } = this.options;
		const job: Job = {
			id: createId(),
			kind: handler.kind,
			targetId,
			ownerDeviceId: deviceId,
			unfinishedRunCount: 0,
		};
		await store.commitChanges([...changes, insertRecord("jobs", job)]);
		this.runQueuedJobs();
	}

	/** Resumes or fails the jobs that a lock or a crash left unfinished. */
	async resumeJobs(): Promise<void> {
		await this.options.store.loadRecords("jobs", ANY_PARENT_ID);
		this.runQueuedJobs();
	}

	/** Fails the running and queued jobs on `targetId` with `aborted`, and waits until that is stored. */
	async stopJobs(targetId: string): Promise<void> {
		await this.abortRuns((job) => job.targetId === targetId, "aborted");
		const changes = this.getQueuedJobs()
			.filter(({ job }) => job.targetId === targetId)
			.flatMap(({ job, handler }) =>
				createFailureChanges(job, handler, { code: "aborted", params: {} }),
			);
		await this.options.store.commitChangesWithRetry(changes);
	}

	observeProgress(targetId: string): ReadonlyObservable<JobProgress> {
		return this.getProgress(targetId);
	}

	async waitUntilIdle(): Promise<void> {
		while (this.activeRuns.size > 0) {
			await Promise.all([...this.activeRuns.values()].map(({ completion }) => completion));
		}
	}

	/** Aborts every job and waits until its unfinished changes are stored. */
	async closeRunner(): Promise<void> {
		this.isClosed = true;
		for (const unsubscribe of this.subscriptions) unsubscribe();
		await this.abortRuns(() => true, "vaultLocked");
	}

	private getQueuedJobs(): { job: Job; handler: JobHandler<Context> }[] {
		const { store, deviceId, handlers } = this.options;
		return store.getRecords("jobs", ANY_PARENT_ID).flatMap((job) => {
			const handler = handlers.find(({ kind }) => kind === job.kind);
			const isQueued = job.ownerDeviceId === deviceId && !this.activeRuns.has(job.id);
			return handler && isQueued ? [{ job, handler }] : [];
		});
	}

	private runQueuedJobs(): void {
		if (this.isClosed) return;
		for (const { job, handler } of this.getQueuedJobs()) {
			if (handler.requiresNetwork && !this.options.isOnline.getValue()) continue;
			const run = new JobRun(job, handler, this.options);
			this.activeRuns.set(job.id, { run, completion: this.superviseRun(run) });
		}
	}

	private async superviseRun(run: JobRun<Context>): Promise<void> {
		const initialChangeCount = this.connectivityChangeCount;
		const progress = this.getProgress(run.job.targetId);
		await run.completeRun(progress.setValue);
		this.activeRuns.delete(run.job.id);
		progress.setValue({});
		// A reconnection during the run skipped this job, which may have been queued again since.
		if (this.connectivityChangeCount !== initialChangeCount) this.runQueuedJobs();
	}

	private abortDeletedJobs(): void {
		void this.abortRuns((job) => !this.options.store.getRecord("jobs", job.id), "aborted");
	}

	private async abortRuns(isSelected: (job: Job) => boolean, abortCode: ErrorCode): Promise<void> {
		const selectedRuns = [...this.activeRuns.values()].filter(({ run }) => isSelected(run.job));
		for (const { run } of selectedRuns) run.abortRun(abortCode);
		await Promise.all(selectedRuns.map(({ completion }) => completion));
	}

	private getProgress(targetId: string): Observable<JobProgress> {
		const progress = this.progressByTargetId.get(targetId) ?? createObservable<JobProgress>({});
		this.progressByTargetId.set(targetId, progress);
		return progress;
	}
}
