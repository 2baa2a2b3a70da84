import { parseMetadata } from "@/webviews/converter/pdf/metadata";
import { joinParagraphs } from "@/webviews/converter/pdf/text/join-lines";
import { extractPageText } from "@/webviews/converter/pdf/text/page-text";
import { mergeRecognizedText } from "@/webviews/converter/pdf-ocr/recognized-text";

/** Each item is `[text, x, y]` in a 10-point font whose characters are 5 points wide. */
function extractText(items, annotations = []) {
	const textItems = items.map(([str, x, y]) => ({
		str,
		transform: [10, 0, 0, 10, x, y],
		width: 5 * str.length,
	}));
	return extractPageText({
		streamTextContent: () => ReadableStream.from([{ items: textItems }]),
		getAnnotations: async () => annotations,
	});
}

test.each([
	["a finan-", "cial burden", "a financial burden"],
	["it is there-", "fore void", "it is therefore void"],
	["Dr Ostra-", "vová said", "Dr Ostravová said"],
	["the DEFEN-", "DANT", "the DEFENDANT"],
	["a dropped soft hy", "phen", "a dropped soft hyphen"],
	["it may", "be so", "it may be so"],
	["a well-", "known case", "a well-known case"],
	["a third-", "party claim", "a third-party claim"],
	["the Anglo-", "Saxon era", "the Anglo-Saxon era"],
	["pages 12-", "14", "pages 12-14"],
	["pre-", "and post-trial", "pre- and post-trial"],
	["https://example.org/in-", "formation", "https://example.org/in-formation"],
	["有機交流", "電燈", "有機交流電燈"],
])("the lines %j and %j join as %j", (firstLine, secondLine, expectedText) => {
	expect(joinParagraphs([[firstLine, secondLine]])).toBe(expectedText);
});

test("the page's own spelling of a compound overrides the dictionary", () => {
	expect(joinParagraphs([["They re-sign today. We re-", "sign later."]])).toBe(
		"They re-sign today. We re-sign later.",
	);
});

test("ligatures are expanded and other symbols are kept", async () => {
	expect(await extractText([["ﬁnal oﬃce: 10² ½ µg", 72, 700]])).toBe("final office: 10² ½ µg");
});

test.each([
	["an indent", 92, 676],
	["a gap", 72, 666],
])("%s starts a paragraph", async (_, x, y) => {
	const text = await extractText([
		["The tenant gave notice in", 72, 700],
		["March and left the house.", 72, 688],
		["The landlord sued.", x, y],
	]);

	expect(text).toBe("The tenant gave notice in March and left the house.\n\nThe landlord sued.");
});

test("columns that were drawn across the page are read one after the other", async () => {
	const leftLines = [
		"The tenant gave notice in",
		"the spring and left after",
		"the lease had run out and",
	];
	const rightLines = [
		"the landlord then claimed",
		"the rent for another year",
		"and the cost of cleaning.",
	];
	const items = leftLines.flatMap((line, index) => [
		[line, 72, 700 - 12 * index],
		[rightLines[index], 220, 700 - 12 * index],
	]);

	expect(await extractText(items)).toBe([...leftLines, ...rightLines].join(" "));
});

test("a table keeps its rows", async () => {
	const items = ["rent", "fees", "costs"].flatMap((label, index) => [
		[label, 72, 700 - 12 * index],
		[`£${index + 1}00`, 300, 700 - 12 * index],
	]);

	expect(await extractText(items)).toBe("rent £100\n\nfees £200\n\ncosts £300");
});

test("a wide gap after a sentence does not make a table row", async () => {
	const text = await extractText([
		["He left.", 72, 700],
		["The court made an", 150, 700],
		["order.", 72, 688],
	]);

	expect(text).toBe("He left. The court made an order.");
});

test("a right-to-left line is in logical order around a left-to-right phrase", async () => {
	const items = [
		["בירושלים", 72, 700],
		["Acme", 117, 700],
		["Ltd", 142, 700],
		["חברת", 162, 700],
	];

	expect(await extractText(items)).toBe("חברת Acme Ltd בירושלים");
});

test("overprinted text appears once", async () => {
	expect(
		await extractText([
			["Order", 72, 700],
			["Order", 72.3, 700],
		]),
	).toBe("Order");
});

test.each([
	["a ticked box", { checkBox: true, fieldValue: "Yes", exportValue: "Yes" }, "Label ☒"],
	["an unticked box", { checkBox: true, fieldValue: "Off", exportValue: "Yes" }, "Label ☐"],
	[
		"a choice",
		{
			fieldType: "Ch",
			fieldValue: ["fr"],
			options: [{ exportValue: "fr", displayValue: "France" }],
		},
		"Label France",
	],
	["a hidden field", { fieldType: "Tx", fieldValue: "secret", hidden: true }, "Label"],
])("%s reads as the form shows it", async (_, field, expectedText) => {
	expect(await extractText([["Label", 72, 700]], [{ ...field, rect: [100, 696, 200, 712] }])).toBe(
		expectedText,
	);
});

test("recognized lines with low confidence are dropped", () => {
	const lines = [
		{ text: "Dear Sir,\n", confidence: 95 },
		{ text: "iil ~ wv\n", confidence: 12 },
	];

	expect(mergeRecognizedText("", [{ lines }])).toBe("Dear Sir,");
});

test.each(["Untitled", "Microsoft Word - Document1", "brief_v3.docx"])(
	"the placeholder title %j is ignored",
	(title) => {
		expect(parseMetadata({ info: { Title: title }, metadata: null }).title).toBe("");
	},
);
