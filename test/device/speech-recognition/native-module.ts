import { EventEmitter } from "node:events";

export const nativeEvents = new EventEmitter();

// The library replaces these two properties of the module with wrappers.
export const nativeStop = jest.fn();
export const nativeAbort = jest.fn();

export const nativeSpeechRecognition = {
	addListener: (name, listener) => {
		nativeEvents.on(name, listener);
		return { remove: () => nativeEvents.off(name, listener) };
	},
	start: jest.fn(),
	stop: nativeStop,
	abort: nativeAbort,
	supportsOnDeviceRecognition: jest.fn(() => true),
	getSupportedLocales: jest.fn(async () => ({
		locales: ["de-DE", "en-AU", "en-GB", "en-US"],
		installedLocales: ["en-GB", "en-US"],
	})),
	androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: "opened_dialog" })),
	getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
	requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
	getAudioSessionCategoryAndOptionsIOS: () => ({
		category: "playback",
		categoryOptions: [],
		mode: "default",
	}),
	setCategoryIOS: jest.fn(),
};
