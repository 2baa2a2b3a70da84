import type { MessageTable } from "./message-table";

export const EXPORT_MESSAGES = {
	notAnArchive: "That file is not a Carrel archive.",
	archiveTooLarge: "An archive can be up to 50 MB, and this one is larger.",
	archiveTooNew: "This archive was made by a newer Carrel. Update the app to open it.",
	archiveDamaged: "This archive is damaged or incomplete. Ask for a new copy.",
	wrongArchivePassword: "That password does not open this archive.",
	passwordIsPassphrase: "That is your passphrase. Choose a different password for the archive.",
	archiveRateLimited: "Too many passwords were tried just now. Wait a minute, then try again.",
	printFailed: "This device could not make the PDF. Try again, or export to Word.",
	shareFailed: "The share sheet could not be opened. Try again.",
} satisfies MessageTable;
