import type { Node } from "@tiptap/pm/model";
import { AlignmentType, Document, Footer, Packer, PageNumber, Paragraph, TextRun } from "docx";
import { unzipSync, zipSync } from "fflate";
import type { Body } from "@/src/documents/body";
import { getFootnoteParagraphs } from "@/src/documents/formats/footnotes";
import { isRightToLeft } from "@/src/documents/text-direction";
import type { PageLayout } from "@/src/services/pdf-printer";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { readInputBody } from "../input-body";
import type { ConversionContext } from "../serve-conversion";
import { type BlockContext, convertBlocks } from "./blocks";
import { createRuns } from "./runs";
import { STYLES, TWIPS_PER_POINT } from "./styles";

const EMPTY_CORE_PROPERTIES = `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<cp:coreProperties xmlns:cp="http://schemas.openxmlformats.org/package/2006/metadata/core-properties"/>`;

/** The earliest time that a ZIP entry can hold. Word writes it too. */
const ZIP_EPOCH = new Date(1980, 0, 1);

function convertFootnote(footnote: Node): Paragraph[] {
	return getFootnoteParagraphs(footnote).map((paragraph, index) => {
		const numberSeparator = index === 0 ? [new TextRun(" ")] : [];
		return new Paragraph({
			children: [...numberSeparator, ...createRuns(paragraph, [])],
			bidirectional: isRightToLeft(paragraph) || undefined,
		});
	});
}

function createPageNumberFooter(): Footer {
	const pageNumber = new TextRun({ children: [PageNumber.CURRENT], size: 20 });
	return new Footer({
		children: [new Paragraph({ alignment: AlignmentType.CENTER, children: [pageNumber] })],
	});
}

function createDocument(body: Body, layout: PageLayout): Document {
	const width = Math.round(layout.width * TWIPS_PER_POINT);
	const height = Math.round(layout.height * TWIPS_PER_POINT);
	const margin = Math.round(layout.margin * TWIPS_PER_POINT);
	const context: BlockContext = {
		footnotes: [],
		listDefinitions: [],
		width: width - 2 * margin,
		listDepth: 0,
		quoteDepth: 0,
	};
	const children = convertBlocks(body.children, context);
	const page = {
		size: { width, height },
		margin: { top: margin, right: margin, bottom: margin, left: margin },
	};
	return new Document({
		styles: STYLES,
		numbering: { config: context.listDefinitions },
		footnotes: Object.fromEntries(
			context.footnotes.map((node, index) => [index + 1, { children: convertFootnote(node) }]),
		),
		sections: [{ properties: { page }, footers: { default: createPageNumberFooter() }, children }],
	});
}

/** docx always writes an author and dates in the core properties, and the time in each ZIP entry. */
function removeMetadata(bytes: Uint8Array): Uint8Array {
	const parts = { ...unzipSync(bytes), "docProps/core.xml": encodeUtf8(EMPTY_CORE_PROPERTIES) };
	return zipSync(parts, { mtime: ZIP_EPOCH });
}

export async function exportDocx(
	layout: PageLayout,
	{ input, writeOutput }: Pick<ConversionContext, "input" | "writeOutput">,
): Promise<void> {
	const buffer = await Packer.toArrayBuffer(createDocument(await readInputBody(input), layout));
	await writeOutput(removeMetadata(new Uint8Array(buffer)));
}
