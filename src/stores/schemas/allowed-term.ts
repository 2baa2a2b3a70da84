import { z } from "zod";
import { idSchema } from "./fields";

/** A probable match that the user chose to keep in every outbound payload of one project. */
export const allowedTermSchema = z.object({
	id: idSchema,
	projectId: idSchema,
	text: z.string(),
});
