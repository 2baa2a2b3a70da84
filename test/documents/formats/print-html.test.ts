import { writePrintHtml } from "@/src/documents/formats/print-html";
import {
	createBody,
	createCitationWithDetails,
	createFootnote,
	createListItem,
	createNodeWithAttributes,
	createParagraph,
} from "@/test/support/body-nodes";

const MARKUP = '"><img src=x>';

test.each([
	["a paragraph", createParagraph(MARKUP)],
	["a footnote", createParagraph(createFootnote(MARKUP))],
	["a citation", createParagraph(createCitationWithDetails({ title: MARKUP }))],
	[
		"a list attribute",
		createNodeWithAttributes("orderedList", { type: MARKUP }, createListItem("A")),
	],
])("markup in %s is escaped", (_location, block) => {
	expect(writePrintHtml(createBody(block))).toContain("&#34;&#62;&#60;img src=x&#62;");
});

test("footnotes and citations are listed after the text, in order", () => {
	const body = createBody(
		createParagraph("A", createFootnote("Ibid."), "B", createCitationWithDetails()),
	);

	expect(writePrintHtml(body)).toMatch(
		/A<sup><bdi>1<.*B<sup><bdi>2<.*<li .*Ibid.*<li .*Supply agreement/,
	);
});

test("adjacent references are separated by a comma", () => {
	const body = createBody(createParagraph(createFootnote("A"), createFootnote("B")));

	expect(writePrintHtml(body)).toContain("1</bdi></sup><sup>,</sup><sup><bdi>2");
});

test.each([
	["link", true],
	["pdf", false],
])("whether a %s citation shows its origin is %s", (sourceKind, isOriginExpected) => {
	const body = createBody(
		createParagraph(createCitationWithDetails({ sourceKind, origin: "ORIGIN" })),
	);

	expect(writePrintHtml(body).includes("ORIGIN")).toBe(isOriginExpected);
});
