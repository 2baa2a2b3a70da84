import { Mutex } from "async-mutex";
import { AppError, throwIfAborted, toFailure } from "@/src/services/app-error";
import type { CancelTimer } from "@/src/services/clock";
import type { SqlStatement } from "@/src/services/database";
import { createObservable, type Unsubscribe } from "@/src/services/observable";
import { createHeaderPatchStatement, type VaultHeader } from "@/src/vault/vault-header";
import { DirectoryClient } from "./directory-client";
import { CLEAR_INDEX_STATEMENTS } from "./file-index";
import type { Keyring } from "./keyring";
import { createConfigStatement, readSyncConfig, type SyncConfig } from "./sync-config";
import type { LocalVault } from "./sync-context";
import { syncWithDirectory } from "./sync-run";
import { getFailureState, type SyncProgress, type SyncStatus } from "./sync-status";
import { subscribeToTriggers, UNLOCK_DELAY_MS } from "./sync-triggers";

/** Smaller changes of progress do not notify the screens. */
const MIN_PROGRESS_STEP = 0.01;

/** Decides when sync runs, and owns its configuration and status. Runs never overlap. */
export class SyncEngine {
	readonly status = createObservable<SyncStatus>({ state: "off" });
	private readonly mutex = new Mutex();
	private abortController = new AbortController();
	private config?: SyncConfig;
	private queuedRun?: Promise<void>;
	private cancelUnlockTimer?: CancelTimer;
	private unsubscribe?: Unsubscribe;
	private isClosed = false;

	constructor(private readonly vault: LocalVault) {}

	/** Loads the configuration. If it is unreadable, sync is off and the status holds the failure. */
	async startEngine(): Promise<void> {
		try {
			this.applyConfig(await readSyncConfig(this.vault.services.database, this.vault.cipher));
		} catch (error) {
			this.setStatus({ state: "off", failure: toFailure(error) });
		}
	}

	/** Aborts any run without waiting for it, and drops the sync keys. */
	closeEngine(): void {
		this.cancelUnlockTimer?.();
		this.abortController.abort();
		this.applyConfig(undefined);
		this.isClosed = true;
	}

	/** Returns `undefined` if sync was never on. Throws `vaultLocked` after `closeEngine`. */
	getConfig(): SyncConfig | undefined {
		if (this.isClosed) throw new AppError("vaultLocked", "the sync engine is closed");
		return this.config;
	}

	requireConfig(): SyncConfig {
		const config = this.getConfig();
		if (!config) throw new Error("sync has never been enabled");
		return config;
	}

	/** Starts a run within `UNLOCK_DELAY_MS`. */
	scheduleUnlockRun(): void {
		const { clock } = this.vault.services;
		this.cancelUnlockTimer ??= clock.startTimer(() => void this.runSync(), UNLOCK_DELAY_MS);
		this.requestRun();
	}

	/** Resolves when a run that started after this call has ended. Never rejects. */
	runSync(): Promise<void> {
		this.cancelUnlockTimer?.();
		this.cancelUnlockTimer = undefined;
		this.queuedRun ??= this.mutex.runExclusive(() => {
			this.queuedRun = undefined;
			return this.completeRun(this.abortController.signal);
		});
		return this.queuedRun;
	}

	/** Stores `config` with `headerPatch`, and forgets what the directory holds. */
	replaceConfig(config: SyncConfig, headerPatch: Partial<VaultHeader> = {}): Promise<void> {
		return this.runExclusive(async () => {
			const previousId = this.getConfig()?.directory?.id;
			await this.saveConfig(config, [
				...CLEAR_INDEX_STATEMENTS,
				createHeaderPatchStatement(headerPatch),
			]);
			this.applyConfig(config);
			if (previousId && previousId !== config.directory?.id)
				await this.vault.services.syncDirectory.releaseDirectory(previousId);
		});
	}

	/** Stores both in one transaction, so that one passphrase opens the device and the directory. */
	replaceKeyring(keyring: Keyring, headerPatch: Partial<VaultHeader>): Promise<void> {
		return this.runExclusive(async () => {
			const config = { ...this.requireConfig(), keyring };
			await this.saveConfig(config, [createHeaderPatchStatement(headerPatch)]);
			this.applyConfig(config);
		});
	}

	/** Aborts any run, completes `operation`, then starts another run. */
	async runExclusive(operation: () => Promise<void>): Promise<void> {
		this.abortController.abort();
		try {
			await this.mutex.runExclusive(() => {
				this.abortController = new AbortController();
				return operation();
			});
		} finally {
			void this.runSync();
		}
	}

	/**
	 * A scheduled run also serves the triggers before it, such as the end of a biometric prompt. The user
	 * is waiting for a first sync, and an offline run only sets the status, so neither is delayed.
	 */
	private requestRun(): void {
		const canDelay =
			this.config?.lastSyncTime !== undefined && this.vault.services.isOnline.getValue();
		if (!this.cancelUnlockTimer || !canDelay) void this.runSync();
	}

	private async completeRun(signal: AbortSignal): Promise<void> {
		const { config, vault } = this;
		if (!config?.directory || signal.aborted) return;
		if (!vault.services.isOnline.getValue()) return this.setStatus({ state: "offline" });
		// A failure stays visible until a retry gets past it, so that its prompt does not flicker.
		if (!this.status.getValue().failure) this.setStatus({ state: "syncing" });
		try {
			const waitingFileCount = await syncWithDirectory({
				...vault,
				client: new DirectoryClient(vault.services, config.directory.id, signal),
				vaultId: config.vaultId,
				keyring: config.keyring,
				reportProgress: (progress) => {
					throwIfAborted(signal);
					this.setProgress(progress);
				},
			});
			throwIfAborted(signal);
			this.config = { ...config, lastSyncTime: vault.services.clock.getTime() };
			await this.saveConfig(this.config, []);
			this.setStatus({ state: "idle", waitingFileCount });
		} catch (error) {
			const failure = toFailure(error);
			if (!signal.aborted) this.setStatus({ state: getFailureState(failure), failure });
		}
	}

	private async saveConfig(config: SyncConfig, statements: SqlStatement[]): Promise<void> {
		const { cipher, services } = this.vault;
		await services.database.runTransaction([
			await createConfigStatement(cipher, config),
			...statements,
		]);
	}

	private applyConfig(config: SyncConfig | undefined): void {
		if (this.isClosed) return;
		this.config = config;
		this.unsubscribe?.();
		this.unsubscribe =
			config?.directory && subscribeToTriggers(this.vault, () => this.requestRun());
		this.setStatus({ state: config?.directory ? "syncing" : "off" });
	}

	private setProgress(progress: SyncProgress): void {
		const previous = this.status.getValue().progress;
		const isSmallStep =
			previous?.phase === progress.phase &&
			progress.fraction - previous.fraction < MIN_PROGRESS_STEP;
		if (!isSmallStep) this.setStatus({ state: "syncing", progress });
	}

	private setStatus(status: Omit<SyncStatus, "directoryName" | "lastSyncTime">): void {
		const { directory, lastSyncTime } = this.config ?? {};
		this.status.setValue({ ...status, directoryName: directory?.name, lastSyncTime });
	}
}
