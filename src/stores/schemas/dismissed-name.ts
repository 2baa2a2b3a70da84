import { z } from "zod";
import { idSchema } from "./fields";

/** A name that the user does not want suggested for one project's knowledge base. */
export const dismissedNameSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	name: z.string(),
});
