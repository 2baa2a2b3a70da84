import type { Database, SqlStatement } from "@/src/services/database";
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
		id TEXT PRIMARY KEY,
		table_name TEXT NOT NULL,
		parent_id TEXT NOT NULL,
		sort_order INTEGER NOT NULL,
		revision_id TEXT NOT NULL,
		ciphertext BLOB NOT NULL
	)`,
	"CREATE INDEX records_by_parent ON records (parent_id, table_name, sort_order)",
	"CREATE INDEX records_by_table ON records (table_name, sort_order)",
	"CREATE INDEX records_by_revision ON records (revision_id)",
	"CREATE TABLE contents (id TEXT PRIMARY KEY, ciphertext BLOB NOT NULL)",
	`CREATE TABLE tombstones (
		id TEXT PRIMARY KEY,
		table_name TEXT NOT NULL,
		root_id TEXT NOT NULL,
		revision_id TEXT NOT NULL,
		ciphertext BLOB NOT NULL
	)`,
	"CREATE TABLE sync_config (id INTEGER PRIMARY KEY, ciphertext BLOB NOT NULL)",
	"CREATE TABLE sync_files (path TEXT PRIMARY KEY, byte_count INTEGER NOT NULL, key_id TEXT)",
	`CREATE TABLE sync_entries (
		path TEXT NOT NULL,
		record_id TEXT NOT NULL,
		revision_id TEXT NOT NULL,
		type TEXT NOT NULL,
		length INTEGER NOT NULL
	)`,
	"CREATE INDEX sync_entries_by_path ON sync_entries (path)",
	"CREATE INDEX sync_entries_by_revision ON sync_entries (revision_id)",
	`CREATE TABLE sync_inbox (
		revision_id TEXT PRIMARY KEY,
		record_id TEXT NOT NULL,
		type TEXT NOT NULL,
		sort_order INTEGER,
		ciphertext BLOB NOT NULL
	)`,
];

/** Fails and changes nothing if the database already holds a vault. */
export function createVaultTables(
	database: Database,
	header: VaultHeader,
	rowStatements: SqlStatement[],
): Promise<void> {
	return database.runTransaction([
		...SCHEMA_SQL.map((sql) => ({ sql })),
		createHeaderStatement(header),
		...rowStatements,
		createFormatVersionStatement(VAULT_FORMAT_VERSION),
	]);
}
