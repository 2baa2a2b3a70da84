import type { GenerationRequest, GenerationResult } from "./model-route";
import type { Unsubscribe } from "./observable";
import type { ReadableFile } from "./readable-file";

export interface SystemModelInfo {
	readonly name: string;
	readonly contextTokenCount: number;
}

/** The language model that the operating system includes. */
export interface SystemModel {
	/** Returns `undefined` if this device has no usable system model. */
	getInfo(): SystemModelInfo | undefined;
	/** Calls `listener` whenever the result of `getInfo` may have changed. */
	subscribeToInfo(listener: () => void): Unsubscribe;
	generateText(request: GenerationRequest): Promise<GenerationResult>;
}

/** A GGUF model in memory. Calls to `generateText` and `clearCache` must not overlap. */
export interface LoadedModel {
	countTokens(text: string): Promise<number>;
	/** After an abort, it rejects only once the model is idle. */
	generateText(request: GenerationRequest): Promise<GenerationResult>;
	/** Erases the state that earlier prompts left. */
	clearCache(): Promise<void>;
	/** Interrupts a running generation and frees the memory. */
	release(): Promise<void>;
}

export interface ModelRuntime {
	/** `fileName` names one of the `ModelFiles`. Rejects with `modelLoadFailed`. */
	loadModel(fileName: string, contextTokenCount: number): Promise<LoadedModel>;
}

export interface FileWriter {
	writeBytes(bytes: Uint8Array): Promise<void>;
	close(): Promise<void>;
}

/** A directory that OS backups exclude. Methods reject with `storageFull` or `storageFailed`. */
export interface ModelFiles {
	listFiles(): Promise<ReadableFile[]>;
	getFreeByteCount(): Promise<number>;
	/** Replaces any file of that name. */
	createFile(fileName: string): Promise<FileWriter>;
	/** Flushes the file first, so that `newFileName` is never incomplete after a power loss. */
	renameFile(fileName: string, newFileName: string): Promise<void>;
	/** Does nothing if the file does not exist. */
	deleteFile(fileName: string): Promise<void>;
}

export interface DeviceMemory {
	getTotalByteCount(): number;
	/** How much more this process can allocate now. */
	getAvailableByteCount(): number;
}

export interface LocalModelServices {
	readonly systemModel: SystemModel;
	readonly runtime: ModelRuntime;
	readonly files: ModelFiles;
	readonly memory: DeviceMemory;
}
