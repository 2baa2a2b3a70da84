export const PROVIDER_IDS = ["openai", "anthropic", "ollama"] as const;
export type ProviderId = (typeof PROVIDER_IDS)[number];

/** A provider has two items, so that a new key is written while the old one is still in use. */
export const KEY_SLOTS = ["primary", "secondary"] as const;
type KeySlot = (typeof KEY_SLOTS)[number];
export type ProviderKeyName = ProviderId | `${ProviderId}-secondary`;

export function getProviderKeyName(providerId: ProviderId, keySlot: KeySlot): ProviderKeyName {
	return keySlot === "primary" ? providerId : `${providerId}-secondary`;
}

/** The keychain cannot list its items. */
export const PROVIDER_KEY_NAMES = PROVIDER_IDS.flatMap((providerId) =>
	KEY_SLOTS.map((keySlot) => getProviderKeyName(providerId, keySlot)),
);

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
	readProviderKey(name: ProviderKeyName): Promise<string | undefined>;
	/** Rejects with `keychainFailed`. */
	writeProviderKey(name: ProviderKeyName, key: string): Promise<void>;
	/** Rejects with `keychainFailed`. */
	deleteProviderKey(name: ProviderKeyName): Promise<void>;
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
		...PROVIDER_KEY_NAMES.map((name) => keychain.deleteProviderKey(name)),
	]);
}
