import type { CancelTimer } from "@/src/services/clock";
import type { Unsubscribe } from "@/src/services/observable";
import type { Services } from "@/src/services/services";

/** Polling picks up a changed timeout, and costs less than restarting a timer on every keystroke. */
const POLL_INTERVAL_MS = 1_000;

/** Calls `onTimeout` once when the user has been inactive for the timeout, background time included. */
export class InactivityTimer {
	private lastActivityTime: number;
	private wasAppActive = true;
	private cancelPoll?: CancelTimer;
	private readonly unsubscribe: Unsubscribe;

	constructor(
		private readonly services: Pick<Services, "clock" | "isAppActive">,
		private readonly getTimeoutMs: () => number,
		private readonly onTimeout: (hasElapsedInBackground: boolean) => void,
	) {
		this.lastActivityTime = services.clock.getTime();
		this.unsubscribe = services.isAppActive.subscribe(() => this.checkTimeout());
		this.checkTimeout();
	}

	/** Activity that arrives after the timeout, before a suspended poll has run, does not count. */
	recordActivity(): void {
		if (this.hasTimedOut()) this.checkTimeout();
		else this.lastActivityTime = this.services.clock.getTime();
	}

	stopTimer(): void {
		this.cancelPoll?.();
		this.unsubscribe();
	}

	/** Uses the absolute difference, so that setting the clock far back also locks. */
	private hasTimedOut(): boolean {
		return Math.abs(this.services.clock.getTime() - this.lastActivityTime) >= this.getTimeoutMs();
	}

	private checkTimeout(): void {
		this.cancelPoll?.();
		if (this.hasTimedOut()) {
			this.stopTimer();
			this.onTimeout(!this.wasAppActive);
		} else {
			this.wasAppActive = this.services.isAppActive.getValue();
			this.cancelPoll = this.services.clock.startTimer(() => this.checkTimeout(), POLL_INTERVAL_MS);
		}
	}
}
