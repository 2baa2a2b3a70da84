import { Transform } from "@tiptap/pm/transform";
import { readPassage } from "@/src/ai/passage/passage";
import { replacePassage } from "@/src/ai/passage/replace-passage";
import { serializeMarkup } from "@/src/ai/passage/serialize-markup";
import { resolveTargetRange } from "@/src/ai/passage/target-range";
import { extractRange } from "../../support/tagged-body";

/** With a `markup` of `null`, the passage is replaced with its own markup. */
export function applyMarkup(taggedBody, markup, action = null) {
	const { body, range: selection } = extractRange(taggedBody);
	const range = resolveTargetRange(body, selection, action ?? "argue");
	const transform = new Transform(body);
	replacePassage(transform, range, markup ?? serializeMarkup(readPassage(body, range)));
	transform.doc.check();
	return transform.doc;
}

export function expectEqualBodies(actualBody, expectedBody) {
	expect(actualBody.toString()).toBe(expectedBody.toString());
	expect(actualBody.toJSON()).toEqual(expectedBody.toJSON());
}
