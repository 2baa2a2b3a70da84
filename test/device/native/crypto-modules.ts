import { createCipheriv, createDecipheriv, pbkdf2Sync, randomFillSync } from "node:crypto";

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

class EncryptionKey {
	constructor(readonly keyBytes: Uint8Array) {}

	static async import(bytes) {
		return new EncryptionKey(bytes.slice());
	}
}

class SealedData {
	constructor(readonly content: Uint8Array) {}

	static fromCombined(bytes) {
		if (bytes.length < NONCE_BYTE_COUNT + TAG_BYTE_COUNT) throw new Error("Invalid SealedData");
		return new SealedData(bytes);
	}

	async combined() {
		return new Uint8Array(this.content);
	}
}

export const nativeCrypto = { getRandomValues: jest.fn((array) => void randomFillSync(array)) };

export const nativeAes = {
	EncryptionKey,
	SealedData,

	async encryptAsync(plaintext, key, options) {
		const nonce = Buffer.from(options.nonce, "base64");
		const cipher = createCipheriv("aes-256-gcm", key.keyBytes, nonce);
		cipher.setAAD(Buffer.from(options.additionalData, "base64"));
		return new SealedData(
			Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
		);
	},

	/** Pads the plaintext, as Android does when its provider overestimates the output size. */
	async decryptAsync({ content }, key, options) {
		const decipher = createDecipheriv(
			"aes-256-gcm",
			key.keyBytes,
			content.slice(0, NONCE_BYTE_COUNT),
		);
		decipher.setAAD(Buffer.from(options.additionalData, "base64"));
		decipher.setAuthTag(content.slice(-TAG_BYTE_COUNT));
		const plaintext = decipher.update(content.slice(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
		const padding = Buffer.alloc(process.env.EXPO_OS === "android" ? TAG_BYTE_COUNT : 0);
		return new Uint8Array(Buffer.concat([plaintext, decipher.final(), padding]));
	},
};

export const nativePbkdf2 = {
	async pbkdf2(password, salt, iterationCount, byteCount, digest) {
		const key = pbkdf2Sync(
			new Uint8Array(password),
			new Uint8Array(salt),
			iterationCount,
			byteCount,
			digest,
		);
		return new Uint8Array(key).buffer;
	},
};
