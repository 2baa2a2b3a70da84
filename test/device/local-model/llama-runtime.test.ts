import { Directory } from "expo-file-system";
import { createLlamaRuntime } from "@/src/device/local-model/llama-runtime";
import { createRequest } from "../../ai/local/test-request";

// The library's mock fakes only the JSI bindings, and exports the real JavaScript.
jest.mock("llama.rn", () => require("llama.rn/jest/mock"));

const bindings = {
	llamaClearCache: jest.fn(),
	llamaCompletion: jest.fn(),
	llamaGetFormattedChat: jest.fn(async () => ({ prompt: "templated prompt" })),
	llamaInitContext: jest.fn(async () => ({
		model: { metadata: {}, chatTemplates: { jinja: { default: true } } },
	})),
	llamaReleaseContext: jest.fn(),
	// The real binding is synchronous, although its type is a promise.
	llamaStopCompletion: jest.fn(),
	llamaTokenize: jest.fn(async () => ({ tokens: [11, 12, 13] })),
};

beforeAll(async () => {
	await require("react-native").NativeModules.RNLlama.install();
	Object.assign(globalThis, bindings);
});

function loadModel() {
	return createLlamaRuntime(new Directory("file:///App%20Data/models")).loadModel("1.gguf", 4_096);
}

async function generateText(completion, request = createRequest()) {
	bindings.llamaCompletion.mockImplementationOnce(async (_id, _params, onToken) =>
		completion(onToken),
	);
	return (await loadModel()).generateText(request);
}

test.each([
	["from a decoded path", { model: "/App Data/models/1.gguf" }],
	["with the requested context size", { n_ctx: 4_096 }],
	["with context shifting off", { ctx_shift: false }],
])("a model is loaded %s", async (_description, expectedParams) => {
	await loadModel();

	expect(bindings.llamaInitContext.mock.lastCall[1]).toMatchObject(expectedParams);
});

test("the model's own template is applied with thinking off", async () => {
	await generateText(
		() => ({ stopped_eos: true }),
		createRequest({ systemPrompt: "S", userPrompt: "U" }),
	);

	expect(bindings.llamaGetFormattedChat).toHaveBeenCalledWith(
		expect.any(Number),
		'[{"role":"system","content":"S"},{"role":"user","content":"U"}]',
		undefined,
		expect.objectContaining({ jinja: true, enable_thinking: false }),
	);
});

function completeWithReasoning(onToken) {
	onToken({ token: "<think>Hm</think>", reasoning_content: "Hm" });
	onToken({ token: "Held", content: "Held" });
	return { text: "<think>Hm</think>Held.", content: "Held.", stopped_eos: true };
}

test("reasoning is omitted from the reply", async () => {
	expect((await generateText(completeWithReasoning)).text).toBe("Held.");
});

test("reasoning is reported as empty deltas", async () => {
	const request = createRequest();

	await generateText(completeWithReasoning, request);

	expect(request.onTextDelta.mock.calls.flat()).toEqual(["", "Held", "."]);
});

test("the streamed text is kept when the result has no content", async () => {
	const { text } = await generateText((onToken) => {
		onToken({ token: "Held", content: "Held" });
		return { stopped_limit: true };
	});

	expect(text).toBe("Held");
});

test.each([
	["stopped_eos", false],
	["stopped_word", false],
	["stopped_limit", true],
	["context_full", true],
])("%s gives isTruncated = %s", async (flagName, isTruncated) => {
	const result = await generateText(() => ({ content: "Held", [flagName]: true }));

	expect(result).toEqual({ text: "Held", isTruncated });
});

test.each([
	[{}, "modelFailed"],
	[{ interrupted: true }, "modelUnavailable"],
	[{ truncated: true, stopped_eos: true }, "modelContextFull"],
])("a result with flags %j rejects with %s", async (flags, code) => {
	await expect(generateText(() => ({ content: "Held", ...flags }))).rejects.toMatchObject({ code });
});

test.each([
	["Context is full", "modelContextFull"],
	["Failed to parse input: Harlow Mills", "modelFailed"],
])("the native error %j becomes %s without its text", async (nativeMessage, code) => {
	const reply = generateText(() => Promise.reject(new Error(nativeMessage)));

	await expect(reply).rejects.toEqual(
		expect.objectContaining({ code, message: "completion failed", params: {} }),
	);
});

test("an abort stops the completion", async () => {
	const controller = new AbortController();

	const reply = generateText(
		() => {
			controller.abort();
			return { interrupted: true };
		},
		createRequest({ signal: controller.signal }),
	);

	await expect(reply).rejects.toMatchObject({ code: "aborted" });
	expect(bindings.llamaStopCompletion).toHaveBeenCalledTimes(1);
});

test("an abort during templating is repeated at the first token", async () => {
	const controller = new AbortController();
	bindings.llamaGetFormattedChat.mockImplementationOnce(async () => {
		controller.abort();
		return { prompt: "templated prompt" };
	});

	const reply = generateText(
		(onToken) => onToken({ content: "Held" }),
		createRequest({ signal: controller.signal }),
	);

	await expect(reply).rejects.toMatchObject({ code: "aborted" });
	expect(bindings.llamaStopCompletion).toHaveBeenCalledTimes(2);
});

test("a failed load rejects with modelLoadFailed", async () => {
	bindings.llamaInitContext.mockRejectedValueOnce(new Error("Failed to load model"));

	await expect(loadModel()).rejects.toMatchObject({ code: "modelLoadFailed" });
});

test("tokens are counted by the model's tokenizer", async () => {
	expect(await (await loadModel()).countTokens("The court held")).toBe(3);
});

test("clearing the cache erases its data as well as its metadata", async () => {
	await (await loadModel()).clearCache();

	expect(bindings.llamaClearCache).toHaveBeenCalledWith(expect.any(Number), true);
});

test("releasing the model frees its native context", async () => {
	await (await loadModel()).release();

	expect(bindings.llamaReleaseContext).toHaveBeenCalledTimes(1);
});
