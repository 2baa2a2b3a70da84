import { SAMPLE_PROVIDER_KEY } from "@/dev/fakes/http-cloud-provider";
import { retryBranch, stopBranch } from "@/src/actions/branches";
import { loadPromptForReview } from "@/src/actions/branches-prompt";
import { sendBranch } from "@/src/actions/branches-remote";
import { askQuestion, sendQuestion } from "@/src/actions/conversation";
import { loadQuestionForReview } from "@/src/actions/conversation-prompt";
import { setModelSharing } from "@/src/actions/nearby";
import { connectProvider, loadModelList, selectProviderModel } from "@/src/actions/providers";
import { updateSettings } from "@/src/actions/settings";
import { listRouteOptions } from "@/src/ai/routing";
import { addProtectedEntity, loadCrossings } from "../network/gateway-fixture";
import { loadBranch, mockReplies, startTestBranch } from "../support/test-branch";
import { restartAndUnlock } from "../support/test-vault";
import { waitUntil } from "../support/wait-until";
import { createPairedDevices, recordFrames } from "./nearby-fixture";

const REPLIES = ["The plan.", "[Party 1] never waived it.", "Say when.", "[Party 1] objected."];

async function sendNearbyBranch({ client, host }, replies) {
	const generateText = mockReplies(host, replies);
	await addProtectedEntity(client, "Harlow Mills");
	client.controller.selection.setValue({ from: 1, to: 1 });
	const branchId = await startTestBranch(client, { modelRoute: "nearby" });
	const { branch } = await loadBranch(client.vault, branchId);
	await sendBranch(client.vault, branchId, await loadPromptForReview(client.vault, branch));
	return { branchId, generateText };
}

/** Runs a branch of a privileged project over loopback TCP. */
async function runNearbyBranch() {
	const devices = await createPairedDevices({ isLoopback: true, privileged: true });
	const frames = recordFrames(devices.client);
	const releaseModel = jest.spyOn(devices.host.vault.localModel, "releaseModel");
	const { branchId, generateText } = await sendNearbyBranch(devices, REPLIES);
	const result = await loadBranch(devices.client.vault, branchId);
	const prompts = generateText.mock.calls.map(([request]) => request.userPrompt);
	return { ...devices, ...result, frames, prompts, releaseModel };
}

/** Starts a run that stalls in its draft, after the words "Half a". */
async function startStalledBranch() {
	const devices = await createPairedDevices();
	const run = await sendNearbyBranch(devices, ["The plan.", { text: "Half a", ending: "stall" }]);
	const progress = devices.client.vault.jobs.observeProgress(run.branchId);
	await waitUntil(() => progress.getValue().text === "Half a");
	return { ...devices, ...run };
}

async function loadPayloads(app) {
	return (await loadCrossings(app)).map(({ payload }) => payload);
}

async function listRouteKinds({ vault, projectId }) {
	await vault.nearby.client.probeHosts();
	return (await listRouteOptions(vault, projectId)).map(({ kind }) => kind);
}

test("a privileged project completes a four-stage run over loopback TCP", async () => {
	const { branch, content } = await runNearbyBranch();

	expect(branch).toMatchObject({
		state: "ready",
		modelRoute: "nearby",
		provider: "Desk · Sample model",
	});
	expect(content.final).toBe("Harlow Mills objected.");
});

test("the frames of a run hold no text of a prompt or reply", async () => {
	const recording = Buffer.concat((await runNearbyBranch()).frames).toString();

	expect(recording).toContain('"version":1');
	expect(recording).not.toMatch(/waived|deadline|objected|Harlow|Sample model/);
});

test("the host reads placeholders instead of protected names", async () => {
	const { prompts } = await runNearbyBranch();

	expect(prompts[0]).toContain("[Party 1] clearly never waived");
	expect(prompts.join()).not.toContain("Harlow");
});

test("each prompt and reply is a verbatim Crossing", async () => {
	const { client, prompts } = await runNearbyBranch();

	const expectedPayloads = REPLIES.flatMap((reply, index) => [prompts[index], reply]);
	expect(await loadPayloads(client)).toEqual(expectedPayloads);
});

test("the host clears its cache once, after the last stage", async () => {
	const { releaseModel } = await runNearbyBranch();

	await waitUntil(() => releaseModel.mock.calls.length > 0);

	expect(releaseModel).toHaveBeenCalledTimes(1);
});

describe.each([
	["connectionLost", ({ host }) => setModelSharing(host.vault, false)],
	["nearbyStalled", ({ client }) => client.device.clock.advanceTime(20_000)],
])("a run that fails with %s", (code, interruptRun) => {
	test("keeps its partial text", async () => {
		const run = await startStalledBranch();

		await interruptRun(run);

		expect(await loadBranch(run.client.vault, run.branchId)).toMatchObject({
			branch: { state: "failed", error: { code } },
			content: { plan: "The plan.", draft: "Half a" },
		});
	});

	test("logs its partial reply", async () => {
		const run = await startStalledBranch();

		await interruptRun(run);
		await run.client.vault.jobs.waitUntilIdle();

		expect((await loadPayloads(run.client)).at(-1)).toBe("Half a");
	});
});

test("Stop cancels the work on the host", async () => {
	const { client, branchId, generateText } = await startStalledBranch();

	await stopBranch(client.vault, branchId);

	expect(generateText.mock.lastCall[0].signal.aborted).toBe(true);
});

test("Retry continues from the stage that failed", async () => {
	const { client, host, branchId } = await startStalledBranch();
	await stopBranch(client.vault, branchId);
	mockReplies(host, REPLIES.slice(1));

	await retryBranch(client.vault, branchId);

	expect((await loadBranch(client.vault, branchId)).content.final).toBe("Harlow Mills objected.");
});

test("nothing is logged as sent to an unreachable host", async () => {
	const devices = await createPairedDevices();
	await setModelSharing(devices.host.vault, false);

	const { branchId } = await sendNearbyBranch(devices, []);

	const { branch } = await loadBranch(devices.client.vault, branchId);
	expect(branch.error.code).toBe("nearbyUnreachable");
	expect(await loadPayloads(devices.client)).toEqual([]);
});

test("a reviewed question is answered by the host", async () => {
	const { client, host } = await createPairedDevices();
	const { vault, projectId } = client;
	mockReplies(host, ["In March."]);
	const answerId = await askQuestion(vault, { projectId, text: "When?", modelRoute: "nearby" });
	const answer = await vault.store.loadRecord("messages", answerId);

	await sendQuestion(vault, answerId, await loadQuestionForReview(vault, answer));
	await vault.jobs.waitUntilIdle();

	expect(await vault.store.loadRecord("messages", answerId)).toMatchObject({
		state: "complete",
		text: "In March.",
	});
});

test.each([
	[20, ["local"]],
	[21, ["local", "nearby"]],
])("with a local score of 20, a host score of %i offers %j", async (capabilityScore, expected) => {
	const { client, host } = await createPairedDevices();
	jest
		.spyOn(host.vault.nearby.host.model, "loadInfo")
		.mockResolvedValue({ name: "Large", contextTokenCount: 4_096, capabilityScore });

	expect(await listRouteKinds(client)).toEqual(expected);
});

test.each([
	[true, "nearby"],
	[false, "cloud"],
])("with no local model and host sharing %s, the route is %s", async (isSharing, expectedKind) => {
	const { client, host } = await createPairedDevices();
	const { vault, device } = client;
	device.conditions.setActive("noModel", true);
	await connectProvider(vault, "openai", { address: "", key: SAMPLE_PROVIDER_KEY });
	await selectProviderModel(vault, (await loadModelList(vault, "openai")).provider, "sample-small");
	await updateSettings(vault, { allowCloud: true });

	await setModelSharing(host.vault, isSharing);

	expect(await listRouteKinds(client)).toEqual([expectedKind]);
});

test("with no local model, routing offers a host without waiting for its probe", async () => {
	const { client } = await createPairedDevices();
	client.device.conditions.setActive("noModel", true);
	const { vault, device } = await restartAndUnlock(client.device);
	for (const server of device.networkNode.servers.values()) server.acceptSocket = () => undefined;
	void vault.nearby.client.probeHosts();

	expect(await listRouteOptions(vault, client.projectId)).toMatchObject([{ kind: "nearby" }]);
});
