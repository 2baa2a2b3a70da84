import { useEffect, useEffectEvent, useState } from "react";
import { type Failure, toFailure } from "@/src/services/app-error";

type Task<Value> = (signal: AbortSignal, reportProgress: (value: Value) => void) => Promise<Value>;

interface TaskState<Value> {
	/** The latest result or progress report. It belongs to an earlier `key` until this one reports. */
	readonly value?: Value;
	readonly failure?: Failure;
	readonly isRunning: boolean;
}

/** Like `useAsyncValue`, for long work: a new `key` aborts the task, and `undefined` starts none. */
export function useAbortableTask<Value>(
	key: string | undefined,
	task: Task<Value>,
): TaskState<Value> & { restartTask(): void } {
	const [restartCount, setRestartCount] = useState(0);
	const [state, setState] = useState<TaskState<Value> & { runKey?: string }>({ isRunning: true });
	const runTask = useEffectEvent(task);
	const runKey = key === undefined ? undefined : `${restartCount}/${key}`;

	useEffect(() => {
		if (runKey === undefined) return;
		const controller = new AbortController();

		function reportState(nextState: TaskState<Value>): void {
			if (!controller.signal.aborted) setState({ ...nextState, runKey });
		}

		runTask(controller.signal, (value) => reportState({ value, isRunning: true })).then(
			(value) => reportState({ value, isRunning: false }),
			(error) => reportState({ failure: toFailure(error), isRunning: false }),
		);
		return () => {
			controller.abort();
			// Without this, a later run with the same `key` would be reported as already finished.
			setState(({ value }) => ({ value, isRunning: true }));
		};
	}, [runKey]);

	const isCurrent = state.runKey === runKey;
	return {
		value: state.value,
		failure: isCurrent ? state.failure : undefined,
		isRunning: runKey !== undefined && (state.isRunning || !isCurrent),
		restartTask: () => setRestartCount((count) => count + 1),
	};
}
