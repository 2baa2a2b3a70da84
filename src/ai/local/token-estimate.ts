const LETTERS_PER_TOKEN = 3.5;
const CAPITALS_PER_TOKEN = 1.5;

/** A word or a run of capitals, with the space that it absorbs, or any one code point. */
const SEGMENT_PATTERN = / ?([A-Z]?[a-z]+)| ?([A-Z]+)|[\s\S]/gu;

/**
 * Overestimates the token count for a model without a tokenizer. A ratio of characters to tokens
 * would not do: each digit is a token, and a CJK character is one or more.
 */
export function estimateTokenCount(text: string): number {
	let tokenCount = 0;
	for (const [segment, word, capitals] of text.matchAll(SEGMENT_PATTERN)) {
		if (word) tokenCount += Math.ceil(word.length / LETTERS_PER_TOKEN);
		else if (capitals) tokenCount += Math.ceil(capitals.length / CAPITALS_PER_TOKEN);
		else tokenCount += estimateCharacterTokenCount(segment);
	}
	return tokenCount;
}

/** A character outside the vocabulary takes one token for each of its UTF-8 bytes. */
function estimateCharacterTokenCount(character: string): number {
	const isSurrogatePair = character.length === 2;
	if (isSurrogatePair) return 4;
	return character.charCodeAt(0) < 0x800 ? 1 : 2;
}
