import { sharedObjects, startNativeStream } from "./native-module";
import { advanceTime, emitBuffer, emitStatus, startDeviceRecording } from "./recorder-fixture";

// The event orders are those of expo-audio's AudioStream.swift, which observes no interruption.

async function recordOneSecond() {
	startNativeStream.mockImplementationOnce(async () => {
		emitStatus(true);
		return { sampleRate: 16_000, channels: 1 };
	});
	const fixture = await startDeviceRecording();
	await advanceTime(fixture.clock, 1_000, emitBuffer);
	return fixture;
}

test("a buffer that arrives before start resolves is kept", async () => {
	startNativeStream.mockImplementationOnce(async () => {
		emitBuffer();
		emitStatus(true);
		return { sampleRate: 16_000, channels: 1 };
	});

	const { recording } = await startDeviceRecording();

	expect(recording.getDurationMs()).toBe(100);
});

test("a call, which ends the buffers without an event, is marked once", async () => {
	const { clock, recording } = await recordOneSecond();

	await advanceTime(clock, 10_000);

	expect(recording.interruptions).toEqual([{ offsetMs: 1_000, cause: "microphone" }]);
});

test("a new stream continues the recording once the session can be activated", async () => {
	const { clock, recording, stream } = await recordOneSecond();
	startNativeStream.mockRejectedValueOnce(new Error("Session activation failed"));

	await advanceTime(clock, 4_000);
	await advanceTime(clock, 1_000, emitBuffer);

	expect(sharedObjects.at(-1)).not.toBe(stream);
	expect(recording.getDurationMs()).toBe(2_000);
});

test("a suspension is marked even if a buffer precedes the overdue timer", async () => {
	const { clock, recording } = await recordOneSecond();

	clock.setTime(60_000);
	emitBuffer();

	expect(recording.interruptions).toEqual([{ offsetMs: 1_000, cause: "microphone" }]);
});
