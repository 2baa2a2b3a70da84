import { JOB_HANDLERS } from "@/src/actions/job-handlers";
import { createProject } from "@/src/actions/projects";
import { enableSync, joinVault, pickVaultDirectory, syncVault } from "@/src/actions/sync";
import { changePassphrase } from "@/src/actions/vault";
import { VaultSession } from "@/src/session/vault-session";
import { serverDisk } from "../browser/server-disk";
import { createConditions } from "../fakes/conditions";
import { createMemoryDisk } from "../fakes/disk";
import type { FakeDevice } from "../fakes/fake-device";
import { createFakeServices } from "../fakes/fake-services";
import { SAMPLE_PASSPHRASE } from "../sample/sample-passphrase";

export const OTHER_PASSPHRASE = "lantern orchid gravel";

/** What another device can do to the sync directory, by its label in the preview's panel. */
export const SYNC_SCENARIOS: Record<string, (device: FakeDevice) => Promise<void>> = {
	"Empty sync folders": emptyDirectories,
	"Sync another vault": syncOtherVault,
	"Change passphrase elsewhere": changeSamplePassphrase,
};

function createOtherSession(device: FakeDevice): VaultSession {
	const otherDevice = { ...device, disk: createMemoryDisk(), conditions: createConditions() };
	return new VaultSession(createFakeServices(otherDevice), JOB_HANDLERS);
}

async function emptyDirectories(): Promise<void> {
	await Promise.all((await serverDisk.listPaths()).map(serverDisk.deleteFile));
}

async function syncOtherVault(device: FakeDevice): Promise<void> {
	const session = createOtherSession(device);
	const directory = await session.resources.services.syncDirectory.pickDirectory();
	if (!directory) return;
	const vault = await session.createVault(OTHER_PASSPHRASE);
	await createProject(vault, { name: "Estate of Marlowe", register: "legal", privileged: true });
	await enableSync(vault, directory, OTHER_PASSPHRASE);
	await syncVault(vault);
	await session.lockVault();
}

async function changeSamplePassphrase(device: FakeDevice): Promise<void> {
	const session = createOtherSession(device);
	const directory = await pickVaultDirectory(session.resources.services);
	if (!directory) return;
	const vault = await joinVault(session, directory, SAMPLE_PASSPHRASE);
	await changePassphrase(vault, SAMPLE_PASSPHRASE, OTHER_PASSPHRASE);
	await syncVault(vault);
	await session.lockVault();
}
