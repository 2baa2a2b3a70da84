import { splitByDirection } from "@/src/documents/text-direction";

test.each([
	["He said שלום, עולם.", false, ["שלום, עולם"]],
	["חברת Harlow Mills.", true, ["חברת ", "."]],
	["No other script.", false, []],
])(
	"%j with isBlockRightToLeft %s has the right-to-left spans %j",
	(text, isBlockRightToLeft, expectedTexts) => {
		const spans = splitByDirection(text, isBlockRightToLeft);

		expect(spans.filter((span) => span.isRightToLeft).map((span) => span.text)).toEqual(
			expectedTexts,
		);
	},
);
