import assert from "node:assert/strict";
import { PROVIDER_FORMATS } from "@/dev/fakes/cloud-provider-formats";
import { SAMPLE_PROVIDER_KEY } from "@/dev/fakes/http-cloud-provider";
import { createMemoryServices } from "@/dev/fakes/memory-services";
import { startBranch } from "@/src/actions/branches";
import { loadPromptForReview } from "@/src/actions/branches-prompt";
import { sendBranch } from "@/src/actions/branches-remote";
import { pairDevice } from "@/src/actions/nearby";
import { connectProvider, loadModelList, selectProviderModel } from "@/src/actions/providers";
import { updateSettings } from "@/src/actions/settings";
import { createNearby } from "@/src/nearby/nearby";
import type { RouteKind } from "@/src/services/model-route";
import { encodeUtf8 } from "@/src/services/text-encoding";
import { STAGES } from "@/src/stores/schemas/branch";
import { throwFailure } from "../throw-failure";
import { generateText } from "./input-files";
import type { LimitApp } from "./limit-app";
import type { LimitCheck } from "./limit-check";

const HOSTNAME = "192.168.1.40";
const LAST_SENTENCE = " The reply ends here.";

export const REPLY_CHECKS: LimitCheck[] = [
	{
		name: "Cloud reply, bytes",
		sizes: { under: 1_000_000, over: 1_000_001 },
		expectedText: "1 MB",
		runAction: runCloudBranch,
	},
	{
		// A frame also holds JSON syntax, padding and an authentication tag.
		name: "Nearby reply, bytes of text",
		sizes: { under: 999_800, over: 1_000_000 },
		expectedText: "1 MB",
		runAction: runNearbyBranch,
	},
];

/** Returns the deltas of a text of `length` characters that ends with `LAST_SENTENCE`. */
function createDeltas(length: number): string[] {
	return [...(generateText(length - LAST_SENTENCE.length).match(/.{1,200}/g) ?? []), LAST_SENTENCE];
}

/** Returns a function that gives each stage's size in turn: small, and then `finalSize`. */
function createStageSizeGetter(finalSize: number): () => number {
	let stageCount = 0;
	return () => (++stageCount < STAGES.length ? 2_000 : finalSize);
}

/** Pads the stream to exactly `byteCount` bytes with blank lines, which carry no event. */
function createStreamResponse(byteCount: number): Response {
	const { encodeDelta, encodeEnd } = PROVIDER_FORMATS.openai;
	const events = [...createDeltas(Math.floor(byteCount * 0.7)).map(encodeDelta), encodeEnd()];
	events.unshift("\n".repeat(byteCount - events.join("").length));
	return new Response(
		new ReadableStream({
			start(controller) {
				for (const event of events) controller.enqueue(encodeUtf8(event));
				controller.close();
			},
		}),
	);
}

async function runCloudBranch(app: LimitApp, byteCount: number): Promise<void> {
	const { vault } = app;
	await updateSettings(vault, { allowCloud: true });
	await connectProvider(vault, "openai", { address: "", key: SAMPLE_PROVIDER_KEY });
	await selectProviderModel(vault, (await loadModelList(vault, "openai")).provider, "sample-large");
	const getNextSize = createStageSizeGetter(byteCount);
	Object.assign(vault.services, { httpTransport: async () => createStreamResponse(getNextSize()) });
	await runRemoteBranch(app, "cloud");
}

async function runNearbyBranch(app: LimitApp, textLength: number): Promise<void> {
	const networkNode = { ...app.networkNode, hostname: HOSTNAME };
	const getNextSize = createStageSizeGetter(textLength);
	const { clock, cryptography } = app.vault.services;
	const hostServices = createMemoryServices({ clock, cryptography, networkNode });
	const { host } = createNearby(hostServices, {
		loadInfo: async () => ({ name: "Model", contextTokenCount: 8_192, capabilityScore: 90 }),
		async generateText(_runId, { onTextDelta }) {
			const deltas = createDeltas(getNextSize());
			for (const delta of deltas) onTextDelta(delta);
			return { text: deltas.join(""), isTruncated: false };
		},
		clearCache: async () => undefined,
	});
	await host.setSharing(true);
	await pairDevice(app.vault, { address: HOSTNAME, code: host.offer.openOffer() });
	await runRemoteBranch(app, "nearby");
}

async function runRemoteBranch({ vault, project }: LimitApp, modelRoute: RouteKind): Promise<void> {
	const { documents, jobs, store } = vault;
	const controller = await documents.openDocument(project.lastEditedDocumentId);
	const id = await startBranch(vault, controller, {
		action: "continue",
		prompt: "Begin.",
		modelRoute,
	});
	const prompt = await loadPromptForReview(vault, await store.loadRecord("branches", id));

	await sendBranch(vault, id, prompt);
	await jobs.waitUntilIdle();

	const { error } = await store.loadRecord("branches", id);
	if (error) throwFailure(error);
	const { final } = await store.loadContent("branches", id);
	assert(final.endsWith(LAST_SENTENCE), "the final text must end with LAST_SENTENCE");
}
