import "../../network/react-native-fetch-globals";
import { once } from "node:events";
import { PROVIDER_FORMATS } from "@/dev/fakes/cloud-provider-formats";
import { getErrorMessage } from "@/src/services/app-error";
import { PROVIDER_IDS } from "@/src/services/keychain";
import { loadCrossings } from "../../network/gateway-fixture";
import { startLoopbackServer } from "../../network/loopback-server";
import { createCloudProject, generateCloudText, PROVIDER_KEY } from "./cloud-fixture";

async function runRequest(providerId, writeResponse, createOverrides = (_app) => ({})) {
	const server = await startLoopbackServer(writeResponse);
	const app = await createCloudProject(providerId, server.url);
	const outcome = await generateCloudText(app, createOverrides(app)).catch((error) => error);
	return { app, outcome, requests: server.requests };
}

describe.each(PROVIDER_IDS)("the %s client, with React Native's fetch globals", (providerId) => {
	const { createError, encodeDelta, encodeEnd, encodeError } = PROVIDER_FORMATS[providerId];

	function createErrorWriter(status, message) {
		return (response) => response.writeHead(status).end(JSON.stringify(createError(message)));
	}

	test("delivers text before the response ends", async () => {
		let endResponse: () => void;

		const { outcome } = await runRequest(
			providerId,
			(response) => {
				endResponse = () => response.end(encodeEnd());
				response.write(encodeDelta("First."));
			},
			() => ({ onTextDelta: () => endResponse() }),
		);

		expect(outcome).toEqual({ text: "First.", isTruncated: false });
	});

	test("closes the connection when aborted", async () => {
		const controller = new AbortController();
		let closeEvent: unknown;

		const { outcome } = await runRequest(
			providerId,
			(response) => {
				closeEvent = once(response, "close");
				response.write(encodeDelta("First"));
			},
			() => ({ signal: controller.signal, onTextDelta: () => controller.abort() }),
		);

		await closeEvent;
		expect(outcome.code).toBe("aborted");
	});

	test.each([
		[1_000_000, { text: "First." }],
		[1_000_001, { code: "responseTooLarge", params: { maxMegabytes: 1 } }],
	])("ends a response of %i bytes with %j", async (byteCount, expectedOutcome) => {
		const { outcome } = await runRequest(providerId, (response) =>
			response.end((encodeDelta("First.") + encodeEnd()).padEnd(byteCount)),
		);

		expect(outcome).toMatchObject(expectedOutcome);
	});

	test("times out after 60 seconds", async () => {
		const { outcome } = await runRequest(
			providerId,
			(response) => response.write(encodeDelta("First")),
			({ device }) => ({ onTextDelta: () => device.clock.advanceTime(60_000) }),
		);

		expect(outcome).toMatchObject({ code: "requestTimedOut", params: { timeoutSeconds: 60 } });
	});

	test.each([
		["providerKeyRefused", createErrorWriter(401, "Not today")],
		["providerRateLimited", createErrorWriter(429, "Not today")],
		["providerFailed", createErrorWriter(529, "Not today")],
		[
			"providerStreamFailed",
			(response) => response.end(encodeDelta("A") + encodeError("Not today")),
		],
	])("reports %s with the provider's message", async (expectedCode, writeResponse) => {
		const { outcome } = await runRequest(providerId, writeResponse);

		expect(outcome.code).toBe(expectedCode);
		expect(getErrorMessage(outcome)).toContain("“Not today”");
	});

	test("fails a stream that ends without its terminal event", async () => {
		const { outcome } = await runRequest(providerId, (response) => response.end(encodeDelta("A")));

		expect(outcome.code).toBe("providerStreamFailed");
	});

	test("keeps an echoed key out of the error", async () => {
		const { outcome } = await runRequest(
			providerId,
			createErrorWriter(401, `Bad key ${PROVIDER_KEY}`),
		);

		expect(outcome.params.providerMessage).toBe("Bad key [key removed]");
	});

	test("keeps an echoed key out of the log", async () => {
		const { app } = await runRequest(providerId, createErrorWriter(401, `Bad key ${PROVIDER_KEY}`));

		expect(JSON.stringify(await loadCrossings(app))).not.toContain(PROVIDER_KEY);
	});
});

test.each([
	["openai", "/v1/chat/completions", { store: false, max_completion_tokens: 3_016 }],
	["anthropic", "/v1/messages", { max_tokens: 3_016 }],
	[
		"ollama",
		"/api/chat",
		{ think: false, truncate: false, shift: false, options: { num_ctx: 8_192, num_predict: 16 } },
	],
])("%s receives its documented request at %s", async (providerId, url, expectedFields) => {
	const { requests } = await runRequest(providerId, (response) => response.end());

	expect(requests).toMatchObject([
		{
			url,
			headers: { authorization: `Bearer ${PROVIDER_KEY}`, "content-type": "application/json" },
		},
	]);
	expect(JSON.parse(requests[0].body)).toEqual({
		model: "tiny",
		messages: [{ role: "user", content: "Write." }],
		stream: true,
		...expectedFields,
	});
});

describe("an error that quotes the prompt", () => {
	const body = JSON.stringify({ error: { message: "Invalid prompt: Write." } });
	const writeError = (response) => response.writeHead(400).end(body);

	test("is shown up to the quotation, and refers to Data flow", async () => {
		const { outcome } = await runRequest("openai", writeError);

		expect(getErrorMessage(outcome)).toBe(
			"OpenAI answered with an error (400). It said: “Invalid prompt: …” Its full message may quote your text, so it is only in Data flow.",
		);
	});

	test("is logged verbatim", async () => {
		const { app } = await runRequest("openai", writeError);

		expect((await loadCrossings(app)).at(-1)).toMatchObject({ direction: "in", payload: body });
	});
});

test("an error is cut before the start of a key that it quotes", async () => {
	const { outcome } = await runRequest("ollama", (response) =>
		response.writeHead(401).end(JSON.stringify({ error: `Denied: ${PROVIDER_KEY.slice(0, -3)}` })),
	);

	expect(outcome.params.providerMessage).toBe("Denied: …");
});

test("a redirect is not followed", async () => {
	const { outcome, requests } = await runRequest("ollama", (response) =>
		response.writeHead(307, { location: "/elsewhere" }).end(),
	);

	expect(outcome.code).toBe("providerRedirected");
	expect(requests).toHaveLength(1);
});

test("a proxy's error page is reported by its status alone", async () => {
	const { outcome } = await runRequest("openai", (response) =>
		response.writeHead(502).end("<html>Bad gateway</html>"),
	);

	expect(getErrorMessage(outcome)).toBe("OpenAI answered with an error (502).");
});
