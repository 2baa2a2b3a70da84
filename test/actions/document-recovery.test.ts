import { findRecoverableVersion, recoverDocument } from "@/src/actions/document-recovery";
import { getPlainText } from "@/src/documents/body";
import { loadDocumentText } from "../support/test-vault";
import { openTestDocument } from "./scripted-page";

function corruptContent({ database }, id) {
	return database.runTransaction([
		{ sql: "UPDATE contents SET ciphertext = zeroblob(64) WHERE id = ?", params: [id] },
	]);
}

async function createDamagedDocument() {
	const app = await openTestDocument("First");
	const firstVersion = await app.controller.commitVersion();
	await app.page.typeText(" and second");
	const secondVersion = await app.controller.commitVersion();
	await corruptContent(app.services, app.documentId);
	return { ...app, versionIds: [firstVersion.versionId, secondVersion.versionId] };
}

test("recovery copies the newest Version into a new document", async () => {
	const { vault, documentId } = await createDamagedDocument();

	const recoveredId = await recoverDocument(vault, await findRecoverableVersion(vault, documentId));

	expect(await loadDocumentText(vault, recoveredId)).toBe("First and second");
});

test("recovery does not overwrite the damaged body", async () => {
	const { vault, documentId } = await createDamagedDocument();

	await recoverDocument(vault, await findRecoverableVersion(vault, documentId));

	await expect(loadDocumentText(vault, documentId)).rejects.toMatchObject({
		code: "recordUnreadable",
	});
});

test("an unreadable Version is skipped", async () => {
	const { vault, services, documentId, versionIds } = await createDamagedDocument();
	await corruptContent(services, versionIds[1]);

	const { body } = await findRecoverableVersion(vault, documentId);

	expect(getPlainText(body)).toBe("First");
});

test("nothing is offered when no Version is readable", async () => {
	const { vault, services, documentId, versionIds } = await createDamagedDocument();
	for (const versionId of versionIds) await corruptContent(services, versionId);

	expect(await findRecoverableVersion(vault, documentId)).toBeUndefined();
});
