import { AudioModule, type AudioStream } from "expo-audio";
import { AppError } from "@/src/services/app-error";
import type { AudioRecorder, RecorderListener } from "@/src/services/audio";
import type { Clock } from "@/src/services/clock";
import { SPEECH_BYTES_PER_SECOND, SPEECH_SAMPLE_RATE } from "@/src/services/speech-recognition";
import { waitForDelay } from "../delay";
import { runWithScreenAwake } from "../keep-awake";
import { requestMicrophonePermission } from "../microphone-permission";

/** After a call, a route change or a suspension, iOS sends no more buffers and no event. */
const STALL_TIMEOUT_MS = 1_500;
/** During a call and in the background, Android fills the buffers with zeros. */
const MAX_ZERO_BYTE_COUNT = SPEECH_BYTES_PER_SECOND;

/** Uses `AudioStream`, because the library's `AudioRecorder` writes a plaintext file. */
export function createAudioRecorder(clock: Clock): AudioRecorder {
	return {
		requestPermission: requestMicrophonePermission,
		recordAudio: (listener, stopSignal) =>
			runWithScreenAwake("recording", async () => {
				await runStream(clock, listener, stopSignal);
				while (!stopSignal.aborted) {
					listener.onInterruption();
					// A stream cannot start until the call has ended.
					await runStream(clock, listener, stopSignal).catch(() =>
						waitForDelay(clock, STALL_TIMEOUT_MS, stopSignal),
					);
				}
			}),
	};
}

/** Resolves when `stopSignal` is aborted or the buffers stall. */
async function runStream(
	clock: Clock,
	listener: RecorderListener,
	stopSignal: AbortSignal,
): Promise<void> {
	const stream = new AudioModule.AudioStream({
		sampleRate: SPEECH_SAMPLE_RATE,
		channels: 1,
		encoding: "int16",
	});
	let lastBufferTime: number | undefined;
	let zeroByteCount = 0;
	const hasStalled = (): boolean =>
		lastBufferTime !== undefined && clock.getTime() - lastBufferTime >= STALL_TIMEOUT_MS;

	const subscription = stream.addListener("audioStreamBuffer", ({ data, ...format }) => {
		if (stopSignal.aborted || !isSpeechFormat(format)) return;
		// After a suspension, a buffer can arrive before the overdue timer fires.
		if (hasStalled()) listener.onInterruption();
		lastBufferTime = clock.getTime();
		const pcm = new Uint8Array(data);
		zeroByteCount = pcm.some(Boolean) ? 0 : zeroByteCount + pcm.length;
		if (zeroByteCount > MAX_ZERO_BYTE_COUNT) listener.onInterruption();
		else listener.onAudio(pcm);
	});
	try {
		await startStream(stream);
		do await waitForDelay(clock, STALL_TIMEOUT_MS, stopSignal);
		while (!stopSignal.aborted && lastBufferTime !== undefined && !hasStalled());
	} finally {
		subscription.remove();
		stream.stop();
		stream.release();
	}
}

async function startStream(stream: AudioStream): Promise<void> {
	await stream.start().catch(() => {
		throw new AppError("microphoneUnavailable", "AudioStream.start failed");
	});
	// Both platforms fall back to the hardware's format without an error.
	if (isSpeechFormat(stream)) return;
	throw new AppError(
		"microphoneUnavailable",
		`the stream has ${stream.channels} channels at ${stream.sampleRate} Hz`,
	);
}

function isSpeechFormat(format: Pick<AudioStream, "sampleRate" | "channels">): boolean {
	return format.sampleRate === SPEECH_SAMPLE_RATE && format.channels === 1;
}
