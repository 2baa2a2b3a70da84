import { createBodyFromText, serializeBody } from "@/src/documents/body";
import { AppError } from "@/src/services/app-error";
import { deleteRecord, insertRecord, updateRecord, writeContent } from "@/src/stores/changes";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { BATCH_SIZE } from "@/src/stores/record-reader";
import { ROOT_ID } from "@/src/stores/tables";
import { createTestRecord, insertTestRecord, readCiphertext } from "../support/test-records";
import {
	createTestProject,
	createTestVault,
	loadDocumentText,
	restartAndUnlock,
} from "../support/test-vault";

async function createStoreWithRecord() {
	const app = await createTestVault();
	return { ...app, store: app.vault.store, id: await insertTestRecord(app.vault.store) };
}

async function readRevision({ services, vault, projectId: id }, part) {
	const ciphertext = await readCiphertext(services.database, `${part}s`, id);
	return vault.cipher.decryptValue(
		{ table: "projects", id, part },
		ciphertext,
		(json) => json.revision,
	);
}

test.each([
	["record", (id) => updateRecord("projects", id, { name: "Changed" })],
	["tombstone", (id) => deleteRecord(id)],
])(
	"a %s's revision follows its parent even if the clock was set back",
	async (part, createChange) => {
		const app = await createTestProject();
		const { deviceId, store } = app.vault;
		const parent = await readRevision(app, "record");
		app.device.clock.setTime(app.device.clock.getTime() - 10_000);

		await store.commitChanges([createChange(app.projectId)]);

		expect(await readRevision(app, part)).toMatchObject({
			observedTimes: { [deviceId]: parent.observedTimes[deviceId] + 1 },
		});
	},
);

test("deleting a record replaces its whole subtree with tombstones", async () => {
	const { services, vault, projectId, documentId } = await createTestProject({ text: "Body" });
	const { queryRows } = services.database;

	await vault.store.commitChanges([deleteRecord(projectId)]);

	expect(await queryRows("SELECT table_name FROM records")).toEqual([{ table_name: "settings" }]);
	expect(await queryRows("SELECT id FROM contents")).toEqual([]);
	expect(await queryRows("SELECT id FROM tombstones")).toEqual(
		expect.arrayContaining([{ id: projectId }, { id: documentId }]),
	);
});

describe("deleting a large subtree", () => {
	async function createLargeSubtree() {
		const app = await createStoreWithRecord();
		const children = Array.from({ length: 2.5 * BATCH_SIZE }, () => createTestRecord(app.id));
		await app.store.commitChanges(children.map((child) => insertRecord("formDrafts", child)));
		return app;
	}

	test("reads its rows in batches", async () => {
		const { services, store, id } = await createLargeSubtree();
		const queryRows = jest.spyOn(services.database, "queryRows");

		await store.commitChanges([deleteRecord(id)]);

		const results = await Promise.all(queryRows.mock.results.map(({ value }) => value));
		expect(Math.max(...results.map((rows) => rows.length))).toBe(BATCH_SIZE);
	});

	test("uses one statement for each SQL table", async () => {
		const { services, store, id } = await createLargeSubtree();
		const runTransaction = jest.spyOn(services.database, "runTransaction");

		await store.commitChanges([deleteRecord(id)]);

		expect(runTransaction.mock.lastCall[0]).toHaveLength(2);
	});

	test("leaves no descendant", async () => {
		const { store, id } = await createLargeSubtree();

		await store.commitChanges([deleteRecord(id)]);

		expect(await store.listRecordIds("formDrafts", ANY_PARENT_ID)).toEqual([]);
	});
});

test("a deletion writes the tombstones of one batch with one statement", async () => {
	const { services, vault, projectId } = await createTestProject({ text: "Body" });
	const runTransaction = jest.spyOn(services.database, "runTransaction");

	await vault.store.commitChanges([deleteRecord(projectId)]);

	const [statements] = runTransaction.mock.lastCall;
	expect(statements.filter(({ sql }) => sql.includes("tombstones"))).toHaveLength(1);
});

describe("commitDeletion", () => {
	/** Commits `changes` while the project's tombstones are being encrypted. */
	function deleteDuringCommit({ services, vault: { store }, projectId }, changes) {
		const { encryptBytes } = services.cryptography;
		jest.spyOn(services.cryptography, "encryptBytes").mockImplementationOnce(async (...args) => {
			await store.commitChanges(changes);
			return encryptBytes(...args);
		});
		return store.commitDeletion(projectId);
	}

	test("lets a commit outside the subtree finish first", async () => {
		const app = await createTestProject();
		const record = createTestRecord();

		await deleteDuringCommit(app, [insertRecord("formDrafts", record)]);

		expect(await app.vault.store.listRecordIds("formDrafts", ROOT_ID)).toEqual([record.id]);
	});

	test("includes a child that is inserted meanwhile", async () => {
		const app = await createTestProject();

		await deleteDuringCommit(app, [insertRecord("formDrafts", createTestRecord(app.documentId))]);

		expect(await app.vault.store.listRecordIds("formDrafts", ANY_PARENT_ID)).toEqual([]);
	});

	test("gives a tombstone the privacy flag that is set meanwhile", async () => {
		const app = await createTestProject();

		await deleteDuringCommit(app, [updateRecord("projects", app.projectId, { privileged: true })]);

		const tombstone = await app.vault.store.replica.findTombstone(app.projectId);
		expect(tombstone.privacyFlags).toEqual(["privileged"]);
	});
});

test("a deletion includes a child that the same commit inserts", async () => {
	const { store, id } = await createStoreWithRecord();

	await store.commitChanges([insertRecord("formDrafts", createTestRecord(id)), deleteRecord(id)]);

	expect(await store.listRecordIds("formDrafts", ANY_PARENT_ID)).toEqual([]);
});

test.each([
	["a missing parent", () => [insertRecord("formDrafts", createTestRecord("missing"))]],
	[
		"a parent that it deletes",
		(id) => [deleteRecord(id), insertRecord("formDrafts", createTestRecord(id))],
	],
	["an update after a deletion", (id) => [deleteRecord(id), updateRecord("formDrafts", id, {})]],
	["a duplicate id", (id) => [insertRecord("formDrafts", { ...createTestRecord(), id })]],
	["a changed parent", (id) => [updateRecord("formDrafts", id, { ownerId: "other" })]],
	["an invalid field", (id) => [updateRecord("formDrafts", id, { values: null })]],
])("a commit with %s is rejected whole and never retried", async (_name, createChanges) => {
	const { store, vault, id } = await createStoreWithRecord();
	const validChange = updateRecord("formDrafts", id, { formName: "changed" });

	await expect(store.commitChangesWithRetry([validChange, ...createChanges(id)])).rejects.toThrow();

	expect(store.getRecords("formDrafts", ANY_PARENT_ID)).toMatchObject([
		{ id, formName: "initial" },
	]);
	expect(vault.writeQueue.pendingFailure.getValue()).toBeUndefined();
});

test("concurrent updates of different fields are both kept", async () => {
	const { store, id } = await createStoreWithRecord();

	await Promise.all([
		store.commitChanges([updateRecord("formDrafts", id, { formName: "changed" })]),
		store.commitChanges([updateRecord("formDrafts", id, { values: { count: 1 } })]),
	]);

	expect(store.getRecord("formDrafts", id)).toMatchObject({
		formName: "changed",
		values: { count: 1 },
	});
});

test.each(["\uFFFDa", "\uFEFFa", "a\u0000b", "a\uD83D", "مرحبا 👩‍⚖️", "'; DROP TABLE records"])(
	"the text %j survives a restart unchanged",
	async (formName) => {
		const { device, store, id } = await createStoreWithRecord();

		await store.commitChanges([updateRecord("formDrafts", id, { formName })]);

		const { vault } = await restartAndUnlock(device);
		expect(await vault.store.loadRecord("formDrafts", id)).toMatchObject({ formName });
	},
);

test("loadRecords with a limit decrypts only the newest records, in insertion order", async () => {
	const { device, store } = await createStoreWithRecord();
	const records = Array.from({ length: 250 }, () => createTestRecord());
	await store.commitChanges(records.map((record) => insertRecord("formDrafts", record)));
	const { vault } = await restartAndUnlock(device);

	await vault.store.loadRecords("formDrafts", ROOT_ID, 120);

	expect(vault.store.getRecords("formDrafts", ROOT_ID)).toEqual(records.slice(-120));
});

test("a record inserted after a restart sorts after those of every table", async () => {
	const { device } = await createTestProject();
	const { services, vault } = await restartAndUnlock(device);

	const id = await insertTestRecord(vault.store);

	expect(
		await services.database.queryRows(
			"SELECT id FROM records WHERE sort_order = (SELECT MAX(sort_order) FROM records)",
		),
	).toEqual([{ id }]);
});

test("concurrent loads of one list decrypt each record once", async () => {
	const { services, vault } = await restartAndUnlock((await createStoreWithRecord()).device);
	const decryptBytes = jest.spyOn(services.cryptography, "decryptBytes");

	await Promise.all([1, 2].map(() => vault.store.loadRecords("formDrafts", ROOT_ID)));

	expect(decryptBytes).toHaveBeenCalledTimes(1);
});

test("loadRecordsById omits an id of another table", async () => {
	const { vault, projectId, documentId } = await createTestProject();

	const result = await vault.store.loadRecordsById("projects", [documentId, projectId]);

	expect(result).toMatchObject({ records: [{ id: projectId }], unreadableCount: 0 });
});

test("a commit makes two queries for any number of inserts", async () => {
	const { services, store, id } = await createStoreWithRecord();
	const records = Array.from({ length: 50 }, () => createTestRecord(id));
	const queryRows = jest.spyOn(services.database, "queryRows");

	await store.commitChanges(records.map((record) => insertRecord("formDrafts", record)));

	expect(queryRows).toHaveBeenCalledTimes(2);
});

test("a subscriber is not notified of another table's changes", async () => {
	const { store } = await createStoreWithRecord();
	const listener = jest.fn();
	store.subscribeToTable("projects", listener);

	await insertTestRecord(store);

	expect(listener).not.toHaveBeenCalled();
});

test("a subscriber is notified once per commit and sees all of it", async () => {
	const { store, id } = await createStoreWithRecord();
	const record = createTestRecord();
	const snapshots = [store.getRecords("formDrafts", ROOT_ID)];
	store.subscribeToTable("formDrafts", () =>
		snapshots.push(store.getRecords("formDrafts", ROOT_ID)),
	);

	await store.commitChanges([deleteRecord(id), insertRecord("formDrafts", record)]);

	expect(snapshots).toMatchObject([[{ id }], [record]]);
});

test("a record whose deletion is pending is not loaded again", async () => {
	const { device, store, id } = await createStoreWithRecord();
	device.conditions.setActive("diskFull", true);

	await store.commitChangesWithRetry([deleteRecord(id)]);

	expect((await store.loadRecords("formDrafts", ROOT_ID)).records).toEqual([]);
});

test("content with a pending write is read with its new value", async () => {
	const { device, vault, documentId } = await createTestProject({ text: "Old" });
	device.conditions.setActive("diskFull", true);

	await vault.store.commitChangesWithRetry([
		writeContent("documents", documentId, serializeBody(createBodyFromText("New"))),
	]);

	expect(await loadDocumentText(vault, documentId)).toBe("New");
});

test("an abort while content is parsed is not reported as an unreadable record", async () => {
	const { vault, documentId } = await createTestProject();
	const yieldIfDue = () => Promise.reject(new AppError("aborted", "signal was aborted"));

	await expect(vault.store.loadContent("documents", documentId, yieldIfDue)).rejects.toMatchObject({
		code: "aborted",
	});
});
