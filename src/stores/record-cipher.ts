import { parseJsonInSlices } from "@/src/documents/json-slicing";
import { AppError, hasErrorCode } from "@/src/services/app-error";
import type { Cryptography } from "@/src/services/cryptography";
import { encodeJson } from "@/src/services/json";
import { decodeUtf8InSlices, encodeUtf8 } from "@/src/services/text-encoding";
import type { YieldIfDue } from "@/src/services/time-slicing";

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
		return this.encryptJson(address, encodeJson(value));
	}

	encryptJson(address: CiphertextAddress, jsonBytes: Uint8Array): Promise<Uint8Array> {
		return this.cryptography.encryptBytes(
			this.getDataKey(),
			jsonBytes,
			encodeAssociatedData(address),
		);
	}

	/** Rejects with `recordUnreadable` if authentication or `parseValue` fails. */
	async decryptValue<Value>(
		address: CiphertextAddress,
		ciphertext: Uint8Array,
		parseValue: (json: unknown) => Value,
		yieldIfDue?: YieldIfDue,
	): Promise<Value> {
		const json = await this.decryptJson(address, ciphertext, yieldIfDue);
		try {
			return parseValue(yieldIfDue ? await parseJsonInSlices(json, yieldIfDue) : JSON.parse(json));
		} catch (error) {
			if (hasErrorCode(error, "aborted")) throw error;
			throw createUnreadableError(address);
		}
	}

	/** Rejects with `recordUnreadable` if authentication fails. */
	async decryptJson(
		address: CiphertextAddress,
		ciphertext: Uint8Array,
		yieldIfDue?: YieldIfDue,
	): Promise<string> {
		const plaintext = await this.cryptography
			.decryptBytes(this.getDataKey(), ciphertext, encodeAssociatedData(address))
			.catch(() => {
				throw createUnreadableError(address);
			});
		return decodeUtf8InSlices(plaintext, yieldIfDue);
	}
}

function createUnreadableError({ table, id, part }: CiphertextAddress): AppError {
	return new AppError("recordUnreadable", `${part} of ${table}/${id} is corrupt`);
}

function encodeAssociatedData({ table, id, part }: CiphertextAddress): Uint8Array {
	return encodeUtf8(`carrel/${CIPHERTEXT_FORMAT_VERSION}/${table}/${id}/${part}`);
}
