import { Mutex } from "async-mutex";
import { v4 as createId } from "uuid";
import { z } from "zod";
import type { ProviderConnection } from "@/src/ai/cloud/provider-api";
import { requestModelNames } from "@/src/ai/cloud/provider-client";
import { loadProvider, PROVIDER_APIS } from "@/src/ai/cloud/providers";
import { parseRequestUrl } from "@/src/network/address-policy";
import { AppError } from "@/src/services/app-error";
import {
	getProviderKeyName,
	KEY_SLOTS,
	type Keychain,
	type ProviderId,
	type ProviderKeyName,
} from "@/src/services/keychain";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { deleteRecord, insertRecord, updateRecord } from "@/src/stores/changes";
import { getStoredKeyName, type Provider } from "@/src/stores/schemas/provider";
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

/** Ollama's documentation gives its address both with and without an API path. */
const API_PATH_PATTERN =
	/(?:\/api(?:\/chat|\/generate|\/tags)?|\/v1(?:\/chat\/completions|\/models)?)?\/*$/;

/** Concurrent changes would write to the same free key slot. */
const keychainMutex = new Mutex();

/** Tests the connection, and stores `credentials` only if it works. Returns the address in use. */
export async function connectProvider(
	vault: UnlockedVault,
	providerId: ProviderId,
	credentials: Credentials,
): Promise<string> {
	const connection = await createConnection(vault, providerId, credentials);
	await requestModelNames(vault, connection);
	await keychainMutex.runExclusive(() => storeConnection(vault, providerId, connection));
	return connection.baseUrl;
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

/** Deletes the provider's key and configuration. It selects no other provider. */
export function removeProvider(
	{ store, services }: UnlockedVault,
	{ id, provider }: Provider,
): Promise<void> {
	return keychainMutex.runExclusive(async () => {
		const isInUse = getSettings(store).cloudProviderId === provider;
		await store.commitChanges([
			deleteRecord(id),
			...(isInUse ? [createSettingsChange(store, { cloudProviderId: null })] : []),
		]);
		for (const keySlot of KEY_SLOTS)
			await deleteUnusedKey(services.keychain, getProviderKeyName(provider, keySlot));
	});
}

/** Writes the key to the free slot, so that one commit changes the address and the key together. */
async function storeConnection(
	{ store, services: { keychain } }: UnlockedVault,
	providerId: ProviderId,
	{ api, baseUrl, key }: ProviderConnection,
): Promise<void> {
	const provider = await loadProvider(store, providerId);
	const endpoint = api.baseUrl ? null : baseUrl;
	if (provider?.endpoint === endpoint && (await readStoredKey(keychain, provider)) === key) return;

	const keySlot = provider?.keySlot === "primary" ? "secondary" : "primary";
	const keyName = getProviderKeyName(providerId, keySlot);
	const fields = { endpoint, hasKey: key !== undefined, keySlot } as const;
	const change = provider
		? updateRecord("providers", provider.id, fields)
		: insertRecord("providers", {
				...fields,
				id: createId(),
				provider: providerId,
				modelName: null,
			});

	if (key) await keychain.writeProviderKey(keyName, key);
	try {
		await store.commitChanges([change]);
	} catch (error) {
		await deleteUnusedKey(keychain, keyName);
		throw error;
	}
	if (provider) await deleteUnusedKey(keychain, getProviderKeyName(providerId, provider.keySlot));
}

async function readStoredKey(
	keychain: Keychain,
	provider: Provider | undefined,
): Promise<string | undefined> {
	const keyName = getStoredKeyName(provider);
	return keyName && keychain.readProviderKey(keyName);
}

/** It never rejects: the next unlock deletes an item that no record refers to. */
function deleteUnusedKey(keychain: Keychain, keyName: ProviderKeyName): Promise<void> {
	return keychain.deleteProviderKey(keyName).catch(() => undefined);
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

	const provider = await loadProvider(store, providerId);
	const isStoredAddress = (api.baseUrl ?? provider?.endpoint) === baseUrl;
	const key = isStoredAddress ? await readStoredKey(services.keychain, provider) : undefined;
	if (key || !api.baseUrl) return { api, baseUrl, key };
	throw new AppError("providerKeyMissing", `${providerId} needs a key`, { providerName: api.name });
}

function parseEndpoint(address: string): string {
	if (!/^https?:\/\//i.test(address))
		throw new AppError("providerAddressIncomplete", "address must have an HTTP(S) scheme");
	const { origin, pathname } = parseRequestUrl(address);
	return origin + pathname.replace(API_PATH_PATTERN, "");
}
