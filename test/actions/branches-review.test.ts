import { discardBranch } from "@/src/actions/branches";
import { adoptBranch, adoptProposal, loadMerge } from "@/src/actions/branches-review";
import { createFinishedBranch, insertText, PASSAGE, REPLIES } from "../support/test-branch";
import { loadDocumentText, restartAndUnlock } from "../support/test-vault";

test("adoptBranch replaces the passage, also after a restart", async () => {
	const { device, documentId, branch } = await createFinishedBranch(REPLIES, `${PASSAGE}\nNext.`);
	const { vault } = await restartAndUnlock(device);

	await adoptBranch(vault, branch);

	expect(await loadDocumentText(vault, documentId)).toBe("The revision.\nNext.");
});

test("adoptBranch adds a labelled Version", async () => {
	const { vault, documentId, branch } = await createFinishedBranch();

	await adoptBranch(vault, branch);

	const { records } = await vault.store.loadRecords("versions", documentId);
	expect(records.at(-1)).toMatchObject({ kind: "adopted", label: "Adopted pressure-test" });
});

test.each(["", "No changes needed.", "I'm sorry, but I can't help with that.", "The critique."])(
	"the draft is adopted if the revision is %j",
	async (revision) => {
		const { vault, documentId, branch } = await createFinishedBranch([
			...REPLIES.slice(0, 3),
			revision,
		]);

		await adoptBranch(vault, branch);

		expect(await loadDocumentText(vault, documentId)).toBe("The first draft.");
	},
);

test("a discarded branch cannot be adopted", async () => {
	const { vault, documentId, branch } = await createFinishedBranch();
	await discardBranch(vault, branch.id);

	await expect(adoptBranch(vault, branch)).rejects.toMatchObject({ code: "branchStateChanged" });

	expect(await loadDocumentText(vault, documentId)).toBe(PASSAGE);
});

test("an edited body requires a merge", async () => {
	const app = await createFinishedBranch();
	await insertText(app, 1, "But ");

	expect(await adoptBranch(app.vault, app.branch)).toBe("mergeRequired");
	expect(await loadDocumentText(app.vault, app.documentId)).toBe(`But ${PASSAGE}`);
});

test("an edit that was undone requires no merge", async () => {
	const app = await createFinishedBranch();
	await insertText(app, 1, "But ");
	await app.controller.commitVersion();
	await app.controller.applyChange((transform) => transform.delete(1, 5));
	await app.controller.commitVersion();

	expect(await adoptBranch(app.vault, app.branch)).toBe("adopted");
});

test("a merge keeps the edits outside the passage", async () => {
	const app = await createFinishedBranch();
	await insertText(app, 1, "First this. ");

	await adoptProposal(app.vault, app.branch, await loadMerge(app.vault, app.branch));

	expect(await loadDocumentText(app.vault, app.documentId)).toBe("First this. The revision.");
});

test("a merge is refused if the body changes again", async () => {
	const app = await createFinishedBranch();
	const merge = await loadMerge(app.vault, app.branch);
	await insertText(app, 1, "But ");

	await expect(adoptProposal(app.vault, app.branch, merge)).rejects.toMatchObject({
		code: "bodyChanged",
	});
});
