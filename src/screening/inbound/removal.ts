/** The most serious first. */
export const REMOVAL_KINDS = [
	"instruction",
	"hiddenText",
	"roleMarker",
	"script",
	"invisibleCharacters",
] as const;
export type RemovalKind = (typeof REMOVAL_KINDS)[number];

export interface Removal {
	readonly kind: RemovalKind;
	/** The removed text. Invisible characters are given as code points with their counts. */
	readonly text: string;
}

export interface SanitizedText {
	readonly text: string;
	readonly removals: readonly Removal[];
}

export interface RemovalRange {
	readonly kind: RemovalKind;
	readonly start: number;
	readonly end: number;
}

/**
 * `ranges` must be ordered and disjoint. A space separates the text on either side of a range, so a
 * removal cannot join two fragments into a new tag or token.
 */
export function removeRanges(text: string, ranges: readonly RemovalRange[]): SanitizedText {
	const parts: string[] = [];
	let offset = 0;
	for (const { start, end } of [...ranges, { start: text.length, end: text.length }]) {
		const part = text.slice(offset, start);
		const isAfterSpace = (parts.at(-1)?.at(-1) ?? "").trim() === "";
		if (offset === 0) parts.push(part);
		else if (isAfterSpace) parts.push(part.replace(/^ +/, ""));
		else if (part !== "") parts.push(part.replace(/^(?=\S)/, " "));
		offset = end;
	}
	return {
		text: parts.join(""),
		removals: ranges.map(({ kind, start, end }) => ({ kind, text: text.slice(start, end) })),
	};
}
