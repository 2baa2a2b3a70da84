/** Tracks long work that has no job record: a backup, a restore, an import or an export. */
export class TaskTracker {
	private readonly runningTasks = new Set<Promise<unknown>>();

	/** Like a job, `task` continues behind an auto-lock, which drops the key when it has settled. */
	async trackTask<Result>(task: Promise<Result>): Promise<Result> {
		this.runningTasks.add(task);
		try {
			return await task;
		} finally {
			this.runningTasks.delete(task);
		}
	}

	async waitUntilIdle(): Promise<void> {
		while (this.runningTasks.size > 0) await Promise.allSettled(this.runningTasks);
	}
}
