// Metro cannot load the tslib version that the ES module build imports.
import { PDFDocument } from "pdf-lib/cjs";
import type { PageLayout } from "@/src/services/pdf-printer";

const CSS_PIXELS_PER_POINT = 96 / 72;
const IMAGE_PIXELS_PER_POINT = 2;

/** Lays `html` out as one CSS column per page, so that the browser chooses the page breaks. */
async function paginateHtml(
	html: string,
	{ width, height, margin }: PageLayout,
): Promise<{ xhtml: string; pageCount: number }> {
	const frame = document.createElement("iframe");
	frame.style.cssText = "position:fixed;visibility:hidden";
	frame.srcdoc = `${html}<style>body{box-sizing:border-box;width:${width}pt;height:${height}pt;
		padding:${margin}pt;column-width:${width}pt;column-gap:${2 * margin}pt;column-fill:auto}</style>`;
	await new Promise((resolve) => {
		frame.addEventListener("load", resolve);
		document.body.append(frame);
	});
	const root = frame.contentDocument?.documentElement;
	if (!root) throw new Error("the print frame has no document");
	const pageCount = Math.ceil((root.scrollWidth / CSS_PIXELS_PER_POINT - margin) / width);
	const xhtml = new XMLSerializer().serializeToString(root);
	frame.remove();
	return { xhtml, pageCount };
}

/** Returns one page as a JPEG data URL. */
async function renderPage(xhtml: string, pageIndex: number, layout: PageLayout): Promise<string> {
	const width = layout.width * CSS_PIXELS_PER_POINT;
	const height = layout.height * CSS_PIXELS_PER_POINT;
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${pageIndex * width} 0 ${width} ${height}">
		<foreignObject width="${(pageIndex + 1) * width}" height="${height}">${xhtml}</foreignObject></svg>`;
	const image = new Image();
	image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
	await image.decode();

	const canvas = document.createElement("canvas");
	canvas.width = layout.width * IMAGE_PIXELS_PER_POINT;
	canvas.height = layout.height * IMAGE_PIXELS_PER_POINT;
	const context = canvas.getContext("2d");
	if (!context) throw new Error("the canvas has no 2d context");
	context.fillStyle = "white";
	context.fillRect(0, 0, canvas.width, canvas.height);
	context.drawImage(image, 0, 0, canvas.width, canvas.height);
	return canvas.toDataURL("image/jpeg");
}

/** A web page cannot print to a file, so each page of this PDF is an image of the browser's layout. */
export async function printHtml(html: string, layout: PageLayout): Promise<Uint8Array> {
	const { width, height } = layout;
	const { xhtml, pageCount } = await paginateHtml(html, layout);
	const pdf = await PDFDocument.create();
	for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
		const image = await pdf.embedJpg(await renderPage(xhtml, pageIndex, layout));
		pdf.addPage([width, height]).drawImage(image, { width, height });
	}
	return pdf.save();
}
