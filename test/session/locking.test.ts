import { v4 as createId } from "uuid";
import { ROOT_ID } from "@/src/stores/tables";
import { PASSPHRASE } from "../support/test-device";
import { waitUntilLocked } from "../support/test-session";
import {
	createTestProject,
	createTestVault,
	loadDocumentText,
	restartAndUnlock,
} from "../support/test-vault";
import { waitUntil } from "../support/wait-until";

const FORM_KEY = { ownerId: ROOT_ID, formName: "newProject" };
const TYPING_STEP = {
	stepType: "replace",
	from: 1,
	to: 1,
	slice: { content: [{ type: "text", text: "Typed" }] },
};

/** Connects an editor page that holds the text "Typed" and sends it only when it is drained. */
async function createProjectWithUnsentText() {
	const app = await createTestProject();
	const unsentSteps = [TYPING_STEP];
	const link = app.controller.connectPage(({ type }) => {
		if (type !== "drain") return;
		void link.receiveMessage({
			type: "update",
			revision: 1,
			steps: unsentSteps.splice(0),
			selection: { from: 6, to: 6 },
			toolbarState: undefined,
		});
		void link.receiveMessage({ type: "drained", revision: 1 });
	});
	await link.receiveMessage({ type: "ready" });
	return app;
}

async function lockOnFullDisk() {
	const app = await createProjectWithUnsentText();
	app.device.conditions.setActive("diskFull", true);
	await app.session.lockVault();
	return app;
}

async function loadTextAfterRestart({ device, documentId }) {
	return loadDocumentText((await restartAndUnlock(device)).vault, documentId);
}

test("a manual lock stores text that the editor page has not sent yet", async () => {
	const app = await createProjectWithUnsentText();

	await app.session.lockVault();

	expect(await loadTextAfterRestart(app)).toBe("Typed");
});

test("an auto-lock stores text that the editor page has not sent yet", async () => {
	const app = await createProjectWithUnsentText();

	app.device.clock.advanceTime(300_000);
	await waitUntilLocked(app.session);

	expect(await loadTextAfterRestart(app)).toBe("Typed");
});

test("leaving the app stores typed text", async () => {
	const app = await createProjectWithUnsentText();

	app.device.isAppActive.setValue(false);
	await waitUntil(() => loadDocumentText(app.vault, app.documentId));

	expect(await loadTextAfterRestart(app)).toBe("Typed");
});

test("a lock on a full disk stores the text when space is free", async () => {
	const app = await lockOnFullDisk();

	app.device.conditions.setActive("diskFull", false);
	app.device.clock.advanceTime(5_000);
	await waitUntil(() => !app.vault.writeQueue.pendingFailure.getValue());

	expect(await loadTextAfterRestart(app)).toBe("Typed");
});

test("unlocking on a full disk shows the text that is not stored yet", async () => {
	const { session, documentId } = await lockOnFullDisk();

	const vault = await session.unlockWithPassphrase(PASSPHRASE);

	const controller = await vault.documents.openDocument(documentId);
	expect((await controller.readState()).body.textContent).toBe("Typed");
});

test("unlocking on a full disk lists the Version that is not stored yet", async () => {
	const { session, documentId } = await lockOnFullDisk();

	const { store } = await session.unlockWithPassphrase(PASSPHRASE);

	expect((await store.loadRecords("versions", documentId)).records).toMatchObject([
		{ wordCount: 1 },
	]);
});

test("text that is not stored yet survives a second lock", async () => {
	const app = await lockOnFullDisk();
	await (await app.session.unlockWithPassphrase(PASSPHRASE)).documents.openDocument(app.documentId);
	await app.session.lockVault();

	app.device.conditions.setActive("diskFull", false);
	await app.session.unlockWithPassphrase(PASSPHRASE);

	expect(await loadTextAfterRestart(app)).toBe("Typed");
});

test("a locked store has no cached record", async () => {
	const { session, vault, projectId } = await createTestProject();

	await session.lockVault();

	expect(vault.store.getRecord("projects", projectId)).toBeUndefined();
});

test("a locked store rejects a load", async () => {
	const { session, vault } = await createTestProject();

	await session.lockVault();

	await expect(vault.store.loadRecords("projects", ROOT_ID)).rejects.toMatchObject({
		code: "vaultLocked",
	});
});

describe("form drafts", () => {
	const form = { ...FORM_KEY, getUnsavedValues: () => ({ name: "Case" }) };

	async function lockAndRestart({ device, session }) {
		await session.lockVault();
		return (await restartAndUnlock(device)).vault;
	}

	test("an open form's input is restored exactly once", async () => {
		const app = await createTestVault();
		app.vault.formDrafts.registerForm(form);

		const { formDrafts } = await lockAndRestart(app);

		expect(await formDrafts.takeDraft(FORM_KEY)).toEqual({ name: "Case" });
		expect(await formDrafts.takeDraft(FORM_KEY)).toBeUndefined();
	});

	test("a closed form leaves no draft", async () => {
		const app = await createTestVault();
		const unregisterForm = app.vault.formDrafts.registerForm(form);
		unregisterForm();

		const { formDrafts } = await lockAndRestart(app);

		expect(await formDrafts.takeDraft(FORM_KEY)).toBeUndefined();
	});

	test("a form whose owner was deleted does not block the others", async () => {
		const app = await createTestVault();
		app.vault.formDrafts.registerForm({ ...form, ownerId: createId() });
		app.vault.formDrafts.registerForm(form);

		const { formDrafts } = await lockAndRestart(app);

		expect(await formDrafts.takeDraft(FORM_KEY)).toEqual({ name: "Case" });
	});
});
