import type { ReactNode } from "react";
import type { DiffSegment } from "@/src/documents/text-diff";
import { HighlightedSpans, type HighlightRange } from "./highlight";

const HIGHLIGHTS = {
	inserted: { tone: "success" },
	deleted: { tone: "error", decoration: "line-through" },
} as const;

/** Inline content for a `Text`, with insertions highlighted and deletions struck through. */
export function DiffSpans({ segments }: { segments: readonly DiffSegment[] }): ReactNode {
	const ranges: HighlightRange[] = [];
	let text = "";
	for (const segment of segments) {
		// A thin space keeps a replaced "4" and its replacement "9" from reading as "49".
		if (segment.kind === "inserted" && ranges.at(-1)?.end === text.length) text += "\u2009";
		const start = text.length;
		text += segment.text;
		if (segment.kind !== "equal")
			ranges.push({ start, end: text.length, ...HIGHLIGHTS[segment.kind] });
	}
	return <HighlightedSpans text={text} ranges={ranges} />;
}
