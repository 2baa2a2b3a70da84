import fc from "fast-check";
import { createBodyFromText } from "@/src/documents/body";
import { compareBodies } from "@/src/documents/version-comparison";
import { createArbitraryBody } from "../support/arbitrary-body";
import {
	createBoldText,
	createFootnote,
	createNode,
	createParagraphBody,
} from "../support/body-nodes";

function compareTexts(before, after) {
	return compareBodies(createBodyFromText(before), createBodyFromText(after));
}

test("equal bodies have no rows", async () => {
	expect(await compareTexts("Same", "Same")).toEqual([]);
});

test("unchanged paragraphs collapse, except those beside a change", async () => {
	const rows = await compareTexts("a\nb\nc\nold\nd\ne", "a\nb\nc\nnew\nd\ne");

	expect(rows.map(({ kind }) => kind)).toEqual([
		"collapsed",
		"unchanged",
		"edited",
		"unchanged",
		"unchanged",
	]);
});

test.each([
	["bold text", createNode("paragraph", createBoldText("Late"))],
	["a heading", createNode("heading", "Late")],
	["a quotation", createNode("blockquote", createNode("paragraph", "Late"))],
])("a paragraph that became %s is reformatted", async (_name, block) => {
	const after = createNode("doc", createNode("paragraph", "New"), block);

	expect((await compareBodies(createParagraphBody("Late"), after)).map(({ kind }) => kind)).toEqual(
		["edited", "reformatted"],
	);
});

test("an edit to a footnote is a change of words", async () => {
	const [row] = await compareBodies(
		createParagraphBody("Late.", createFootnote("Clause 4")),
		createParagraphBody("Late.", createFootnote("Clause 9")),
	);

	expect(row.segments).toContainEqual({ kind: "inserted", text: "9" });
});

test("a split paragraph shows its new break", async () => {
	const [row] = await compareTexts("One. Two.", "One. \nTwo.");

	expect(row.segments.at(-1)).toEqual({ kind: "inserted", text: "¶" });
});

test("appending any blocks gives an edited row", async () => {
	await fc.assert(
		fc.asyncProperty(createArbitraryBody(), createArbitraryBody(), async (before, addition) => {
			const after = createNode("doc", ...before.children, ...addition.children);

			expect((await compareBodies(before, after)).map(({ kind }) => kind)).toContain("edited");
		}),
		{ seed: 1 },
	);
});

test("interleaved comparisons give the rows that each gives alone", async () => {
	const [first, second, third] = [2, 3, 5].map((factor) =>
		createBodyFromText(Array.from({ length: 2_000 }, (_, index) => index * factor).join(" ")),
	);
	const expectedRows = [await compareBodies(first, second), await compareBodies(third, first)];

	const rows = await Promise.all([
		compareBodies(first, second, jest.fn()),
		compareBodies(third, first, jest.fn()),
	]);

	expect(rows).toEqual(expectedRows);
});

test("the last reported fraction is 1", async () => {
	const onProgress = jest.fn();

	await compareBodies(
		createBodyFromText("a\nb"),
		createBodyFromText("a\nc"),
		jest.fn(),
		onProgress,
	);

	expect(onProgress).toHaveBeenLastCalledWith(1);
});
