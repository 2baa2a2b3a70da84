import { setImmediate } from "node:timers/promises";
import { removeModel } from "@/src/actions/local-model";
import { getErrorMessage } from "@/src/services/app-error";
import { MEGABYTE } from "@/src/services/byte-count";
import {
	createVaultWithModel,
	generateReply,
	getTestRoute,
	importBytes,
	pauseNextToken,
} from "./test-model";
import { createRequest } from "./test-request";

function limitMemoryOnce({ services }) {
	jest
		.spyOn(services.localModel.memory, "getAvailableByteCount")
		.mockReturnValueOnce(200 * MEGABYTE);
}

test("getting a route loads nothing", async () => {
	const app = await createVaultWithModel();

	await getTestRoute(app);

	expect(app.loadedModels).toEqual([]);
});

test("the route's context reserves tokens for the chat template", async () => {
	const app = await createVaultWithModel();
	const route = await getTestRoute(app);

	await route.countTokens("text");

	expect(app.services.localModel.runtime.loadModel).toHaveBeenCalledWith("1.gguf", 8_192);
	expect(route.contextTokenCount).toBeLessThan(8_192);
});

test("too little memory is reported with the required and available sizes", async () => {
	const app = await createVaultWithModel();
	limitMemoryOnce(app);

	const message = await generateReply(app).catch(getErrorMessage);

	expect(message).toContain("needs 568 MB of memory, and 200 MB is free");
});

test("too little memory is refused before loading", async () => {
	const app = await createVaultWithModel();
	limitMemoryOnce(app);

	await Promise.allSettled([generateReply(app)]);

	expect(app.loadedModels).toEqual([]);
});

test("a refused load succeeds once memory is free", async () => {
	const app = await createVaultWithModel();
	limitMemoryOnce(app);
	await Promise.allSettled([generateReply(app)]);

	expect(await generateReply(app)).toMatchObject({ isTruncated: false });
});

test("calls for one project share the loaded model and its cache", async () => {
	const app = await createVaultWithModel();

	await generateReply(app);
	await generateReply(app);

	expect(app.loadedModels).toHaveLength(1);
	expect(app.loadedModels[0].clearCache).not.toHaveBeenCalled();
});

test("the cache is cleared before another project's call", async () => {
	const app = await createVaultWithModel();
	await generateReply(app, { projectId: "project-a" });

	await generateReply(app, { projectId: "project-b" });

	const [{ clearCache, generateText }] = app.loadedModels;
	expect(clearCache.mock.invocationCallOrder[0]).toBeLessThan(
		generateText.mock.invocationCallOrder[1],
	);
});

test("a call does not start until an aborted native call has returned", async () => {
	const app = await createVaultWithModel();
	const controller = new AbortController();
	const breakpoint = pauseNextToken(app);
	const abortedReply = generateReply(app, {}, createRequest({ signal: controller.signal }));
	await breakpoint.reached;
	controller.abort();

	void Promise.allSettled([abortedReply, generateReply(app)]);
	await setImmediate();

	expect(app.loadedModels[0].generateText).toHaveBeenCalledTimes(1);
});

test("a retry after a failure loads a new instance", async () => {
	const app = await createVaultWithModel();
	app.device.conditions.setActive("modelFailure", true);
	await Promise.allSettled([generateReply(app)]);
	app.device.conditions.setActive("modelFailure", false);

	await generateReply(app);

	expect(app.loadedModels.map(({ release }) => release.mock.calls.length)).toEqual([1, 0]);
});

test("locking releases the model", async () => {
	const app = await createVaultWithModel();
	await generateReply(app);

	await app.session.lockVault();
	await setImmediate();

	expect(app.loadedModels[0].release).toHaveBeenCalledTimes(1);
});

test("removing the model fails its running call", async () => {
	const app = await createVaultWithModel();
	const breakpoint = pauseNextToken(app);
	const reply = generateReply(app);
	await breakpoint.reached;

	await removeModel(app.vault);
	breakpoint.resumeExecution();

	await expect(reply).rejects.toMatchObject({ code: "modelUnavailable" });
});

test("a route never switches to the model that replaced its own", async () => {
	const app = await createVaultWithModel();
	const route = await getTestRoute(app);

	await importBytes(app);

	await expect(route.generateText(createRequest())).rejects.toMatchObject({
		code: "modelUnavailable",
	});
});
