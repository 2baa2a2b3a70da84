import { createFakeSpeechRecognition } from "@/dev/fakes/speech-recognition";
import { Dictation } from "@/src/speech/dictation/dictation";
import { createTestDevice } from "../../support/test-device";
import { waitUntil } from "../../support/wait-until";

function createDictation(overrides = {}) {
	const device = createTestDevice();
	const { clock } = device;
	const dictation = new Dictation({
		services: {
			clock,
			speechRecognition: { ...createFakeSpeechRecognition(device), ...overrides },
		},
		initialText: "",
		loadRecognitionOptions: async () => ({ locale: null, hints: [] }),
		onSpeech: jest.fn(),
	});
	return { clock, dictation };
}

async function startListening(dictation) {
	dictation.startListening();
	await waitUntil(() => dictation.state.getValue().status !== "starting");
}

test("the duration excludes pauses", async () => {
	const { clock, dictation } = createDictation();
	await startListening(dictation);
	clock.advanceTime(2_000);
	await dictation.pauseListening();
	clock.advanceTime(60_000);

	await startListening(dictation);
	clock.advanceTime(1_000);

	expect(dictation.getDurationMs()).toBe(3_000);
});

test("setting the clock does not change the duration", async () => {
	const { clock, dictation } = createDictation();
	await startListening(dictation);
	clock.advanceTime(2_000);

	clock.setTime(clock.getTime() + 60_000);

	expect(dictation.getDurationMs()).toBe(2_000);
});

test("a recognizer that always ends at once is not restarted forever", async () => {
	const { dictation } = createDictation({ recognizeSpeech: async () => undefined });

	await startListening(dictation);

	expect(dictation.state.getValue().failure.code).toBe("speechFailed");
});
