import { JOB_HANDLERS } from "@/src/actions/job-handlers";
import { saveSearchService } from "@/src/actions/web-search-service";
import { VaultSession } from "@/src/session/vault-session";
import { enableBiometricUnlock } from "@/src/vault/biometric-key";
import { createConditions } from "../fakes/conditions";
import { createMemoryDisk, readAllFiles } from "../fakes/disk";
import type { FakeDevice } from "../fakes/fake-device";
import { createFakeServices } from "../fakes/fake-services";
import { SAMPLE_SEARCH_SERVICE_URL } from "../fakes/http-search-service";
import { ManualClock } from "../fakes/manual-clock";
import { CLINICAL_PROJECT } from "./clinical-project";
import { FICTION_PROJECT } from "./fiction-project";
import { JOURNALISM_PROJECT } from "./journalism-project";
import { LEGAL_PROJECT } from "./legal-project";
import { addSampleClip } from "./sample-clips";
import { addSampleKnowledge } from "./sample-knowledge";
import { SAMPLE_PASSPHRASE } from "./sample-passphrase";
import { addSampleProject } from "./sample-project";
import { addSampleRecording } from "./sample-recording";
import { addSampleSources } from "./sample-sources";

/** Builds the sample vault in memory with the app's own actions, then copies it to the device. */
export async function createSampleVault(device: FakeDevice): Promise<void> {
	const disk = createMemoryDisk();
	const clock = new ManualClock(device.clock.getTime());
	const services = createFakeServices({
		...device,
		clock,
		disk,
		conditions: createConditions(),
		waitForToken: async () => undefined,
	});
	const session = new VaultSession(services, JOB_HANDLERS);
	const vault = await session.createVault(SAMPLE_PASSPHRASE);
	await enableBiometricUnlock(services, vault.cipher.getDataKey());

	await addSampleProject(vault, clock, FICTION_PROJECT);
	await addSampleProject(vault, clock, JOURNALISM_PROJECT);
	await addSampleProject(vault, clock, CLINICAL_PROJECT);
	const legalProject = await addSampleProject(vault, clock, LEGAL_PROJECT);
	await saveSearchService(vault, SAMPLE_SEARCH_SERVICE_URL);
	await addSampleKnowledge(vault, clock);
	await addSampleRecording(vault, legalProject.id);
	await addSampleSources(vault, legalProject.id);
	await addSampleClip(vault, legalProject.id);

	await session.lockVault();
	for (const { path, bytes } of await readAllFiles(disk)) await device.disk.writeFile(path, bytes);
}
