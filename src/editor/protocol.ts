import { z } from "zod";
import type { BodyJson, BodyRange } from "@/src/documents/body";

export const FORMAT_NAMES = [
	"heading1",
	"heading2",
	"heading3",
	"bold",
	"italic",
	"underline",
	"bulletList",
	"orderedList",
	"blockquote",
] as const;
export type FormatName = (typeof FORMAT_NAMES)[number];

const toolbarStateSchema = z.object({
	activeFormats: z.array(z.enum(FORMAT_NAMES)),
	canUndo: z.boolean(),
	canRedo: z.boolean(),
	hasFocus: z.boolean(),
});
export type ToolbarState = z.infer<typeof toolbarStateSchema>;

const positionSchema = z.number().int().nonnegative();

const pageMessageSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("ready") }),
	z.object({
		type: z.literal("update"),
		/** The number of confirmed steps since `load`. An update with an older count is ignored. */
		baseStepCount: positionSchema,
		steps: z.array(z.unknown()),
		/** The selection after `steps`. */
		selection: z.object({ from: positionSchema, to: positionSchema }),
		toolbarState: toolbarStateSchema,
	}),
	/** Answers `drain` once every step is confirmed. */
	z.object({ type: z.literal("drained") }),
	/** The user touched or scrolled the page. */
	z.object({ type: z.literal("activity") }),
	z.object({ type: z.literal("wordLimitExceeded") }),
]);

/** A message from the editor page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageUpdate = Extract<PageMessage, { type: "update" }>;

/** A request that the UI sends to the page. Any resulting edit comes back as an `update`. */
export type EditorCommand =
	| { type: "toggleFormat"; format: FormatName }
	| { type: "undo" }
	| { type: "redo" }
	| { type: "focus" }
	| { type: "blur" }
	| { type: "setAppearance"; cssVariables: Record<string, string> };

/** A message from the app to the editor page. */
export type HostMessage =
	| { type: "load"; body: BodyJson; selection: BodyRange }
	/** The replica applied the steps of the page's last `update`. */
	| { type: "confirmSteps" }
	| { type: "applySteps"; steps: unknown[]; cursorPosition: number }
	| { type: "drain" }
	| { type: "runCommand"; command: EditorCommand };

/** Returns `undefined` for a malformed message. */
export function parsePageMessage(json: string): PageMessage | undefined {
	try {
		return pageMessageSchema.parse(JSON.parse(json));
	} catch {
		return undefined;
	}
}
