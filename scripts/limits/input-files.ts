import { randomBytes } from "node:crypto";
import { strToU8, zipSync } from "fflate";
import { createProsePdf } from "@/benchmarks/pdf-generator";
import { createProseGenerator } from "@/benchmarks/prose-generator";

const SCHEMA_URL = "http://schemas.openxmlformats.org";
const RELATIONSHIPS_XML = `<Relationships><Relationship Type="${SCHEMA_URL}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/></Relationships>`;
const RUN_PROPERTIES_XML = '<w:rPr><w:rFonts w:ascii="Georgia"/><w:sz w:val="22"/></w:rPr>';
const PICTURE_PATH = "word/media/image1.bmp";

/** The number of words in a Word file whose size comes from its picture. */
export const ILLUSTRATED_WORD_COUNT = 10_000;

export function generateParagraphs(wordCount: number): string[] {
	return createProseGenerator(1).generateProse(wordCount).split("\n\n");
}

/** Returns `length` ASCII characters of prose. */
export function generateText(length: number, paragraphSeparator = " "): string {
	const text = generateParagraphs(Math.ceil(length / 4)).join(paragraphSeparator);
	return text.replace(/[^ -~]/g, "e").slice(0, length);
}

/** Each sentence is a run with its own formatting, as in a document that has been edited often. */
function createWordParts(wordCount: number): Record<string, Uint8Array> {
	const formatRun = (text: string): string =>
		`<w:r>${RUN_PROPERTIES_XML}<w:t xml:space="preserve">${text}</w:t></w:r>`;
	const bodyXml = generateParagraphs(wordCount)
		.map((paragraph) => `<w:p>${paragraph.replace(/[^.]+\./g, formatRun)}</w:p>`)
		.join("");
	const documentXml = `<w:document xmlns:w="${SCHEMA_URL}/wordprocessingml/2006/main"><w:body>${bodyXml}</w:body></w:document>`;
	return { "_rels/.rels": strToU8(RELATIONSHIPS_XML), "word/document.xml": strToU8(documentXml) };
}

export function createWordFile(wordCount: number): Uint8Array {
	return zipSync(createWordParts(wordCount));
}

export function createWordFileOfSize(byteCount: number): Uint8Array {
	const parts = createWordParts(ILLUSTRATED_WORD_COUNT);
	const addPicture = (picture: Uint8Array): Uint8Array =>
		zipSync({ ...parts, [PICTURE_PATH]: [picture, { level: 0 }] });
	return addPicture(randomBytes(byteCount - addPicture(new Uint8Array()).length));
}

export function createWordFileOfUnpackedSize(byteCount: number): Uint8Array {
	const parts = createWordParts(ILLUSTRATED_WORD_COUNT);
	const partByteCount = Object.values(parts).reduce((sum, { length }) => sum + length, 0);
	return zipSync({ ...parts, [PICTURE_PATH]: new Uint8Array(byteCount - partByteCount) });
}

/** Pads a PDF with a comment, which comes after every byte that an offset refers to. */
export function createPdfOfSize(pageCount: number, byteCount: number): Uint8Array {
	const pdf = Buffer.from(createProsePdf(pageCount));
	const footer = `\n${pdf.subarray(pdf.lastIndexOf("startxref"))}`;
	const comment = Buffer.alloc(byteCount - pdf.length - footer.length, "%");
	return Buffer.concat([pdf, comment, Buffer.from(footer)]);
}

/** Returns an article that is all prose, and whose last paragraph is `lastParagraph`. */
export function createHtmlOfSize(byteCount: number, lastParagraph: string): string {
	const header = "<!doctype html><html><head><title>Report</title></head><body><article><p>";
	const footer = `</p><p>${lastParagraph}</p></article></body></html>`;
	return header + generateText(byteCount - header.length - footer.length, "</p><p>") + footer;
}
