import { nativeSpeech } from "./native-modules";
import { createTestAdapter, emitSpeechEvent, getSpeakOptions } from "./text-to-speech-fixture";

test("an utterance names its voice", async () => {
	const { startUtterance, voice } = await createTestAdapter();

	startUtterance();

	expect(getSpeakOptions().voice).toBe(voice.id);
});

test("an utterance reports each word, then resolves", async () => {
	const { startUtterance } = await createTestAdapter();
	const { result, onWord } = startUtterance();

	emitSpeechEvent("Started");
	emitSpeechEvent("WillSayNextString", { charIndex: 0, charLength: 2 });
	emitSpeechEvent("WillSayNextString", { charIndex: 3, charLength: 3 });
	emitSpeechEvent("Done");

	await result;
	expect(onWord.mock.calls).toEqual([[0], [3]]);
});

test("aborting stops the engine without waiting for an event", async () => {
	const { startUtterance } = await createTestAdapter();
	const { result, controller } = startUtterance();
	emitSpeechEvent("Started");

	controller.abort();

	await expect(result).rejects.toMatchObject({ code: "aborted" });
	expect(nativeSpeech.stop).toHaveBeenCalledTimes(1);
});

test("the late events of an aborted utterance are ignored", async () => {
	const { startUtterance } = await createTestAdapter();
	const first = startUtterance();
	emitSpeechEvent("Started");
	first.controller.abort();
	const second = startUtterance();

	emitSpeechEvent("WillSayNextString", { charIndex: 3, charLength: 3 });
	emitSpeechEvent("Stopped");
	emitSpeechEvent("Started", { utteranceIndex: 1 });
	emitSpeechEvent("Done", { utteranceIndex: 1 });

	await expect(first.result).rejects.toMatchObject({ code: "aborted" });
	await expect(second.result).resolves.toBeUndefined();
	expect(first.onWord).not.toHaveBeenCalled();
});

test("a stop that the app did not request is an interruption", async () => {
	const { startUtterance } = await createTestAdapter();
	const { result } = startUtterance();

	emitSpeechEvent("Started");
	emitSpeechEvent("Stopped");

	await expect(result).rejects.toMatchObject({ code: "textToSpeechInterrupted" });
});

test("a started utterance has no timeout", async () => {
	const { startUtterance, clock } = await createTestAdapter();
	const { result } = startUtterance();

	emitSpeechEvent("Started");
	clock.advanceTime(60_000);
	emitSpeechEvent("Done");

	await expect(result).resolves.toBeUndefined();
});
