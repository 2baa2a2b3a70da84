import {
	type ExpoSpeechRecognitionErrorCode,
	type ExpoSpeechRecognitionOptions,
	ExpoSpeechRecognitionModule as recognizer,
} from "expo-speech-recognition";
import { AppError, type ErrorCode } from "@/src/services/app-error";
import type { CancelTimer, Clock } from "@/src/services/clock";
import type { UtteranceTracker } from "./utterance-tracker";

const START_TIMEOUT_MS = 10_000;
/** iOS omits `end` after one of its start errors, and Android may never respond to `stop`. */
const END_TIMEOUT_MS = 2_000;
const SEGMENT_TIMEOUT_MS = 180_000;
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

/** It names no Android service package, which would replace the on-device recognizer. */
const REQUIRED_OPTIONS: ExpoSpeechRecognitionOptions = {
	requiresOnDeviceRecognition: true,
	continuous: true,
	interimResults: true,
	addsPunctuation: true,
	maxAlternatives: 1,
	androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
};

const SILENCE_ERRORS: ExpoSpeechRecognitionErrorCode[] = ["no-speech", "speech-timeout"];

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, ErrorCode>> = {
	interrupted: "speechInterrupted",
	"language-not-supported": "speechLanguageUnsupported",
	"not-allowed": "microphoneDenied",
	"service-not-allowed": "speechUnavailable",
};

interface NativeRecognition {
	readonly clock: Clock;
	readonly options: ExpoSpeechRecognitionOptions;
	readonly tracker: UtteranceTracker;
	readonly stopSignal: AbortSignal;
	onStart?(): void;
	onLevel?(level: number): void;
}

/** Runs the library's recognizer once. Its events carry no session id, so calls must not overlap. */
export function runNativeRecognition(recognition: NativeRecognition): Promise<void> {
	const { clock, options, tracker, stopSignal, onStart, onLevel } = recognition;
	if (stopSignal.aborted) return Promise.resolve();

	return new Promise((resolve, reject) => {
		let hasStarted = false;
		let failure: AppError | undefined;
		let cancelTimeout: CancelTimer | undefined;

		function settleRecognition(): void {
			cancelTimeout?.();
			stopSignal.removeEventListener("abort", requestStop);
			for (const subscription of subscriptions) subscription.remove();
			tracker.finishUtterance();
			if (failure && !stopSignal.aborted) reject(failure);
			else resolve();
		}

		function restartTimeout(timeoutMs: number): void {
			cancelTimeout?.();
			cancelTimeout = clock.startTimer(() => {
				failure ??= new AppError("speechFailed", `recognition timed out after ${timeoutMs} ms`);
				settleRecognition();
				recognizer.abort();
			}, timeoutMs);
		}

		function requestStop(): void {
			// iOS starts asynchronously, so an earlier `stop` would leave the microphone on.
			if (!hasStarted) return;
			restartTimeout(END_TIMEOUT_MS);
			if (options.audioSource) recognizer.abort();
			else recognizer.stop();
		}

		const subscriptions = [
			recognizer.addListener("audiostart", () => {
				hasStarted = true;
				cancelTimeout?.();
				if (options.audioSource) restartTimeout(SEGMENT_TIMEOUT_MS);
				if (stopSignal.aborted) requestStop();
				else onStart?.();
			}),
			recognizer.addListener("result", (event) => tracker.addResult(event)),
			// Replaces a final result that has no text.
			recognizer.addListener("nomatch", () => tracker.finishUtterance()),
			recognizer.addListener("volumechange", ({ value }) => onLevel?.(normalizeVolume(value))),
			recognizer.addListener("error", ({ error }) => {
				if (error === "aborted") return;
				hasStarted = true;
				if (!SILENCE_ERRORS.includes(error))
					failure ??= new AppError(ERROR_CODES[error] ?? "speechFailed", `recognizer: ${error}`);
				restartTimeout(END_TIMEOUT_MS);
			}),
			recognizer.addListener("end", () => {
				// Android can send the previous recognition's `end` twice.
				if (hasStarted) settleRecognition();
			}),
		];
		stopSignal.addEventListener("abort", requestStop);
		restartTimeout(START_TIMEOUT_MS);
		recognizer.start({ ...options, ...REQUIRED_OPTIONS });
	});
}

function normalizeVolume(volume: number): number {
	return Math.min(1, Math.max(0, (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME)));
}
