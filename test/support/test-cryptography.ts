import { setImmediate } from "node:timers/promises";
import { createWebCryptography } from "@/dev/fakes/cryptography";
import { synchronousCipher } from "@/dev/fakes/synchronous-cryptography";

/**
 * The real algorithms. Each cipher call takes a turn of the event loop, as a native call does, but
 * no thread switch, which would be a third of a test's time.
 */
export function createTestCryptography() {
	const { decryptBytes, encryptBytes } = synchronousCipher;
	return {
		...createWebCryptography(),
		encryptBytes: (...args) => encryptBytes(...args).finally(setImmediate),
		decryptBytes: (...args) => decryptBytes(...args).finally(setImmediate),
	};
}
