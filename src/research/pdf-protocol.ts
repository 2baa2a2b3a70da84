import { z } from "zod";
import { countSchema } from "@/src/stores/schemas/fields";

/** A field that the file does not state is an empty string. */
const metadataSchema = z.object({
	pageCount: countSchema,
	title: z.string(),
	author: z.string(),
	/** The file's creation date: YYYY-MM-DD, YYYY-MM or YYYY. */
	date: z.string(),
});
export type PdfMetadata = z.infer<typeof metadataSchema>;

const pageSchema = z.object({
	pageIndex: countSchema,
	/** Paragraphs, separated by blank lines. Empty for a blank or damaged page. */
	text: z.string(),
	kind: z.enum(["text", "scanned", "damaged"]),
});
export type PdfPage = z.infer<typeof pageSchema>;

export interface ReaderArgs {
	readonly operation: "read";
	readonly password?: string;
	readonly firstPageIndex: number;
}

export const readerEventSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("metadata"), metadata: metadataSchema }),
	z.object({ type: z.literal("pages"), pages: z.array(pageSchema) }),
	// Restarts the conversion's stall timer while OCR makes progress.
	z.object({ type: z.literal("heartbeat") }),
]);
export type ReaderEvent = z.infer<typeof readerEventSchema>;

/** `scannedPageIndex` is where a reader without the OCR engine stopped, or null at the end. */
export const readerResultSchema = z.object({ scannedPageIndex: countSchema.nullable() });
export type ReaderResult = z.infer<typeof readerResultSchema>;

export interface ViewerArgs {
	readonly operation: "view";
	readonly password?: string;
	readonly initialPageIndex: number;
}

export const viewerStateSchema = z.object({
	pageIndex: countSchema,
	pageCount: countSchema,
	canZoomIn: z.boolean(),
	canZoomOut: z.boolean(),
});
export type ViewerState = z.infer<typeof viewerStateSchema>;

/** The app posts this to the viewer outside the conversion's requests and replies. */
export interface ZoomCommand {
	readonly type: "zoom";
	readonly factor: number;
}
