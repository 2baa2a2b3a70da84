import { v4 as createId } from "uuid";
import { z } from "zod";
import { idSchema, timestampSchema } from "./schemas/fields";

/** Stands for a record's content in `fieldWrites`. */
export const CONTENT_FIELD = "$content";

const fieldWriteSchema = z.object({
	deviceId: idSchema,
	deviceName: z.string(),
	logicalTime: timestampSchema,
});
export type FieldWrite = z.infer<typeof fieldWriteSchema>;
export type Author = Pick<FieldWrite, "deviceId" | "deviceName">;

export const revisionSchema = z.object({
	revisionId: idSchema,
	/** A version vector: by device id, the logical time of the last write that this one includes. */
	observedTimes: z.record(z.string(), timestampSchema),
	/** The last write of each field that has changed since the record was inserted. */
	fieldWrites: z.record(z.string(), fieldWriteSchema),
});
export type Revision = z.infer<typeof revisionSchema>;

/** Increases with each write of a record, whatever the clocks do. */
export function getLogicalTime(revision: Revision | undefined): number {
	return Math.max(0, ...Object.values(revision?.observedTimes ?? {}));
}

export function createRevision(
	parent: Revision | undefined,
	deviceId: string,
	time: number,
): Revision {
	const logicalTime = Math.max(time, getLogicalTime(parent) + 1);
	return {
		revisionId: createId(),
		observedTimes: { ...parent?.observedTimes, [deviceId]: logicalTime },
		fieldWrites: parent?.fieldWrites ?? {},
	};
}

/** Records that `author` changed `fields` in `revision`, which `author` has just created. */
export function addFieldWrites(revision: Revision, author: Author, fields: string[]): Revision {
	const write = { ...author, logicalTime: getLogicalTime(revision) };
	const newWrites = Object.fromEntries(fields.map((field) => [field, write]));
	return { ...revision, fieldWrites: { ...revision.fieldWrites, ...newWrites } };
}
