import { AppError } from "@/src/services/app-error";
import type { Cryptography } from "@/src/services/cryptography";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";

/** A migration that changes this value must encrypt every row again. */
const CIPHERTEXT_FORMAT_VERSION = 1;

/** Authenticated with each ciphertext, so that it decrypts in no other row. */
interface CiphertextAddress {
	readonly table: string;
	readonly id: string;
	readonly part: "record" | "content" | "tombstone";
}

/** Encrypts and decrypts JSON values with the vault's data key. */
export class RecordCipher {
	constructor(
		private readonly cryptography: Cryptography,
		private dataKey: Uint8Array | undefined,
	) {}

	/** Throws `vaultLocked` after `dropDataKey`. */
	getDataKey(): Uint8Array {
		if (!this.dataKey) throw new AppError("vaultLocked", "the data key was dropped");
		return this.dataKey;
	}

	dropDataKey(): void {
		this.dataKey = undefined;
	}

	encryptValue(address: CiphertextAddress, value: unknown): Promise<Uint8Array> {
		const plaintext = encodeUtf8(JSON.stringify(value));
		return this.cryptography.encryptBytes(
			this.getDataKey(),
			plaintext,
			encodeAssociatedData(address),
		);
	}

	/** Rejects with `recordUnreadable` if authentication or `parseValue` fails. */
	async decryptValue<Value>(
		address: CiphertextAddress,
		ciphertext: Uint8Array,
		parseValue: (json: unknown) => Value,
	): Promise<Value> {
		const dataKey = this.getDataKey();
		try {
			const plaintext = await this.cryptography.decryptBytes(
				dataKey,
				ciphertext,
				encodeAssociatedData(address),
			);
			return parseValue(JSON.parse(decodeUtf8(plaintext)));
		} catch {
			const { table, id, part } = address;
			throw new AppError("recordUnreadable", `${part} of ${table}/${id} is corrupt`);
		}
	}
}

function encodeAssociatedData({ table, id, part }: CiphertextAddress): Uint8Array {
	return encodeUtf8(`carrel/${CIPHERTEXT_FORMAT_VERSION}/${table}/${id}/${part}`);
}
