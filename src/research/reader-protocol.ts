import { z } from "zod";
import type { TextMatch } from "@/src/documents/text-search";
import { countSchema } from "@/src/stores/schemas/fields";

// Every range in this protocol is a range of `SourceText.text`.
const rangeSchema = z.object({ start: countSchema, end: countSchema });

export const readerMessageSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("ready") }),
	/** The user touched or scrolled the page. */
	z.object({ type: z.literal("activity") }),
	/** A segment has come near the viewport. The app answers with `setText`. */
	z.object({ type: z.literal("textRequested"), segmentIndex: countSchema }),
	z.object({ type: z.literal("selectionChanged"), range: rangeSchema.optional() }),
	z.object({ type: z.literal("sentenceTapped"), range: rangeSchema }),
]);

/** A message from the reader page to the app. */
export type ReaderMessage = z.infer<typeof readerMessageSchema>;

export interface SegmentOutline extends TextMatch {
	readonly heading: string;
}

export interface ReaderHighlights {
	/** The page marks each match of this text. */
	readonly query: string;
	readonly activeMatch?: TextMatch;
	/** The passage to clip while there is no selection. */
	readonly passage?: TextMatch;
}

/** A message from the app to the reader page. */
export type ReaderHostMessage =
	| { type: "setAppearance"; cssVariables: Record<string, string> }
	| { type: "load"; segments: SegmentOutline[] }
	| { type: "setText"; segmentIndex: number; text: string }
	/** Also scrolls to a passage that is not visible, or else to a new active match. */
	| { type: "setHighlights"; highlights: ReaderHighlights }
	| { type: "clearSelection" };
