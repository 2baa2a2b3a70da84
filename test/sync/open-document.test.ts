import { AppError } from "@/src/services/app-error";
import { ScriptedPage } from "../editor/scripted-page";
import {
	createSyncedPair,
	loadLabelledVersions,
	loadText,
	replaceText,
	syncInOrder,
} from "../support/test-sync";

async function openPage({ vault, documentId }) {
	const page = new ScriptedPage(await vault.documents.openDocument(documentId));
	await page.loadPage();
	return page;
}

/** The tablet shows the document, and the phone has published a change to its first paragraph. */
async function createPendingChange() {
	const { phone, tablet } = await createSyncedPair({ text: "First\nLast" });
	const page = await openPage(tablet);
	await replaceText(phone, "Changed\nLast", 60_000);
	await syncInOrder(phone);
	return { tablet, page };
}

/** Calls `callback` when the next merge is about to commit. */
function interceptMerge({ vault: { store } }, callback) {
	const commitEntries = store.commitEntries.bind(store);
	jest.spyOn(store, "commitEntries").mockImplementationOnce((writeEntries) => {
		callback();
		return commitEntries(writeEntries);
	});
}

test("the page shows a change from another device", async () => {
	const { tablet, page } = await createPendingChange();

	await syncInOrder(tablet);

	expect(page.getText()).toBe("Changed\nLast");
});

test("unsaved typing that loses to a later change becomes a Version", async () => {
	const { tablet, page } = await createPendingChange();
	await page.typeText(" typed");

	await syncInOrder(tablet);

	expect(await loadLabelledVersions(tablet)).toEqual([["Kept from iPad", "First\nLast typed"]]);
});

test("a keystroke during the merge is rebased onto the change", async () => {
	const { tablet, page } = await createPendingChange();
	interceptMerge(tablet, () => page.typeText(" typed"));

	await syncInOrder(tablet);
	await tablet.vault.documents.flushDocuments();

	expect(await loadText(tablet)).toBe("Changed\nLast typed");
});

test("a change is not merged while the typed text cannot be stored", async () => {
	const { tablet, page } = await createPendingChange();
	await page.typeText(" typed");
	jest
		.spyOn(tablet.vault.store, "commitChanges")
		.mockRejectedValue(new AppError("storageFull", "the disk is full"));

	await syncInOrder(tablet);

	expect(page.getText()).toBe("First\nLast typed");
});

test("a document that opens during the merge has the merged body", async () => {
	const { phone, tablet } = await createSyncedPair();
	await replaceText(phone, "Changed");
	await syncInOrder(phone);
	const openedPage = new Promise<ScriptedPage>((resolve) =>
		interceptMerge(tablet, () => resolve(openPage(tablet))),
	);

	await syncInOrder(tablet);

	expect((await openedPage).getText()).toBe("Changed");
});
