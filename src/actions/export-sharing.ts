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
	const canShare = await vault.tasks.trackTask(logOrDeferExport(vault, preparedExport, signal));
	if (canShare) await vault.services.shareSheet.shareFile(preparedExport.file);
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

/** Returns false if the export is deferred. An auto-lock can also start during the commit. */
async function logOrDeferExport(
	vault: UnlockedVault,
	preparedExport: PreparedExport,
	signal: AbortSignal,
): Promise<boolean> {
	let { isLogged } = preparedExport;
	if (!isLogged && !vault.isLocked()) {
		await logExport(vault, preparedExport, signal);
		isLogged = true;
	}
	if (!vault.isLocked()) return true;
	await deferExport(vault, { ...preparedExport, isLogged }, signal);
	return false;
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
