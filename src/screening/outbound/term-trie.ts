import type { Token } from "@/src/entities/tokenizer";
import type { Entity } from "@/src/stores/schemas/entity";
import type { Occurrence } from "./protected-match";
import { isTermUse, type Term } from "./term";

export interface EntityTerm {
	readonly term: Term;
	readonly entity: Entity;
}

interface TrieEntry extends EntityTerm {
	readonly path: string;
}

/**
 * Edges are the characters of the concatenated token keys, so one path serves every spacing of a
 * term: "Harlow Mills", "harlow-mills" and "harlowmills".
 */
export interface TermTrie {
	readonly depth: number;
	/** The entries whose path ends at this node. */
	readonly entries: TrieEntry[];
	readonly descendantEntries: TrieEntry[];
	/** Created on the first visit, because a text reaches few of the nodes. */
	children?: Map<number, TermTrie>;
}

export function createTermTrie(entityTerms: readonly EntityTerm[]): TermTrie {
	const root = createNode(0);
	for (const { term, entity } of entityTerms) {
		const path = term.keys.join("");
		if (path !== "") addEntry(root, { term, entity, path });
	}
	return root;
}

function createNode(depth: number): TermTrie {
	return { depth, entries: [], descendantEntries: [] };
}

function addEntry(node: TermTrie, entry: TrieEntry): void {
	if (entry.path.length === node.depth) node.entries.push(entry);
	else node.descendantEntries.push(entry);
}

function createChildren({ depth, descendantEntries }: TermTrie): Map<number, TermTrie> {
	const children = new Map<number, TermTrie>();
	for (const entry of descendantEntries) {
		const characterCode = entry.path.charCodeAt(depth);
		const child = children.get(characterCode) ?? createNode(depth + 1);
		children.set(characterCode, child);
		addEntry(child, entry);
	}
	return children;
}

function findDescendant(trie: TermTrie, key: string): TermTrie | undefined {
	let node: TermTrie | undefined = trie;
	for (let offset = 0; node && offset < key.length; offset++) {
		node.children ??= createChildren(node);
		node = node.children.get(key.charCodeAt(offset));
	}
	return node;
}

/** Returns the terms whose concatenated keys are a prefix of `characters`. */
export function findPrefixTerms(trie: TermTrie, characters: string): EntityTerm[] {
	const entityTerms: EntityTerm[] = [];
	let node: TermTrie | undefined = trie;
	for (let offset = 0; node && offset < characters.length; offset++) {
		node = findDescendant(node, characters.charAt(offset));
		if (node) entityTerms.push(...node.entries);
	}
	return entityTerms;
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
			if (node.entries.length > 0) {
				const runTokens = tokens.slice(firstIndex, nextIndex);
				const previous = tokens[firstIndex - 1];
				const run = { text, tokens: runTokens, first, last, previous, next };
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
