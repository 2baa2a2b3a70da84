import { JOB_HANDLERS } from "@/src/actions/job-handlers";
import { createProject } from "@/src/actions/projects";
import { createBodyFromText, getPlainText } from "@/src/documents/body";
import { loadDocumentBody } from "@/src/editor/document-storage";
import { VaultSession } from "@/src/session/vault-session";
import { createTestDevice, createTestServices, PASSPHRASE } from "./test-device";

/** Starts the app on `device`. Any earlier launch is abandoned without locking, as in a crash. */
export async function launchApp(device, jobHandlers = JOB_HANDLERS) {
	device.clock.clearTimers();
	const services = createTestServices(device);
	const session = new VaultSession(services, jobHandlers);
	await session.startSession();
	return { device, services, session };
}

export async function createTestVault({
	device = createTestDevice(),
	jobHandlers = JOB_HANDLERS,
} = {}) {
	const app = await launchApp(device, jobHandlers);
	return { ...app, vault: await app.session.createVault(PASSPHRASE) };
}

export async function restartAndUnlock(device, jobHandlers = JOB_HANDLERS) {
	const app = await launchApp(device, jobHandlers);
	return { ...app, vault: await app.session.unlockWithPassphrase(PASSPHRASE) };
}

/** Adds a project whose document has one paragraph for each line of `text`. */
export async function addTestProject(
	vault,
	{ text = "", body = createBodyFromText(text), ...fields } = {},
) {
	const project = await createProject(vault, {
		name: "Case A",
		register: "legal",
		privileged: false,
		...fields,
	});
	const documentId = project.lastEditedDocumentId;
	const controller = await vault.documents.openDocument(documentId);
	await controller.applyChange((transform) => {
		if (!transform.doc.eq(body)) transform.replaceWith(0, transform.doc.content.size, body.content);
	});
	return { projectId: project.id, documentId, controller };
}

/** Creates a vault with one project. `options` are those of `addTestProject`. */
export async function createTestProject(options = {}) {
	const app = await createTestVault();
	return { ...app, ...(await addTestProject(app.vault, options)) };
}

export async function loadDocumentText(vault, documentId) {
	return getPlainText(await loadDocumentBody(vault.store, documentId));
}
