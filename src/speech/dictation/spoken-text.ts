import { diffArrays } from "diff";
import { UNSPACED_CHARACTERS } from "./text-fitting";

/** After a determiner or before a number, as in "a new paragraph 4", the words are meant as text. */
const PARAGRAPH_COMMAND_PATTERN =
	/(?<!\b(?:a|another|any|each|every|its|no|the|their|this) )\bnew paragraph\b(?! \d)[.,]?/gi;
/** iOS converts the command itself, in the language being spoken. */
const PARAGRAPH_BREAK_PATTERN = / *\n\s*(.?)/g;
const WORD_PATTERN = new RegExp(`[${UNSPACED_CHARACTERS}]|[^\\s${UNSPACED_CHARACTERS}]+`, "g");
/** A revision can split words, which moves the end of the known text to the right. */
const MAX_ADDED_WORD_COUNT = 2;
/** A revised word, such as "there" for "their", usually keeps this many of its first letters. */
const STEM_LENGTH = 3;

/** Converts the spoken command "new paragraph" to a blank line. */
export function applyVoiceCommands(utterance: string): string {
	return utterance
		.replace(PARAGRAPH_COMMAND_PATTERN, "\n")
		.replace(PARAGRAPH_BREAK_PATTERN, (_match, letter: string) => `\n\n${letter.toUpperCase()}`);
}

/** Returns what `utterance` adds to `knownText`, an earlier and possibly revised start of it. */
export function removeKnownText(utterance: string, knownText: string): string {
	if (knownText === "") return utterance;
	const knownWords = (knownText.match(WORD_PATTERN) ?? []).map(normalizeWord);
	const matches = [...utterance.matchAll(WORD_PATTERN)].slice(
		0,
		knownWords.length + MAX_ADDED_WORD_COUNT,
	);
	const changes = diffArrays(
		knownWords,
		matches.map(([word]) => normalizeWord(word)),
		{ comparator: (knownWord, word) => word.startsWith(knownWord.slice(0, STEM_LENGTH)) },
	);

	let wordCount = 0;
	let lastKnownMatch: RegExpExecArray | undefined;
	for (const { added, removed, count } of changes) {
		if (!removed) wordCount += count;
		if (!added && !removed) lastKnownMatch = matches[wordCount - 1];
	}
	if (!lastKnownMatch) return utterance;
	return utterance.slice(lastKnownMatch.index + lastKnownMatch[0].length).replace(/^ +/, "");
}

function normalizeWord(word: string): string {
	return word.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "") || word;
}
