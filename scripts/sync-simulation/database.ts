import type { Statement } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import type { Database, SqlStatement, SqlValue } from "@/src/services/database";

/** SQLite in memory. It keeps its prepared statements, because preparing them dominates a seed's time. */
export function createSimulationDatabase(): Database {
	const connection = initSqlJs().then((sqlJs) => new sqlJs.Database());
	const statements = new Map<string, Statement>();

	async function getExecutor(): Promise<<Row>(sql: string, params?: SqlValue[]) => Row[]> {
		const database = await connection;
		return <Row>(sql: string, params: SqlValue[] = []) => {
			const statement = statements.get(sql) ?? database.prepare(sql);
			statements.set(sql, statement);
			statement.bind(params);
			const rows: Row[] = [];
			while (statement.step()) rows.push(statement.getAsObject() as Row);
			return rows;
		};
	}

	return {
		queryRows: async (sql, params) => (await getExecutor())(sql, params),
		async queryUncommittedRows<Row>(transaction: SqlStatement[], query: SqlStatement) {
			const executeSql = await getExecutor();
			executeSql("BEGIN");
			for (const { sql, params } of transaction) executeSql(sql, params);
			const rows = executeSql<Row>(query.sql, query.params);
			executeSql("ROLLBACK");
			return rows;
		},
		async runTransaction(transaction) {
			const executeSql = await getExecutor();
			executeSql("BEGIN");
			// A statement that throws fails the seed, so nothing is rolled back.
			for (const { sql, params } of transaction) executeSql(sql, params);
			executeSql("COMMIT");
		},
		// There is no write-ahead log.
		purgeDeletedPages: async () => undefined,
		deleteDatabase: async () => (await connection).close(),
	};
}
