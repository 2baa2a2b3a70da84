import fc from "fast-check";
import { containsQuery, createExcerpt, findMatches } from "@/src/documents/text-search";

function sliceMatches(text, matches) {
	return matches.map(({ start, end }) => text.slice(start, end));
}

test.each([
	["case", "The HARLOW file, Harlow", "harlow", ["HARLOW", "Harlow"]],
	["accents in the text", "Dr Dvořák said", "dvorak", ["Dvořák"]],
	["accents in the query", "a cafe table", "CAFÉ", ["cafe"]],
	["combining accents", "re\u0301sume\u0301 sent", "resume", ["re\u0301sume\u0301"]],
	["letters without a decomposition", "Łódź, Straße", "lodz, strasse", ["Łódź, Straße"]],
	["ligatures", "the ﬁnal oﬀer", "offer", ["oﬀer"]],
	["the Turkish dotted capital", "İİ İstanbul", "istanbul", ["İstanbul"]],
	["the Greek final sigma", "ο ΝΌΜΟΣ", "νομος", ["ΝΌΜΟΣ"]],
	["Hebrew vowel points", "שָׁלוֹם עולם", "שלום", ["שָׁלוֹם"]],
	["smart quotes", "Ms O’Neil", "o'neil", ["O’Neil"]],
	["soft hyphens", "a tur\u00adbine", "turbine", ["tur\u00adbine"]],
	["the kind and amount of whitespace", "clause\u00a0 \n14", " clause 14 ", ["clause\u00a0 \n14"]],
])("findMatches ignores %s", (_name, text, query, expectedTexts) => {
	expect(sliceMatches(text, findMatches(text, query))).toEqual(expectedTexts);
});

test.each(["s. 4(b)", "[1]", "a+b*", "\\d", "$5^2|?"])(
	"findMatches treats %s as literal text",
	(query) => {
		expect(findMatches(`sx 4b 1 aab ${query}`, query)).toEqual([
			{ start: 12, end: 12 + query.length },
		]);
	},
);

test.each(["", "  ", "\u0301"])("findMatches finds nothing for the blank query %j", (query) => {
	expect(findMatches("some text", query)).toEqual([]);
});

test("findMatches reports a character once when it holds two matches", () => {
	expect(findMatches("Maß", "s")).toEqual([{ start: 2, end: 3 }]);
});

test("findMatches returns original offsets after any Unicode text", () => {
	const prefixes = fc.oneof(
		fc.string({ unit: "grapheme" }),
		fc.string({ unit: "binary" }),
		fc.string({ unit: fc.constantFrom("e", "\u0301", "ß", "😀", "\u200d", "한", " ", "İ") }),
	);
	fc.assert(
		fc.property(prefixes, (prefix) => {
			const start = prefix.length + 1;
			expect(findMatches(`${prefix} Dvořák `, "dvorak")).toEqual([{ start, end: start + 6 }]);
		}),
		{ seed: 1, numRuns: 1_000 },
	);
});

test("containsQuery distinguishes Devanagari vowel signs", () => {
	expect(containsQuery("काम", "कम")).toBe(false);
});

test("containsQuery accepts every text for a blank query", () => {
	expect(containsQuery("Motion", " ")).toBe(true);
});

test("createExcerpt keeps a short text whole, on one line", () => {
	expect(createExcerpt("One\ntwo", [{ start: 4, end: 7 }]).text).toBe("One two");
});

test("createExcerpt truncates a long text between words", () => {
	const text = `${"before ".repeat(50)}match ${"afterwards ".repeat(50)}`;

	expect(createExcerpt(text, findMatches(text, "match")).text).toMatch(
		/^…(before )+match( afterwards)+…$/,
	);
});

test("createExcerpt gives the offsets of the matches that it shows", () => {
	const text = `${"word ".repeat(50)}Café or cafe ${"word ".repeat(50)}CAFE`;

	const excerpt = createExcerpt(text, findMatches(text, "cafe"));

	expect(sliceMatches(excerpt.text, excerpt.matches)).toEqual(["Café", "cafe"]);
});

test("createExcerpt never splits a surrogate pair", () => {
	const text = `${"😀".repeat(90)}-match-${"😀".repeat(90)}`;

	expect(createExcerpt(text, findMatches(text, "match")).text).toMatch(/^…😀+-match-😀+…$/u);
});
