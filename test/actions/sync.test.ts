import {
	disableSync,
	enableSync,
	joinVault,
	mergeWithVault,
	pickSyncDirectory,
	pickVaultDirectory,
	resumeSync,
	syncVault,
} from "@/src/actions/sync";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import { loadAllTexts } from "../support/test-records";
import {
	createSyncDevice,
	createSyncedPair,
	createSyncedProject,
	DIRECTORY,
	getSyncStatus,
	listSyncPaths,
	loadText,
	recordOperations,
	replaceText,
	syncInOrder,
} from "../support/test-sync";
import { addTestProject, createTestVault, launchApp } from "../support/test-vault";

const OTHER_PASSPHRASE = "the tablet's own passphrase";

async function createOtherVault({ disk }) {
	const app = await launchApp(createSyncDevice("iPad", disk));
	const vault = await app.session.createVault(OTHER_PASSPHRASE);
	await addTestProject(vault, { text: "Tablet" });
	return { ...app, vault };
}

test("pickSyncDirectory reports whose vault a directory holds", async () => {
	const synced = await createSyncedProject();
	const apps = [await createTestVault(), synced.phone, await createOtherVault(synced)];

	const choices = await Promise.all(apps.map(({ vault }) => pickSyncDirectory(vault)));

	expect(choices.map((choice) => choice?.contents)).toEqual(["noVault", "thisVault", "otherVault"]);
});

test("enableSync refuses a wrong passphrase", async () => {
	const app = await createTestVault();

	await expect(enableSync(app.vault, DIRECTORY, "wrong")).rejects.toMatchObject({
		code: "wrongPassphrase",
	});
	expect(getSyncStatus(app).state).toBe("off");
});

test("disableSync stops all use of the directory", async () => {
	const { phone } = await createSyncedProject();
	await replaceText(phone, "Changed");

	await disableSync(phone.vault);

	expect(await recordOperations(phone, () => syncVault(phone.vault))).toEqual([]);
	expect(getSyncStatus(phone).state).toBe("off");
});

test("resumeSync publishes what was written while sync was off", async () => {
	const { phone, tablet } = await createSyncedPair();
	await disableSync(phone.vault);
	await replaceText(phone, "Changed");

	await resumeSync(phone.vault, DIRECTORY);
	await syncInOrder(phone, tablet);

	expect(await loadText(tablet)).toBe("Changed");
});

test("mergeWithVault gives both devices the projects of both vaults", async () => {
	const synced = await createSyncedProject();
	const tablet = await createOtherVault(synced);

	await mergeWithVault(tablet.vault, DIRECTORY, OTHER_PASSPHRASE, PASSPHRASE);
	await syncInOrder(tablet, synced.phone);

	for (const app of [synced.phone, tablet])
		expect((await loadAllTexts(app)).sort()).toEqual(["Base", "Tablet"]);
});

test.each([
	["wrong", PASSPHRASE, "wrongPassphrase"],
	[OTHER_PASSPHRASE, "wrong", "wrongSyncPassphrase"],
])(
	"mergeWithVault with %j and %j rejects with %s",
	async (currentPassphrase, otherPassphrase, code) => {
		const { vault } = await createOtherVault(await createSyncedProject());

		await expect(
			mergeWithVault(vault, DIRECTORY, currentPassphrase, otherPassphrase),
		).rejects.toMatchObject({ code });
	},
);

test("pickVaultDirectory refuses a directory without a vault", async () => {
	const { services } = await launchApp(createTestDevice());

	await expect(pickVaultDirectory(services)).rejects.toMatchObject({ code: "syncVaultNotFound" });
});

test("joinVault creates nothing while the key file is incomplete", async () => {
	const { disk } = await createSyncedProject();
	const [path] = await listSyncPaths(disk, ".key");
	await disk.writeFile(path, Buffer.from('{"formatVersion":1,"gen'));
	const { session } = await launchApp(createSyncDevice("iPad", disk));

	await expect(joinVault(session, DIRECTORY, PASSPHRASE)).rejects.toMatchObject({
		code: "syncKeyUnavailable",
	});
	expect(session.state.getValue().status).toBe("uninitialized");
});
