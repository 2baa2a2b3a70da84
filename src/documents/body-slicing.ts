import type { JSONContent } from "@tiptap/core";
import type { Node } from "@tiptap/pm/model";
import { stringifyWithField } from "@/src/services/json";
import type { YieldIfDue } from "@/src/services/time-slicing";
import {
	type Body,
	type BodyJson,
	isCacheUnit,
	isTextblockJson,
	parseBodyAsCoroutine,
	serializeBody,
	serializeNode,
} from "./body";
import { type Coroutine, runCoroutineInSlices } from "./coroutine";
import { countWords } from "./word-count";

/**
 * Calls `convertBlock` for each block and for `body` itself, children first, in time slices.
 * `childValues` is empty for a text block.
 */
export function foldBlocks<Value>(
	body: Body,
	convertBlock: (block: Node, childValues: Value[]) => Value,
	yieldIfDue?: YieldIfDue,
): Promise<Value> {
	function* foldNode(node: Node): Coroutine<Value> {
		const childValues: Value[] = [];
		for (const child of node.children) {
			childValues.push(child.isTextblock ? convertBlock(child, []) : yield* foldNode(child));
			yield;
		}
		return convertBlock(node, childValues);
	}

	return runCoroutineInSlices(foldNode(body), yieldIfDue);
}

/** Fills the cache of `computeValue`, a function that recurses down to each cache unit. */
export function* fillNodeCache(node: Node, computeValue: (node: Node) => unknown): Coroutine<void> {
	if (!isCacheUnit(node)) {
		for (const child of node.children) yield* fillNodeCache(child, computeValue);
	}
	computeValue(node);
	yield;
}

export async function countWordsInSlices(body: Body, yieldIfDue?: YieldIfDue): Promise<number> {
	await runCoroutineInSlices(fillNodeCache(body, countWords), yieldIfDue);
	return countWords(body);
}

export async function serializeBodyInSlices(
	body: Body,
	yieldIfDue?: YieldIfDue,
): Promise<BodyJson> {
	await runCoroutineInSlices(fillNodeCache(body, serializeNode), yieldIfDue);
	return serializeBody(body);
}

export function parseBodyInSlices(json: BodyJson, yieldIfDue?: YieldIfDue): Promise<Body> {
	return runCoroutineInSlices(parseBodyAsCoroutine(json), yieldIfDue);
}

/** `JSON.stringify` in time slices. */
export function stringifyJsonInSlices(json: BodyJson, yieldIfDue?: YieldIfDue): Promise<string> {
	return runCoroutineInSlices(stringifyNodeJson(json as JSONContent), yieldIfDue);
}

function* stringifyNodeJson({ content = [], ...fields }: JSONContent): Coroutine<string> {
	const childTexts: string[] = [];
	for (const child of content) {
		const isContainer = child.content && !isTextblockJson(child);
		childTexts.push(isContainer ? yield* stringifyNodeJson(child) : JSON.stringify(child));
		yield;
	}
	return stringifyWithField(fields, "content", `[${childTexts.join(",")}]`);
}
