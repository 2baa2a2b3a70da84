import type { MessageTable } from "./message-table";

export const SYNC_MESSAGES = {
	syncAccessLost: "Carrel can no longer open the sync folder. Choose it again to carry on.",
	syncStorageFull: "The sync folder’s storage is full. Your work is safe on this device.",
	syncDirectoryFailed: "The sync folder is not responding. Your work is safe on this device.",
	syncDirectoryEmptied: "The sync folder has been emptied. Nothing was deleted from this device.",
	syncPassphraseChanged:
		"The passphrase was changed on another device. Enter the new one to carry on syncing.",
	syncVaultNotFound:
		"That folder holds no Carrel vault. Choose the folder that your other device syncs with.",
	syncKeyUnavailable:
		"The vault in that folder has not finished arriving on this device. Try again in a moment.",
	blobNotSynced:
		"The file has not arrived from your other device yet. Let both devices sync, then try again.",
	wrongSyncPassphrase: "That passphrase does not open the vault in the sync folder.",
	syncFormatTooNew:
		"Another device uses a newer version of Carrel. Update the app to sync with it.",
} satisfies MessageTable;
