import type { Token } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";
import type { Occurrence } from "./protected-match";
import { isTermUse, type Term } from "./term";

/**
 * Edges are the characters of the concatenated token keys, so one path serves every spacing of a
 * term: "Harlow Mills", "harlow-mills" and "harlowmills".
 */
export interface TermTrie {
	children?: Map<number, TermTrie>;
	entries?: { readonly term: Term; readonly entity: Entity }[];
}

export function insertTerm(trie: TermTrie, term: Term, entity: Entity): void {
	const path = term.keys.join("");
	if (path === "") return;
	let node = trie;
	for (let offset = 0; offset < path.length; offset++) {
		node.children ??= new Map();
		const child = node.children.get(path.charCodeAt(offset)) ?? {};
		node.children.set(path.charCodeAt(offset), child);
		node = child;
	}
	node.entries ??= [];
	node.entries.push({ term, entity });
}

function findDescendant(trie: TermTrie, key: string): TermTrie | undefined {
	let node: TermTrie | undefined = trie;
	for (let offset = 0; node && offset < key.length; offset++) {
		node = node.children?.get(key.charCodeAt(offset));
	}
	return node;
}

/** Returns every run of whole tokens that spells a term. `tokens` are those of `text`. */
export function findTermOccurrences(
	trie: TermTrie,
	text: string,
	tokens: readonly Token[],
): Occurrence[] {
	const occurrences: Occurrence[] = [];
	// Prose repeats its words, so each distinct one descends from the root only once.
	const startNodes = new Map<string, TermTrie | undefined>();
	tokens.forEach((first, firstIndex) => {
		if (!startNodes.has(first.key)) startNodes.set(first.key, findDescendant(trie, first.key));
		let node = startNodes.get(first.key);
		let last: Token | undefined = first;
		for (let nextIndex = firstIndex + 1; node && last; nextIndex++) {
			const next = tokens[nextIndex];
			if (node.entries) {
				const run = { text, tokens: tokens.slice(firstIndex, nextIndex), first, last, next };
				for (const { term, entity } of node.entries) {
					if (!isTermUse(term, run)) continue;
					occurrences.push({ start: first.start, end: last.end, reason: term.reason, entity });
				}
			}
			node = next && findDescendant(node, next.key);
			last = next;
		}
	});
	return occurrences;
}
