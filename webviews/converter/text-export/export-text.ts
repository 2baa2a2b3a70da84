import { writeMarkdown } from "@/src/documents/formats/markdown-writer";
import { writePrintHtml } from "@/src/documents/formats/print-html";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { readInputBody } from "../input-body";
import type { ConversionContext } from "../serve-conversion";

const WRITERS = { markdown: writeMarkdown, printHtml: writePrintHtml };

export async function exportText(
	formatName: keyof typeof WRITERS,
	{ input, writeOutput }: ConversionContext,
): Promise<void> {
	await writeOutput(encodeUtf8(WRITERS[formatName](await readInputBody(input))));
}
