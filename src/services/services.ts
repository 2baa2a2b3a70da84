import type { AudioPlayer, AudioRecorder } from "./audio";
import type { Biometrics } from "./biometrics";
import type { Browser } from "./browser";
import type { Clock } from "./clock";
import type { Cryptography } from "./cryptography";
import type { Database } from "./database";
import type { DocumentPicker } from "./document-picker";
import type { Entitlements } from "./entitlements";
import type { Files } from "./files";
import type { HttpTransport } from "./http";
import type { KeyboardShortcuts } from "./keyboard-shortcuts";
import type { Keychain } from "./keychain";
import type { LocalModelServices } from "./local-model";
import type { LocalNetwork } from "./local-network";
import type { ReadonlyObservable } from "./observable";
import type { PdfPrinter } from "./pdf-printer";
import type { ShareSheet } from "./share-sheet";
import type { SpeechRecognition } from "./speech-recognition";
import type { SyncDirectory } from "./sync-directory";
import type { TextToSpeech } from "./text-to-speech";
import type { WebViewHost } from "./webview-host";

/** Unencrypted storage for settings that apply before unlock, such as appearance. Never rejects. */
export interface Preferences {
	readPreference(key: string): Promise<string | undefined>;
	writePreference(key: string, value: string): Promise<void>;
}

export type HapticKind = "light" | "success" | "warning";

export interface SystemUi {
	playHaptic(kind: HapticKind): void;
	copyText(text: string): Promise<void>;
	/** Opens this app's page in the system settings. */
	openSettings(): Promise<void>;
	/** Keeps the app's content out of the app switcher. */
	enableScreenPrivacy(): Promise<void>;
}

/** Everything that needs a device or the network. An entry point builds it once. */
export interface Services {
	readonly audioPlayer: AudioPlayer;
	readonly audioRecorder: AudioRecorder;
	readonly biometrics: Biometrics;
	readonly browser: Browser;
	readonly clock: Clock;
	readonly cryptography: Cryptography;
	readonly database: Database;
	readonly documentPicker: DocumentPicker;
	readonly entitlements: Entitlements;
	readonly files: Files;
	readonly httpTransport: HttpTransport;
	/** False in the background and while a system prompt covers the app. */
	readonly isAppActive: ReadonlyObservable<boolean>;
	readonly isOnline: ReadonlyObservable<boolean>;
	readonly keyboardShortcuts: KeyboardShortcuts;
	readonly keychain: Keychain;
	readonly localModel: LocalModelServices;
	readonly localNetwork: LocalNetwork;
	readonly pdfPrinter: PdfPrinter;
	readonly preferences: Preferences;
	readonly shareSheet: ShareSheet;
	readonly speechRecognition: SpeechRecognition;
	readonly syncDirectory: SyncDirectory;
	readonly systemUi: SystemUi;
	readonly textToSpeech: TextToSpeech;
	readonly WebViewHost: WebViewHost;
}
