import { AppError, throwIfAborted } from "@/src/services/app-error";
import type { Clock } from "@/src/services/clock";
import type {
	PersonalVoiceAccess,
	TextToSpeech,
	Voice,
	VoiceQuality,
} from "@/src/services/text-to-speech";
import type { Conditions } from "./conditions";

const WORD_DURATION_MS = 300;

const LOCALE_NAMES = new Intl.DisplayNames("en", { type: "language", languageDisplay: "standard" });

const PERSONAL_VOICE: Voice = { ...createFakeVoice("My voice", "en-GB"), isPersonal: true };
const SYSTEM_VOICES = [
	createFakeVoice("Anna", "de-DE"),
	createFakeVoice("Daniel", "en-GB"),
	createFakeVoice("Daniel", "en-GB", "enhanced"),
	createFakeVoice("Moira", "en-IE"),
	createFakeVoice("Samantha", "en-US", "enhanced"),
	createFakeVoice("Serena", "en-GB"),
	createFakeVoice("Serena", "en-GB", "premium"),
	createFakeVoice("Thomas", "fr-FR"),
];

export function createFakeVoice(
	name: string,
	locale: string,
	quality: VoiceQuality = "standard",
): Voice {
	return {
		id: `${quality}.${locale}.${name}`,
		name,
		locale,
		localeName: LOCALE_NAMES.of(locale) ?? locale,
		quality,
		isDefault: false,
		isPersonal: false,
	};
}

/** Reports words at speaking pace and makes no sound, because a browser's voices can be remote. */
export function createFakeTextToSpeech(clock: Clock, conditions: Conditions): TextToSpeech {
	let personalVoiceAccess: PersonalVoiceAccess = "undetermined";

	function listVoices(): Voice[] {
		if (conditions.isActive("noVoices")) return [];
		return personalVoiceAccess === "granted" ? [...SYSTEM_VOICES, PERSONAL_VOICE] : SYSTEM_VOICES;
	}

	return {
		loadVoiceCatalog: async () => ({
			voices: listVoices(),
			deviceLocale: "en-GB",
			personalVoiceAccess,
		}),
		async requestPersonalVoiceAccess() {
			personalVoiceAccess = conditions.isActive("permissionDenied") ? "denied" : "granted";
		},
		async speakUtterance({ text, voiceId, speed, onWord }, signal) {
			if (!listVoices().some(({ id }) => id === voiceId))
				throw new AppError("voiceUnavailable", `voiceId ${voiceId} is not in the catalog`);
			for (const { index } of text.matchAll(/\S+/g)) {
				onWord?.(index);
				await new Promise<void>((resolve) => clock.startTimer(resolve, WORD_DURATION_MS / speed));
				throwIfAborted(signal);
			}
		},
	};
}
