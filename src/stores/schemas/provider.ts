import { z } from "zod";
import { idSchema } from "./fields";

/** A cloud provider's configuration. Its secret key belongs in the keychain, never in a record. */
export const providerSchema = z.object({
	id: idSchema,
	provider: z.enum(["openai", "anthropic", "ollama"]),
	endpoint: z.string().nullable(),
	modelName: z.string().nullable(),
});
