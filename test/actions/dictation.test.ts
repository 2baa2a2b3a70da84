import { loadRecognitionOptions, saveDictationDraft } from "@/src/actions/dictation";
import { createEntity } from "@/src/actions/entities";
import { buildEntity } from "../entities/entity-fixture";
import { addTestProject, createTestProject, restartAndUnlock } from "../support/test-vault";

test("the hints are the names and aliases of one project", async () => {
	const { vault, projectId } = await createTestProject();
	const otherProject = await addTestProject(vault);
	await createEntity(vault, projectId, buildEntity("Harlow Mills", { aliases: ["HM Group"] }));
	await createEntity(vault, otherProject.projectId, buildEntity("Dana Okafor"));

	const { hints } = await loadRecognitionOptions(vault, projectId);

	expect(hints).toEqual(["Harlow Mills", "HM Group"]);
});

test("the newest draft survives the end of the process", async () => {
	const { vault, device, documentId } = await createTestProject();
	const draftKey = { ownerId: documentId, formName: "dictation" };
	await saveDictationDraft(vault, draftKey, { text: "One." });
	await saveDictationDraft(vault, draftKey, { text: "One. Two." });

	const app = await restartAndUnlock(device);

	expect(await app.vault.formDrafts.takeDraft(draftKey)).toEqual({ text: "One. Two." });
});
