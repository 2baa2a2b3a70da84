import { v4 as createId } from "uuid";
import { type ErrorCode, type Failure, toFailure } from "@/src/services/app-error";
import {
	createObservable,
	type Observable,
	type ReadonlyObservable,
	type Unsubscribe,
} from "@/src/services/observable";
import { type Change, deleteRecord, insertRecord, updateRecord } from "@/src/stores/changes";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import type { Job } from "@/src/stores/schemas/job";
import type { JobHandler, JobProgress } from "./job-handler";

const MAX_CRASH_COUNT = 2;

interface JobRunnerOptions<Context> {
	readonly store: RecordStore;
	readonly deviceId: string;
	readonly isOnline: ReadonlyObservable<boolean>;
	readonly handlers: readonly JobHandler<Context>[];
	getContext(): Context;
}

interface ActiveRun {
	readonly job: Job;
	readonly abortController: AbortController;
	abortCode?: ErrorCode;
	unfinishedChanges: Change[];
	completion?: Promise<void>;
}

/** Runs long work outside any screen. A job's record makes it survive a lock or a crash. */
export class JobRunner<Context> {
	private readonly activeRuns = new Map<string, ActiveRun>();
	private readonly progressByTargetId = new Map<string, Observable<JobProgress>>();
	private readonly subscriptions: Unsubscribe[];
	private isClosed = false;

	constructor(private readonly options: JobRunnerOptions<Context>) {
		this.subscriptions = [
			options.isOnline.subscribe(() => this.runQueuedJobs()),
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

	/** Fails the running jobs on `targetId` with `aborted`, and waits until that is stored. */
	async stopJobs(targetId: string): Promise<void> {
		await this.abortRuns((job) => job.targetId === targetId, "aborted");
	}

	observeProgress(targetId: string): ReadonlyObservable<JobProgress> {
		return this.getProgress(targetId);
	}

	async waitUntilIdle(): Promise<void> {
		while (this.activeRuns.size > 0) {
			await Promise.all([...this.activeRuns.values()].map((run) => run.completion));
		}
	}

	/** Aborts every job and waits until its unfinished changes are stored. */
	async closeRunner(): Promise<void> {
		this.isClosed = true;
		for (const unsubscribe of this.subscriptions) unsubscribe();
		await this.abortRuns(() => true, "vaultLocked");
	}

	private runQueuedJobs(): void {
		const { store, deviceId, handlers, isOnline } = this.options;
		if (this.isClosed) return;
		for (const job of store.getRecords("jobs", ANY_PARENT_ID)) {
			const handler = handlers.find(({ kind }) => kind === job.kind);
			if (!handler || job.ownerDeviceId !== deviceId || this.activeRuns.has(job.id)) continue;
			if (handler.requiresNetwork && !isOnline.getValue()) continue;
			const run: ActiveRun = { job, abortController: new AbortController(), unfinishedChanges: [] };
			this.activeRuns.set(job.id, run);
			run.completion = this.completeRun(run, handler);
		}
	}

	private async completeRun(run: ActiveRun, handler: JobHandler<Context>): Promise<void> {
		const { store } = this.options;
		try {
			await store.commitChangesWithRetry(await this.executeRun(run, handler));
		} catch (error) {
			const failure = run.abortCode ? { code: run.abortCode, params: {} } : toFailure(error);
			const changes = [
				...run.unfinishedChanges,
				...createFailureChanges(run.job, handler, failure),
			];
			// This rejects only if the target is deleted or unreadable, so no record can hold the failure.
			await store.commitChangesWithRetry(changes).catch(() => undefined);
		} finally {
			this.activeRuns.delete(run.job.id);
			this.getProgress(run.job.targetId).setValue({});
		}
	}

	private async executeRun(run: ActiveRun, handler: JobHandler<Context>): Promise<Change[]> {
		const { id, targetId, unfinishedRunCount } = run.job;
		if (unfinishedRunCount >= (handler.isResumable ? MAX_CRASH_COUNT : 1)) {
			return createFailureChanges(run.job, handler, { code: "jobInterrupted", params: {} });
		}
		await this.options.store.commitChanges([
			updateRecord("jobs", id, { unfinishedRunCount: unfinishedRunCount + 1 }),
		]);
		const changes = await handler.runJob(this.options.getContext(), {
			targetId,
			signal: run.abortController.signal,
			reportProgress: this.getProgress(targetId).setValue,
			setUnfinishedChanges: (unfinishedChanges) => {
				run.unfinishedChanges = unfinishedChanges;
			},
		});
		return [...changes, deleteRecord(id)];
	}

	private abortDeletedJobs(): void {
		void this.abortRuns((job) => !this.options.store.getRecord("jobs", job.id), "aborted");
	}

	private async abortRuns(isSelected: (job: Job) => boolean, abortCode: ErrorCode): Promise<void> {
		const runs = [...this.activeRuns.values()].filter((run) => isSelected(run.job));
		for (const run of runs) {
			run.abortCode ??= abortCode;
			run.abortController.abort();
		}
		await Promise.all(runs.map((run) => run.completion));
	}

	private getProgress(targetId: string): Observable<JobProgress> {
		const progress = this.progressByTargetId.get(targetId) ?? createObservable<JobProgress>({});
		this.progressByTargetId.set(targetId, progress);
		return progress;
	}
}

/** Returns the job to the queue if it can run again later, and otherwise fails it. */
function createFailureChanges<Context>(
	job: Job,
	handler: JobHandler<Context>,
	failure: Failure,
): Change[] {
	const isRequeued =
		(handler.isResumable && failure.code === "vaultLocked") ||
		(handler.requiresNetwork && failure.code === "offline");
	if (isRequeued)
		return [updateRecord("jobs", job.id, { unfinishedRunCount: job.unfinishedRunCount })];
	return [...handler.createFailureChanges(job.targetId, failure), deleteRecord(job.id)];
}
