import { loadModelList, selectProviderModel } from "@/src/actions/providers";
import { createCloudProject, generateCloudText, PROVIDER_KEY } from "../ai/cloud/cloud-fixture";
import { startLlamaServer, startOllamaServer } from "./providers-servers";

const servers: Record<string, Awaited<ReturnType<typeof startLlamaServer>>> = {};

beforeAll(async () => {
	servers.llama = await startLlamaServer(["--api-key", PROVIDER_KEY]);
	servers.failingLlama = await startLlamaServer(["--seed", "1"], { emitsRawBytes: true });
	servers.ollama = await startOllamaServer();
});

afterAll(() => Promise.all(Object.values(servers).map((server) => server.stopServer())));

describe.each([
	["openai", "llama"],
	["openai", "ollama"],
	["anthropic", "llama"],
	["anthropic", "ollama"],
	["ollama", "ollama"],
] as const)("the %s client against the %s server", (providerId, serverName) => {
	test("lists the model", async () => {
		const { vault } = await createCloudProject(providerId, servers[serverName].url);

		const { modelNames } = await loadModelList(vault, providerId);

		expect(modelNames).toEqual([expect.stringMatching(/^tiny/)]);
	});

	test("streams a reply up to the token limit", async () => {
		const app = await createCloudProject(providerId, servers[serverName].url);
		const textDeltas = [];

		const reply = await generateCloudText(app, {
			onTextDelta: (textDelta) => textDeltas.push(textDelta),
		});

		expect(textDeltas.length).toBeGreaterThan(1);
		expect(reply).toEqual({ text: textDeltas.join(""), isTruncated: true });
	});

	describe("with a server of its own", () => {
		// The request that follows an aborted one can hang in Ollama.
		let server: (typeof servers)[string];
		beforeAll(async () => {
			server = await (serverName === "ollama" ? startOllamaServer() : startLlamaServer());
		});
		afterAll(() => server.stopServer());

		test("stops when aborted", async () => {
			const app = await createCloudProject(providerId, server.url);
			const controller = new AbortController();

			await expect(
				generateCloudText(app, {
					maxOutputTokenCount: 4_000,
					signal: controller.signal,
					onTextDelta: () => controller.abort(),
				}),
			).rejects.toMatchObject({ code: "aborted" });
		});
	});
});

test.each([
	["openai", "llama"],
	["anthropic", "llama"],
	["ollama", "ollama"],
])(
	"a prompt beyond the context is refused for %s, not truncated",
	async (providerId, serverName) => {
		const app = await createCloudProject(providerId, servers[serverName].url);

		await expect(generateCloudText(app, {}, "late ".repeat(4_000))).rejects.toMatchObject({
			code: "providerFailed",
			params: { status: 400, providerMessage: expect.stringContaining("context") },
		});
	},
);

test.each(["openai", "anthropic"] as const)(
	"the %s client reports a refused key",
	async (providerId) => {
		const app = await createCloudProject(providerId, servers.llama.url);
		await app.services.keychain.writeProviderKey(providerId, "mistyped-key");

		await expect(generateCloudText(app)).rejects.toMatchObject({
			code: "providerKeyRefused",
			params: { providerMessage: "Invalid API Key" },
		});
	},
);

test.each(["openai", "anthropic"])(
	"the %s client reports an error in mid-stream",
	async (providerId) => {
		const app = await createCloudProject(providerId, servers.failingLlama.url);

		await expect(generateCloudText(app)).rejects.toMatchObject({
			code: "providerStreamFailed",
			params: { providerMessage: expect.stringMatching(/\w/) },
		});
	},
);

test("the ollama client reports a model that the server lacks", async () => {
	const app = await createCloudProject("ollama", servers.ollama.url);
	const { provider } = await loadModelList(app.vault, "ollama");
	await selectProviderModel(app.vault, provider, "missing");

	await expect(generateCloudText(app)).rejects.toMatchObject({
		params: { status: 404, providerMessage: expect.stringContaining("not found") },
	});
});
