import { EventEmitter } from "node:events";

const isIos = process.env.EXPO_OS === "ios";

export const nativeCarrelVoices = {
	getVoicesAsync: jest.fn(async () => []),
	getPersonalVoiceAccess: jest.fn(() => (isIos ? "undetermined" : "unsupported")),
	requestPersonalVoiceAccessAsync: isIos ? jest.fn() : undefined,
};

export const nativeSpeech = Object.assign(new EventEmitter(), {
	getVoices: jest.fn(async () => []),
	speak: jest.fn(),
	stop: jest.fn(),
});
