import type { PDFPageProxy, TextContent, TextItem } from "pdfjs-dist/types/src/display/api";
import { separateColumns } from "./columns";
import { insertFormValues } from "./form-values";
import { joinParagraphs } from "./join-lines";
import { mergeRow } from "./lines";
import { groupParagraphs } from "./paragraphs";
import { createRuns, groupAdjacentRuns, hasSameBaseline } from "./runs";

/** Returns the text layer and form values of `page` as paragraphs in reading order. */
export async function extractPageText(page: PDFPageProxy): Promise<string> {
	const runs = createRuns(await readTextItems(page));
	const rows = separateColumns(groupAdjacentRuns(runs, hasSameBaseline));
	insertFormValues(rows, await page.getAnnotations());
	return joinParagraphs(groupParagraphs(rows.map(mergeRow)));
}

/** `getTextContent` iterates a stream asynchronously, which WebKit does not support. */
async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
	const stream: ReadableStream<TextContent> = page.streamTextContent({
		disableNormalization: true,
	});
	const reader = stream.getReader();
	const items: TextItem[] = [];
	for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read())
		items.push(...chunk.value.items.filter((item) => "str" in item));
	return items;
}
