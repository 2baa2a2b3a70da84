import { nativeCarrelVoices } from "./native-modules";
import { createTestAdapter, getSpeakOptions } from "./text-to-speech-fixture";

test("a removed voice, for which the module emits no event, fails after a timeout", async () => {
	const { startUtterance, clock } = await createTestAdapter();
	const { result } = startUtterance();

	clock.advanceTime(10_000);

	await expect(result).rejects.toMatchObject({ code: "textToSpeechFailed" });
});

test("a novelty voice is not listed", async () => {
	const { catalog } = await createTestAdapter({ name: "Bells", isNovelty: true });

	expect(catalog.voices).toEqual([]);
});

test("listing voices does not prompt for Personal Voice", async () => {
	await createTestAdapter();

	expect(nativeCarrelVoices.requestPersonalVoiceAccessAsync).not.toHaveBeenCalled();
});

test("requesting Personal Voice shows the system's prompt", async () => {
	const { textToSpeech } = await createTestAdapter();

	await textToSpeech.requestPersonalVoiceAccess();

	expect(nativeCarrelVoices.requestPersonalVoiceAccessAsync).toHaveBeenCalledTimes(1);
});

test("speech has its own audio session", async () => {
	const { startUtterance } = await createTestAdapter();

	startUtterance();

	expect(getSpeakOptions().useApplicationAudioSession).toBe(false);
});

test.each([
	[0.75, 0.75],
	[1, 1],
	[2, 1.33],
])("a speed of %d is a rate of %d", async (speed, expectedRate) => {
	const { startUtterance } = await createTestAdapter();

	startUtterance(speed);

	expect(getSpeakOptions().rate).toBeCloseTo(expectedRate);
});
