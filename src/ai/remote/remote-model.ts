import type { Nearby } from "@/src/nearby/nearby";
import type { ReplyOptions } from "@/src/nearby/reply-stream";
import type { ScreenedPayload } from "@/src/screening/screened-payload";
import type { GenerationResult } from "@/src/services/model-route";
import type { Services } from "@/src/services/services";
import type { RecordStore } from "@/src/stores/record-store";

export interface RemoteContext {
	readonly store: RecordStore;
	readonly services: Services;
	readonly nearby: Nearby;
}

export interface RemoteRequest extends ReplyOptions {
	/** The destination that the user approved. */
	readonly destination: string;
	/** Call it immediately before sending. */
	screenPrompt(): Promise<ScreenedPayload>;
}

/** The part of a remote route that differs between a cloud provider and a nearby device. */
export interface RemoteModel {
	readonly providerName: string;
	readonly destination: string;
	readonly contextTokenCount: number;
	sendRequest(request: RemoteRequest): Promise<GenerationResult>;
	close?(): void;
}
