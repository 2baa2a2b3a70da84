export type CancelTimer = () => void;

export interface Clock {
	/** Milliseconds since the Unix epoch. The user can move it in either direction. */
	getTime(): number;
	startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
	getTime: () => Date.now(),
	startTimer: (callback, delayMs) => {
		const timerId = setTimeout(callback, delayMs);
		return () => clearTimeout(timerId);
	},
};
