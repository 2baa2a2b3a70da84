interface DecodedText {
	readonly text: string;
	/** Converts an offset in the decoded text to the offset in the source text. */
	readonly getSourceOffset: (offset: number) => number;
}

// A URL inside a URL's query is encoded again, which turns "%20" into "%2520".
const PERCENT = "%(?:25){0,3}";
const CONTINUATION_BYTE = `(?:${PERCENT}[89ab][\\da-f])`;
const ENCODED_CHARACTER_PATTERN = new RegExp(
	`${PERCENT}(?:[0-7][\\da-f]|[cd][\\da-f]${CONTINUATION_BYTE}|e[\\da-f]${CONTINUATION_BYTE}{2}|f[0-4]${CONTINUATION_BYTE}{3})`,
	"gi",
);

function decodeCharacter(sequence: string): string | undefined {
	try {
		return decodeURIComponent(sequence.replace(/%(?:25)+(?=[\da-f]{2})/gi, "%"));
	} catch {
		// Overlong and surrogate sequences are not UTF-8.
		return undefined;
	}
}

/** Decodes each percent-encoded character of `source` and leaves any other percent sign as it is. */
export function decodeUrlEscapes(source: string): DecodedText {
	const escapes = [...source.matchAll(ENCODED_CHARACTER_PATTERN)];
	if (escapes.length === 0) return { text: source, getSourceOffset: (offset) => offset };

	const sourceOffsets: number[] = [];
	const parts: string[] = [];
	let cursor = 0;
	function copyUntil(end: number): void {
		parts.push(source.slice(cursor, end));
		while (cursor < end) sourceOffsets.push(cursor++);
	}
	for (const { 0: sequence, index } of escapes) {
		const character = decodeCharacter(sequence);
		if (character === undefined) continue;
		copyUntil(index);
		parts.push(character);
		for (let unit = 0; unit < character.length; unit++) sourceOffsets.push(index);
		cursor += sequence.length;
	}
	copyUntil(source.length);
	return {
		text: parts.join(""),
		getSourceOffset: (offset) => sourceOffsets[offset] ?? source.length,
	};
}
