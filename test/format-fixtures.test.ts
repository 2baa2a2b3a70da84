import { readdirSync, readFileSync } from "node:fs";
import { join, relative } from "node:path";
import { createMemoryDisk } from "@/dev/fakes/disk";
import { createFakeServices } from "@/dev/fakes/fake-services";
import {
	CHECKPOINTED_TEXT,
	dumpDeviceRecords,
	dumpVault,
	FIXTURE_PASSPHRASE,
} from "@/scripts/format-fixtures";
import { JOB_HANDLERS } from "@/src/actions/job-handlers";
import { joinVault } from "@/src/actions/sync";
import { decodeArchive } from "@/src/documents/formats/archive";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { VaultSession } from "@/src/session/vault-session";
import { VAULT_FORMAT_VERSION } from "@/src/stores/migrations";
import { TABLE_NAMES } from "@/src/stores/tables";
import { runRestore } from "./support/test-backup";
import { createTestDevice } from "./support/test-device";

const FORMAT_VERSIONS = Array.from({ length: VAULT_FORMAT_VERSION }, (_, index) => index + 1);

async function loadDisk(directory, diskDirectory = "") {
	const disk = createMemoryDisk();
	for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
		if (!entry.isFile()) continue;
		const path = join(entry.parentPath, entry.name);
		const diskPath = join(diskDirectory, relative(directory, path));
		await disk.writeFile(diskPath, new Uint8Array(readFileSync(path)));
	}
	return disk;
}

function readExpectedValues(version) {
	return JSON.parse(readFileSync(`test/fixtures/version-${version}.expected.json`, "utf8"));
}

/** Unlike `launchApp`, it derives keys with the full iteration count. */
async function launchSession(device, jobHandlers = []) {
	const session = new VaultSession(createFakeServices(device), jobHandlers);
	await session.startSession();
	return session;
}

describe.each(FORMAT_VERSIONS)("format version %d", (version) => {
	const pathPrefix = `test/fixtures/version-${version}`;
	const expected = readExpectedValues(version);

	async function unlockVault(jobHandlers = []) {
		const device = createTestDevice({ disk: await loadDisk(`${pathPrefix}.vault`) });
		return (await launchSession(device, jobHandlers)).unlockWithPassphrase(FIXTURE_PASSPHRASE);
	}

	test("the vault opens with every record, content and blob", async () => {
		const vault = await unlockVault();

		expect(await dumpVault(vault)).toMatchObject(expected.vault);
		expect(await dumpDeviceRecords(vault)).toMatchObject(expected.deviceRecords);
	});

	test("the vault's unfinished job resumes from its checkpoint log", async () => {
		const job = Object.values(expected.deviceRecords).find(({ table }) => table === "jobs");
		const vault = await unlockVault(JOB_HANDLERS);

		await vault.jobs.waitUntilIdle();

		const { segments } = await vault.store.loadContent("sources", job.record.targetId);
		expect(segments[0].text).toBe(CHECKPOINTED_TEXT);
	});

	test("the backup restores every record, content and blob", async () => {
		const device = createTestDevice();
		const session = await launchSession(device);

		await runRestore(
			{ device, session },
			new Uint8Array(readFileSync(`${pathPrefix}.carrelbackup`)),
		);

		expect(await dumpVault(session.state.getValue().vault)).toMatchObject(expected.vault);
	});

	test("the sync directory gives a joining device every record, content and blob", async () => {
		const disk = await loadDisk(`${pathPrefix}.sync`, "sync");
		const session = await launchSession(createTestDevice({ syncProvider: { disk } }));

		const vault = await joinVault(session, { id: "sync", name: "Carrel" }, FIXTURE_PASSPHRASE);
		await vault.sync.runSync();

		expect(await dumpVault(vault)).toMatchObject(expected.vault);
	});

	test("the archive opens with its title, flag and body", async () => {
		const { cryptography } = createFakeServices(createTestDevice());
		const bytes = new Uint8Array(readFileSync(`${pathPrefix}.carrel`));

		const content = await decodeArchive(cryptography, bytes, FIXTURE_PASSPHRASE);

		expect({ ...content, body: content.body.toJSON() }).toMatchObject(expected.archive);
	});
});

describe("the newest fixture", () => {
	const { vault, deviceRecords } = readExpectedValues(VAULT_FORMAT_VERSION);
	const entries = Object.values({ ...vault.entries, ...deviceRecords });

	test("has a record in every table", () => {
		expect(new Set(entries.map(({ table }) => table))).toEqual(new Set(TABLE_NAMES));
	});

	test("has every node and mark in a body", () => {
		const json = JSON.stringify(entries.filter(({ table }) => table === "documents"));
		const typeNames = Object.keys({ ...bodySchema.nodes, ...bodySchema.marks });

		expect(typeNames.filter((name) => !json.includes(`"type":"${name}"`))).toEqual([]);
	});
});
