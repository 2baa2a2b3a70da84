import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

export const extractionSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	createdAt: timestampSchema,
});

export const extractionContentSchema = z.object({
	citations: z.array(
		z.object({ text: z.string(), sourceId: idSchema.nullable(), locator: z.string() }),
	),
	claims: z.array(z.object({ text: z.string(), isCited: z.boolean() })),
	followUps: z.array(z.string()),
});
