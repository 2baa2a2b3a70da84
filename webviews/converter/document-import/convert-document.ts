import type { NoticeCounts } from "@/src/documents/formats/import-notices";
import { bodySchema } from "@/src/documents/schema/body-schema";
import { countTextWords, countWords, MAX_DOCUMENT_WORD_COUNT } from "@/src/documents/word-count";
import { AppError } from "@/src/services/app-error";
import { encodeUtf8 } from "@/src/services/text-encoding";
import type { ConversionContext } from "../serve-conversion";
import { decodeText } from "./decode-text";
import { detectFormat } from "./detect-format";
import { readMarkdown } from "./markdown/read-markdown";
import { createParagraph, createText, hasText, type NodeJson } from "./nodes";
import { readWord } from "./word/read-word";

/** Markup and footnotes count as words before parsing, but not in a body. */
const MAX_UNPARSED_WORD_COUNT = 3 * MAX_DOCUMENT_WORD_COUNT;

/** Writes the body of a Word, Markdown or plain text file to the output, as JSON. */
export async function convertDocument(
	{ fileName }: { fileName: string },
	{ input, writeOutput }: ConversionContext,
): Promise<NoticeCounts> {
	const noticeCounts: NoticeCounts = {};
	const content = readFile(fileName, await input.readRange(0, input.byteCount), noticeCounts);
	if (!content.some(hasText)) throw new AppError("importEmpty", "the file has no text");
	const body = bodySchema.nodeFromJSON({ type: "doc", content });
	assertWordCount(countWords(body), MAX_DOCUMENT_WORD_COUNT);
	await writeOutput(encodeUtf8(JSON.stringify(body)));
	return noticeCounts;
}

function readFile(fileName: string, bytes: Uint8Array, noticeCounts: NoticeCounts): NodeJson[] {
	const format = detectFormat(fileName, bytes);
	if (format === "word") return readWord(bytes, noticeCounts);
	const text = decodeText(bytes, noticeCounts);
	assertWordCount(countTextWords(text), MAX_UNPARSED_WORD_COUNT);
	if (format === "markdown") return readMarkdown(text, noticeCounts);
	return text
		.trimEnd()
		.split("\n")
		.map((line) => createParagraph(createText(line)));
}

function assertWordCount(wordCount: number, maxWordCount: number): void {
	if (wordCount > maxWordCount)
		throw new AppError("documentTooLong", `wordCount ${wordCount} exceeds ${maxWordCount}`);
}
