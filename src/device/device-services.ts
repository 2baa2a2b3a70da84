import { systemClock } from "@/src/services/clock";
import type { Services } from "@/src/services/services";
import { observeIsAppActive } from "./app-state";
import { createAudioPlayer } from "./audio/player";
import { createAudioRecorder } from "./audio/recorder";
import { biometrics } from "./biometrics";
import { browser } from "./browser";
import { observeIsOnline } from "./connectivity";
import { cryptography, installCryptoPolyfill } from "./cryptography";
import { createDatabase } from "./database";
import { createDocumentPicker } from "./document-picker";
import { entitlements } from "./entitlements";
import { createFiles } from "./files";
import { sendHttpRequest } from "./http-transport";
import { keyboardShortcuts } from "./keyboard-shortcuts";
import { createKeychain } from "./keychain";
import { createLocalModelServices } from "./local-model/local-model-services";
import { createLocalNetwork } from "./local-network/local-network";
import { createPdfPrinter } from "./pdf-printer";
import { preferences } from "./preferences";
import { createShareSheet } from "./share-sheet";
import { createSpeechRecognition } from "./speech-recognition/speech-recognition";
import { createSyncDirectory } from "./sync-directory";
import { systemUi } from "./system-ui";
import { createTemporaryFiles } from "./temporary-files";
import { createTextToSpeech } from "./text-to-speech";
import { WebViewHost } from "./webview-host";

/** Call once per process: it installs a global polyfill and listeners that are never removed. */
export function createDeviceServices(): Services {
	installCryptoPolyfill();
	const temporaryFiles = createTemporaryFiles();
	return {
		audioPlayer: createAudioPlayer(),
		audioRecorder: createAudioRecorder(systemClock),
		biometrics,
		browser,
		clock: systemClock,
		cryptography,
		database: createDatabase(),
		documentPicker: createDocumentPicker(temporaryFiles),
		entitlements,
		files: createFiles(temporaryFiles),
		httpTransport: sendHttpRequest,
		isAppActive: observeIsAppActive(),
		isOnline: observeIsOnline(),
		keyboardShortcuts,
		keychain: createKeychain(),
		localModel: createLocalModelServices(),
		localNetwork: createLocalNetwork(systemClock),
		pdfPrinter: createPdfPrinter(temporaryFiles),
		preferences,
		shareSheet: createShareSheet(temporaryFiles, systemClock),
		speechRecognition: createSpeechRecognition(systemClock),
		syncDirectory: createSyncDirectory(systemClock),
		systemUi,
		textToSpeech: createTextToSpeech(systemClock),
		WebViewHost,
	};
}
