import { z } from "zod";
import { AppError } from "@/src/services/app-error";
import { encodeJson, parseJson } from "@/src/services/json";
import { decodeUtf8 } from "@/src/services/text-encoding";
import { failureSchema } from "@/src/stores/schemas/fields";

export const PROTOCOL_VERSION = 1;
export const MAX_NAME_LENGTH = 120;

/** Unpadded, each message of a reply would reveal the length of its token to an observer. */
const PADDING_BLOCK_BYTE_COUNT = 128;
const SPACE_BYTE = 0x20;

/** 32 bytes in hexadecimal. */
export const keySchema = z.string().regex(/^[0-9a-f]{64}$/);
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const identitySchema = z.object({ deviceId: z.uuid(), name: nameSchema });

export const modelInfoSchema = z.object({
	name: nameSchema,
	contextTokenCount: z.int().positive(),
	capabilityScore: z.int().nonnegative(),
});
export type ModelInfo = z.infer<typeof modelInfoSchema>;

/** The part of a hello that every protocol version has. */
export const versionSchema = z.object({ version: z.number() });

export const clientHelloSchema = versionSchema.extend({
	purpose: z.enum(["pairing", "session"]),
	publicKey: keySchema,
	keyTag: keySchema,
});
export type ClientHello = z.infer<typeof clientHelloSchema>;

export const refusalCodeSchema = z.enum([
	"nearbyVersionUnsupported",
	"nearbyNotPaired",
	"pairingCodeWrong",
	"pairingCodeExpired",
]);

export const hostHelloSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("accepted"), publicKey: keySchema, encapsulatedKey: keySchema }),
	z.object({ type: z.literal("refused"), code: refusalCodeSchema }),
]);

export const clientKeySchema = z.object({ encapsulatedKey: keySchema });

export const pairingRequestSchema = identitySchema;
export const statusSchema = z.object({ model: modelInfoSchema.nullable() });
export const pairingResponseSchema = identitySchema.extend({
	...statusSchema.shape,
	pairKey: keySchema,
});

const promptRequestSchema = z.object({
	type: z.literal("generate"),
	prompt: z.string(),
	maxOutputTokenCount: z.int().positive(),
});
export type PromptRequest = z.infer<typeof promptRequestSchema>;

export const requestSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("status") }),
	promptRequestSchema,
]);

export const replyEventSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("delta"), text: z.string() }),
	z.object({ type: z.literal("heartbeat") }),
	z.object({ type: z.literal("done"), text: z.string(), isTruncated: z.boolean() }),
	z.object({ type: z.literal("failed"), failure: failureSchema }),
]);
export type ReplyEvent = z.infer<typeof replyEventSchema>;

/** Returns JSON with the fields of `schema` only, padded with spaces to a whole number of blocks. */
export function encodeMessage<Message>(
	schema: z.ZodType<Message>,
	message: NoInfer<Message>,
): Uint8Array {
	const json = encodeJson(schema.parse(message));
	const blockCount = Math.ceil(json.length / PADDING_BLOCK_BYTE_COUNT);
	const bytes = new Uint8Array(blockCount * PADDING_BLOCK_BYTE_COUNT).fill(SPACE_BYTE);
	bytes.set(json);
	return bytes;
}

/** Throws `nearbyMessageInvalid`. */
export function decodeMessage<Message>(schema: z.ZodType<Message>, bytes: Uint8Array): Message {
	const message = parseJson(schema, decodeUtf8(bytes));
	if (message === undefined)
		throw new AppError("nearbyMessageInvalid", "message does not match its schema");
	return message;
}
