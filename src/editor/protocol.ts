import { z } from "zod";
import type { BodyJson, BodyRange } from "@/src/documents/body";
import { parseJson } from "@/src/services/json";
import { countSchema } from "@/src/stores/schemas/fields";
import { FORMAT_NAMES, type FormatName } from "./format-names";

const toolbarStateSchema = z.object({
	activeFormats: z.array(z.enum(FORMAT_NAMES)),
	canUndo: z.boolean(),
	canRedo: z.boolean(),
	hasFocus: z.boolean(),
	hasSelection: z.boolean(),
	isInTable: z.boolean(),
	matchCount: countSchema,
	/** The one-based number of the selected search match, or 0 if none is selected. */
	matchNumber: countSchema,
});
export type ToolbarState = z.infer<typeof toolbarStateSchema>;

const pageMessageSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("ready") }),
	z.object({
		type: z.literal("update"),
		/** The `revision` of the last `load` or `applySteps` that the page has received. */
		revision: countSchema,
		/** The steps since the previous update. */
		steps: z.array(z.unknown()),
		/** The selection after `steps`. */
		selection: z.object({ from: countSchema, to: countSchema }),
		toolbarState: toolbarStateSchema,
	}),
	/** Acknowledges `drain` once every step has been sent. */
	z.object({ type: z.literal("drained"), revision: countSchema }),
	/** The user touched or scrolled the page. */
	z.object({ type: z.literal("activity") }),
	z.object({ type: z.literal("wordLimitExceeded") }),
	/** A command would have changed the body of a page that is not editable. */
	z.object({ type: z.literal("editRefused") }),
	/** Pasted content had images, which a body cannot hold. */
	z.object({ type: z.literal("imagesOmitted") }),
	/** The user tapped an inline node, which is now the selection. */
	z.object({ type: z.literal("nodeTapped"), nodeName: z.enum(["footnote", "citation"]) }),
]);

/** A message from the editor page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageUpdate = Extract<PageMessage, { type: "update" }>;

/** The Tiptap commands that the UI runs without arguments. */
export type EditName =
	| "undo"
	| "redo"
	| "insertTable"
	| "addRowAfter"
	| "addColumnAfter"
	| "deleteRow"
	| "deleteColumn"
	| "deleteTable"
	| "setHorizontalRule";

export interface SearchOptions {
	/** An empty string ends the search. */
	readonly searchText: string;
	readonly replacementText: string;
	readonly isCaseSensitive: boolean;
}

export type SearchActionName = "findNext" | "findPrevious" | "replaceMatch" | "replaceAll";

/** A request that the UI sends to the page. Any resulting edit comes back as an `update`. */
export type EditorCommand =
	| { type: "toggleFormat"; format: FormatName }
	| { type: "runEdit"; name: EditName }
	| { type: "indentListItem" | "outdentListItem" }
	| { type: "setSearch"; options: SearchOptions }
	| { type: "runSearchAction"; name: SearchActionName }
	| { type: "revealRange"; range: BodyRange }
	/** Highlights the text-to-speech sentence and scrolls to it. `null` removes the highlight. */
	| { type: "highlightSentence"; range: BodyRange | null }
	/** Highlights the passage of a branch and scrolls to it. `null` removes the highlight. */
	| { type: "highlightPassage"; range: BodyRange | null }
	| { type: "focus" }
	| { type: "blur" }
	/** Scrolls selected content into the part of the page that a sheet leaves uncovered. */
	| { type: "scrollSelectionToTop" };

/** A message from the app to the editor page. */
export type HostMessage =
	| { type: "setAppearance"; cssVariables: Record<string, string> }
	| { type: "setEditable"; isEditable: boolean }
	| { type: "load"; revision: number; body: BodyJson; selection: BodyRange }
	/** The replica applied the page's oldest `stepCount` unconfirmed steps. */
	| { type: "confirmSteps"; stepCount: number }
	/** If `cursorPosition` is `null`, the page maps its own selection through the steps. */
	| { type: "applySteps"; revision: number; steps: unknown[]; cursorPosition: number | null }
	| { type: "drain" }
	| { type: "runCommand"; command: EditorCommand };

/** Returns `undefined` for a malformed message. */
export function parsePageMessage(json: string): PageMessage | undefined {
	return parseJson(pageMessageSchema, json);
}
