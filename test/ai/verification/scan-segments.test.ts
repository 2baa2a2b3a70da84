import { findPlainTextChecks } from "@/src/ai/verification/find-checks";
import { createSegmentScanner } from "@/src/ai/verification/scan-segments";

/** Returns the occurrences in `pages` of the only statement in `text`. */
async function findOccurrences(text, ...pages) {
	const checks = findPlainTextChecks(text);
	expect(checks).toHaveLength(1);
	const segments = pages.map((page, index) => ({ locator: `p. ${index + 1}`, text: page }));
	return (await createSegmentScanner(checks, async () => undefined)(segments)).get(checks[0]) ?? [];
}

test.each([
	['"the buyer\'s risk"', "It is at the buyer’s risk."],
	["‘the buyer’s risk’", "It is at the buyer's risk."],
	["‘the parties’ own risk’", "It is at the parties' own risk."],
	["„final offer“", "A ﬁnal offer."],
	["“Dates are firm … in writing.”", "Dates are firm and may be varied only in writing."],
	["“Dates . . . may be varied”", "Dates are firm and may be varied."],
	["“[D]ates are firm”", "All dates are firm."],
	["“if [Ostrava] is late”", "if the supplier is late"],
	["“we deliver[ed] late”", "we deliver late"],
	["“we recieve [sic] it”", "we recieve it"],
	["“delivery is non-binding”", "deliv-\nery is non-\nbinding"],
	["“契約は有効”", "この契約は有効です。"],
	["£1.1m", "GBP 1,100,000"],
	["$2 billion", "$2B"],
	["£2 million", "£2 mn"],
	["2.5 mg", "2·5 mg"],
	["“a dose of 2.5 mg”", "a dose of 2·5 mg"],
	["50 mg/m2", "50 mg/m²"],
	["5 mg/kg", "5 mg per kg"],
	["5 mg per kg per day", "5 mg/kg/day"],
	["50 mg/m²", "50 milligrams per square metre"],
	["5 mg", "5 mg per the protocol"],
	["8%", "8% per year"],
	["€7,500", "7500 euros per month"],
	["1,500 mg", "1 500 mg"],
	["500 mg", "Day 1 500 mg"],
	["We gave 120 a placebo.", "Placebo 45 120 0.3"],
	["$40", "US$40"],
	["$40", "$40 USD"],
	["$40", "Try $40 first."],
	["AUD 40", "A$40"],
	["-3%", "a change of –3%"],
	["€7,500", "7500 euros"],
	["12.50%", "12.5 per cent"],
	["eleven weeks", "an 11-week delay"],
	["250 mg", "two hundred and fifty milligrams"],
	["30 days", "thirty (30) days"],
	["We enrolled 12 patients.", "Twelve elderly patients took part."],
	["1 March 2024", "March 1st, 2024"],
	["1 March", "2024-03-01"],
	["March 2024", "01/03/2024"],
	["25 Dec 2024", "12/25/2024"],
	["Roe v. Wade, 410 U.S. 113 (1973)", "ROE ET AL. v. WADE\n410 U. S. 113"],
	["section 13 of the Equality Act 2010", "Equality Act 2010, s 13"],
	["https://example.org/report", "See www.example.org/report."],
])("finds %s in %j", async (text, page) => {
	expect(await findOccurrences(text, page)).toHaveLength(1);
});

test.each([
	["“Dates are fixed”", "Dates are firm."],
	["“is liable”", "He is not liable."],
	["“is … liable”", "He is not liable."],
	["“is [not] liable”", "He is liable."],
	["“we can”", "we can’t"],
	["“compliant goods”", "non-compliant goods"],
	["“he will resign”", "he will re-sign"],
	["“lawful act”", "an unlawful act"],
	["“[un]lawful act”", "a lawful act"],
	["“a dose of 2”", "a dose of 2.5"],
	["“a dose of 2”", "a dose of 2·5"],
	["“paid £40”", "paid $40"],
	["“within [30] days”", "within 10 days"],
	["“in writing … dates are firm”", "Dates are firm unless varied in writing."],
	["£184,000", "£184,500"],
	["£184,000", "£1,184,000"],
	["£184,000", "$184,000"],
	["£2", "£2 million"],
	["$2", "$2B"],
	["5 mg", "0.5 mg"],
	["5 mg", ".5 mg"],
	["5 mg", "5 mcg"],
	["5 mg", "5 mg/kg"],
	["5 mg", "5 mg per kg"],
	["5 mg", "5 milligrams per\nkilogram"],
	["5 mg", "5 mg per pound"],
	["5 mg", "5 mg per m3"],
	["5 mg", "5 mg / kg"],
	["5 mg", "5 mg kg−1"],
	["5 mg per day", "5 mg per hour"],
	["500 mg", "1 500 mg"],
	["500 mg", "In 2019 1 500 mg was usual."],
	["We enrolled 500 patients.", "We enrolled 12 500 patients."],
	["CHF 1", "CHF 1’500"],
	["$40", "A$40"],
	["$40", "HK$40"],
	["$40", "AUD $40"],
	["$40", "$40 CAD"],
	["A$40", "$40"],
	["A$40", "C$40"],
	["5 mg", "2·5 mg"],
	["50 mg", "50 mg/m2"],
	["50 mg/m2", "50 mg"],
	["5 ml", "5 ml/minute"],
	["3%", "a change of –3%"],
	["3%", "a change of -3%"],
	["five days", "twenty-five days"],
	["We enrolled 12 patients.", "The lift stops at floor 12."],
	["1 March 2024", "11 March 2024"],
	["1 March 2024", "1 March 2023"],
	["1 March 2024", "1 March"],
	["3 January 2024", "01/03/2024"],
	["Smith v Jones [2018] UKSC 24", "Rock v MWB [2018] UKSC 24"],
	["[2018] UKSC 2", "[2018] UKSC 24"],
	["section 14 of the Equality Act 2010", "Equality Act 2010, s 13"],
	["(Rao, 2019)", "Rao (2018) disagrees."],
	["https://example.org/report", "https://example.org/report-2"],
])("does not find %s in %j", async (text, page) => {
	expect(await findOccurrences(text, page)).toEqual([]);
});

test.each([
	"12. One of the three reasons is in paragraph 4.",
	"The parties' lawyers didn't ask for the sellers' view.",
	"It binds Ostrava (“the Supplier”).",
	"Clause 3 may apply.",
])("has nothing to check in %s", (text) => {
	expect(findPlainTextChecks(text)).toEqual([]);
});

test("finds a quotation that runs over a page break", async () => {
	const occurrences = await findOccurrences("“dates are firm”", "Intro.", "All dates", "are firm.");

	expect(occurrences).toMatchObject([
		{ match: { segmentIndex: 1, offset: 4, length: 5 }, locators: ["p. 2", "p. 3"] },
	]);
});

test.each([11_590, 11_995, 12_000, 12_395])(
	"finds a quotation at offset %d of a long page",
	async (offset) => {
		const occurrences = await findOccurrences(
			"“dates are firm”",
			`${" ".repeat(offset)}Dates are firm.`,
		);

		expect(occurrences).toMatchObject([{ match: { offset, length: 14 } }]);
	},
);
