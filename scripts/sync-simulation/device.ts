import { ManualClock } from "@/dev/fakes/manual-clock";
import { createMemoryServices } from "@/dev/fakes/memory-services";
import { synchronousCryptography } from "@/dev/fakes/synchronous-cryptography";
import { hasErrorCode } from "@/src/services/app-error";
import type { Services } from "@/src/services/services";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { VaultSession } from "@/src/session/vault-session";
import type { FaultyProvider } from "./provider";

/** A `VaultSession` on storage that persists across simulated crashes. */
export class SimulatedDevice {
	readonly clock = new ManualClock(Date.UTC(2027, 0, 1));
	readonly services: Services;
	session: VaultSession;
	private remainingWriteCount = Number.POSITIVE_INFINITY;
	private onCrash?: () => void;

	constructor(deviceName: string, provider: FaultyProvider) {
		const syncProvider = { disk: provider.createView(), deviceName };
		this.services = createMemoryServices({
			clock: this.clock,
			cryptography: synchronousCryptography,
			syncProvider,
		});
		this.session = this.createSession();
	}

	getVault(): UnlockedVault {
		const state = this.session.state.getValue();
		if (state.status !== "unlocked")
			throw new Error(`status must be unlocked, received ${state.status}`);
		return state.vault;
	}

	/** Syncs, ends the process after `writeCount` writes, then launches and unlocks the app again. */
	async crashDuringSync(writeCount: number, passphrases: string[]): Promise<void> {
		this.remainingWriteCount = writeCount;
		await new Promise<void>((resolve) => {
			this.onCrash = resolve;
			void this.getVault().sync.runSync().then(resolve);
		});
		this.remainingWriteCount = Number.POSITIVE_INFINITY;
		this.session = this.createSession();
		await tryPassphrases(passphrases, async (passphrase) => {
			await this.session.resources.lockout.resetState();
			await this.session.unlockWithPassphrase(passphrase);
		});
	}

	private createSession(): VaultSession {
		const { database, files, syncDirectory } = this.services;
		const services: Services = {
			...this.services,
			database: { ...database, runTransaction: this.interceptWrite(database.runTransaction) },
			files: { ...files, appendToBlob: this.interceptWrite(files.appendToBlob) },
			syncDirectory: {
				...syncDirectory,
				createFile: this.interceptWrite(syncDirectory.createFile),
				deleteFile: this.interceptWrite(syncDirectory.deleteFile),
			},
		};
		return new VaultSession(services, []);
	}

	/** The write at which the process ends never settles, so no error handler runs. */
	private interceptWrite<Args extends unknown[]>(
		write: (...args: Args) => Promise<void>,
	): typeof write {
		return (...args) => {
			if (this.remainingWriteCount-- > 0) return write(...args);
			this.onCrash?.();
			return new Promise(() => undefined);
		};
	}
}

/** Calls `submitPassphrase` with each passphrase in turn. Returns false if none is accepted. */
export async function tryPassphrases(
	passphrases: string[],
	submitPassphrase: (passphrase: string) => Promise<unknown>,
): Promise<boolean> {
	for (const passphrase of passphrases) {
		try {
			await submitPassphrase(passphrase);
			return true;
		} catch (error) {
			if (!hasErrorCode(error, "wrongPassphrase", "wrongSyncPassphrase", "syncKeyUnavailable"))
				throw error;
		}
	}
	return false;
}
