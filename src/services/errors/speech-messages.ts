import type { MessageTable } from "./message-table";

export const SPEECH_MESSAGES = {
	microphoneDenied:
		"Carrel needs the microphone to hear you. Allow it in your device’s settings. What you say stays on this device.",
	speechUnavailable:
		"This device cannot turn speech into text by itself, and Carrel never sends your voice to a server. Check that dictation is turned on in your device’s settings.",
	speechSystemTooOld:
		"Turning speech into text needs Android 13 or later. Earlier versions may send your voice to a server, so Carrel does not use them.",
	speechLanguageUnsupported:
		"This device cannot recognise that language without a server, so Carrel will not use it. Choose another language.",
	speechLanguageNotInstalled:
		"That language is not on this device yet. Download it once and it works offline.",
	speechDownloadFailed:
		"The language could not be downloaded. Check your connection and try again.",
	speechInterrupted: "A call or another app took over the microphone.",
	speechFailed: "Speech recognition stopped unexpectedly. Try again.",
} satisfies MessageTable;
