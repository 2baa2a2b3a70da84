import { SAMPLE_PROVIDER_KEY, SAMPLE_PROVIDER_URLS } from "@/dev/fakes/http-cloud-provider";
import {
	connectProvider,
	credentialsSchema,
	loadModelList,
	removeProvider,
	selectProviderModel,
} from "@/src/actions/providers";
import { loadProvider } from "@/src/ai/cloud/providers";
import { PROVIDER_IDS } from "@/src/services/keychain";
import { getSettings } from "@/src/stores/settings";
import { startLoopbackServer } from "../network/loopback-server";
import { crashAtEachWrite } from "../support/crash-simulation";
import { createTestDevice, createTestServices } from "../support/test-device";
import { createTestVault, restartAndUnlock } from "../support/test-vault";

const CREDENTIALS = { address: SAMPLE_PROVIDER_URLS.ollama, key: SAMPLE_PROVIDER_KEY };

async function addProvider(vault, providerId) {
	await connectProvider(vault, providerId, CREDENTIALS);
	const provider = await loadProvider(vault.store, providerId);
	await selectProviderModel(vault, provider, "sample-small");
	return provider;
}

test("a new vault prefers the device and does not allow the cloud", async () => {
	const { vault } = await createTestVault();

	expect(getSettings(vault.store)).toMatchObject({ preferOnDevice: true, allowCloud: false });
});

test.each(PROVIDER_IDS)("%s lists its own models", async (providerId) => {
	const { vault } = await createTestVault();
	await addProvider(vault, providerId);

	expect((await loadModelList(vault, providerId)).modelNames).toContain("sample-large");
});

test("a key is stored in the keychain and not in the record", async () => {
	const { vault, services } = await createTestVault();

	const provider = await addProvider(vault, "openai");

	expect(await services.keychain.readProviderKey("openai")).toBe(SAMPLE_PROVIDER_KEY);
	expect(JSON.stringify(provider)).not.toContain(SAMPLE_PROVIDER_KEY);
});

test("a refused key does not replace the stored one", async () => {
	const { vault, services } = await createTestVault();
	await addProvider(vault, "openai");

	await expect(
		connectProvider(vault, "openai", { address: "", key: "mistyped-key" }),
	).rejects.toMatchObject({ code: "providerKeyRefused" });

	expect(await services.keychain.readProviderKey("openai")).toBe(SAMPLE_PROVIDER_KEY);
});

test("a stored key is not sent to a new address", async () => {
	const { vault } = await createTestVault();
	await addProvider(vault, "ollama");
	const server = await startLoopbackServer((response) => response.end('{"models":[]}'));

	await connectProvider(vault, "ollama", { address: server.url, key: "" });
	await loadModelList(vault, "ollama");

	expect(server.requests.map(({ headers }) => headers.authorization)).toEqual([
		undefined,
		undefined,
	]);
});

test("no crash during a change of address pairs a key with the other address", async () => {
	const { device, vault } = await createTestVault();
	const newCredentials = { address: `${CREDENTIALS.address}/new`, key: "another-key" };
	await addProvider(vault, "ollama");

	const disks = await crashAtEachWrite(device.disk, () =>
		connectProvider(vault, "ollama", newCredentials),
	);

	for (const disk of disks) {
		const app = await restartAndUnlock({ ...device, disk });
		const { endpoint } = await loadProvider(app.vault.store, "ollama");
		const { key } = endpoint === CREDENTIALS.address ? CREDENTIALS : newCredentials;
		expect([key, undefined]).toContain(await app.services.keychain.readProviderKey("ollama"));
	}
});

test.each(["/", "/v1", "/api/", "/api/chat"])(
	"the suffix %j is dropped from Ollama's address",
	async (suffix) => {
		const { vault } = await createTestVault();

		await connectProvider(vault, "ollama", { address: CREDENTIALS.address + suffix, key: "" });

		expect((await loadProvider(vault.store, "ollama")).endpoint).toBe(CREDENTIALS.address);
	},
);

test.each([
	["", "providerAddressIncomplete"],
	["ollama.example.org:11434", "providerAddressIncomplete"],
	["http://ollama.example.org", "cleartextForbidden"],
])("the address %j is refused with %s", async (address, code) => {
	const { vault } = await createTestVault();

	await expect(connectProvider(vault, "ollama", { address, key: "" })).rejects.toMatchObject({
		code,
	});
});

test.each(["short", "two words in a key", "sk-abcdef…wxyz"])("the key %j is invalid", (key) => {
	expect(credentialsSchema.safeParse({ address: "", key }).success).toBe(false);
});

test("adding a second provider leaves the first in use", async () => {
	const { vault } = await createTestVault();
	await addProvider(vault, "openai");

	await addProvider(vault, "anthropic");

	expect(getSettings(vault.store).cloudProviderId).toBe("openai");
});

test("removing the provider in use selects no other", async () => {
	const { vault } = await createTestVault();
	const provider = await addProvider(vault, "openai");
	await addProvider(vault, "anthropic");

	await removeProvider(vault, provider);

	expect(getSettings(vault.store).cloudProviderId).toBeNull();
});

test.each([
	["removing the provider", ({ vault }, provider) => removeProvider(vault, provider)],
	["erasing the vault", ({ session }) => session.eraseVault()],
])("%s deletes the key", async (_description, deleteKey) => {
	const app = await createTestVault();

	await deleteKey(app, await addProvider(app.vault, "openai"));

	expect(await app.services.keychain.readProviderKey("openai")).toBeUndefined();
});

test("creating a vault deletes a key that an earlier installation left", async () => {
	const device = createTestDevice();
	await createTestServices(device).keychain.writeProviderKey("anthropic", SAMPLE_PROVIDER_KEY);

	const { services } = await createTestVault({ device });

	expect(await services.keychain.readProviderKey("anthropic")).toBeUndefined();
});
