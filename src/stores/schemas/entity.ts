import { z } from "zod";
import { idSchema } from "./fields";

export const entitySchema = z.object({
	id: idSchema,
	projectId: idSchema,
	/** The id of an entity type. It may belong to a register that the project no longer uses. */
	type: z.string(),
	name: z.string().trim().min(1, "Enter a name.").max(120, "Use 120 characters or fewer."),
	aliases: z.array(z.string()),
	protected: z.boolean(),
	/** The "Generalise as" phrase. An empty string selects the type's default. */
	generalisation: z.string(),
	notes: z.string(),
	/** Values by field id, including fields that the current register hides. */
	fields: z.record(z.string(), z.string()),
});
export type Entity = z.infer<typeof entitySchema>;
