import { AppError } from "@/src/services/app-error";
import { createObservable, type Unsubscribe } from "@/src/services/observable";
import type { Recording } from "./recording/recording";

/** Shares the device's one audio session. A recording keeps it, and playback gives it up. */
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

	subscribeToRequests(listener: () => void): Unsubscribe {
		return this.requestCount.subscribe(listener);
	}
}
