import { z } from "zod";
import { countSchema, failureSchema, idSchema, timestampSchema } from "./fields";

export const MAX_SOURCE_TITLE_LENGTH = 300;

/** A link that the user approved, with their decisions about it. */
const pendingLinkSchema = z.object({
	url: z.string(),
	isEdited: z.boolean(),
	keptTermKeys: z.array(z.string()),
});

/** A gap in a recording, or an end that the user did not ask for. */
const interruptionSchema = z.object({
	offsetMs: countSchema,
	cause: z.enum(["pause", "microphone", "lock", "limit", "failure"]),
});
export type Interruption = z.infer<typeof interruptionSchema>;

const blobRefSchema = z.object({
	keyBase64: z.string(),
	byteCount: countSchema,
	/** True if a recording was cut short, so the blob may lack its final chunk. */
	isUnfinished: z.boolean().optional(),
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
	blobRef: blobRefSchema.nullable(),
	/** The key of a recording that is still being written. `blobRef` replaces it. */
	pendingBlobKey: z.string().optional(),
	/** In ascending order of `offsetMs`. */
	interruptions: z.array(interruptionSchema).optional(),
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
	segments: z.array(
		z.object({
			locator: z.string(),
			text: z.string(),
			/** True for the first passage after an interruption of a recording. */
			isAfterGap: z.boolean().optional(),
		}),
	),
	/** Text that a web page hides from its readers. None of it is in `segments`. */
	hiddenTexts: z.array(z.string()).optional(),
});

/** Holds the key of a log of finished steps, which is the blob with this record's id. */
export const sourceCheckpointSchema = z.object({
	id: idSchema,
	sourceId: idSchema,
	stage: z.enum(["reading", "transcribing", "summarising"]),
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
