import { arrayDiff } from "diff";
import fc from "fast-check";
import { diffText } from "@/src/documents/text-diff";
import { arbitraryText } from "../support/arbitrary-body";
import { generateText } from "../support/version-fixtures";

function formatDiff(before, after) {
	return diffText(before, after)
		.map(({ kind, text }) => ({ equal: text, deleted: `[-${text}]`, inserted: `[+${text}]` })[kind])
		.join("");
}

function joinSides(segments) {
	return ["inserted", "deleted"].map((omittedKind) =>
		segments.map(({ kind, text }) => (kind === omittedKind ? "" : text)).join(""),
	);
}

function listTexts(segments, kind) {
	return segments.filter((segment) => segment.kind === kind).map(({ text }) => text);
}

test.each([
	["a removed word", "It clearly never waived.", "It never waived.", "It [-clearly ]never waived."],
	["a new first word", "Harlow objected.", "Then Harlow objected.", "[+Then ]Harlow objected."],
	["an amount", "Pay £1,000.50 now.", "Pay £1,500.50 now.", "Pay £[-1,000.50][+1,500.50] now."],
	["a contraction", "It can’t run.", "It won’t run.", "It [-can’t][+won’t] run."],
	["punctuation", "Yes he did.", "Yes, he did.", "Yes[+,] he did."],
	["a new paragraph", "One.\nThree.", "One.\nTwo.\nThree.", "One.\n[+Two.\n]Three."],
	["two insertions", "a dog here", "a large dog barks here", "a [+large ]dog [+barks ]here"],
	["Chinese", "被告于三月交付了货物。", "被告于五月交付了货物。", "被告于[-三][+五]月交付了货物。"],
	["Japanese", "契約は有効です。", "契約は無効です。", "契約は[-有][+無]効です。"],
	["Korean", "계약은 유효하다", "계약은 무효이다", "계약은 [-유효하다][+무효이다]"],
	["an accent", "the cafe shut", "the cafe\u0301 shut", "the [-cafe][+cafe\u0301] shut"],
	["an emoji sequence", "by 👩🏽‍⚖️ today", "by 👩🏽‍⚕️ today", "by [-👩🏽‍⚖️][+👩🏽‍⚕️] today"],
	["empty texts", "", "", ""],
])("diffText marks only the changed words for %s", (_name, before, after, expected) => {
	expect(formatDiff(before, after)).toBe(expected);
});

test("diffText shows a rewritten clause as one deletion and one insertion", () => {
	expect(
		formatDiff(
			"It never waived the date, because everyone understood the meaning of those terms.",
			"It never waived the date, because clause nine required the consent of both parties.",
		),
	).toBe(
		"It never waived the date, because [-everyone understood the meaning of those terms][+clause nine required the consent of both parties].",
	);
});

test("the segments join to both inputs for arbitrary Unicode", () => {
	const part = fc.record({
		kind: fc.constantFrom("equal", "inserted", "deleted"),
		text: arbitraryText,
	});
	fc.assert(
		fc.property(fc.array(part, { maxLength: 150, size: "max" }), (parts) => {
			const [before, after] = joinSides(parts);

			expect(joinSides(diffText(before, after))).toEqual([before, after]);
		}),
		{ seed: 1, numRuns: 200 },
	);
});

test("diffText isolates a word that is replaced throughout 50,000 words", () => {
	const before = generateText(50_000);

	const insertedText = listTexts(
		diffText(before, before.replaceAll(" was ", " WAS ")),
		"inserted",
	).join("");

	expect(insertedText.length).toBeLessThan(before.split(" was ").length * "WAS".length * 1.1);
});

test.each([5_000, 50_000])(
	"diffText gives few segments for unrelated texts of %d words",
	(wordCount) => {
		expect(diffText(generateText(wordCount, 1), generateText(wordCount, 2)).length).toBeLessThan(
			100,
		);
	},
);

test("a text with many replaced lines never reaches diffArrays whole", () => {
	const before = Array.from({ length: 1_000 }, (_, index) => `Clause ${index}\n`).join("");
	const diffArrays = jest.spyOn(arrayDiff, "diff");

	diffText(before, before.replaceAll("0\n", "0a\n"));

	const tokenCounts = diffArrays.mock.calls.map(([tokens]) => tokens.length);
	diffArrays.mockRestore();
	expect(Math.max(...tokenCounts)).toBeLessThan(10);
});
