import fc from "fast-check";
import { getRunsText } from "@/src/documents/schema/footnote";
import { toggleRunsMark, updateRunsText } from "@/src/editor/text-runs";

function createPlainRun(text) {
	return { text, marks: [] };
}

function createItalicRun(text) {
	return { text, marks: ["italic"] };
}

const RUNS = [createPlainRun("See "), createItalicRun("Hadley"), createPlainRun(" at 4.")];

test.each([
	["See Hadley at 41.", [RUNS[0], RUNS[1], createPlainRun(" at 41.")]],
	["See Hedley at 4.", [RUNS[0], createItalicRun("Hedley"), RUNS[2]]],
	["See Hadleys at 4.", [RUNS[0], createItalicRun("Hadleys"), RUNS[2]]],
	["See at 4.", [createPlainRun("See at 4.")]],
	["", []],
])("editing a footnote to %j keeps the formatting around the edit", (text, expectedRuns) => {
	expect(updateRunsText(RUNS, text)).toEqual(expectedRuns);
});

test("the runs always spell the edited text", () => {
	const text = fc.string({ unit: fc.constantFrom("a", " ", "\n", "😀", "😁") });
	fc.assert(
		fc.property(text, text, text, (first, second, newText) => {
			const runs = updateRunsText([createItalicRun(first), createPlainRun(second)], newText);
			expect(getRunsText(runs)).toBe(newText);
		}),
		{ seed: 1 },
	);
});

test("toggling a mark adds it to the range", () => {
	expect(
		toggleRunsMark([createPlainRun("See Hadley at 4.")], { from: 4, to: 10 }, "italic"),
	).toEqual(RUNS);
});

test("toggling a mark removes it from a range that has it", () => {
	expect(toggleRunsMark(RUNS, { from: 0, to: 12 }, "italic")).toEqual([
		createPlainRun("See Hadley at 4."),
	]);
});
