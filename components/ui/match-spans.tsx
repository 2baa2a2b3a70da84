import type { ReactNode } from "react";
import type { Excerpt } from "@/src/documents/text-search";
import type { Tone } from "@/theme/colors";
import { HighlightedSpans } from "./highlight";

/** Inline content for a `Text`, with the matches of a search highlighted. */
export function MatchSpans({
	text,
	matches,
	tone = "warning",
}: Excerpt & { tone?: Tone }): ReactNode {
	return <HighlightedSpans text={text} ranges={matches.map((match) => ({ ...match, tone }))} />;
}
