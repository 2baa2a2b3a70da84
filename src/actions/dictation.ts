import { v4 as createId } from "uuid";
import type { DocumentController } from "@/src/editor/document-controller";
import type { RecognitionOptions } from "@/src/services/speech-recognition";
import type { FormKey } from "@/src/session/form-drafts";
import type { UnlockedVault } from "@/src/session/unlocked-vault";
import { insertIntoBody } from "@/src/speech/dictation/insertion";
import { insertRecord } from "@/src/stores/changes";
import { getSettings } from "@/src/stores/settings";

/** Apple's limit for `contextualStrings`. */
const MAX_HINT_COUNT = 100;

export type DictationDraft<Target> = {
	readonly text: string;
	/** Identifies the selection that `text` replaces. */
	readonly target?: Target;
};

/** Returns the chosen language, with the names and then the aliases of the project's entities. */
export async function loadRecognitionOptions(
	{ store }: UnlockedVault,
	projectId: string | undefined,
): Promise<RecognitionOptions> {
	const entities = projectId ? (await store.loadRecords("entities", projectId)).records : [];
	const hints = new Set([
		...entities.map(({ name }) => name),
		...entities.flatMap(({ aliases }) => aliases),
	]);
	return { locale: getSettings(store).speechLocale, hints: [...hints].slice(0, MAX_HINT_COUNT) };
}

/** Pauses playback and returns the options to listen with. Rejects with `recordingInProgress`. */
export async function prepareDictation(
	vault: UnlockedVault,
	projectId: string | undefined,
): Promise<RecognitionOptions> {
	vault.audioFocus.requestFocus();
	return loadRecognitionOptions(vault, projectId);
}

export function insertDictation(controller: DocumentController, text: string): Promise<void> {
	return controller.applyChange((transform, selection) =>
		insertIntoBody(transform, selection, text),
	);
}

/** Stores a form draft ahead of any lock, because the system can end an app in the background. */
export function saveDictationDraft(
	{ store }: UnlockedVault,
	draftKey: FormKey,
	values: DictationDraft<unknown>,
): Promise<void> {
	return store.commitChangesWithRetry([
		insertRecord("formDrafts", { id: createId(), ...draftKey, values }),
	]);
}

/** Returns whether `locale` is installed now. The system may instead download it later. */
export async function installSpeechLanguage(
	{ services: { speechRecognition } }: UnlockedVault,
	locale: string,
): Promise<boolean> {
	await speechRecognition.downloadLanguage(locale);
	const languages = await speechRecognition.listLanguages();
	return languages.some((language) => language.locale === locale && language.isInstalled);
}
