import { EventEmitter } from "node:events";

export const nativeCarrelMemory = { getAvailableByteCount: jest.fn() };

export const nativeDevice = { totalMemory: 8_000_000_000 };

export const appleStreamEvents = new EventEmitter();

function createEventSource(eventName) {
	return (listener) => {
		appleStreamEvents.on(eventName, listener);
		return { remove: () => appleStreamEvents.off(eventName, listener) };
	};
}

export const nativeAppleModel = {
	isAvailable: jest.fn(() => true),
	generateStream: jest.fn(() => "stream-1"),
	cancelStream: jest.fn(),
	onStreamUpdate: createEventSource("update"),
	onStreamComplete: createEventSource("complete"),
	onStreamError: createEventSource("failure"),
};

/** Android links none of these, so importing the package throws there. */
export const APPLE_TURBO_MODULES = process.env.EXPO_OS === "ios" && {
	NativeAppleEmbeddings: {},
	NativeAppleLLM: nativeAppleModel,
	NativeAppleSpeech: {},
	NativeAppleTranscription: {},
	NativeAppleUtils: {},
};
