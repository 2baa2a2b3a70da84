import type { Node } from "@tiptap/pm/model";
import type { YieldIfDue } from "@/src/services/time-slicing";
import type { Body } from "./body";
import { foldBlocks } from "./body-slicing";

/** Nodes are immutable and shared between edits, so only changed blocks are serialized again. */
const blockJsonCache = new WeakMap<Node, string>();

/**
 * Returns ProseMirror JSON in which each paragraph, heading and rule is on a line of its own, however
 * deeply it is nested. The lines between them hold the enclosing lists, quotations and tables.
 */
export function stringifyByBlock(node: Node): string {
	return stringifyNode(node, node.isTextblock ? [] : node.children.map(stringifyByBlock));
}

/** `stringifyByBlock` in time slices. */
export function stringifyBodyInSlices(body: Body, yieldIfDue: YieldIfDue): Promise<string> {
	return foldBlocks(body, stringifyNode, yieldIfDue);
}

/** Returns the JSON of each paragraph, heading and rule in a result of `stringifyByBlock`. */
export function listBlockJson(json: string): string[] {
	return json.split("\n").filter((_line, index) => index % 2 === 1);
}

function stringifyNode(node: Node, childJson: string[]): string {
	if (node.isTextblock || node.isLeaf) return stringifyBlock(node);
	const attributes = JSON.stringify(node.attrs);
	return `{"type":"${node.type.name}","attrs":${attributes},"content":[${childJson.join(",")}]}`;
}

function stringifyBlock(block: Node): string {
	const json = blockJsonCache.get(block) ?? `\n${JSON.stringify(block.toJSON())}\n`;
	blockJsonCache.set(block, json);
	return json;
}
