import { createFakeVoice } from "@/dev/fakes/text-to-speech";
import { findActiveVoice, listVoiceEntries } from "@/src/speech/text-to-speech/voice-list";

const DANIEL = createFakeVoice("Daniel", "en-GB");
const SERENA = createFakeVoice("Serena", "en-GB", "premium");
const PERSONAL = { ...createFakeVoice("Mine", "en-US"), isPersonal: true };

function listEntries(...voices) {
	return listVoiceEntries({ voices, deviceLocale: "en-GB", personalVoiceAccess: "granted" });
}

test("a voice is listed once, at its best quality", () => {
	const premium = createFakeVoice("Daniel (Premium)", "en-GB", "premium");
	const enhanced = createFakeVoice("Daniel (Enhanced)", "en-GB", "enhanced");

	expect(listEntries(DANIEL, premium, enhanced)).toMatchObject([
		{ id: premium.id, name: "Daniel" },
	]);
});

test("voices with one name in two locales are two voices", () => {
	expect(listEntries(DANIEL, createFakeVoice("Daniel", "fr-FR"))).toHaveLength(2);
});

test("the order is Personal Voice, the device's region, its language, other languages", () => {
	const entries = listEntries(
		createFakeVoice("Sara", "da-DK", "premium"),
		createFakeVoice("Karen", "en-AU", "premium"),
		DANIEL,
		SERENA,
		PERSONAL,
	);

	expect(entries.map(({ name }) => name)).toEqual(["Mine", "Serena", "Daniel", "Karen", "Sara"]);
});

test("unnamed voices are numbered within their locale", () => {
	const entries = listEntries(
		{ ...createFakeVoice("", "en-GB"), id: "en-gb-x-gbb-local" },
		{ ...createFakeVoice("", "en-US"), id: "en-us-x-sfg-local" },
		{ ...createFakeVoice("", "en-GB"), id: "en-gb-x-gba-local" },
	);

	expect(entries).toMatchObject([
		{ id: "en-gb-x-gba-local", name: "Voice 1" },
		{ id: "en-gb-x-gbb-local", name: "Voice 2" },
		{ id: "en-us-x-sfg-local", name: "Voice 1" },
	]);
});

test("a choice follows its voice to a better quality", () => {
	const enhanced = createFakeVoice("Daniel", "en-GB", "enhanced");

	expect(findActiveVoice(listEntries(SERENA, DANIEL, enhanced), DANIEL.id).id).toBe(enhanced.id);
});

test.each([null, "removed"])("a choice of %p selects the best system voice", (chosenVoiceId) => {
	expect(findActiveVoice(listEntries(PERSONAL, DANIEL, SERENA), chosenVoiceId).id).toBe(SERENA.id);
});

test("the system's default is selected among voices of equal quality", () => {
	const entries = listEntries(createFakeVoice("Arthur", "en-GB"), { ...DANIEL, isDefault: true });

	expect(findActiveVoice(entries, null).id).toBe(DANIEL.id);
});

test("the system's default is selected if no voice has the device's language", () => {
	const thomas = { ...createFakeVoice("Thomas", "fr-FR"), isDefault: true };

	const entries = listEntries(createFakeVoice("Sara", "da-DK"), thomas);

	expect(findActiveVoice(entries, null).id).toBe(thomas.id);
});
