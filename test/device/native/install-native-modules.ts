import { NativeModules, TurboModuleRegistry } from "react-native";
import { nativeAudio, nativeKeepAwake } from "../audio/native-module";
import * as modelModules from "../local-model/native-modules";
import { nativeSpeechRecognition } from "../speech-recognition/native-module";
import { nativeCarrelVoices, nativeSpeech } from "../text-to-speech/native-modules";
import { nativeAes, nativeCrypto, nativePbkdf2 } from "./crypto-modules";
import { nativeTcpSockets, nativeZeroconf } from "./network-modules";
import { nativeSqlite } from "./sqlite-module";
import { nativeSyncDirectory } from "./sync-directory-module";
import * as systemModules from "./system-modules";

const EXPO_MODULES = {
	CarrelKeyboard: systemModules.nativeCarrelKeyboard,
	CarrelMemory: modelModules.nativeCarrelMemory,
	CarrelSyncDirectory: nativeSyncDirectory,
	CarrelSystem: systemModules.nativeCarrelSystem,
	CarrelVoices: nativeCarrelVoices,
	ExpoAudio: nativeAudio,
	ExpoCrypto: nativeCrypto,
	ExpoCryptoAES: nativeAes,
	ExpoDevice: modelModules.nativeDevice,
	ExpoDocumentPicker: systemModules.nativeDocumentPicker,
	ExpoKeepAwake: nativeKeepAwake,
	ExpoLocalAuthentication: systemModules.nativeLocalAuthentication,
	ExpoNetwork: systemModules.nativeNetwork,
	ExpoPrint: systemModules.nativePrint,
	ExpoScreenCapture: systemModules.nativeScreenCapture,
	ExpoSecureStore: systemModules.nativeSecureStore,
	ExpoSharing: systemModules.nativeSharing,
	ExpoSpeech: nativeSpeech,
	ExpoSpeechRecognition: nativeSpeechRecognition,
	ExpoSQLite: nativeSqlite,
	ExpoWebBrowser: systemModules.nativeWebBrowser,
};

const TURBO_MODULES = {
	...modelModules.APPLE_TURBO_MODULES,
	DevSettings: { addListener: jest.fn(), removeListeners: jest.fn() },
	QuickBase64: {},
	RNCWebViewModule: systemModules.nativeWebViewModule,
	SourceCode: { getConstants: () => ({ scriptURL: "file:///main.jsbundle" }) },
};

// Modules that are not listed keep the fakes of jest-expo, such as its in-memory file system.
const expoModulesCore = require("expo-modules-core");
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) => EXPO_MODULES[name] ?? requireNativeModule(name);

Object.assign(NativeModules, { RNZeroconf: nativeZeroconf, TcpSockets: nativeTcpSockets });

const { getEnforcing } = TurboModuleRegistry;
TurboModuleRegistry.getEnforcing = (name) => TURBO_MODULES[name] ?? getEnforcing(name);

jest.doMock("react-native-nitro-modules", () => ({
	NitroModules: { createHybridObject: (name) => (name === "Pbkdf2" ? nativePbkdf2 : {}) },
}));

jest.doMock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Hermes has no global `crypto`.
Object.defineProperty(globalThis, "crypto", { value: undefined, configurable: true });
