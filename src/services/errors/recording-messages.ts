import type { MessageTable } from "./message-table";

export const RECORDING_MESSAGES = {
	microphoneUnavailable: "The microphone could not be started. A call or another app may have it.",
	recordingInProgress: "A recording is in progress. Stop it in Research first.",
	recordingEmpty: "The recording ended before any sound was saved.",
	noSpeechFound: "No speech was recognised. Check the speech language in Settings.",
	playbackFailed: "The recording could not be played. Try again.",
} satisfies MessageTable;
