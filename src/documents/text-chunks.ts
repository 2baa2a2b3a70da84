/** From most to least preferred. */
const SEPARATORS = ["\n", ", ", " "];

function findChunkLength(text: string): number {
	for (const separator of SEPARATORS) {
		const index = text.lastIndexOf(separator);
		if (index >= text.length / 2) return index + separator.length;
	}
	return text.replace(/[\ud800-\udbff]$/, "").length;
}

/** Splits `text` without loss, after a line or a word if it can, and never in a surrogate pair. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
	const chunks: string[] = [];
	let start = 0;
	while (text.length - start > maxLength) {
		const end = start + findChunkLength(text.slice(start, start + maxLength));
		chunks.push(text.slice(start, end));
		start = end;
	}
	if (start < text.length) chunks.push(text.slice(start));
	return chunks;
}
