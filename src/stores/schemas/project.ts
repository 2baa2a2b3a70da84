import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

export const REGISTER_IDS = [
	"legal",
	"clinical",
	"journalism",
	"academic",
	"business",
	"policy",
	"technical",
	"fiction",
	"screenplay",
	"memoir",
] as const;
export type RegisterId = (typeof REGISTER_IDS)[number];

export const projectSchema = z.object({
	id: idSchema,
	name: z
		.string()
		.trim()
		.min(1, "Give the project a name.")
		.max(120, "Use 120 characters or fewer."),
	register: z.enum(REGISTER_IDS),
	privileged: z.boolean(),
	keepResearchLocal: z.boolean(),
	lastEditedDocumentId: idSchema,
	/** Ordering a long entity list decrypts all of it, so these are decrypted and shown first. */
	firstEntityIds: z.array(idSchema).optional(),
	createdAt: timestampSchema,
	updatedAt: timestampSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const newProjectSchema = projectSchema.pick({
	name: true,
	register: true,
	privileged: true,
});
export type NewProject = z.infer<typeof newProjectSchema>;
