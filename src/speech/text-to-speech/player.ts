import type { DocumentController } from "@/src/editor/document-controller";
import { type Failure, toFailure } from "@/src/services/app-error";
import { createObservable, type Observable, type Unsubscribe } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import type { Voice } from "@/src/services/text-to-speech";
import type { AudioFocus } from "../audio-focus";
import type { PlaybackStart, Sentence, SentenceSequence } from "./sentence-sequence";

interface PlayerState {
	readonly isPlaying: boolean;
	readonly speed: number;
	/** From 0 to 1. */
	readonly progress: number;
	/** Why playback paused by itself. */
	readonly failure?: Failure;
}

interface PlayerListener {
	/** A sentence or a word has started. */
	onSpeech(): void;
	/** The player closed itself: the text ended, the body changed or the page took the focus. */
	onEnd(): void;
}

/** Speaks one version of a body sentence by sentence, and highlights the sentence in the page. */
export class TextToSpeechPlayer {
	readonly state: Observable<PlayerState>;
	private readonly sequence: SentenceSequence;
	private sentence: Sentence;
	/** Android cannot pause, so playback resumes with a new utterance from this offset. */
	private wordOffset = 0;
	private abortController?: AbortController;
	private listener?: PlayerListener;
	private subscriptions: Unsubscribe[] = [];

	constructor(
		private readonly services: Pick<Services, "isAppActive" | "textToSpeech">,
		private readonly audioFocus: AudioFocus,
		private readonly controller: DocumentController,
		start: PlaybackStart,
		readonly voice: Voice,
		speed: number,
	) {
		this.sequence = start.sequence;
		this.sentence = start.sentence;
		this.state = createObservable<PlayerState>({ isPlaying: false, speed, progress: 0 });
	}

	openPlayer(listener: PlayerListener): void {
		const { isAppActive } = this.services;
		this.listener = listener;
		this.subscriptions = [
			// The controller sets the selection after every change of the body or the focus.
			this.controller.selection.subscribe(() => void this.endPlaybackIfEditing()),
			isAppActive.subscribe(() => this.pausePlayback()),
		];
		if (isAppActive.getValue()) this.resumePlayback();
		void this.endPlaybackIfEditing();
	}

	closePlayer(): void {
		this.listener = undefined;
		for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
		this.pausePlayback();
		this.controller.sendCommand({ type: "highlightSentence", range: null });
	}

	pausePlayback(): void {
		this.abortController?.abort();
		this.updateState({ isPlaying: false });
	}

	resumePlayback(): void {
		this.abortController?.abort();
		this.abortController = new AbortController();
		this.updateState({ isPlaying: true, failure: undefined });
		void this.speakSentence(this.abortController.signal);
	}

	skipToNextSentence(): void {
		const sentence = this.sequence.findSentenceFrom(this.sentence.to);
		if (sentence) this.moveToSentence(sentence);
		else this.endPlayback();
	}

	skipToPreviousSentence(): void {
		this.moveToSentence(this.sequence.findSentenceBefore(this.sentence.from) ?? this.sentence);
	}

	setSpeed(speed: number): void {
		this.updateState({ speed });
		if (this.state.getValue().isPlaying) this.resumePlayback();
	}

	private moveToSentence(sentence: Sentence): void {
		this.sentence = sentence;
		this.setWordOffset(0);
		if (this.state.getValue().isPlaying) this.resumePlayback();
		else this.highlightSentence();
	}

	private async speakSentence(signal: AbortSignal): Promise<void> {
		const startOffset = this.wordOffset;
		const text = this.sentence.text.slice(startOffset);
		const { speed } = this.state.getValue();
		const reportWord = (offset: number): void => {
			this.setWordOffset(startOffset + offset);
			this.listener?.onSpeech();
		};

		this.highlightSentence();
		reportWord(0);
		try {
			this.audioFocus.holdFocus(signal, () => this.pausePlayback());
			await this.services.textToSpeech.speakUtterance(
				{ text, voiceId: this.voice.id, speed, onWord: reportWord },
				signal,
			);
			if (!signal.aborted) this.skipToNextSentence();
		} catch (error) {
			if (!signal.aborted) this.updateState({ isPlaying: false, failure: toFailure(error) });
		}
	}

	private highlightSentence(): void {
		const { from, to } = this.sentence;
		this.controller.sendCommand({ type: "highlightSentence", range: { from, to } });
	}

	private setWordOffset(wordOffset: number): void {
		this.wordOffset = wordOffset;
		this.updateState({ progress: this.sequence.getProgress(this.sentence.from + wordOffset) });
	}

	private async endPlaybackIfEditing(): Promise<void> {
		// It rejects once the document is closed, which also ends playback.
		const documentState = await this.controller.readState().catch(() => undefined);
		const hasFocus = this.controller.toolbarState.getValue()?.hasFocus;
		if (hasFocus || documentState?.body !== this.sequence.body) this.endPlayback();
	}

	private endPlayback(): void {
		const { listener } = this;
		this.closePlayer();
		listener?.onEnd();
	}

	private updateState(changes: Partial<PlayerState>): void {
		this.state.setValue({ ...this.state.getValue(), ...changes });
	}
}
