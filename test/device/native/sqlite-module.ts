import initSqlJs, { type SqlValue } from "sql.js";

class NativeStatement {
	statement;

	async runAsync(_database, primitiveParams, blobParams) {
		this.statement.bind(Object.values<SqlValue>({ ...primitiveParams, ...blobParams }));
		return { firstRowValues: this.statement.step() ? this.statement.get() : [] };
	}

	async getAllAsync() {
		const rows: SqlValue[][] = [];
		while (this.statement.step()) rows.push(this.statement.get());
		return rows;
	}

	async getColumnNamesAsync() {
		return this.statement.getColumnNames();
	}

	async finalizeAsync() {
		this.statement.free();
	}
}

/** Each connection has a new, empty database. */
class NativeDatabase {
	database;

	async initAsync() {
		this.database = new (await initSqlJs()).Database();
	}

	async closeAsync() {
		this.database.close();
	}

	async execAsync(sql) {
		this.database.exec(sql);
	}

	async prepareAsync(nativeStatement, sql) {
		nativeStatement.statement = this.database.prepare(sql);
	}

	/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
	async isInTransactionAsync() {
		try {
			this.database.exec("BEGIN; ROLLBACK");
			return false;
		} catch {
			return true;
		}
	}
}

export const nativeSqlite = {
	defaultDatabaseDirectory: "/mock/document/SQLite",
	deleteDatabaseAsync: jest.fn(),
	ensureDatabasePathExistsAsync: jest.fn(),
	NativeDatabase,
	NativeStatement,
};
