import type { Node } from "@tiptap/pm/model";
import { getPlainText, isCacheUnit } from "./body";

export const MAX_DOCUMENT_WORD_COUNT = 250_000;

/** A word is a run of non-space characters. Each kana or Han character counts as one, as in Word. */
const WORD_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]|[^\s\u3000-\u30ff\u3400-\u9fff]+/g;

/** Nodes are immutable and shared between edits, so only changed blocks are counted again. */
const wordCountCache = new WeakMap<Node, number>();

/** It builds no list of the words, which would take several times the memory of `text`. */
export function countTextWords(text: string): number {
	let wordCount = 0;
	while (WORD_PATTERN.test(text)) wordCount += 1;
	return wordCount;
}

export function countWords(node: Node): number {
	let wordCount = wordCountCache.get(node);
	if (wordCount === undefined) {
		wordCount = isCacheUnit(node)
			? countTextWords(getPlainText(node))
			: node.children.reduce((sum, child) => sum + countWords(child), 0);
		wordCountCache.set(node, wordCount);
	}
	return wordCount;
}
