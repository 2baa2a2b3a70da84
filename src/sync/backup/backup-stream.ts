import { z } from "zod";
import { AppError } from "@/src/services/app-error";
import type { Cryptography } from "@/src/services/cryptography";
import { ignoreDecryptionFailure } from "@/src/services/cryptography";
import { encodeJson, parseJson } from "@/src/services/json";
import type { AppendBytes } from "@/src/services/share-sheet";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import { CHUNK_OVERHEAD_BYTE_COUNT } from "@/src/stores/encrypted-blob";
import { countSchema, idSchema, timestampSchema } from "@/src/stores/schemas/fields";
import type { BackupHeader } from "./backup-header";
import { type BackupFile, encodeFrame, FrameReader } from "./frames";

const summarySchema = z.object({
	createdAt: timestampSchema,
	/** The number of records and blobs that were damaged or incomplete when the backup was made. */
	omittedCount: countSchema,
});
export type BackupSummary = z.infer<typeof summarySchema>;

const descriptorSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("pack"), byteCount: countSchema }),
	z.object({
		type: z.literal("blob"),
		byteCount: countSchema,
		blobId: idSchema,
		offset: countSchema,
	}),
	z.object({ type: z.literal("end"), summary: summarySchema }),
]);
type Descriptor = z.infer<typeof descriptorSchema>;

/** `bytes` is a sync pack or a part of a blob, of a few megabytes at most. */
export type BackupItem =
	| { readonly type: "pack"; readonly bytes: Uint8Array }
	| {
			readonly type: "blob";
			readonly blobId: string;
			readonly offset: number;
			readonly bytes: Uint8Array;
	  };

/** Writes what follows the header, in the format that docs/file-formats.md describes. */
export class BackupWriter {
	private ciphertextCount = 0;

	constructor(
		private readonly cryptography: Cryptography,
		private readonly key: Uint8Array,
		private readonly appendBytes: AppendBytes,
	) {}

	async writeItem({ bytes, ...fields }: BackupItem): Promise<void> {
		await this.writeDescriptor({ ...fields, byteCount: bytes.length });
		await this.appendBytes(await this.encryptBytes(bytes));
	}

	finishBackup(summary: BackupSummary): Promise<void> {
		return this.writeDescriptor({ type: "end", summary });
	}

	private async writeDescriptor(descriptor: Descriptor): Promise<void> {
		const ciphertext = await this.encryptBytes(encodeJson(descriptor));
		await this.appendBytes(encodeFrame(ciphertext));
	}

	private encryptBytes(bytes: Uint8Array): Promise<Uint8Array> {
		return this.cryptography.encryptBytes(
			this.key,
			bytes,
			encodeAssociatedData(this.ciphertextCount++),
		);
	}
}

/** Reads the items that `BackupWriter` wrote. */
export class BackupReader {
	private readonly frames: FrameReader;
	private ciphertextCount = 0;
	private summary?: BackupSummary;

	constructor(
		private readonly cryptography: Cryptography,
		private readonly key: Uint8Array,
		private readonly file: BackupFile,
		header: BackupHeader,
	) {
		this.frames = new FrameReader(file, header.byteCount);
	}

	/** Returns `undefined` after the last item. Rejects with `backupDamaged` or `fileUnreadable`. */
	async readItem(): Promise<BackupItem | undefined> {
		const json = decodeUtf8(await this.decryptBytes(await this.frames.readFrame()));
		const descriptor = parseJson(descriptorSchema, json);
		if (!descriptor) throw new AppError("backupDamaged", "a descriptor does not fit its schema");
		if (descriptor.type === "end") {
			if (this.getReadFraction() < 1) throw new AppError("backupDamaged", "bytes follow the end");
			this.summary = descriptor.summary;
			return undefined;
		}
		const { byteCount, ...fields } = descriptor;
		const ciphertext = await this.frames.readBytes(byteCount + CHUNK_OVERHEAD_BYTE_COUNT);
		return { ...fields, bytes: await this.decryptBytes(ciphertext) };
	}

	getReadFraction(): number {
		return this.frames.getOffset() / this.file.byteCount;
	}

	getSummary(): BackupSummary {
		if (!this.summary) throw new Error("readItem has not reached the end of the file");
		return this.summary;
	}

	private async decryptBytes(ciphertext: Uint8Array): Promise<Uint8Array> {
		const index = this.ciphertextCount++;
		const bytes = await this.cryptography
			.decryptBytes(this.key, ciphertext, encodeAssociatedData(index))
			.catch(ignoreDecryptionFailure);
		if (!bytes) throw new AppError("backupDamaged", `ciphertext ${index} failed authentication`);
		return bytes;
	}
}

/** Each ciphertext authenticates its index, so none can be moved, repeated or removed. */
function encodeAssociatedData(index: number): Uint8Array {
	return encodeUtf8(`carrel/1/backup/${index}`);
}
