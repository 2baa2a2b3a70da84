import fc from "fast-check";
import { findSentenceRanges } from "@/src/documents/sentences";

function splitSentences(text) {
	return findSentenceRanges(text).map(({ start, end }) => text.slice(start, end));
}

test.each([
	["See Smith v. The Queen, No. 12-345, at p. 14.", "It was overruled."],
	["Dr. J. A. Okafor gave an NSAID, e.g. Naproxen, 250 mg b.i.d. for a week.", "Pain eased."],
	["Roe, 410 F. Supp. 113 (2d Cir. 1973), applies.", "Nothing else does."],
	["She sued Acme Ltd.", "The U.S. Supreme Court agreed."],
	["He said no.", "Counsel objected."],
	["He asked, “Why?”", "Nobody knew."],
	["12. The applicant was born in 1970.", "13. He lives in Leeds."],
	["It is widely used.[1][2]", "Critics disagree."],
	["She has MS.", "eGFR was 61.5 on Oct. 25."],
])("splits only between %j and %j", (first, second) => {
	expect(splitSentences(`${first} ${second}`)).toEqual([first, second]);
});

test("splits CJK text, which has no spaces", () => {
	expect(splitSentences("他说：「好。」你呢？我也是。")).toEqual([
		"他说：「好。」",
		"你呢？",
		"我也是。",
	]);
});

test.each(["\n", "\r\n"])("%j ends a heading but not a wrapped line", (lineBreak) => {
	const sentence = `The tribunal heard the evidence on two days in${lineBreak}March and reserved judgment.`;

	expect(splitSentences(`Background${lineBreak}${sentence}`)).toEqual(["Background", sentence]);
});

test("the sentences hold every character except white space", () => {
	const textArbitrary = fc.string({
		unit: fc.constantFrom("A", "b", ".", "。", " ", "\n", "”", "1"),
	});
	fc.assert(
		fc.property(textArbitrary, (text) => {
			expect(splitSentences(text).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
		}),
		{ seed: 1 },
	);
});
