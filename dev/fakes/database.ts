import { Mutex } from "async-mutex";
import type { Database as Connection } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import { AppError } from "@/src/services/app-error";
import type { Database, SqlStatement, SqlValue } from "@/src/services/database";
import type { Conditions } from "./conditions";
import { assertDiskSpace, type Disk } from "./disk";

const DATABASE_PATH = "vault.db";

/** Real SQLite, compiled to WebAssembly. With a `disk`, each commit writes the whole file to it. */
export function createFakeDatabase(disk: Disk | undefined, conditions: Conditions): Database {
	const mutex = new Mutex();
	let connection: Connection | undefined;

	function withConnection<Result>(
		operation: (connection: Connection) => Promise<Result>,
	): Promise<Result> {
		return mutex.runExclusive(async () => {
			const sqlJs = await initSqlJs();
			connection ??= new sqlJs.Database(await disk?.readFile(DATABASE_PATH));
			return operation(connection).catch((error) => {
				throw error instanceof AppError ? error : new AppError("storageFailed", String(error));
			});
		});
	}

	return {
		queryRows: (sql, params = []) =>
			withConnection(async (connection) => readRows(connection, sql, params)),
		runTransaction: (statements) =>
			withConnection(async (connection) => {
				assertDiskSpace(conditions);
				runStatements(connection, statements);
				await disk?.writeFile(DATABASE_PATH, connection.export());
			}),
		deleteDatabase: () =>
			mutex.runExclusive(async () => {
				connection?.close();
				connection = undefined;
				await disk?.deleteFile(DATABASE_PATH);
			}),
		// This build has no write-ahead log, and `secure_delete` has already cleared the pages.
		purgeDeletedPages: () => mutex.waitForUnlock(),
	};
}

function readRows<Row>(connection: Connection, sql: string, params: SqlValue[]): Row[] {
	const statement = connection.prepare(sql, params);
	const rows: Row[] = [];
	while (statement.step()) rows.push(statement.getAsObject() as Row);
	statement.free();
	return rows;
}

function runStatements(connection: Connection, statements: SqlStatement[]): void {
	// `export` reopens the connection, which resets its pragmas.
	connection.run("PRAGMA secure_delete = ON; BEGIN");
	try {
		for (const { sql, params } of statements) connection.run(sql, params);
		connection.run("COMMIT");
	} catch (error) {
		connection.run("ROLLBACK");
		throw error;
	}
}
