import { Mutex } from "async-mutex";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import type { CancelTimer } from "@/src/services/clock";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { unwrapDataKey } from "./data-key";
import { readVaultHeader } from "./vault-header";

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;

interface LockoutState {
	readonly failedAttemptCount: number;
	/** When an unfinished lockout was due to end, or 0. Only being nonzero has an effect. */
	readonly endTime: number;
}

const INITIAL_STATE: LockoutState = { failedAttemptCount: 0, endTime: 0 };

/**
 * Rate-limits passphrase attempts. A lockout is measured in monotonic time, which a restart loses,
 * so a restart begins an unfinished one again.
 */
export class PassphraseLockout {
	/** Counts down during a lockout, and is 0 otherwise. */
	readonly remainingSeconds = createObservable(0);
	private state = INITIAL_STATE;
	private monotonicEndTime = 0;
	private cancelCountdown?: CancelTimer;
	private readonly mutex = new Mutex();

	constructor(private readonly services: Services) {}

	async loadState(): Promise<void> {
		const [row] = await this.services.database.queryRows<LockoutState>(
			"SELECT failed_attempt_count AS failedAttemptCount, end_time AS endTime FROM lockout",
		);
		this.state = row ?? INITIAL_STATE;
		await (this.state.endTime > 0 ? this.startLockout() : this.updateCountdown());
	}

	async resetState(): Promise<void> {
		if (this.state.failedAttemptCount > 0 || this.state.endTime > 0)
			await this.saveState(INITIAL_STATE);
	}

	/** Returns the data key. Rejects with `emptyPassphrase`, `wrongPassphrase` or `lockedOut`. */
	verifyPassphrase(passphrase: string): Promise<Uint8Array> {
		return this.mutex.runExclusive(async () => {
			const { cryptography, database } = this.services;
			await this.updateCountdown();
			if (this.remainingSeconds.getValue() > 0) throw createLockedOutError();
			if (passphrase === "") throw new AppError("emptyPassphrase", "passphrase must not be empty");
			try {
				const dataKey = await unwrapDataKey(
					cryptography,
					await readVaultHeader(database),
					passphrase,
				);
				await this.resetState();
				return dataKey;
			} catch (error) {
				throw hasErrorCode(error, "decryptionFailed") ? await this.countFailedAttempt() : error;
			}
		});
	}

	private async countFailedAttempt(): Promise<AppError> {
		const failedAttemptCount = this.state.failedAttemptCount + 1;
		if (failedAttemptCount >= MAX_ATTEMPT_COUNT) {
			await this.startLockout();
			return createLockedOutError();
		}
		await this.saveState({ failedAttemptCount, endTime: 0 });
		return new AppError("wrongPassphrase", "passphrase does not unwrap the data key", {
			remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount,
		});
	}

	private async updateCountdown(): Promise<void> {
		const { clock } = this.services;
		const isLockedOut = this.state.endTime > 0;
		const remainingMs = isLockedOut ? this.monotonicEndTime - clock.getMonotonicTime() : 0;
		if (isLockedOut && remainingMs <= 0) return this.resetState();
		this.remainingSeconds.setValue(Math.ceil(remainingMs / 1_000));
		this.cancelCountdown?.();
		if (remainingMs > 0)
			this.cancelCountdown = clock.startTimer(() => void this.updateCountdown(), 1_000);
	}

	private startLockout(): Promise<void> {
		const { clock } = this.services;
		this.monotonicEndTime = clock.getMonotonicTime() + LOCKOUT_DURATION_MS;
		const endTime = clock.getTime() + LOCKOUT_DURATION_MS;
		return this.saveState({ failedAttemptCount: 0, endTime });
	}

	/** A full disk must not block unlocking, so a failed write leaves the state in memory only. */
	private async saveState(state: LockoutState): Promise<void> {
		this.state = state;
		const sql = "REPLACE INTO lockout (id, failed_attempt_count, end_time) VALUES (1, ?, ?)";
		const params = [state.failedAttemptCount, state.endTime];
		await Promise.all([
			this.services.database.runTransaction([{ sql, params }]).catch(() => undefined),
			this.updateCountdown(),
		]);
	}
}

function createLockedOutError(): AppError {
	return new AppError("lockedOut", `failedAttemptCount reached ${MAX_ATTEMPT_COUNT}`);
}
