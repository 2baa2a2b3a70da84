import { z } from "zod";
import { failureSchema, idSchema, timestampSchema } from "./fields";

export const searchGuardStateSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	recentQueries: z.array(z.string()).max(20),
	riskScore: z.number().min(0).max(1),
	isPaused: z.boolean(),
});

/** A reviewed web search that has no results yet. */
export const searchRequestSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	query: z.string(),
	state: z.enum(["queued", "failed"]),
	error: failureSchema.nullable(),
	createdAt: timestampSchema,
});
