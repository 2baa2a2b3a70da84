import { AppError } from "@/src/services/app-error";
import type { Services } from "@/src/services/services";
import { createTimeSlicer } from "@/src/services/time-slicing";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import type { Entity } from "@/src/stores/schemas/entity";
import { getEntityTerms } from "./outbound/entity-terms";
import { createProtectedTermIndex, type ProtectedTermIndex } from "./outbound/protected-term-index";

interface CacheEntry {
	readonly entities: readonly Entity[];
	readonly index: ProtectedTermIndex;
}

/**
 * The key is a project's list of allowed terms. The store replaces a list when it changes and drops
 * it on lock, which releases the entry.
 */
const cache = new WeakMap<object, CacheEntry>();

/** Loads what `getTermIndex` reads. Rejects with `entityUnreadable` if a name could be missed. */
export async function loadScreeningRecords(store: RecordStore, projectId: string): Promise<void> {
	await store.loadRecords("allowedTerms", projectId);
	const { unreadableCount } = await store.loadRecords("entities", ANY_PARENT_ID);
	if (unreadableCount > 0) {
		throw new AppError("entityUnreadable", `${unreadableCount} entity records are unreadable`);
	}
}

/** Returns the same index until an entity or allowed term changes. Call `loadScreeningRecords` first. */
export function getTermIndex(store: RecordStore, projectId: string): ProtectedTermIndex {
	const cachedIndex = findCachedIndex(store, projectId);
	if (cachedIndex) return cachedIndex;
	const entities = store.getRecords("entities", ANY_PARENT_ID);
	const allowedTerms = store.getRecords("allowedTerms", projectId);
	const index = createProtectedTermIndex({ projectId, entities, allowedTerms });
	cache.set(allowedTerms, { entities, index });
	return index;
}

/** Like `loadScreeningRecords` followed by `getTermIndex`, but derives the terms in time slices. */
export async function loadTermIndex(
	{ store, services }: { store: RecordStore; services: Pick<Services, "clock"> },
	projectId: string,
): Promise<ProtectedTermIndex> {
	const yieldIfDue = createTimeSlicer(services.clock);
	await loadScreeningRecords(store, projectId);
	const cachedIndex = findCachedIndex(store, projectId);
	if (cachedIndex) return cachedIndex;
	// The first `getRecords` of the entities sorts them all, so it starts a new time slice.
	await yieldIfDue();
	for (const entity of store.getRecords("entities", ANY_PARENT_ID)) {
		await yieldIfDue();
		if (entity.protected) getEntityTerms(entity, projectId);
	}
	// A lock during a pause empties the store. This rejects then, instead of indexing no entities.
	await loadScreeningRecords(store, projectId);
	return getTermIndex(store, projectId);
}

function findCachedIndex(store: RecordStore, projectId: string): ProtectedTermIndex | undefined {
	const entry = cache.get(store.getRecords("allowedTerms", projectId));
	if (!entry) return undefined;
	return entry.entities === store.getRecords("entities", ANY_PARENT_ID) ? entry.index : undefined;
}
