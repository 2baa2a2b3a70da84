import type { IBaseParagraphStyleOptions, IStylesOptions } from "docx";

/** Lengths in this directory are twips, and font sizes are half-points. */
export const TWIPS_PER_POINT = 20;
export const INDENT_WIDTH = 720;

export const STYLE_IDS = { quote: "Quote", tableText: "TableText", tableHeading: "TableHeading" };

const FONT = "Times New Roman";

function createHeadingStyle(level: number, size: number): IBaseParagraphStyleOptions {
	return {
		run: { font: FONT, size, bold: true, color: "000000" },
		paragraph: { outlineLevel: level - 1, keepNext: true, spacing: { before: 280, after: 120 } },
	};
}

export const STYLES: IStylesOptions = {
	default: {
		document: {
			run: { font: FONT, size: 24 },
			paragraph: { spacing: { before: 140, after: 140, line: 276 } },
		},
		heading1: createHeadingStyle(1, 36),
		heading2: createHeadingStyle(2, 30),
		heading3: createHeadingStyle(3, 26),
		heading4: createHeadingStyle(4, 24),
		heading5: createHeadingStyle(5, 24),
		heading6: createHeadingStyle(6, 24),
		listParagraph: { paragraph: { spacing: { before: 60, after: 60 } } },
		footnoteText: {
			run: { size: 20 },
			paragraph: { spacing: { before: 0, after: 60, line: 240 } },
		},
	},
	paragraphStyles: [
		{
			id: STYLE_IDS.quote,
			name: "Quote",
			basedOn: "Normal",
			quickFormat: true,
			paragraph: { indent: { left: INDENT_WIDTH, right: INDENT_WIDTH } },
		},
		{
			id: STYLE_IDS.tableText,
			name: "Table Text",
			basedOn: "Normal",
			paragraph: { spacing: { before: 60, after: 60, line: 240 } },
		},
		{
			id: STYLE_IDS.tableHeading,
			name: "Table Heading",
			basedOn: STYLE_IDS.tableText,
			run: { bold: true },
		},
	],
};
