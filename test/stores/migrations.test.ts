import { readFormatVersion, runMigrations } from "@/src/stores/migrations";
import { crashAtEachTransaction } from "../support/crash-simulation";
import { createTestVault, launchApp } from "../support/test-vault";

const MIGRATIONS = [
	async () => [{ sql: "CREATE TABLE applied AS SELECT 2 AS version" }],
	async () => [{ sql: "INSERT INTO applied VALUES (3)" }],
];

test("each migration is applied once and in order, wherever a crash interrupts", async () => {
	const states = await crashAtEachTransaction({
		createApp: createTestVault,
		runAction: ({ services, vault }) => runMigrations(services.database, vault.cipher, MIGRATIONS),
		restartApp: launchApp,
		readState: async ({ services }, { vault }) => {
			await runMigrations(services.database, vault.cipher, MIGRATIONS);
			return services.database.queryRows("SELECT version FROM applied");
		},
	});

	expect(states).toEqual(Array(3).fill([{ version: 2 }, { version: 3 }]));
});

test("a failed migration keeps the previous format version", async () => {
	const { services, vault } = await createTestVault();
	const migrations = [MIGRATIONS[0], async () => [{ sql: "invalid SQL" }]];

	await expect(runMigrations(services.database, vault.cipher, migrations)).rejects.toMatchObject({
		code: "storageFailed",
	});

	expect(await readFormatVersion(services.database, 3)).toBe(2);
});
