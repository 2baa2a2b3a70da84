import { SAMPLE_PROVIDER_KEY, SAMPLE_PROVIDER_URLS } from "@/dev/fakes/http-cloud-provider";
import { createSampleGguf } from "@/dev/fakes/local-model-gguf";
import { importModel, removeModel, selectModel } from "@/src/actions/local-model";
import { pairDevice, renameDevice, setModelSharing, unpairDevice } from "@/src/actions/nearby";
import { connectProvider, removeProvider, selectProviderModel } from "@/src/actions/providers";
import { updateSettings } from "@/src/actions/settings";
import { MARKER } from "../../support/marker-scan";
import { createTestVault } from "../../support/test-vault";
import {
	createScenarioDevice,
	loadNewestRecord,
	NETWORK_NODE,
	type Scenario,
	throwIfFailed,
} from "../scenario-fixture";

const PEER_NODE = { ...NETWORK_NODE, deviceName: "Desk", hostname: "192.168.1.40" };

function connectOpenAi({ vault }) {
	return connectProvider(vault, "openai", { address: "", key: SAMPLE_PROVIDER_KEY });
}

function connectOllama({ vault }, path, key) {
	return connectProvider(vault, "ollama", { address: SAMPLE_PROVIDER_URLS.ollama + path, key });
}

export async function addProvider({ vault }) {
	await connectOpenAi({ vault });
	const provider = await loadNewestRecord(vault, "providers");
	await selectProviderModel(vault, provider, MARKER);
	await updateSettings(vault, { allowCloud: true });
	return { provider };
}

async function addModel({ device, vault }) {
	device.chooseFile.mockResolvedValueOnce({ name: `${MARKER}.gguf`, bytes: createSampleGguf() });
	await importModel(vault);
	throwIfFailed(vault.localModel.importer.state.getValue());
}

async function createPeerVault() {
	return (await createTestVault({ device: createScenarioDevice({ networkNode: PEER_NODE }) }))
		.vault;
}

function startSharing({ vault }) {
	return setModelSharing(vault, true);
}

function pairVaults(clientVault, hostVault, { hostname }) {
	const code = hostVault.nearby.host.offer.openOffer();
	return pairDevice(clientVault, { address: hostname, code });
}

export async function addHost({ vault }) {
	const hostVault = await createPeerVault();
	await startSharing({ vault: hostVault });
	return { hostVault, hostId: (await pairVaults(vault, hostVault, PEER_NODE)).id };
}

export const MODEL_SCENARIOS: Scenario[] = [
	{ name: "connectProvider", runAction: connectOpenAi },
	{
		name: "connectProvider with a new key",
		prepareApp: (app) => connectOllama(app, "", SAMPLE_PROVIDER_KEY),
		runAction: (app) => connectOllama(app, "", MARKER),
	},
	{
		name: "connectProvider with a new address",
		prepareApp: (app) => connectOllama(app, "", SAMPLE_PROVIDER_KEY),
		runAction: (app) => connectOllama(app, `/${MARKER}`, MARKER),
	},
	{
		name: "connectProvider with a new address and no key",
		prepareApp: (app) => connectOllama(app, "", SAMPLE_PROVIDER_KEY),
		runAction: (app) => connectOllama(app, `/${MARKER}`, ""),
	},
	{
		name: "selectProviderModel",
		prepareApp: connectOpenAi,
		runAction: async ({ vault }) =>
			selectProviderModel(vault, await loadNewestRecord(vault, "providers"), MARKER),
	},
	{
		name: "removeProvider",
		prepareApp: addProvider,
		runAction: ({ vault, provider }) => removeProvider(vault, provider),
	},
	{ name: "importModel", runAction: addModel },
	{
		name: "selectModel",
		prepareApp: addModel,
		runAction: ({ vault }) => selectModel(vault, "system"),
	},
	{ name: "removeModel", prepareApp: addModel, runAction: ({ vault }) => removeModel(vault) },
	{ name: "setModelSharing", runAction: startSharing },
	{ name: "pairDevice on the client", runAction: addHost },
	{
		name: "pairDevice on the host",
		prepareApp: startSharing,
		runAction: async ({ vault }) => pairVaults(await createPeerVault(), vault, NETWORK_NODE),
	},
	{
		name: "renameDevice",
		prepareApp: addHost,
		runAction: ({ vault, hostId }) => renameDevice(vault, "hosts", hostId, MARKER),
	},
	{
		name: "unpairDevice",
		prepareApp: addHost,
		runAction: ({ vault, hostId }) => unpairDevice(vault, "hosts", hostId),
	},
];
