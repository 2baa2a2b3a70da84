import { renameDocument } from "@/src/actions/documents";
import { dismissConflicts, refillSyncDirectory, syncNow } from "@/src/actions/sync";
import { DIRECTORY_TIMEOUT_MS } from "@/src/sync/directory-client";
import { loadVersionTexts } from "../editor/scripted-page";
import { insertEntity } from "../support/research-records";
import {
	createSyncedPair,
	createSyncedProject,
	getSyncStatus,
	joinTestDevice,
	listSyncPaths,
	loadLabelledVersions,
	loadText,
	recordOperations,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { restartAndUnlock } from "../support/test-vault";

const HOUR_MS = 3_600_000;

async function createConflict() {
	const pair = await createSyncedPair();
	await replaceText(pair.tablet, "Earlier", 1_000);
	await replaceText(pair.phone, "Later", 2_000);
	await syncInOrder(pair.phone, pair.tablet, pair.phone);
	return pair;
}

async function createEmptiedDirectory() {
	const synced = await createSyncedProject();
	for (const path of await synced.disk.listPaths()) await synced.disk.deleteFile(path);
	await syncInOrder(synced.phone);
	return synced;
}

/** Resolves when the read has started. */
function hangNextRead({ device }) {
	const { interceptOperation } = device.syncProvider;
	return new Promise((resolve) => {
		interceptOperation.mockImplementation((operation) => {
			if (operation !== "read") return undefined;
			interceptOperation.mockReset();
			resolve(undefined);
			return new Promise(() => undefined);
		});
	});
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

test("concurrent edits converge on the later body and keep the other as one Version", async () => {
	const { phone, tablet } = await createConflict();

	for (const app of [phone, tablet]) {
		expect(await loadText(app)).toBe("Later");
		expect(await loadLabelledVersions(app)).toEqual([["Kept from iPad", "Earlier"]]);
	}
});

test("a conflict is recorded on both devices", async () => {
	const { phone, tablet, documentId } = await createConflict();

	for (const { vault } of [phone, tablet])
		expect(vault.store.getRecords("conflicts", documentId)).toMatchObject([{ deviceName: "iPad" }]);
});

test("dismissing a conflict removes it everywhere and keeps its Version", async () => {
	const { phone, tablet, documentId } = await createConflict();

	await dismissConflicts(phone.vault, documentId);
	await syncInOrder(phone, tablet);

	expect(await tablet.vault.store.listRecordIds("conflicts", documentId)).toEqual([]);
	expect(await loadLabelledVersions(tablet)).toHaveLength(1);
});

test.each([HOUR_MS, -HOUR_MS])(
	"edits in turn never conflict when a clock jumps by %d ms",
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

test("a pack that arrives after its successor is still imported", async () => {
	const synced = await createSyncedProject();
	const { disk, phone, documentId } = synced;
	const [firstPath] = await listSyncPaths(disk, ".pack");
	const firstBytes = await disk.readFile(firstPath);
	await replaceText(phone, "Base, extended");
	await syncNow(phone.vault);
	await disk.deleteFile(firstPath);
	const tablet = await joinTestDevice(synced);

	await disk.writeFile(firstPath, firstBytes);
	await syncInOrder(tablet);

	expect(await loadVersionTexts(tablet.vault, documentId)).toEqual(["Base", "Base, extended"]);
});

test("a hanging read blocks neither unlock, typing nor lock", async () => {
	const { phone, tablet } = await createSyncedPair();
	await replaceText(phone, "Offloaded");
	await syncInOrder(phone);
	const hangingRead = hangNextRead(tablet);

	const app = { ...tablet, ...(await restartAndUnlock(tablet.device)) };
	await hangingRead;
	await replaceText(app, "Typed");
	expect(await loadText(app)).toBe("Typed");
	await app.session.lockVault();

	expect(app.session.state.getValue().status).toBe("locked");
});

test("a hanging read times out, and the run goes on to publish", async () => {
	const { phone, tablet } = await createSyncedPair();
	await insertEntity(phone, "Offloaded");
	await syncInOrder(phone);
	await replaceText(tablet, "Published");
	const hangingRead = hangNextRead(tablet);

	const run = syncInOrder(tablet, phone);
	await hangingRead;
	tablet.device.clock.advanceTime(DIRECTORY_TIMEOUT_MS);
	await run;

	expect(await loadText(phone)).toBe("Published");
});

test.each([
	["duplicated", false],
	["renamed", true],
])("%s files are harmless", async (_name, isOriginalDeleted) => {
	const synced = await createSyncedProject();
	const { disk, phone, documentId } = synced;
	for (const path of await disk.listPaths()) {
		await disk.writeFile(path.replace(".", " (conflicted copy)."), await disk.readFile(path));
		if (isOriginalDeleted) await disk.deleteFile(path);
	}

	const tablet = await joinTestDevice(synced);

	expect(await loadVersionTexts(tablet.vault, documentId)).toEqual(["Base"]);
	expect(await recordOperations(phone, () => syncInOrder(phone))).toEqual(["read", "read"]);
});

test("an emptied directory deletes nothing and is not refilled without confirmation", async () => {
	const { disk, phone } = await createEmptiedDirectory();

	expect(getSyncStatus(phone).state).toBe("emptied");
	expect(await loadText(phone)).toBe("Base");
	expect(await disk.listPaths()).toEqual([]);
});

test("a refilled directory holds the whole vault", async () => {
	const synced = await createEmptiedDirectory();

	await refillSyncDirectory(synced.phone.vault);
	await syncInOrder(synced.phone);

	expect(await loadText(await joinTestDevice(synced))).toBe("Base");
});
