import { readdirSync, readFileSync } from "node:fs";
import { join, relative } from "node:path";
import { createMemoryDisk } from "@/dev/fakes/disk";
import { createFakeServices } from "@/dev/fakes/fake-services";
import { dumpVault, FIXTURE_PASSPHRASE } from "@/scripts/format-fixtures";
import { joinVault } from "@/src/actions/sync";
import { decodeArchive } from "@/src/documents/formats/archive";
import { VaultSession } from "@/src/session/vault-session";
import { VAULT_FORMAT_VERSION } from "@/src/stores/migrations";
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

/** Unlike `launchApp`, it derives keys with the full iteration count. */
async function launchSession(deviceOverrides) {
	const session = new VaultSession(createFakeServices(createTestDevice(deviceOverrides)), []);
	await session.startSession();
	return session;
}

describe.each(FORMAT_VERSIONS)("format version %d", (version) => {
	const pathPrefix = `test/fixtures/version-${version}`;
	const expected = JSON.parse(readFileSync(`${pathPrefix}.expected.json`, "utf8"));

	test("the vault opens with every record, content and blob", async () => {
		const session = await launchSession({ disk: await loadDisk(`${pathPrefix}.vault`) });

		const vault = await session.unlockWithPassphrase(FIXTURE_PASSPHRASE);

		expect(await dumpVault(vault)).toMatchObject(expected.vault);
	});

	test("the sync directory gives a joining device every record, content and blob", async () => {
		const disk = await loadDisk(`${pathPrefix}.sync`, "sync");
		const session = await launchSession({ syncProvider: { disk } });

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
