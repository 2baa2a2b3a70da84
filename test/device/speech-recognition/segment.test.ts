import { File, Paths } from "expo-file-system";
import { SPEECH_BYTES_PER_SECOND } from "@/src/services/speech-recognition";
import { nativeSpeechRecognition } from "./native-module";
import {
	createErrorEvent,
	createFinalEvent,
	createInterimEvent,
	createRecognitionServices,
	emitEvents,
	OPTIONS,
	startDictation,
} from "./recognition-fixture";

const ABORT_EVENTS = [createErrorEvent("aborted"), "audioend", "end"];

const segmentFile = new File(Paths.cache, "speech-segment.wav");

/** `outcome` resolves to the transcript or to the error. */
function startSegment(services = createRecognitionServices(), pcm = Uint8Array.of(1, 2, 3, 4)) {
	const controller = new AbortController();
	const outcome = services.speechRecognition
		.transcribeSegment(pcm, OPTIONS, controller.signal)
		.catch((error) => error);
	return { services, controller, outcome };
}

test("the recognizer reads a 16 kHz mono WAV file", async () => {
	startSegment();
	await emitEvents("audiostart");

	const { uri } = nativeSpeechRecognition.start.mock.calls[0][0].audioSource;
	expect(Buffer.from(await new File(uri).bytes()).toString("hex")).toBe(
		"524946462800000057415645666d74201000000001000100803e0000007d000002001000646174610400000001020304",
	);
});

test("utterances are joined with their word times", async () => {
	const { outcome } = startSegment();

	await emitEvents(
		"audiostart",
		createFinalEvent("Yes.", [{ segment: "Yes.", startTimeMillis: 120.4 }]),
		createFinalEvent(" Twice.", [{ segment: "Twice.", startTimeMillis: 2400 }]),
		"end",
	);

	expect(await outcome).toEqual({
		text: "Yes. Twice.",
		words: [
			{ text: "Yes.", startMs: 120 },
			{ text: "Twice.", startMs: 2400 },
		],
	});
});

test("interim text without a final is kept, without word times", async () => {
	const { outcome } = startSegment();

	await emitEvents("audiostart", createInterimEvent("Cut off in the"), "end");

	expect(await outcome).toEqual({ text: "Cut off in the" });
});

test("a silent segment has an empty transcript", async () => {
	const { outcome } = startSegment();

	await emitEvents("audiostart", createErrorEvent("no-speech"), "end");

	expect((await outcome).text).toBe("");
});

test("a file that the recognizer cannot read is a failure", async () => {
	const { outcome } = startSegment();

	await emitEvents(createErrorEvent("audio-capture"), "audioend", "end");

	expect((await outcome).code).toBe("speechFailed");
});

test.each([
	["success", createFinalEvent("Yes.")],
	["failure", createErrorEvent("busy")],
])("the file is deleted after %s", async (_description, event) => {
	startSegment();
	await emitEvents("audiostart");
	expect(segmentFile.exists).toBe(true);

	await emitEvents(event, "end");

	expect(segmentFile.exists).toBe(false);
});

async function abortSegment() {
	const { controller, outcome } = startSegment();
	await emitEvents("audiostart");
	controller.abort();
	await emitEvents(...ABORT_EVENTS);
	return outcome;
}

test("an aborted segment rejects with aborted", async () => {
	expect((await abortSegment()).code).toBe("aborted");
});

test("an aborted segment leaves no file", async () => {
	await abortSegment();

	expect(segmentFile.exists).toBe(false);
});

test("a file left by a crash is deleted at launch", async () => {
	segmentFile.create({ intermediates: true, overwrite: true });

	createRecognitionServices();
	await emitEvents();

	expect(segmentFile.exists).toBe(false);
});

test("dictation preempts a segment, which then starts again", async () => {
	const { services, outcome } = startSegment();
	await emitEvents("audiostart", createFinalEvent("Recorded."));

	const { dictation } = await startDictation(OPTIONS, services);
	await emitEvents(...ABORT_EVENTS, "audiostart", createFinalEvent("Dictated."));
	void dictation.pauseListening();
	await emitEvents(
		"end",
		"audiostart",
		createFinalEvent("Recorded."),
		createFinalEvent("All."),
		"end",
	);

	expect(dictation.transcript.getText()).toBe("Dictated.");
	expect((await outcome).text).toBe("Recorded. All.");
});

test("a segment of 60 seconds is rejected", async () => {
	const pcm = new Uint8Array(60 * SPEECH_BYTES_PER_SECOND);

	expect(await startSegment(createRecognitionServices(), pcm).outcome).toBeInstanceOf(RangeError);
});
