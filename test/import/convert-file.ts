import "@/test/support/dom-parser-global";
import { readDocumentFile } from "@/src/actions/import-reading";
import { createByteSource } from "@/src/converter/conversion";
import { Converter } from "@/src/converter/converter";
import { serveConversionsInProcess } from "@/test/support/in-process-converter";
import { createTestDevice } from "@/test/support/test-device";
import { convertDocument } from "@/webviews/converter/document-import/convert-document";

export function serveImportPage(converter) {
	serveConversionsInProcess(converter, { "document-import": convertDocument });
}

/** Converts `data`, which is bytes or a string to encode as UTF-8. */
export async function convertFile(name, data) {
	const converter = new Converter(createTestDevice());
	serveImportPage(converter);
	const bytes = new Uint8Array(Buffer.from(data));
	const { content, noticeCounts } = await readDocumentFile(converter, {
		name,
		...createByteSource(bytes),
	});
	return { ...content, noticeCounts };
}
