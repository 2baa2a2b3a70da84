import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

export const conversationSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	createdAt: timestampSchema,
});

/** Each message is its own record, so that concurrent devices cannot overwrite one another's. */
export const messageSchema = z.object({
	id: idSchema,
	conversationId: idSchema,
	role: z.enum(["user", "assistant"]),
	text: z.string(),
	at: timestampSchema,
});
