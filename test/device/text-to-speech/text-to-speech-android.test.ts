import { nativeSpeech } from "./native-modules";
import { createTestAdapter, emitSpeechEvent, getSpeakOptions } from "./text-to-speech-fixture";

describe.each([
	["needs the network", { id: "en-gb-x-gba-network", requiresNetwork: true }],
	["is not installed", { id: "en-gb-x-gba-local", isInstalled: false }],
	["is an alias for the engine's choice", { id: "en-GB-language" }],
])("a voice that %s", (_description, voiceFields) => {
	test("is not listed", async () => {
		const { catalog } = await createTestAdapter(voiceFields);

		expect(catalog.voices).toEqual([]);
	});

	test("is refused before the engine receives the text", async () => {
		const { startUtterance } = await createTestAdapter(voiceFields);

		await expect(startUtterance().result).rejects.toMatchObject({ code: "voiceUnavailable" });
		expect(nativeSpeech.speak).not.toHaveBeenCalled();
	});
});

test("a voice of another engine than the one that speaks is not listed", async () => {
	nativeSpeech.getVoices.mockResolvedValueOnce([{ identifier: "en-GB-SMTf00" }]);

	const { catalog } = await createTestAdapter({ id: "en-gb-x-gba-local" });

	expect(catalog.voices).toEqual([]);
});

test("an engine that cannot list its voices is a failure", async () => {
	nativeSpeech.getVoices.mockRejectedValueOnce(new Error("Unable to get voices"));

	await expect(createTestAdapter()).rejects.toMatchObject({ code: "textToSpeechFailed" });
});

test.each([[["Error"]], [["Started", "Error"]]])("the events %j are a failure", async (names) => {
	const { startUtterance } = await createTestAdapter();
	const { result } = startUtterance();

	for (const name of names) emitSpeechEvent(name);

	await expect(result).rejects.toMatchObject({ code: "textToSpeechFailed" });
});

test("the rate equals the speed", async () => {
	const { startUtterance } = await createTestAdapter();

	startUtterance(1.5);

	expect(getSpeakOptions().rate).toBe(1.5);
});
