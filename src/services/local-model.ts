import type { GenerationRequest, GenerationResult } from "./model-route";

export interface SystemModelInfo {
	readonly name: string;
	readonly contextTokenCount: number;
}

/** The language model that the operating system includes. */
export interface SystemModel {
	/** Returns `undefined` if this device has no usable system model. */
	getInfo(): SystemModelInfo | undefined;
	generateText(request: GenerationRequest): Promise<GenerationResult>;
}

export interface LocalModelServices {
	readonly systemModel: SystemModel;
}
