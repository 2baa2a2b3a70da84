import { nativeCarrelSystem } from "../native/system-modules";
import { nativeAbort, nativeSpeechRecognition, nativeStop } from "./native-module";
import {
	createFinalEvent,
	createInterimEvent,
	emitEvents,
	startDictation,
} from "./recognition-fixture";

async function getStartOptions() {
	await startDictation();
	return nativeSpeechRecognition.start.mock.lastCall[0];
}

test.each([
	["lang", "en-GB"],
	["requiresOnDeviceRecognition", true],
	["addsPunctuation", true],
	["contextualStrings", ["Ostrava"]],
])("the recognizer starts with %s = %j", async (name, expectedValue) => {
	expect(await getStartOptions()).toHaveProperty(name, expectedValue);
});

test.each(["androidRecognitionServicePackage", "recordingOptions"])(
	"the recognizer starts without %s",
	async (name) => {
		expect(await getStartOptions()).not.toHaveProperty(name);
	},
);

test("an unsupported locale is refused before the recognizer starts", async () => {
	const { dictation } = await startDictation({ locale: "cy-GB", hints: [] });

	expect(dictation.state.getValue().failure.code).toBe("speechLanguageUnsupported");
	expect(nativeSpeechRecognition.start).not.toHaveBeenCalled();
});

test.each([
	["en-GB", "en-GB"],
	["en-GB-u-hc-h23", "en-GB"],
	["en-DE", "en-US"],
	["en-AU", "en-US"],
])("device locale %s selects the installed locale %s", async (locale, expectedLocale) => {
	nativeCarrelSystem.getDeviceLocale.mockReturnValueOnce(locale);

	await startDictation({ locale: null, hints: [] });

	expect(nativeSpeechRecognition.start.mock.calls[0][0].lang).toBe(expectedLocale);
});

test("a denied microphone is reported", async () => {
	nativeSpeechRecognition.getMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });

	const { dictation } = await startDictation();

	expect(dictation.state.getValue().failure.code).toBe("microphoneDenied");
});

test("a pause during start-up stops the recognizer once it has started", async () => {
	const { dictation } = await startDictation();
	void dictation.pauseListening();
	expect(nativeStop).not.toHaveBeenCalled();

	await emitEvents("audiostart");

	expect(nativeStop).toHaveBeenCalledTimes(1);
});

async function pauseUntilTimeout() {
	const { dictation, clock } = await startDictation();
	await emitEvents("audiostart", createInterimEvent("Half a thought"));
	const pausing = dictation.pauseListening();
	clock.advanceTime(2_000);
	await pausing;
	return dictation;
}

test("a recognizer that ignores stop is aborted", async () => {
	await pauseUntilTimeout();

	expect(nativeAbort).toHaveBeenCalledTimes(1);
});

test("the interim text of a recognizer that ignores stop is kept", async () => {
	const dictation = await pauseUntilTimeout();

	expect(dictation.transcript.getText()).toBe("Half a thought");
});

test("a sentence that is spoken twice is kept twice", async () => {
	const { dictation } = await startDictation();
	const utterance = [createInterimEvent("No"), createFinalEvent("No.")];

	await emitEvents("audiostart", ...utterance, ...utterance);

	expect(dictation.transcript.getText()).toBe("No. No.");
});

test("a number that is rewritten as digits is not a new utterance", async () => {
	const { dictation } = await startDictation();

	await emitEvents(
		"audiostart",
		createInterimEvent("One hundred and twenty three"),
		createInterimEvent("123"),
	);

	expect(dictation.transcript.getText()).toBe("123");
});

test.each([
	[-2.5, 0],
	[4, 0.5],
	[10, 1],
])("volume %d is level %d", async (value, expectedLevel) => {
	const { dictation } = await startDictation();

	await emitEvents("audiostart", ["volumechange", { value }]);

	expect(dictation.getLevel()).toBe(expectedLevel);
});
