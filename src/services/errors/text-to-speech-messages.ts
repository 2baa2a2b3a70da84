import type { MessageTable } from "./message-table";

export const TEXT_TO_SPEECH_MESSAGES = {
	noOfflineVoice:
		"This device has no voice that works offline, and Carrel never sends your words to an online voice. Download one in your device’s text-to-speech settings.",
	voiceUnavailable: "That voice is no longer on this device. Choose another in Settings.",
	noTextToSpeak: "There is nothing to read yet. Write something first.",
	textToSpeechInterrupted: "A call or another app interrupted the voice.",
	textToSpeechFailed: "The voice could not speak. Try again, or choose another voice.",
} satisfies MessageTable;
