import { Mutex } from "async-mutex";
import { type Failure, toFailure } from "@/src/services/app-error";
import type { CancelTimer } from "@/src/services/clock";
import type { SqlStatement, SqlValue } from "@/src/services/database";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";

const RETRY_DELAY_MS = 5_000;

/**
 * Writes transactions in order and retries those that failed while the vault was locking. It
 * outlives a lock and holds ciphertext only.
 */
export class WriteQueue {
	/** Why the pending statements are not stored yet. It is `undefined` when there are none. */
	readonly pendingFailure = createObservable<Failure | undefined>(undefined);
	private readonly mutex = new Mutex();
	private pendingStatements: SqlStatement[] = [];
	private cancelRetry?: CancelTimer;

	constructor(private readonly services: Pick<Services, "clock" | "database">) {}

	/** Commits the pending statements and `statements` together, or rejects and drops `statements`. */
	writeStatements(statements: SqlStatement[]): Promise<void> {
		return this.mutex.runExclusive(() => this.runTransaction(statements));
	}

	/** Like `writeStatements`, but on failure it resolves and keeps `statements` pending. */
	writeStatementsWithRetry(statements: SqlStatement[]): Promise<void> {
		return this.mutex.runExclusive(async () => {
			try {
				await this.runTransaction(statements);
			} catch (error) {
				this.pendingStatements = [...this.pendingStatements, ...statements];
				this.pendingFailure.setValue(toFailure(error));
				this.cancelRetry?.();
				this.cancelRetry = this.services.clock.startTimer(
					() => void this.writeStatementsWithRetry([]),
					RETRY_DELAY_MS,
				);
			}
		});
	}

	/** Reads the database as it will be once the pending statements are stored. */
	queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
		const { database } = this.services;
		if (this.pendingStatements.length === 0) return database.queryRows(sql, params);
		return this.mutex.runExclusive(() =>
			database.queryUncommittedRows<Row>(this.pendingStatements, { sql, params }),
		);
	}

	clearPendingStatements(): void {
		this.cancelRetry?.();
		this.pendingStatements = [];
		this.pendingFailure.setValue(undefined);
	}

	private async runTransaction(statements: SqlStatement[]): Promise<void> {
		const allStatements = [...this.pendingStatements, ...statements];
		if (allStatements.length > 0) await this.services.database.runTransaction(allStatements);
		this.clearPendingStatements();
	}
}
