import { foldText } from "@/src/documents/text-search";
import type { Entity } from "@/src/stores/schemas/entity";
import type { RegisterId } from "@/src/stores/schemas/project";
import { findEntityType, getEntityType } from "./entity-types";
import { type EntityType, REGISTERS } from "./registers";

export interface EntityListItem {
	readonly entity: Entity;
	readonly entityType: EntityType;
	readonly isFirstInGroup: boolean;
	readonly isLastInGroup: boolean;
}

/** The store replaces an entity's object when it changes, and releases it on lock. */
const foldedTextCache = new WeakMap<Entity, string>();

function listDetails({ aliases, fields, notes }: Entity): string[] {
	return [...aliases, ...Object.values(fields), notes];
}

/** One line for each value, so that a query cannot span two. The name is first, for sorting. */
function getFoldedText(entity: Entity): string {
	const text =
		foldedTextCache.get(entity) ?? [entity.name, ...listDetails(entity)].map(foldText).join("\n");
	foldedTextCache.set(entity, text);
	return text;
}

/** Keeps the entities with `query` in their name, an alias, a field or the notes. */
export function filterEntities(entities: readonly Entity[], query: string): Entity[] {
	const foldedQuery = foldText(query).trim();
	return entities.filter((entity) => getFoldedText(entity).includes(foldedQuery));
}

export function isHiddenByRegister({ type }: Entity, registerId: RegisterId): boolean {
	return findEntityType(registerId, type) === undefined;
}

function sortByName(entities: readonly Entity[]): Entity[] {
	return entities
		.map((entity) => ({ entity, key: getFoldedText(entity) }))
		.sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
		.map(({ entity }) => entity);
}

/**
 * Orders the groups as the register does, with any other types last. People, organisations and
 * places are alphabetical. Structure, such as scenes and sections, keeps the order of `entities`.
 */
export function groupEntities(
	entities: readonly Entity[],
	registerId: RegisterId,
): EntityListItem[] {
	const typeIds = new Set([
		...REGISTERS[registerId].entityTypes.map(({ id }) => id),
		...entities.map(({ type }) => type),
	]);
	return [...typeIds].flatMap((typeId) => {
		const entityType = getEntityType(registerId, typeId);
		const members = entities.filter(({ type }) => type === typeId);
		const hasProperNames = entityType.defaultGeneralisation !== undefined;
		return (hasProperNames ? sortByName(members) : members).map((entity, index) => ({
			entity,
			entityType,
			isFirstInGroup: index === 0,
			isLastInGroup: index === members.length - 1,
		}));
	});
}

/** Returns the detail that explains a match of `query`, or else the shortest that is not identifying. */
export function selectSummary(entity: Entity, entityType: EntityType, query: string): string {
	const foldedQuery = foldText(query).trim();
	if (!foldText(entity.name).includes(foldedQuery)) {
		return listDetails(entity).find((detail) => foldText(detail).includes(foldedQuery)) ?? "";
	}
	const values = entityType.fields
		.filter((field) => !field.isIdentifying)
		.flatMap((field) => entity.fields[field.id] || []);
	return values.sort((left, right) => left.length - right.length)[0] ?? "";
}
