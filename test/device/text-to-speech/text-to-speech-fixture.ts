import { ManualClock } from "@/dev/fakes/manual-clock";
import { createFakeVoice } from "@/dev/fakes/text-to-speech";
import { createTextToSpeech } from "@/src/device/text-to-speech";
import { nativeCarrelVoices, nativeSpeech } from "./native-modules";

/** Loads the catalog of a device that has one voice. */
export async function createTestAdapter(voiceFields = {}) {
	const voice = {
		...createFakeVoice("Daniel", "en-GB"),
		isInstalled: true,
		isNovelty: false,
		requiresNetwork: false,
		...voiceFields,
	};
	nativeCarrelVoices.getVoicesAsync.mockResolvedValue([voice]);
	nativeSpeech.getVoices.mockResolvedValue([{ identifier: voice.id }]);
	const clock = new ManualClock(0);
	const textToSpeech = createTextToSpeech(clock);
	const catalog = await textToSpeech.loadVoiceCatalog();

	function startUtterance(speed = 1) {
		const controller = new AbortController();
		const onWord = jest.fn();
		const utterance = { text: "It was late.", voiceId: voice.id, speed, onWord };
		return {
			controller,
			onWord,
			result: textToSpeech.speakUtterance(utterance, controller.signal),
		};
	}

	return { catalog, clock, startUtterance, textToSpeech, voice };
}

/** Emits an event of `SpeechModule` for the utterance at `utteranceIndex`. */
export function emitSpeechEvent(name, { utteranceIndex = 0, ...fields } = {}) {
	const [id] = nativeSpeech.speak.mock.calls[utteranceIndex];
	nativeSpeech.emit(`Exponent.speaking${name}`, { id, ...fields });
}

export function getSpeakOptions() {
	return nativeSpeech.speak.mock.lastCall[2];
}
