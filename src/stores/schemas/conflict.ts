import { z } from "zod";
import { idSchema } from "./fields";

/** Exists from a concurrent edit of a body until the user dismisses the editor's notice. */
export const conflictSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	/** The Version that holds the losing body. */
	versionId: idSchema,
	/** The device that wrote the losing body. */
	deviceName: z.string(),
});
