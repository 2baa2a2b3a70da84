import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { AudioPlayer, AudioRecorder } from "@/src/services/audio";
import type { CancelTimer, Clock } from "@/src/services/clock";
import { SPEECH_SAMPLE_RATE } from "@/src/services/speech-recognition";
import { toDurationMs } from "@/src/speech/recording/pcm";
import type { FakeDevice } from "./fake-device";

const TICK_MS = 100;
const TONE_HZ = 180;
const SYLLABLE_HZ = 1.7;
const PHRASE_HZ = 0.23;
const PEAK_AMPLITUDE = 16_000;

/** Returns a tone that rises and falls like speech. Equal arguments give equal samples. */
export function generateAudio(startMs: number, durationMs: number): Uint8Array {
	const samplesPerMs = SPEECH_SAMPLE_RATE / 1000;
	const samples = new Int16Array(durationMs * samplesPerMs);
	const { PI, sin } = Math;
	for (let index = 0; index < samples.length; index++) {
		const phase = (2 * PI * (startMs * samplesPerMs + index)) / SPEECH_SAMPLE_RATE;
		const envelope = sin(SYLLABLE_HZ * phase) * sin(PHRASE_HZ * phase);
		samples[index] = PEAK_AMPLITUDE * envelope * envelope * sin(TONE_HZ * phase);
	}
	return new Uint8Array(samples.buffer);
}

export function createFakeAudioRecorder({ clock, conditions }: FakeDevice): AudioRecorder {
	return {
		requestPermission: async () => {
			if (conditions.isActive("permissionDenied"))
				throw new AppError("microphoneDenied", "the fake microphone permission is denied");
		},
		recordAudio: async (listener, stopSignal) => {
			if (conditions.isActive("phoneCall"))
				throw new AppError("microphoneUnavailable", "the fake device is in a call");
			await repeatUntilAborted(clock, stopSignal, (elapsedMs) => {
				if (conditions.isActive("phoneCall")) listener.onInterruption();
				else listener.onAudio(generateAudio(elapsedMs - TICK_MS, TICK_MS));
				return true;
			});
		},
	};
}

/** Advances the position without making a sound. */
export function createFakeAudioPlayer({ clock }: FakeDevice): AudioPlayer {
	return {
		playSegment: async ({ pcm, speed, onPosition }, signal) => {
			const durationMs = toDurationMs(pcm.length);
			await repeatUntilAborted(clock, signal, (elapsedMs) => {
				onPosition(Math.min(elapsedMs * speed, durationMs));
				return elapsedMs * speed < durationMs;
			});
			throwIfAborted(signal);
		},
	};
}

/** Also ends when `onTick` returns false. */
function repeatUntilAborted(
	clock: Clock,
	signal: AbortSignal,
	onTick: (elapsedMs: number) => boolean,
): Promise<void> {
	return new Promise((resolve) => {
		let cancelTimer: CancelTimer | undefined;

		function endTicks(): void {
			cancelTimer?.();
			signal.removeEventListener("abort", endTicks);
			resolve();
		}

		function scheduleTick(elapsedMs: number): void {
			const runTick = (): void =>
				onTick(elapsedMs) ? scheduleTick(elapsedMs + TICK_MS) : endTicks();
			if (signal.aborted) endTicks();
			else cancelTimer = clock.startTimer(runTick, TICK_MS);
		}

		signal.addEventListener("abort", endTicks);
		scheduleTick(TICK_MS);
	});
}
