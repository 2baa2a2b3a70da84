import { renameDocument } from "@/src/actions/documents";
import { dismissConflicts } from "@/src/actions/sync";
import {
	createSyncedPair,
	loadLabelledVersions,
	loadText,
	recordOperations,
	replaceText,
	syncInOrder,
} from "../support/test-sync";

const HOUR_MS = 3_600_000;

async function createConflict() {
	const pair = await createSyncedPair();
	await replaceText(pair.tablet, "Earlier", 1_000);
	await replaceText(pair.phone, "Later", 2_000);
	await syncInOrder(pair.phone, pair.tablet, pair.phone);
	return pair;
}

test("a stale device that renames a document does not replace its newer body", async () => {
	const { phone, tablet, documentId } = await createSyncedPair();
	await replaceText(phone, "Newer");
	tablet.device.clock.setTime(tablet.device.clock.getTime() + HOUR_MS);
	await renameDocument(tablet.vault, documentId, "Renamed");

	await syncInOrder(phone, tablet, phone);

	for (const app of [phone, tablet]) {
		expect(await loadText(app)).toBe("Newer");
		expect(app.vault.store.getRecord("documents", documentId)?.title).toBe("Renamed");
	}
});

test("concurrent edits converge on the later body", async () => {
	const { phone, tablet } = await createConflict();

	for (const app of [phone, tablet]) expect(await loadText(app)).toBe("Later");
});

test("the earlier of two concurrent edits becomes one Version", async () => {
	const { phone, tablet } = await createConflict();

	for (const app of [phone, tablet])
		expect(await loadLabelledVersions(app)).toEqual([["Kept from iPad", "Earlier"]]);
});

test("a conflict is recorded on both devices", async () => {
	const { phone, tablet, documentId } = await createConflict();

	for (const { vault } of [phone, tablet])
		expect(vault.store.getRecords("conflicts", documentId)).toMatchObject([{ deviceName: "iPad" }]);
});

test("dismissing a conflict removes it from the other device", async () => {
	const { phone, tablet, documentId } = await createConflict();

	await dismissConflicts(phone.vault, documentId);
	await syncInOrder(phone, tablet);

	expect(await tablet.vault.store.listRecordIds("conflicts", documentId)).toEqual([]);
});

test("dismissing a conflict keeps its Version", async () => {
	const { phone, tablet, documentId } = await createConflict();

	await dismissConflicts(phone.vault, documentId);
	await syncInOrder(phone, tablet);

	expect(await loadLabelledVersions(tablet)).toHaveLength(1);
});

test.each([HOUR_MS, -HOUR_MS])(
	"alternating edits never conflict when a clock jumps by %d ms",
	async (offsetMs) => {
		const { phone, tablet, documentId } = await createSyncedPair();

		for (const text of ["One", "Two"]) {
			await replaceText(tablet, `Tablet ${text}`, offsetMs);
			await syncInOrder(tablet, phone);
			expect(await loadText(phone)).toBe(`Tablet ${text}`);
			await replaceText(phone, text);
			await syncInOrder(phone, tablet);
			expect(await loadText(tablet)).toBe(text);
		}

		expect(await tablet.vault.store.listRecordIds("conflicts", documentId)).toEqual([]);
	},
);

test("an idle sync reads and writes no file", async () => {
	const { phone, tablet } = await createConflict();
	await syncInOrder(tablet);

	for (const app of [phone, tablet])
		expect(await recordOperations(app, () => syncInOrder(app))).toEqual([]);
});

test("a write dated far in the future blocks no later edit", async () => {
	const { phone, tablet } = await createSyncedPair();
	await replaceText(tablet, "Future", 1_000_000 * HOUR_MS);
	await syncInOrder(tablet, phone);

	await replaceText(phone, "Present");
	await syncInOrder(phone, tablet);

	expect(await loadText(tablet)).toBe("Present");
});
