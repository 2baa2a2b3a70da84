import { createSystemModel } from "@/src/device/local-model/system-model";
import { getErrorMessage } from "@/src/services/app-error";
import { createRequest } from "../../ai/local/test-request";
import { appleStreamEvents, nativeAppleModel } from "./native-modules";

const systemModel = createSystemModel();

function emitStream(snapshots, streamId = "stream-1") {
	for (const content of snapshots) appleStreamEvents.emit("update", { streamId, content });
	appleStreamEvents.emit("complete", { streamId });
}

test.each([
	[true, { name: "Apple Intelligence", contextTokenCount: 4_096 }],
	[false, undefined],
])("getInfo follows isAvailable() = %s", (isAvailable, expected) => {
	nativeAppleModel.isAvailable.mockReturnValueOnce(isAvailable);

	expect(systemModel.getInfo()).toEqual(expected);
});

test("cumulative snapshots become deltas of whole characters", async () => {
	const request = createRequest();
	const reply = systemModel.generateText(request);

	emitStream(["The", "The caf\uFFFD", "The café closed."]);

	expect(await reply).toEqual({ text: "The café closed.", isTruncated: false });
	expect(request.onTextDelta.mock.calls.flat()).toEqual(["The", " caf", "é closed."]);
});

test("events of another stream are ignored", async () => {
	const request = createRequest();
	const reply = systemModel.generateText(request);

	emitStream(["Another project."], "stream-0");
	emitStream(["Mine."]);
	await reply;

	expect(request.onTextDelta.mock.calls.flat()).toEqual(["Mine."]);
});

test("an abort rejects without a completion event", async () => {
	const controller = new AbortController();
	const reply = systemModel.generateText(createRequest({ signal: controller.signal }));

	controller.abort();

	await expect(reply).rejects.toMatchObject({ code: "aborted" });
});

test("an abort cancels the native stream", async () => {
	const controller = new AbortController();
	const reply = systemModel.generateText(createRequest({ signal: controller.signal }));

	controller.abort();
	await Promise.allSettled([reply]);

	expect(nativeAppleModel.cancelStream).toHaveBeenCalledWith("stream-1");
});

test("a stream error shows the system's description", async () => {
	const reply = systemModel.generateText(createRequest());

	appleStreamEvents.emit("failure", { streamId: "stream-1", error: "Unsafe content" });

	expect(await reply.catch(getErrorMessage)).toBe("The model stopped: Unsafe content");
});

function generateWithNativeException() {
	nativeAppleModel.generateStream.mockImplementationOnce(() => {
		throw new Error("unsupportedOS");
	});
	return systemModel.generateText(createRequest());
}

test("a native exception rejects with modelFailed", async () => {
	await expect(generateWithNativeException()).rejects.toMatchObject({ code: "modelFailed" });
});

test("a native exception leaves no subscription", async () => {
	await Promise.allSettled([generateWithNativeException()]);

	expect(appleStreamEvents.eventNames()).toEqual([]);
});

test.each([
	["The court held that the", true],
	["The court dismissed the claim.", false],
	["Held", false],
])("with a limit of five tokens, %j has isTruncated = %s", async (text, expected) => {
	const reply = systemModel.generateText(createRequest({ maxOutputTokenCount: 5 }));

	emitStream([text]);

	expect((await reply).isTruncated).toBe(expected);
});
