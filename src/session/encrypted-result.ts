import type { z } from "zod";
import { encodeJson } from "@/src/services/json";
import type { Services } from "@/src/services/services";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import type { RecordCipher } from "@/src/stores/record-cipher";

const METADATA_ASSOCIATED_DATA = encodeUtf8("carrel/1/task-result/metadata");
const BYTES_ASSOCIATED_DATA = encodeUtf8("carrel/1/task-result/bytes");

interface CipherContext {
	readonly cipher: RecordCipher;
	readonly services: Pick<Services, "cryptography">;
}

interface TaskResult<Metadata> {
	readonly metadata: Metadata;
	readonly bytes: Uint8Array;
}

/** The result of a task that ended behind the lock screen, as it stays in memory until unlock. */
export interface EncryptedResult {
	readonly metadataCiphertext: Uint8Array;
	readonly bytesCiphertext: Uint8Array;
}

export async function encryptResult(
	{ cipher, services: { cryptography } }: CipherContext,
	{ metadata, bytes }: TaskResult<unknown>,
): Promise<EncryptedResult> {
	const key = cipher.getDataKey();
	const json = encodeJson(metadata);
	return {
		metadataCiphertext: await cryptography.encryptBytes(key, json, METADATA_ASSOCIATED_DATA),
		bytesCiphertext: await cryptography.encryptBytes(key, bytes, BYTES_ASSOCIATED_DATA),
	};
}

export async function decryptResult<Metadata>(
	{ cipher, services: { cryptography } }: CipherContext,
	{ metadataCiphertext, bytesCiphertext }: EncryptedResult,
	metadataSchema: z.ZodType<Metadata>,
): Promise<TaskResult<Metadata>> {
	const key = cipher.getDataKey();
	const json = await cryptography.decryptBytes(key, metadataCiphertext, METADATA_ASSOCIATED_DATA);
	return {
		metadata: metadataSchema.parse(JSON.parse(decodeUtf8(json))),
		bytes: await cryptography.decryptBytes(key, bytesCiphertext, BYTES_ASSOCIATED_DATA),
	};
}
