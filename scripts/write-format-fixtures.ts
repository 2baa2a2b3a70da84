import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { createConditions } from "@/dev/fakes/conditions";
import { createFakeDatabase } from "@/dev/fakes/database";
import { createMemoryDisk, type Disk, readAllFiles } from "@/dev/fakes/disk";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { createMemoryServices } from "@/dev/fakes/memory-services";
import { BackupFlow } from "@/src/actions/backup-flow";
import { JOB_HANDLERS } from "@/src/actions/job-handlers";
import { enableSync, joinVault, syncVault } from "@/src/actions/sync";
import { encodeArchive } from "@/src/documents/formats/archive";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { concatBytes } from "@/src/services/bytes";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { VaultSession } from "@/src/session/vault-session";
import { VAULT_FORMAT_VERSION } from "@/src/stores/migrations";
import { addDeviceRecords } from "./fixture-vault/device-records";
import { addConflict, addSyncedRecords } from "./fixture-vault/synced-records";
import { dumpDeviceRecords, dumpVault, FIXTURE_PASSPHRASE } from "./format-fixtures";

const PATH_PREFIX = `test/fixtures/version-${VAULT_FORMAT_VERSION}`;
const SYNC_DIRECTORY = { id: "sync", name: "Carrel" };

const clock = new ManualClock(Date.UTC(2027, 0, 1));
const disk = createMemoryDisk();
const syncProvider = { disk: createMemoryDisk() };
const services = {
	...createMemoryServices({ clock, disk, syncProvider }),
	database: createFakeDatabase(disk, createConditions()),
};

/** Writes a vault, its sync directory, its backup and an archive, and their plaintext. */
async function writeFixtures(): Promise<void> {
	const session = new VaultSession(services, JOB_HANDLERS);
	const vault = await session.createVault(FIXTURE_PASSPHRASE);
	const project = await addSyncedRecords(vault, clock);
	await enableSync(vault, SYNC_DIRECTORY, FIXTURE_PASSPHRASE);
	await syncVault(vault);
	await addConflict([vault, await joinOnSecondDevice()], project.lastEditedDocumentId);
	await vault.documents.flushDocuments();
	await syncVault(vault);

	const body = await loadDocumentBody(vault.store, project.lastEditedDocumentId);
	const archive = { kind: "document", title: "Brief", privileged: true, body } as const;
	const vaultDump = await dumpVault(vault);
	const backupBytes = await createBackup(session, vault);
	await addDeviceRecords(vault, project);
	await session.lockVault();
	const expected = { archive, vault: vaultDump, deviceRecords: await readDeviceRecords() };

	await createFile(`${PATH_PREFIX}.expected.json`, JSON.stringify(expected));
	await createFile(
		`${PATH_PREFIX}.carrel`,
		await encodeArchive(services.cryptography, archive, FIXTURE_PASSPHRASE),
	);
	await createFile(`${PATH_PREFIX}.carrelbackup`, backupBytes);
	await copyFiles(disk, `${PATH_PREFIX}.vault/`);
	await copyFiles(syncProvider.disk, `${PATH_PREFIX}.`);
}

async function joinOnSecondDevice(): Promise<UnlockedVault> {
	const session = new VaultSession(createMemoryServices({ clock, syncProvider }), []);
	const vault = await joinVault(session, SYNC_DIRECTORY, FIXTURE_PASSPHRASE);
	await syncVault(vault);
	return vault;
}

/** Unlocks without job handlers, so that the unfinished job does not resume. */
async function readDeviceRecords(): ReturnType<typeof dumpDeviceRecords> {
	const session = new VaultSession(services, []);
	await session.startSession();
	const records = await dumpDeviceRecords(await session.unlockWithPassphrase(FIXTURE_PASSPHRASE));
	await session.lockVault();
	return records;
}

async function createBackup(session: VaultSession, vault: UnlockedVault): Promise<Uint8Array> {
	const chunks: Uint8Array[] = [];
	let completion = Promise.resolve();
	services.shareSheet.shareStream = ({ writeContent }) => {
		completion = writeContent(async (bytes) => void chunks.push(bytes));
		return completion;
	};
	await new BackupFlow(session).startBackup(vault, FIXTURE_PASSPHRASE);
	await completion;
	return concatBytes(chunks);
}

async function copyFiles(sourceDisk: Disk, pathPrefix: string): Promise<void> {
	for (const { path, bytes } of await readAllFiles(sourceDisk))
		await createFile(pathPrefix + path, bytes);
}

/** Rejects if `path` exists, because the fixture of a released format must never change. */
async function createFile(path: string, data: Uint8Array | string): Promise<void> {
	await mkdir(dirname(path), { recursive: true });
	await writeFile(path, data, { flag: "wx" });
}

void writeFixtures();
