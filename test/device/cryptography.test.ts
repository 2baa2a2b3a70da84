import { hex } from "@scure/base";
import { v4 as createUuid, validate as isUuid } from "uuid";
import { cryptography, installCryptoPolyfill } from "@/src/device/cryptography";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { nativeCrypto } from "./native/crypto-modules";

// McGrew and Viega, "The Galois/Counter Mode of Operation", test case 16.
const KEY = hex.decode("feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308");
const ASSOCIATED_DATA = hex.decode("feedfacedeadbeeffeedfacedeadbeefabaddad2");
const NONCE = "cafebabefacedbaddecaf888";
const PLAINTEXT =
	"d9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39";
const CIPHERTEXT =
	"522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662";
const TAG = "76fc6ece0f4e1768cddf8853bb2d551b";
const SEALED_DATA = NONCE + CIPHERTEXT + TAG;

test.each([
	["passwd", "salt", 1, "55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc"],
	["Password", "NaCl", 80_000, "4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56"],
])(
	"deriveKey matches the RFC 7914 vector for %s",
	async (secret, salt, iterationCount, expectedKey) => {
		const key = await cryptography.deriveKey(encodeUtf8(secret), encodeUtf8(salt), iterationCount);

		expect(hex.encode(key)).toBe(expectedKey);
	},
);

test("encryptBytes matches the published AES-256-GCM vector", async () => {
	nativeCrypto.getRandomValues.mockImplementationOnce((array) => array.set(hex.decode(NONCE)));

	const sealedData = await cryptography.encryptBytes(KEY, hex.decode(PLAINTEXT), ASSOCIATED_DATA);

	expect(hex.encode(sealedData)).toBe(SEALED_DATA);
});

test("decryptBytes matches the published AES-256-GCM vector", async () => {
	const plaintext = await cryptography.decryptBytes(KEY, hex.decode(SEALED_DATA), ASSOCIATED_DATA);

	expect(hex.encode(plaintext)).toBe(PLAINTEXT);
});

test("each encryption uses a fresh nonce", async () => {
	const first = await cryptography.encryptBytes(KEY, hex.decode(PLAINTEXT), ASSOCIATED_DATA);
	const second = await cryptography.encryptBytes(KEY, hex.decode(PLAINTEXT), ASSOCIATED_DATA);

	expect(first.slice(0, 12)).not.toEqual(second.slice(0, 12));
});

test.each([
	["a wrong key", new Uint8Array(32), SEALED_DATA, ASSOCIATED_DATA],
	["different associated data", KEY, SEALED_DATA, encodeUtf8("other")],
	["a modified tag", KEY, NONCE + CIPHERTEXT + "00".repeat(16), ASSOCIATED_DATA],
	["truncated input", KEY, NONCE, ASSOCIATED_DATA],
])("decryptBytes rejects %s", async (_description, key, sealedData, associatedData) => {
	await expect(
		cryptography.decryptBytes(key, hex.decode(sealedData), associatedData),
	).rejects.toMatchObject({ code: "decryptionFailed" });
});

test("uuid works only after the crypto polyfill is installed", () => {
	expect(() => createUuid()).toThrow();

	installCryptoPolyfill();

	expect(isUuid(createUuid())).toBe(true);
});
