import type { CancelTimer, Clock } from "@/src/services/clock";

export const SAVE_DELAY_MS = 600;
/** Bounds what a crash can lose during continuous typing. */
const MAX_SAVE_DELAY_MS = 3_000;
const RETRY_DELAY_MS = 5_000;
const VERSION_DELAY_MS = 30_000;

interface AutosaveCallbacks {
	onSaveDue(): void;
	/** Called after `VERSION_DELAY_MS` without an edit. */
	onVersionDue(): void;
}

type TimerName = "save" | "maxSave" | "version";

export class AutosaveScheduler {
	private readonly timers = new Map<TimerName, CancelTimer>();

	constructor(
		private readonly clock: Clock,
		private readonly callbacks: AutosaveCallbacks,
	) {}

	scheduleAfterEdit(): void {
		this.restartTimer("save", SAVE_DELAY_MS, () => this.triggerSave());
		if (!this.timers.has("maxSave"))
			this.restartTimer("maxSave", MAX_SAVE_DELAY_MS, () => this.triggerSave());
		this.restartTimer("version", VERSION_DELAY_MS, this.callbacks.onVersionDue);
	}

	scheduleRetry(): void {
		this.restartTimer("save", RETRY_DELAY_MS, () => this.triggerSave());
	}

	cancelTimers(): void {
		for (const name of [...this.timers.keys()]) this.cancelTimer(name);
	}

	private triggerSave(): void {
		this.cancelTimer("save");
		this.cancelTimer("maxSave");
		this.callbacks.onSaveDue();
	}

	private restartTimer(name: TimerName, delayMs: number, callback: () => void): void {
		this.cancelTimer(name);
		this.timers.set(name, this.clock.startTimer(callback, delayMs));
	}

	private cancelTimer(name: TimerName): void {
		this.timers.get(name)?.();
		this.timers.delete(name);
	}
}
