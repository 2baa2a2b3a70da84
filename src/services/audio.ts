// All audio here is in the format of speech-recognition.ts: mono, 16-bit PCM at 16 kHz.

export interface RecorderListener {
	onAudio(pcm: Uint8Array): void;
	/** The system has withheld the microphone. This can repeat until the next `onAudio`. */
	onInterruption(): void;
}

export interface AudioRecorder {
	/** Rejects with `microphoneDenied`. */
	requestPermission(): Promise<void>;
	/**
	 * Keeps the screen on and delivers audio until `stopSignal` is aborted, resuming by itself after
	 * an interruption. Rejects with `microphoneUnavailable` if it cannot start.
	 */
	recordAudio(listener: RecorderListener, stopSignal: AbortSignal): Promise<void>;
}

export interface PlaybackSegment {
	readonly pcm: Uint8Array;
	/** A multiple of the normal speed. */
	readonly speed: number;
	/** Receives the offset from the start of `pcm`. */
	onPosition(positionMs: number): void;
}

export interface AudioPlayer {
	/**
	 * Resolves at the end of the segment. Rejects with `playbackFailed`, or with `aborted` if `signal`
	 * is aborted or the system pauses playback, as it does for a call.
	 */
	playSegment(segment: PlaybackSegment, signal: AbortSignal): Promise<void>;
}
