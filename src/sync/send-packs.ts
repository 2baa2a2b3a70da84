import { v4 as createId } from "uuid";
import { ignoreUnreadableRecord } from "@/src/stores/record-reader";
import type { RawRecordEntry, ReplicaEntry } from "@/src/stores/replica-entry";
import { hasPendingBlob } from "./blob-parts";
import { deleteObsoletePacks, selectObsoletePaths } from "./compaction";
import { createIndexStatements } from "./file-index";
import { type Head, listUnpublishedGroups } from "./heads";
import { readInboxEntries } from "./inbox";
import { decodeKeys } from "./keyring";
import { PackWriter } from "./pack";
import type { SyncContext } from "./sync-context";

/**
 * Publishes every head that the directory lacks. Compaction is the same step: obsolete packs count
 * as missing, and are deleted once their heads are in verified packs.
 */
export async function sendPacks(context: SyncContext): Promise<void> {
	const { database } = context.services;
	const obsoletePaths = await selectObsoletePaths(database);
	const groups = await listUnpublishedGroups(database, obsoletePaths);
	const writer = createPackWriter(context, obsoletePaths.length > 0);
	const unpublishedRecordIds: string[] = [];
	for (const [index, heads] of groups.entries()) {
		context.reportProgress({ phase: "sending", fraction: index / groups.length });
		const entries: (ReplicaEntry | RawRecordEntry)[] = [];
		for (const head of heads) {
			const entry = await findPublishableEntry(context, head).catch(ignoreUnreadableRecord);
			if (entry) entries.push(entry);
			else unpublishedRecordIds.push(head.recordId);
		}
		await writer.addEntries(entries);
	}
	await writer.flushPack();
	await deleteObsoletePacks(context, obsoletePaths, unpublishedRecordIds);
}

function createPackWriter(
	{ client, keyring, services, vaultId }: SyncContext,
	isVerified: boolean,
): PackWriter {
	const [newestKey] = decodeKeys(keyring);
	return new PackWriter(services.cryptography, newestKey, async (bytes, items) => {
		const path = `${vaultId}/packs/${createId()}.pack`;
		if (isVerified) await client.createVerifiedFile(path, bytes);
		else await client.createFile(path, bytes);
		const file = { path, byteCount: bytes.length, keyId: null };
		await services.database.runTransaction(createIndexStatements(file, items));
	});
}

/**
 * A job's target is withheld until the job ends, so no other device sees work in progress. A record
 * that changed after it was listed may have a job by now, and the next run publishes it.
 */
async function findPublishableEntry(
	context: SyncContext,
	{ source, recordId, revisionId, hasJob }: Head,
): Promise<ReplicaEntry | RawRecordEntry | undefined> {
	const { replica } = context.store;
	if (source === "inbox") return (await readInboxEntries(context, [revisionId]))[0];
	if (source === "tombstones") return replica.findTombstone(recordId);
	const [entry] = hasJob ? [] : await replica.readRawEntries([recordId]);
	return entry?.revision.revisionId === revisionId && !hasPendingBlob(entry) ? entry : undefined;
}
