import { PROVIDER_FORMATS } from "@/dev/fakes/cloud-provider-formats";
import { PROVIDER_APIS } from "@/src/ai/cloud/providers";
import { createReplyReader } from "@/src/ai/cloud/reply-reader";
import { PROVIDER_IDS } from "@/src/services/keychain";

async function readStreamBytewise(providerId, stream) {
	const request = { api: PROVIDER_APIS[providerId], key: undefined };
	const reader = createReplyReader(request, () => undefined);
	for (const byte of Buffer.from(stream)) reader.readChunk(Uint8Array.of(byte));
	return reader.getResult();
}

test.each(PROVIDER_IDS)("a %s stream can be split inside any character", async (providerId) => {
	const { encodeDelta, encodeEnd } = PROVIDER_FORMATS[providerId];

	const { text } = await readStreamBytewise(providerId, encodeDelta("café 文書 😀") + encodeEnd());

	expect(text).toBe("café 文書 😀");
});

test.each([
	["openai", "length"],
	["anthropic", "max_tokens"],
	["ollama", "length"],
])("the %s stop reason %s marks the reply as truncated", async (providerId, stopReason) => {
	const stream = PROVIDER_FORMATS[providerId].encodeEnd(stopReason);

	expect(await readStreamBytewise(providerId, stream)).toMatchObject({ isTruncated: true });
});

test.each([
	["openai", "content_filter"],
	["anthropic", "refusal"],
])("the %s stop reason %s is a refusal", async (providerId, stopReason) => {
	const stream = PROVIDER_FORMATS[providerId].encodeEnd(stopReason);

	await expect(readStreamBytewise(providerId, stream)).rejects.toMatchObject({
		code: "providerRefused",
	});
});

test.each([
	["openai", 'data: {"choices":[]}\n\n'],
	["openai", 'data: {"choices":[{"delta":{"content":null},"finish_reason":null}]}\r\n\r\n'],
	["openai", ": keep-alive\n\n"],
	["anthropic", 'event: ping\ndata: {"type":"ping"}\n\n'],
	["anthropic", 'data: {"type":"content_block_delta","delta":{"type":"thinking_delta"}}\n\n'],
	["ollama", '{"message":{"content":"","thinking":"Hmm"},"done":false}\n'],
])("the %s event %j adds no text", async (providerId, event) => {
	const { text } = await readStreamBytewise(
		providerId,
		event + PROVIDER_FORMATS[providerId].encodeEnd(),
	);

	expect(text).toBe("");
});

test("a malformed event fails the reply", async () => {
	await expect(readStreamBytewise("openai", 'data: {"choices":[{\n\n')).rejects.toMatchObject({
		code: "providerResponseInvalid",
	});
});

test("a partly hidden key is removed from the provider's message", async () => {
	const stream = PROVIDER_FORMATS.openai.encodeError("Incorrect key: sk-proj-ab*****wxyz.");

	await expect(readStreamBytewise("openai", stream)).rejects.toMatchObject({
		params: { providerMessage: "Incorrect key: [key removed]." },
	});
});
