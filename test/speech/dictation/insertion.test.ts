import { Transform } from "@tiptap/pm/transform";
import {
	insertIntoBody,
	insertIntoField,
	resolveFieldSelection,
} from "@/src/speech/dictation/insertion";
import {
	createBody,
	createBulletList,
	createCell,
	createCitation,
	createFootnote,
	createHeading,
	createListItem,
	createMarkedText,
	createParagraph,
	createTable,
} from "../../support/body-nodes";
import { extractRange } from "../../support/tagged-body";

function insertText(taggedBody, text) {
	const { body, range } = extractRange(taggedBody);
	const transform = new Transform(body);
	insertIntoBody(transform, range, text);
	transform.doc.check();
	return transform.doc.toJSON();
}

test.each([
	["‸", "It was late.", "It was late."],
	["One.‸", "Two.", "One. Two."],
	["One. ‸Three.", "Two.", "One. Two. Three."],
	["It came ‸by sea.", "On Monday.", "It came on Monday by sea."],
	["It came‸.", "From Ostrava.", "It came from Ostrava."],
	["She said “‸”", "Never.", "She said “Never.”"],
	['She said "‸"', "Never.", 'She said "Never."'],
	["At ‸ she left.", "9 p.m.", "At 9 p.m. she left."],
	["See Exhibit‸", "A.", "See Exhibit A."],
	["It came on «Monday» by sea.", "Friday.", "It came on Friday by sea."],
])("%j with dictation %j becomes %j", (taggedText, text, expectedText) => {
	expect(insertText(createBody(taggedText), text)).toEqual(createBody(expectedText).toJSON());
});

test.each([
	["a paragraph", createBody("A.‸ D."), createBody("A. B.", "C. D.")],
	["a heading", createBody(createHeading("A.‸")), createBody(createHeading("A. B."), "C.")],
	[
		"a list",
		createBody(createBulletList(createListItem("A.‸"))),
		createBody(createBulletList(createListItem("A. B.", "C."))),
	],
	[
		"a table",
		createBody(createTable(createCell("A.‸"), createCell("D."))),
		createBody(createTable(createCell("A. B.", "C."), createCell("D."))),
	],
	["a document without a cursor", createBody("D."), createBody("B.", "C. D.")],
])("two paragraphs are inserted into %s", (_description, taggedBody, expectedBody) => {
	expect(insertText(taggedBody, "B.\n\nC.")).toEqual(expectedBody.toJSON());
});

test("the text takes the formatting at the cursor", () => {
	expect(
		insertText(createBody(createParagraph(createMarkedText("bold", "One.‸"))), "Two."),
	).toEqual(createBody(createParagraph(createMarkedText("bold", "One. Two."))).toJSON());
});

test.each([
	["footnote", createFootnote("Note")],
	["citation", createCitation("p. 4")],
])("a selection with a %s is kept", (_name, reference) => {
	expect(insertText(createBody(createParagraph("«One. ", reference, "»")), "Two.")).toEqual(
		createBody(createParagraph("One. ", reference, " Two.")).toJSON(),
	);
});

test("a selection across paragraphs is kept", () => {
	expect(insertText(createBody("«One.", "Two.»"), "Three.")).toEqual(
		createBody("One.", "Two. Three.").toJSON(),
	);
});

test.each([
	[true, "Re: One.\n\nTwo."],
	[false, "Re: One. Two"],
])("a field with isMultiline %s becomes %j", (isMultiline, expectedValue) => {
	const content = { value: "Re:", selection: { start: 3, end: 3 } };

	expect(insertIntoField(content, "One.\n\nTwo.", isMultiline).value).toBe(expectedValue);
});

test("a selection in a field whose value has changed becomes a cursor at the end", () => {
	const target = { value: "Old text", selection: { start: 0, end: 3 } };

	expect(resolveFieldSelection("New text", target)).toEqual({ start: 8, end: 8 });
});
