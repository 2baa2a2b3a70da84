import { z } from "zod";
import { countSchema, failureSchema } from "@/src/stores/schemas/fields";

/** The app's thread encodes or decodes a whole chunk as Base64 without a pause. */
export const CHUNK_BYTE_COUNT = 128 * 1024;

/** The page has at most one unanswered request, so a `reply` needs no id. */
const pageRequestSchema = z.discriminatedUnion("type", [
	z.object({
		type: z.literal("readInput"),
		offset: countSchema,
		byteCount: countSchema.max(CHUNK_BYTE_COUNT),
	}),
	z.object({ type: z.literal("writeOutput"), base64: z.string() }),
	z.object({ type: z.literal("emitEvent"), event: z.unknown() }),
]);
export type PageRequest = z.infer<typeof pageRequestSchema>;

export const pageMessageSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("ready") }),
	z.object({ type: z.literal("succeeded"), result: z.unknown() }),
	z.object({ type: z.literal("failed"), failure: failureSchema }),
	...pageRequestSchema.options,
]);

/** A message from a converter page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

/** A message from the app to a converter page. */
export type HostMessage =
	| { type: "start"; args: unknown; inputByteCount: number; chunkByteCount: number }
	/** `base64` is empty unless the request was `readInput`. */
	| { type: "reply"; base64: string };
