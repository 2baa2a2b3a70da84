import { ParseSpeeds, PDFDocument, StandardFonts } from "pdf-lib";
import type { PageLayout } from "@/src/services/pdf-printer";
import type { ConversionContext } from "../serve-conversion";

const PAGE_NUMBER_FONT_SIZE = 10;

/**
 * Numbers the pages of a printed PDF, which iOS cannot do while printing. It copies them into a new
 * file, which omits the metadata that names the system and the time.
 */
export async function finalizePdf(
	{ margin }: PageLayout,
	{ input, writeOutput }: ConversionContext,
): Promise<void> {
	// pdf-lib yields through timers by default, and a hidden WebView throttles them.
	const printedPdf = await PDFDocument.load(await input.readRange(0, input.byteCount), {
		parseSpeed: ParseSpeeds.Fastest,
	});
	const pdf = await PDFDocument.create({ updateMetadata: false });
	const font = await pdf.embedFont(StandardFonts.TimesRoman);
	for (const page of await pdf.copyPages(printedPdf, printedPdf.getPageIndices())) {
		pdf.addPage(page);
		const label = String(pdf.getPageCount());
		const x = (page.getWidth() - font.widthOfTextAtSize(label, PAGE_NUMBER_FONT_SIZE)) / 2;
		page.drawText(label, { x, y: margin / 2, font, size: PAGE_NUMBER_FONT_SIZE });
	}
	await writeOutput(await pdf.save({ objectsPerTick: Number.POSITIVE_INFINITY }));
}
