import type { MessageTable } from "./message-table";

export const BACKUP_MESSAGES = {
	notABackup: "That file is not a Carrel backup. Look for one named “Carrel backup” with a date.",
	backupIsArchive:
		"That is an archive of one document, not a backup. Open it with Import a file, in Projects.",
	backupTooNew: "This backup was made by a newer Carrel. Update the app to restore it.",
	backupDamaged:
		"This backup is damaged or incomplete. Download or copy it again, or choose another one.",
	wrongBackupPassphrase:
		"That passphrase does not open this backup. Use the one that you had when you made it.",
} satisfies MessageTable;
