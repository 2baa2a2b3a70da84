export type VoiceQuality = "standard" | "enhanced" | "premium";

export type PersonalVoiceAccess = "unsupported" | "undetermined" | "denied" | "granted";

export interface Voice {
	readonly id: string;
	/** Empty on Android, where a voice has only an identifier. */
	readonly name: string;
	/** A BCP 47 tag, such as "en-GB". */
	readonly locale: string;
	/** The display name of `locale`, such as "English (United Kingdom)". */
	readonly localeName: string;
	readonly quality: VoiceQuality;
	/** The system prefers it for the device's language. */
	readonly isDefault: boolean;
	readonly isPersonal: boolean;
}

export interface VoiceCatalog {
	/** The installed voices that need no network. A voice appears once for each of its qualities. */
	readonly voices: readonly Voice[];
	readonly deviceLocale: string;
	readonly personalVoiceAccess: PersonalVoiceAccess;
}

export interface Utterance {
	/** Android accepts at most 4,000 characters. */
	readonly text: string;
	readonly voiceId: string;
	/** A multiple of the normal speed. */
	readonly speed: number;
	/** Receives the offset in `text` of each word as it starts. Some engines never call it. */
	onWord?(offset: number): void;
}

/** On-device speech synthesis. */
export interface TextToSpeech {
	loadVoiceCatalog(): Promise<VoiceCatalog>;
	/** Shows the system's prompt. The next catalog reflects the answer. */
	requestPersonalVoiceAccess(): Promise<void>;
	/**
	 * Resolves once the text has been spoken. Rejects with `voiceUnavailable` unless the voice is in
	 * the latest catalog, and otherwise with `aborted`, `textToSpeechInterrupted` or
	 * `textToSpeechFailed`.
	 */
	speakUtterance(utterance: Utterance, signal: AbortSignal): Promise<void>;
}
