import { z } from "zod";
import { countSchema, failureSchema, idSchema, timestampSchema } from "./fields";

export const MAX_SOURCE_TITLE_LENGTH = 300;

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
	summary: z.string(),
	state: z.enum(["queued", "reading", "transcribing", "summarising", "ready", "failed"]),
	error: failureSchema.nullable(),
	importedAt: timestampSchema,
});
export type Source = z.infer<typeof sourceSchema>;

/** The text or transcript. A segment's locator is its page or timestamp, or an empty string. */
export const sourceContentSchema = z.object({
	segments: z.array(z.object({ locator: z.string(), text: z.string() })),
});

export const clipSchema = z.object({
	id: idSchema,
	sourceId: idSchema,
	documentId: idSchema,
	quote: z.string(),
	locator: z.string(),
	insertedAt: timestampSchema,
});
