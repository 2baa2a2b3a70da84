import { Mutex } from "async-mutex";
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import type { Database, SqlStatement } from "@/src/services/database";
import { runStorageOperation } from "./storage-error";

const DATABASE_NAME = "carrel.db";

const CONNECTION_PRAGMAS = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	PRAGMA secure_delete = ON;
	PRAGMA temp_store = MEMORY;
`;

async function openConnection(): Promise<SQLiteDatabase> {
	// The default connection is shared, and debug builds expose it to Expo's developer tools.
	const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
	try {
		await connection.execAsync(CONNECTION_PRAGMAS);
		return connection;
	} catch (error) {
		// A corrupt file fails here, and cannot be deleted while a connection is open.
		await connection.closeAsync();
		throw error;
	}
}

/**
 * Neither of expo-sqlite's helpers fits. `withExclusiveTransactionAsync` opens a connection without
 * the pragmas. `withTransactionAsync` always runs ROLLBACK, which throws and replaces the original
 * error when SQLite has already rolled back, as it does on a full disk.
 */
async function commitStatements(
	connection: SQLiteDatabase,
	statements: SqlStatement[],
): Promise<void> {
	try {
		await beginTransaction(connection, statements);
		await connection.execAsync("COMMIT");
	} catch (error) {
		await rollBackTransaction(connection);
		throw error;
	}
}

async function queryAndRollBack<Row>(
	connection: SQLiteDatabase,
	statements: SqlStatement[],
	{ sql, params = [] }: SqlStatement,
): Promise<Row[]> {
	// With `cache_spill`, a transaction larger than the page cache writes to the disk before COMMIT.
	await connection.execAsync("PRAGMA cache_spill = OFF");
	try {
		await beginTransaction(connection, statements);
		return await connection.getAllAsync(sql, params);
	} finally {
		await rollBackTransaction(connection);
		await connection.execAsync("PRAGMA cache_spill = ON");
	}
}

async function beginTransaction(
	connection: SQLiteDatabase,
	statements: SqlStatement[],
): Promise<void> {
	await connection.execAsync("BEGIN IMMEDIATE");
	for (const { sql, params = [] } of statements) await connection.runAsync(sql, params);
}

async function rollBackTransaction(connection: SQLiteDatabase): Promise<void> {
	if (await connection.isInTransactionAsync()) await connection.execAsync("ROLLBACK");
}

export function createDatabase(): Database {
	const mutex = new Mutex();
	let cachedConnection: SQLiteDatabase | undefined;

	function enqueueOperation<Result>(
		operationName: string,
		operation: (connection: SQLiteDatabase) => Promise<Result>,
	): Promise<Result> {
		return mutex.runExclusive(() =>
			runStorageOperation(operationName, async () => {
				cachedConnection ??= await openConnection();
				return operation(cachedConnection);
			}),
		);
	}

	return {
		queryRows: (sql, params = []) =>
			enqueueOperation("queryRows", (connection) => connection.getAllAsync(sql, params)),
		queryUncommittedRows: (statements, query) =>
			enqueueOperation("queryUncommittedRows", (connection) =>
				queryAndRollBack(connection, statements, query),
			),
		runTransaction: (statements) =>
			enqueueOperation("runTransaction", (connection) => commitStatements(connection, statements)),
		deleteDatabase: () =>
			mutex.runExclusive(() =>
				runStorageOperation("deleteDatabase", async () => {
					await cachedConnection?.closeAsync();
					cachedConnection = undefined;
					await deleteDatabaseAsync(DATABASE_NAME);
				}),
			),
		purgeDeletedPages: () =>
			enqueueOperation("purgeDeletedPages", (connection) =>
				connection.execAsync("PRAGMA wal_checkpoint(TRUNCATE)"),
			),
	};
}
