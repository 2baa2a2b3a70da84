export type BiometricKind = "faceId" | "touchId" | "face" | "fingerprint";

/** Capability check and opt-in prompt. It protects no key: `Keychain` does. */
export interface Biometrics {
	/** Returns `undefined` unless strong biometrics are enrolled. Never rejects. */
	getAvailableKind(): Promise<BiometricKind | undefined>;
	/** Rejects with `biometricsCancelled`, `biometricsFailed` or `permissionDenied`. */
	authenticateUser(): Promise<void>;
}
