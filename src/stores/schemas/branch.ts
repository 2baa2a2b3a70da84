import { z } from "zod";
import { citationSchema } from "@/src/documents/schema/citation";
import { ROUTE_KINDS } from "@/src/services/model-route";
import { countSchema, failureSchema, idSchema, timestampSchema } from "./fields";
import { groundingReferenceSchema } from "./grounding";
import { remotePromptSchema } from "./remote-prompt";

export const AI_ACTIONS = ["continue", "outline", "argue", "pressureTest"] as const;
export type AiAction = (typeof AI_ACTIONS)[number];

/** In the order in which they run. Each is named after the text that it produces. */
export const STAGES = ["plan", "draft", "critique", "final"] as const;
export type Stage = (typeof STAGES)[number];

export const branchSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	baseVersionId: idSchema,
	/** The positions in the base Version's body that Adopt replaces. */
	range: z.object({ from: countSchema, to: countSchema }),
	/** A few words from the range or before it, so that a list decrypts no Version. */
	excerpt: z.string(),
	action: z.enum(AI_ACTIONS),
	/** True if its text is a conversation's answer, so that no stage ran. */
	isAnswer: z.boolean().optional(),
	/** The user's optional direction. */
	prompt: z.string().trim().max(500, "Use 500 characters or fewer."),
	modelRoute: z.enum(ROUTE_KINDS).nullable(),
	provider: z.string().nullable(),
	/** An `unsent` branch waits for the user to review its prompt. */
	state: z.enum(["unsent", "running", "ready", "adopted", "discarded", "failed"]),
	/** The stage that runs or ran last. Every earlier stage is complete. */
	stage: z.enum(STAGES),
	error: failureSchema.nullable(),
	createdAt: timestampSchema,
	/** The start of the latest attempt. */
	startedAt: timestampSchema,
});
export type Branch = z.infer<typeof branchSchema>;
export type BranchState = Branch["state"];

export const branchContentSchema = z.object({
	plan: z.string(),
	draft: z.string(),
	critique: z.string(),
	/** It is empty in a ready branch that offers its draft. */
	final: z.string(),
	/** The stages whose reply ended at the token limit. */
	truncatedStages: z.array(z.enum(STAGES)),
	/** What the prompts of all its attempts included. */
	grounding: z.array(groundingReferenceSchema).optional(),
	/** The citations that its text adds. Their markers follow those of the passage. */
	citations: z.array(citationSchema).optional(),
	/** Present once the user has approved a nearby or cloud run. */
	remote: z
		.object({
			approvedPrompt: remotePromptSchema,
			/** Each stage's text with its placeholders. Later stages read these, never the texts above. */
			maskedReplies: z.object({
				plan: z.string(),
				draft: z.string(),
				critique: z.string(),
				final: z.string(),
			}),
		})
		.optional(),
});
export type BranchContent = z.infer<typeof branchContentSchema>;
