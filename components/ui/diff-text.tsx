import type { ComponentProps, ReactNode } from "react";
import type { DiffSegment } from "@/src/documents/text-diff";
import { HighlightedSpans, type HighlightRange } from "./highlight";
import { Text } from "./text";

const HIGHLIGHTS = {
	inserted: { tone: "success" },
	deleted: { tone: "error", decoration: "line-through" },
} as const;

interface DiffTextProps extends ComponentProps<typeof Text> {
	segments: readonly DiffSegment[];
}

/** Highlights insertions and strikes through deletions. Its label names them for screen readers. */
export function DiffText({ segments, ...props }: DiffTextProps): ReactNode {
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
	return (
		<Text aria-label={segments.map(describeSegment).join("")} {...props}>
			<HighlightedSpans text={text} ranges={ranges} />
		</Text>
	);
}

function describeSegment({ kind, text }: DiffSegment): string {
	if (kind === "equal") return text;
	return ` (${kind === "inserted" ? "added" : "removed"}: ${text}) `;
}
