import type { Entity } from "@/src/stores/schemas/entity";
import type { RegisterId } from "@/src/stores/schemas/project";
import { type EntityType, type FieldDefinition, REGISTERS } from "./registers";

const ALL_TYPES = Object.values(REGISTERS).flatMap((register) => register.entityTypes);
const FIELDS_BY_ID = new Map(
	ALL_TYPES.flatMap((entityType) => entityType.fields).map((field) => [field.id, field]),
);

/** For a type that the register hides, it returns the definition from another register. */
export function getEntityType(registerId: RegisterId, typeId: string): EntityType {
	const candidates = [...REGISTERS[registerId].entityTypes, ...ALL_TYPES];
	const unknownType = { id: typeId, label: "Entry", pluralLabel: "Entries", fields: [] };
	return candidates.find(({ id }) => id === typeId) ?? unknownType;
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
