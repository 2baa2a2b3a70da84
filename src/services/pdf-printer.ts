/** Lengths in points. */
export interface PageLayout {
	readonly width: number;
	readonly height: number;
	readonly margin: number;
}

export interface PdfPrinter {
	/**
	 * Returns a PDF that has no page numbers, and metadata that names the system and the time.
	 * Rejects with `printFailed`.
	 */
	printHtml(html: string, layout: PageLayout): Promise<Uint8Array>;
}
