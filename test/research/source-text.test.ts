import { SourceText } from "@/src/research/source-text";

function createSourceText(locators = ["p. 1", "p. 2"]) {
	const texts = ["The café dates", "are firm. Cafe."];
	return new SourceText({
		segments: texts.map((text, index) => ({ text, locator: locators[index] })),
	});
}

test.each([
	[4, 8, { quote: "café", locator: "p. 1" }],
	[9, 24, { quote: "dates are firm.", locator: "pp. 1–2" }],
	[9, 15, { quote: "dates", locator: "p. 1" }],
	[14, 18, { quote: "are", locator: "p. 2" }],
	[14, 15, undefined],
])("the range from %i to %i is quoted as %j", (start, end, expected) => {
	expect(createSourceText().getQuotation({ start, end })).toEqual(expected);
});

test("a passage of a transcript is cited by its first timestamp", () => {
	const sourceText = createSourceText(["12:40", "12:55"]);

	expect(sourceText.getQuotation({ start: 9, end: 24 }).locator).toBe("12:40");
});

test.each([
	["p. 2", 15],
	["pp. 2–3", 15],
	["Page 2, line 4", 15],
	["cl. 2", 0],
	["p. 9", undefined],
])("the locator %j starts at %s", (locator, expectedStart) => {
	expect(createSourceText().findQuotation({ quote: "", locator })?.start).toBe(expectedStart);
});

test.each([
	["CAFE", ["café", "Cafe"]],
	["dates are", ["dates are"]],
])("a search for %j finds %j", async (query, expectedTexts) => {
	const sourceText = createSourceText();

	const matches = await sourceText.searchText(query, async () => undefined);

	expect(matches.map(({ start, end }) => sourceText.text.slice(start, end))).toEqual(expectedTexts);
});

test("findQuotation prefers the cited timestamp to a passage shortly before it", () => {
	const segments = ["0:00", "0:09"].map((locator) => ({ locator, text: "Yes." }));

	const range = new SourceText({ segments }).findQuotation({ quote: "Yes.", locator: "0:09" });

	expect(range).toEqual({ start: 5, end: 9 });
});
