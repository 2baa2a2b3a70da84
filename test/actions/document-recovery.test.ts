import { findRecoverableVersion, recoverDocument } from "@/src/actions/document-recovery";
import { getPlainText } from "@/src/documents/body";
import { openTestDocument } from "../editor/scripted-page";
import { corruptContent } from "../support/stored-rows";
import { loadDocumentText } from "../support/test-vault";

async function createCorruptDocument() {
	const app = await openTestDocument("First");
	const firstVersion = await app.controller.commitVersion();
	await app.page.typeText(" and second");
	const secondVersion = await app.controller.commitVersion();
	await corruptContent(app, app.documentId);
	return { ...app, versionIds: [firstVersion.versionId, secondVersion.versionId] };
}

test("recovery copies the newest Version into a new document", async () => {
	const { vault, documentId } = await createCorruptDocument();

	const recoveredId = await recoverDocument(vault, await findRecoverableVersion(vault, documentId));

	expect(await loadDocumentText(vault, recoveredId)).toBe("First and second");
});

test("recovery does not overwrite the corrupt body", async () => {
	const { vault, documentId } = await createCorruptDocument();

	await recoverDocument(vault, await findRecoverableVersion(vault, documentId));

	await expect(loadDocumentText(vault, documentId)).rejects.toMatchObject({
		code: "recordUnreadable",
	});
});

test("an unreadable Version is skipped", async () => {
	const { vault, documentId, versionIds } = await createCorruptDocument();
	await corruptContent(vault, versionIds[1]);

	const { body } = await findRecoverableVersion(vault, documentId);

	expect(getPlainText(body)).toBe("First");
});

test("findRecoverableVersion returns undefined if no Version is readable", async () => {
	const { vault, documentId, versionIds } = await createCorruptDocument();
	for (const versionId of versionIds) await corruptContent(vault, versionId);

	expect(await findRecoverableVersion(vault, documentId)).toBeUndefined();
});
