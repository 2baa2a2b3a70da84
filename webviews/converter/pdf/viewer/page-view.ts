import type { PageViewport, PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import { releaseCanvas, renderPage } from "../render-page";
import { extractPageText } from "../text/page-text";

/** One page's box in the viewer. It holds a canvas only between `drawPage` and `clearPage`. */
export class PageView {
	readonly element = Object.assign(document.createElement("section"), { className: "page" });
	private drawnWidth: number | undefined;

	/** The box has the proportions of `estimatedViewport` until the page is first drawn. */
	constructor(
		private readonly pdf: PDFDocumentProxy,
		private readonly pageNumber: number,
		estimatedViewport: PageViewport,
	) {
		this.element.setAttribute("aria-label", `Page ${pageNumber}`);
		this.setProportions(estimatedViewport);
	}

	isStale(): boolean {
		return this.drawnWidth !== this.element.clientWidth;
	}

	async drawPage(): Promise<void> {
		const width = this.element.clientWidth;
		const content = await this.createCanvas(width).catch(createFailureNotice);
		this.clearPage();
		this.element.append(content);
		this.drawnWidth = width;
	}

	clearPage(): void {
		if (this.drawnWidth === undefined) return;
		this.element.querySelectorAll("canvas").forEach(releaseCanvas);
		this.element.replaceChildren();
		this.drawnWidth = undefined;
	}

	private async createCanvas(width: number): Promise<HTMLCanvasElement> {
		const page = await this.pdf.getPage(this.pageNumber);
		const viewport = page.getViewport({ scale: 1 });
		this.setProportions(viewport);
		const canvas = await renderPage(page, (width * devicePixelRatio) / viewport.width, "display");
		// Screen readers read the fallback content of a canvas.
		canvas.textContent = await extractPageText(page);
		page.cleanup();
		return canvas;
	}

	private setProportions({ width, height }: PageViewport): void {
		const previousBox = this.element.getBoundingClientRect();
		this.element.style.aspectRatio = `${width} / ${height}`;
		// WebKit has no scroll anchoring, so a resized page would shift the pages below it.
		if (previousBox.top < 0) {
			const heightChange = this.element.getBoundingClientRect().height - previousBox.height;
			if (heightChange !== 0) this.element.closest(".scroller")?.scrollBy(0, heightChange);
		}
	}
}

function createFailureNotice(): HTMLElement {
	return Object.assign(document.createElement("p"), {
		textContent: "This page could not be shown.",
	});
}
