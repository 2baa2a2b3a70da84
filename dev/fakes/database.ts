import { Mutex } from "async-mutex";
import { AppError } from "@/src/services/app-error";
import type { Database } from "@/src/services/database";
import type { Conditions } from "./conditions";
import { assertDiskSpace, type Disk } from "./disk";
import { SqliteConnection } from "./sqlite-connection";

const DATABASE_PATH = "vault.db";

export interface FakeDatabase extends Database {
	/**
	 * The garbage collector closes no connection, and each open one slows every commit in the process.
	 * The next operation reopens the file on the disk.
	 */
	closeConnection(): void;
}

/** With a `disk`, each commit writes the whole SQLite file to it. */
export function createFakeDatabase(disk: Disk | undefined, conditions: Conditions): FakeDatabase {
	const mutex = new Mutex();
	let connection: SqliteConnection | undefined;

	function runWithConnection<Result>(
		operation: (connection: SqliteConnection) => Result | Promise<Result>,
	): Promise<Result> {
		return mutex.runExclusive(async () => {
			try {
				connection ??= await SqliteConnection.openFile(await disk?.readFile(DATABASE_PATH));
				return await operation(connection);
			} catch (error) {
				throw error instanceof AppError ? error : new AppError("storageFailed", String(error));
			}
		});
	}

	function closeConnection(): void {
		connection?.close();
		connection = undefined;
	}

	return {
		queryRows: (sql, params) =>
			runWithConnection((connection) => connection.runStatement({ sql, params })),
		queryUncommittedRows: (statements, query) =>
			runWithConnection((connection) => connection.queryUncommittedRows(statements, query)),
		runTransaction: (statements) =>
			runWithConnection(async (connection) => {
				assertDiskSpace(conditions);
				connection.commitStatements(statements);
				if (conditions.isActive("volatileDatabase")) return;
				await disk?.writeFile(DATABASE_PATH, connection.exportFile());
			}),
		deleteDatabase: () =>
			mutex.runExclusive(async () => {
				closeConnection();
				await disk?.deleteFile(DATABASE_PATH);
			}),
		// This build has no write-ahead log, and `secure_delete` has already cleared the pages.
		purgeDeletedPages: () => mutex.waitForUnlock(),
		closeConnection,
	};
}
