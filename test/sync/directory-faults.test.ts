import { refillSyncDirectory, syncVault } from "@/src/actions/sync";
import { DIRECTORY_TIMEOUT_MS } from "@/src/sync/directory-client";
import { UNLOCK_DELAY_MS } from "@/src/sync/sync-triggers";
import { loadVersionTexts } from "../editor/scripted-page";
import { insertEntity } from "../support/research-records";
import {
	createSyncedPair,
	createSyncedProject,
	getSyncStatus,
	joinTestDevice,
	listSyncPaths,
	loadText,
	recordOperations,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { restartAndUnlock } from "../support/test-vault";

async function createEmptiedDirectory() {
	const synced = await createSyncedProject();
	for (const path of await synced.disk.listPaths()) await synced.disk.deleteFile(path);
	await syncInOrder(synced.phone);
	return synced;
}

async function createConflictCopies(isOriginalDeleted) {
	const synced = await createSyncedProject();
	const { disk } = synced;
	for (const path of await disk.listPaths()) {
		await disk.writeFile(path.replace(".", " (conflicted copy)."), await disk.readFile(path));
		if (isOriginalDeleted) await disk.deleteFile(path);
	}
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

test("a pack that arrives after its successor is still imported", async () => {
	const synced = await createSyncedProject();
	const { disk, phone, documentId } = synced;
	const [firstPath] = await listSyncPaths(disk, ".pack");
	const firstBytes = await disk.readFile(firstPath);
	await replaceText(phone, "Base, extended");
	await syncVault(phone.vault);
	await disk.deleteFile(firstPath);
	const tablet = await joinTestDevice(synced);

	await disk.writeFile(firstPath, firstBytes);
	await syncInOrder(tablet);

	expect(await loadVersionTexts(tablet.vault, documentId)).toEqual(["Base", "Base, extended"]);
});

describe("a hanging read after an unlock", () => {
	async function unlockWithHangingRead() {
		const { phone, tablet } = await createSyncedPair();
		await replaceText(phone, "Offloaded");
		await syncInOrder(phone);
		const hangingRead = hangNextRead(tablet);
		const app = { ...tablet, ...(await restartAndUnlock(tablet.device)) };
		tablet.device.clock.advanceTime(UNLOCK_DELAY_MS);
		await hangingRead;
		return app;
	}

	test("does not block an edit", async () => {
		const app = await unlockWithHangingRead();

		await replaceText(app, "Typed");

		expect(await loadText(app)).toBe("Typed");
	});

	test("does not block a lock", async () => {
		const { session } = await unlockWithHangingRead();

		await session.lockVault();

		expect(session.state.getValue().status).toBe("locked");
	});
});

test("a run publishes after a hanging read times out", async () => {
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

describe.each([
	["duplicated", false],
	["renamed", true],
])("%s files", (_name, isOriginalDeleted) => {
	test("are imported once by a joining device", async () => {
		const synced = await createConflictCopies(isOriginalDeleted);

		const tablet = await joinTestDevice(synced);

		expect(await loadVersionTexts(tablet.vault, synced.documentId)).toEqual(["Base"]);
	});

	test("are not published again", async () => {
		const { phone } = await createConflictCopies(isOriginalDeleted);

		expect(await recordOperations(phone, () => syncInOrder(phone))).toEqual(["read", "read"]);
	});
});

test("an emptied directory sets the state to emptied", async () => {
	const { phone } = await createEmptiedDirectory();

	expect(getSyncStatus(phone).state).toBe("emptied");
});

test("an emptied directory deletes nothing on the device", async () => {
	const { phone } = await createEmptiedDirectory();

	expect(await loadText(phone)).toBe("Base");
});

test("an emptied directory is not refilled without confirmation", async () => {
	const { disk } = await createEmptiedDirectory();

	expect(await disk.listPaths()).toEqual([]);
});

test("a refilled directory holds the whole vault", async () => {
	const synced = await createEmptiedDirectory();

	await refillSyncDirectory(synced.phone.vault);
	await syncInOrder(synced.phone);

	expect(await loadText(await joinTestDevice(synced))).toBe("Base");
});
