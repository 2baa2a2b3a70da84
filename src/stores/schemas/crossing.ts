import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

export const crossingSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	direction: z.enum(["out", "in"]),
	channel: z.enum(["ai", "nearby", "search", "fetch", "export"]),
	destination: z.string(),
	screenResult: z.enum(["clean", "edited", "blocked"]),
	/** A short text for the log's list. The content holds the verbatim payload. */
	preview: z.string(),
	at: timestampSchema,
});
export type Crossing = z.infer<typeof crossingSchema>;

export const crossingContentSchema = z.object({
	payload: z.string(),
	/** The exact bytes of a response that is not valid UTF-8, which `payload` only approximates. */
	bytesBase64: z.string().optional(),
});
