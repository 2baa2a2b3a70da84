import { createDocument } from "@/src/actions/documents";
import { createBodyFromText } from "@/src/documents/body";
import { mergeEntries } from "@/src/sync/merge-inbox";
import { countJsonCalls } from "../support/count-json-calls";
import { expireTimeSlices } from "../support/expire-time-slices";
import {
	createSyncedPair,
	loadLabelledVersions,
	loadText,
	replaceText,
	syncInOrder,
} from "../support/test-sync";

const BODY = createBodyFromText("First\nLast");
const WHOLE_BODY_PATTERN = /"First".*"Last"/;
const LONG_TEXT = "Line\n".repeat(200);

/** Returns the entry of the phone's document after it has replaced the text. */
async function createEditedEntry(phone, text, clockOffsetMs = 0) {
	await replaceText(phone, text, clockOffsetMs);
	return phone.vault.store.replica.findRecordEntry(phone.documentId);
}

test("publishing a body neither parses nor stringifies it", async () => {
	const { phone, projectId } = await createSyncedPair();
	await createDocument(phone.vault, projectId, "Brief", BODY);

	const callCounts = await countJsonCalls(WHOLE_BODY_PATTERN, () => syncInOrder(phone));

	expect(callCounts).toEqual({ parse: 0, stringify: 0 });
});

test("a received body is parsed from its pack and the inbox, and never stringified whole", async () => {
	const { phone, tablet, projectId } = await createSyncedPair();
	await createDocument(phone.vault, projectId, "Brief", BODY);
	await syncInOrder(phone);

	const callCounts = await countJsonCalls(WHOLE_BODY_PATTERN, () => syncInOrder(tablet));

	expect(callCounts).toEqual({ parse: 2, stringify: 0 });
});

test.each([
	["incoming", "Short", LONG_TEXT],
	["local", LONG_TEXT, "Short"],
])("a merge can pause repeatedly within a long %s body", async (_name, text, incomingText) => {
	const { phone, tablet } = await createSyncedPair({ text });
	const vault = expireTimeSlices(tablet.vault);

	await mergeEntries(vault, [await createEditedEntry(phone, incomingText)]);

	expect(vault.services.clock.startTimer.mock.calls.length).toBeGreaterThanOrEqual(40);
});

test("a merge in the background waits for no timer", async () => {
	const { phone, tablet } = await createSyncedPair();
	const vault = expireTimeSlices(tablet.vault);
	vault.sync.closeEngine();
	tablet.device.isAppActive.setValue(false);

	await mergeEntries(vault, [await createEditedEntry(phone, LONG_TEXT)]);

	expect(vault.services.clock.startTimer).not.toHaveBeenCalled();
});

test("an edit that is stored after a merge has read the local body is kept", async () => {
	const { phone, tablet } = await createSyncedPair();
	const entry = await createEditedEntry(phone, "Phone", 1_000);
	const { replica } = tablet.vault.store;
	const staleEntry = await replica.findRecordEntry(entry.id);
	await replaceText(tablet, "Tablet");
	jest.spyOn(replica, "findRecordEntry").mockResolvedValueOnce(staleEntry);

	await mergeEntries(tablet.vault, [entry]);

	expect(await loadText(tablet)).toBe("Phone");
	expect(await loadLabelledVersions(tablet)).toEqual([["Kept from iPad", "Tablet"]]);
});

test.each([
	["loses a conflict", (tablet) => replaceText(tablet, "Tablet")],
	[
		"is replaced",
		async (tablet, phone) => {
			await replaceText(phone, "Tablet");
			await syncInOrder(phone, tablet);
		},
	],
])("a body that %s is stringified before the merge's commit", async (_name, editBody) => {
	const { phone, tablet } = await createSyncedPair();
	await editBody(tablet, phone);
	const entry = await createEditedEntry(phone, "Phone", 1_000);
	const { store } = tablet.vault;
	const commitEntries = store.commitEntries.bind(store);
	let callCounts = {};
	jest.spyOn(store, "commitEntries").mockImplementationOnce(async (writeEntries) => {
		let result = {};
		callCounts = await countJsonCalls(/^\{"type":"paragraph".*"Tablet"/, async () => {
			result = await commitEntries(writeEntries);
		});
		return result;
	});

	await mergeEntries(tablet.vault, [entry]);

	expect(await loadLabelledVersions(tablet)).toEqual([[expect.any(String), "Tablet"]]);
	expect(callCounts).toEqual({ parse: 0, stringify: 0 });
});
