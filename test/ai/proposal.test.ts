import { createMerge } from "@/src/ai/proposal";
import {
	createBody,
	createCell,
	createFootnote,
	createMarkedText,
	createParagraph,
	createTable,
} from "../support/body-nodes";
import { extractRange } from "../support/tagged-body";

const BASE = createBody("First point.", "Lead. «The date was firm.» Tail.", "Last point.");

function createTestMerge(taggedBody, taggedBase = BASE, markup = "New.") {
	const { body, range } = extractRange(taggedBody);
	return {
		merge: createMerge({ ...extractRange(taggedBase), markup }, body),
		expectedRange: range,
	};
}

test.each([
	[
		"edits on both sides",
		createBody("Added.", "First.", "Now. «The date was firm.» End.", "Last one."),
	],
	["a move", createBody("Last point.", "First point.", "«The date was firm.»")],
	[
		"a copy elsewhere",
		createBody("The date was firm.", "First point.", "Lead. «The date was firm.» Tail."),
	],
])("an untouched passage is found after %s", (_name, body) => {
	const { merge, expectedRange } = createTestMerge(body);

	expect(merge).toMatchObject({ range: expectedRange, isPassageUnchanged: true });
});

test.each([
	["a word inside it", createBody("Added.", "First point.", "Lead. «The date stayed firm.» Tail.")],
	[
		"its first word",
		createBody("First point.", "Lead. «That date was firm.» Tail.", "Last point."),
	],
	["a split", createBody("First point.", "Lead. «The date", "was firm.» Tail.", "Last point.")],
	[
		"formatting",
		createBody(
			createParagraph("Lead. «The ", createMarkedText("bold", "date"), " was firm.» Tail."),
		),
	],
])("an edited passage is found after a change of %s", (_name, body) => {
	const { merge, expectedRange } = createTestMerge(body);

	expect(merge).toMatchObject({ range: expectedRange, isPassageUnchanged: false });
});

test.each([
	["deleted", createBody("First point.", "Last point.")],
	["replaced by a long text", createBody("word ".repeat(5_000))],
	[
		"spread over table cells",
		createBody("First point.", createTable(createCell("The date"), createCell("was firm."))),
	],
])("nothing is replaced if the passage was %s", (_name, body) => {
	const { merge } = createTestMerge(body);

	expect(merge).toMatchObject({ range: { from: merge.range.to }, isPassageUnchanged: false });
});

test("an insertion follows its untouched paragraph", () => {
	const { merge, expectedRange } = createTestMerge(
		createBody("Added.", "One.‸", "Two."),
		createBody("One.‸", "Two."),
	);

	expect(merge).toMatchObject({ range: expectedRange, isPassageUnchanged: true });
});

test("an insertion goes after what was typed at its position", () => {
	const { merge, expectedRange } = createTestMerge(
		createBody("One. More.‸", "Two."),
		createBody("One.‸", "Two."),
	);

	expect(merge).toMatchObject({ range: expectedRange, isPassageUnchanged: false });
});

test("markers follow their references when the user has added and deleted others", () => {
	const [kept, deleted, added] = ["Kept", "Deleted", "Added"].map((text) => createFootnote(text));
	const base = createBody(createParagraph("«One.", kept, " Two.", deleted, " End.»"));
	const body = createBody(createParagraph("One", added, ".", kept, " Two. End."));

	expect(createTestMerge(body, base, "A.[^1] B.[^2]").merge.markup).toBe("A.[^2] B.");
});
