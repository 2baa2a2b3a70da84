import "./react-native-fetch-globals";
import { createTestProject } from "../support/test-vault";
import { loadCrossings, screenText, sendPayload } from "./gateway-fixture";
import { startLoopbackServer } from "./loopback-server";

async function runRequest(writeResponse, createOptions = (_app, _server) => ({})) {
	const app = await createTestProject();
	const server = await startLoopbackServer(writeResponse);
	const payload = await screenText(app, "late delivery");
	const outcome = await sendPayload(app, payload, server.url, createOptions(app, server)).catch(
		(error) => error,
	);
	const crossings = await loadCrossings(app);
	return { server, outcome, crossings, inbound: crossings[1] };
}

test("the fetch globals have no streams, as on a phone", () => {
	expect(new Response("").body).toBeUndefined();
});

test("a chunk is delivered before the response ends", async () => {
	let endResponse: () => void;

	const { inbound } = await runRequest(
		(response) => {
			endResponse = () => response.writableEnded || response.end("second");
			response.write("first ");
		},
		() => ({ onChunk: () => endResponse() }),
	);

	expect(inbound).toMatchObject({ direction: "in", payload: "first second" });
});

test("aborting after the headers logs the partial response", async () => {
	const controller = new AbortController();

	const { inbound } = await runRequest(
		(response) => response.write("first"),
		() => ({ signal: controller.signal, onChunk: () => controller.abort() }),
	);

	expect(inbound).toMatchObject({ payload: "first", preview: "Incomplete reply: first" });
});

test("a stalled body times out", async () => {
	const { outcome } = await runRequest(
		(response) => response.write("first"),
		({ device }) => ({ onChunk: () => device.clock.advanceTime(30_000) }),
	);

	expect(outcome).toMatchObject({ code: "requestTimedOut", params: { timeoutSeconds: 30 } });
});

test("a dropped connection logs the partial response", async () => {
	let dropConnection: () => void;

	const { outcome, inbound } = await runRequest(
		(response) => {
			dropConnection = () => response.destroy();
			response.write("first");
		},
		() => ({ onChunk: () => dropConnection() }),
	);

	expect([outcome.code, inbound.payload]).toEqual(["connectionLost", "first"]);
});

test("a body is truncated at the size limit", async () => {
	const { outcome, inbound } = await runRequest((response) => response.write("x".repeat(5_000)));

	expect([outcome.code, inbound.payload]).toEqual(["responseTooLarge", "x".repeat(1_000)]);
});

test("a redirect is returned and not followed", async () => {
	const { outcome, server } = await runRequest((response) =>
		response.writeHead(307, { Location: "/elsewhere" }).end(),
	);

	expect(outcome.status).toBe(307);
	expect(server.requests).toHaveLength(1);
});

test("a binary response is logged byte for byte", async () => {
	const bytes = Buffer.from([0x25, 0xff, 0x00, 0xe9]);

	const { inbound } = await runRequest((response) => response.end(bytes));

	expect(inbound.bytesBase64).toBe(bytes.toString("base64"));
});

test("a key that the server repeats stays out of the log", async () => {
	const secret = "test-key-123";
	const headers = { Authorization: `Bearer ${secret}` };

	const { crossings, inbound } = await runRequest(
		(response) => response.writeHead(401).end(`Invalid key ${secret}`),
		(_app, { url }) => ({
			buildRequest: (body) => ({ method: "POST", url, body, headers, secret }),
		}),
	);

	expect(inbound.preview).toBe("Status 401: Invalid key [key removed]");
	expect(JSON.stringify(crossings)).not.toContain(secret);
});
