import { isCommonWord } from "@/src/entities/common-words";
import type { Token } from "@/src/entities/tokenizer";
import type { Occurrence } from "./protected-match";
import type { Term } from "./term";
import { findPrefixTerms, type TermTrie } from "./term-trie";

/** A shorter term is inside too many other words: "John" in "johnson.com". */
const MIN_TERM_LENGTH = 6;
/** The length limit of a DNS label. It bounds the work for one token. */
const MAX_TOKEN_LENGTH = 63;

/** Whether `token` belongs to a domain, path, file name, handle or hashtag. */
function isInAddress(text: string, { start, end }: Token): boolean {
	return (
		/[#@/_]$|\w\.$/.test(text.slice(Math.max(0, start - 2), start)) ||
		/^\d*(?:[@_]|\.[a-z])/.test(text.slice(end, end + 10))
	);
}

function isEmbeddableTerm({ keys, requiredCase, isAdjective, isTitleRequired }: Term): boolean {
	const characters = keys.join("");
	const hasCondition = requiredCase !== undefined || isAdjective || isTitleRequired;
	return !hasCondition && characters.length >= MIN_TERM_LENGTH && !isCommonWord(characters);
}

/**
 * Finds the tokens of an address that contain a term, as "harlowmillsgroup.com", "OkaforMRI.pdf" and
 * "#justicefordanaokafor" do. An address has no word boundaries, so each is a probable match.
 */
export function findEmbeddedNames(
	trie: TermTrie,
	text: string,
	tokens: readonly Token[],
): Occurrence[] {
	const occurrences: Occurrence[] = [];
	for (const token of tokens) {
		const { key, start, end } = token;
		if (key.length <= MIN_TERM_LENGTH || key.length > MAX_TOKEN_LENGTH) continue;
		if (/^\d/.test(key) || !isInAddress(text, token) || isCommonWord(key)) continue;
		for (let offset = 0; offset + MIN_TERM_LENGTH <= key.length; offset++) {
			for (const { term, entity } of findPrefixTerms(trie, key.slice(offset))) {
				if (!isEmbeddableTerm(term)) continue;
				const reason = term.reason === "otherProject" ? "otherProject" : "namePart";
				occurrences.push({ start, end, reason, entity });
			}
		}
	}
	return occurrences;
}
