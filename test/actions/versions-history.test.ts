import { createSnapshot } from "@/src/actions/versions";
import { HISTORY_ROW_COUNT, loadHistory, selectHistoryRows } from "@/src/actions/versions-history";
import { PAGE_SIZE } from "@/src/stores/record-store";
import { createSyncedPair, syncInOrder } from "../support/test-sync";
import { createTestProject, restartAndUnlock } from "../support/test-vault";
import { addVersion } from "../support/version-fixtures";

const MINUTE_MS = 60_000;
const START_TIME = new Date(2027, 1, 1).getTime();

/** Adds one snapshot a minute. Each has its minute as its label. */
async function addSnapshots({ device, vault, documentId }, firstMinute, count) {
	for (let minute = firstMinute; minute < firstMinute + count; minute += 1) {
		device.clock.setTime(START_TIME + minute * MINUTE_MS);
		await createSnapshot(vault, documentId, String(minute));
	}
}

async function loadAfterRestart({ device, documentId }, rowCount) {
	const { store } = (await restartAndUnlock(device)).vault;
	const query = { documentId, kinds: ["snapshot"], rowCount };
	await loadHistory(store, query);
	const versions = store.getRecords("versions", documentId);
	const labels = selectHistoryRows(versions, query).map(({ label }) => label);
	return { labels, decryptedCount: versions.length };
}

test("one page is decrypted for a document that two devices edited alternately", async () => {
	const { phone, tablet } = await createSyncedPair();
	for (let turnIndex = 0; turnIndex < 6; turnIndex += 1) {
		const [writer, reader] = turnIndex % 2 === 0 ? [phone, tablet] : [tablet, phone];
		await addSnapshots(writer, turnIndex * 5, 5);
		await syncInOrder(writer, reader);
	}

	const { decryptedCount } = await loadAfterRestart(phone, HISTORY_ROW_COUNT);

	expect(decryptedCount).toBe(PAGE_SIZE);
});

test.each([
	[50, ["50", "49", "48"]],
	[48.5, ["49", "48.5", "48"]],
])(
	"another device's Version of minute %d is in order of time, although it is on the last page",
	async (minute, expectedLabels) => {
		const { phone, tablet } = await createSyncedPair();
		await addSnapshots(phone, 0, 50);
		await addSnapshots(tablet, minute, 1);
		await syncInOrder(tablet, phone);

		const { labels } = await loadAfterRestart(phone, 3);

		expect(labels).toEqual(expectedLabels);
	},
);

test("a device whose last write is older than the rows causes no further page", async () => {
	const { phone, tablet } = await createSyncedPair();
	await addSnapshots(tablet, 0, 1);
	await addSnapshots(phone, 1, PAGE_SIZE + 5);
	await syncInOrder(tablet, phone);

	const { decryptedCount } = await loadAfterRestart(phone, HISTORY_ROW_COUNT);

	expect(decryptedCount).toBe(PAGE_SIZE);
});

test("pages load until one has a Version of the requested kind", async () => {
	const app = await createTestProject();
	await addSnapshots(app, 0, 1);
	for (let index = 0; index < PAGE_SIZE; index += 1) await addVersion(app, `Draft ${index}`);

	const { labels } = await loadAfterRestart(app, 1);

	expect(labels).toEqual(["0"]);
});

test("of Versions with the same time, the one added last is first", async () => {
	const app = await createTestProject();
	for (const name of ["First", "Second"]) await createSnapshot(app.vault, app.documentId, name);

	const { labels } = await loadAfterRestart(app, 2);

	expect(labels).toEqual(["Second", "First"]);
});
