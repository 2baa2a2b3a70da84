import type { Voice, VoiceCatalog, VoiceQuality } from "@/src/services/text-to-speech";

export type VoiceGroup = "personal" | "deviceLanguage" | "otherLanguage";

/** One real voice at its best quality, with a name to display. */
export interface VoiceEntry extends Voice {
	readonly group: VoiceGroup;
	/** The ids of all its qualities, so that a choice survives the download of a better one. */
	readonly variantIds: readonly string[];
}

const GROUP_ORDER: readonly VoiceGroup[] = ["personal", "deviceLanguage", "otherLanguage"];
const QUALITY_ORDER: readonly VoiceQuality[] = ["premium", "enhanced", "standard"];
/** iOS appends the localized quality to a name, as in "Daniel (Enhanced)". */
const QUALITY_SUFFIX_PATTERN = /\s*[(（].*[)）]$/;

/** Lists Personal Voices, then the device's language with its own region first, then the rest. */
export function listVoiceEntries({ voices, deviceLocale }: VoiceCatalog): VoiceEntry[] {
	const entries = new Map<string, VoiceEntry>();
	for (const voice of [...voices].sort(compareQuality)) {
		const name = getDisplayName(voice, voices);
		const key = voice.isPersonal ? voice.id : `${voice.locale}/${name}`;
		const group = getGroup(voice, deviceLocale);
		const bestEntry = entries.get(key) ?? { ...voice, name, group, variantIds: [] };
		entries.set(key, {
			...bestEntry,
			isDefault: bestEntry.isDefault || voice.isDefault,
			variantIds: [...bestEntry.variantIds, voice.id],
		});
	}
	return [...entries.values()].sort(
		(first, second) =>
			GROUP_ORDER.indexOf(first.group) - GROUP_ORDER.indexOf(second.group) ||
			Number(second.locale === deviceLocale) - Number(first.locale === deviceLocale) ||
			first.localeName.localeCompare(second.localeName) ||
			compareQuality(first, second) ||
			Number(second.isDefault) - Number(first.isDefault) ||
			first.name.localeCompare(second.name),
	);
}

/** Returns the chosen voice, or else the entry that best suits the device's language. */
export function findActiveVoice(
	entries: readonly VoiceEntry[],
	chosenVoiceId: string | null,
): VoiceEntry | undefined {
	return (
		entries.find(({ variantIds }) => variantIds.some((id) => id === chosenVoiceId)) ??
		entries.find(({ group }) => group === "deviceLanguage") ??
		entries.find(({ isDefault }) => isDefault) ??
		entries[0]
	);
}

export function getSampleText({ locale }: Voice): string {
	// A voice of any language reads digits in that language.
	return getLanguage(locale) === "en"
		? "This is how your writing will sound when I read it aloud."
		: "1, 2, 3, 4, 5, 6, 7.";
}

/** Numbers the unnamed voices of each locale. */
function getDisplayName(voice: Voice, voices: readonly Voice[]): string {
	if (voice.isPersonal) return voice.name;
	if (voice.name !== "") return voice.name.replace(QUALITY_SUFFIX_PATTERN, "");
	const precedingVoices = voices.filter(
		({ id, locale }) => locale === voice.locale && id < voice.id,
	);
	return `Voice ${precedingVoices.length + 1}`;
}

function getGroup({ isPersonal, locale }: Voice, deviceLocale: string): VoiceGroup {
	if (isPersonal) return "personal";
	return getLanguage(locale) === getLanguage(deviceLocale) ? "deviceLanguage" : "otherLanguage";
}

function getLanguage(locale: string): string {
	return locale.replace(/-.*/, "");
}

function compareQuality(first: Voice, second: Voice): number {
	return QUALITY_ORDER.indexOf(first.quality) - QUALITY_ORDER.indexOf(second.quality);
}
