import { createForegroundSlicer } from "@/src/services/time-slicing";
import { createIndexStatements } from "./file-index";
import { createInboxStatements } from "./inbox";
import { decodeKeys } from "./keyring";
import { decodePack } from "./pack";
import type { SyncContext } from "./sync-context";

/** A provider may download each file on demand. */
const CONCURRENT_READ_COUNT = 8;

/** Moves the entries of `packs` into the inbox. Returns the number of packs that are not readable yet. */
export async function receivePacks(
	context: SyncContext,
	packs: { path: string }[],
): Promise<number> {
	let waitingCount = 0;
	for (let index = 0; index < packs.length; index += CONCURRENT_READ_COUNT) {
		context.reportProgress({ phase: "receiving", fraction: index / packs.length });
		const files = await Promise.all(
			packs
				.slice(index, index + CONCURRENT_READ_COUNT)
				.map(async ({ path }) => ({ path, bytes: await context.client.findFile(path) })),
		);
		for (const { path, bytes } of files) {
			if (!bytes || !(await receivePack(context, path, bytes))) waitingCount += 1;
		}
	}
	return waitingCount;
}

async function receivePack(
	{ cipher, keyring, services }: SyncContext,
	path: string,
	bytes: Uint8Array,
): Promise<boolean> {
	const { cryptography, database } = services;
	const yieldIfDue = createForegroundSlicer(services);
	const items = await decodePack(cryptography, decodeKeys(keyring), bytes, yieldIfDue);
	if (!items) return false;
	// A revision that another indexed pack holds was written or received here before. If its record
	// has since been deleted, it is merged again, because this pack may cancel the deletion.
	const knownRows = await database.queryRows<{ id: string }>(
		`SELECT DISTINCT revision_id AS id FROM sync_entries
		WHERE revision_id IN (SELECT value FROM json_each(?))
		AND (type = 'tombstone' OR record_id NOT IN (SELECT id FROM tombstones))`,
		[JSON.stringify(items.map(({ entry }) => entry.revision.revisionId))],
	);
	const knownIds = new Set(knownRows.map(({ id }) => id));
	const newItems = items.filter(({ entry }) => !knownIds.has(entry.revision.revisionId));
	await database.runTransaction([
		...(await createInboxStatements(cipher, newItems)),
		...createIndexStatements({ path, byteCount: bytes.length, keyId: null }, items),
	]);
	return true;
}
