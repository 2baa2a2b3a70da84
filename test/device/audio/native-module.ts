import { EventEmitter } from "node:events";

/** Every stream and player that the adapters have constructed, oldest first. */
export const sharedObjects = [];

/** Resolves with the format that the stream delivers. */
export const startNativeStream = jest.fn(async () => ({ sampleRate: 16_000, channels: 1 }));

class SharedObject {
	events = new EventEmitter();
	release = jest.fn();

	constructor(readonly options) {
		sharedObjects.push(this);
	}

	addListener(name, listener) {
		this.events.on(name, listener);
		return { remove: () => this.events.off(name, listener) };
	}

	removeAllListeners(name) {
		this.events.removeAllListeners(name);
	}
}

class AudioStream extends SharedObject {
	stop = jest.fn();

	async start() {
		Object.assign(this, await startNativeStream());
	}
}

class AudioPlayer extends SharedObject {
	play = jest.fn();
	pause = jest.fn();
	remove = jest.fn();
	setPlaybackRate = jest.fn();
}

export const nativeAudio = {
	AudioPlayer,
	AudioRecorder: class {},
	AudioStream,
	setAudioModeAsync: jest.fn(),
};

export const nativeKeepAwake = { activate: jest.fn(), deactivate: jest.fn() };
