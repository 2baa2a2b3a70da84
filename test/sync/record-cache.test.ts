import { createSnapshot } from "@/src/actions/versions";
import { updateRecord } from "@/src/stores/changes";
import { createSyncedPair, syncInOrder } from "../support/test-sync";

/** Adds a Version on the phone, merges it on the tablet, and returns its id. */
async function syncSnapshot({ phone, tablet, documentId }) {
	await createSnapshot(phone.vault, documentId, "Filed");
	await syncInOrder(phone, tablet);
	return phone.vault.store.getRecord("documents", documentId).currentVersionId;
}

test("a merge caches no Version of a history that has not been read", async () => {
	const pair = await createSyncedPair();

	const versionId = await syncSnapshot(pair);

	const { store } = pair.tablet.vault;
	expect(await store.listRecordIds("versions", pair.documentId)).toContain(versionId);
	expect(store.getRecord("versions", versionId)).toBeUndefined();
});

test("each merge adds its Version to a history that has been read", async () => {
	const pair = await createSyncedPair();
	const { store } = pair.tablet.vault;
	store.getRecords("versions", pair.documentId);

	const versionIds = [await syncSnapshot(pair), await syncSnapshot(pair)];

	const cachedIds = store.getRecords("versions", pair.documentId).map(({ id }) => id);
	expect(cachedIds).toEqual(expect.arrayContaining(versionIds));
});

test("a merge updates a Version that was loaded by its id", async () => {
	const pair = await createSyncedPair();
	const { phone, tablet } = pair;
	const versionId = await syncSnapshot(pair);
	await tablet.vault.store.loadRecord("versions", versionId);
	await phone.vault.store.commitChanges([updateRecord("versions", versionId, { label: "Served" })]);

	await syncInOrder(phone, tablet);

	expect(tablet.vault.store.getRecord("versions", versionId)?.label).toBe("Served");
});
