import type { Attribute } from "@tiptap/core";
import type { z } from "zod";

/** Defines a required, validated node attribute that the clipboard carries as `data-carrel-<name>`. */
export function createJsonAttribute(name: string, schema: z.ZodType): Attribute {
	const htmlName = `data-carrel-${name}`;
	return {
		isRequired: true,
		default: undefined,
		validate: (value) => void schema.parse(value),
		parseHTML: (element) => schema.parse(JSON.parse(element.getAttribute(htmlName) ?? "")),
		renderHTML: (attributes) => ({ [htmlName]: JSON.stringify(attributes[name]) }),
	};
}
