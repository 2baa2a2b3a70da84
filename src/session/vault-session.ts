import { Mutex } from "async-mutex";
import { AppError, toFailure } from "@/src/services/app-error";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { readFormatVersion } from "@/src/stores/migrations";
import { getSettings } from "@/src/stores/settings";
import { BiometricPrompt } from "@/src/vault/biometric-prompt";
import { InactivityTimer } from "@/src/vault/inactivity-timer";
import { readVaultHeader } from "@/src/vault/vault-header";
import { createStorage, type InitialConfig } from "./create-storage";
import { deleteKeysAndBlobs, eraseStorage } from "./erase-storage";
import { createSessionResources, type SessionResources } from "./session-resources";
import type { LockReason, SessionState } from "./session-state";
import {
	closeVault,
	openVault,
	saveUnfinishedText,
	type UnlockedVault,
	type VaultJobHandler,
} from "./unlocked-vault";

/** The vault's life cycle, from launch until the app exits. Transitions never overlap. */
export class VaultSession {
	readonly state = createObservable<SessionState>({ status: "starting" });
	/** True during key derivation or a biometric prompt, and until its result has been applied. */
	readonly isUnlocking = createObservable(false);
	readonly completedLockCount = createObservable(0);
	readonly resources: SessionResources;
	readonly biometricPrompt: BiometricPrompt;
	private readonly mutex = new Mutex();
	/** Also set behind the lock screen, while the work that an auto-lock found running finishes. */
	private vault?: UnlockedVault;
	private inactivityTimer?: InactivityTimer;
	private startedLockCount = 0;

	constructor(
		private readonly services: Services,
		private readonly jobHandlers: readonly VaultJobHandler[],
	) {
		this.resources = createSessionResources(services, () => "reason" in this.state.getValue());
		this.biometricPrompt = new BiometricPrompt(services);
		services.isAppActive.subscribe(() => {
			if (!services.isAppActive.getValue()) void this.vault?.documents.flushDocuments();
		});
	}

	/** Finds out whether a vault exists. It can be called again after an `unavailable` result. */
	startSession(): Promise<void> {
		return this.mutex.runExclusive(async () => {
			if (this.vault) return;
			await Promise.allSettled([
				this.services.systemUi.enableScreenPrivacy(),
				this.services.files.deleteTemporaryFiles(),
			]);
			try {
				this.state.setValue(await this.readInitialState());
			} catch (error) {
				this.state.setValue({ status: "unavailable", failure: toFailure(error) });
			}
		});
	}

	async createVault(passphrase: string, config: InitialConfig = {}): Promise<UnlockedVault> {
		const dataKey = await createStorage(this.services, passphrase, config);
		try {
			await this.resources.lockout.loadState();
			return await this.unlockVault(async () => dataKey);
		} catch (error) {
			await this.startSession();
			throw error;
		}
	}

	unlockWithPassphrase(passphrase: string): Promise<UnlockedVault> {
		return this.unlockVault(() => this.resources.lockout.verifyPassphrase(passphrase));
	}

	async unlockWithBiometrics(): Promise<UnlockedVault> {
		const vault = await this.unlockVault(() => this.biometricPrompt.requestDataKey());
		await this.resources.lockout.resetState();
		return vault;
	}

	/** A manual lock aborts running jobs and tasks. An auto-lock drops the key when they have ended. */
	lockVault(reason: LockReason = { type: "manual" }): Promise<void> {
		return this.mutex.runExclusive(async () => {
			const state = this.state.getValue();
			if (state.status !== "unlocked") return;
			const { vault } = state;
			this.startedLockCount += 1;
			this.inactivityTimer?.stopTimer();
			this.inactivityTimer = undefined;
			this.state.setValue({ status: "locking", reason, vault });
			await saveUnfinishedText(vault);
			if (reason.type === "inactivity") void this.closeVaultWhenIdle(vault);
			else await this.closeCurrentVault();
			this.state.setValue({ status: "locked", reason });
			this.completedLockCount.setValue(this.startedLockCount);
		});
	}

	/** Deletes every record, file and key. It needs no passphrase. */
	async eraseVault(): Promise<void> {
		const state = this.state.getValue();
		// The id is encrypted, so erasing a locked vault leaves an unused access grant.
		const directory = state.status === "unlocked" && state.vault.sync.getConfig()?.directory;
		await this.lockVault();
		await this.mutex.runExclusive(async () => {
			await this.closeCurrentVault();
			await eraseStorage(this.resources);
			if (directory) await this.services.syncDirectory.releaseDirectory(directory.id);
			this.state.setValue({ status: "uninitialized" });
		});
	}

	recordActivity(): void {
		this.inactivityTimer?.recordActivity();
	}

	/**
	 * Holds a result that arrives while the vault is locked, such as a picked file, until unlock.
	 * Rejects with `aborted` if the vault is erased, because anyone can create the next one.
	 */
	waitUntilUnlocked(): Promise<UnlockedVault> {
		return new Promise((resolve, reject) => {
			const checkState = (): void => {
				const state = this.state.getValue();
				if (state.status !== "unlocked" && state.status !== "uninitialized") return;
				unsubscribe();
				if (state.status === "unlocked") resolve(state.vault);
				else reject(new AppError("aborted", "the vault was erased"));
			};
			const unsubscribe = this.state.subscribe(checkState);
			checkState();
		});
	}

	private async readInitialState(): Promise<SessionState> {
		const { database } = this.services;
		if ((await readFormatVersion(database)) === 0) {
			// The app may have ended during an erase.
			await deleteKeysAndBlobs(this.services);
			return { status: "uninitialized" };
		}
		// Rejects for a corrupt header, which no passphrase could unlock.
		await readVaultHeader(database);
		await this.resources.lockout.loadState();
		void this.resources.nearby.host.enableHost();
		return { status: "locked", reason: { type: "launch" } };
	}

	private async unlockVault(readDataKey: () => Promise<Uint8Array>): Promise<UnlockedVault> {
		const initialLockCount = this.startedLockCount;
		this.isUnlocking.setValue(true);
		try {
			return await this.completeUnlock(await readDataKey(), initialLockCount);
		} finally {
			this.isUnlocking.setValue(false);
		}
	}

	/** Passphrase and biometric attempts can overlap, and the slower one must not undo a later lock. */
	private completeUnlock(dataKey: Uint8Array, initialLockCount: number): Promise<UnlockedVault> {
		return this.mutex.runExclusive(async () => {
			if (this.startedLockCount !== initialLockCount)
				throw new AppError("vaultLocked", "the vault was locked during readDataKey");
			this.vault ??= await openVault(this.resources, dataKey, this.jobHandlers);
			this.inactivityTimer ??= this.createInactivityTimer(this.vault);
			this.state.setValue({ status: "unlocked", vault: this.vault });
			this.vault.sync.scheduleUnlockRun();
			return this.vault;
		});
	}

	private createInactivityTimer({ store }: UnlockedVault): InactivityTimer {
		return new InactivityTimer(
			this.services,
			() => getSettings(store).autoLockMinutes * 60_000,
			(hasElapsedInBackground) => {
				const { autoLockMinutes } = getSettings(store);
				this.biometricPrompt.isDue.setValue(hasElapsedInBackground);
				void this.lockVault({ type: "inactivity", autoLockMinutes });
			},
		);
	}

	private async closeVaultWhenIdle(vault: UnlockedVault): Promise<void> {
		const initialLockCount = this.startedLockCount;
		await vault.tasks.waitUntilIdle();
		await vault.jobs.waitUntilIdle();
		await this.mutex.runExclusive(async () => {
			if (this.startedLockCount === initialLockCount && this.state.getValue().status === "locked")
				await this.closeCurrentVault();
		});
	}

	private async closeCurrentVault(): Promise<void> {
		if (this.vault) await closeVault(this.vault);
		this.vault = undefined;
	}
}
