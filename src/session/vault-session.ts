import { Mutex } from "async-mutex";
import { LocalModelManager } from "@/src/ai/local/local-model-manager";
import { type Failure, toFailure } from "@/src/services/app-error";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import { createVaultTables, dropVaultTables } from "@/src/stores/database-schema";
import { readFormatVersion } from "@/src/stores/migrations";
import { getSettings } from "@/src/stores/settings";
import { WriteQueue } from "@/src/stores/write-queue";
import { readBiometricDataKey } from "@/src/vault/biometric-key";
import { generateDataKey } from "@/src/vault/data-key";
import { InactivityTimer } from "@/src/vault/inactivity-timer";
import { PassphraseLockout } from "@/src/vault/passphrase-lockout";
import {
	closeVault,
	openVault,
	type SessionResources,
	saveUnfinishedText,
	type UnlockedVault,
	type VaultJobHandler,
} from "./unlocked-vault";

export type LockReason =
	{ type: "launch" | "manual" } | { type: "inactivity"; autoLockMinutes: number };

export type SessionState =
	| { status: "starting" | "uninitialized" }
	/** The stored vault cannot be opened, and has not been changed. */
	| { status: "unavailable"; failure: Failure }
	| { status: "unlocked"; vault: UnlockedVault }
	/** The lock screen is visible, and the screens under it are still storing their text. */
	| { status: "locking"; reason: LockReason; vault: UnlockedVault }
	| { status: "locked"; reason: LockReason };

/** The vault's life cycle, from launch until the app exits. Transitions never overlap. */
export class VaultSession {
	readonly state = createObservable<SessionState>({ status: "starting" });
	readonly resources: SessionResources;
	private readonly mutex = new Mutex();
	/** Also set behind the lock screen, while the jobs that an auto-lock found running finish. */
	private vault?: UnlockedVault;
	private inactivityTimer?: InactivityTimer;

	constructor(
		private readonly services: Services,
		private readonly jobHandlers: readonly VaultJobHandler[],
	) {
		this.resources = {
			services,
			localModel: new LocalModelManager(services),
			lockout: new PassphraseLockout(services),
			writeQueue: new WriteQueue(services),
		};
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
				const hasVault = (await readFormatVersion(this.services.database)) > 0;
				if (hasVault) await this.resources.lockout.loadState();
				this.state.setValue(
					hasVault ? { status: "locked", reason: { type: "launch" } } : { status: "uninitialized" },
				);
			} catch (error) {
				this.state.setValue({ status: "unavailable", failure: toFailure(error) });
			}
		});
	}

	async createVault(passphrase: string): Promise<UnlockedVault> {
		const { dataKey, header } = await generateDataKey(this.services.cryptography, passphrase);
		await createVaultTables(this.services.database, header);
		try {
			// An iOS keychain item survives reinstalling the app.
			await Promise.allSettled([this.services.keychain.deleteBiometricKey()]);
			await this.resources.lockout.loadState();
			return await this.unlockWithDataKey(dataKey);
		} catch (error) {
			await this.startSession();
			throw error;
		}
	}

	async unlockWithPassphrase(passphrase: string): Promise<UnlockedVault> {
		return this.unlockWithDataKey(await this.resources.lockout.verifyPassphrase(passphrase));
	}

	async unlockWithBiometrics(): Promise<UnlockedVault> {
		return this.unlockWithDataKey(await readBiometricDataKey(this.services));
	}

	/** A manual lock aborts running jobs. An auto-lock drops the key when they have finished. */
	lockVault(reason: LockReason = { type: "manual" }): Promise<void> {
		return this.mutex.runExclusive(async () => {
			const state = this.state.getValue();
			if (state.status !== "unlocked") return;
			const { vault } = state;
			this.inactivityTimer?.stopTimer();
			this.inactivityTimer = undefined;
			this.state.setValue({ status: "locking", reason, vault });
			await saveUnfinishedText(vault);
			if (reason.type === "inactivity") void this.closeVaultWhenIdle(vault);
			else await this.closeCurrentVault();
			this.state.setValue({ status: "locked", reason });
		});
	}

	/** Deletes every record, file and key. It needs no passphrase. */
	async eraseVault(): Promise<void> {
		const { database, files, keychain } = this.services;
		await this.lockVault();
		await this.mutex.runExclusive(async () => {
			await this.closeCurrentVault();
			await dropVaultTables(database);
			this.resources.writeQueue.clearPendingStatements();
			// The vault is already unrecoverable, so a failed cleanup must not report a failed erase.
			await Promise.allSettled([
				database.purgeDeletedPages(),
				keychain.deleteBiometricKey(),
				files
					.listBlobIds()
					.then((blobIds) => Promise.all(blobIds.map((id) => files.deleteBlob(id)))),
			]);
			this.state.setValue({ status: "uninitialized" });
		});
	}

	recordActivity(): void {
		this.inactivityTimer?.recordActivity();
	}

	/** Holds a result that arrives while the vault is locked, such as a picked file, until unlock. */
	waitUntilUnlocked(): Promise<UnlockedVault> {
		return new Promise((resolve) => {
			const checkState = (): void => {
				const state = this.state.getValue();
				if (state.status !== "unlocked") return;
				unsubscribe();
				resolve(state.vault);
			};
			const unsubscribe = this.state.subscribe(checkState);
			checkState();
		});
	}

	private unlockWithDataKey(dataKey: Uint8Array): Promise<UnlockedVault> {
		return this.mutex.runExclusive(async () => {
			const vault = this.vault ?? (await openVault(this.resources, dataKey, this.jobHandlers));
			const getAutoLockMinutes = (): number => getSettings(vault.store).autoLockMinutes;
			this.vault = vault;
			this.inactivityTimer ??= new InactivityTimer(
				this.services,
				() => getAutoLockMinutes() * 60_000,
				() => void this.lockVault({ type: "inactivity", autoLockMinutes: getAutoLockMinutes() }),
			);
			this.state.setValue({ status: "unlocked", vault });
			return vault;
		});
	}

	private async closeVaultWhenIdle(vault: UnlockedVault): Promise<void> {
		await vault.jobs.waitUntilIdle();
		await this.mutex.runExclusive(async () => {
			if (this.vault === vault && this.state.getValue().status === "locked")
				await this.closeCurrentVault();
		});
	}

	private async closeCurrentVault(): Promise<void> {
		if (this.vault) await closeVault(this.vault);
		this.vault = undefined;
	}
}
