import { createByteSource } from "@/src/converter/conversion";
import { PAGE_LAYOUTS } from "@/src/documents/formats/page-layouts";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { exportDocx } from "@/webviews/converter/docx-export/export-docx";

export async function writeDocx(body, layout = PAGE_LAYOUTS.A4) {
	const input = createByteSource(encodeUtf8(JSON.stringify(body)));
	const writeOutput = jest.fn();
	await exportDocx(layout, { input, writeOutput });
	return Buffer.from(writeOutput.mock.lastCall[0]);
}
