import { encodeUtf8 } from "@/src/services/text-encoding";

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
	let file = "%PDF-1.4\n";
	const entries = ["0000000000 65535 f \n"];
	for (const object of objects) {
		const objectNumber = entries.push(`${String(file.length).padStart(10, "0")} 00000 n \n`) - 1;
		file += `${objectNumber} 0 obj\n${object}\nendobj\n`;
	}
	const trailer = `trailer\n<< /Size ${entries.length} /Root 1 0 R >>\nstartxref\n${file.length}`;
	return encodeUtf8(`${file}xref\n0 ${entries.length}\n${entries.join("")}${trailer}\n%%EOF\n`);
}

function createTextStream(paragraphs: readonly string[]): string {
	const lines = paragraphs
		.join("\n\n")
		.replace(/(.{82}\S*) /g, "$1\n")
		.split("\n");
	const content = `BT /F1 12 Tf 16 TL 66 770 Td ${lines.map((line) => `(${line}) '`).join(" ")} ET`;
	return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}
