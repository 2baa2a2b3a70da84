import { FACT_SEPARATOR, mergeItems, NOTE_SEPARATOR } from "@/src/entities/entity-merge";
import { listPrivacyFlags, type RecordEntry } from "@/src/stores/replica-entry";
import { type Entity, entitySchema } from "@/src/stores/schemas/entity";
import type { RecordFields } from "@/src/stores/stored-record";

export function setPrivacyFlags(record: RecordFields, flags: string[]): RecordFields {
	return { ...record, ...Object.fromEntries(flags.map((flag) => [flag, true])) };
}

/** Adds to `merged` every flag, name, fact and note of one of the revisions that it was merged from. */
export function keepPrivacyFields(
	merged: RecordFields,
	{ table, record }: RecordEntry,
): RecordFields {
	const flagged = setPrivacyFlags(merged, listPrivacyFlags(record));
	if (table !== "entities") return flagged;
	return {
		...flagged,
		...mergeEntityFields(entitySchema.parse(merged), entitySchema.parse(record)),
	};
}

function mergeEntityFields(entity: Entity, other: Entity): Partial<Entity> {
	const aliases = new Set([...entity.aliases, ...other.aliases]);
	if (other.name !== entity.name) aliases.add(other.name);
	const fields = { ...entity.fields };
	for (const [fieldId, value] of Object.entries(other.fields))
		fields[fieldId] = mergeItems(fields[fieldId] ?? "", value, FACT_SEPARATOR);
	const notes = mergeItems(entity.notes, other.notes, NOTE_SEPARATOR);
	return { aliases: [...aliases], fields, notes };
}
