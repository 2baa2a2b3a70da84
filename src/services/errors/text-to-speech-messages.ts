import type { MessageTable } from "./message-table";

export const TEXT_TO_SPEECH_MESSAGES = {
	noOfflineVoice:
		"No offline voice is installed, and Carrel never uses an online one. Download a voice in your device’s Accessibility settings.",
	voiceUnavailable: "That voice is no longer on this device. Choose another in Settings.",
	noTextToSpeak: "There is nothing to read yet. Write something first.",
	textToSpeechInterrupted: "A call or another app interrupted the voice.",
	textToSpeechFailed: "The voice could not speak. Try again, or choose another voice.",
} satisfies MessageTable;
