import { v4 as createId, v5 as deriveId } from "uuid";

/**
 * Returns the id for a synced record that exists once under `parentId`. Every device derives the same
 * id, so that sync merges their records. It is random if an unreadable record may have that id.
 */
export function createSingletonId(name: string, parentId: string, unreadableCount: number): string {
	return unreadableCount > 0 ? createId() : deriveId(name, parentId);
}
