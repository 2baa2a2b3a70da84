import { z } from "zod";
import { ROUTE_KINDS } from "@/src/services/model-route";
import { countSchema, failureSchema, idSchema, timestampSchema } from "./fields";
import { groundingReferenceSchema, passageReferenceSchema } from "./grounding";
import { remotePromptSchema } from "./remote-prompt";

export const conversationSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	createdAt: timestampSchema,
});

const messageFields = { id: idSchema, conversationId: idSchema, at: timestampSchema };

export const questionSchema = z.object({
	...messageFields,
	role: z.literal("user"),
	text: z.string().trim().min(1, "Enter a question.").max(2_000, "Use 2,000 characters or fewer."),
});
export type Question = z.infer<typeof questionSchema>;

const answerSchema = z.object({
	...messageFields,
	role: z.literal("assistant"),
	questionId: idSchema,
	/** Markup in which the marker `[^1]` stands for the first of `citedPassages`. */
	text: z.string(),
	citedPassages: z.array(passageReferenceSchema),
	/** The number of citations removed from `text` because the prompt had no such passage. */
	inventedCitationCount: countSchema,
	grounding: z.array(groundingReferenceSchema),
	/** An `unsent` answer waits for the user to review its prompt. */
	state: z.enum(["unsent", "running", "complete", "failed"]),
	error: failureSchema.nullable(),
	modelRoute: z.enum(ROUTE_KINDS).nullable(),
	provider: z.string().nullable(),
	/** Kept from the review until the answer is complete, for a retry. */
	approvedPrompt: remotePromptSchema.nullable(),
	isTruncated: z.boolean(),
	/** The number of statements verified on completion, and of those that were not found. */
	checkCount: countSchema,
	problemCount: countSchema,
});
export type Answer = z.infer<typeof answerSchema>;

/** Each message is its own record, so that concurrent devices cannot overwrite one another's. */
export const messageSchema = z.discriminatedUnion("role", [questionSchema, answerSchema]);
export type Message = z.infer<typeof messageSchema>;
