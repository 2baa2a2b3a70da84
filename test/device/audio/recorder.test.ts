import { nativeKeepAwake, startNativeStream } from "./native-module";
import { advanceTime, emitBuffer, startDeviceRecording } from "./recorder-fixture";

test("the stream is requested in the recognizer's format", async () => {
	const { stream } = await startDeviceRecording();

	expect(stream.options).toEqual({ sampleRate: 16_000, channels: 1, encoding: "int16" });
});

test("a quiet room is not an interruption", async () => {
	const { clock, recording } = await startDeviceRecording();

	await advanceTime(clock, 10_000, () => emitBuffer(1));

	expect(recording.interruptions).toEqual([]);
});

test("a stream that falls back to another sample rate rejects with microphoneUnavailable", async () => {
	startNativeStream.mockResolvedValueOnce({ sampleRate: 48_000, channels: 1 });

	const { outcome } = await startDeviceRecording();

	expect(await outcome).toMatchObject({ code: "microphoneUnavailable" });
});

test("a stream that falls back to another sample rate is stopped", async () => {
	startNativeStream.mockResolvedValueOnce({ sampleRate: 48_000, channels: 1 });

	const { outcome, stream } = await startDeviceRecording();
	await outcome;

	expect(stream.stop).toHaveBeenCalled();
});

test("a stop during start waits for it, because the library ignores an earlier stop", async () => {
	let resolveStart = (_format) => undefined;
	startNativeStream.mockReturnValueOnce(
		new Promise((resolve) => {
			resolveStart = resolve;
		}),
	);
	const { recording, outcome, stream } = await startDeviceRecording();

	recording.stopRecording();
	expect(stream.stop).not.toHaveBeenCalled();
	resolveStart({ sampleRate: 16_000, channels: 1 });
	await outcome;

	expect(stream.stop).toHaveBeenCalled();
});

test("the screen stays awake until the recording stops", async () => {
	const { recording, outcome } = await startDeviceRecording();
	expect(nativeKeepAwake.activate).toHaveBeenCalledWith("recording");
	expect(nativeKeepAwake.deactivate).not.toHaveBeenCalled();

	recording.stopRecording();
	await outcome;

	expect(nativeKeepAwake.deactivate).toHaveBeenCalledWith("recording");
});
