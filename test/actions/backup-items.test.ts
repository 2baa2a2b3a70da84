import { v4 as createId } from "uuid";
import { writeBlob } from "@/dev/sample/write-blob";
import { exportBackupItems, restoreBackupItems } from "@/src/actions/backup-items";
import { createDocument } from "@/src/actions/documents";
import { EXTRACTION_HANDLER } from "@/src/actions/extraction-job";
import { deleteProject } from "@/src/actions/projects";
import { createBodyFromText } from "@/src/documents/body";
import { insertRecord, updateRecord } from "@/src/stores/changes";
import type { BackupItem } from "@/src/sync/backup/backup-stream";
import { countJsonCalls } from "../support/count-json-calls";
import { expireTimeSlices } from "../support/expire-time-slices";
import { insertSource } from "../support/research-records";
import { loadAllTexts } from "../support/test-records";
import {
	createSyncedPair,
	loadLabelledVersions,
	loadText,
	readSourceBlob,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { createTestProject, createTestVault } from "../support/test-vault";

const KEY = new Uint8Array(32).fill(7);

async function exportItems({ vault }) {
	const items: BackupItem[] = [];
	await exportBackupItems(vault, KEY, async (item) => void items.push(item));
	return items;
}

function restoreItems({ vault }, items) {
	const remainingItems = [...items];
	return restoreBackupItems(vault, KEY, async () => remainingItems.shift());
}

test("a pack of several batches is restored whole", async () => {
	const project = await createTestProject({ text: "Body" });
	for (let index = 0; index < 40; index++)
		await createDocument(project.vault, project.projectId, "Draft", createBodyFromText(`${index}`));
	const app = await createTestVault();

	await restoreItems(app, await exportItems(project));

	expect(await loadAllTexts(app)).toEqual(await loadAllTexts(project));
});

test.each([
	["has", (phone, tablet) => [phone, tablet]],
	["has not", (phone) => [phone]],
])("a restore outlives a deletion that its device %s received", async (_name, selectApps) => {
	const { phone, tablet, projectId } = await createSyncedPair();
	const items = await exportItems(phone);
	await deleteProject(phone.vault, projectId);
	await syncInOrder(...selectApps(phone, tablet));

	await restoreItems(tablet, items);
	await syncInOrder(tablet, phone, tablet);

	expect([await loadText(phone), await loadText(tablet)]).toEqual(["Base", "Base"]);
});

test("a restore keeps a later edit without a conflict", async () => {
	const project = await createTestProject({ text: "Body" });
	const items = await exportItems(project);
	await replaceText(project, "Later");

	await restoreItems(project, items);

	expect(await loadText(project)).toBe("Later");
	expect(await loadLabelledVersions(project)).toEqual([]);
});

test("a record whose job is running is restored as interrupted", async () => {
	const project = await createTestProject();
	const { vault, documentId } = project;
	const id = createId();
	jest.spyOn(vault.localModel, "getRoute").mockReturnValue(new Promise(() => undefined));
	await vault.jobs.startJob(EXTRACTION_HANDLER, id, [
		insertRecord("extractions", {
			id,
			documentId,
			versionId: id,
			modelState: "running",
			error: null,
			createdAt: 0,
		}),
	]);
	const app = await createTestVault();

	await restoreItems(app, await exportItems(project));

	expect(app.vault.store.getRecord("extractions", id)).toMatchObject({
		modelState: "failed",
		error: { code: "jobInterrupted" },
	});
});

test("a restore can pause before each blob", async () => {
	const vault = expireTimeSlices((await createTestVault()).vault);
	const createBlobItem = () => ({ type: "blob", blobId: createId(), offset: 0, bytes: KEY });

	await restoreItems({ vault }, Array.from({ length: 5 }, createBlobItem));

	expect(vault.services.clock.startTimer).toHaveBeenCalledTimes(5);
});

test("a backup and its restore parse a body once, and never stringify it whole", async () => {
	const project = await createTestProject();
	await createDocument(
		project.vault,
		project.projectId,
		"Brief",
		createBodyFromText("First\nLast"),
	);
	const app = await createTestVault();

	const callCounts = await countJsonCalls(/"First".*"Last"/, async () =>
		restoreItems(app, await exportItems(project)),
	);

	expect(callCounts).toEqual({ parse: 1, stringify: 0 });
});

test("a blob that is completed while the packs are written is backed up", async () => {
	const project = await createTestProject();
	const { services, store } = project.vault;
	const { id } = await insertSource(project, "Exhibit", []);
	const readRawEntries = store.replica.readRawEntries.bind(store.replica);
	jest.spyOn(store.replica, "readRawEntries").mockImplementationOnce(async (ids) => {
		const blobRef = await writeBlob(services, id, Buffer.from("PDF"));
		await store.commitChanges([updateRecord("sources", id, { blobRef })]);
		return readRawEntries(ids);
	});
	const app = await createTestVault();

	await restoreItems(app, await exportItems(project));

	expect(await readSourceBlob(app, id)).toEqual(Buffer.from("PDF"));
});
