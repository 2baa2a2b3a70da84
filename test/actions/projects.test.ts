import { createTestProject, loadDocumentText, restartAndUnlock } from "../support/test-vault";

test("a new project has a blank document after a restart", async () => {
	const { device, documentId } = await createTestProject();

	const { vault } = await restartAndUnlock(device);

	expect(await loadDocumentText(vault, documentId)).toBe("");
});
