import { adoptBranch } from "@/src/actions/branches-review";
import { insertDictation } from "@/src/actions/dictation";
import { MAX_DOCUMENT_WORD_COUNT } from "@/src/documents/word-count";
import { createFinishedBranch, loadBranch } from "../support/test-branch";
import { createTestProject, loadDocumentText } from "../support/test-vault";
import { openTestDocument } from "./scripted-page";

/** The first paragraph is one word. */
function createText(wordCount) {
	return `First\n${"a ".repeat(wordCount - 2)}a`;
}

const FULL_TEXT = createText(MAX_DOCUMENT_WORD_COUNT);

test("dictation can add the last permitted word", async () => {
	const text = createText(MAX_DOCUMENT_WORD_COUNT - 1);
	const { vault, controller, documentId } = await createTestProject({ text });

	await insertDictation(controller, "Last");

	expect(vault.store.getRecord("documents", documentId).wordCount).toBe(250_000);
});

test("dictation over the limit is refused and changes nothing", async () => {
	const { vault, controller, documentId } = await createTestProject({ text: FULL_TEXT });

	await expect(insertDictation(controller, "More")).rejects.toMatchObject({
		code: "documentTooLong",
	});

	expect(await loadDocumentText(vault, documentId)).toBe(FULL_TEXT);
});

test("a branch that would exceed the limit stays ready", async () => {
	const { vault, branch } = await createFinishedBranch(null, FULL_TEXT);

	await expect(adoptBranch(vault, branch)).rejects.toMatchObject({ code: "documentTooLong" });

	expect((await loadBranch(vault, branch.id)).branch.state).toBe("ready");
});

test("a body that is already over the limit accepts a change that adds no word", async () => {
	const { vault, controller, documentId, page } = await openTestDocument(FULL_TEXT);
	await page.typeText(" two more");

	await controller.applyChange((transform) => transform.delete(1, 6));

	expect(vault.store.getRecord("documents", documentId).wordCount).toBe(250_001);
});
