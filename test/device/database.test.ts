import { createDatabase } from "@/src/device/database";
import { nativeSqlite } from "./native/sqlite-module";

const SELECT_IDS = "SELECT id FROM records";

function createInsert(id, data = Uint8Array.of(0, 255)) {
	return { sql: "INSERT INTO records VALUES (?, ?)", params: [id, data] };
}

async function createTestDatabase() {
	const database = createDatabase();
	await database.runTransaction([{ sql: "CREATE TABLE records (id TEXT PRIMARY KEY, data BLOB)" }]);
	return database;
}

test("a blob is read back as the bytes that were written", async () => {
	const database = await createTestDatabase();

	await database.runTransaction([createInsert("a")]);

	expect(await database.queryRows("SELECT data FROM records WHERE id = ?", ["a"])).toEqual([
		{ data: Uint8Array.of(0, 255) },
	]);
});

test.each([
	["journal_mode", "wal"],
	["synchronous", 2],
	["secure_delete", 1],
])("the connection has %s = %s", async (pragma, expectedValue) => {
	expect(await createDatabase().queryRows(`PRAGMA ${pragma}`)).toEqual([
		{ [pragma]: expectedValue },
	]);
});

test("a failed transaction has no effect", async () => {
	const database = await createTestDatabase();

	await expect(
		database.runTransaction([createInsert("a"), createInsert("a")]),
	).rejects.toMatchObject({ code: "storageFailed" });

	expect(await database.queryRows(SELECT_IDS)).toEqual([]);
});

test("queryUncommittedRows reads the effect of its statements", async () => {
	const database = await createTestDatabase();

	const rows = await database.queryUncommittedRows([createInsert("a")], { sql: SELECT_IDS });

	expect(rows).toEqual([{ id: "a" }]);
});

test("queryUncommittedRows stores nothing", async () => {
	const database = await createTestDatabase();

	await database.queryUncommittedRows([createInsert("a")], { sql: SELECT_IDS });

	expect(await database.queryRows(SELECT_IDS)).toEqual([]);
});

test("queryUncommittedRows keeps its pages in memory", async () => {
	const rows = await createDatabase().queryUncommittedRows([], { sql: "PRAGMA cache_spill" });

	expect(rows).toEqual([{ cache_spill: 0 }]);
});

test("concurrent calls run in order", async () => {
	const database = await createTestDatabase();

	const [, rows] = await Promise.all([
		database.runTransaction([createInsert("a"), createInsert("b")]),
		database.queryRows(SELECT_IDS),
		database.runTransaction([createInsert("c")]),
	]);

	expect(rows).toEqual([{ id: "a" }, { id: "b" }]);
});

test("a full disk rejects with storageFull", async () => {
	const database = await createTestDatabase();
	await database.queryRows("PRAGMA max_page_count = 8");

	await expect(
		database.runTransaction([createInsert("a", new Uint8Array(100_000))]),
	).rejects.toMatchObject({ code: "storageFull" });
});

test("a connection that failed to open is opened by the next call", async () => {
	const database = createDatabase();
	nativeSqlite.ensureDatabasePathExistsAsync.mockRejectedValueOnce(new Error("I/O error"));
	await expect(database.queryRows("SELECT 1")).rejects.toMatchObject({ code: "storageFailed" });

	expect(await database.queryRows("SELECT 1 AS value")).toEqual([{ value: 1 }]);
});

test("purgeDeletedPages empties the write-ahead log", async () => {
	const database = await createTestDatabase();

	await database.purgeDeletedPages();

	expect(await database.queryRows("PRAGMA wal_checkpoint")).toMatchObject([{ log: 0 }]);
});

test("deleteDatabase deletes the file", async () => {
	const database = await createTestDatabase();

	await database.deleteDatabase();

	expect(nativeSqlite.deleteDatabaseAsync).toHaveBeenCalledWith("/mock/document/SQLite/carrel.db");
});

test("the call after deleteDatabase opens an empty database", async () => {
	const database = await createTestDatabase();

	await database.deleteDatabase();

	expect(await database.queryRows("SELECT name FROM sqlite_master")).toEqual([]);
});
