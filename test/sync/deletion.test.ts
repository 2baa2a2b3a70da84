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
	joinTestDevice,
	listSyncPaths,
	loadLabelledVersions,
	readPublishedEntries,
	readSourceBlob,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { addTestProject } from "../support/test-vault";

/** The tablet's edit reaches the directory only after the phone has compacted its deletion. */
async function deliverEditAfterCompaction() {
	const pair = await createSyncedPair();
	const { disk, phone, tablet, projectId } = pair;
	const entity = await insertEntity(phone, "Witness", { protected: true });
	await syncInOrder(phone, tablet);
	const earlierPaths = await listSyncPaths(disk, ".pack");
	await updateProject(tablet.vault, projectId, { name: "Renamed" });
	await syncInOrder(tablet);
	const path = (await listSyncPaths(disk, ".pack")).find((other) => !earlierPaths.includes(other));
	const bytes = await disk.readFile(path);
	await disk.deleteFile(path);
	await deleteProject(phone.vault, projectId);
	await syncInOrder(phone);
	await disk.writeFile(path, bytes);
	return { ...pair, entity };
}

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

test("an edit that arrives after compaction restores the entities with the project", async () => {
	const { phone, projectId, entity } = await deliverEditAfterCompaction();

	await syncInOrder(phone);

	expect(phone.vault.store.getRecords("entities", projectId)).toEqual([entity]);
});

test("a device that joins after such an edit receives the entities with the project", async () => {
	const synced = await deliverEditAfterCompaction();

	const { vault } = await joinTestDevice(synced);

	expect(vault.store.getRecords("entities", synced.projectId)).toEqual([synced.entity]);
});

test("a stale device's edit of a project does not restore an entity that was deleted alone", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	const { id } = await insertEntity(phone, "Witness");
	await syncInOrder(phone, tablet);
	await deleteEntity(phone.vault, id);
	await updateProject(tablet.vault, projectId, { name: "Renamed" });

	await syncInOrder(tablet, phone);

	expect(await phone.vault.store.listRecordIds("entities", projectId)).toEqual([]);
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
