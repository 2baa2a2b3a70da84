import { Mutex } from "async-mutex";
import { AppError, throwIfAborted } from "@/src/services/app-error";

const PRIORITY_VALUES = { background: 0, interactive: 1 };

export type QueuePriority = keyof typeof PRIORITY_VALUES;

/** Runs one task at a time, by priority and then in order of arrival. */
export class ModelQueue {
	private readonly mutex = new Mutex();

	/** If `signal` aborts before `task` starts, this rejects at once and `task` never runs. */
	runTask<Result>(
		priority: QueuePriority,
		task: () => Promise<Result>,
		signal = new AbortController().signal,
	): Promise<Result> {
		return new Promise((resolve, reject) => {
			throwIfAborted(signal);
			const rejectTask = (): void => reject(new AppError("aborted", "queued task was aborted"));
			const startTask = (): Promise<Result> => {
				signal.removeEventListener("abort", rejectTask);
				throwIfAborted(signal);
				return task();
			};
			signal.addEventListener("abort", rejectTask);
			this.mutex
				.runExclusive(startTask, { priority: PRIORITY_VALUES[priority] })
				.then(resolve, reject);
		});
	}
}
