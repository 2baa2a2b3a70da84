import { getPlainText } from "@/src/documents/body";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { createBody, createParagraph } from "../support/body-nodes";
import { createTestProject, loadDocumentText, restartAndUnlock } from "../support/test-vault";
import { openTestDocument, ScriptedPage } from "./scripted-page";

function insertPrefix(transform) {
	transform.insert(1, bodySchema.text("Re: "));
}

async function readText(controller) {
	return getPlainText((await controller.readState()).body);
}

test("typing during applyChange ends up in both the page and the replica", async () => {
	const { controller, page } = await openTestDocument("Draft");

	await controller.applyChange((transform) => {
		void page.typeText(" t");
		void page.typeText("wo");
		insertPrefix(transform);
	});

	expect(await readText(controller)).toBe("Re: Draft two");
	expect(page.getText()).toBe("Re: Draft two");
});

test("a drain that overlaps applyChange waits for the rebased keystroke", async () => {
	const { controller, page } = await openTestDocument("Draft");
	let reading = Promise.resolve("");

	await controller.applyChange((transform) => {
		void page.typeText("s");
		reading = readText(controller);
		insertPrefix(transform);
	});

	expect(await reading).toBe("Re: Drafts");
});

test("a change that cannot be stored reaches neither the page nor the replica", async () => {
	const { device, controller, page } = await openTestDocument("Draft");
	device.conditions.setActive("diskFull", true);

	await expect(controller.applyChange(insertPrefix)).rejects.toMatchObject({ code: "storageFull" });

	expect([page.getText(), await readText(controller)]).toEqual(["Draft", "Draft"]);
});

test("a change that breaks the schema is not stored", async () => {
	const { vault, controller, documentId } = await openTestDocument("Draft");
	const emptyList = bodySchema.nodes.bulletList.create();

	await expect(
		controller.applyChange((transform) => transform.insert(0, emptyList)),
	).rejects.toThrow();

	expect(await loadDocumentText(vault, documentId)).toBe("Draft");
});

test("a page that never answers delays a read only until the timeout", async () => {
	const { device, controller, page } = await openTestDocument("Draft");
	page.pauseMessages();

	const reading = readText(controller);
	device.clock.advanceTime(2_000);

	expect(await reading).toBe("Draft");
});

test("a reloaded page continues from the unsaved text", async () => {
	const { controller, page } = await openTestDocument();
	await page.typeText("Before");

	await page.loadPage();
	await page.typeText(" and after");

	expect(await readText(controller)).toBe("Before and after");
});

test("a page whose step does not apply is reloaded", async () => {
	const { page } = await openTestDocument("Draft");

	await page.postMessage({
		type: "update",
		revision: page.revision,
		steps: [{ stepType: "replace", from: 90, to: 99 }],
	});

	expect(page.receivedMessages.map(({ type }) => type)).toEqual(["load", "load"]);
});

test("a page edits again after a second page of the same document closes", async () => {
	const { controller, page } = await openTestDocument("One");
	const secondPage = new ScriptedPage(controller);
	await secondPage.loadPage();
	await secondPage.typeText(" two");

	await secondPage.link.disconnectPage();
	await page.typeText(" three");

	expect(await readText(controller)).toBe("One two three");
});

test("typing does not notify the toolbar while its state is unchanged", async () => {
	const { controller, page } = await openTestDocument();
	await page.typeText("a");
	const listener = jest.fn();
	controller.toolbarState.subscribe(listener);

	await page.typeText("b");

	expect(listener).not.toHaveBeenCalled();
});

test("a range revealed before the page loads is its initial selection", async () => {
	const { controller } = await createTestProject({ text: "Find this word" });
	const page = new ScriptedPage(controller);

	controller.revealRange({ from: 6, to: 10 });
	await page.loadPage();

	expect(page.findLastMessage("load").selection).toEqual({ from: 6, to: 10 });
});

test("the cursor position survives a restart", async () => {
	const { device, controller, page, documentId } = await openTestDocument("Find this word");
	controller.revealRange({ from: 6, to: 6 });
	await page.link.disconnectPage();

	const { vault } = await restartAndUnlock(device);

	const { selection } = await vault.documents.openDocument(documentId);
	expect(selection.getValue()).toEqual({ from: 6, to: 6 });
});

test("an external commit does not move the page's cursor while text is selected", async () => {
	const { controller, documentId, page } = await openTestDocument("Draft");
	const body = createBody(createParagraph("Synced"), createParagraph("Draft"));
	controller.revealRange({ from: 1, to: 6 });

	await controller.runExternalCommit(async () => new Map([[documentId, body]]));

	expect(page.findLastMessage("applySteps").cursorPosition).toBeNull();
});
