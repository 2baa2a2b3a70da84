import type { TextItem } from "pdfjs-dist/types/src/display/api";

/**
 * Text on one baseline. Coordinates are in points and follow the text's own axes, so rotated and
 * vertical text is laid out like horizontal text.
 */
export interface TextRun {
	readonly text: string;
	readonly start: number;
	readonly end: number;
	/** Increases from one line to the next. */
	readonly baseline: number;
	readonly fontSize: number;
	/** The direction of the baseline, in degrees. */
	readonly angle: number;
	/** Set on a form value and on a table row, neither of which wraps into a paragraph. */
	readonly isTabular?: boolean;
}

/** The runs that share a baseline. It is never empty. */
export type Row = [TextRun, ...TextRun[]];

/** What a font without a Unicode mapping yields. */
const UNMAPPED_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\p{Co}\uFFFD]/gu;
/** Kangxi radicals, ligatures, and Hebrew, Arabic and vertical presentation forms. */
const GLYPH_VARIANT_PATTERN =
	/[\u2F00-\u2FDF\uFB00-\uFDFF\uFE10-\uFE19\uFE30-\uFE48\uFE70-\uFEFC]+/g;
const MAX_UNMAPPED_RATIO = 0.3;
const MAX_BASELINE_SHIFT_EM = 0.5;
const MAX_SKEW_DEGREES = 5;

/** Returns no runs if the text layer is illegible, which leaves the page to OCR. */
export function createRuns(items: readonly TextItem[]): TextRun[] {
	const text = items.map((item) => item.str).join("");
	const unmappedCount = text.match(UNMAPPED_CHARACTER_PATTERN)?.length ?? 0;
	if (unmappedCount > MAX_UNMAPPED_RATIO * text.length) return [];
	return items.map(createRun).filter((run) => run.text.trim() !== "");
}

function createRun({ str, dir, transform, width, height }: TextItem): TextRun {
	const [a, b, c, d, x, y] = transform;
	const isVertical = dir === "ttb";
	const radians = isVertical ? Math.atan2(-d, -c) : Math.atan2(b, a);
	const start = x * Math.cos(radians) + y * Math.sin(radians);
	return {
		text: str
			.replace(UNMAPPED_CHARACTER_PATTERN, "")
			.replace(GLYPH_VARIANT_PATTERN, (glyphs) => glyphs.normalize("NFKC")),
		start,
		end: start + (isVertical ? height : width),
		baseline: x * Math.sin(radians) - y * Math.cos(radians),
		fontSize: Math.hypot(c, d),
		angle: (radians * 180) / Math.PI,
	};
}

export function hasSameDirection(first: TextRun, second: TextRun): boolean {
	const difference = Math.abs(first.angle - second.angle);
	return Math.min(difference, 360 - difference) <= MAX_SKEW_DEGREES;
}

/** A superscript or subscript shares the baseline of its line. */
export function hasSameBaseline(first: TextRun, second: TextRun): boolean {
	const maxShift = MAX_BASELINE_SHIFT_EM * Math.max(first.fontSize, second.fontSize);
	return hasSameDirection(first, second) && Math.abs(first.baseline - second.baseline) <= maxShift;
}

/** Splits `runs` wherever `isSameGroup` is false for two neighbours. */
export function groupAdjacentRuns(
	runs: readonly TextRun[],
	isSameGroup: (previous: TextRun, next: TextRun, nextIndex: number) => boolean,
): Row[] {
	const groups: Row[] = [];
	for (const [index, run] of runs.entries()) {
		const previous = runs[index - 1];
		if (previous && isSameGroup(previous, run, index)) groups.at(-1)?.push(run);
		else groups.push([run]);
	}
	return groups;
}
