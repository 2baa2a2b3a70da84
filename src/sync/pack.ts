import { concatBytes } from "@/src/services/bytes";
import type { Cryptography } from "@/src/services/cryptography";
import { ignoreDecryptionFailure } from "@/src/services/cryptography";
import { parseJson } from "@/src/services/json";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import type { YieldIfDue } from "@/src/services/time-slicing";
import {
	type RawRecordEntry,
	type ReplicaEntry,
	replicaEntrySchema,
	stringifyEntry,
} from "@/src/stores/replica-entry";
import { assertKnownFormat, SYNC_FORMAT_VERSION } from "./format-version";

/** A pack ends once its entries have this many characters. */
export const TARGET_PACK_LENGTH = 1_000_000;

const ASSOCIATED_DATA = encodeUtf8("carrel/1/pack");
const HEADER_LINE = JSON.stringify({ formatVersion: SYNC_FORMAT_VERSION });

export interface PackItem {
	readonly entry: ReplicaEntry;
	/** The JSON of `entry`. */
	readonly line: string;
}

/** Splits a stream of entries into encrypted packs. */
export class PackWriter {
	private items: PackItem[] = [];
	/** Each line is encoded as it is added, because a whole pack would block the thread. */
	private encodedLines: Uint8Array[] = [];
	private length = 0;

	constructor(
		private readonly cryptography: Cryptography,
		private readonly key: Uint8Array,
		private readonly writePack: (bytes: Uint8Array, items: PackItem[]) => Promise<void>,
	) {}

	/** Puts all `entries` in the same pack. */
	async addEntries(entries: (ReplicaEntry | RawRecordEntry)[]): Promise<void> {
		for (const entry of entries) {
			const line = stringifyEntry(entry);
			this.items.push({ entry, line });
			this.encodedLines.push(encodeUtf8(`\n${line}`));
			this.length += line.length;
		}
		if (this.length >= TARGET_PACK_LENGTH) await this.flushPack();
	}

	async flushPack(): Promise<void> {
		const { items } = this;
		if (items.length === 0) return;
		const plaintext = concatBytes([encodeUtf8(HEADER_LINE), ...this.encodedLines]);
		this.items = [];
		this.encodedLines = [];
		this.length = 0;
		await this.writePack(
			await this.cryptography.encryptBytes(this.key, plaintext, ASSOCIATED_DATA),
			items,
		);
	}
}

/** Returns `undefined` if none of `keys` authenticates `bytes`. Rejects with `syncFormatTooNew`. */
export async function decodePack(
	cryptography: Cryptography,
	keys: readonly Uint8Array[],
	bytes: Uint8Array,
	yieldIfDue?: YieldIfDue,
): Promise<PackItem[] | undefined> {
	const lines = await decryptPackLines(cryptography, keys, bytes);
	await yieldIfDue?.();
	return lines && parsePackLines(lines);
}

/** Like `decodePack`, but leaves each entry's line unparsed. */
export async function decryptPackLines(
	cryptography: Cryptography,
	keys: readonly Uint8Array[],
	bytes: Uint8Array,
): Promise<string[] | undefined> {
	for (const key of keys) {
		const plaintext = await cryptography
			.decryptBytes(key, bytes, ASSOCIATED_DATA)
			.catch(ignoreDecryptionFailure);
		if (!plaintext) continue;
		const [headerLine = "", ...lines] = decodeUtf8(plaintext).split("\n");
		assertKnownFormat(headerLine);
		return lines;
	}
	return undefined;
}

/** Skips a line that does not match `replicaEntrySchema`. */
export function parsePackLines(lines: string[]): PackItem[] {
	return lines.flatMap((line) => {
		const entry = parseJson(replicaEntrySchema, line);
		return entry ? { entry, line } : [];
	});
}
