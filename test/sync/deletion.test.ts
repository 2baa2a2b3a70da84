import { deleteEntity } from "@/src/actions/entities";
import { deleteProject, updateProject } from "@/src/actions/projects";
import { getSettings } from "@/src/stores/settings";
import { ROOT_ID } from "@/src/stores/tables";
import { loadVersionTexts } from "../editor/scripted-page";
import { MARKER } from "../support/marker-scan";
import { insertEntity } from "../support/research-records";
import { listStoredIds } from "../support/stored-rows";
import { insertTestRecord } from "../support/test-records";
import {
	createSyncedPair,
	createSyncedProject,
	insertBlobSource,
	listSyncPaths,
	loadLabelledVersions,
	readPublishedEntries,
	readSourceBlob,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { addTestProject } from "../support/test-vault";

test("a deletion removes the project and its blob from the other device", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	await insertBlobSource(phone, Buffer.from("PDF"));
	await syncInOrder(phone, tablet);
	await insertTestRecord(tablet.vault.store, projectId);

	await deleteProject(phone.vault, projectId);
	await syncInOrder(phone, tablet);

	expect(await listStoredIds(tablet)).toEqual([getSettings(tablet.vault.store).id]);
	expect(await tablet.services.files.listBlobIds()).toEqual([]);
});

test("deleted content does not survive in the directory", async () => {
	const { disk, phone, projectId } = await createSyncedProject({ text: MARKER });
	await insertBlobSource(phone, Buffer.from("PDF"));
	await addTestProject(phone.vault, { text: "Other project" });
	await syncInOrder(phone);

	await deleteProject(phone.vault, projectId);
	await syncInOrder(phone);

	const publishedJson = JSON.stringify(await readPublishedEntries(disk, phone));
	expect(publishedJson).not.toContain(MARKER);
	expect(publishedJson).toContain("Other project");
	expect(await listSyncPaths(disk, ".blob")).toEqual([]);
});

test.each(["phone", "tablet"])(
	"an unobserved edit restores its whole project when the %s syncs first",
	async (name) => {
		const pair = await createSyncedPair();
		const { phone, tablet, projectId, documentId } = pair;
		const entity = await insertEntity(phone, "Witness", { protected: true });
		const sourceId = await insertBlobSource(phone, Buffer.from("PDF"));
		await syncInOrder(phone, tablet);
		await deleteProject(phone.vault, projectId);
		await replaceText(tablet, "Base, extended");
		await tablet.vault.documents.flushDocuments();

		await syncInOrder(pair[name], phone, tablet, phone);

		expect(await loadVersionTexts(phone.vault, documentId)).toEqual(["Base", "Base, extended"]);
		expect(await phone.vault.store.loadRecord("entities", entity.id)).toEqual(entity);
		expect(await readSourceBlob(phone, sourceId)).toEqual(Buffer.from("PDF"));
	},
);

test("a published edit restores the entities even if its device never syncs again", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	const entity = await insertEntity(phone, "Witness", { protected: true });
	await replaceText(tablet, "Edited");
	await syncInOrder(phone, tablet);
	await deleteProject(phone.vault, projectId);

	await syncInOrder(phone);

	expect(phone.vault.store.getRecords("entities", projectId)).toEqual([entity]);
});

test("a restored project has the flags that only the deleting device had seen", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	await updateProject(phone.vault, projectId, { privileged: true });
	await deleteProject(phone.vault, projectId);
	await replaceText(tablet, "Edited");

	await syncInOrder(phone, tablet);

	expect(tablet.vault.store.getRecord("projects", projectId)?.privileged).toBe(true);
});

test("a Version that sync added does not cancel a deletion", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	for (const text of ["One", "Two"]) {
		await replaceText(phone, text);
		await syncInOrder(phone, tablet);
	}
	expect(await loadLabelledVersions(tablet)).toEqual([["Before sync", "One"]]);

	await deleteProject(phone.vault, projectId);
	await syncInOrder(phone, tablet);

	expect(await tablet.vault.store.listRecordIds("projects", ROOT_ID)).toEqual([]);
});

test("a record that is inserted again under a deleted id reaches the other device", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	const { id } = await insertEntity(phone, "Witness");
	await deleteEntity(phone.vault, id);
	await syncInOrder(phone, tablet);

	const entity = await insertEntity(phone, "Expert", { id });
	await syncInOrder(phone, tablet);

	expect(tablet.vault.store.getRecords("entities", projectId)).toEqual([entity]);
});
