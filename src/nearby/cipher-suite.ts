import type { CipherSuite } from "hpke";

let cachedSuite: CipherSuite | undefined;

/** The libraries set up every curve when they load, which would delay the app's launch. */
export function loadCipherSuite(): CipherSuite {
	const hpke: typeof import("hpke") = require("hpke");
	const noble: typeof import("@panva/hpke-noble") = require("@panva/hpke-noble");
	cachedSuite ??= new hpke.CipherSuite(
		noble.KEM_DHKEM_X25519_HKDF_SHA256,
		noble.KDF_HKDF_SHA256,
		noble.AEAD_AES_256_GCM,
	);
	return cachedSuite;
}
