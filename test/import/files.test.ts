import { strToU8, unzipSync, zipSync } from "fflate";
import { getPlainText } from "@/src/documents/body";
import { convertFile } from "./convert-file";
import { createParagraphXml, createWordFile } from "./word-builders";

const TEXT = "The fee of the café is £5.\n\nZoë Müller agreed to § 4 of the contract.";
const WORD_BYTES = createWordFile(createParagraphXml("Facts"));

function createCompoundFile(streamName) {
	return Buffer.concat([
		Buffer.from("d0cf11e0a1b11ae1", "hex"),
		Buffer.from(streamName, "utf16le"),
	]);
}

function createZipWithDeclaredSize(path, byteCount) {
	const bytes = Buffer.from(
		zipSync({ [path]: strToU8("x"), ...unzipSync(WORD_BYTES) }, { level: 0 }),
	);
	const uncompressedSizeOffset = bytes.indexOf("PK\x01\x02") + 24;
	bytes.writeUInt32LE(byteCount, uncompressedSizeOffset);
	return bytes;
}

test.each([
	["UTF-8", TEXT],
	["UTF-8 with a byte order mark", `\ufeff${TEXT}`],
	["CRLF", `${TEXT}\n`.replaceAll("\n", "\r\n")],
	["CR", TEXT.replaceAll("\n", "\r")],
	["NEL", TEXT.replaceAll("\n", "\u0085")],
	["UTF-16LE", Buffer.from(`\ufeff${TEXT}`, "utf16le")],
	["UTF-16BE", Buffer.from(`\ufeff${TEXT}`, "utf16le").swap16()],
	["UTF-16 without a byte order mark", Buffer.from(TEXT, "utf16le")],
	["Windows-1252", Buffer.from(TEXT, "latin1")],
])("text saved as %s reads the same", async (_name, data) => {
	const { body } = await convertFile("Notes.txt", data);

	expect(getPlainText(body)).toBe(TEXT);
});

test("long English text with one accent is read as UTF-8", async () => {
	const text = `${"The parties and the court agree to the terms of the order. ".repeat(2_000)}Café`;

	const { body } = await convertFile("Notes.txt", text);

	expect(getPlainText(body)).toBe(text);
});

test("an encoding that had to be guessed is reported", async () => {
	const { noticeCounts } = await convertFile("Notes.txt", Buffer.from(TEXT, "latin1"));

	expect(noticeCounts).toEqual({ guessedEncoding: 1 });
});

test("markup in a plain text file stays text", async () => {
	const { body } = await convertFile("Notes.txt", "# 4. *a* <b>c</b>");

	expect(body.toString()).toBe('doc(paragraph("# 4. *a* <b>c</b>"))');
});

test.each([
	["Harlow v. Ostrava.DOCX", "Harlow v. Ostrava"],
	["Harlow v. Ostrava", "Harlow v. Ostrava"],
	["Renamed.doc", "Renamed"],
	["Renamed.txt", "Renamed"],
])("a Word file named %s is read with the title %s", async (name, expectedTitle) => {
	const { title, body } = await convertFile(name, WORD_BYTES);

	expect([title, getPlainText(body)]).toEqual([expectedTitle, "Facts"]);
});

test.each([
	["empty.docx", "importEmpty", () => ""],
	["blank.md", "importEmpty", () => "\ufeff \r\n"],
	["blank.docx", "importEmpty", () => createWordFile("<w:p/>")],
	["old.doc", "importLegacyWord", () => createCompoundFile("WordDocument")],
	["old.docx", "importLegacyWord", () => createCompoundFile("WordDocument")],
	["rich.txt", "importLegacyWord", () => "{\\rtf1 Facts}"],
	["encrypted.docx", "importEncrypted", () => createCompoundFile("EncryptedPackage")],
	["scan.docx", "importPdf", () => "%PDF-1.7"],
	["page.docx", "importMislabelled", () => "<html>Sign in</html>"],
	["truncated.docx", "importDamaged", () => WORD_BYTES.slice(0, -40)],
	["malformed.docx", "importDamaged", () => createWordFile("<w:p><w:r>")],
	["brief.odt", "importOpenDocument", () => zipSync({ "META-INF/manifest.xml": strToU8("<a/>") })],
	["files.zip", "importUnsupported", () => zipSync({ "a.txt": strToU8("a") })],
	["binary.txt", "importUndecodable", () => Uint8Array.of(0, 0, 0, 0, 1, 2, 0, 0, 255)],
	["truncated.txt", "importUndecodable", () => Buffer.from("\ufeffcafé").subarray(0, -1)],
	["large.txt", "importTooLarge", () => Buffer.alloc(50_000_001)],
	[
		"scans.docx",
		"importUnpackedTooLarge",
		() => createZipWithDeclaredSize("word/media/scan.bmp", 200_000_001),
	],
	[
		"long.docx",
		"importPartTooLarge",
		() => createZipWithDeclaredSize("word/document.xml", 75_000_001),
	],
	["long.txt", "documentTooLong", () => "a ".repeat(250_001)],
])("%s rejects with %s", async (name, expectedCode, createData) => {
	await expect(convertFile(name, createData())).rejects.toMatchObject({ code: expectedCode });
});
