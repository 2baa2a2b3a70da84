import type { DocumentController } from "@/src/editor/document-controller";
import { AppError } from "@/src/services/app-error";
import type { PersonalVoiceAccess, Voice } from "@/src/services/text-to-speech";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { TextToSpeechPlayer } from "@/src/speech/text-to-speech/player";
import { findPlaybackStart } from "@/src/speech/text-to-speech/sentence-sequence";
import { getNextSpeed } from "@/src/speech/text-to-speech/speeds";
import {
	findActiveVoice,
	getSampleText,
	listVoiceEntries,
	type VoiceEntry,
} from "@/src/speech/text-to-speech/voice-list";
import { getSettings } from "@/src/stores/settings";
import { updateSettings } from "./settings";

export interface VoiceOptions {
	readonly entries: readonly VoiceEntry[];
	readonly personalVoiceAccess: PersonalVoiceAccess;
}

export async function loadVoiceOptions({ services }: UnlockedVault): Promise<VoiceOptions> {
	const catalog = await services.textToSpeech.loadVoiceCatalog();
	return { entries: listVoiceEntries(catalog), personalVoiceAccess: catalog.personalVoiceAccess };
}

/** Closes the keyboard and prepares a player, which is silent until it is opened. */
export async function createTextToSpeechPlayer(
	vault: UnlockedVault,
	controller: DocumentController,
): Promise<TextToSpeechPlayer> {
	controller.sendCommand({ type: "blur" });
	vault.audioFocus.requestFocus();
	const [{ body, selection }, { entries }] = await Promise.all([
		controller.readState(),
		loadVoiceOptions(vault),
	]);
	const start = findPlaybackStart(body, selection);
	if (!start) throw new AppError("noTextToSpeak", `document ${controller.documentId} has no words`);
	const { textToSpeechVoiceId, textToSpeechSpeed } = getSettings(vault.store);
	const voice = findActiveVoice(entries, textToSpeechVoiceId);
	if (!voice) throw new AppError("noOfflineVoice", "the voice catalog has no usable voice");
	return new TextToSpeechPlayer(
		vault.services,
		vault.audioFocus,
		controller,
		start,
		voice,
		textToSpeechSpeed,
	);
}

/** Applies the next speed at once, and stores it for later playback. */
export function cyclePlayerSpeed(vault: UnlockedVault, player: TextToSpeechPlayer): Promise<void> {
	const speed = getNextSpeed(player.state.getValue().speed);
	player.setSpeed(speed);
	return updateSettings(vault, { textToSpeechSpeed: speed });
}

export async function playVoiceSample(
	{ audioFocus, services, store }: UnlockedVault,
	voice: Voice,
	signal: AbortSignal,
): Promise<void> {
	audioFocus.requestFocus();
	const speed = getSettings(store).textToSpeechSpeed;
	return services.textToSpeech.speakUtterance(
		{ text: getSampleText(voice), voiceId: voice.id, speed },
		signal,
	);
}
