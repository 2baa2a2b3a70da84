/** Audio for `transcribeSegment` is mono, 16-bit little-endian PCM at this rate. */
export const SPEECH_SAMPLE_RATE = 16_000;
export const SPEECH_BYTES_PER_SECOND = 2 * SPEECH_SAMPLE_RATE;

export interface SpeechLanguage {
	/** A BCP 47 tag, such as "en-GB". */
	readonly locale: string;
	/** False if Android has yet to download it. iOS reveals that only when recognition starts. */
	readonly isInstalled: boolean;
}

export interface RecognitionOptions {
	/** `null` selects the language of the device. */
	readonly locale: string | null;
	/** Names that the recognizer should prefer. */
	readonly hints: readonly string[];
}

export interface RecognitionListener {
	/** The microphone is on. */
	onStart(): void;
	/** The current utterance so far. It replaces the previous interim text. */
	onInterimText(text: string): void;
	/** The complete utterance. It replaces the interim text, and the next result starts anew. */
	onFinalText(text: string): void;
	/** The input level, from 0 to 1. */
	onLevel(level: number): void;
}

export interface TimedWord {
	readonly text: string;
	/** The offset from the start of the segment. */
	readonly startMs: number;
}

export interface SegmentTranscript {
	/** Empty if the recognizer read the segment and found no speech. */
	readonly text: string;
	/** Absent if the recognizer reports no times, as on Android 13. */
	readonly words?: readonly TimedWord[];
}

/**
 * On-device speech recognition. One recognition runs at a time: a live one preempts a segment,
 * which then starts again. Where the device would use a server, every method rejects with
 * `speechUnavailable`, `speechSystemTooOld`, `speechLanguageUnsupported` or
 * `speechLanguageNotInstalled`. A recognition also rejects with `microphoneDenied`,
 * `speechInterrupted` or `speechFailed`.
 */
export interface SpeechRecognition {
	/** Tells the user where speech is recognized, such as "Nothing is uploaded". */
	readonly label: string;
	listLanguages(): Promise<SpeechLanguage[]>;
	/** Asks the system for a language that is not installed. The download may finish later. */
	downloadLanguage(locale: string): Promise<void>;
	/**
	 * Listens to the microphone. Resolves after the last result, once `stopSignal` is aborted or the
	 * recognizer ends by itself, as it does in silence. Interim text may be left without a final.
	 */
	recognizeSpeech(
		options: RecognitionOptions,
		listener: RecognitionListener,
		stopSignal: AbortSignal,
	): Promise<void>;
	/** `pcm` must be shorter than 60 seconds. Rejects with `aborted` if `signal` is aborted. */
	transcribeSegment(
		pcm: Uint8Array,
		options: RecognitionOptions,
		signal: AbortSignal,
	): Promise<SegmentTranscript>;
}
