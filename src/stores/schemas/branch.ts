import { z } from "zod";
import { ROUTE_KINDS } from "@/src/services/model-route";
import { countSchema, failureSchema, idSchema, timestampSchema } from "./fields";

export const branchSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	baseVersionId: idSchema,
	/** The positions in the base Version's body that Adopt replaces. */
	range: z.object({ from: countSchema, to: countSchema }),
	action: z.enum(["continue", "outline", "argue", "pressureTest"]),
	/** The user's optional direction. */
	prompt: z.string(),
	modelRoute: z.enum(ROUTE_KINDS).nullable(),
	provider: z.string().nullable(),
	state: z.enum(["running", "ready", "adopted", "discarded", "failed"]),
	error: failureSchema.nullable(),
	createdAt: timestampSchema,
});
export type Branch = z.infer<typeof branchSchema>;

export const branchContentSchema = z.object({
	plan: z.string(),
	draft: z.string(),
	critique: z.string(),
	final: z.string(),
});
