import { subscribeToAbort } from "@/src/services/abort-signal";
import { AppError } from "@/src/services/app-error";
import { createObservable } from "@/src/services/observable";
import type { Recording } from "./recording/recording";

/** Shares the device's one audio session. A request preempts playback, but never a recording. */
export class AudioFocus {
	/** Set only while the recording's job runs, which also keeps the vault open. */
	readonly activeRecording = createObservable<Recording | undefined>(undefined);
	private readonly requestCount = createObservable(0);

	/** Call it before using the microphone or the speaker. Throws `recordingInProgress`. */
	requestFocus(): void {
		if (this.activeRecording.getValue())
			throw new AppError("recordingInProgress", "activeRecording has the audio focus");
		this.requestCount.setValue(this.requestCount.getValue() + 1);
	}

	/** Requests the focus, and calls `onFocusLost` for any other request until `signal` aborts. */
	holdFocus(signal: AbortSignal, onFocusLost: () => void): void {
		this.requestFocus();
		subscribeToAbort(signal, this.requestCount.subscribe(onFocusLost));
	}
}
