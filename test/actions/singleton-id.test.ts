import { updateGroundingSelection } from "@/src/actions/grounding";
import { assertSearchNotPaused, setSearchPaused } from "@/src/actions/web-search-guard";
import { loadSelection } from "@/src/ai/grounding/selection";
import { insertEntity } from "../support/research-records";
import { corruptCiphertext } from "../support/test-records";
import { createSyncedPair, syncInOrder } from "../support/test-sync";
import { createTestProject, restartAndUnlock } from "../support/test-vault";

/** The tablet's next record is later than the phone's, in both time and sort order. */
async function createPairWithLaterTablet() {
	const pair = await createSyncedPair();
	const { clock } = pair.tablet.device;
	clock.setTime(clock.getTime() + 1_000);
	return { ...pair, entity: await insertEntity(pair.tablet, "Dana Okafor") };
}

function createScope({ projectId }) {
	return { projectId, ownerId: projectId, isRemote: false };
}

test("the later of two devices' first search guard states applies", async () => {
	const { phone, tablet, projectId } = await createPairWithLaterTablet();
	await setSearchPaused(phone.vault, projectId, false);
	await setSearchPaused(tablet.vault, projectId, true);

	await syncInOrder(phone, tablet);

	await expect(assertSearchNotPaused(tablet.vault, projectId)).rejects.toMatchObject({
		code: "searchPaused",
	});
});

test("the later of two devices' first grounding selections applies", async () => {
	const { phone, tablet, entity } = await createPairWithLaterTablet();
	const scope = createScope(tablet);
	await updateGroundingSelection(phone.vault, scope, [], true);
	await updateGroundingSelection(tablet.vault, scope, [entity.id], false);

	await syncInOrder(phone, tablet);

	expect((await loadSelection(tablet.vault.store, scope)).entityIds).toEqual([]);
});

test("a new grounding selection does not overwrite an unreadable one", async () => {
	const app = await createTestProject();
	await updateGroundingSelection(app.vault, createScope(app), [], true);
	const [id] = await app.vault.store.listRecordIds("groundingSelections", app.projectId);
	await corruptCiphertext(app.services.database, "records", id);
	const { vault } = await restartAndUnlock(app.device);

	await updateGroundingSelection(vault, createScope(app), [], true);

	expect((await loadSelection(vault.store, createScope(app))).unreadableCount).toBe(1);
});
