import { z } from "zod";
import { bodyJsonSchema } from "./document";
import { countSchema, idSchema, timestampSchema } from "./fields";

export const versionSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	parentVersionId: idSchema.nullable(),
	kind: z.enum(["edit", "snapshot", "adopted", "restore"]),
	label: z.string().nullable(),
	wordCount: countSchema,
	createdAt: timestampSchema,
});
export type Version = z.infer<typeof versionSchema>;

export const versionContentSchema = z.object({ encoding: z.literal("full"), body: bodyJsonSchema });
