import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

/** 32 MB of pixels, which is half of the largest canvas that iOS allows. */
const MAX_PIXEL_COUNT = 8_000_000;

/** Draws `page` at `scale` pixels per point, or at the largest scale within `MAX_PIXEL_COUNT`. */
export async function renderPage(
	page: PDFPageProxy,
	scale: number,
	intent: "display" | "print",
	addedRotation = 0,
): Promise<HTMLCanvasElement> {
	const { width, height } = page.getViewport({ scale: 1 });
	const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (width * height));
	const viewport = page.getViewport({
		scale: Math.min(scale, maxScale),
		rotation: page.rotate + addedRotation,
	});
	const canvas = document.createElement("canvas");
	canvas.width = Math.ceil(viewport.width);
	canvas.height = Math.ceil(viewport.height);
	await page.render({ canvas, viewport, intent }).promise;
	return canvas;
}

/** WebKit counts a canvas against its memory limit until it is resized or collected. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
	canvas.width = 0;
	canvas.height = 0;
}
