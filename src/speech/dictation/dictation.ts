import { AppError, type Failure, toFailure } from "@/src/services/app-error";
import { createObservable } from "@/src/services/observable";
import type { Services } from "@/src/services/services";
import type { RecognitionListener, RecognitionOptions } from "@/src/services/speech-recognition";
import { Transcript } from "./transcript";

/** A recognizer that keeps ending this quickly has failed, because a silence timeout is longer. */
const MIN_RUN_DURATION_MS = 500;
const MAX_SHORT_RUN_COUNT = 5;

export interface DictationState {
	readonly status: "starting" | "listening" | "paused";
	/** Why it paused, unless the user asked for that. */
	readonly failure?: Failure;
}

interface DictationOptions {
	readonly services: Pick<Services, "clock" | "speechRecognition">;
	readonly initialText: string;
	loadRecognitionOptions(): Promise<RecognitionOptions>;
	onSpeech(): void;
}

/** One use of the dictation panel. It restarts the recognizer until it is paused. */
export class Dictation {
	readonly state = createObservable<DictationState>({ status: "paused" });
	readonly transcript: Transcript;
	private stopController?: AbortController;
	private lastRun: Promise<void> = Promise.resolve();
	private level = 0;
	private previousDurationMs = 0;
	private listeningStartTime?: number;

	constructor(private readonly options: DictationOptions) {
		this.transcript = new Transcript(options.initialText);
	}

	/** Returns the input level, from 0 to 1. The meter polls it, so that nothing else renders. */
	getLevel(): number {
		return this.level;
	}

	/** Returns the time spent listening, without the pauses. */
	getDurationMs(): number {
		const time = this.options.services.clock.getMonotonicTime();
		return this.previousDurationMs + Math.max(0, time - (this.listeningStartTime ?? time));
	}

	startListening(): void {
		if (this.state.getValue().status !== "paused") return;
		this.stopController = new AbortController();
		const { signal } = this.stopController;
		this.state.setValue({ status: "starting" });
		// The previous run may still deliver its final result.
		this.lastRun = this.lastRun
			.then(() => this.listenUntilStopped(signal))
			.catch((error) => {
				if (!signal.aborted) this.markPaused(toFailure(error));
			});
	}

	/** Resolves when the transcript has the last words that were spoken. Never rejects. */
	pauseListening(): Promise<void> {
		this.stopController?.abort();
		if (this.state.getValue().status !== "paused") this.markPaused();
		return this.lastRun;
	}

	private async listenUntilStopped(stopSignal: AbortSignal): Promise<void> {
		const { clock, speechRecognition } = this.options.services;
		const recognitionOptions = await this.options.loadRecognitionOptions();
		let shortRunCount = 0;
		while (!stopSignal.aborted) {
			if (shortRunCount === MAX_SHORT_RUN_COUNT)
				throw new AppError(
					"speechFailed",
					`${shortRunCount} runs ended within ${MIN_RUN_DURATION_MS} ms`,
				);
			const startTime = clock.getMonotonicTime();
			await speechRecognition
				.recognizeSpeech(recognitionOptions, this.createListener(stopSignal), stopSignal)
				.finally(() => this.transcript.finishUtterance());
			shortRunCount =
				clock.getMonotonicTime() - startTime < MIN_RUN_DURATION_MS ? shortRunCount + 1 : 0;
		}
	}

	private createListener(stopSignal: AbortSignal): RecognitionListener {
		return {
			onStart: () => {
				if (stopSignal.aborted || this.listeningStartTime !== undefined) return;
				this.listeningStartTime = this.options.services.clock.getMonotonicTime();
				this.state.setValue({ status: "listening" });
			},
			onInterimText: (text) => {
				this.transcript.setInterimText(text);
				this.options.onSpeech();
			},
			onFinalText: (text) => {
				this.transcript.finishUtterance(text);
				this.options.onSpeech();
			},
			onLevel: (level) => {
				this.level = level;
			},
		};
	}

	private markPaused(failure?: Failure): void {
		this.previousDurationMs = this.getDurationMs();
		this.listeningStartTime = undefined;
		this.level = 0;
		this.state.setValue({ status: "paused", failure });
	}
}
