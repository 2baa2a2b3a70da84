import { z } from "zod";
import { countSchema, idSchema, timestampSchema } from "./fields";

export const snapshotNameSchema = z.string().trim().max(120, "Use 120 characters or fewer.");

const previewSchema = z.object({
	change: z.enum(["text", "formatting", "none"]),
	segments: z.array(z.object({ kind: z.enum(["equal", "inserted", "deleted"]), text: z.string() })),
	addedWordCount: countSchema,
	removedWordCount: countSchema,
});

export const versionSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	parentVersionId: idSchema.nullable(),
	kind: z.enum(["edit", "snapshot", "adopted", "restore"]),
	label: z.string().nullable(),
	wordCount: countSchema,
	/** The difference from the parent, so that the timeline decrypts no bodies. */
	preview: previewSchema,
	createdAt: timestampSchema,
});
export type Version = z.infer<typeof versionSchema>;

export const versionContentSchema = z.discriminatedUnion("encoding", [
	// The JSON stays a string, so that a change to the rich-text schema cannot shift a delta's ranges.
	z.object({ encoding: z.literal("full"), json: z.string() }),
	z.object({
		encoding: z.literal("delta"),
		/** A Version of the same document whose encoding is "full". */
		keyframeId: idSchema,
		operations: z.array(z.union([z.string(), z.tuple([countSchema, countSchema])])),
		/** The number and total length of the contents from the keyframe to this delta, inclusive. */
		group: z.object({ versionCount: countSchema, totalLength: countSchema }),
	}),
]);
export type VersionContent = z.infer<typeof versionContentSchema>;
