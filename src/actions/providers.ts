import { v4 as createId } from "uuid";
import { z } from "zod";
import type { ProviderConnection } from "@/src/ai/cloud/provider-api";
import { requestModelNames } from "@/src/ai/cloud/provider-client";
import { loadProvider, PROVIDER_APIS } from "@/src/ai/cloud/providers";
import { parseRequestUrl } from "@/src/network/address-policy";
import { AppError } from "@/src/services/app-error";
import type { ProviderId } from "@/src/services/keychain";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord, updateRecord } from "@/src/stores/changes";
import type { Provider } from "@/src/stores/schemas/provider";
import { createSettingsChange, getSettings } from "@/src/stores/settings";

export const credentialsSchema = z.object({
	/** Ignored for a provider with a fixed address. */
	address: z.string().trim(),
	/** Empty to keep the stored key. */
	key: z
		.string()
		.trim()
		.regex(/^(?:[!-~]{8,1000})?$/, "Paste the whole key, with no spaces in it."),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** Tests the connection, and stores `credentials` only if it works. */
export async function connectProvider(
	vault: UnlockedVault,
	providerId: ProviderId,
	credentials: Credentials,
): Promise<void> {
	const { store, services } = vault;
	const connection = await createConnection(vault, providerId, credentials);
	await requestModelNames(vault, connection);

	const { api, baseUrl, key } = connection;
	const provider = await loadProvider(store, providerId);
	const fields = { endpoint: api.baseUrl ? null : baseUrl, hasKey: key !== undefined };
	const isNewAddress = provider?.endpoint !== fields.endpoint;
	// No key is stored while the address changes, so no failure can send one to the wrong server.
	if (isNewAddress) await services.keychain.deleteProviderKey(providerId);
	if (isNewAddress && provider)
		await store.commitChanges([
			updateRecord("providers", provider.id, { ...fields, hasKey: false }),
		]);
	if (key) await services.keychain.writeProviderKey(providerId, key);

	if (!provider) {
		const record = { ...fields, id: createId(), provider: providerId, modelName: null };
		await store.commitChanges([insertRecord("providers", record)]);
	} else if (store.getRecord("providers", provider.id)?.hasKey !== fields.hasKey) {
		await store.commitChanges([updateRecord("providers", provider.id, fields)]);
	}
}

export interface ModelList {
	readonly provider: Provider;
	readonly modelNames: readonly string[];
}

/** Asks a connected provider for its models. */
export async function loadModelList(
	vault: UnlockedVault,
	providerId: ProviderId,
): Promise<ModelList> {
	const provider = await loadProvider(vault.store, providerId);
	if (!provider) throw new AppError("recordNotFound", `provider ${providerId} is not connected`);
	const credentials = { address: provider.endpoint ?? "", key: "" };
	const connection = await createConnection(vault, providerId, credentials);
	return { provider, modelNames: await requestModelNames(vault, connection) };
}

/** Also makes the provider the one in use, if none is. */
export function selectProviderModel(
	{ store }: UnlockedVault,
	{ id, provider }: Provider,
	modelName: string,
): Promise<void> {
	const cloudProviderId = getSettings(store).cloudProviderId ?? provider;
	return store.commitChanges([
		updateRecord("providers", id, { modelName }),
		createSettingsChange(store, { cloudProviderId }),
	]);
}

/** Deletes the provider's key and configuration. No other provider takes its place. */
export async function removeProvider(
	{ store, services }: UnlockedVault,
	{ id, provider }: Provider,
): Promise<void> {
	const isInUse = getSettings(store).cloudProviderId === provider;
	await store.commitChanges([
		deleteRecord(id),
		...(isInUse ? [createSettingsChange(store, { cloudProviderId: null })] : []),
	]);
	await services.keychain.deleteProviderKey(provider);
}

/** A stored key is used only with the address that it was entered for. */
async function createConnection(
	{ store, services }: UnlockedVault,
	providerId: ProviderId,
	credentials: Credentials,
): Promise<ProviderConnection> {
	const api = PROVIDER_APIS[providerId];
	const baseUrl = api.baseUrl ?? parseEndpoint(credentials.address);
	if (credentials.key) return { api, baseUrl, key: credentials.key };

	const storedBaseUrl = api.baseUrl ?? (await loadProvider(store, providerId))?.endpoint;
	const key =
		storedBaseUrl === baseUrl ? await services.keychain.readProviderKey(providerId) : undefined;
	if (key || !api.baseUrl) return { api, baseUrl, key };
	throw new AppError("providerKeyMissing", `${providerId} needs a key`, { providerName: api.name });
}

/** Ollama's documentation gives its address both with and without an API path. */
function parseEndpoint(address: string): string {
	if (!/^https?:\/\//i.test(address))
		throw new AppError("providerAddressIncomplete", "address must have an HTTP(S) scheme");
	const { origin, pathname } = parseRequestUrl(address);
	return origin + pathname.replace(/(?:\/(?:api(?:\/chat|\/tags)?|v1))?\/*$/, "");
}
