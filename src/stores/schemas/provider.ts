import { z } from "zod";
import { PROVIDER_IDS } from "@/src/services/keychain";
import { idSchema } from "./fields";

export const providerIdSchema = z.enum(PROVIDER_IDS);

/** A cloud provider's configuration. Its secret key belongs in the keychain, never in a record. */
export const providerSchema = z.object({
	id: idSchema,
	provider: providerIdSchema,
	/** Null for a provider with a fixed address. */
	endpoint: z.string().nullable(),
	hasKey: z.boolean(),
	modelName: z.string().nullable(),
});
export type Provider = z.infer<typeof providerSchema>;
