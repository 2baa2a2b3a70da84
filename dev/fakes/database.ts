import { Mutex } from "async-mutex";
import type { Database as Connection } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import { AppError } from "@/src/services/app-error";
import type { Database, SqlStatement, SqlValue } from "@/src/services/database";
import type { Conditions } from "./conditions";
import { assertDiskSpace, type Disk } from "./disk";

const DATABASE_PATH = "vault.db";
/** The last two spare each statement the emulated file system's locking and journal file. */
const CONNECTION_PRAGMAS =
	"PRAGMA secure_delete = ON; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY";

/** Real SQLite, compiled to WebAssembly. With a `disk`, each commit writes the whole file to it. */
export function createFakeDatabase(disk: Disk | undefined, conditions: Conditions): Database {
	const mutex = new Mutex();
	let connection: Connection | undefined;

	function withConnection<Result>(
		operation: (connection: Connection) => Promise<Result>,
	): Promise<Result> {
		return mutex.runExclusive(async () => {
			try {
				connection ??= await openConnection(disk);
				return await operation(connection);
			} catch (error) {
				throw error instanceof AppError ? error : new AppError("storageFailed", String(error));
			}
		});
	}

	return {
		queryRows: (sql, params = []) =>
			withConnection(async (connection) => readRows(connection, sql, params)),
		queryUncommittedRows: (statements, { sql, params = [] }) =>
			withConnection(async (connection) => {
				try {
					beginTransaction(connection, statements);
					return readRows(connection, sql, params);
				} finally {
					connection.run("ROLLBACK");
				}
			}),
		runTransaction: (statements) =>
			withConnection(async (connection) => {
				assertDiskSpace(conditions);
				commitStatements(connection, statements);
				if (conditions.isActive("volatileDatabase")) return;
				await disk?.writeFile(DATABASE_PATH, exportFile(connection));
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

async function openConnection(disk: Disk | undefined): Promise<Connection> {
	const sqlJs = await initSqlJs();
	return new sqlJs.Database(await disk?.readFile(DATABASE_PATH)).run(CONNECTION_PRAGMAS);
}

function exportFile(connection: Connection): Uint8Array {
	const bytes = connection.export();
	// `export` reopens the connection, which resets its pragmas.
	connection.run(CONNECTION_PRAGMAS);
	return bytes;
}

function readRows<Row>(connection: Connection, sql: string, params: SqlValue[]): Row[] {
	const statement = connection.prepare(sql, params);
	const rows: Row[] = [];
	while (statement.step()) rows.push(statement.getAsObject() as Row);
	statement.free();
	return rows;
}

function beginTransaction(connection: Connection, statements: SqlStatement[]): void {
	connection.run("BEGIN");
	for (const { sql, params } of statements) connection.run(sql, params);
}

function commitStatements(connection: Connection, statements: SqlStatement[]): void {
	try {
		beginTransaction(connection, statements);
		connection.run("COMMIT");
	} catch (error) {
		connection.run("ROLLBACK");
		throw error;
	}
}
