import { AppError } from "@/src/services/app-error";

const HEADER_BYTE_COUNT = 8;
const ZIP_SIGNATURE = "PK\x03\x04";
const COMPOUND_FILE_SIGNATURE = "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1";

/** Trusts the content over the name. Throws an `AppError` that names a format it cannot read. */
export function detectFormat(fileName: string, bytes: Uint8Array): "word" | "markdown" | "text" {
	const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
	if (header.startsWith(ZIP_SIGNATURE)) return "word";
	if (header === COMPOUND_FILE_SIGNATURE) throw createCompoundFileError(bytes);
	if (header.startsWith("%PDF-")) throw new AppError("importPdf", "bytes hold a PDF");
	if (header.startsWith("{\\rtf") || /\.doc$/i.test(fileName))
		throw new AppError("importLegacyWord", "the file is RTF or has the extension .doc");
	if (/\.do[ct][xm]$/i.test(fileName))
		throw new AppError("importMislabelled", "fileName has a Word extension but bytes are not ZIP");
	if (/\.(html?|mht(ml)?|xml|jpe?g|png|gif|heic|m4a|mp[34]|wav)$/i.test(fileName))
		throw new AppError("importUnsupported", "fileName has a markup or media extension");
	return /\.(md|markdown|mdown|mkd)$/i.test(fileName) ? "markdown" : "text";
}

/** Word 97 files and encrypted .docx files share this container, whose stream names are UTF-16. */
function createCompoundFileError(bytes: Uint8Array): AppError {
	const text = new TextDecoder("utf-16le").decode(bytes);
	if (text.includes("EncryptedPackage"))
		return new AppError("importEncrypted", "bytes hold an EncryptedPackage stream");
	if (text.includes("WordDocument"))
		return new AppError("importLegacyWord", "bytes hold a WordDocument stream");
	return new AppError("importUnsupported", "bytes hold a compound file without a Word stream");
}
