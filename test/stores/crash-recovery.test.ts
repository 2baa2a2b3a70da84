import { deleteRecord } from "@/src/stores/changes";
import { crashAtEachTransaction } from "../support/crash-simulation";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import { loadAllTexts } from "../support/test-records";
import { getStatus } from "../support/test-session";
import {
	addTestProject,
	createTestProject,
	launchApp,
	restartAndUnlock,
} from "../support/test-vault";

describe("a crash at each transaction", () => {
	test("setup leaves no vault or one that unlocks", async () => {
		const states = await crashAtEachTransaction({
			createApp: () => launchApp(createTestDevice()),
			runAction: ({ session }) => session.createVault(PASSPHRASE),
			restartApp: launchApp,
			readState: async ({ session }) => {
				if (getStatus(session) === "locked") await session.unlockWithPassphrase(PASSPHRASE);
				return getStatus(session);
			},
		});

		expect(states).toEqual(["uninitialized", "unlocked", "unlocked"]);
	});

	test("creating, writing and locking leaves only complete projects", async () => {
		const states = await crashAtEachTransaction({
			createApp: () => createTestProject({ text: "First" }),
			runAction: ({ session, vault }) =>
				addTestProject(vault, { text: "Second" }).then(() => session.lockVault()),
			restartApp: restartAndUnlock,
			readState: async (app) => (await loadAllTexts(app)).join("|"),
		});

		expect([...new Set(states)]).toEqual(["First", "First|", "First|Second"]);
	});

	test("a deletion leaves a record with its blob, or neither", async () => {
		const states = await crashAtEachTransaction({
			createApp: () => createTestProject({ text: "First" }),
			runAction: async ({ services, vault, documentId, projectId }) => {
				await services.files.appendToBlob(documentId, new Uint8Array(8));
				await vault.store.commitChanges([deleteRecord(projectId)]);
			},
			restartApp: restartAndUnlock,
			readState: async (app) => ({
				texts: await loadAllTexts(app),
				blobCount: (await app.services.files.listBlobIds()).length,
			}),
		});

		expect(states).toEqual([
			{ texts: ["First"], blobCount: 1 },
			{ texts: [], blobCount: 0 },
		]);
	});
});
