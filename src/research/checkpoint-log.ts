import { base64 } from "@scure/base";
import { v4 as createId } from "uuid";
import type { z } from "zod";
import { concatBytes } from "@/src/services/bytes";
import { ignoreDecryptionFailure, KEY_BYTE_COUNT } from "@/src/services/cryptography";
import { encodeJson } from "@/src/services/json";
import type { Services } from "@/src/services/services";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import { deleteRecord, insertRecord } from "@/src/stores/changes";
import type { RecordStore } from "@/src/stores/record-store";
import type { SourceCheckpoint } from "@/src/stores/schemas/source";

const HEADER_BYTE_COUNT = 4;
/** A greater length is a corrupt header, and reading it would exhaust memory. */
const MAX_ENTRY_BYTE_COUNT = 2 ** 26;

interface LogContext {
	readonly store: RecordStore;
	readonly services: Pick<Services, "cryptography" | "files">;
}

/**
 * The finished steps of one stage of work on a source, in an append-only blob. Each entry is a
 * 32-bit length and a ciphertext. A record per step would cost a transaction and a tombstone each.
 */
export class CheckpointLog<Entry> {
	readonly entries: Entry[] = [];

	private constructor(
		private readonly services: LogContext["services"],
		private readonly blobId: string,
		private readonly key: Uint8Array,
	) {}

	static async openLog<Entry>(
		context: LogContext,
		fields: Pick<SourceCheckpoint, "sourceId" | "stage">,
		entrySchema: z.ZodType<Entry>,
	): Promise<CheckpointLog<Entry>> {
		const { id, keyBase64 } = await loadOrCreateCheckpoint(context, fields);
		const log = new CheckpointLog<Entry>(context.services, id, base64.decode(keyBase64));
		if ((await context.services.files.listBlobIds()).includes(id))
			await log.loadEntries(entrySchema);
		return log;
	}

	async appendEntry(entry: Entry): Promise<void> {
		const { cryptography, files } = this.services;
		const plaintext = encodeJson(entry);
		const ciphertext = await cryptography.encryptBytes(
			this.key,
			plaintext,
			this.getNextAssociatedData(),
		);
		const frame = concatBytes([new Uint8Array(HEADER_BYTE_COUNT), ciphertext]);
		new DataView(frame.buffer).setUint32(0, ciphertext.length);
		await files.appendToBlob(this.blobId, frame);
		this.entries.push(entry);
	}

	private async loadEntries(entrySchema: z.ZodType<Entry>): Promise<void> {
		const { files } = this.services;
		let offset = 0;
		for (let frame = await this.findFrame(0); frame; frame = await this.findFrame(offset)) {
			this.entries.push(entrySchema.parse(JSON.parse(frame.json)));
			offset = frame.endOffset;
		}
		if ((await files.readBlobRange(this.blobId, offset, 1)).length === 0) return;
		// A crash left part of an entry, which would hide every entry appended after it.
		const intactBytes = await files.readBlobRange(this.blobId, 0, offset);
		await files.deleteBlob(this.blobId);
		await files.appendToBlob(this.blobId, intactBytes);
	}

	/** Returns `undefined` if the next entry is missing, incomplete or not authentic. */
	private async findFrame(
		offset: number,
	): Promise<{ json: string; endOffset: number } | undefined> {
		const { cryptography, files } = this.services;
		const header = await files.readBlobRange(this.blobId, offset, HEADER_BYTE_COUNT);
		if (header.length < HEADER_BYTE_COUNT) return undefined;
		const byteCount = new DataView(header.buffer, header.byteOffset).getUint32(0);
		if (byteCount > MAX_ENTRY_BYTE_COUNT) return undefined;
		const startOffset = offset + HEADER_BYTE_COUNT;
		const ciphertext = await files.readBlobRange(this.blobId, startOffset, byteCount);
		const plaintext = await cryptography
			.decryptBytes(this.key, ciphertext, this.getNextAssociatedData())
			.catch(ignoreDecryptionFailure);
		return plaintext && { json: decodeUtf8(plaintext), endOffset: startOffset + byteCount };
	}

	private getNextAssociatedData(): Uint8Array {
		return encodeUtf8(`carrel/1/checkpoint/${this.entries.length}`);
	}
}

export async function deleteCheckpointLogs(
	{ store, services }: LogContext,
	sourceId: string,
): Promise<void> {
	for (const id of await store.listRecordIds("sourceCheckpoints", sourceId)) {
		await store.commitChanges([deleteRecord(id)]);
		await services.files.deleteBlob(id);
	}
}

async function loadOrCreateCheckpoint(
	{ store, services }: LogContext,
	{ sourceId, stage }: Pick<SourceCheckpoint, "sourceId" | "stage">,
): Promise<SourceCheckpoint> {
	const { records } = await store.loadRecords("sourceCheckpoints", sourceId);
	const storedCheckpoint = records.find((record) => record.stage === stage);
	if (storedCheckpoint) return storedCheckpoint;
	const keyBase64 = base64.encode(services.cryptography.getRandomBytes(KEY_BYTE_COUNT));
	const checkpoint = { id: createId(), sourceId, stage, keyBase64 };
	await store.commitChanges([insertRecord("sourceCheckpoints", checkpoint)]);
	return checkpoint;
}
