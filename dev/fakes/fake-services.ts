import type { Services } from "@/src/services/services";
import { createFakeAudioPlayer, createFakeAudioRecorder } from "./audio";
import { createFakeBiometrics } from "./biometrics";
import { observeIsInactive } from "./conditions";
import { createWebCryptography } from "./cryptography";
import { createFakeDatabase, type FakeDatabase } from "./database";
import { createFakeDocumentPicker } from "./document-picker";
import { createFakeEntitlements } from "./entitlements";
import type { FakeDevice } from "./fake-device";
import { createFakeFiles } from "./files";
import { createFakeHttpTransport } from "./http";
import { createFakeKeychain } from "./keychain";
import { createFakeLocalModel } from "./local-model";
import { createFakeLocalNetwork } from "./local-network";
import { createFakePreferences } from "./preferences";
import { createFakeShareSheet } from "./share-sheet";
import { createFakeSpeechRecognition } from "./speech-recognition";
import { createFakeSyncDirectory } from "./sync-directory";
import { createFakeTextToSpeech } from "./text-to-speech";

/** Builds the services of one app launch. Calling it again with the same `device` is a restart. */
export function createFakeServices(device: FakeDevice): Services & { database: FakeDatabase } {
	const { clock, conditions, disk, isAppActive, systemUi, WebViewHost } = device;
	return {
		audioPlayer: createFakeAudioPlayer(device),
		audioRecorder: createFakeAudioRecorder(device),
		biometrics: createFakeBiometrics(conditions),
		browser: device.browser,
		clock,
		cryptography: device.cryptography ?? createWebCryptography(),
		database: createFakeDatabase(disk, conditions),
		documentPicker: createFakeDocumentPicker(disk, device),
		entitlements: createFakeEntitlements(conditions),
		files: createFakeFiles(disk, conditions),
		httpTransport: createFakeHttpTransport(device),
		isAppActive,
		isOnline: observeIsInactive(conditions, "offline"),
		keyboardShortcuts: device.keyboardShortcuts,
		keychain: createFakeKeychain(disk, conditions),
		localModel: createFakeLocalModel(device),
		localNetwork: createFakeLocalNetwork(device),
		pdfPrinter: device.pdfPrinter,
		preferences: createFakePreferences(disk),
		shareSheet: createFakeShareSheet(disk, conditions, device.receiveFile),
		speechRecognition: createFakeSpeechRecognition(device),
		syncDirectory: createFakeSyncDirectory(device.syncProvider ?? { disk }, conditions),
		systemUi,
		textToSpeech: createFakeTextToSpeech(clock, conditions),
		WebViewHost,
	};
}
