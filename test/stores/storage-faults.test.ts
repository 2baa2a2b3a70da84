import { updateProject } from "@/src/actions/projects";
import { getErrorMessage } from "@/src/services/app-error";
import { getSettings } from "@/src/stores/settings";
import { ROOT_ID } from "@/src/stores/tables";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import {
	corruptCiphertext,
	loadAllTexts,
	readCiphertext,
	writeCiphertext,
} from "../support/test-records";
import { getStatus } from "../support/test-session";
import {
	addTestProject,
	createTestProject,
	launchApp,
	restartAndUnlock,
} from "../support/test-vault";

async function createTwoProjects() {
	const app = await createTestProject({ text: "First" });
	return {
		...app,
		database: app.services.database,
		other: await addTestProject(app.vault, { text: "Second" }),
	};
}

describe("corruption", () => {
	test("a corrupt record is counted, and the others still load", async () => {
		const { database, device, projectId, other } = await createTwoProjects();
		await corruptCiphertext(database, "records", projectId);

		const { vault } = await restartAndUnlock(device);

		expect(await vault.store.loadRecords("projects", ROOT_ID)).toMatchObject({
			records: [{ id: other.projectId }],
			unreadableCount: 1,
		});
	});

	test("a corrupt record is never overwritten", async () => {
		const { database, device, projectId } = await createTwoProjects();
		const expectedCiphertext = await corruptCiphertext(database, "records", projectId);
		const { services, vault } = await restartAndUnlock(device);

		const message = await updateProject(vault, projectId, { name: "Renamed" }).catch(
			getErrorMessage,
		);

		expect(message).toBe("This item is damaged and cannot be read. It has been kept as it is.");
		expect(await readCiphertext(services.database, "records", projectId)).toEqual(
			expectedCiphertext,
		);
	});

	test.each(["records", "contents"])(
		"a ciphertext copied to another row of %s is unreadable",
		async (sqlTable) => {
			const { database, device, documentId, other } = await createTwoProjects();
			await writeCiphertext(
				database,
				sqlTable,
				documentId,
				await readCiphertext(database, sqlTable, other.documentId),
			);

			const { vault } = await restartAndUnlock(device);

			await expect(vault.documents.openDocument(documentId)).rejects.toMatchObject({
				code: "recordUnreadable",
			});
		},
	);

	test("a row with a changed parent_id is not listed in the other project", async () => {
		const { database, device, documentId, other } = await createTwoProjects();
		await database.runTransaction([
			{
				sql: "UPDATE records SET parent_id = ? WHERE id = ?",
				params: [other.projectId, documentId],
			},
		]);

		const { vault } = await restartAndUnlock(device);

		expect(await vault.store.loadRecords("documents", other.projectId)).toMatchObject({
			records: [{ id: other.documentId }],
			unreadableCount: 1,
		});
	});

	test("corrupt settings keep research on the device", async () => {
		const app = await createTwoProjects();
		await corruptCiphertext(app.database, "records", getSettings(app.vault.store).id);

		const { vault } = await restartAndUnlock(app.device);

		expect(getSettings(vault.store).keepResearchLocal).toBe(true);
	});
});

test.each([
	[
		"vaultFormatTooNew",
		({ database }) => database.runTransaction([{ sql: "PRAGMA user_version = 99" }]),
	],
	[
		"vaultHeaderUnreadable",
		({ database }) => database.runTransaction([{ sql: "UPDATE vault_header SET json = '{'" }]),
	],
	[
		"storageFailed",
		({ device }) => device.disk.writeFile("vault.db", new Uint8Array(4_096).fill(7)),
	],
])("a vault that fails with %s is reported and left unchanged", async (code, alterVault) => {
	const app = await createTwoProjects();
	await alterVault(app);
	const expectedBytes = await app.device.disk.readFile("vault.db");

	const { session } = await launchApp(app.device);
	await expect(session.createVault(PASSPHRASE)).rejects.toThrow();

	expect(session.state.getValue()).toMatchObject({ status: "unavailable", failure: { code } });
	expect(Buffer.compare(await app.device.disk.readFile("vault.db"), expectedBytes)).toBe(0);
});

test("a corrupt database file can be erased", async () => {
	const device = createTestDevice();
	await device.disk.writeFile("vault.db", new Uint8Array(4_096).fill(7));
	const { session } = await launchApp(device);

	await session.eraseVault();

	expect(session.state.getValue().status).toBe("uninitialized");
});

describe("a full disk", () => {
	async function renameOnFullDisk() {
		const { device, vault, projectId } = await createTestProject({ name: "Case A" });
		device.conditions.setActive("diskFull", true);
		const message = await updateProject(vault, projectId, { name: "Renamed" }).catch(
			getErrorMessage,
		);
		return { message, project: vault.store.getRecord("projects", projectId) };
	}

	test("a commit's error names the cause", async () => {
		const { message } = await renameOnFullDisk();

		expect(message).toBe("This device is out of storage. Free some space, then try again.");
	});

	test("a commit changes nothing", async () => {
		expect((await renameOnFullDisk()).project.name).toBe("Case A");
	});

	test("the vault still unlocks and reads", async () => {
		const { device } = await createTwoProjects();

		device.conditions.setActive("diskFull", true);

		expect(await loadAllTexts(await restartAndUnlock(device))).toEqual(["First", "Second"]);
	});

	test("a failed setup can be repeated", async () => {
		const { device, session } = await launchApp(createTestDevice());
		device.conditions.setActive("diskFull", true);
		await expect(session.createVault(PASSPHRASE)).rejects.toMatchObject({ code: "storageFull" });

		device.conditions.setActive("diskFull", false);
		await session.createVault(PASSPHRASE);

		expect(getStatus(session)).toBe("unlocked");
	});
});
