import { format } from "date-fns/format";
import { type Failure, throwIfAborted, toFailure } from "@/src/services/app-error";
import { createObservable } from "@/src/services/observable";
import type { AppendBytes } from "@/src/services/share-sheet";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { VaultSession } from "@/src/session/vault-session";
import { ROOT_ID } from "@/src/stores/tables";
import { createBackupHeader } from "@/src/sync/backup/backup-header";
import { type BackupSummary, BackupWriter } from "@/src/sync/backup/backup-stream";
import { exportBackupItems } from "./backup-items";
import { logExport } from "./export-sharing";
import { updateSettings } from "./settings";

const BACKUP_CROSSING = {
	destination: "Encrypted backup",
	text: "A backup of this whole project, encrypted with your passphrase.",
};

type NewHeader = Awaited<ReturnType<typeof createBackupHeader>>;

type BackupState =
	| { status: "idle" }
	| { status: "writing"; fraction: number }
	/** The share sheet does not report whether the file was saved, so the user is asked. */
	| { status: "shared"; summary: BackupSummary }
	| { status: "failed"; failure: Failure };

/** One backup at a time. It outlives the screens, because the vault can lock while the sheet is open. */
export class BackupFlow {
	readonly state = createObservable<BackupState>({ status: "idle" });
	private abortController = new AbortController();

	constructor(private readonly session: VaultSession) {
		session.state.subscribe(() => {
			if (session.state.getValue().status === "uninitialized") this.resetFlow();
		});
	}

	/**
	 * Resolves once `passphrase` is verified, so that a typing error cannot make the file useless.
	 * `state` reports the rest. A wrong `passphrase` counts towards the lockout.
	 */
	async startBackup(vault: UnlockedVault, passphrase: string): Promise<void> {
		await vault.lockout.verifyPassphrase(passphrase);
		this.shareBackup(vault, await createBackupHeader(vault.services.cryptography, passphrase));
	}

	/** Making a backup needs the passphrase, so it counts as practice too. */
	async confirmSaved(vault: UnlockedVault, { createdAt }: BackupSummary): Promise<void> {
		await updateSettings(vault, {
			lastBackupTime: createdAt,
			practiceIntervalStartTime: createdAt,
		});
		this.resetFlow();
	}

	/** Cancels any backup in progress, whose partial file is then deleted. */
	resetFlow(): void {
		this.abortController.abort();
		this.state.setValue({ status: "idle" });
	}

	/** The file is written behind an auto-lock too, but the share sheet waits for the unlock. */
	private shareBackup(vault: UnlockedVault, header: NewHeader): void {
		this.abortController.abort();
		this.abortController = new AbortController();
		const { signal } = this.abortController;
		const { clock, shareSheet } = vault.services;
		const writeContent = async (appendBytes: AppendBytes): Promise<void> => {
			const summary = await vault.tasks.trackTask(
				this.writeBackup(vault, header, appendBytes, signal).finally(() => header.key.fill(0)),
			);
			const unlockedVault = await this.session.waitUntilUnlocked();
			await vault.tasks.trackTask(logBackup(unlockedVault, signal));
			// An auto-lock can also start while the Crossings are committed.
			await this.session.waitUntilUnlocked();
			throwIfAborted(signal);
			this.state.setValue({ status: "shared", summary });
		};
		this.state.setValue({ status: "writing", fraction: 0 });
		shareSheet
			.shareStream({
				name: `Carrel backup ${format(clock.getTime(), "yyyy-MM-dd HHmm")}.carrelbackup`,
				mimeType: "application/octet-stream",
				writeContent,
			})
			.catch((error) => {
				if (!signal.aborted) this.state.setValue({ status: "failed", failure: toFailure(error) });
			});
	}

	private async writeBackup(
		vault: UnlockedVault,
		{ key, headerBytes }: NewHeader,
		appendBytes: AppendBytes,
		signal: AbortSignal,
	): Promise<BackupSummary> {
		const { clock, cryptography } = vault.services;
		const createdAt = clock.getTime();
		// A backup reads stored rows, so it would omit changes that a full disk left pending.
		await vault.writeQueue.writeStatements([]);
		await appendBytes(headerBytes);
		const writer = new BackupWriter(cryptography, key, appendBytes);
		const { omittedCount } = await exportBackupItems(vault, key, (item, fraction) => {
			assertCanContinue(vault, signal);
			this.state.setValue({ status: "writing", fraction });
			return writer.writeItem(item);
		});
		const summary = { createdAt, omittedCount };
		await writer.finishBackup(summary);
		assertCanContinue(vault, signal);
		return summary;
	}
}

/** Blobs are copied without the data key, so a lock would not stop the copy by itself. */
function assertCanContinue({ cipher }: UnlockedVault, signal: AbortSignal): void {
	throwIfAborted(signal);
	cipher.getDataKey();
}

async function logBackup(vault: UnlockedVault, signal: AbortSignal): Promise<void> {
	for (const projectId of await vault.store.listRecordIds("projects", ROOT_ID)) {
		await logExport(vault, { ...BACKUP_CROSSING, projectId }, signal);
	}
}
