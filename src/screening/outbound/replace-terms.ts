import type { RegisterId } from "@/src/stores/schemas/project";
import { listGeneralisations } from "./generalisations";
import { createPhraseEdit } from "./phrase-edit";
import type { ProtectedMatch } from "./protected-match";
import type { ProtectedTermIndex } from "./protected-term-index";

/** Characters on each side of a match that its edit can read. */
const CONTEXT_LENGTH = 200;

function replaceMatches(
	text: string,
	matches: readonly ProtectedMatch[],
	phrasesByTermKey: ReadonlyMap<string, string>,
): string {
	const parts: string[] = [];
	let pendingText = "";
	let cursor = 0;
	for (const match of matches) {
		const phrase = phrasesByTermKey.get(match.termKey);
		// The previous edit may have consumed this match as a suffix.
		if (phrase === undefined || match.end <= cursor) continue;
		pendingText += text.slice(cursor, match.start);
		parts.push(pendingText.slice(0, -CONTEXT_LENGTH));
		const before = pendingText.slice(-CONTEXT_LENGTH);
		const after = text.slice(match.end, match.end + CONTEXT_LENGTH);
		const edit = createPhraseEdit(match.text, phrase, { before, after });
		pendingText = edit.before + edit.insertedText;
		cursor = match.end + after.length - edit.after.length;
	}
	return parts.join("") + pendingText + text.slice(cursor);
}

/**
 * Replaces each of the `matches` of `text` that has `termKey`, together with its title and company
 * suffix. An empty `phrase` removes the term.
 */
export function replaceTerm(
	text: string,
	matches: readonly ProtectedMatch[],
	termKey: string,
	phrase: string,
): string {
	return replaceMatches(text, matches, new Map([[termKey, phrase.trim()]]));
}

export function removeAllTerms(text: string, matches: readonly ProtectedMatch[]): string {
	return replaceMatches(text, matches, new Map(matches.map(({ termKey }) => [termKey, ""])));
}

/** Replaces each of the `matches` of `text` with its first generalisation, or else removes it. */
export function generaliseAllTerms(
	index: ProtectedTermIndex,
	text: string,
	matches: readonly ProtectedMatch[],
	registerId: RegisterId,
): string {
	const phrasesByTermKey = new Map<string, string>();
	for (const match of matches) {
		if (phrasesByTermKey.has(match.termKey)) continue;
		phrasesByTermKey.set(match.termKey, listGeneralisations(index, match, registerId)[0] ?? "");
	}
	return replaceMatches(text, matches, phrasesByTermKey);
}
