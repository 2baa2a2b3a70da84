import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { addTestCleanup } from "../support/test-cleanup";

/** Starts a server that records its requests and stops after the test. */
export async function startLoopbackServer(
	writeResponse = (response): unknown => response.end("ok"),
) {
	const requests: { url?: string; headers: IncomingHttpHeaders; body: string }[] = [];
	const server = createServer(async (request, response) => {
		requests.push({ url: request.url, headers: request.headers, body: await text(request) });
		writeResponse(response);
	});
	addTestCleanup(() => server.close().closeAllConnections());
	await once(server.listen(0, "127.0.0.1"), "listening");
	const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
	return { host, url: `http://${host}`, requests };
}

export function writeServerError(response) {
	response.writeHead(500).end();
}
