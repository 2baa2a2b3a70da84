import { z } from "zod";
import { collapseWhitespace } from "@/src/documents/words";
import { type Entity, entitySchema } from "@/src/stores/schemas/entity";
import type { EntityType } from "./registers";

export const entityFormSchema = entitySchema.omit({ id: true, projectId: true }).extend({
	/** An alias that is typed but not yet confirmed. Saving adds it to `aliases`. */
	pendingAlias: z.string(),
	fields: z.record(z.string(), z.string().optional()),
});
export type EntityFormValues = z.infer<typeof entityFormSchema>;

export type EntityValues = Omit<Entity, "id" | "projectId">;

export function createBlankValues(entityType: EntityType): EntityValues {
	return {
		type: entityType.id,
		name: "",
		aliases: [],
		protected: entityType.isProtectedByDefault ?? false,
		generalisation: "",
		notes: "",
		fields: {},
	};
}

/** Ignores an alias that is blank or already listed in any case. */
export function appendAlias(aliases: string[], text: string): string[] {
	const alias = collapseWhitespace(text);
	const isListed = aliases.some((other) => other.toLowerCase() === alias.toLowerCase());
	return alias === "" || isListed ? aliases : [...aliases, alias];
}

/** Returns what saving the form stores: trimmed text, and no empty fields. */
export function normalizeFormValues(values: EntityFormValues): EntityValues {
	const fieldEntries = Object.keys(values.fields)
		.sort()
		.map((fieldId) => [fieldId, values.fields[fieldId]?.trim() ?? ""] as const);
	return {
		type: values.type,
		name: collapseWhitespace(values.name),
		aliases: appendAlias(values.aliases, values.pendingAlias),
		protected: values.protected,
		generalisation: collapseWhitespace(values.generalisation),
		notes: values.notes.trim(),
		fields: Object.fromEntries(fieldEntries.filter(([, value]) => value !== "")),
	};
}

export function hasUnsavedChanges(values: EntityFormValues, initial: EntityFormValues): boolean {
	return (
		JSON.stringify(normalizeFormValues(values)) !== JSON.stringify(normalizeFormValues(initial))
	);
}
