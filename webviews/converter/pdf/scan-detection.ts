import { OPS, type PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

/** Filing stamps, Bates numbers and download notices are shorter than this. */
const MAX_STAMP_LENGTH = 400;
const MIN_IMAGE_COVERAGE = 0.4;
/** Text that was converted to outlines takes at least this many drawing operations. */
const MIN_OUTLINE_OPERATION_COUNT = 100;
const IMAGE_OPERATIONS = [
	OPS.paintImageXObject,
	OPS.paintInlineImageXObject,
	OPS.paintImageMaskXObject,
];

type OperatorList = Awaited<ReturnType<PDFPageProxy["getOperatorList"]>>;

/** Returns whether `page` probably shows words that are missing from `text`, its text layer. */
export async function isScannedPage(page: PDFPageProxy, text: string): Promise<boolean> {
	if (text.length > MAX_STAMP_LENGTH) return false;
	const operatorList = await page.getOperatorList();
	const imageArea = sumImageArea(operatorList);
	if (/\p{L}/u.test(text)) {
		const { width, height } = page.getViewport({ scale: 1 / page.userUnit });
		return imageArea >= MIN_IMAGE_COVERAGE * width * height;
	}
	const hasUnmappedGlyphs = text === "" && operatorList.fnArray.includes(OPS.showText);
	return (
		imageArea > 0 || hasUnmappedGlyphs || operatorList.fnArray.length >= MIN_OUTLINE_OPERATION_COUNT
	);
}

/** An image fills the unit square, so its area is the determinant of the current transform. */
function sumImageArea({ fnArray, argsArray }: OperatorList): number {
	const savedDeterminants: number[] = [];
	let determinant = 1;
	let area = 0;
	for (const [index, operation] of fnArray.entries()) {
		if (operation === OPS.save) {
			savedDeterminants.push(determinant);
		} else if (operation === OPS.paintFormXObjectBegin) {
			savedDeterminants.push(determinant);
			determinant *= getDeterminant(argsArray[index][0] ?? []);
		} else if (operation === OPS.restore || operation === OPS.paintFormXObjectEnd) {
			determinant = savedDeterminants.pop() ?? 1;
		} else if (operation === OPS.transform) {
			determinant *= getDeterminant(argsArray[index]);
		} else if (IMAGE_OPERATIONS.includes(operation)) {
			area += Math.abs(determinant);
		}
	}
	return area;
}

function getDeterminant([a = 1, b = 0, c = 0, d = 1]: readonly number[]): number {
	return a * d - b * c;
}
