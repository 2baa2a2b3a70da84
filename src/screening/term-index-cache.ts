import { AppError } from "@/src/services/app-error";
import { ANY_PARENT_ID } from "@/src/stores/record-cache";
import type { RecordStore } from "@/src/stores/record-store";
import type { Entity } from "@/src/stores/schemas/entity";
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
	const entities = store.getRecords("entities", ANY_PARENT_ID);
	const allowedTerms = store.getRecords("allowedTerms", projectId);
	const entry = cache.get(allowedTerms);
	if (entry?.entities === entities) return entry.index;
	const index = createProtectedTermIndex({ projectId, entities, allowedTerms });
	cache.set(allowedTerms, { entities, index });
	return index;
}
