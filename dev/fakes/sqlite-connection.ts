import type { Database as SqlJsDatabase, Statement } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import type { SqlStatement } from "@/src/services/database";

/** The last two spare each statement the emulated file system's locking and journal file. */
const CONNECTION_PRAGMAS =
	"PRAGMA secure_delete = ON; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY";

/** Real SQLite, compiled to WebAssembly, on a file in memory. */
export class SqliteConnection {
	/** Preparing a statement takes longer than running it. */
	private readonly statementsBySql = new Map<string, Statement>();

	private constructor(private readonly database: SqlJsDatabase) {}

	static async openFile(bytes: Uint8Array | undefined): Promise<SqliteConnection> {
		const sqlJs = await initSqlJs();
		return new SqliteConnection(new sqlJs.Database(bytes).run(CONNECTION_PRAGMAS));
	}

	runStatement<Row>({ sql, params = [] }: SqlStatement): Row[] {
		const statement = this.statementsBySql.get(sql) ?? this.database.prepare(sql);
		this.statementsBySql.set(sql, statement);
		try {
			statement.bind(params);
			const rows: Row[] = [];
			while (statement.step()) rows.push(statement.getAsObject() as Row);
			return rows;
		} finally {
			statement.reset();
		}
	}

	queryUncommittedRows<Row>(statements: SqlStatement[], query: SqlStatement): Row[] {
		try {
			this.beginTransaction(statements);
			return this.runStatement(query);
		} finally {
			this.database.run("ROLLBACK");
		}
	}

	commitStatements(statements: SqlStatement[]): void {
		try {
			this.beginTransaction(statements);
			this.database.run("COMMIT");
		} catch (error) {
			this.database.run("ROLLBACK");
			throw error;
		}
	}

	exportFile(): Uint8Array {
		return this.database.export();
	}

	close(): void {
		this.database.close();
	}

	private beginTransaction(statements: SqlStatement[]): void {
		this.database.run("BEGIN");
		for (const statement of statements) this.runStatement(statement);
	}
}
