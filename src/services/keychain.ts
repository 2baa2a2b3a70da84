export const PROVIDER_IDS = ["openai", "anthropic", "ollama"] as const;
export type ProviderId = (typeof PROVIDER_IDS)[number];

/** Items never leave this device, by backup or otherwise. */
export interface Keychain {
	/**
	 * Shows the biometric prompt. Returns `undefined` if the item is missing or an enrolment change
	 * invalidated it. Rejects with `biometricsCancelled` or `biometricsFailed`.
	 */
	readBiometricKey(): Promise<Uint8Array | undefined>;
	/** Rejects with `biometricsCancelled` or `biometricsFailed`. */
	writeBiometricKey(key: Uint8Array): Promise<void>;
	/** Rejects with `keychainFailed`. */
	deleteBiometricKey(): Promise<void>;
	/** Shows no prompt. Rejects with `keychainFailed`. */
	readProviderKey(providerId: ProviderId): Promise<string | undefined>;
	/** Rejects with `keychainFailed`. */
	writeProviderKey(providerId: ProviderId, key: string): Promise<void>;
	/** Rejects with `keychainFailed`. */
	deleteProviderKey(providerId: ProviderId): Promise<void>;
	/** Returns the paired devices and their keys as JSON. Rejects with `keychainFailed`. */
	readPairings(): Promise<string | undefined>;
	/** Rejects with `keychainFailed`. */
	writePairings(json: string): Promise<void>;
	/** Rejects with `keychainFailed`. */
	deletePairings(): Promise<void>;
}

/** Deletes every item that can be deleted. It never rejects. */
export async function clearKeychain(keychain: Keychain): Promise<void> {
	await Promise.allSettled([
		keychain.deleteBiometricKey(),
		keychain.deletePairings(),
		...PROVIDER_IDS.map((providerId) => keychain.deleteProviderKey(providerId)),
	]);
}
