import { z } from "zod";
import { countSchema, idSchema } from "./fields";

/** Exists while work on the target record is unfinished. Deleting the target deletes it. */
export const jobSchema = z.object({
	id: idSchema,
	/** The `kind` of the `JobHandler` that runs it. */
	kind: z.string(),
	targetId: idSchema,
	ownerDeviceId: idSchema,
	/** Incremented before each run and decremented by an orderly abort, so it counts crashes. */
	unfinishedRunCount: countSchema,
});
export type Job = z.infer<typeof jobSchema>;
