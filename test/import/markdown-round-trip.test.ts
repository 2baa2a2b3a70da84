import fc from "fast-check";
import { getFootnoteParagraphs, isFootnoteOrCitation } from "@/src/documents/formats/footnotes";
import { writeMarkdown } from "@/src/documents/formats/markdown-writer";
import { createArbitraryBody } from "@/test/support/arbitrary-body";
import { convertFile } from "./convert-file";

const SYNTAX_TEXTS = [
	..." \t*_~`#>|[]()<&!\\:.-+=^é漢א",
	"1. ",
	"<b>",
	"&amp;",
	"[^1]",
	"👩🏽‍⚖️",
	"notice",
];
const arbitraryText = fc.string({ unit: fc.constantFrom(...SYNTAX_TEXTS), minLength: 1 });

function isSpace(item) {
	return item.character?.trim() === "";
}

function isBlank(node) {
	return node.isText ? node.text.trim() === "" : !node.isLeaf && node.children.every(isBlank);
}

/**
 * Describes what Markdown can express. It has no blank paragraph or header row, no space at the
 * edge of a block and no text direction, and it holds a citation as a footnote.
 */
function describeNode(node) {
	const { name } = node.type;
	const marks = node.marks.map(({ type }) => type.name);
	if (node.isText) return [...node.text].map((character) => ({ character, marks }));
	if (isFootnoteOrCitation(node))
		return { footnote: getFootnoteParagraphs(node).flatMap(describeNode) };
	if ((name === "paragraph" || node.firstChild?.type.name === "tableHeader") && isBlank(node))
		return [];
	const children = node.children.flatMap(describeNode);
	while (children.length > 0 && isSpace(children[0])) children.shift();
	while (children.length > 0 && isSpace(children.at(-1))) children.pop();
	return { ...node.attrs, dir: undefined, [name]: children };
}

test("a body written as Markdown reads back the same", async () => {
	const bodies = createArbitraryBody(arbitraryText).filter(
		(body) => body.textContent.trim() !== "",
	);

	await fc.assert(
		fc.asyncProperty(bodies, async (expectedBody) => {
			const { body } = await convertFile("Brief.md", writeMarkdown(expectedBody));

			expect(describeNode(body)).toEqual(describeNode(expectedBody));
		}),
		{ seed: 4, numRuns: 200 },
	);
});
