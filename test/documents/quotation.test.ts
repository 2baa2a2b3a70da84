import { Transform } from "@tiptap/pm/transform";
import { insertQuotation } from "@/src/documents/quotation";
import {
	createBlockquote,
	createBody,
	createBulletList,
	createCell,
	createCitation,
	createHeading,
	createListItem,
	createParagraph,
	createTable,
} from "../support/body-nodes";
import { extractRange } from "../support/tagged-body";

const CITATION = createCitation("p. 2");
const BLOCK = createBlockquote(createParagraph("“firm”", CITATION));

function insertQuote(taggedBody, quote = "firm") {
	const { body, range } = extractRange(taggedBody);
	const transform = new Transform(body);
	insertQuotation(transform, range.to, quote, CITATION.attrs.citation);
	return transform.doc.toJSON();
}

test.each([
	["an empty document", createBody(createParagraph()), createBody(BLOCK, createParagraph())],
	[
		"the end of a paragraph",
		createBody("One.‸", "Two."),
		createBody("One.", BLOCK, createParagraph(), "Two."),
	],
	[
		"the start of a paragraph",
		createBody("One.", "‸Two."),
		createBody("One.", BLOCK, createParagraph(), "Two."),
	],
	["a colon", createBody("It says:‸"), createBody("It says:", BLOCK, createParagraph())],
	[
		"a heading",
		createBody(createHeading("Ti‸tle"), "Two."),
		createBody(createHeading("Title"), BLOCK, createParagraph(), "Two."),
	],
	[
		"a quotation",
		createBody(createBlockquote("O‸ne"), "Two."),
		createBody(createBlockquote("One"), BLOCK, createParagraph(), "Two."),
	],
	[
		"an unplaced cursor",
		createBody(createHeading("Title"), "One."),
		createBody(createHeading("Title"), "One.", BLOCK, createParagraph()),
	],
	[
		"an unplaced cursor above a table",
		createBody(createTable(createCell("A"))),
		createBody(createTable(createCell("A")), BLOCK, createParagraph()),
	],
	[
		"an unfinished sentence",
		createBody("They are‸"),
		createBody(createParagraph("They are “firm”", CITATION)),
	],
	[
		"a selection",
		createBody("A «very »date."),
		createBody(createParagraph("A very “firm”", CITATION, " date.")),
	],
	[
		"a list item",
		createBody(createBulletList(createListItem("One.‸"))),
		createBody(createBulletList(createListItem(createParagraph("One. “firm”", CITATION)))),
	],
])(
	"insertQuotation selects a block or inline quotation at %s",
	(_name, taggedBody, expectedBody) => {
		expect(insertQuote(taggedBody)).toEqual(expectedBody.toJSON());
	},
);

test.each([
	["One  a.\n\nTwo.", ["“One a."], "Two.”"],
	["“Already quoted.”", [], "“Already quoted.”"],
	["if a <b and <b>c</b>", [], "“if a <b and <b>c</b>”"],
])("insertQuotation keeps the words of %j", (quote, firstLines, lastLine) => {
	const expectedBody = createBody(
		createBlockquote(...firstLines, createParagraph(lastLine, CITATION)),
		createParagraph(),
	);

	expect(insertQuote(createBody(createParagraph()), quote)).toEqual(expectedBody.toJSON());
});
