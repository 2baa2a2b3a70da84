import type { CancelTimer, Clock } from "@/src/services/clock";

interface Timer {
	readonly dueTime: number;
	readonly callback: () => void;
}

/** A clock whose time changes only through `setTime` and `advanceTime`. */
export class ManualClock implements Clock {
	private readonly timers = new Set<Timer>();
	private totalJumpMs = 0;

	constructor(private time: number) {}

	getTime(): number {
		return this.time;
	}

	getMonotonicTime(): number {
		return this.time - this.totalJumpMs;
	}

	startTimer(callback: () => void, delayMs: number): CancelTimer {
		const timer = { dueTime: this.time + delayMs, callback };
		this.timers.add(timer);
		return () => void this.timers.delete(timer);
	}

	/** Jumps without firing timers, as when the app is suspended or the user sets the clock. */
	setTime(time: number): void {
		this.totalJumpMs += time - this.time;
		this.time = time;
	}

	/** Moves forward and fires the timers that fall due, in order. */
	advanceTime(durationMs: number): void {
		const endTime = this.time + durationMs;
		for (let timer = this.findNextTimer(endTime); timer; timer = this.findNextTimer(endTime)) {
			this.timers.delete(timer);
			this.time = Math.max(this.time, timer.dueTime);
			timer.callback();
		}
		this.time = endTime;
	}

	/** Drops every timer, as when the process ends. */
	clearTimers(): void {
		this.timers.clear();
	}

	private findNextTimer(endTime: number): Timer | undefined {
		const dueTimers = [...this.timers].filter(({ dueTime }) => dueTime <= endTime);
		return dueTimers.sort((first, second) => first.dueTime - second.dueTime)[0];
	}
}
