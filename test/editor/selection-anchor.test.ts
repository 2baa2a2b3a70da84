import { createSelectionAnchor, resolveSelectionAnchor } from "@/src/editor/selection-anchor";
import { createBody } from "../support/body-nodes";
import { extractRange } from "../support/tagged-body";
import { createTestProject } from "../support/test-vault";

function createAnchor(taggedTexts) {
	const { body, range } = extractRange(createBody(...taggedTexts));
	return createSelectionAnchor(body, range);
}

test.each([
	["the body is unchanged", ["A «old» B"], ["A «old» B"]],
	["a paragraph was added above", ["A «old» B"], ["Added", "A «old» B"]],
	["an equal paragraph has not moved", ["Denied", "«Denied»"], ["Denied", "«Denied»", "Added"]],
])("an anchor resolves to the selected text if %s", (_name, oldTexts, newTexts) => {
	const { body, range } = extractRange(createBody(...newTexts));

	expect(resolveSelectionAnchor(body, createAnchor(oldTexts))).toEqual(range);
});

test.each([
	["the selected text was edited", ["A «old» B"], ["A new B"]],
	["the selected text is now only in another paragraph", ["A «old» B"], ["C old D"]],
	["its paragraph was deleted and an equal one remains", ["«Denied»", "Denied"], ["Denied"]],
	["its paragraph was copied", ["«Denied»"], ["Denied", "Denied"]],
	["equal paragraphs have moved", ["Denied", "«Denied»"], ["Added", "Denied", "Denied"]],
])("an anchor does not resolve if %s", (_name, oldTexts, newTexts) => {
	expect(resolveSelectionAnchor(createBody(...newTexts), createAnchor(oldTexts))).toBeUndefined();
});

test("a selection across paragraphs has no anchor", () => {
	expect(createAnchor(["«One", "Two»"])).toBeUndefined();
});

test("restoreSelection collapses another selection if the anchor does not resolve", async () => {
	const { controller } = await createTestProject({ text: "A new B" });
	controller.revealRange({ from: 1, to: 2 });

	controller.restoreSelection(createAnchor(["A «old» B"]));

	expect(controller.selection.getValue()).toEqual({ from: 2, to: 2 });
});
