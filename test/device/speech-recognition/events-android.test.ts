// The event orders follow ExpoSpeechService.kt.
import { Platform } from "react-native";
import { nativeSpeechRecognition } from "./native-module";
import {
	createErrorEvent,
	createFinalEvent,
	createInterimEvent,
	createRecognitionServices,
	emitEvents,
	OPTIONS,
	readLibrarySource,
	startDictation,
} from "./recognition-fixture";

const SOURCE_DIRECTORY = "android/src/main/java/expo/modules/speechrecognition";
const START_EVENTS = ["audiostart", "start"];
const END_EVENTS = ["audioend", "end"];

const apiLevel = jest.spyOn(Platform, "Version", "get");

beforeEach(() => apiLevel.mockReturnValue(33));

test("each word appears once across segments and a restart after silence", async () => {
	const { dictation } = await startDictation();

	await emitEvents(...START_EVENTS, "speechstart", createInterimEvent("the turbine"));
	await emitEvents("speechend", createFinalEvent("The turbine was late."));
	await emitEvents("speechstart", createInterimEvent(" The mill"));
	await emitEvents("nomatch", createErrorEvent("no-speech"), ...END_EVENTS);
	await emitEvents(...START_EVENTS, "speechstart", createFinalEvent("closed."));

	expect(dictation.transcript.getText()).toBe("The turbine was late. The mill closed.");
});

test("the final result that follows stop is kept", async () => {
	const { dictation } = await startDictation();
	await emitEvents(...START_EVENTS, createInterimEvent("the mill"));

	const pausing = dictation.pauseListening();
	await emitEvents(createFinalEvent("The mill closed."), ...END_EVENTS);
	await pausing;

	expect(dictation.transcript.getText()).toBe("The mill closed.");
});

test("a second end event does not end the next recognition", async () => {
	await startDictation();

	await emitEvents(...START_EVENTS, ...END_EVENTS, ...END_EVENTS);

	expect(nativeSpeechRecognition.start).toHaveBeenCalledTimes(2);
});

test("a client error after stop is not a failure", async () => {
	const { dictation } = await startDictation();
	await emitEvents(...START_EVENTS);

	void dictation.pauseListening();
	await emitEvents(createErrorEvent("client"), ...END_EVENTS);

	expect(dictation.state.getValue()).toEqual({ status: "paused" });
});

test("dictation is refused below Android 13", async () => {
	apiLevel.mockReturnValue(32);

	const { dictation } = await startDictation();

	expect(dictation.state.getValue().failure.code).toBe("speechSystemTooOld");
	expect(nativeSpeechRecognition.start).not.toHaveBeenCalled();
});

test("transcription is refused below Android 13", async () => {
	apiLevel.mockReturnValue(32);
	const { speechRecognition } = createRecognitionServices();

	await expect(
		speechRecognition.transcribeSegment(new Uint8Array(2), OPTIONS, new AbortController().signal),
	).rejects.toMatchObject({ code: "speechSystemTooOld" });
});

test("a device without an on-device recognizer is refused", async () => {
	nativeSpeechRecognition.supportsOnDeviceRecognition.mockReturnValueOnce(false);

	const { dictation } = await startDictation();

	expect(dictation.state.getValue().failure.code).toBe("speechUnavailable");
});

test("a language that is not downloaded is refused", async () => {
	const { dictation } = await startDictation({ locale: "de-DE", hints: [] });

	expect(dictation.state.getValue().failure.code).toBe("speechLanguageNotInstalled");
});

test("downloadLanguage asks the system for the offline model", async () => {
	await createRecognitionServices().speechRecognition.downloadLanguage("de-DE");

	expect(nativeSpeechRecognition.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
		locale: "de-DE",
	});
});

test("the patched library logs no transcript", () => {
	expect(readLibrarySource(`${SOURCE_DIRECTORY}/ExpoSpeechService.kt`)).toContain(
		"private fun log(message: String) = Unit",
	);
});

test("the patched library lists no language that needs a server", () => {
	expect(readLibrarySource(`${SOURCE_DIRECTORY}/ExpoSpeechRecognitionModule.kt`)).not.toContain(
		"onlineLanguages",
	);
});
