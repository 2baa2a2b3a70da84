import { alignTokens, type Hunk, isChanged } from "./token-alignment";

/** Literal text, or a range to copy from the keyframe. */
type DeltaOperation = string | [start: number, end: number];

/** Punctuation ends a chunk, so an edit shifts no chunk boundary beyond its own clause. */
const CHUNK_PATTERN = /[^.,;。，、\n]{1,48}[.,;。，、\n]*|[.,;。，、\n]+/gu;

/** A shorter text is smaller than the range that would refer to it. */
const MIN_COPY_LENGTH = 16;

/**
 * Encodes `target` against `keyframe`. Both have one block on each line. Unchanged blocks are copied,
 * and so are the unchanged clauses of a block that was edited or moved.
 */
export function createDelta(keyframe: string, target: string): DeltaOperation[] {
	const hunks = alignTokens(splitLines(keyframe), splitLines(target));
	const chunkOffsets = indexReplacedChunks(hunks);
	const operations: DeltaOperation[] = [];

	function appendText(text: string, offset: number | undefined): void {
		const previous = operations.at(-1);
		if (Array.isArray(previous) && keyframe.slice(previous[1], previous[1] + text.length) === text)
			previous[1] += text.length;
		else if (offset !== undefined && text.length >= MIN_COPY_LENGTH)
			operations.push([offset, offset + text.length]);
		else if (typeof previous === "string") operations[operations.length - 1] = previous + text;
		else operations.push(text);
	}

	let hunkOffset = 0;
	for (const hunk of hunks) {
		if (isChanged(hunk)) {
			for (const chunk of splitChunks(hunk.after)) appendText(chunk, chunkOffsets.get(chunk));
		} else appendText(hunk.after, hunkOffset);
		hunkOffset += hunk.before.length;
	}
	return operations;
}

export function applyDelta(keyframe: string, operations: DeltaOperation[]): string {
	return operations
		.map((operation) => (typeof operation === "string" ? operation : keyframe.slice(...operation)))
		.join("");
}

/** Maps each chunk of the keyframe's changed lines to its offset. */
function indexReplacedChunks(hunks: Hunk[]): Map<string, number> {
	const offsets = new Map<string, number>();
	let offset = 0;
	for (const hunk of hunks) {
		if (!isChanged(hunk)) {
			offset += hunk.before.length;
			continue;
		}
		for (const chunk of splitChunks(hunk.before)) {
			offsets.set(chunk, offset);
			offset += chunk.length;
		}
	}
	return offsets;
}

/** Each line keeps its "\n". */
function splitLines(text: string): string[] {
	const lines: string[] = [];
	for (let start = 0; start < text.length;) {
		const end = text.indexOf("\n", start) + 1 || text.length;
		lines.push(text.slice(start, end));
		start = end;
	}
	return lines;
}

function splitChunks(text: string): string[] {
	return text.match(CHUNK_PATTERN) ?? [];
}
