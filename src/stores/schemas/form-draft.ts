import { z } from "zod";
import { idSchema } from "./fields";

/** The unsaved values of a form that was open when the vault locked. */
export const formDraftSchema = z.object({
	id: idSchema,
	/** The record whose deletion also deletes the draft, or `ROOT_ID`. */
	ownerId: z.string(),
	formName: z.string(),
	values: z.record(z.string(), z.unknown()),
});
