import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import type {
	RecognitionListener,
	SegmentTranscript,
	SpeechRecognition,
} from "@/src/services/speech-recognition";
import { toDurationMs } from "@/src/speech/recording/pcm";
import type { FakeDevice } from "./fake-device";

export const SAMPLE_UTTERANCES = [
	"The second inspection took place on the morning of 14 March.",
	"Nobody from the site office was present, and the log was left unsigned.",
	"New paragraph we asked for a copy twice and have had no reply.",
];
const SAMPLE_TRANSCRIPT =
	"I started on the night shift in the autumn. We reported the fault three times before anyone came to look at it. After that the inspections were moved to the mornings.";
/** The recognizer ends by itself after this much silence. */
export const SILENCE_TIMEOUT_MS = 10_000;

const WORD_INTERVAL_MS = 150;
const INSTALLED_LOCALES = ["en-GB", "en-US"];
const DOWNLOADABLE_LOCALES = ["de-DE", "en-AU", "en-IN", "es-ES", "fr-FR", "it-IT", "pt-BR"];

/** Each live recognition reports the next sample utterance, followed by silence. */
export function createFakeSpeechRecognition({
	clock,
	conditions,
	waitForToken,
}: FakeDevice): SpeechRecognition {
	const installedLocales = new Set(INSTALLED_LOCALES);
	let utteranceCount = 0;

	function assertInstalled(locale: string | null): void {
		if (locale === null || installedLocales.has(locale)) return;
		throw new AppError("speechLanguageNotInstalled", `locale ${locale} is not installed`);
	}

	return {
		label: "Sample voice",
		listLanguages: async () =>
			[...INSTALLED_LOCALES, ...DOWNLOADABLE_LOCALES].map((locale) => ({
				locale,
				isInstalled: installedLocales.has(locale),
			})),
		downloadLanguage: async (locale) => {
			if (conditions.isActive("offline")) {
				throw new AppError("speechDownloadFailed", "the fake device is offline");
			}
			installedLocales.add(locale);
		},
		recognizeSpeech: async ({ locale }, listener, stopSignal) => {
			assertInstalled(locale);
			if (conditions.isActive("permissionDenied")) {
				throw new AppError("microphoneDenied", "the fake microphone permission is denied");
			}
			if (stopSignal.aborted) return;
			const utterance = SAMPLE_UTTERANCES[utteranceCount++ % SAMPLE_UTTERANCES.length] ?? "";
			await emitUtterance(clock, utterance, listener, stopSignal);
		},
		transcribeSegment: async (pcm, { locale }, signal) => {
			await waitForToken();
			throwIfAborted(signal);
			assertInstalled(locale);
			return createSampleTranscript(toDurationMs(pcm.length));
		},
	};
}

function emitUtterance(
	clock: Clock,
	utterance: string,
	listener: RecognitionListener,
	stopSignal: AbortSignal,
): Promise<void> {
	const words = utterance.split(" ");
	const durationMs = (words.length + 1) * WORD_INTERVAL_MS;
	return new Promise((resolve) => {
		const cancelTimers = [
			...words.map((word, index) =>
				clock.startTimer(
					() => {
						listener.onLevel(Math.min(1, word.length / 8));
						listener.onInterimText(words.slice(0, index + 1).join(" "));
					},
					(index + 1) * WORD_INTERVAL_MS,
				),
			),
			clock.startTimer(() => {
				listener.onLevel(0);
				listener.onFinalText(utterance);
			}, durationMs),
			clock.startTimer(endRecognition, durationMs + SILENCE_TIMEOUT_MS),
		];

		function endRecognition(): void {
			for (const cancelTimer of cancelTimers) cancelTimer();
			stopSignal.removeEventListener("abort", endRecognition);
			resolve();
		}

		stopSignal.addEventListener("abort", endRecognition);
		listener.onStart();
	});
}

function createSampleTranscript(durationMs: number): SegmentTranscript {
	const words = SAMPLE_TRANSCRIPT.split(" ");
	return {
		text: SAMPLE_TRANSCRIPT,
		words: words.map((text, index) => ({
			text,
			startMs: Math.round((index * durationMs) / words.length),
		})),
	};
}
