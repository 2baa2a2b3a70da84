import type { Services } from "@/src/services/services";
import { type BlobWriter, createBlobWriter } from "@/src/stores/encrypted-blob";

export async function writeBlob(
	services: Services,
	blobId: string,
	bytes: Uint8Array,
): ReturnType<BlobWriter["finishBlob"]> {
	const writer = await createBlobWriter(services, blobId);
	await writer.writeBytes(bytes);
	return writer.finishBlob();
}
