import { base32crockford } from "@scure/base";
import type { Cryptography } from "@/src/services/cryptography";
import { encodeUtf8 } from "@/src/services/text-encoding";

/** A recorded handshake permits offline guessing, so the code must keep all 80 bits. */
const CODE_BYTE_COUNT = 10;
const CODE_PATTERN = /^[0-9A-TV-Z]{16}$/i;
const ITERATION_COUNT = 100_000;
const SALT = encodeUtf8("carrel-nearby pairing code");

/** For example "7KQ2-M9XD-04TB-WZ5H". */
export function generatePairingCode(cryptography: Cryptography): string {
	const characters = base32crockford.encode(cryptography.getRandomBytes(CODE_BYTE_COUNT));
	return characters.replace(/.{4}(?=.)/g, "$&-");
}

export function isPairingCode(text: string): boolean {
	return CODE_PATTERN.test(removeSeparators(text));
}

/** `code` can have any case and spacing, O for 0, and I or L for 1. */
export function derivePairingKey(cryptography: Cryptography, code: string): Promise<Uint8Array> {
	const secret = base32crockford.decode(removeSeparators(code));
	return cryptography.deriveKey(secret, SALT, ITERATION_COUNT);
}

function removeSeparators(text: string): string {
	return text.normalize("NFKC").replace(/[^0-9A-Z]/gi, "");
}
