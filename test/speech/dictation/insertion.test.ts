import { Transform } from "@tiptap/pm/transform";
import { insertIntoBody, insertIntoField } from "@/src/speech/dictation/insertion";
import {
	bulletList,
	cell,
	citation,
	doc,
	extractRange,
	footnote,
	heading,
	item,
	markedText,
	paragraph,
	table,
} from "../../support/tagged-body";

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
	expect(insertText(doc(taggedText), text)).toEqual(doc(expectedText).toJSON());
});

test.each([
	["a paragraph", doc("A.‸ D."), doc("A. B.", "C. D.")],
	["a heading", doc(heading("A.‸")), doc(heading("A. B."), "C.")],
	["a list", doc(bulletList(item("A.‸"))), doc(bulletList(item("A. B.", "C.")))],
	["a table", doc(table(cell("A.‸"), cell("D."))), doc(table(cell("A. B.", "C."), cell("D.")))],
	["a document without a cursor", doc("D."), doc("B.", "C. D.")],
])("two paragraphs are inserted into %s", (_description, taggedBody, expectedBody) => {
	expect(insertText(taggedBody, "B.\n\nC.")).toEqual(expectedBody.toJSON());
});

test("the text takes the formatting at the cursor", () => {
	expect(insertText(doc(paragraph(markedText("bold", "One.‸"))), "Two.")).toEqual(
		doc(paragraph(markedText("bold", "One. Two."))).toJSON(),
	);
});

test.each([
	["footnote", footnote("Note")],
	["citation", citation("p. 4")],
])("a selection with a %s is kept", (_name, reference) => {
	expect(insertText(doc(paragraph("«One. ", reference, "»")), "Two.")).toEqual(
		doc(paragraph("One. ", reference, " Two.")).toJSON(),
	);
});

test("a selection across paragraphs is kept", () => {
	expect(insertText(doc("«One.", "Two.»"), "Three.")).toEqual(doc("One.", "Two. Three.").toJSON());
});

test.each([
	[true, "Re: One.\n\nTwo."],
	[false, "Re: One. Two"],
])("a field with isMultiline %s becomes %j", (isMultiline, expectedValue) => {
	const content = { value: "Re:", selection: { start: 3, end: 3 } };

	expect(insertIntoField(content, "One.\n\nTwo.", isMultiline).value).toBe(expectedValue);
});
