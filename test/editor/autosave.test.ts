import { Node } from "@tiptap/pm/model";
import { PASSPHRASE } from "../support/test-device";
import { loadDocumentText, restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";
import { loadVersionTexts, openTestDocument } from "./scripted-page";

function waitForStatus(controller, status) {
	return waitUntil(() => controller.saveState.getValue().status === status);
}

async function typeOnFullDisk(text) {
	const app = await openTestDocument();
	app.device.conditions.setActive("diskFull", true);
	await app.page.typeText(text);
	app.device.clock.advanceTime(600);
	await waitForStatus(app.controller, "failed");
	return app;
}

test("text reported as saved survives a crash", async () => {
	const { device, controller, page, documentId } = await openTestDocument();
	await page.typeText("Draft");

	device.clock.advanceTime(600);
	await waitForStatus(controller, "saved");

	const { vault } = await restartAndUnlock(device);
	expect(await loadDocumentText(vault, documentId)).toBe("Draft");
});

test("continuous typing is saved within three seconds", async () => {
	const { device, vault, controller, page, documentId } = await openTestDocument();

	for (const character of "abcdef") {
		await page.typeText(character);
		device.clock.advanceTime(500);
	}
	await waitForStatus(controller, "saved");

	expect(await loadDocumentText(vault, documentId)).toBe("abcdef");
});

test("a failed save reports its cause", async () => {
	const { controller } = await typeOnFullDisk("Draft");

	expect(controller.saveState.getValue().failure.code).toBe("storageFull");
});

test("a failed save is retried without further typing", async () => {
	const { device, vault, controller, documentId } = await typeOnFullDisk("Draft");

	device.conditions.setActive("diskFull", false);
	device.clock.advanceTime(5_000);
	await waitForStatus(controller, "saved");

	expect(await loadDocumentText(vault, documentId)).toBe("Draft");
});

test("a full disk is not reported when only the cursor moved", async () => {
	const { device, controller } = await openTestDocument("Draft");
	device.conditions.setActive("diskFull", true);
	controller.revealRange({ from: 3, to: 3 });

	await controller.flushEdits();

	expect(controller.saveState.getValue().status).toBe("saved");
});

test("going to the background saves without waiting for a suspended page", async () => {
	const { device, vault, controller, page, documentId } = await openTestDocument();
	await page.typeText("Draft");
	page.pauseMessages();

	device.isAppActive.setValue(false);
	await waitForStatus(controller, "saved");

	expect(await loadDocumentText(vault, documentId)).toBe("Draft");
});

test("locking keeps a keystroke that is still in transit", async () => {
	const { device, session, page, documentId } = await openTestDocument("Draf");
	page.pauseMessages();
	await page.typeText("t");

	const locking = session.lockVault();
	await waitUntil(() => page.findLastMessage("drain"));
	await page.resumeMessages();
	await locking;

	const { vault } = await restartAndUnlock(device);
	expect(await loadDocumentText(vault, documentId)).toBe("Draft");
});

test("text locked on a full disk is stored once there is space", async () => {
	const { device, session, documentId } = await typeOnFullDisk("Draft");

	await session.lockVault();
	device.conditions.setActive("diskFull", false);

	const vault = await session.unlockWithPassphrase(PASSPHRASE);
	expect(await loadDocumentText(vault, documentId)).toBe("Draft");
});

test("leaving keeps the keystrokes that arrived during a save", async () => {
	const { device, vault, page, documentId } = await openTestDocument();
	await page.typeText("Dra");
	device.clock.advanceTime(600);

	void page.typeText("f");
	void page.typeText("t");
	await page.link.disconnectPage();

	expect(await loadDocumentText(vault, documentId)).toBe("Draft");
});

test("a pause in writing adds one Version", async () => {
	const { device, vault, controller, page, documentId } = await openTestDocument();
	await page.typeText("First");
	device.clock.advanceTime(29_000);
	await page.typeText(" draft");

	device.clock.advanceTime(30_000);
	await controller.readState();

	expect(await loadVersionTexts(vault, documentId)).toEqual(["First draft"]);
});

test.each([
	{ deletedLength: 199, expectedVersions: [] },
	{ deletedLength: 200, expectedVersions: ["x".repeat(300)] },
])(
	"only a large deletion adds a Version of the text before it: $deletedLength characters",
	async ({ deletedLength, expectedVersions }) => {
		const { device, vault, controller, page, documentId } = await openTestDocument();
		await page.typeText("x".repeat(300));

		await page.deleteRange(1, 1 + deletedLength);
		device.clock.advanceTime(600);
		await waitForStatus(controller, "saved");

		expect(await loadVersionTexts(vault, documentId)).toEqual(expectedVersions);
	},
);

test.each([1, 5_000])(
	"a keystroke in %i paragraphs reads, serializes and stores none of them",
	async (paragraphCount) => {
		const { services, page } = await openTestDocument("Some words here.\n".repeat(paragraphCount));
		const serializeNode = jest.spyOn(Node.prototype, "toJSON");
		const traverseNode = jest.spyOn(Node.prototype, "nodesBetween");
		const readText = jest.spyOn(Node.prototype, "textBetween");
		const runTransaction = jest.spyOn(services.database, "runTransaction");

		await page.typeText("x");

		const callCounts = [serializeNode, traverseNode, readText, runTransaction].map(
			(spy) => spy.mock.calls.length,
		);
		jest.restoreAllMocks();
		// The one serialized node is the typed character.
		expect(callCounts).toEqual([1, 0, 0, 0]);
		expect(page.receivedMessages.at(-1)).toEqual({ type: "confirmSteps", stepCount: 1 });
	},
);
