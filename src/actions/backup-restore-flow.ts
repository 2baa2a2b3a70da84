import { AppError, type Failure, throwIfAborted, toFailure } from "@/src/services/app-error";
import { type PickedFile, releaseFile } from "@/src/services/document-picker";
import { createObservable } from "@/src/services/observable";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import type { VaultSession } from "@/src/session/vault-session";
import {
	type BackupHeader,
	readBackupHeader,
	unwrapBackupKey,
} from "@/src/sync/backup/backup-header";
import { type BackupItem, BackupReader, type BackupSummary } from "@/src/sync/backup/backup-stream";
import { type MergeReport, mergeBackup } from "./backup-merge";

/** A backup has no registered MIME type, so a filter would hide it. */
const BACKUP_MIME_TYPES = ["*/*"];

export interface PickedBackup {
	readonly file: PickedFile;
	readonly header: BackupHeader;
}

export type RestorePhase = "verifying" | "merging";
export type RestoreResult = BackupSummary & MergeReport;

/** No state holds a key or the user's text. */
type RestoreState =
	| { status: "idle" }
	| { status: "encrypted"; backup: PickedBackup }
	| { status: "running"; phase: RestorePhase; fraction: number }
	| { status: "restored"; result: RestoreResult }
	| { status: "failed"; phase: RestorePhase; failure: Failure };

interface RestoreRun extends PickedBackup {
	readonly key: Uint8Array;
	readonly passphrase: string;
	readonly signal: AbortSignal;
	onVaultCreated?(vault: UnlockedVault): void;
}

/**
 * One restore at a time, from the picker to the report. It outlives the screens, because it can
 * start before a vault exists. Nothing is written until the whole file is authenticated.
 */
export class RestoreFlow {
	readonly state = createObservable<RestoreState>({ status: "idle" });
	private abortController = new AbortController();

	constructor(private readonly session: VaultSession) {
		session.state.subscribe(() => {
			if (session.state.getValue().status === "uninitialized") this.resetFlow();
		});
	}

	/** Returns false if the user cancels. Rejects only if the picker fails. */
	async pickFile(): Promise<boolean> {
		const { cryptography, documentPicker } = this.session.resources.services;
		const file = await documentPicker.pickFile(BACKUP_MIME_TYPES);
		if (!file) return false;
		this.resetFlow();
		try {
			const header = await readBackupHeader(cryptography, file);
			this.state.setValue({ status: "encrypted", backup: { file, header } });
		} catch (error) {
			await releaseFile(file);
			this.state.setValue({ status: "failed", phase: "verifying", failure: toFailure(error) });
		}
		return true;
	}

	/**
	 * Resolves once `passphrase` has opened the backup, and `state` reports the rest. Rejects as
	 * `unwrapBackupKey` does. On a fresh install, it creates a vault with the same passphrase.
	 */
	async startRestore(
		backup: PickedBackup,
		passphrase: string,
		onVaultCreated?: RestoreRun["onVaultCreated"],
	): Promise<void> {
		const { signal } = this.abortController;
		const { cryptography } = this.session.resources.services;
		const key = await unwrapBackupKey(cryptography, backup.header, passphrase);
		void this.completeRun({ ...backup, key, passphrase, signal, onVaultCreated });
	}

	/** Cancels any restore in progress and drops the file. Records that were merged stay. */
	resetFlow(): void {
		const state = this.state.getValue();
		if (state.status === "encrypted") void releaseFile(state.backup.file);
		this.abortController.abort();
		this.abortController = new AbortController();
		this.state.setValue({ status: "idle" });
	}

	private async completeRun(run: RestoreRun): Promise<void> {
		const outcome = await this.session.resources.tasks.trackTask(this.restoreFile(run));
		await releaseFile(run.file);
		if (!run.signal.aborted) this.state.setValue(outcome);
	}

	private async restoreFile(run: RestoreRun): Promise<RestoreState> {
		let phase: RestorePhase = "verifying";
		try {
			const existingVault = this.findVault();
			const summary = await this.verifyFile(run, existingVault);
			phase = "merging";
			const vault = existingVault ?? (await this.createVault(run, summary));
			const reader = this.createReader(run);
			const report = await mergeBackup(vault, run.key, () => this.readItem(run, reader, "merging"));
			return { status: "restored", result: { ...summary, ...report } };
		} catch (error) {
			return { status: "failed", phase, failure: toFailure(error) };
		}
	}

	private async verifyFile(
		run: RestoreRun,
		vault: UnlockedVault | undefined,
	): Promise<BackupSummary> {
		const reader = this.createReader(run);
		const yieldIfDue = createTimeSlicer(this.session.resources.services.clock);
		let item: BackupItem | undefined;
		do {
			await yieldIfDue();
			// Verifying needs no data key, so a manual lock would not stop it by itself.
			vault?.cipher.getDataKey();
			item = await this.readItem(run, reader, "verifying");
		} while (item);
		throwIfAborted(run.signal);
		return reader.getSummary();
	}

	private async createVault(run: RestoreRun, summary: BackupSummary): Promise<UnlockedVault> {
		const settings = { isRestoreUnfinished: true, lastBackupTime: summary.createdAt };
		const yieldIfDue = createTimeSlicer(this.session.resources.services.clock);
		const vault = await this.session.createVault(run.passphrase, { settings });
		// The new vault renders the tabs, and `onVaultCreated` renders another screen.
		await yieldIfDue();
		run.onVaultCreated?.(vault);
		return vault;
	}

	private createReader({ key, file, header }: RestoreRun): BackupReader {
		return new BackupReader(this.session.resources.services.cryptography, key, file, header);
	}

	private readItem(
		{ signal }: RestoreRun,
		reader: BackupReader,
		phase: RestorePhase,
	): Promise<BackupItem | undefined> {
		throwIfAborted(signal);
		this.state.setValue({ status: "running", phase, fraction: reader.getReadFraction() });
		return reader.readItem();
	}

	/** Returns `undefined` on a fresh install. */
	private findVault(): UnlockedVault | undefined {
		const state = this.session.state.getValue();
		if (state.status === "unlocked") return state.vault;
		if (state.status === "uninitialized") return undefined;
		throw new AppError("vaultLocked", `the session status is ${state.status}`);
	}
}
