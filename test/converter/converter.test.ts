import { randomBytes } from "node:crypto";
import { createByteSource } from "@/src/converter/conversion";
import { Converter } from "@/src/converter/converter";
import { CHUNK_BYTE_COUNT } from "@/src/converter/protocol";
import { AppError } from "@/src/services/app-error";
import { serveConversionsInProcess } from "../support/in-process-converter";
import { createTestDevice } from "../support/test-device";

const PAGES = {
	copy: async (_args, { input, writeOutput }) =>
		writeOutput(await input.readRange(0, input.byteCount)),
	emit: async (events, { emitEvent }) => Promise.all(events.map(emitEvent)),
	reject: async () => Promise.reject(new AppError("fileUnreadable", "test failure")),
	stall: () => new Promise(() => undefined),
};

function createConverter() {
	const device = createTestDevice();
	const converter = new Converter(device);
	serveConversionsInProcess(converter, PAGES);
	return { converter, device };
}

test("bytes that span several chunks cross the bridge unchanged", async () => {
	const bytes = randomBytes(2 * CHUNK_BYTE_COUNT + 1);

	const { outputBytes } = await createConverter().converter.runConversion({
		pageName: "copy",
		input: createByteSource(bytes),
	});

	expect(bytes.equals(outputBytes)).toBe(true);
});

test("events arrive in order", async () => {
	const onEvent = jest.fn();

	await createConverter().converter.runConversion({ pageName: "emit", args: [1, 2, 3], onEvent });

	expect(onEvent.mock.calls).toEqual([[1], [2], [3]]);
});

test("a page's error keeps its code", async () => {
	await expect(
		createConverter().converter.runConversion({ pageName: "reject" }),
	).rejects.toMatchObject({ code: "fileUnreadable" });
});

test("aborting removes the conversion's WebView", async () => {
	const { converter } = createConverter();
	const abortController = new AbortController();
	const outcome = converter.runConversion({ pageName: "stall", signal: abortController.signal });

	abortController.abort();

	await expect(outcome).rejects.toMatchObject({ code: "aborted" });
	expect(converter.conversions.getValue()).toEqual([]);
});

test("a page that sends no message fails after the stall timeout", async () => {
	const { converter, device } = createConverter();
	const outcome = converter.runConversion({ pageName: "stall" });

	device.clock.advanceTime(120_000);

	await expect(outcome).rejects.toMatchObject({ code: "converterStopped" });
});

test("a page that loads a second time fails its conversion", async () => {
	const { converter } = createConverter();
	const outcome = converter.runConversion({ pageName: "stall" });

	converter.conversions.getValue()[0].receiveMessage('{"type":"ready"}', jest.fn());

	await expect(outcome).rejects.toMatchObject({ code: "converterStopped" });
});
