import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

export const pairedDeviceSchema = z.object({
	id: idSchema,
	name: z.string(),
	capabilityScore: z.number(),
	lastSeen: timestampSchema,
});
