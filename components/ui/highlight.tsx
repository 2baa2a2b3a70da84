import type { PropsWithChildren, ReactNode } from "react";
import { Text as NativeText, type TextStyle } from "react-native";
import type { Tone } from "@/theme/colors";
import { useColors } from "@/theme/theme";

export interface HighlightRange {
	readonly start: number;
	readonly end: number;
	readonly tone: Tone;
	readonly decoration?: TextStyle["textDecorationLine"];
}

/** Inline content for a `Text` or `TextInput`. `ranges` must be ordered and must not overlap. */
export function HighlightedSpans({
	text,
	ranges,
}: {
	text: string;
	ranges: readonly HighlightRange[];
}): ReactNode {
	return [
		...ranges.flatMap((range, index) => [
			text.slice(ranges[index - 1]?.end ?? 0, range.start),
			<Highlight key={range.start} {...range}>
				{text.slice(range.start, range.end)}
			</Highlight>,
		]),
		text.slice(ranges.at(-1)?.end ?? 0),
	];
}

function Highlight({ tone, decoration, children }: PropsWithChildren<HighlightRange>): ReactNode {
	const colors = useColors();
	const style = {
		color: colors[tone],
		backgroundColor: colors[`${tone}Container`],
		textDecorationLine: decoration,
	};
	return <NativeText style={style}>{children}</NativeText>;
}
