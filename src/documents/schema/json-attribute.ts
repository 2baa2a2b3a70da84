import type { Attribute } from "@tiptap/core";
import type { TagParseRule } from "@tiptap/pm/model";
// The editor page bundles the body schema, and `zod/mini` is the build that tree-shakes.
import type { ZodMiniType } from "zod/mini";

/** Defines a required, validated node attribute that the clipboard carries as `data-carrel-<name>`. */
export function createJsonAttribute(name: string, schema: ZodMiniType): Attribute {
	return {
		isRequired: true,
		default: undefined,
		validate: (value) => void schema.parse(value),
		parseHTML: (element) => readJsonAttribute(element, name, schema),
		renderHTML: (attributes) => ({ [getHtmlName(name)]: JSON.stringify(attributes[name]) }),
	};
}

/** Matches a span whose attribute is valid. Any other span is pasted as its text. */
export function createJsonParseRule(name: string, schema: ZodMiniType): TagParseRule {
	return {
		tag: `span[${getHtmlName(name)}]`,
		getAttrs: (element) => (readJsonAttribute(element, name, schema) === undefined ? false : null),
	};
}

function getHtmlName(name: string): string {
	return `data-carrel-${name}`;
}

function readJsonAttribute(element: HTMLElement, name: string, schema: ZodMiniType): unknown {
	try {
		return schema.parse(JSON.parse(element.getAttribute(getHtmlName(name)) ?? ""));
	} catch {
		return undefined;
	}
}
