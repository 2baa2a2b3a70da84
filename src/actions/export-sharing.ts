import { z } from "zod";
import { logSentText } from "@/src/network/crossing-log";
import { throwIfAborted } from "@/src/services/app-error";
import type { SharedFile } from "@/src/services/share-sheet";
import { decryptResult, encryptResult } from "@/src/session/encrypted-result";
import type { UnlockedVault } from "@/src/session/unlocked-vault";

const metadataSchema = z.object({
	projectId: z.string(),
	file: z.object({ name: z.string(), mimeType: z.string() }),
	destination: z.string(),
	text: z.string(),
	isLogged: z.boolean().optional(),
});

interface PreparedExport extends z.infer<typeof metadataSchema> {
	readonly file: SharedFile;
}

/**
 * The share sheet opens only after the Crossing is stored, and never over the lock screen: there,
 * the file becomes the `pendingExport`.
 */
export async function logAndShareFile(
	vault: UnlockedVault,
	preparedExport: PreparedExport,
	signal: AbortSignal,
): Promise<void> {
	if (vault.isLocked()) return deferExport(vault, preparedExport, signal);
	if (!preparedExport.isLogged) await logExport(vault, preparedExport, signal);
	if (vault.isLocked()) return deferExport(vault, { ...preparedExport, isLogged: true }, signal);
	await vault.services.shareSheet.shareFile(preparedExport.file);
}

/** Commits the outbound Crossing of an export, unless `signal` has aborted. */
export async function logExport(
	vault: UnlockedVault,
	{ projectId, destination, text }: Omit<PreparedExport, "file">,
	signal: AbortSignal,
): Promise<void> {
	await logSentText(
		vault,
		{ projectId, text, isEdited: false, keptTermKeys: [] },
		{ channel: "export", destination },
		() => throwIfAborted(signal),
	);
}

/** Shares the `pendingExport`, if there is one and the vault is unlocked. */
export async function sharePendingExport(vault: UnlockedVault): Promise<void> {
	const encryptedExport = vault.pendingExport.getValue();
	if (!encryptedExport || vault.isLocked()) return;
	vault.pendingExport.setValue(undefined);
	const { metadata, bytes } = await decryptResult(vault, encryptedExport, metadataSchema);
	const preparedExport = { ...metadata, file: { ...metadata.file, bytes } };
	await logAndShareFile(vault, preparedExport, new AbortController().signal);
}

async function deferExport(
	vault: UnlockedVault,
	{ file: { bytes, ...file }, ...fields }: PreparedExport,
	signal: AbortSignal,
): Promise<void> {
	const encryptedExport = await encryptResult(vault, { metadata: { ...fields, file }, bytes });
	throwIfAborted(signal);
	vault.pendingExport.setValue(encryptedExport);
}
