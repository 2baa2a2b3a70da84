import type { ExpoSpeechRecognitionResultEvent } from "expo-speech-recognition";
import { Platform } from "react-native";
import type { TimedWord } from "@/src/services/speech-recognition";

/** Shorter interim text can lose half its length to an ordinary revision. */
const MIN_RESET_LENGTH = 16;
/** Rewriting a spelled-out number as digits removes more. */
const MIN_RESET_LENGTH_FOR_DIGITS = 60;

export interface Utterance {
	readonly text: string;
	/** Empty if the recognizer reported no reliable times. */
	readonly words: TimedWord[];
	/** False while the recognizer is still revising it. */
	readonly isComplete: boolean;
}

interface UtteranceListener {
	onInterim?(utterance: Utterance): void;
	onFinal(utterance: Utterance): void;
}

/**
 * Reports each utterance as final exactly once. A recognizer can repeat a final result, or start
 * its transcript again after a pause without sending one.
 */
export class UtteranceTracker {
	private interimUtterance?: Utterance;
	private lastFinalText?: string;

	constructor(private readonly listener: UtteranceListener) {}

	addResult({ isFinal, results: [result] }: ExpoSpeechRecognitionResultEvent): void {
		const text = result?.transcript.replace(/^ +/, "");
		if (!result || !text) {
			if (isFinal) this.finishUtterance();
			return;
		}
		if (isFinal && !this.interimUtterance && text === this.lastFinalText) return;

		// Before iOS 18, a nonzero confidence is the only sign that an utterance has ended.
		const isComplete = isFinal || (Platform.OS === "ios" && result.confidence > 0);
		const words = result.segments.map(({ segment, startTimeMillis }) => ({
			text: segment,
			startMs: Math.round(startTimeMillis),
		}));
		if (this.interimUtterance && isReset(this.interimUtterance, text)) this.finishUtterance();
		this.interimUtterance = { text, words: isComplete ? words : [], isComplete };
		if (isFinal) this.finishUtterance();
		else this.listener.onInterim?.(this.interimUtterance);
	}

	finishUtterance(): void {
		const utterance = this.interimUtterance;
		if (!utterance) return;
		this.interimUtterance = undefined;
		this.lastFinalText = utterance.text;
		this.listener.onFinal(utterance);
	}
}

/** Returns whether `text` starts another utterance rather than revising `previous`. */
function isReset(previous: Utterance, text: string): boolean {
	if (text.startsWith(previous.text)) return false;
	const isMuchShorter = text.length < previous.text.length / 2;
	if (previous.isComplete)
		return isMuchShorter || getFirstWord(text) !== getFirstWord(previous.text);
	const minLength = /\d/.test(text) ? MIN_RESET_LENGTH_FOR_DIGITS : MIN_RESET_LENGTH;
	return isMuchShorter && previous.text.length >= minLength;
}

function getFirstWord(text: string): string | undefined {
	return /[\p{L}\p{N}]+/u.exec(text)?.[0].toLowerCase();
}
