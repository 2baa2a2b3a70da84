import { createBodyFromText } from "@/src/documents/body";
import { stringifyByBlock } from "@/src/documents/version-json";
import { createVersionPreview } from "@/src/documents/version-preview";
import { createBoldText, createFootnote, createParagraphBody } from "../support/body-nodes";
import { generateText } from "../support/version-fixtures";

function previewBodies(before, after) {
	return createVersionPreview(stringifyByBlock(before), stringifyByBlock(after));
}

function previewTexts(before, after) {
	return previewBodies(createBodyFromText(before), createBodyFromText(after));
}

test("a preview shows the first change within its paragraph", () => {
	const { segments } = previewTexts(
		"Title\nOstrava agreed to deliver both turbines by 1 March.\nEnd",
		"Title\nOstrava agreed to deliver both turbines by 9 March.\nThe end",
	);

	expect(segments).toEqual([
		{ kind: "equal", text: "…both turbines by " },
		{ kind: "deleted", text: "1" },
		{ kind: "inserted", text: "9" },
		{ kind: "equal", text: " March." },
	]);
});

test.each([
	["edits in two paragraphs", "a b c\nkept\nd", "a c\nkept\nd e f", 2, 1],
	["a comma", "Yes he did", "Yes, he did", 0, 0],
	["a moved paragraph", "one two\nb\nc", "b\nc\none two", 2, 2],
])("a preview counts the words of %s", (_name, before, after, addedWordCount, removedWordCount) => {
	expect(previewTexts(before, after)).toMatchObject({
		change: "text",
		addedWordCount,
		removedWordCount,
	});
});

test("a preview shows an edit to a footnote", () => {
	const { segments } = previewBodies(
		createParagraphBody("Late.", createFootnote("Clause 4")),
		createParagraphBody("Late.", createFootnote("Clause 9")),
	);

	expect(segments).toContainEqual({ kind: "inserted", text: "9" });
});

test("a preview reports a change of formatting alone", () => {
	const preview = previewBodies(
		createParagraphBody("Late"),
		createParagraphBody(createBoldText("Late")),
	);

	expect(preview.change).toBe("formatting");
});

test("the preview of an unchanged body is its opening words", () => {
	expect(previewTexts("\nMotion", "\nMotion")).toMatchObject({
		change: "none",
		segments: [{ kind: "equal", text: "Motion" }],
	});
});

test("the preview of a wholly rewritten document stays small", () => {
	const preview = previewTexts(generateText(20_000, 1), generateText(20_000, 2));

	expect(JSON.stringify(preview).length).toBeLessThan(400);
});
