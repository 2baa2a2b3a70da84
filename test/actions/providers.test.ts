import { v4 as createId } from "uuid";
import { SAMPLE_PROVIDER_KEY, SAMPLE_PROVIDER_URLS } from "@/dev/fakes/http-cloud-provider";
import {
	connectProvider,
	credentialsSchema,
	loadModelList,
	removeProvider,
	selectProviderModel,
} from "@/src/actions/providers";
import { loadProvider } from "@/src/ai/cloud/providers";
import type { HttpTransport } from "@/src/services/http";
import { PROVIDER_IDS, PROVIDER_KEY_NAMES } from "@/src/services/keychain";
import { getStoredKeyName } from "@/src/stores/schemas/provider";
import { getSettings } from "@/src/stores/settings";
import { parseRecord, ROOT_ID } from "@/src/stores/tables";
import { startLoopbackServer } from "../network/loopback-server";
import { crashAtEachWrite } from "../support/crash-simulation";
import { createTestDevice, createTestServices } from "../support/test-device";
import { createTestVault, restartAndUnlock } from "../support/test-vault";

const CREDENTIALS = { address: SAMPLE_PROVIDER_URLS.ollama, key: SAMPLE_PROVIDER_KEY };
const NEW_CREDENTIALS = { address: `${CREDENTIALS.address}/new`, key: "another-key" };

async function addProvider(vault, providerId) {
	await connectProvider(vault, providerId, CREDENTIALS);
	const provider = await loadProvider(vault.store, providerId);
	await selectProviderModel(vault, provider, "sample-small");
	return provider;
}

/** Returns the address and key of the next request to Ollama. */
async function captureSentCredentials({ services, vault }) {
	const transport = jest.spyOn(services, "httpTransport");
	await loadModelList(vault, "ollama");
	const [url, { headers }] = transport.mock.lastCall as Parameters<HttpTransport>;
	return {
		address: url.replace("/api/tags", ""),
		key: new Headers(headers).get("Authorization")?.replace("Bearer ", ""),
	};
}

async function readProviderKeys({ services: { keychain } }) {
	return (await Promise.all(PROVIDER_KEY_NAMES.map(keychain.readProviderKey))).filter(Boolean);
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

test("a crash during a change of address leaves the old or the new address with its own key", async () => {
	const { device, vault } = await createTestVault();
	await addProvider(vault, "ollama");

	const disks = await crashAtEachWrite(device.disk, () =>
		connectProvider(vault, "ollama", NEW_CREDENTIALS),
	);

	for (const disk of disks) {
		const app = await restartAndUnlock({ ...device, disk });
		expect([CREDENTIALS, NEW_CREDENTIALS]).toContainEqual(await captureSentCredentials(app));
	}
});

describe("a change of address whose commit fails", () => {
	async function failAddressChange() {
		const app = await createTestVault();
		await addProvider(app.vault, "ollama");
		jest.spyOn(app.vault.store, "commitChanges").mockRejectedValueOnce(new Error("I/O error"));
		await expect(connectProvider(app.vault, "ollama", NEW_CREDENTIALS)).rejects.toThrow();
		return app;
	}

	test("leaves the old address and key in use", async () => {
		expect(await captureSentCredentials(await failAddressChange())).toEqual(CREDENTIALS);
	});

	test("deletes the new key", async () => {
		expect(await readProviderKeys(await failAddressChange())).toEqual([CREDENTIALS.key]);
	});
});

test("a change of address deletes the old key", async () => {
	const app = await createTestVault();
	await addProvider(app.vault, "ollama");

	await connectProvider(app.vault, "ollama", NEW_CREDENTIALS);

	expect(await readProviderKeys(app)).toEqual([NEW_CREDENTIALS.key]);
});

test("a change of address succeeds if the old key cannot be deleted", async () => {
	const app = await createTestVault();
	await addProvider(app.vault, "ollama");
	jest.spyOn(app.services.keychain, "deleteProviderKey").mockRejectedValue(new Error("I/O error"));

	await connectProvider(app.vault, "ollama", NEW_CREDENTIALS);

	expect(await captureSentCredentials(app)).toEqual(NEW_CREDENTIALS);
});

test("concurrent connections store one provider", async () => {
	const { vault } = await createTestVault();

	await Promise.all([
		connectProvider(vault, "ollama", CREDENTIALS),
		connectProvider(vault, "ollama", NEW_CREDENTIALS),
	]);

	expect(await vault.store.listRecordIds("providers", ROOT_ID)).toHaveLength(1);
});

test("a stored connection can be tested on a full disk", async () => {
	const { device, vault } = await createTestVault();
	await addProvider(vault, "openai");
	device.conditions.setActive("diskFull", true);

	await expect(connectProvider(vault, "openai", { address: "", key: "" })).resolves.toBe(
		SAMPLE_PROVIDER_URLS.openai,
	);
});

test("a record without keySlot refers to the keychain item named after its provider", () => {
	const record = {
		id: createId(),
		provider: "openai",
		endpoint: null,
		hasKey: true,
		modelName: null,
	};

	expect(getStoredKeyName(parseRecord("providers", record))).toBe("openai");
});

test.each(["/", "/v1", "/api/", "/api/chat", "/api/generate", "/v1/chat/completions"])(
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
