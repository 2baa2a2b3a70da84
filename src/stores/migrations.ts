import { AppError } from "@/src/services/app-error";
import type { Database, SqlStatement } from "@/src/services/database";
import type { RecordCipher } from "./record-cipher";

/** Returns the statements that upgrade a vault by one format version. It must not write. */
type Migration = (database: Database, cipher: RecordCipher) => Promise<SqlStatement[]>;

/** The migration at index `n` upgrades format `n + 1`. Never change a released migration. */
const MIGRATIONS: readonly Migration[] = [];

export const VAULT_FORMAT_VERSION = MIGRATIONS.length + 1;

/** Returns 0 if the database holds no vault. Rejects with `vaultFormatTooNew`. */
export async function readFormatVersion(
	database: Database,
	maxVersion = VAULT_FORMAT_VERSION,
): Promise<number> {
	const [row] = await database.queryRows<{ user_version: number }>("PRAGMA user_version");
	const formatVersion = row?.user_version ?? 0;
	if (formatVersion > maxVersion) {
		throw new AppError(
			"vaultFormatTooNew",
			`formatVersion must be at most ${maxVersion}, received ${formatVersion}`,
		);
	}
	return formatVersion;
}

export function createFormatVersionStatement(formatVersion: number): SqlStatement {
	return { sql: `PRAGMA user_version = ${formatVersion}` };
}

/** Runs each outstanding migration in its own transaction, so an interrupted upgrade resumes. */
export async function runMigrations(
	database: Database,
	cipher: RecordCipher,
	migrations = MIGRATIONS,
): Promise<void> {
	let formatVersion = await readFormatVersion(database, migrations.length + 1);
	for (const createStatements of migrations.slice(formatVersion - 1)) {
		const statements = await createStatements(database, cipher);
		formatVersion += 1;
		await database.runTransaction([...statements, createFormatVersionStatement(formatVersion)]);
	}
}
