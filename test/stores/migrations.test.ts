import { readFormatVersion, runMigrations } from "@/src/stores/migrations";
import { crashAtEachWrite } from "../support/crash-simulation";
import { createTestVault, launchApp } from "../support/test-vault";

const MIGRATIONS = [
	async () => [{ sql: "CREATE TABLE applied AS SELECT 2 AS version" }],
	async () => [{ sql: "INSERT INTO applied VALUES (3)" }],
];

test("each migration is applied once and in order, wherever a crash interrupts", async () => {
	const { device, services, vault } = await createTestVault();
	const migrateVault = ({ database }) => runMigrations(database, vault.cipher, MIGRATIONS);
	const disks = await crashAtEachWrite(device.disk, () => migrateVault(services));

	const states = [];
	for (const disk of disks) {
		const app = await launchApp({ ...device, disk });
		await migrateVault(app.services);
		states.push(await app.services.database.queryRows("SELECT version FROM applied"));
	}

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
