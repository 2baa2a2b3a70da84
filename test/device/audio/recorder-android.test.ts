import { advanceTime, emitBuffer, emitStatus, startDeviceRecording } from "./recorder-fixture";

// The event orders are those of expo-audio's AudioStream.kt, which posts each to the main queue.

async function recordOneSecond() {
	const fixture = await startDeviceRecording();
	emitStatus(true);
	await advanceTime(fixture.clock, 1_000, emitBuffer);
	return fixture;
}

test("a call, which fills the buffers with zeros, is marked once", async () => {
	const { clock, recording } = await recordOneSecond();

	await advanceTime(clock, 10_000, () => emitBuffer(0));

	expect(recording.interruptions).toEqual([{ offsetMs: 2_000, cause: "microphone" }]);
});

test("the recording continues with the first buffer after a call", async () => {
	const { clock, recording } = await recordOneSecond();
	await advanceTime(clock, 10_000, () => emitBuffer(0));

	emitBuffer();

	expect(recording.getDurationMs()).toBe(2_100);
});

test("a buffer that was queued before stop is not written after it", async () => {
	const { recording } = await recordOneSecond();

	recording.stopRecording();
	emitBuffer();
	emitStatus(false);

	expect(recording.getDurationMs()).toBe(1_000);
});
