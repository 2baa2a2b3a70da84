import type { MessageTable } from "./message-table";

export const IMPORT_MESSAGES = {
	importEmpty: "That file has no text in it.",
	importTooLarge: "Carrel imports files of up to 50 MB, and this one is larger.",
	importUnpackedTooLarge:
		"This file is larger than 200 MB when unpacked. Remove its pictures or split it, then try again.",
	importPartTooLarge:
		"This Word file has more than 75 MB of text and formatting. Split it into smaller documents, then try again.",
	importUnsupported:
		"Carrel imports Word (.docx), Markdown and plain text files, and its own archives. This file is none of those.",
	importLegacyWord:
		"This is an older kind of Word file (.doc or .rtf). Save it as a Word Document (.docx), then import that.",
	importOpenDocument:
		"This is an OpenDocument file. Save it as a Word Document (.docx), then import that.",
	importPdf: "This is a PDF, which cannot be edited. Import the Word file that it was made from.",
	importEncrypted:
		"This file is protected with a password. Save a copy without one in Word, then import that.",
	importMislabelled:
		"This file is named like a Word document but is not one. Save it again as a Word Document (.docx).",
	importDamaged:
		"This file is damaged or incomplete. If Word can open it, save a new copy and import that.",
	importUndecodable:
		"This file cannot be read as text. If it is a text file, save it again with the UTF-8 encoding.",
	importInterrupted: "Carrel locked before the import finished. Choose the file again.",
} satisfies MessageTable;
