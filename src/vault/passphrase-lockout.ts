import { Mutex } from "async-mutex";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { unwrapDataKey } from "./data-key";
import { readVaultHeader } from "./vault-header";

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;

interface LockoutState {
	readonly failedAttemptCount: number;
	/** The time at which the lockout ends, or 0. */
	readonly endTime: number;
}

const INITIAL_STATE: LockoutState = { failedAttemptCount: 0, endTime: 0 };

/** Rate-limits passphrase attempts. The state survives a restart. */
export class PassphraseLockout {
	readonly state = createObservable(INITIAL_STATE);
	private readonly mutex = new Mutex();

	constructor(private readonly services: Services) {}

	async loadState(): Promise<void> {
		const [row] = await this.services.database.queryRows<LockoutState>(
			"SELECT failed_attempt_count AS failedAttemptCount, end_time AS endTime FROM lockout",
		);
		this.state.setValue(row ?? INITIAL_STATE);
		await this.clampEndTime();
	}

	/** Returns the data key. Rejects with `wrongPassphrase` or `lockedOut`. */
	verifyPassphrase(passphrase: string): Promise<Uint8Array> {
		return this.mutex.runExclusive(async () => {
			const { clock, cryptography, database } = this.services;
			await this.clampEndTime();
			if (clock.getTime() < this.state.getValue().endTime) throw createLockedOutError();
			try {
				const dataKey = await unwrapDataKey(
					cryptography,
					await readVaultHeader(database),
					passphrase,
				);
				await this.saveState(INITIAL_STATE);
				return dataKey;
			} catch (error) {
				throw hasErrorCode(error, "decryptionFailed") ? await this.countFailedAttempt() : error;
			}
		});
	}

	private async countFailedAttempt(): Promise<AppError> {
		const failedAttemptCount = this.state.getValue().failedAttemptCount + 1;
		if (failedAttemptCount >= MAX_ATTEMPT_COUNT) {
			await this.startLockout();
			return createLockedOutError();
		}
		await this.saveState({ failedAttemptCount, endTime: 0 });
		return new AppError("wrongPassphrase", "passphrase does not unwrap the data key", {
			remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount,
		});
	}

	/** Keeps a clock that was set back from extending the lockout. */
	private async clampEndTime(): Promise<void> {
		const remainingMs = this.state.getValue().endTime - this.services.clock.getTime();
		if (remainingMs > LOCKOUT_DURATION_MS) await this.startLockout();
	}

	private startLockout(): Promise<void> {
		const endTime = this.services.clock.getTime() + LOCKOUT_DURATION_MS;
		return this.saveState({ failedAttemptCount: 0, endTime });
	}

	/** A full disk must not block unlocking, so a failed write leaves the state in memory only. */
	private async saveState(state: LockoutState): Promise<void> {
		this.state.setValue(state);
		const sql = "REPLACE INTO lockout (id, failed_attempt_count, end_time) VALUES (1, ?, ?)";
		await this.services.database
			.runTransaction([{ sql, params: [state.failedAttemptCount, state.endTime] }])
			.catch(() => undefined);
	}
}

function createLockedOutError(): AppError {
	return new AppError("lockedOut", `failedAttemptCount reached ${MAX_ATTEMPT_COUNT}`);
}
