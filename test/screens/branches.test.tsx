import { screen } from "expo-router/testing-library";
import { createFootnote } from "../support/body-nodes";
import { fillField, pressButton, renderUnlockedApp } from "../support/render-app";
import {
	createFinishedBranch,
	insertText,
	loadBranch,
	mockReplies,
	REPLIES,
	startTestBranch,
} from "../support/test-branch";
import { createTestProject, loadDocumentText, restartAndUnlock } from "../support/test-vault";
import { trackOpenController } from "./open-controller";

test("a document without branches says how to get one", async () => {
	const app = await createTestProject();

	await renderUnlockedApp(app, `/documents/${app.documentId}/branches`);

	expect(await screen.findByText("No branches yet")).toBeOnTheScreen();
});

test("Retry turns a failed branch into a comparison", async () => {
	const app = await createFinishedBranch(["The plan.", { text: "Half a", ending: "failure" }]);
	await renderUnlockedApp(app, `/branches/${app.branch.id}`);
	await screen.findByText("Half a");

	await pressButton("Retry");

	expect(await screen.findByRole("button", { name: "Adopt" })).toBeOnTheScreen();
});

test("the comparison warns about a text that was cut off", async () => {
	const truncatedReply = { text: "The rev", ending: "truncated" };
	const app = await createFinishedBranch([...REPLIES.slice(0, 3), truncatedReply]);

	await renderUnlockedApp(app, `/branches/${app.branch.id}`);

	expect(await screen.findByText("This text was cut off")).toBeOnTheScreen();
});

test("an edited passage is replaced with the text that the user merged", async () => {
	const app = await createFinishedBranch();
	await insertText(app, 8, "Paper ");
	await renderUnlockedApp(app, `/branches/${app.branch.id}`);
	await pressButton("Adopt");

	await fillField("Text to adopt", "Harlow Paper Mills objected.");
	await pressButton("Merge");

	await screen.findByText("Adopted. The earlier text is in History.");
	const { vault } = await restartAndUnlock(app.device);
	expect(await loadDocumentText(vault, app.documentId)).toBe("Harlow Paper Mills objected.");
});

test("leaving a merge with typed text asks first", async () => {
	const app = await createFinishedBranch();
	await insertText(app, 8, "Paper ");
	await renderUnlockedApp(app, `/branches/${app.branch.id}`);
	await pressButton("Adopt");
	await fillField("Text to adopt", "Typed text");

	await pressButton("Back");

	expect(await screen.findByText("Leave without merging?")).toBeOnTheScreen();
});

describe("a passage that gains a footnote while its merge is shown", () => {
	async function renderOutdatedMerge() {
		const app = await createTestProject({ text: "It was late." });
		await app.controller.applyChange((transform) => transform.insert(13, createFootnote("Cited")));
		mockReplies(app, ["Plan.", "It was overdue.[^1]", "Critique.", "It was overdue.[^1]"]);
		const { branch } = await loadBranch(app.vault, await startTestBranch(app));
		const getController = trackOpenController();
		await renderUnlockedApp(app, `/branches/${branch.id}/merge`);
		await screen.findByRole("button", { name: "Edit first" });
		const controller = await getController();
		await controller.applyChange((transform) => transform.insert(3, createFootnote("Added")));
	}

	test("shows the text to adopt", async () => {
		await renderOutdatedMerge();

		await pressButton("Merge");

		await screen.findByText("You have edited this passage");
		expect(screen.getByLabelText("Text to adopt")).toBeOnTheScreen();
	});

	test("keeps a typed marker on its own footnote", async () => {
		await renderOutdatedMerge();
		await pressButton("Edit first");
		await fillField("Text to adopt", "It was very late.[^1]");

		await pressButton("Merge");

		await screen.findByText("You have edited this passage");
		expect(screen.getByLabelText("Text to adopt")).toHaveDisplayValue("It was very late.[^2]");
	});
});
