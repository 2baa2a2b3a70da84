import { encodeUtf8 } from "@/src/services/text-encoding";
import { serializePdfObjects } from "./pdf-file";

const FIRST_PAGE_OBJECT_NUMBER = 3;
const FONT = "<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman /Encoding /WinAnsiEncoding >>";

/** Returns an A4 PDF. Each page is a list of ASCII paragraphs without brackets or backslashes. */
export function createSamplePdf(pages: readonly (readonly string[])[]): Uint8Array {
	const getObjectNumber = (pageIndex: number): number => FIRST_PAGE_OBJECT_NUMBER + 2 * pageIndex;
	const kids = pages.map((_, index) => `${getObjectNumber(index)} 0 R`).join(" ");
	const objects = [
		"<< /Type /Catalog /Pages 2 0 R >>",
		`<< /Type /Pages /Count ${pages.length} /Kids [${kids}] /MediaBox [0 0 595 842] /Resources << /Font << /F1 ${FONT} >> >> >>`,
		...pages.flatMap((paragraphs, index) => [
			`<< /Type /Page /Parent 2 0 R /Contents ${getObjectNumber(index) + 1} 0 R >>`,
			createTextStream(paragraphs),
		]),
	];
	return encodeUtf8(serializePdfObjects(objects));
}

function createTextStream(paragraphs: readonly string[]): string {
	const lines = paragraphs
		.join("\n\n")
		.replace(/(.{82}\S*) /g, "$1\n")
		.split("\n");
	const content = `BT /F1 12 Tf 16 TL 66 770 Td ${lines.map((line) => `(${line}) '`).join(" ")} ET`;
	return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}
