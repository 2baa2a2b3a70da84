import { v4 as createId } from "uuid";
import { PROVIDER_FORMATS } from "@/dev/fakes/cloud-provider-formats";
import { loadPromptForReview } from "@/src/actions/branches-prompt";
import { sendBranch } from "@/src/actions/branches-remote";
import { updateSettings } from "@/src/actions/settings";
import { PROVIDER_APIS } from "@/src/ai/cloud/providers";
import { createRemotePrompt } from "@/src/ai/remote/remote-prompt";
import { createRemoteRoute } from "@/src/ai/remote/remote-route";
import { selectRemoteTarget } from "@/src/ai/routing";
import { insertRecord } from "@/src/stores/changes";
import { addProtectedEntity } from "../../network/gateway-fixture";
import { startLoopbackServer } from "../../network/loopback-server";
import { loadBranch, PASSAGE, startTestBranch } from "../../support/test-branch";
import { createTestProject } from "../../support/test-vault";

export const PROVIDER_KEY = "test-key-0123456789";
export const MASKED_REPLIES = [
	"Test what [Party 1] did.",
	"[Party 1] never waived it.",
	"Say when [Party 1] objected.",
	"[Party 1] objected at once.",
];

/** Creates a project whose provider is served from the loopback address `serverUrl`. */
export async function createCloudProject(providerId, serverUrl, projectOptions = {}) {
	const app = await createTestProject({ text: PASSAGE, ...projectOptions });
	const { vault, services } = app;
	const { baseUrl } = PROVIDER_APIS[providerId];
	const transport = jest
		.spyOn(services, "httpTransport")
		.mockImplementation((url, init) =>
			fetch(serverUrl + url.slice(new URL(url).origin.length), init),
		);
	await services.keychain.writeProviderKey(providerId, PROVIDER_KEY);
	await vault.store.commitChanges([
		insertRecord("providers", {
			id: createId(),
			provider: providerId,
			endpoint: baseUrl ? null : serverUrl,
			hasKey: true,
			keySlot: "primary",
			modelName: "tiny",
		}),
	]);
	await updateSettings(vault, { allowCloud: true, cloudProviderId: providerId });
	await addProtectedEntity(app, "Harlow Mills");
	app.controller.selection.setValue({ from: 1, to: 1 });
	return { ...app, transport };
}

/** Sends `text` as an approved prompt and returns the reply. */
export async function generateCloudText({ vault, projectId }, overrides = {}, text = "Write.") {
	const target = await selectRemoteTarget(vault, projectId, "cloud");
	const prompt = await createRemotePrompt(vault, projectId, target, text);
	const route = await createRemoteRoute(vault, prompt);
	return route.generateText({
		systemPrompt: "",
		userPrompt: prompt.text,
		maxOutputTokenCount: 16,
		signal: new AbortController().signal,
		onTextDelta: () => undefined,
		...overrides,
	});
}

/** Each of `replies` answers one request: a text, or a function that writes the response. */
export async function createScriptedProject(replies, providerId = "openai", projectOptions = {}) {
	const { encodeDelta, encodeEnd } = PROVIDER_FORMATS[providerId];
	const remainingReplies = [...replies];
	const server = await startLoopbackServer((response) => {
		const reply = remainingReplies.shift();
		if (typeof reply === "function") reply(response);
		else response.end([...reply].map(encodeDelta).join("") + encodeEnd());
	});
	const getSentTexts = () =>
		server.requests.map(({ body }) => JSON.parse(body).messages[0].content);
	return { ...(await createCloudProject(providerId, server.url, projectOptions)), getSentTexts };
}

export async function createUnsentBranch(app) {
	const branchId = await startTestBranch(app, { modelRoute: "cloud" });
	const { branch } = await loadBranch(app.vault, branchId);
	return { branchId, prompt: await loadPromptForReview(app.vault, branch) };
}

/** Approves a new cloud branch without editing its prompt, and returns its id. */
export async function sendTestBranch(app) {
	const { branchId, prompt } = await createUnsentBranch(app);
	await sendBranch(app.vault, branchId, prompt);
	return branchId;
}
