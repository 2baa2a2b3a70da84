import { Transform } from "@tiptap/pm/transform";
import { insertQuotation } from "@/src/documents/quotation";
import {
	blockquote,
	bulletList,
	cell,
	citation,
	doc,
	extractRange,
	heading,
	item,
	paragraph,
	table,
} from "../support/tagged-body";

const CITATION = citation("p. 2");
const BLOCK = blockquote(paragraph("“firm”", CITATION));

function clipInto(taggedBody, quote = "firm") {
	const { body, range } = extractRange(taggedBody);
	const transform = new Transform(body);
	insertQuotation(transform, range.to, quote, CITATION.attrs.citation);
	return transform.doc.toJSON();
}

test.each([
	["an empty document", doc(paragraph()), doc(BLOCK, paragraph())],
	["the end of a paragraph", doc("One.‸", "Two."), doc("One.", BLOCK, paragraph(), "Two.")],
	["the start of a paragraph", doc("One.", "‸Two."), doc("One.", BLOCK, paragraph(), "Two.")],
	["a colon", doc("It says:‸"), doc("It says:", BLOCK, paragraph())],
	["a heading", doc(heading("Ti‸tle"), "Two."), doc(heading("Title"), BLOCK, paragraph(), "Two.")],
	[
		"a quotation",
		doc(blockquote("O‸ne"), "Two."),
		doc(blockquote("One"), BLOCK, paragraph(), "Two."),
	],
	[
		"an unplaced cursor",
		doc(heading("Title"), "One."),
		doc(heading("Title"), "One.", BLOCK, paragraph()),
	],
	[
		"an unplaced cursor above a table",
		doc(table(cell("A"))),
		doc(table(cell("A")), BLOCK, paragraph()),
	],
	["an unfinished sentence", doc("They are‸"), doc(paragraph("They are “firm”", CITATION))],
	["a selection", doc("A «very »date."), doc(paragraph("A very “firm”", CITATION, " date."))],
	[
		"a list item",
		doc(bulletList(item("One.‸"))),
		doc(bulletList(item(paragraph("One. “firm”", CITATION)))),
	],
])("insertQuotation at %s", (_name, taggedBody, expectedBody) => {
	expect(clipInto(taggedBody)).toEqual(expectedBody.toJSON());
});

test.each([
	["One  a.\n\nTwo.", ["“One a."], "Two.”"],
	["“Already quoted.”", [], "“Already quoted.”"],
	["if a <b and <b>c</b>", [], "“if a <b and <b>c</b>”"],
])("insertQuotation keeps the words of %j", (quote, firstLines, lastLine) => {
	const expectedBody = doc(blockquote(...firstLines, paragraph(lastLine, CITATION)), paragraph());

	expect(clipInto(doc(paragraph()), quote)).toEqual(expectedBody.toJSON());
});
