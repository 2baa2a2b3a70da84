import { createKeychain } from "@/src/device/keychain";
import { nativeSecureStore } from "./native/system-modules";

const KEY = Uint8Array.from({ length: 32 }, (_, index) => index * 8);
const keychain = createKeychain();

test("a read waits for the write that precedes it", async () => {
	await keychain.deleteBiometricKey();

	const [, key] = await Promise.all([keychain.writeBiometricKey(KEY), keychain.readBiometricKey()]);

	expect(key).toEqual(KEY);
});

test("a deleted key reads as undefined", async () => {
	await keychain.writeBiometricKey(KEY);

	await keychain.deleteBiometricKey();

	expect(await keychain.readBiometricKey()).toBeUndefined();
});

test("the item requires authentication and is bound to this device", async () => {
	await keychain.writeBiometricKey(KEY);

	expect(nativeSecureStore.setValueWithKeyAsync.mock.lastCall?.[2]).toMatchObject({
		requireAuthentication: true,
		keychainAccessible: nativeSecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
	});
});

test.each([
	["User canceled the operation.", "biometricsCancelled"],
	[
		"Could not Authenticate the user: User canceled the authentication. Cancel",
		"biometricsCancelled",
	],
	["Could not Authenticate the user: Lockout. Too many attempts", "biometricsFailed"],
	["User interaction is not allowed.", "biometricsFailed"],
])("the native error %j becomes %s", async (message, code) => {
	nativeSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error(message));

	await expect(keychain.readBiometricKey()).rejects.toMatchObject({ code });
});

test("a failed deletion rejects with keychainFailed", async () => {
	nativeSecureStore.deleteValueWithKeyAsync.mockRejectedValueOnce(new Error("I/O error."));

	await expect(keychain.deleteBiometricKey()).rejects.toMatchObject({ code: "keychainFailed" });
});

test("a provider key is bound to this device and needs no authentication", async () => {
	await keychain.writeProviderKey("openai", "test-key");

	expect(nativeSecureStore.setValueWithKeyAsync.mock.lastCall?.[2]).toEqual({
		keychainService: "carrel.providers",
		keychainAccessible: nativeSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
	});
});

test("deleting one provider's key keeps another's", async () => {
	await keychain.writeProviderKey("openai", "first-key");
	await keychain.writeProviderKey("anthropic", "second-key");

	await keychain.deleteProviderKey("openai");

	expect(await keychain.readProviderKey("openai")).toBeUndefined();
	expect(await keychain.readProviderKey("anthropic")).toBe("second-key");
});
