import { createObservable } from "@/src/services/observable";
import type { Preferences, Services } from "@/src/services/services";
import { decodeUtf8, encodeUtf8 } from "@/src/services/text-encoding";
import { createFakeAudioPlayer, createFakeAudioRecorder } from "./audio";
import { createFakeBiometrics, createFakeKeychain } from "./biometrics";
import { createWebCryptography } from "./cryptography";
import { createFakeDatabase, type FakeDatabase } from "./database";
import type { Disk } from "./disk";
import { createFakeDocumentPicker } from "./document-picker";
import { createFakeEntitlements } from "./entitlements";
import type { FakeDevice } from "./fake-device";
import { createFakeFiles } from "./files";
import { createFakeHttpTransport } from "./http";
import { createFakeLocalModel } from "./local-model";
import { createFakeLocalNetwork } from "./local-network";
import { createFakeShareSheet } from "./share-sheet";
import { createFakeSpeechRecognition } from "./speech-recognition";
import { createFakeSyncDirectory } from "./sync-directory";
import { createFakeTextToSpeech } from "./text-to-speech";

/** Builds the services of one app launch. Calling it again with the same `device` is a restart. */
export function createFakeServices(device: FakeDevice): Services & { database: FakeDatabase } {
	const { clock, conditions, disk, isAppActive, systemUi, WebViewHost } = device;
	const isOnline = createObservable(!conditions.isActive("offline"));
	conditions.activeNames.subscribe(() => isOnline.setValue(!conditions.isActive("offline")));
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
		isOnline,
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

function createFakePreferences(disk: Disk): Preferences {
	return {
		readPreference: async (key) => {
			const bytes = await disk.readFile(`preferences/${key}`);
			return bytes && decodeUtf8(bytes);
		},
		writePreference: (key, value) => disk.writeFile(`preferences/${key}`, encodeUtf8(value)),
	};
}
