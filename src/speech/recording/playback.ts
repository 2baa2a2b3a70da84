import type { ByteSource } from "@/src/converter/conversion";
import { type Failure, hasErrorCode, throwIfAborted, toFailure } from "@/src/services/app-error";
import type { AudioPlayer } from "@/src/services/audio";
import { createObservable } from "@/src/services/observable";
import type { AudioFocus } from "../audio-focus";
import { readSegment, toDurationMs } from "./pcm";

/** The most audio that is decrypted at a time. */
const MAX_SEGMENT_MS = 60_000;

interface PlaybackState {
	readonly isPlaying: boolean;
	readonly positionMs: number;
	readonly speed: number;
	/** Why playback paused by itself. */
	readonly failure?: Failure;
}

interface PlaybackOptions {
	readonly audioFocus: AudioFocus;
	readonly audioPlayer: AudioPlayer;
	openAudio(): Promise<ByteSource>;
}

/** Plays a recording from any position, one segment at a time. */
export class Playback {
	readonly state = createObservable<PlaybackState>({ isPlaying: false, positionMs: 0, speed: 1 });
	private abortController?: AbortController;

	constructor(
		readonly durationMs: number,
		private readonly options: PlaybackOptions,
	) {}

	/** At the end of the recording, it starts again from the beginning. */
	startPlayback(): void {
		const { positionMs } = this.state.getValue();
		this.playFromPosition(positionMs < this.durationMs ? positionMs : 0);
	}

	pausePlayback(): void {
		this.abortController?.abort();
		this.updateState({ isPlaying: false });
	}

	setPosition(requestedMs: number): void {
		const positionMs = Math.min(Math.max(0, Math.round(requestedMs)), this.durationMs);
		if (this.state.getValue().isPlaying) this.playFromPosition(positionMs);
		else this.updateState({ positionMs });
	}

	setSpeed(speed: number): void {
		this.updateState({ speed });
		this.setPosition(this.state.getValue().positionMs);
	}

	private playFromPosition(positionMs: number): void {
		this.abortController?.abort();
		this.abortController = new AbortController();
		const { signal } = this.abortController;
		this.updateState({ isPlaying: true, positionMs, failure: undefined });
		this.playSegments(signal).catch((error) => {
			if (signal.aborted) return;
			this.pausePlayback();
			if (!hasErrorCode(error, "aborted")) this.updateState({ failure: toFailure(error) });
		});
	}

	private async playSegments(signal: AbortSignal): Promise<void> {
		const { audioFocus, audioPlayer, openAudio } = this.options;
		audioFocus.holdFocus(signal, () => this.pausePlayback());
		const audio = await openAudio();
		throwIfAborted(signal);
		while (this.state.getValue().positionMs < this.durationMs) {
			const { positionMs: startMs, speed } = this.state.getValue();
			const pcm = await readSegment(audio, { startMs, endMs: this.durationMs }, MAX_SEGMENT_MS);
			const onPosition = (offsetMs: number): void =>
				this.updateState({ positionMs: startMs + Math.round(offsetMs) });
			await audioPlayer.playSegment({ pcm, speed, onPosition }, signal);
			throwIfAborted(signal);
			onPosition(toDurationMs(pcm.length));
		}
		this.pausePlayback();
	}

	private updateState(changes: Partial<PlaybackState>): void {
		this.state.setValue({ ...this.state.getValue(), ...changes });
	}
}
