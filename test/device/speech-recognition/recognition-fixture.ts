import { readFileSync } from "node:fs";
import { setImmediate } from "node:timers/promises";
import { ManualClock } from "@/dev/fakes/manual-clock";
import { createSpeechRecognition } from "@/src/device/speech-recognition/speech-recognition";
import { Dictation } from "@/src/speech/dictation/dictation";
import { nativeEvents } from "./native-module";

export const OPTIONS = { locale: "en-GB", hints: ["Ostrava"] };

export function createRecognitionServices() {
	const clock = new ManualClock(0);
	return { clock, speechRecognition: createSpeechRecognition(clock) };
}

/** Runs the real dictation logic over the production adapter. */
export async function startDictation(options = OPTIONS, services = createRecognitionServices()) {
	const dictation = new Dictation({
		services,
		initialText: "",
		loadRecognitionOptions: async () => options,
		onSpeech: jest.fn(),
	});
	dictation.startListening();
	await setImmediate();
	return { ...services, dictation };
}

export function createInterimEvent(transcript, confidence = 0) {
	return ["result", { isFinal: false, results: [{ transcript, confidence, segments: [] }] }];
}

export function createFinalEvent(transcript, segments = []) {
	return ["result", { isFinal: true, results: [{ transcript, confidence: 0.9, segments }] }];
}

export function createErrorEvent(error) {
	return ["error", { error, message: "" }];
}

/** Each event is a name, or a name and a payload. */
export async function emitEvents(...events) {
	await setImmediate();
	for (const event of events) {
		nativeEvents.emit(...[event].flat());
		await setImmediate();
	}
}

export function readLibrarySource(path) {
	return readFileSync(`node_modules/expo-speech-recognition/${path}`, "utf8");
}

afterEach(() => nativeEvents.removeAllListeners());
