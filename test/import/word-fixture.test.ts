import { readFileSync } from "node:fs";
import {
	createBody,
	createCell,
	createCellWithAttributes,
	createFootnote,
	createListItem,
	createNodeWithAttributes,
	createParagraph,
	createTableFromRows,
	createText,
} from "@/test/support/body-nodes";
import { writeDocx } from "@/test/support/write-docx";
import { convertFile } from "./convert-file";

function convertFixture() {
	return convertFile("brief.docx", readFileSync("test/fixtures/brief.docx"));
}

const CASE_FOOTNOTE = createNodeWithAttributes("footnote", {
	runs: [
		{ text: "See ", marks: [] },
		{ text: "Marsh v Tolland", marks: ["italic"] },
		{ text: " at [14].", marks: [] },
	],
});

const EXPECTED_BODY = createBody(
	createNodeWithAttributes("heading", { level: 1 }, "Skeleton argument"),
	createParagraph(
		"The claimant seeks ",
		createText("summary judgment", "bold"),
		".",
		CASE_FOOTNOTE,
		" The rules allow it.",
	),
	createNodeWithAttributes("heading", { level: 2 }, "The facts"),
	createNodeWithAttributes(
		"orderedList",
		null,
		createListItem(
			"Delivery was eleven weeks late.",
			createParagraph("1.1 Notice was given:"),
			createParagraph("(a) by letter; and"),
			createParagraph("(b) by email."),
		),
		createListItem("The agreement provides:"),
	),
	createNodeWithAttributes("blockquote", null, createParagraph("Time is of the essence.")),
	createNodeWithAttributes("heading", { level: 2 }, "The loss"),
	createNodeWithAttributes(
		"orderedList",
		{ start: 3 },
		createNodeWithAttributes(
			"listItem",
			null,
			createParagraph("The loss is not disputed.", createFootnote("Defence, § 9.\nReply, § 2.")),
		),
	),
	createTableFromRows(
		[
			createCellWithAttributes("Head of loss", { colspan: 2 }, "tableHeader"),
			createCellWithAttributes("Amount", null, "tableHeader"),
		],
		[
			createCellWithAttributes("Storage", { rowspan: 2 }),
			createCell("March"),
			createNodeWithAttributes(
				"tableCell",
				null,
				createParagraph("£4,200", createFootnote("Net of tax.")),
			),
		],
		[createCell("April"), createCell("£3,900")],
	),
	createNodeWithAttributes("heading", { level: 2 }, "Relief"),
	createNodeWithAttributes(
		"bulletList",
		null,
		createListItem(
			"Damages",
			createNodeWithAttributes("bulletList", null, createListItem("with interest")),
		),
		createListItem("Costs"),
	),
	createNodeWithAttributes("paragraph", { dir: "rtl" }, "ההסכם נחתם בחיפה."),
	createParagraph("Served on the defendant."),
	createParagraph("Time estimate: one day"),
);

test("a brief saved by LibreOffice keeps its text and structure", async () => {
	const { body } = await convertFixture();

	expect(body.toJSON()).toEqual(EXPECTED_BODY.toJSON());
});

test("everything that the brief loses or changes is counted", async () => {
	const { noticeCounts } = await convertFixture();

	expect(noticeCounts).toEqual({
		comment: 1,
		endnote: 1,
		fixedNumber: 3,
		headerOrFooter: 1,
		linkUrl: 1,
		pageLayout: 1,
		textBox: 1,
		trackedChange: 2,
	});
});

test("the brief is unchanged after an export to Word and a second import", async () => {
	const { body } = await convertFixture();

	const { body: reimportedBody } = await convertFile("brief.docx", await writeDocx(body));

	expect(reimportedBody.toJSON()).toEqual(EXPECTED_BODY.toJSON());
});
