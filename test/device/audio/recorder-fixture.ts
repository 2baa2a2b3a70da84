import { setImmediate } from "node:timers/promises";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { createAudioRecorder } from "@/src/device/audio/recorder";
import { Recording } from "@/src/speech/recording/recording";
import { sharedObjects } from "./native-module";

const BUFFER_MS = 100;

/** Runs the real recording logic over the production adapter. */
export async function startDeviceRecording() {
	const clock = new ManualClock(0);
	const recording = new Recording("source", {
		services: { clock, audioRecorder: createAudioRecorder(clock) },
		writeBytes: async () => undefined,
		onInterruption: jest.fn(),
	});
	const outcome = recording.recordUntilStopped().catch((error) => error);
	await setImmediate();
	return { clock, recording, outcome, stream: sharedObjects.at(-1) };
}

export function emitStatus(isStreaming) {
	sharedObjects.at(-1).events.emit("audioStreamStatus", { isStreaming });
}

export function emitBuffer(amplitude = 500) {
	const data = new Int16Array(16 * BUFFER_MS).fill(amplitude).buffer;
	const event = { data, sampleRate: 16_000, channels: 1, timestamp: 0 };
	sharedObjects.at(-1).events.emit("audioStreamBuffer", event);
}

/** Advances the clock, and calls `onInterval` each time a buffer is due. */
export async function advanceTime(clock, durationMs, onInterval = () => undefined) {
	for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BUFFER_MS) {
		clock.advanceTime(BUFFER_MS);
		await setImmediate();
		onInterval();
	}
}
