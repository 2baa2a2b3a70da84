import type { Database } from "@/src/services/database";
import { createHeaderStatement, type VaultHeader } from "@/src/vault/vault-header";
import { createFormatVersionStatement, VAULT_FORMAT_VERSION } from "./migrations";

const SCHEMA_SQL = [
	"CREATE TABLE vault_header (id INTEGER PRIMARY KEY, json TEXT NOT NULL)",
	`CREATE TABLE lockout (
		id INTEGER PRIMARY KEY,
		failed_attempt_count INTEGER NOT NULL,
		end_time INTEGER NOT NULL
	)`,
	`CREATE TABLE records (
		sort_order INTEGER PRIMARY KEY,
		id TEXT NOT NULL UNIQUE,
		table_name TEXT NOT NULL,
		parent_id TEXT NOT NULL,
		ciphertext BLOB NOT NULL
	)`,
	"CREATE INDEX records_by_parent ON records (parent_id, table_name)",
	"CREATE INDEX records_by_table ON records (table_name)",
	"CREATE TABLE contents (id TEXT PRIMARY KEY, ciphertext BLOB NOT NULL)",
	"CREATE TABLE tombstones (id TEXT PRIMARY KEY, table_name TEXT NOT NULL, ciphertext BLOB NOT NULL)",
];

/** Fails and changes nothing if the database already holds a vault. */
export function createVaultTables(database: Database, header: VaultHeader): Promise<void> {
	return database.runTransaction([
		...SCHEMA_SQL.map((sql) => ({ sql })),
		createHeaderStatement(header),
		createFormatVersionStatement(VAULT_FORMAT_VERSION),
	]);
}
