import { parseRequestUrl } from "@/src/network/address-policy";
import { AppError } from "@/src/services/app-error";
import type { ProviderId, ProviderKeyName } from "@/src/services/keychain";
import type { RecordStore } from "@/src/stores/record-store";
import { getStoredKeyName, type Provider } from "@/src/stores/schemas/provider";
import { ROOT_ID } from "@/src/stores/tables";
import { ANTHROPIC_API } from "./anthropic-api";
import { OLLAMA_API } from "./ollama-api";
import { OPENAI_API } from "./openai-api";
import type { ProviderApi } from "./provider-api";

export const PROVIDER_APIS: Record<ProviderId, ProviderApi> = {
	openai: OPENAI_API,
	anthropic: ANTHROPIC_API,
	ollama: OLLAMA_API,
};

/** A provider that is connected and has a model. */
export interface CloudModel {
	readonly api: ProviderApi;
	readonly baseUrl: string;
	readonly keyName: ProviderKeyName | undefined;
	readonly modelName: string;
	/** The host of `baseUrl`. */
	readonly destination: string;
	/** For example "Ollama · llama3". */
	readonly displayName: string;
}

export async function loadProvider(
	store: RecordStore,
	providerId: ProviderId,
): Promise<Provider | undefined> {
	const { records } = await store.loadRecords("providers", ROOT_ID);
	return records.find(({ provider }) => provider === providerId);
}

/** Returns `undefined` unless the provider is connected and has a model. */
export async function findCloudModel(
	store: RecordStore,
	providerId: ProviderId,
): Promise<CloudModel | undefined> {
	const api = PROVIDER_APIS[providerId];
	const provider = await loadProvider(store, providerId);
	const baseUrl = api.baseUrl ?? provider?.endpoint;
	if (!baseUrl || !provider?.modelName) return undefined;
	return {
		api,
		baseUrl,
		keyName: getStoredKeyName(provider),
		modelName: provider.modelName,
		destination: parseRequestUrl(baseUrl).host,
		displayName: `${api.name} · ${provider.modelName}`,
	};
}

/** Rejects with `noPermittedModel` where `findCloudModel` finds none. */
export async function loadCloudModel(
	store: RecordStore,
	providerId: ProviderId,
): Promise<CloudModel> {
	const model = await findCloudModel(store, providerId);
	if (!model) throw new AppError("noPermittedModel", `provider ${providerId} is not configured`);
	return model;
}
