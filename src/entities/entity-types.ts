import type { Entity } from "@/src/stores/schemas/entity";
import type { RegisterId } from "@/src/stores/schemas/project";
import { type EntityType, type FieldDefinition, REGISTERS } from "./registers";

const ALL_TYPES = Object.values(REGISTERS).flatMap((register) => register.entityTypes);
const ALL_FIELDS = ALL_TYPES.flatMap((entityType) => entityType.fields);
const FIELDS_BY_ID = new Map(ALL_FIELDS.map((field) => [field.id, field]));

/** From all registers, because a field that the current register hides is still screened. */
export const IDENTIFYING_FIELD_IDS: ReadonlySet<string> = new Set(
	ALL_FIELDS.filter((field) => field.isIdentifying).map((field) => field.id),
);

/** Returns `undefined` for a type that the register hides. */
export function findEntityType(registerId: RegisterId, typeId: string): EntityType | undefined {
	return REGISTERS[registerId].entityTypes.find(({ id }) => id === typeId);
}

/** For a type that the register hides, it returns the definition from another register. */
export function getEntityType(registerId: RegisterId, typeId: string): EntityType {
	const entityType =
		findEntityType(registerId, typeId) ?? ALL_TYPES.find(({ id }) => id === typeId);
	return entityType ?? { id: typeId, label: "Entry", pluralLabel: "Entries", fields: [] };
}

/** Lists the fields that have a value in `fields` and that `entityType` does not show. */
export function listHiddenFields(
	entityType: EntityType,
	fields: Partial<Entity["fields"]>,
): FieldDefinition[] {
	return Object.entries(fields)
		.filter(([fieldId, value]) => value && !entityType.fields.some(({ id }) => id === fieldId))
		.flatMap(([fieldId]) => FIELDS_BY_ID.get(fieldId) ?? []);
}
