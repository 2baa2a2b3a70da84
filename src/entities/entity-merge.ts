import type { EntityValues } from "./entity-form";

export const FACT_SEPARATOR = "; ";
export const NOTE_SEPARATOR = "\n";

export interface EntityEdit {
	/** The values that the form opened with. */
	readonly initialValues: EntityValues;
	readonly values: EntityValues;
}

/**
 * Applies only what the user changed to `current`, which sync may have changed since the form opened.
 * If both changed the name, a fact or the notes, both texts are kept, so that both are screened.
 */
export function applyEntityEdit(
	current: EntityValues,
	{ initialValues: initial, values: edited }: EntityEdit,
): EntityValues {
	function selectValue<Key extends keyof EntityValues>(key: Key): EntityValues[Key] {
		return edited[key] === initial[key] ? current[key] : edited[key];
	}

	const name = selectValue("name");
	const aliases = new Set(current.aliases);
	for (const alias of initial.aliases) if (!edited.aliases.includes(alias)) aliases.delete(alias);
	for (const alias of edited.aliases) if (!initial.aliases.includes(alias)) aliases.add(alias);
	if (current.name !== initial.name && current.name !== name) aliases.add(current.name);

	const fields: EntityValues["fields"] = {};
	for (const id of Object.keys({ ...current.fields, ...edited.fields })) {
		const text = mergeText(
			FACT_SEPARATOR,
			initial.fields[id],
			edited.fields[id],
			current.fields[id],
		);
		if (text !== "") fields[id] = text;
	}

	return {
		type: selectValue("type"),
		name,
		aliases: [...aliases],
		protected: selectValue("protected"),
		generalisation: selectValue("generalisation"),
		notes: mergeText(NOTE_SEPARATOR, initial.notes, edited.notes, current.notes),
		fields,
	};
}

/** Appends the items of `otherText` that `text` lacks. */
export function mergeItems(text: string, otherText: string, separator: string): string {
	const items = text.split(separator);
	const missingItems = otherText.split(separator).filter((item) => !items.includes(item));
	return [text, ...missingItems].filter((item) => item !== "").join(separator);
}

function mergeText(separator: string, initial = "", edited = "", current = ""): string {
	if (edited === initial) return current;
	return current === initial ? edited : mergeItems(edited, current, separator);
}
