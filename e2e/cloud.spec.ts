import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { PROVIDER_FORMATS } from "@/dev/fakes/cloud-provider-formats";
import { openDataFlow, setUpProvider, startAiAction } from "./support/ai";
import {
	getButton,
	getEditor,
	getField,
	openProject,
	openSampleVault,
	toggleCondition,
} from "./support/app";
import { expect, test } from "./support/test";

const { createModelList, encodeDelta, encodeEnd } = PROVIDER_FORMATS.ollama;

/** The prompts and response bodies, in order. */
const payloads: string[] = [];

const server = createServer(async (request, response) => {
	response.writeHead(200, {
		"Access-Control-Allow-Origin": "*",
		"Access-Control-Allow-Headers": "*",
	});
	if (request.method !== "POST") return response.end(JSON.stringify(createModelList(["tiny"])));
	const prompt = JSON.parse(await text(request)).messages[0].content;
	const textDeltas = ["[Con", "tact 1] kept", ` ${payloads.length / 2 + 1} copies.`];
	const body = textDeltas.map(encodeDelta).join("") + encodeEnd();
	payloads.push(prompt, body);
	response.end(body);
});

test.beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
test.afterAll(() => server.close().closeAllConnections());

test("a cloud run sends no protected name, restores it and logs eight Crossings", async ({
	page,
}) => {
	const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
	await openSampleVault(page);
	await toggleCondition(page, "No model");
	await setUpProvider(page, "Ollama", { "Server address": `http://${host}` });
	await openProject(page, "Harbour contracts");
	await getEditor(page).fill("Imogen Thackeray obviously saw the minutes.");
	await startAiAction(page, "Pressure-test");
	const reviewedText = await getField(page, "Words to send").inputValue();

	await getButton(page, "Send").click();
	await getButton(page, "Adopt").click();

	await expect(getEditor(page)).toContainText("Imogen Thackeray kept 4 copies.");
	expect(reviewedText).toContain("[Contact 1] obviously saw the minutes.");
	expect(payloads.filter((payload) => payload.startsWith(reviewedText))).toHaveLength(4);
	expect(payloads.join()).not.toMatch(/Imogen|Thackeray/);

	await openDataFlow(page);
	const cards = page.getByRole("button", { name: host });
	await expect(cards).toHaveCount(8);
	for (const [index, payload] of [...payloads].reverse().entries()) {
		await cards.nth(index).click();
		await expect(page.getByText(payload, { exact: true }).filter({ visible: true })).toBeVisible();
		await getButton(page, "Back").click();
	}
});
