import assert from "node:assert/strict";
import { once } from "node:events";
import { createReadStream } from "node:fs";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { captureLink, startLinkReview } from "@/src/actions/capture-link";
import { screenOutboundText } from "@/src/screening/screened-payload";
import { createHtmlOfSize } from "./input-files";
import { type LimitApp, loadReadySource } from "./limit-app";
import type { LimitCheck } from "./limit-check";

const LAST_PARAGRAPH = "The inquiry ended with this sentence, and the report was published.";
const SHORT_PAGE = createHtmlOfSize(2_000, LAST_PARAGRAPH);
const HTML_HEADERS = { "Content-Type": "text/html; charset=utf-8" };

export const LINK_CHECKS: LimitCheck[] = [
	{
		name: "Web page, bytes",
		sizes: { under: 10_000_000, over: 10_000_001 },
		expectedText: "10 MB",
		createInput: (byteCount) => createHtmlOfSize(byteCount, LAST_PARAGRAPH),
		runAction: (app) =>
			addServedLink(app, (_request, response) =>
				createReadStream(app.inputPath).pipe(response.writeHead(200, HTML_HEADERS)),
			),
	},
	{
		name: "Web page, redirects",
		sizes: { under: 5, over: 6 },
		expectedText: "5 times",
		runAction: (app, redirectCount) =>
			addServedLink(app, ({ url }, response) => {
				const index = Number(url?.slice(1));
				if (index < redirectCount) response.writeHead(302, { Location: `/${index + 1}` }).end();
				else response.writeHead(200, HTML_HEADERS).end(SHORT_PAGE);
			}),
	},
	{
		name: "Web page, seconds",
		sizes: { under: 29, over: 31 },
		expectedText: "30 seconds",
		runAction: (app, secondCount) =>
			addServedLink(app, (_request, response) => {
				response.writeHead(200, HTML_HEADERS).write(SHORT_PAGE);
				setTimeout(() => response.end(), secondCount * 1_000);
			}),
	},
];

/** Captures the root of a loopback server, which runs until the process ends. */
async function addServedLink(app: LimitApp, handleRequest: RequestListener): Promise<void> {
	const { vault, project } = app;
	const server = createServer(handleRequest).listen(0, "127.0.0.1");
	await once(server, "listening");
	const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
	const outbound = { projectId: project.id, text: url, isEdited: false, keptTermKeys: [] };

	const requestId = await startLinkReview(vault, {
		projectId: project.id,
		purpose: "capture",
		url,
	});
	const request = await vault.store.loadRecord("linkRequests", requestId);
	await captureLink(vault, request, await screenOutboundText(vault.store, outbound));

	const { segments } = await loadReadySource(app);
	assert(segments.at(-1)?.text.endsWith(LAST_PARAGRAPH), "the text must end with LAST_PARAGRAPH");
}
