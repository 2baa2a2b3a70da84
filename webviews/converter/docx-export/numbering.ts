import type { Node } from "@tiptap/pm/model";
import { type ILevelsOptions, type INumberingOptions, LevelFormat } from "docx";
import { INDENT_WIDTH } from "./styles";

export const MAX_LIST_LEVEL = 8;

export type ListDefinition = INumberingOptions["config"][number];

/** The keys are values of an ordered list's `type` attribute. */
const NUMBER_FORMATS: Record<string, ILevelsOptions["format"]> = {
	a: LevelFormat.LOWER_LETTER,
	A: LevelFormat.UPPER_LETTER,
	i: LevelFormat.LOWER_ROMAN,
	I: LevelFormat.UPPER_ROMAN,
};

/** Each list has its own definition, so that its numbers do not continue those of an earlier list. */
export function createListDefinition(
	list: Node,
	listLevel: number,
	reference: string,
): ListDefinition {
	const isOrdered = list.type.name === "orderedList";
	const numberFormat = NUMBER_FORMATS[list.attrs.type] ?? LevelFormat.DECIMAL;
	const levels = Array.from({ length: MAX_LIST_LEVEL + 1 }, (_, level) => ({
		level,
		format: isOrdered ? numberFormat : LevelFormat.BULLET,
		text: isOrdered ? `%${level + 1}.` : "•",
		start: isOrdered && level === listLevel ? list.attrs.start : 1,
		style: {
			paragraph: { indent: { left: (level + 1) * INDENT_WIDTH, hanging: INDENT_WIDTH / 2 } },
		},
	}));
	return { reference, levels };
}
