import { once } from "node:events";
import { setImmediate } from "node:timers/promises";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { AppError } from "@/src/services/app-error";
import { toByteCount } from "@/src/speech/recording/pcm";
import { Recording } from "@/src/speech/recording/recording";

const MINUTE_MS = 60_000;

/** Returns a running recording that has one second of audio. */
function createRecording() {
	const clock = new ManualClock(0);
	const recordAudio = jest.fn(async (_listener, signal) => void (await once(signal, "abort")));
	const recording = new Recording("source", {
		services: { clock, audioRecorder: { recordAudio, requestPermission: jest.fn() } },
		writeBytes: async () => undefined,
		onInterruption: jest.fn(),
	});
	const deliverAudio = (durationMs) =>
		recordAudio.mock.lastCall[0].onAudio(new Uint8Array(toByteCount(durationMs)));
	void recording.recordUntilStopped();
	deliverAudio(1_000);
	return { clock, recording, recordAudio, deliverAudio };
}

test("a pause turns the microphone off", () => {
	const { recording, recordAudio } = createRecording();

	recording.pauseRecording();

	expect(recordAudio.mock.lastCall[1].aborted).toBe(true);
});

test("a pause between two parts is marked", async () => {
	const { recording, deliverAudio } = createRecording();

	recording.pauseRecording();
	recording.resumeRecording();
	await setImmediate();
	deliverAudio(1_000);
	recording.stopRecording();

	expect(recording.interruptions).toEqual([{ offsetMs: 1_000, cause: "pause" }]);
});

test("a pause at the end is not marked", () => {
	const { recording } = createRecording();

	recording.pauseRecording();
	recording.stopRecording();

	expect(recording.interruptions).toEqual([]);
});

test("a recording that cannot resume stays paused and reports why", async () => {
	const { recording, recordAudio } = createRecording();
	recording.pauseRecording();
	recordAudio.mockRejectedValue(new AppError("microphoneUnavailable", "a call is active"));

	recording.resumeRecording();
	await setImmediate();

	expect(recording.state.getValue()).toMatchObject({
		status: "paused",
		failure: { code: "microphoneUnavailable" },
	});
});

test("a recording stops after 30 minutes without audio", () => {
	const { recording, clock } = createRecording();

	recording.pauseRecording();
	clock.advanceTime(30 * MINUTE_MS);

	expect(recording.state.getValue().status).toBe("stopped");
});

test("a recording that reaches four hours ends with a limit mark", () => {
	const { recording, deliverAudio } = createRecording();

	while (recording.state.getValue().status === "recording") deliverAudio(MINUTE_MS);

	expect(recording.interruptions).toEqual([{ offsetMs: 240 * MINUTE_MS, cause: "limit" }]);
});
