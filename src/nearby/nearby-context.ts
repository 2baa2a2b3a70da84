import type { GenerationRequest, GenerationResult } from "@/src/services/model-route";
import type { Services } from "@/src/services/services";
import type { ModelInfo } from "./messages";

export type NearbyServices = Pick<
	Services,
	"clock" | "cryptography" | "isOnline" | "keychain" | "localNetwork"
>;

/** The model that a host runs for its clients. */
export interface SharedModel {
	/** Returns `null` if this device has no model. */
	loadInfo(): Promise<ModelInfo | null>;
	/** Runs one request at a time. Only requests with the same `runId` share cached state. */
	generateText(runId: string, request: GenerationRequest): Promise<GenerationResult>;
	/** Erases the state that earlier prompts left. */
	clearCache(): Promise<void>;
}
