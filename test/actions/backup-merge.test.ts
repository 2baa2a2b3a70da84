import { v4 as createId } from "uuid";
import { createDocument } from "@/src/actions/documents";
import { deleteProject, updateProject } from "@/src/actions/projects";
import { changePassphrase } from "@/src/actions/vault";
import { createBodyFromText } from "@/src/documents/body";
import { deleteRecord, insertRecord, updateRecord } from "@/src/stores/changes";
import { insertEntity } from "../support/research-records";
import { corruptContent, listStoredIds } from "../support/stored-rows";
import { createBackupBytes, restoreOnFreshInstall, runRestore } from "../support/test-backup";
import { PASSPHRASE } from "../support/test-device";
import { loadAllTexts } from "../support/test-records";
import {
	createSyncedPair,
	insertBlobSource,
	loadLabelledVersions,
	readSourceBlob,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { createTestProject } from "../support/test-vault";

const BLOB_BYTES = Buffer.from("Original file");

async function insertAllowedTerm({ vault, projectId }) {
	const id = createId();
	await vault.store.commitChanges([insertRecord("allowedTerms", { id, projectId, text: "mills" })]);
	return id;
}

test("a project deleted after the backup returns", async () => {
	const app = await createTestProject({ text: "First draft" });
	const bytes = await createBackupBytes(app);
	await deleteProject(app.vault, app.projectId);

	await runRestore(app, bytes);

	expect(await loadAllTexts(app)).toEqual(["First draft"]);
});

test("the report counts a restored project", async () => {
	const app = await createTestProject({ text: "First draft" });
	const bytes = await createBackupBytes(app);
	await deleteProject(app.vault, app.projectId);

	const { result } = await runRestore(app, bytes);

	expect(result.additions).toContainEqual({ table: "projects", recordCount: 1 });
});

test("a project restored after a synced deletion returns on every replica", async () => {
	const { phone, tablet, projectId } = await createSyncedPair({ text: "First draft" });
	const sourceId = await insertBlobSource(phone, BLOB_BYTES);
	await syncInOrder(phone, tablet);
	const bytes = await createBackupBytes(phone);
	await deleteProject(phone.vault, projectId);
	await syncInOrder(phone, tablet);

	await runRestore(phone, bytes);
	await syncInOrder(phone, tablet, phone);

	for (const replica of [phone, tablet]) {
		expect(await loadAllTexts(replica)).toEqual(["First draft"]);
		expect(await readSourceBlob(replica, sourceId)).toEqual(BLOB_BYTES);
	}
});

test("a backed-up body that lost to a later edit and had no Version gets one", async () => {
	const project = await createTestProject();
	const body = createBodyFromText("Imported draft");
	const documentId = await createDocument(project.vault, project.projectId, "Motion", body);
	const app = { ...project, documentId };
	const bytes = await createBackupBytes(app);
	await replaceText(app, "Edited draft");

	await runRestore(app, bytes);

	expect(await loadLabelledVersions(app)).toEqual([["From backup", "Imported draft"]]);
});

test("both bodies are kept if the backup and the vault edited a document concurrently", async () => {
	const app = await createTestProject({ text: "First draft" });
	const otherApp = await restoreOnFreshInstall(await createBackupBytes(app));
	await replaceText(app, "Local edit");
	await replaceText({ ...otherApp, documentId: app.documentId }, "Other edit", 1_000);

	await runRestore(app, await createBackupBytes(otherApp));

	expect(await loadAllTexts(app)).toEqual(["Other edit"]);
	expect(await loadLabelledVersions(app)).toEqual([["Kept from iPhone", "Local edit"]]);
});

test("a second restore adds no record", async () => {
	const app = await createTestProject({ text: "First draft" });
	const bytes = await createBackupBytes(app);
	await replaceText(app, "Second draft");
	await runRestore(app, bytes);
	const expectedIds = await listStoredIds(app);

	await runRestore(app, bytes);

	expect(await listStoredIds(app)).toEqual(expectedIds);
});

test.each([
	["exists", jest.fn()],
	["was deleted", deleteProject],
])("privacy flags set after the backup stay set if the project %s", async (_name, alterProject) => {
	const app = await createTestProject();
	const { store } = app.vault;
	const entity = await insertEntity(app, "Dana Okafor");
	const bytes = await createBackupBytes(app);
	const flags = { privileged: true, keepResearchLocal: true };
	await updateProject(app.vault, app.projectId, flags);
	await store.commitChanges([updateRecord("entities", entity.id, { protected: true })]);
	await alterProject(app.vault, app.projectId);

	await runRestore(app, bytes);

	expect(await store.loadRecord("projects", app.projectId)).toMatchObject(flags);
	expect(await store.loadRecord("entities", entity.id)).toMatchObject({ protected: true });
});

test("a fact that was corrected after the backup stays corrected", async () => {
	const app = await createTestProject();
	const { id } = await insertEntity(app, "Dana Okafor", { fields: { role: "Claimant" } });
	const bytes = await createBackupBytes(app);
	const fields = { role: "Witness" };
	await app.vault.store.commitChanges([updateRecord("entities", id, { fields })]);

	await runRestore(app, bytes);

	expect((await app.vault.store.loadRecord("entities", id)).fields).toEqual(fields);
});

test("an allowed term that was revoked after the backup stays revoked", async () => {
	const app = await createTestProject();
	const termId = await insertAllowedTerm(app);
	const bytes = await createBackupBytes(app);
	await app.vault.store.commitChanges([deleteRecord(termId)]);

	await runRestore(app, bytes);

	expect(await app.vault.store.listRecordIds("allowedTerms", app.projectId)).toEqual([]);
});

test("an allowed term returns with its deleted project", async () => {
	const app = await createTestProject();
	const termId = await insertAllowedTerm(app);
	const bytes = await createBackupBytes(app);
	await deleteProject(app.vault, app.projectId);

	await runRestore(app, bytes);

	expect(await app.vault.store.listRecordIds("allowedTerms", app.projectId)).toEqual([termId]);
});

test("a backup opens with its own passphrase after the vault's has changed", async () => {
	const app = await createTestProject();
	const bytes = await createBackupBytes(app);
	await changePassphrase(app.vault, PASSPHRASE, "lantern orchid gravel");

	expect((await runRestore(app, bytes)).status).toBe("restored");
});

test("a record whose local copy is unreadable is reported as unmerged", async () => {
	const app = await createTestProject({ text: "First draft" });
	const bytes = await createBackupBytes(app);
	await corruptContent(app, app.documentId);

	expect((await runRestore(app, bytes)).result.unmergedCount).toBe(1);
});

test("an unreadable record is restored once it has been deleted", async () => {
	const app = await createTestProject({ text: "First draft" });
	const bytes = await createBackupBytes(app);
	await corruptContent(app, app.documentId);
	await runRestore(app, bytes);
	await app.vault.store.commitChanges([deleteRecord(app.documentId)]);

	await runRestore(app, bytes);

	expect(await loadAllTexts(app)).toEqual(["First draft"]);
});

test("a corrupt blob is restored once its source has been deleted", async () => {
	const app = await createTestProject();
	const sourceId = await insertBlobSource(app, BLOB_BYTES);
	const bytes = await createBackupBytes(app);
	await app.device.disk.writeFile(`blobs/${sourceId}`, new Uint8Array(50));
	await app.vault.store.commitChanges([deleteRecord(sourceId)]);

	await runRestore(app, bytes);

	expect(await readSourceBlob(app, sourceId)).toEqual(BLOB_BYTES);
});
