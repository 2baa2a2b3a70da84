import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { createConditions } from "@/dev/fakes/conditions";
import { createFakeDatabase } from "@/dev/fakes/database";
import { createMemoryDisk, type Disk } from "@/dev/fakes/disk";
import { SAMPLE_SEARCH_SERVICE_URL } from "@/dev/fakes/http-search-service";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { createMemoryServices } from "@/dev/fakes/memory-services";
import { LEGAL_PROJECT } from "@/dev/sample/legal-project";
import { addSampleClip } from "@/dev/sample/sample-clips";
import { addSampleKnowledge } from "@/dev/sample/sample-knowledge";
import { addSampleProject } from "@/dev/sample/sample-project";
import { addSampleSources } from "@/dev/sample/sample-sources";
import { captureNote } from "@/src/actions/capture";
import { JOB_HANDLERS } from "@/src/actions/job-handlers";
import { enableSync, syncNow } from "@/src/actions/sync";
import { saveSearchService } from "@/src/actions/web-search-service";
import { encodeArchive } from "@/src/documents/formats/archive";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { VaultSession } from "@/src/session/vault-session";
import { deleteRecord } from "@/src/stores/changes";
import { VAULT_FORMAT_VERSION } from "@/src/stores/migrations";
import { dumpVault, FIXTURE_PASSPHRASE } from "./format-fixtures";

const PATH_PREFIX = `test/fixtures/version-${VAULT_FORMAT_VERSION}`;

/** Writes a vault, its sync directory and an archive in the current formats, and their plaintext. */
async function writeFixtures(): Promise<void> {
	const clock = new ManualClock(Date.UTC(2027, 0, 1));
	const disk = createMemoryDisk();
	const syncDisk = createMemoryDisk();
	const services = {
		...createMemoryServices({ clock, disk, syncProvider: { disk: syncDisk } }),
		database: createFakeDatabase(disk, createConditions()),
	};
	const session = new VaultSession(services, JOB_HANDLERS);
	const vault = await session.createVault(FIXTURE_PASSPHRASE);
	const project = await addSampleProject(vault, clock, LEGAL_PROJECT);
	await saveSearchService(vault, SAMPLE_SEARCH_SERVICE_URL);
	await addSampleKnowledge(vault, clock);
	await addSampleSources(vault, project.id);
	await addSampleClip(vault, project.id);
	const deletedNoteId = await captureNote(vault, project.id, "This leaves a tombstone.");
	await vault.store.commitChanges([deleteRecord(deletedNoteId)]);
	await enableSync(vault, { id: "sync", name: "Carrel" }, FIXTURE_PASSPHRASE);
	await syncNow(vault);

	const body = await loadDocumentBody(vault.store, project.lastEditedDocumentId);
	const archive = { kind: "document", title: "Brief", privileged: true, body } as const;
	const expected = { archive, vault: await dumpVault(vault) };
	await session.lockVault();

	await createFile(`${PATH_PREFIX}.expected.json`, JSON.stringify(expected));
	await createFile(
		`${PATH_PREFIX}.carrel`,
		await encodeArchive(services.cryptography, archive, FIXTURE_PASSPHRASE),
	);
	await copyFiles(disk, `${PATH_PREFIX}.vault/`);
	await copyFiles(syncDisk, `${PATH_PREFIX}.`);
}

async function copyFiles(disk: Disk, pathPrefix: string): Promise<void> {
	for (const path of await disk.listPaths()) {
		const bytes = await disk.readFile(path);
		if (bytes) await createFile(pathPrefix + path, bytes);
	}
}

/** Rejects if `path` exists, because the fixture of a released format must never change. */
async function createFile(path: string, data: Uint8Array | string): Promise<void> {
	await mkdir(dirname(path), { recursive: true });
	await writeFile(path, data, { flag: "wx" });
}

void writeFixtures();
