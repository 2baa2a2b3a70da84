import { z } from "zod";
import { countSchema, idSchema, timestampSchema } from "./fields";

export const DEFAULT_DOCUMENT_TITLE = "Untitled";
export const MAX_DOCUMENT_TITLE_LENGTH = 120;

export const documentSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	title: z
		.string()
		.trim()
		.min(1, "Give the document a title.")
		.max(MAX_DOCUMENT_TITLE_LENGTH, `Use ${MAX_DOCUMENT_TITLE_LENGTH} characters or fewer.`),
	sortIndex: z.number(),
	wordCount: countSchema,
	currentVersionId: idSchema.nullable(),
	/** True if the body was edited after the current Version was added. */
	hasUnversionedEdits: z.boolean(),
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
});
export type DocumentRecord = z.infer<typeof documentSchema>;

/** ProseMirror JSON. `parseBody` checks the nodes against the rich-text schema. */
export const bodyJsonSchema = z.looseObject({
	type: z.literal("doc"),
	content: z.array(z.unknown()),
});

export const cursorPositionSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	position: countSchema,
});
