export type CancelTimer = () => void;

export interface Clock {
	/** Milliseconds since the Unix epoch. The user can move it in either direction. */
	getTime(): number;
	/** Milliseconds since an arbitrary origin in this process. The user cannot move it. */
	getMonotonicTime(): number;
	startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
	getTime: () => Date.now(),
	getMonotonicTime: () => performance.now(),
	startTimer: (callback, delayMs) => {
		const timerId = setTimeout(callback, delayMs);
		return () => clearTimeout(timerId);
	},
};
