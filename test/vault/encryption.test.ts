import { createDecipheriv, pbkdf2Sync } from "node:crypto";
import { hex } from "@scure/base";
import { createWebCryptography } from "@/dev/fakes/cryptography";
import { createFakeServices } from "@/dev/fakes/fake-services";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { VaultSession } from "@/src/session/vault-session";
import { derivePassphraseKey } from "@/src/vault/passphrase";
import { readVaultHeader } from "@/src/vault/vault-header";
import { createTestDevice, PASSPHRASE } from "../support/test-device";
import { readCiphertext } from "../support/test-records";
import { addTestProject, createTestVault } from "../support/test-vault";

const cryptography = createWebCryptography();

function decryptWithNode(key, bytes, associatedData) {
	const decipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(0, 12));
	decipher.setAAD(Buffer.from(associatedData)).setAuthTag(bytes.subarray(-16));
	return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);
}

test.each([
	["passwd", "salt", 1, "55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc"],
	["Password", "NaCl", 80_000, "4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56"],
])(
	"PBKDF2 matches the RFC 7914 vector for %s",
	async (passphrase, salt, iterationCount, expectedKey) => {
		const key = await derivePassphraseKey(
			cryptography,
			passphrase,
			encodeUtf8(salt),
			iterationCount,
		);

		expect(hex.encode(key)).toBe(expectedKey);
	},
);

test("AES-256-GCM matches test case 16 of the GCM specification", async () => {
	const key = hex.decode("feffe9928665731c6d6a8f9467308308".repeat(2));
	const associatedData = hex.decode("feedfacedeadbeeffeedfacedeadbeefabaddad2");
	const nonce = "cafebabefacedbaddecaf888";
	const ciphertext =
		"522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662";
	const tag = "76fc6ece0f4e1768cddf8853bb2d551b";

	const plaintext = await cryptography.decryptBytes(
		key,
		hex.decode(nonce + ciphertext + tag),
		associatedData,
	);

	expect(hex.encode(plaintext)).toBe(
		"d9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39",
	);
});

test("node:crypto reads a record in the documented format, with 600,000 iterations", async () => {
	const services = createFakeServices(createTestDevice());
	const vault = await new VaultSession(services, []).createVault(PASSPHRASE);
	const { projectId } = await addTestProject(vault, { name: "Case A" });
	const header = await readVaultHeader(services.database);
	const ciphertext = await readCiphertext(services.database, "records", projectId);

	const wrappingKey = pbkdf2Sync(PASSPHRASE, header.kdfSalt, 600_000, 32, "sha256");
	const dataKey = decryptWithNode(wrappingKey, header.wrappedDataKey, "carrel/1/data-key");
	const plaintext = decryptWithNode(dataKey, ciphertext, `carrel/1/projects/${projectId}/record`);

	expect(JSON.parse(plaintext.toString()).record.name).toBe("Case A");
});

test("two vaults with one passphrase share neither salt nor data key", async () => {
	const [first, second] = [await createTestVault(), await createTestVault()];

	const firstHeader = await readVaultHeader(first.services.database);
	const secondHeader = await readVaultHeader(second.services.database);

	expect(firstHeader.kdfSalt).not.toEqual(secondHeader.kdfSalt);
	expect(first.vault.cipher.getDataKey()).not.toEqual(second.vault.cipher.getDataKey());
});
