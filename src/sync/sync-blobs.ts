import { base64 } from "@scure/base";
import { v4 as createId, v5 as deriveId, NIL as NIL_ID } from "uuid";
import { ignoreDecryptionFailure } from "@/src/services/cryptography";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { CHUNK_OVERHEAD_BYTE_COUNT } from "@/src/stores/encrypted-blob";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import { type BlobPart, LocalBlobs, listSourceParts } from "./blob-parts";
import type { ListedFile } from "./directory-client";
import type { SyncContext } from "./sync-context";

const NAME_PREFIX_LENGTH = `${NIL_ID}_${NIL_ID}`.length;

/** Copies the parts that either side lacks. Returns the number of blobs that are still incomplete. */
export async function syncBlobs(context: SyncContext): Promise<number> {
	const { client, services, store, vaultId } = context;
	const filesByBlobId = new Map<string, ListedFile[]>();
	for (const file of await client.listFiles(`${vaultId}/blobs`, ".blob")) {
		const blobId = file.name.slice(0, NIL_ID.length);
		filesByBlobId.set(blobId, [...(filesByBlobId.get(blobId) ?? []), file]);
	}
	await deleteTombstonedBlobs(context, filesByBlobId);

	const localBlobs = await LocalBlobs.openBlobs(services.files);
	await store.loadRecordsById("sources", await listDifferingBlobIds(localBlobs, filesByBlobId));
	const parts = store.getRecords("sources", ANY_PARENT_ID).flatMap(listSourceParts);
	const incompleteBlobIds = new Set<string>();
	for (const [index, part] of parts.entries()) {
		const { blobId } = part;
		if (incompleteBlobIds.has(blobId) || store.getRecords("jobs", blobId).length > 0) continue;
		const prefix = getNamePrefix(part);
		const copies = (filesByBlobId.get(blobId) ?? []).filter(({ name }) => name.startsWith(prefix));
		const isLocal = await localBlobs.hasPart(part);
		if (isLocal && copies.some((file) => isWholeCopy(file, part))) continue;

		context.reportProgress({ phase: "blobs", fraction: index / parts.length });
		if (isLocal) {
			await uploadPart(context, part, await localBlobs.readPart(part));
			continue;
		}
		const bytes = await downloadPart(context, part, copies);
		if (bytes) await localBlobs.writePart(blobId, part.offset, bytes);
		else incompleteBlobIds.add(blobId);
	}
	return incompleteBlobIds.size;
}

/** Compares sizes, so that a source is not decrypted when both sides hold the same bytes of it. */
async function listDifferingBlobIds(
	localBlobs: LocalBlobs,
	filesByBlobId: Map<string, ListedFile[]>,
): Promise<string[]> {
	const differingIds: string[] = [];
	for (const blobId of new Set([...localBlobs.listBlobIds(), ...filesByBlobId.keys()])) {
		const byteCount = countPublishedBytes(filesByBlobId.get(blobId) ?? []);
		if (!(await localBlobs.hasFinalSize(blobId, byteCount))) differingIds.push(blobId);
	}
	return differingIds;
}

/** Adds up the largest copy of each part. A copy whose size is unknown counts as empty. */
function countPublishedBytes(files: ListedFile[]): number {
	const byteCountsByPrefix = new Map<string, number>();
	for (const { name, byteCount } of files) {
		const prefix = name.slice(0, NAME_PREFIX_LENGTH);
		const partByteCount = (byteCount ?? 0) - CHUNK_OVERHEAD_BYTE_COUNT;
		byteCountsByPrefix.set(prefix, Math.max(byteCountsByPrefix.get(prefix) ?? 0, partByteCount));
	}
	return [...byteCountsByPrefix.values()].reduce((total, byteCount) => total + byteCount, 0);
}

async function deleteTombstonedBlobs(
	{ client, services }: SyncContext,
	filesByBlobId: Map<string, ListedFile[]>,
): Promise<void> {
	const tombstones = await services.database.queryRows<{ id: string }>(
		"SELECT id FROM tombstones WHERE id IN (SELECT value FROM json_each(?))",
		[JSON.stringify([...filesByBlobId.keys()])],
	);
	for (const { path } of tombstones.flatMap(({ id }) => filesByBlobId.get(id) ?? []))
		await client.deleteFile(path);
}

/** Encrypts the part as a whole, so that a receiver authenticates it before appending any of it. */
async function uploadPart(
	{ client, services, vaultId }: SyncContext,
	part: BlobPart,
	bytes: Uint8Array,
): Promise<void> {
	await client.createFile(
		`${vaultId}/blobs/${getNamePrefix(part)}_${createId()}.blob`,
		await services.cryptography.encryptBytes(
			base64.decode(part.keyBase64),
			bytes,
			encodeAssociatedData(part),
		),
	);
}

async function downloadPart(
	{ client, services }: SyncContext,
	part: BlobPart,
	copies: ListedFile[],
): Promise<Uint8Array | undefined> {
	for (const { path } of copies) {
		const ciphertext = await client.findFile(path);
		if (!ciphertext) continue;
		const bytes = await services.cryptography
			.decryptBytes(base64.decode(part.keyBase64), ciphertext, encodeAssociatedData(part))
			.catch(ignoreDecryptionFailure);
		if (bytes) return bytes;
	}
	return undefined;
}

function isWholeCopy({ byteCount }: ListedFile, part: BlobPart): boolean {
	return byteCount === null || byteCount >= part.byteCount + CHUNK_OVERHEAD_BYTE_COUNT;
}

/** It depends on the key and the range, so a blob that is written again gets other names. */
function getNamePrefix({ blobId, keyBase64, offset, byteCount }: BlobPart): string {
	return `${blobId}_${deriveId(`${keyBase64}/${offset}/${byteCount}`, blobId)}`;
}

function encodeAssociatedData({ offset, byteCount }: BlobPart): Uint8Array {
	return encodeUtf8(`carrel/1/blob-part/${offset}/${byteCount}`);
}
