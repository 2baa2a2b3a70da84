// The event orders follow ExpoSpeechRecognizer.swift and ExpoSpeechRecognitionModule.swift.
import { nativeSpeechRecognition } from "./native-module";
import {
	createErrorEvent,
	createFinalEvent,
	createInterimEvent,
	emitEvents,
	readLibrarySource,
	startDictation,
} from "./recognition-fixture";

const START_EVENTS = ["start", "audiostart"];
const END_EVENTS = ["audioend", "end"];

test.each([
	[
		"iOS 18 sends a final per utterance and an empty one last",
		[
			createInterimEvent("The turbine was"),
			createFinalEvent("The turbine was late."),
			createInterimEvent(" The"),
			createFinalEvent(" The mill closed."),
			["result", { isFinal: true, results: [] }],
		],
	],
	[
		"the last final is repeated",
		[
			createFinalEvent("The turbine was late."),
			createFinalEvent(" The mill closed."),
			createFinalEvent(" The mill closed."),
		],
	],
	[
		"iOS 17 extends one transcript",
		[
			createInterimEvent("The turbine was late.", 0.9),
			createInterimEvent("The turbine was late. The"),
			createFinalEvent("The turbine was late. The mill closed."),
		],
	],
	[
		"the transcript resets after a pause without a final (jamsch/expo-speech-recognition#22)",
		[
			createInterimEvent("The turbine was late."),
			createInterimEvent("The"),
			createInterimEvent("The mill closed."),
			"nomatch",
		],
	],
])("each word appears once when %s", async (_description, events) => {
	const { dictation } = await startDictation();

	await emitEvents(...START_EVENTS, ...events, ...END_EVENTS);

	expect(dictation.transcript.getText()).toBe("The turbine was late. The mill closed.");
});

test("a one-word utterance survives a reset", async () => {
	const { dictation } = await startDictation();

	await emitEvents(
		...START_EVENTS,
		createInterimEvent("Yes.", 0.9),
		createInterimEvent("Yesterday"),
	);

	expect(dictation.transcript.getText()).toBe("Yes. Yesterday");
});

async function interruptDictation() {
	const { dictation } = await startDictation();
	await emitEvents(
		...START_EVENTS,
		createInterimEvent("She said"),
		createErrorEvent("interrupted"),
		...END_EVENTS,
	);
	return dictation;
}

test("a phone call pauses dictation", async () => {
	const dictation = await interruptDictation();

	expect(dictation.state.getValue()).toMatchObject({
		status: "paused",
		failure: { code: "speechInterrupted" },
	});
});

test("a phone call keeps the interim text", async () => {
	const dictation = await interruptDictation();

	expect(dictation.transcript.getText()).toBe("She said");
});

test("a listed locale without on-device support is refused", async () => {
	const { dictation } = await startDictation();

	await emitEvents(createErrorEvent("language-not-supported"), ...END_EVENTS);

	expect(dictation.state.getValue().failure.code).toBe("speechLanguageUnsupported");
});

test("a start error without an end event is reported", async () => {
	const { dictation, clock } = await startDictation();
	await emitEvents(createErrorEvent("not-allowed"));

	clock.advanceTime(2_000);
	await emitEvents();

	expect(dictation.state.getValue().failure.code).toBe("microphoneDenied");
});

test("the audio session is restored afterwards", async () => {
	await startDictation();

	await emitEvents(...START_EVENTS, ...END_EVENTS);

	expect(nativeSpeechRecognition.setCategoryIOS).toHaveBeenCalledWith(
		expect.objectContaining({ category: "playback", mode: "default" }),
	);
});

test("the patched library cannot fall back to a server", () => {
	const source = readLibrarySource("ios/ExpoSpeechRecognizer.swift");

	expect(source).toMatch(/guard recognizer\.supportsOnDeviceRecognition else \{\s+throw/);
	expect(source.match(/ *request\.requiresOnDeviceRecognition = .*/g)).toEqual([
		"    request.requiresOnDeviceRecognition = true",
	]);
});
