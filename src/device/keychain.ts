import { base64 } from "@scure/base";
import { Mutex } from "async-mutex";
import {
	deleteItemAsync,
	getItemAsync,
	type SecureStoreOptions,
	setItemAsync,
	WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";
import { AppError } from "@/src/services/app-error";
import type { Keychain } from "@/src/services/keychain";

const BIOMETRIC_ITEM_NAME = "data-key";

const BIOMETRIC_ITEM_OPTIONS: SecureStoreOptions = {
	// On Android, items that require authentication need a service of their own.
	keychainService: "carrel.biometric",
	keychainAccessible: WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
	requireAuthentication: true,
	authenticationPrompt: "Unlock Carrel",
};

const PROVIDER_ITEM_OPTIONS: SecureStoreOptions = {
	keychainService: "carrel.providers",
	keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

const PAIRINGS_ITEM_NAME = "pairings";

const PAIRINGS_ITEM_OPTIONS: SecureStoreOptions = {
	keychainService: "carrel.nearby",
	keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

/** expo-secure-store has no error code for cancellation; both platforms use this wording. */
const CANCELLATION_PATTERN = /User canceled/;

function throwPromptError(error: unknown): never {
	throw CANCELLATION_PATTERN.test(String(error))
		? new AppError("biometricsCancelled", "keychain prompt was cancelled")
		: new AppError("biometricsFailed", "keychain authentication failed");
}

function throwKeychainError(): never {
	throw new AppError("keychainFailed", "keychain operation failed");
}

function readItem(name: string, options: SecureStoreOptions): Promise<string | undefined> {
	return getItemAsync(name, options).then((value) => value ?? undefined, throwKeychainError);
}

export function createKeychain(): Keychain {
	// Android rejects a prompt while another is open.
	const mutex = new Mutex();

	return {
		readBiometricKey: () =>
			mutex
				.runExclusive(async () => {
					const encodedKey = await getItemAsync(BIOMETRIC_ITEM_NAME, BIOMETRIC_ITEM_OPTIONS);
					return encodedKey ? base64.decode(encodedKey) : undefined;
				})
				.catch(throwPromptError),

		writeBiometricKey: (key) => {
			const encodedKey = base64.encode(key);
			return mutex
				.runExclusive(async () => {
					// An update would keep the access control of the existing item.
					await deleteItemAsync(BIOMETRIC_ITEM_NAME, BIOMETRIC_ITEM_OPTIONS);
					await setItemAsync(BIOMETRIC_ITEM_NAME, encodedKey, {
						...BIOMETRIC_ITEM_OPTIONS,
						authenticationPrompt: "Confirm to protect your key",
					});
				})
				.catch(throwPromptError);
		},

		deleteBiometricKey: () =>
			mutex
				.runExclusive(() => deleteItemAsync(BIOMETRIC_ITEM_NAME, BIOMETRIC_ITEM_OPTIONS))
				.catch(throwKeychainError),

		readProviderKey: (name) => readItem(name, PROVIDER_ITEM_OPTIONS),

		writeProviderKey: (name, key) =>
			setItemAsync(name, key, PROVIDER_ITEM_OPTIONS).catch(throwKeychainError),

		deleteProviderKey: (name) =>
			deleteItemAsync(name, PROVIDER_ITEM_OPTIONS).catch(throwKeychainError),

		readPairings: () => readItem(PAIRINGS_ITEM_NAME, PAIRINGS_ITEM_OPTIONS),

		writePairings: (json) =>
			setItemAsync(PAIRINGS_ITEM_NAME, json, PAIRINGS_ITEM_OPTIONS).catch(throwKeychainError),

		deletePairings: () =>
			deleteItemAsync(PAIRINGS_ITEM_NAME, PAIRINGS_ITEM_OPTIONS).catch(throwKeychainError),
	};
}
