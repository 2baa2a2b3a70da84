import { z } from "zod";
import {
	getProviderKeyName,
	KEY_SLOTS,
	PROVIDER_IDS,
	type ProviderKeyName,
} from "@/src/services/keychain";
import { idSchema } from "./fields";

export const providerIdSchema = z.enum(PROVIDER_IDS);

/** A cloud provider's configuration. Its secret key belongs in the keychain, never in a record. */
export const providerSchema = z.object({
	id: idSchema,
	provider: providerIdSchema,
	/** Null for a provider with a fixed address. */
	endpoint: z.string().nullable(),
	hasKey: z.boolean(),
	keySlot: z.enum(KEY_SLOTS).default("primary"),
	modelName: z.string().nullable(),
});
export type Provider = z.infer<typeof providerSchema>;

/** Returns the only keychain item that may be sent to the address of `provider`. */
export function getStoredKeyName(provider: Provider | undefined): ProviderKeyName | undefined {
	return provider?.hasKey ? getProviderKeyName(provider.provider, provider.keySlot) : undefined;
}
