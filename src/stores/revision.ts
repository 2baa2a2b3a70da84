import { v4 as createId } from "uuid";
import { z } from "zod";
import { idSchema, timestampSchema } from "./schemas/fields";

export const revisionSchema = z.object({
	revisionId: idSchema,
	/** The revisions that the writing device had observed. */
	parentRevisionIds: z.array(idSchema),
	/** Increases with each revision of a record, whatever the clock does. */
	logicalTime: timestampSchema,
	deviceId: idSchema,
});
export type Revision = z.infer<typeof revisionSchema>;

export function createRevision(
	parent: Revision | undefined,
	deviceId: string,
	time: number,
): Revision {
	return {
		revisionId: createId(),
		parentRevisionIds: parent ? [parent.revisionId] : [],
		logicalTime: parent ? Math.max(time, parent.logicalTime + 1) : time,
		deviceId,
	};
}
