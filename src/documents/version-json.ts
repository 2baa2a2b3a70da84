import type { Node } from "@tiptap/pm/model";

/** Nodes are immutable and shared between edits, so only changed blocks are serialized again. */
const blockJsonCache = new WeakMap<Node, string>();

/**
 * Returns ProseMirror JSON in which each paragraph, heading and rule is on a line of its own, however
 * deeply it is nested. The lines between them hold the enclosing lists, quotations and tables.
 */
export function stringifyByBlock(node: Node): string {
	if (node.isTextblock || node.isLeaf) return stringifyBlock(node);
	const attributes = JSON.stringify(node.attrs);
	const content = node.children.map(stringifyByBlock).join(",");
	return `{"type":"${node.type.name}","attrs":${attributes},"content":[${content}]}`;
}

/** Returns the JSON of each paragraph, heading and rule in a result of `stringifyByBlock`. */
export function listBlockJson(json: string): string[] {
	return json.split("\n").filter((_line, index) => index % 2 === 1);
}

function stringifyBlock(block: Node): string {
	const json = blockJsonCache.get(block) ?? `\n${JSON.stringify(block.toJSON())}\n`;
	blockJsonCache.set(block, json);
	return json;
}
