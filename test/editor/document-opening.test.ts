import { DocumentRegistry } from "@/src/editor/document-registry";
import { expireTimeSlices } from "../support/expire-time-slices";
import { createTestProject } from "../support/test-vault";

async function createSlicedRegistry() {
	const app = await createTestProject({ text: "Line\n".repeat(200) });
	const { services, store } = expireTimeSlices(app.vault);
	const registry = new DocumentRegistry(store, services);
	return { ...app, registry, startTimer: services.clock.startTimer };
}

test("opening a long document can pause repeatedly", async () => {
	const { registry, documentId, startTimer } = await createSlicedRegistry();

	await registry.openDocument(documentId);

	expect(startTimer.mock.calls.length).toBeGreaterThanOrEqual(20);
});

test("opening a document in the background waits for no timer", async () => {
	const { registry, documentId, device, startTimer } = await createSlicedRegistry();
	device.isAppActive.setValue(false);

	await registry.openDocument(documentId);

	expect(startTimer).not.toHaveBeenCalled();
});

test("a lock during a pause leaves the document closed", async () => {
	const { registry, documentId, session, startTimer } = await createSlicedRegistry();
	startTimer.mockImplementationOnce((resumeTask) => void session.lockVault().then(resumeTask));

	await expect(registry.openDocument(documentId)).rejects.toMatchObject({ code: "vaultLocked" });
});
