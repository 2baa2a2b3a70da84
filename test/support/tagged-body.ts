import { Transform } from "@tiptap/pm/transform";

/** Removes the tags "«" and "»" of a range, or "‸" of a cursor, and returns their positions. */
export function extractRange(taggedBody) {
	const positions = [];
	taggedBody.descendants((node, position) => {
		for (const { index } of node.text?.matchAll(/[«»‸]/g) ?? [])
			positions.push(position + index - positions.length);
	});
	const transform = new Transform(taggedBody);
	for (const position of positions) transform.delete(position, position + 1);
	return { body: transform.doc, range: { from: positions[0] ?? 0, to: positions.at(-1) ?? 0 } };
}
