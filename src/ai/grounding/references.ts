import type { Citation } from "@/src/documents/schema/citation";
import { isResearchKeptLocal } from "@/src/network/channel-policy";
import type { RecordStore } from "@/src/stores/record-store";
import type { GroundingReference } from "@/src/stores/schemas/grounding";
import type { RemotePrompt } from "@/src/stores/schemas/remote-prompt";
import type { Source } from "@/src/stores/schemas/source";
import { getSettings } from "@/src/stores/settings";

export function createCitation(source: Source, locator: string): Citation {
	const {
		id: sourceId,
		kind: sourceKind,
		title,
		author,
		publicationDate,
		reference,
		origin,
	} = source;
	return { sourceId, sourceKind, title, author, publicationDate, reference, origin, locator };
}

/** For example "Supply agreement, p. 14", or an entity's name. */
export function formatReference(reference: GroundingReference): string {
	if (reference.kind === "entity") return reference.name;
	return [reference.citation.title, reference.citation.locator].filter(Boolean).join(", ");
}

export function getReferencedId(reference: GroundingReference): string {
	return reference.kind === "entity" ? reference.entityId : reference.citation.sourceId;
}

/** Keeps one reference for each entity and for each page of a source. */
export function removeDuplicateReferences(
	references: readonly GroundingReference[],
): GroundingReference[] {
	const referencesByKey = new Map(
		references.map((item) => [`${getReferencedId(item)}/${formatReference(item)}`, item]),
	);
	return [...referencesByKey.values()];
}

/** True if `prompt` has source passages, and research has been kept local since it was made. */
export async function hasLocalOnlySources(
	store: RecordStore,
	{ projectId, grounding = [] }: RemotePrompt,
): Promise<boolean> {
	if (!grounding.some(({ kind }) => kind === "passage")) return false;
	return isResearchKeptLocal(getSettings(store), await store.loadRecord("projects", projectId));
}
