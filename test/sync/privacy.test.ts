import { v4 as createId } from "uuid";
import { updateProject } from "@/src/actions/projects";
import { insertRecord, updateRecord } from "@/src/stores/changes";
import { findMarkerPaths, MARKER } from "../support/marker-scan";
import { insertEntity, insertSource } from "../support/research-records";
import { insertTestRecord } from "../support/test-records";
import {
	createSyncedPair,
	createSyncedProject,
	insertBlobSource,
	readPublishedEntries,
	replaceText,
	syncInOrder,
} from "../support/test-sync";

test("only ciphertext and random names reach the directory", async () => {
	const { disk, phone } = await createSyncedProject({ text: MARKER });
	await insertEntity(phone, MARKER);
	await insertBlobSource(phone, Buffer.from(MARKER));

	await syncInOrder(phone);

	for (const marker of [MARKER, "iPhone", "documents"])
		expect(await findMarkerPaths({ disk }, marker)).toEqual([]);
	for (const path of await disk.listPaths())
		expect(path).toMatch(/^sync\/Carrel\/[\da-f-]{36}\/(key|pack|blob)s\/[\da-f_-]+\.\1$/);
});

test("a device's own records are never published", async () => {
	const { disk, phone, projectId, documentId } = await createSyncedProject();
	await insertTestRecord(phone.vault.store, projectId);
	await phone.vault.store.commitChanges([
		insertRecord("cursorPositions", { id: createId(), documentId, position: 2 }),
		insertRecord("providers", {
			id: createId(),
			provider: "ollama",
			endpoint: null,
			hasKey: false,
			keySlot: "primary",
			modelName: null,
		}),
		insertRecord("searchRequests", {
			id: createId(),
			projectId,
			originalQuery: "tort",
			query: "tort",
			keptTermKeys: [],
			serviceUrl: null,
			state: "queued",
			error: null,
			sourceIds: [],
			createdAt: 0,
		}),
	]);

	await syncInOrder(phone);

	const tables = (await readPublishedEntries(disk, phone)).map(({ table }) => table);
	expect(tables).toEqual(["projects", "documents", "versions"]);
});

test("a record is withheld until its job has ended", async () => {
	const handler = {
		kind: "test",
		isResumable: true,
		requiresNetwork: false,
		runJob: (_vault, { signal }) =>
			new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
		createFailureChanges: (id) => [updateRecord("sources", id, { state: "failed" })],
	};
	const { phone, tablet, projectId } = await createSyncedPair({ jobHandlers: [handler] });
	const source = await insertSource(phone, "Exhibit", [], { state: "reading" });
	await phone.vault.jobs.startJob(handler, source.id, []);
	await syncInOrder(phone, tablet);
	expect(tablet.vault.store.getRecords("sources", projectId)).toEqual([]);

	await phone.vault.jobs.stopJobs(source.id);
	await syncInOrder(phone, tablet);

	expect(tablet.vault.store.getRecords("sources", projectId)).toMatchObject([{ state: "failed" }]);
});

test("a stale device cannot clear a project's flags", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	const flags = { privileged: true, keepResearchLocal: true } as const;
	await updateProject(phone.vault, projectId, flags);
	for (const keepResearchLocal of [true, false])
		await updateProject(tablet.vault, projectId, { keepResearchLocal });

	await syncInOrder(phone, tablet, phone);

	expect(phone.vault.store.getRecord("projects", projectId)).toMatchObject(flags);
});

test("a device that has seen a flag can clear it", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	await updateProject(phone.vault, projectId, { keepResearchLocal: true });
	await syncInOrder(phone, tablet);

	await updateProject(tablet.vault, projectId, { keepResearchLocal: false });
	await syncInOrder(tablet, phone);

	expect(phone.vault.store.getRecord("projects", projectId)?.keepResearchLocal).toBe(false);
});

test("concurrent edits of an entity keep its protection and every name, fact and note", async () => {
	const { phone, tablet } = await createSyncedPair();
	const { id } = await insertEntity(phone, "Ann Lee");
	await syncInOrder(phone, tablet);
	const earlier = {
		name: "Ann Leigh",
		aliases: ["Annie"],
		fields: { role: "Nurse" },
		notes: "One",
	};
	const later = { name: "Anne Lee", aliases: ["AL"], fields: { role: "Trustee" }, notes: "Two" };
	await phone.vault.store.commitChanges([
		updateRecord("entities", id, { ...earlier, protected: true }),
	]);
	tablet.device.clock.setTime(tablet.device.clock.getTime() + 1_000);
	await tablet.vault.store.commitChanges([updateRecord("entities", id, later)]);

	await syncInOrder(phone, tablet, phone);

	expect(phone.vault.store.getRecord("entities", id)).toMatchObject({
		protected: true,
		name: "Anne Lee",
		aliases: ["AL", "Annie", "Ann Leigh"],
		fields: { role: "Trustee; Nurse" },
		notes: "Two\nOne",
	});
});

test("an entity is merged before the documents that arrive with it", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	await replaceText(phone, "Longer than one batch. ".repeat(10_000));
	await insertEntity(phone, "Witness", { protected: true });
	const { store } = tablet.vault;
	const entityCounts = [];
	store.subscribeToTable("documents", () =>
		entityCounts.push(store.getRecords("entities", projectId).length),
	);

	await syncInOrder(phone, tablet);

	expect(entityCounts[0]).toBe(1);
});
