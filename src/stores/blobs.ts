import type { Services } from "@/src/services/services";

/** Deletes each blob whose record no longer exists. A record is committed before its blob is written. */
export async function deleteOrphanedBlobs({ database, files }: Services): Promise<void> {
	const orphans = await database.queryRows<{ blobId: string }>(
		"SELECT value AS blobId FROM json_each(?) WHERE value NOT IN (SELECT id FROM records)",
		[JSON.stringify(await files.listBlobIds())],
	);
	for (const { blobId } of orphans) await files.deleteBlob(blobId);
}

/** Erases what a committed deletion left on disk. It never rejects, because the deletion succeeded. */
export async function purgeDeletedData(services: Services): Promise<void> {
	await Promise.allSettled([deleteOrphanedBlobs(services), services.database.purgeDeletedPages()]);
}
