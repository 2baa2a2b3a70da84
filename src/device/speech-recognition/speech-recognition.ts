import { Mutex } from "async-mutex";
import { throwIfAborted } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import {
	type RecognitionListener,
	type RecognitionOptions,
	type SegmentTranscript,
	SPEECH_BYTES_PER_SECOND,
	SPEECH_SAMPLE_RATE,
	type SpeechRecognition,
} from "@/src/services/speech-recognition";
import { requestMicrophonePermission } from "../microphone-permission";
import { deleteWavFile, writeWavFile } from "../wav-file";
import { downloadLanguage, listLanguages, resolveLocale } from "./languages";
import { runMicrophoneSession } from "./microphone-session";
import { runNativeRecognition } from "./native-recognition";
import { type Utterance, UtteranceTracker } from "./utterance-tracker";

/** One file is enough, because one recognition runs at a time. */
const SEGMENT_FILE_NAME = "speech-segment.wav";
const LIVE_PRIORITY = 1;
const SEGMENT_BYTE_LIMIT = 60 * SPEECH_BYTES_PER_SECOND;

export function createSpeechRecognition(clock: Clock): SpeechRecognition {
	const mutex = new Mutex();
	let segmentController: AbortController | undefined;
	// A crash can leave the file behind. If this fails, the next segment overwrites it.
	void mutex.runExclusive(() => deleteWavFile(SEGMENT_FILE_NAME)).catch(() => undefined);

	return {
		label: "Nothing is uploaded",
		listLanguages,
		downloadLanguage,
		recognizeSpeech: (options, listener, stopSignal) => {
			segmentController?.abort();
			return mutex.runExclusive(
				() => recognizeMicrophone(clock, options, listener, stopSignal),
				LIVE_PRIORITY,
			);
		},
		transcribeSegment: async (pcm, options, signal) => {
			if (pcm.length >= SEGMENT_BYTE_LIMIT)
				throw new RangeError(
					`pcm must be under ${SEGMENT_BYTE_LIMIT} bytes, received ${pcm.length}`,
				);
			let transcript: SegmentTranscript | undefined;
			while (!transcript) {
				transcript = await mutex.runExclusive(() => {
					throwIfAborted(signal);
					const controller = new AbortController();
					const abortSegment = (): void => controller.abort();
					segmentController = controller;
					signal.addEventListener("abort", abortSegment);
					return recognizeSegment(clock, pcm, options, controller.signal).finally(() =>
						signal.removeEventListener("abort", abortSegment),
					);
				});
			}
			return transcript;
		},
	};
}

async function recognizeMicrophone(
	clock: Clock,
	{ locale, hints }: RecognitionOptions,
	listener: RecognitionListener,
	stopSignal: AbortSignal,
): Promise<void> {
	const lang = await resolveLocale(locale);
	await requestMicrophonePermission();
	await runMicrophoneSession(() =>
		runNativeRecognition({
			clock,
			options: {
				lang,
				contextualStrings: [...hints],
				iosTaskHint: "dictation",
				volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
			},
			tracker: new UtteranceTracker({
				onInterim: ({ text }) => listener.onInterimText(text),
				onFinal: ({ text }) => listener.onFinalText(text),
			}),
			stopSignal,
			onStart: () => listener.onStart(),
			onLevel: (level) => listener.onLevel(level),
		}),
	);
}

/** Returns `undefined` if `stopSignal` is aborted, because the transcript may be incomplete. */
async function recognizeSegment(
	clock: Clock,
	pcm: Uint8Array,
	{ locale, hints }: RecognitionOptions,
	stopSignal: AbortSignal,
): Promise<SegmentTranscript | undefined> {
	const lang = await resolveLocale(locale);
	if (stopSignal.aborted) return undefined;
	const utterances: Utterance[] = [];
	try {
		const uri = await writeWavFile(SEGMENT_FILE_NAME, pcm);
		await runNativeRecognition({
			clock,
			options: {
				lang,
				contextualStrings: [...hints],
				audioSource: { uri, sampleRate: SPEECH_SAMPLE_RATE, audioChannels: 1 },
			},
			tracker: new UtteranceTracker({ onFinal: (utterance) => utterances.push(utterance) }),
			stopSignal,
		});
	} finally {
		await deleteWavFile(SEGMENT_FILE_NAME);
	}
	return stopSignal.aborted ? undefined : joinUtterances(utterances);
}

function joinUtterances(utterances: Utterance[]): SegmentTranscript {
	const text = utterances.map((utterance) => utterance.text).join(" ");
	const hasWordTimes = utterances.every(({ words }) => words.length > 0);
	return hasWordTimes ? { text, words: utterances.flatMap(({ words }) => words) } : { text };
}
