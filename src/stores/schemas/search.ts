import { z } from "zod";
import { failureSchema, idSchema, timestampSchema } from "./fields";

export const GUARD_WINDOW_SIZE = 20;

export const searchGuardStateSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	recentQueries: z.array(z.string()).max(GUARD_WINDOW_SIZE),
	riskScore: z.number().min(0).max(1),
	isPaused: z.boolean(),
});
export type SearchGuardState = z.infer<typeof searchGuardStateSchema>;

/** One web search, from its review to its results. */
export const searchRequestSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	/** The query as the review first showed it. */
	originalQuery: z.string(),
	query: z.string(),
	keptTermKeys: z.array(z.string()),
	/** The service that the user approved the query for. It is `null` until then. */
	serviceUrl: z.string().nullable(),
	state: z.enum(["draft", "queued", "failed", "done"]),
	error: failureSchema.nullable(),
	/** The notes that hold the results, best first. */
	sourceIds: z.array(idSchema),
	createdAt: timestampSchema,
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;
