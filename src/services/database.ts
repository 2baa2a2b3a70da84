export type SqlValue = string | number | Uint8Array | null;

export interface SqlStatement {
	readonly sql: string;
	readonly params?: SqlValue[];
}

/**
 * One SQLite connection that runs calls in order, never interleaved. Every method rejects with
 * `storageFull` or `storageFailed`.
 */
export interface Database {
	queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
	/** Runs `query` after `statements`, then rolls them back. It needs no free disk space. */
	queryUncommittedRows<Row>(statements: SqlStatement[], query: SqlStatement): Promise<Row[]>;
	/** Resolves once all statements are durable. If it rejects, none took effect. */
	runTransaction(statements: SqlStatement[]): Promise<void>;
	/** Removes the pages of deleted rows from the write-ahead log. */
	purgeDeletedPages(): Promise<void>;
	/** Deletes the file, even a corrupt one. The next call opens an empty database. */
	deleteDatabase(): Promise<void>;
}
