import type { BodyRange } from "@/src/documents/body";
import type { TypedCitation } from "@/src/documents/typed-citations";
import type { PatternWord } from "./words";

/** Where the text says that something comes from. */
export interface Attribution {
	/** As written, for example "Supply agreement, p. 14". */
	readonly text: string;
	/** The pages or the timestamp in `text`, or an empty string. */
	readonly locator: string;
	/** Set for a clipped citation. */
	readonly sourceId?: string;
}

export type Query =
	| { readonly type: "words"; readonly pattern: readonly PatternWord[] }
	| { readonly type: "typedCitation"; readonly citation: Omit<TypedCitation, "start" | "end"> }
	| { readonly type: "source"; readonly attribution: Attribution }
	| {
			readonly type: "value";
			readonly key: string;
			/** True for a number so common that it counts only beside a word of its context. */
			readonly needsContext: boolean;
	  };

/** One statement to look up. */
export interface Check {
	readonly kind: "quotation" | "citation" | "figure" | "date";
	readonly text: string;
	/** For a statement in a footnote, the range of the footnote's node. */
	readonly range: BodyRange;
	readonly query: Query;
	/** The words around the statement, which decide between several occurrences. */
	readonly context: string;
	readonly attributions: readonly Attribution[];
}

export interface SourceLocation {
	readonly sourceId: string;
	readonly sourceTitle: string;
	readonly locator: string;
	/** Absent if the match is in the source's details instead of its text. */
	readonly match?: {
		readonly segmentIndex: number;
		readonly offset: number;
		readonly length: number;
	};
}

export interface Finding extends Pick<Check, "kind" | "text" | "range"> {
	readonly status: "found" | "foundInDocument" | "wrongSource" | "wrongLocator" | "notFound";
	/** Where the statement really is. */
	readonly location?: SourceLocation;
	/** The attribution that is wrong. */
	readonly citedAs?: string;
}
