import type { MessageTable } from "./message-table";

export const VAULT_MESSAGES = {
	emptyPassphrase: "Type your passphrase.",
	wrongPassphrase: ({ remainingAttemptCount: count }) =>
		`That passphrase is not right. ${count} ${count === 1 ? "try" : "tries"} left before a pause.`,
	lockedOut: "Too many wrong tries. Wait a minute, then try again.",
	vaultLocked: "The vault locked before this finished.",
	vaultFormatTooNew:
		"This vault was saved by a newer version of Carrel. Update the app to open it. Nothing has been changed.",
	vaultHeaderUnreadable: "The vault’s key is damaged and cannot be read. Nothing has been changed.",
	biometricsCancelled: "That was cancelled. Your passphrase always works.",
	biometricsFailed: "That did not work. Use your passphrase instead.",
	biometricKeyInvalid:
		"The face or fingerprints on this device have changed. Use your passphrase, then turn quick unlock on again in Settings.",
	keychainFailed: "This device’s secure storage is not responding. Try again.",
	decryptionFailed: "This could not be decrypted.",
	storageFull: "This device is out of storage. Free some space, then try again.",
	storageFailed: "Carrel could not use this device’s storage. Try again.",
	recordUnreadable: "This item is damaged and cannot be read. It has been kept as it is.",
	recordNotFound: "This item no longer exists.",
} satisfies MessageTable;
