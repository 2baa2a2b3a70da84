import { createMemoryServices } from "@/dev/fakes/memory-services";
import { synchronousCryptography } from "@/dev/fakes/synchronous-cryptography";
import { VaultSession } from "@/src/session/vault-session";
import { createBoldText, createFootnote, createParagraphBody } from "../support/body-nodes";
import { PASSPHRASE } from "../support/test-device";
import { addTestProject } from "../support/test-vault";
import { addVersion, generateText } from "../support/version-fixtures";

export const BODY = createParagraphBody("Plain ", createBoldText("bold"), createFootnote("Note"));

/** Creates a project with a delta Version and a snapshot of `BODY`. */
export async function createFuzzProject() {
	const services = createMemoryServices({ cryptography: synchronousCryptography });
	const vault = await new VaultSession(services, []).createVault(PASSPHRASE);
	const project = { vault, ...(await addTestProject(vault)) };
	const text = generateText(300);
	await addVersion(project, text);
	const deltaId = await addVersion(project, `${text}\nAdded`);
	const snapshotId = await addVersion(project, BODY, { kind: "snapshot" });
	return { ...project, deltaId, snapshotId };
}
