import { z } from "zod";
import { idSchema } from "./fields";

export const MIN_AUTO_LOCK_MINUTES = 1;
export const MAX_AUTO_LOCK_MINUTES = 30;

/** This device's settings. Every field has a default, so a new field needs no migration. */
export const settingsSchema = z.object({
	id: idSchema,
	activeProjectId: idSchema.nullable().default(null),
	autoLockMinutes: z
		.number()
		.int()
		.min(MIN_AUTO_LOCK_MINUTES)
		.max(MAX_AUTO_LOCK_MINUTES)
		.default(5),
	keepResearchLocal: z.boolean().default(false),
	searchServiceUrl: z.string().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
