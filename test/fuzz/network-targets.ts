import { ManualClock } from "@/dev/fakes/manual-clock";
import { ANTHROPIC_API } from "@/src/ai/cloud/anthropic-api";
import { OLLAMA_API } from "@/src/ai/cloud/ollama-api";
import { OPENAI_API } from "@/src/ai/cloud/openai-api";
import { createReplyReader } from "@/src/ai/cloud/reply-reader";
import { loadCipherSuite } from "@/src/nearby/cipher-suite";
import { Connection } from "@/src/nearby/connection";
import { receiveClientHello } from "@/src/nearby/handshake";
import { replyEventSchema, requestSchema } from "@/src/nearby/messages";
import { SecureChannel } from "@/src/nearby/secure-channel";

function createStreamTarget(api, events) {
	const formatEvent = (event) => (api.streamFormat === "sse" ? `data: ${event}\n\n` : `${event}\n`);
	return {
		validInput: events.map(formatEvent).join(""),
		parseInput(bytes) {
			const reader = createReplyReader({ api, key: "sk-test", prompt: "Write." }, () => undefined);
			const splitOffset = Math.floor(bytes.length / 2);
			reader.readChunk(bytes.subarray(0, splitOffset));
			reader.readChunk(bytes.subarray(splitOffset));
			return reader.getResult();
		},
	};
}

function createConnection(receivedFrame) {
	return new Connection({ receiveMessage: async () => receivedFrame }, new ManualClock(0));
}

function createNearbyHelloTarget() {
	const keyFields = { publicKey: "a".repeat(64), keyTag: "b".repeat(64) };
	return {
		validInput: JSON.stringify({ version: 1, purpose: "session", ...keyFields }),
		parseInput: (bytes) => receiveClientHello(createConnection(bytes)),
	};
}

async function createNearbyFrameTarget(schema, message) {
	const suite = loadCipherSuite();
	const keyPair = await suite.GenerateKeyPair();
	const { ctx: sender, encapsulatedSecret } = await suite.SetupSender(keyPair.publicKey);
	const recipient = await suite.SetupRecipient(keyPair, encapsulatedSecret);
	return {
		validInput: JSON.stringify(message),
		async parseInput(bytes) {
			const connection = createConnection(await sender.Seal(new Uint8Array(bytes)));
			return new SecureChannel(connection, sender, recipient).receiveMessage(schema, 1_000);
		},
	};
}

export const NETWORK_TARGETS = {
	"nearby hello": createNearbyHelloTarget,
	"nearby request": () =>
		createNearbyFrameTarget(requestSchema, {
			type: "generate",
			prompt: "Café",
			maxOutputTokenCount: 16,
		}),
	"nearby reply": () =>
		createNearbyFrameTarget(replyEventSchema, { type: "done", text: "Café", isTruncated: false }),
	"OpenAI stream": () =>
		createStreamTarget(OPENAI_API, [
			'{"choices":[{"delta":{"content":"Café"},"finish_reason":null}]}',
			"[DONE]",
		]),
	"Anthropic stream": () =>
		createStreamTarget(ANTHROPIC_API, [
			'{"type":"content_block_delta","delta":{"type":"text_delta","text":"Café"}}',
			'{"type":"message_stop"}',
		]),
	"Ollama stream": () =>
		createStreamTarget(OLLAMA_API, [
			'{"message":{"content":"Café"},"done":false}',
			'{"done":true}',
		]),
};
