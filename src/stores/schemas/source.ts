import { z } from "zod";
import { countSchema, failureSchema, idSchema, timestampSchema } from "./fields";

export const MAX_SOURCE_TITLE_LENGTH = 300;

/** A link that the user approved, with their decisions about it. */
const pendingLinkSchema = z.object({
	url: z.string(),
	isEdited: z.boolean(),
	keptTermKeys: z.array(z.string()),
});

export const sourceSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	kind: z.enum(["link", "pdf", "note", "audio"]),
	title: z
		.string()
		.trim()
		.min(1, "Enter a title.")
		.max(MAX_SOURCE_TITLE_LENGTH, `Use ${MAX_SOURCE_TITLE_LENGTH} characters or fewer.`),
	/** The URL or file name that the source came from, or an empty string. */
	origin: z.string(),
	author: z.string(),
	publicationDate: z.string(),
	reference: z.string(),
	/** Describes the encrypted original, which is the blob with this record's id. */
	blobRef: z.object({ keyBase64: z.string(), byteCount: countSchema }).nullable(),
	/** Opens a protected PDF. */
	password: z.string().optional(),
	pageCount: countSchema.optional(),
	/** The number of a PDF's pages that failed to parse. Their segments are empty. */
	damagedPageCount: countSchema.optional(),
	/** Present until the link has been fetched. */
	pendingLink: pendingLinkSchema.optional(),
	summary: z.string(),
	/** Absent if `summary` is empty or is the source's own text, as for a short note. */
	summaryMethod: z.enum(["model", "keyPassages"]).optional(),
	state: z.enum(["queued", "reading", "transcribing", "summarising", "ready", "failed"]),
	error: failureSchema.nullable(),
	importedAt: timestampSchema,
});
export type Source = z.infer<typeof sourceSchema>;

/** The text or transcript. A segment's locator is its page or timestamp, or an empty string. */
export const sourceContentSchema = z.object({
	segments: z.array(z.object({ locator: z.string(), text: z.string() })),
	/** Text that a web page hides from its readers. None of it is in `segments`. */
	hiddenTexts: z.array(z.string()).optional(),
});

/** Holds the key of a log of finished steps, which is the blob with this record's id. */
export const sourceCheckpointSchema = z.object({
	id: idSchema,
	sourceId: idSchema,
	stage: z.enum(["reading", "summarising"]),
	keyBase64: z.string(),
});
export type SourceCheckpoint = z.infer<typeof sourceCheckpointSchema>;

/** A link while it is under review. */
export const linkRequestSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	purpose: z.enum(["capture", "open"]),
	url: z.string(),
	/** The failed source that the link belongs to, if this is a second review. */
	sourceId: idSchema.optional(),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export const clipSchema = z.object({
	id: idSchema,
	sourceId: idSchema,
	documentId: idSchema,
	quote: z.string(),
	locator: z.string(),
	insertedAt: timestampSchema,
});
