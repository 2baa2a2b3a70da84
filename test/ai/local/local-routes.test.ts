import { STALL_TIMEOUT_MS } from "@/src/ai/local/stall-timeout";
import { createTestVault } from "../../support/test-vault";
import { createVaultWithModel, generateReply, getTestRoute, pauseNextToken } from "./test-model";
import { createRequest } from "./test-request";

/** Longer than the first-token timeout for a short prompt, and shorter than the auto-lock. */
const LONG_DELAY_MS = 3 * STALL_TIMEOUT_MS;

describe.each([
	["the system model", createTestVault],
	["an imported model", createVaultWithModel],
])("%s", (_description, createApp) => {
	async function startPausedCall() {
		const app = await createApp();
		const route = await getTestRoute(app);
		const controller = new AbortController();
		const request = createRequest({ signal: controller.signal });
		const { reached, resumeExecution } = pauseNextToken(app);
		const reply = route.generateText(request);
		await reached;
		return { app, route, controller, request, reply, resumeExecution };
	}

	test("the concatenated deltas equal the reply", async () => {
		const request = createRequest();

		const { text } = await generateReply(await createApp(), {}, request);

		expect(request.onTextDelta.mock.calls.join("")).toBe(text);
	});

	test("an interactive call runs before a background call that was queued earlier", async () => {
		const { app, route, resumeExecution } = await startPausedCall();
		const backgroundRoute = await getTestRoute(app, { priority: "background" });
		const completionOrder = [];
		const calls = [
			backgroundRoute.generateText(createRequest()).then(() => completionOrder.push("background")),
			route.generateText(createRequest()).then(() => completionOrder.push("interactive")),
		];

		resumeExecution();
		await Promise.all(calls);

		expect(completionOrder).toEqual(["interactive", "background"]);
	});

	test("an aborted call leaves the queue while the model is still busy", async () => {
		const { route } = await startPausedCall();
		const controller = new AbortController();
		const queuedReply = route.generateText(createRequest({ signal: controller.signal }));

		controller.abort();

		await expect(queuedReply).rejects.toMatchObject({ code: "aborted" });
	});

	test("an aborted running call rejects without waiting for the model", async () => {
		const { controller, reply } = await startPausedCall();

		controller.abort();

		await expect(reply).rejects.toMatchObject({ code: "aborted" });
	});

	test("counting tokens does not wait for a running call", async () => {
		const { route } = await startPausedCall();

		expect(await route.countTokens("The court held")).toBeGreaterThan(0);
	});

	test("a call without output fails as stalled", async () => {
		const { app, reply } = await startPausedCall();

		app.device.clock.advanceTime(LONG_DELAY_MS);

		await expect(reply).rejects.toMatchObject({ code: "modelStalled" });
	});

	test("a call whose output stops mid-reply fails as stalled", async () => {
		const { app, reply, resumeExecution } = await startPausedCall();
		const secondToken = pauseNextToken(app);
		resumeExecution();
		await secondToken.reached;

		app.device.clock.advanceTime(STALL_TIMEOUT_MS);

		await expect(reply).rejects.toMatchObject({ code: "modelStalled" });
	});

	test("a retry succeeds although the stalled call never returned", async () => {
		const { app, route, reply } = await startPausedCall();
		app.device.clock.advanceTime(LONG_DELAY_MS);
		await Promise.allSettled([reply]);

		expect(await route.generateText(createRequest())).toMatchObject({ isTruncated: false });
	});

	test("each token restarts the timeout", async () => {
		const { app, reply, resumeExecution } = await startPausedCall();
		app.device.waitForToken.mockImplementation(async () => {
			app.session.recordActivity();
			app.device.clock.advanceTime(STALL_TIMEOUT_MS - 1);
		});

		resumeExecution();

		expect(await reply).toMatchObject({ isTruncated: false });
	});

	test("time in the background does not count towards the timeout", async () => {
		const { app, reply, resumeExecution } = await startPausedCall();

		app.device.isAppActive.setValue(false);
		app.device.clock.advanceTime(LONG_DELAY_MS);
		app.device.isAppActive.setValue(true);
		resumeExecution();

		expect(await reply).toMatchObject({ isTruncated: false });
	});
});
