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
}
