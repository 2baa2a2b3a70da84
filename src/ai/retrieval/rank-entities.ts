import { takeStart } from "@/src/ai/text-excerpt";
import { findEntityType } from "@/src/entities/entity-types";
import { createTimeSlicer } from "@/src/services/time-slicing";
import type { Entity } from "@/src/stores/schemas/entity";
import type { RegisterId } from "@/src/stores/schemas/project";
import { Bm25Ranker, takeItemsWithinLength } from "./bm25";
import { formatKeyPhrase } from "./key-phrase";
import type { RetrievalContext, RetrievalRequest } from "./retrieval-request";

const MAX_DESCRIPTION_LENGTH = 600;

export interface RankedEntity {
	readonly entity: Entity;
	/** One line with the name, aliases, visible fields and the start of the notes. */
	readonly text: string;
}

/** Returns the entities that the query names, then those that share its words, best first. */
export async function rankEntities(
	{ store, services }: RetrievalContext,
	request: RetrievalRequest & { readonly entityIds: readonly string[] },
): Promise<RankedEntity[]> {
	const yieldIfDue = createTimeSlicer(services.clock, request.signal);
	const ranker = new Bm25Ranker<RankedEntity>(request.query);
	const { register } = await store.loadRecord("projects", request.projectId);
	const { records } = await store.loadRecords("entities", request.projectId);
	const entityIds = new Set(request.entityIds);
	const queryPhrase = formatKeyPhrase(request.query);
	const namedEntities = new Set<RankedEntity>();

	for (const entity of records.filter(({ id }) => entityIds.has(id))) {
		const description = describeEntity(entity, register);
		const item = { entity, text: takeStart(description, MAX_DESCRIPTION_LENGTH) };
		ranker.addItem(item, description);
		if (
			[entity.name, ...entity.aliases].some((name) => queryPhrase.includes(formatKeyPhrase(name)))
		)
			namedEntities.add(item);
		await yieldIfDue();
	}
	const ranking = ranker.rankItems();
	// A name such as "Will" is a stop word, so a named entity can be absent from `ranking`.
	return takeItemsWithinLength(
		[...ranking.filter((item) => namedEntities.has(item)), ...namedEntities, ...ranking],
		request.maxLength,
	);
}

export function describeEntity(
	{ type, name, aliases, fields, notes }: Entity,
	register: RegisterId,
): string {
	const entityType = findEntityType(register, type);
	const parts = [
		entityType ? `${name} (${entityType.label})` : name,
		aliases.length > 0 && `Also known as: ${aliases.join(", ")}`,
		...(entityType?.fields ?? []).map(({ id, label }) => fields[id] && `${label}: ${fields[id]}`),
		notes,
	];
	return parts.filter(Boolean).join(". ").replace(/\s+/g, " ");
}
