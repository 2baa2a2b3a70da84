import type { Node } from "@tiptap/pm/model";
import type { YieldIfDue } from "@/src/services/time-slicing";
import { type Body, isCacheUnit } from "./body";
import { foldBlocks } from "./body-slicing";

/** Nodes are immutable and shared between edits, so only changed blocks are serialized again. */
const nodeJsonCache = new WeakMap<Node, string>();

/**
 * Returns ProseMirror JSON in which each paragraph, heading and rule is on a line of its own, however
 * deeply it is nested. The lines between them hold the enclosing lists, quotations and tables.
 */
export function stringifyByBlock(node: Node): string {
	if (!isCacheUnit(node)) return stringifyNode(node, node.children.map(stringifyByBlock));
	const json = nodeJsonCache.get(node) ?? stringifyTree(node);
	nodeJsonCache.set(node, json);
	return json;
}

/** `stringifyByBlock` in time slices. It caches nothing, so that an export leaves no copy in memory. */
export function stringifyBodyInSlices(body: Body, yieldIfDue: YieldIfDue): Promise<string> {
	return foldBlocks(body, stringifyNode, yieldIfDue);
}

/** Returns the JSON of each paragraph, heading and rule in a result of `stringifyByBlock`. */
export function listBlockJson(json: string): string[] {
	return json.split("\n").filter((_line, index) => index % 2 === 1);
}

function stringifyTree(node: Node): string {
	return stringifyNode(node, node.isTextblock ? [] : node.children.map(stringifyTree));
}

function stringifyNode(node: Node, childJson: string[]): string {
	if (node.isTextblock || node.isLeaf) return `\n${JSON.stringify(node.toJSON())}\n`;
	const attributes = JSON.stringify(node.attrs);
	return `{"type":"${node.type.name}","attrs":${attributes},"content":[${childJson.join(",")}]}`;
}
